import { Paths } from 'expo-file-system';
import { CloudStorage } from 'react-native-cloud-storage';

import { UserError } from '@/domain/user-error';

import { fileStorage } from './file-storage';
import { iCloudBackupStorage as backupStorage } from './icloud-backup-storage';

const LOCAL_FILE = { directory: 'temporary', name: 'my backup.json' };
const LOCAL_PATH = `${new URL(Paths.cache.uri).pathname}temporary/my backup.json`;
const createPendingPromise = () => new Promise(() => {});

beforeEach(() => {
  jest.useFakeTimers();
  const resultsByMethod = {
    isCloudAvailable: true,
    exists: false,
    readdir: [],
    stat: { size: 3 },
    mkdir: undefined,
    triggerSync: undefined,
    uploadFile: undefined,
    downloadFile: undefined,
    unlink: undefined,
  };
  for (const [method, result] of Object.entries(resultsByMethod)) {
    jest.spyOn(CloudStorage, method).mockResolvedValue(result);
  }
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Resolves to the operation's error, its result, or 'pending'. */
async function getOutcomeAfter(elapsedMs, operation) {
  const outcome = operation.catch((error) => error);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return Promise.race([outcome, 'pending']);
}

test('is ready when the container is available', async () => {
  expect(await backupStorage.getDestination()).toEqual({
    kind: 'ready',
    name: 'iCloud Drive',
    isOnDevice: false,
  });
});

test('is unavailable without an iCloud account', async () => {
  CloudStorage.isCloudAvailable.mockResolvedValue(false);
  expect(await backupStorage.getDestination()).toMatchObject({ kind: 'unavailable' });
});

test('is unavailable without a container', async () => {
  CloudStorage.mkdir.mockRejectedValue({ code: 'ERR_DIRECTORY_NOT_FOUND' });
  expect(await backupStorage.getDestination()).toMatchObject({ kind: 'unavailable' });
});

test('times out when a call hangs', async () => {
  CloudStorage.readdir.mockImplementation(createPendingPromise);
  const outcome = await getOutcomeAfter(60_000, backupStorage.listBackupNames());
  expect(outcome.name).toBe('TimeoutError');
});

test('allows a large upload more time than other calls', async () => {
  const largeFile = { directory: 'temporary', name: 'large.json' };
  await fileStorage.appendText(largeFile, 'a'.repeat(10_000_000));
  CloudStorage.uploadFile.mockImplementation(createPendingPromise);
  const outcome = await getOutcomeAfter(60_000, backupStorage.writeBackup(largeFile, 'a.json'));
  expect(outcome).toBe('pending');
});

test('uploads from a decoded path to the Documents scope', async () => {
  await backupStorage.writeBackup(LOCAL_FILE, 'a.json');
  expect(CloudStorage.uploadFile).toHaveBeenCalledWith(
    'a.json',
    LOCAL_PATH,
    { mimeType: 'application/json' },
    'documents',
  );
});

test('never overwrites a backup', async () => {
  CloudStorage.exists.mockResolvedValue(true);
  await expect(backupStorage.writeBackup(LOCAL_FILE, 'a.json')).rejects.toThrow('already exists');
  expect(CloudStorage.uploadFile).not.toHaveBeenCalled();
});

test('deletes the partial file of a failed upload', async () => {
  CloudStorage.uploadFile.mockRejectedValue(new Error('No space'));
  CloudStorage.readdir.mockResolvedValue(['old.json', 'a.json']);
  await expect(backupStorage.writeBackup(LOCAL_FILE, 'a.json')).rejects.toThrow('No space');
  expect(CloudStorage.unlink.mock.calls).toEqual([['a.json', 'documents']]);
});

test('lists placeholders once, under their real names', async () => {
  CloudStorage.readdir.mockResolvedValue(['.a.json.icloud', 'b.json', '.b.json.icloud']);
  expect(await backupStorage.listBackupNames()).toEqual(['a.json', 'b.json']);
});

test('deletes a backup that is not downloaded', async () => {
  CloudStorage.readdir.mockResolvedValue(['.a.json.icloud']);
  await backupStorage.deleteBackup('a.json');
  expect(CloudStorage.unlink).toHaveBeenCalledWith('.a.json.icloud', 'documents');
});

test('retries until the backup is downloaded, then copies it', async () => {
  CloudStorage.triggerSync.mockRejectedValueOnce({ code: 'ERR_FILE_NOT_DOWNLOADABLE' });
  CloudStorage.exists.mockResolvedValueOnce(false).mockResolvedValue(true);
  await getOutcomeAfter(5000, backupStorage.readBackup('a.json', LOCAL_FILE));
  expect(CloudStorage.downloadFile).toHaveBeenCalledWith('a.json', LOCAL_PATH, 'documents');
});

test('explains a download that does not finish', async () => {
  const outcome = await getOutcomeAfter(180_000, backupStorage.readBackup('a.json', LOCAL_FILE));
  expect(outcome).toBeInstanceOf(UserError);
});
