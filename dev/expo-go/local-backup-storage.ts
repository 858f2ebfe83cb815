import { Directory, File, Paths } from 'expo-file-system';

import type { BackupStorage } from '@/services/backup-storage';
import type { FileStorage } from '@/services/file-storage';

/** Keeps backups in Expo Go's own documents directory. */
export function createLocalBackupStorage(fileStorage: FileStorage): BackupStorage {
  const directory = new Directory(Paths.document, 'stand-in-backups');
  directory.create({ idempotent: true });
  return {
    title: 'Stand-in backup',
    getDestination: async () => ({ kind: 'ready', name: 'Expo Go storage', isOnDevice: true }),
    writeBackup: async (source, backupName) =>
      new File(fileStorage.getUri(source)).copy(new File(directory, backupName)),
    listBackupNames: async () => directory.list().map(({ name }) => name),
    readBackup: async (backupName, destination) =>
      new File(directory, backupName).copy(new File(fileStorage.getUri(destination))),
    deleteBackup: async (backupName) => new File(directory, backupName).delete(),
  };
}
