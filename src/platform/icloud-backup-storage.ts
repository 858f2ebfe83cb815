import type { File } from 'expo-file-system';
import { CloudStorage, CloudStorageErrorCode, CloudStorageScope } from 'react-native-cloud-storage';

import { UserError } from '@/domain/user-error';
import type { BackupStorage } from '@/services/backup-storage';

import { withBackupTimeout } from './backup-timeout';
import { getErrorCode } from './error-code';
import { getNativeFile, prepareDestination } from './file-storage';

/** The library's default scope is hidden from the Files app. */
const SCOPE = CloudStorageScope.Documents;
const ROOT_PATH = '/';
/** iCloud can list a file that is not downloaded yet as `.NAME.icloud`. */
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;
const DOWNLOAD_POLL_INTERVAL_MS = 1000;
const MAX_DOWNLOAD_POLL_COUNT = 120;

/** The library takes file system paths, not `file://` URIs. */
function getLocalPath(file: File): string {
  return decodeURIComponent(file.uri.replace(/^file:\/\//, ''));
}

function toBackupName(entryName: string): string {
  return entryName.replace(PLACEHOLDER_PATTERN, '$1');
}

/** A new container has no Documents directory. Succeeds when the directory exists. */
function createRootDirectory(): Promise<void> {
  return withBackupTimeout(CloudStorage.mkdir(ROOT_PATH, SCOPE));
}

async function listEntryNames(): Promise<string[]> {
  await createRootDirectory();
  return withBackupTimeout(CloudStorage.readdir(ROOT_PATH, SCOPE));
}

async function deleteBackup(backupName: string): Promise<void> {
  const entryName = (await listEntryNames()).find((name) => toBackupName(name) === backupName);
  if (entryName) await withBackupTimeout(CloudStorage.unlink(entryName, SCOPE));
}

async function requestDownload(backupName: string): Promise<void> {
  try {
    await withBackupTimeout(CloudStorage.triggerSync(backupName, SCOPE));
  } catch (error) {
    // This code also occurs while iCloud is still indexing the container; the caller retries.
    if (getErrorCode(error) !== CloudStorageErrorCode.FILE_NOT_DOWNLOADABLE) throw error;
  }
}

async function waitUntilDownloaded(backupName: string): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_DOWNLOAD_POLL_COUNT; pollCount += 1) {
    await requestDownload(backupName);
    if (await withBackupTimeout(CloudStorage.exists(backupName, SCOPE))) return;
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_POLL_INTERVAL_MS));
  }
  // The system continues the download, so a later attempt finds the file.
  throw new UserError(
    'This backup is still downloading from iCloud. Check your connection and try again in a few minutes.',
  );
}

/** Stores backups in the app's iCloud Drive container. The system uploads them later. */
export const iCloudBackupStorage: BackupStorage = {
  title: 'iCloud backup',

  async getDestination() {
    if (!(await withBackupTimeout(CloudStorage.isCloudAvailable()))) {
      return {
        kind: 'unavailable',
        reason: 'Sign in to iCloud and turn on iCloud Drive in your iPhone’s Settings.',
      };
    }
    try {
      await createRootDirectory();
    } catch (error) {
      if (getErrorCode(error) !== CloudStorageErrorCode.DIRECTORY_NOT_FOUND) throw error;
      return {
        kind: 'unavailable',
        reason: 'Turn on iCloud Drive for this app in your iPhone’s Settings.',
      };
    }
    return { kind: 'ready', name: 'iCloud Drive', isOnDevice: false };
  },

  async writeBackup(source, backupName) {
    // `uploadFile` would delete an existing backup before copying.
    if (await withBackupTimeout(CloudStorage.exists(backupName, SCOPE))) {
      throw new Error(`backupName ${backupName} already exists`);
    }
    const file = getNativeFile(source);
    const options = { mimeType: 'application/json' };
    try {
      await withBackupTimeout(
        CloudStorage.uploadFile(backupName, getLocalPath(file), options, SCOPE),
        file.size,
      );
    } catch (error) {
      // A failed copy can leave a partial file, and the library cannot rename.
      await deleteBackup(backupName).catch(console.warn);
      throw error;
    }
  },

  listBackupNames: async () => [...new Set((await listEntryNames()).map(toBackupName))],

  async readBackup(backupName, destination) {
    await waitUntilDownloaded(backupName);
    // A file can exist without its content, which the copy then waits for.
    const { size } = await withBackupTimeout(CloudStorage.stat(backupName, SCOPE));
    const localPath = getLocalPath(prepareDestination(destination));
    await withBackupTimeout(CloudStorage.downloadFile(backupName, localPath, SCOPE), size);
  },

  deleteBackup,
};
