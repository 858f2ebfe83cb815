import { createStore, del, get, keys, set } from 'idb-keyval';

import type { BackupDestination, BackupStorage } from '@/services/backup-storage';

import type { BlobFileStorage } from './file-storage';
import type { QueryOptions } from './query-options';

const SLOW_TRANSFER_MS = 5000;

export function createBackupStorage(
  fileStorage: BlobFileStorage,
  { backup }: QueryOptions,
): BackupStorage {
  const database = createStore('homebrew-backups', 'backups');
  let isChosen = backup !== 'notChosen';

  async function simulateTransfer(): Promise<void> {
    if (backup === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_TRANSFER_MS));
    if (backup === 'fail' || backup === 'unavailable') {
      throw new Error(`Simulated failure: backup=${backup}`);
    }
  }

  async function getDestination(): Promise<BackupDestination> {
    if (backup === 'unavailable') {
      return { kind: 'unavailable', reason: 'Browser storage is switched off.' };
    }
    if (!isChosen) return { kind: 'notChosen' };
    return { kind: 'ready', name: 'Browser storage', isOnDevice: false };
  }

  async function chooseDestination(): Promise<boolean> {
    isChosen = true;
    return true;
  }

  return {
    title: 'Browser backup',
    getDestination,
    chooseDestination: backup === 'notChosen' ? chooseDestination : undefined,
    async writeBackup(source, backupName) {
      await simulateTransfer();
      await set(backupName, fileStorage.readBlob(source), database);
    },
    listBackupNames: () => keys<string>(database),
    async readBackup(backupName, destination) {
      await simulateTransfer();
      const blob = await get<Blob>(backupName, database);
      if (!blob) throw new Error(`Backup ${backupName} does not exist`);
      await fileStorage.writeBlob(destination, blob);
    },
    deleteBackup: (backupName) => del(backupName, database),
  };
}
