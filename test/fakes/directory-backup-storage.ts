import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { BackupDestination, BackupStorage } from '@/services/backup-storage';

import type { MemoryFileStorage } from './memory-file-storage';

export interface DirectoryBackupStorage extends BackupStorage {
  behavior: 'succeed' | 'delay' | 'throw';
  delayMs: number;
  destination: BackupDestination;
  /** Creates the temporary directory on first use. */
  getDirectoryPath(): string;
}

/** Writes backups to a real temporary directory. */
export function createDirectoryBackupStorage(
  fileStorage: MemoryFileStorage,
): DirectoryBackupStorage {
  let directoryPath: string | undefined;

  async function resolvePath(backupName: string): Promise<string> {
    if (storage.behavior === 'throw') throw new Error("behavior is 'throw'");
    if (storage.behavior === 'delay') {
      await new Promise((resolve) => setTimeout(resolve, storage.delayMs));
    }
    return path.join(storage.getDirectoryPath(), backupName);
  }

  const storage: DirectoryBackupStorage = {
    title: 'Test backup',
    behavior: 'succeed',
    delayMs: 5000,
    destination: { kind: 'ready', name: 'Test directory', isOnDevice: false },
    getDirectoryPath: () =>
      (directoryPath ??= fs.mkdtempSync(path.join(os.tmpdir(), 'homebrew-backup-'))),
    getDestination: async () => storage.destination,
    writeBackup: async (source, backupName) =>
      fs.writeFileSync(await resolvePath(backupName), fileStorage.readFile(source), { flag: 'wx' }),
    listBackupNames: async () => fs.readdirSync(await resolvePath('.')),
    readBackup: async (backupName, destination) =>
      fileStorage.writeFile(destination, fs.readFileSync(await resolvePath(backupName))),
    deleteBackup: async (backupName) => fs.rmSync(await resolvePath(backupName)),
  };
  return storage;
}
