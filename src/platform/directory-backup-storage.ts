import { type } from 'arktype';
import { Directory, File } from 'expo-file-system';

import { UserError } from '@/domain/user-error';
import type { BackupStorage } from '@/services/backup-storage';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { defineDeviceRecord } from '@/storage/device-records';

import { withBackupTimeout } from './backup-timeout';
import { describeDirectory, listDocuments, writeDocument } from './document-tree';
import { getErrorCode } from './error-code';
import { getNativeFile, prepareDestination } from './file-storage';

const uriSchema = type({ uri: 'string' });
const directoryRecord = defineDeviceRecord('backupDirectory', uriSchema);
/**
 * A document cannot be renamed, so a backup is written under its final name. This record marks it
 * until it is complete, so that a write interrupted by termination is never listed as a backup.
 */
const incompleteBackupRecord = defineDeviceRecord('incompleteBackup', uriSchema);

/** Stores backups in a directory that the brewer picks. Only Android persists that grant. */
export function createDirectoryBackupStorage(storage: KeyValueStorage): BackupStorage {
  /** `exists` is also false after the grant is revoked or the record is restored to a new phone. */
  async function findDirectory(): Promise<Directory | null> {
    const record = await directoryRecord.read(storage);
    const directory = record && new Directory(record.uri);
    return directory?.exists ? directory : null;
  }

  async function getDirectory(): Promise<Directory> {
    const directory = await findDirectory();
    if (!directory) throw new UserError('The backup folder can’t be opened. Choose it again.');
    return directory;
  }

  async function listBackups(): Promise<Map<string, File>> {
    const incompleteBackup = await incompleteBackupRecord.read(storage);
    return new Map(
      listDocuments(await getDirectory())
        .filter(({ file }) => file.uri !== incompleteBackup?.uri)
        .map(({ displayName, file }) => [displayName, file]),
    );
  }

  async function deleteIncompleteBackup(): Promise<void> {
    const record = await incompleteBackupRecord.read(storage);
    if (!record) return;
    const document = new File(record.uri);
    if (document.exists) document.delete();
    await incompleteBackupRecord.remove(storage);
  }

  async function createBackup(source: File, backupName: string): Promise<void> {
    const directory = await getDirectory();
    await deleteIncompleteBackup();
    const document = directory.createFile(backupName, 'application/json');
    try {
      await incompleteBackupRecord.write(storage, { uri: document.uri });
      await withBackupTimeout(writeDocument(source, document), source.size);
    } catch (error) {
      if (document.exists) document.delete();
      throw error;
    }
    await incompleteBackupRecord.remove(storage);
  }

  return {
    title: 'Backup folder',

    async getDestination() {
      const directory = await findDirectory();
      return directory ? { kind: 'ready', ...describeDirectory(directory) } : { kind: 'notChosen' };
    },

    async chooseDestination() {
      try {
        const { uri } = await Directory.pickDirectoryAsync();
        await directoryRecord.write(storage, { uri });
        return true;
      } catch (error) {
        if (getErrorCode(error) !== 'ERR_PICKER_CANCELLED') throw error;
        return false;
      }
    },

    writeBackup: async (source, backupName) => createBackup(getNativeFile(source), backupName),

    listBackupNames: async () => [...(await listBackups()).keys()],

    async readBackup(backupName, destination) {
      const document = (await listBackups()).get(backupName);
      if (!document) throw new UserError('This backup is no longer in the backup folder.');
      await withBackupTimeout(document.copy(prepareDestination(destination)), document.size);
    },

    async deleteBackup(backupName) {
      (await listBackups()).get(backupName)?.delete();
    },
  };
}
