// expo-file-system runs here on the in-memory native module that it publishes for Jest.
import { createMemoryKeyValueStorage } from '@test/fakes/memory-key-value-storage';
import { Directory, File } from 'expo-file-system';

import { UserError } from '@/domain/user-error';

import { createDirectoryBackupStorage } from './directory-backup-storage';
import { fileStorage } from './file-storage';

const ON_DEVICE_URI = 'content://com.android.externalstorage.documents/tree/primary%3ABeer';
const DRIVE_URI = 'content://com.google.android.apps.docs.storage/tree/acc%3D1';
const SOURCE = { directory: 'temporary', name: 'export.json' };
const DESTINATION = { directory: 'temporary', name: 'restore.json' };

let keyValueStorage;
let backupStorage;

async function chooseDirectory(uri) {
  const directory = new Directory(uri);
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  await backupStorage.chooseDestination();
  return directory;
}

/** Replaces the write to the next document. */
function stubWrite(writeBytes) {
  const { open } = File.prototype;
  return jest.spyOn(File.prototype, 'open').mockImplementation(function (mode) {
    return mode === 'w' ? { writeBytes, close: jest.fn() } : open.call(this, mode);
  });
}

/** Starts a write that never settles, as when the process is terminated. */
async function interruptBackup(backupName) {
  const { promise: hasStarted, resolve } = Promise.withResolvers();
  const spy = stubWrite(() => new Promise(() => resolve()));
  const write = backupStorage.writeBackup(SOURCE, backupName);
  await hasStarted;
  spy.mockRestore();
  return { write };
}

beforeEach(async () => {
  jest.useFakeTimers();
  keyValueStorage = createMemoryKeyValueStorage();
  backupStorage = createDirectoryBackupStorage(keyValueStorage);
  await fileStorage.writeBase64(SOURCE, 'AQID');
  await fileStorage.deleteFile(DESTINATION);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('destination', () => {
  test('is not chosen at first', async () => {
    expect(await backupStorage.getDestination()).toEqual({ kind: 'notChosen' });
  });

  test.each([
    [ON_DEVICE_URI, 'Beer', true],
    ['content://com.android.providers.downloads.documents/tree/msd%3A1', 'Downloads', true],
    [DRIVE_URI, 'Google Drive', false],
    ['content://org.example.documents/tree/1', 'your chosen folder', false],
  ])('describes %s as %s after a restart', async (uri, name, isOnDevice) => {
    await chooseDirectory(uri);
    const destination = await createDirectoryBackupStorage(keyValueStorage).getDestination();
    expect(destination).toEqual({ kind: 'ready', name, isOnDevice });
  });

  test('has to be chosen again when the directory is inaccessible', async () => {
    (await chooseDirectory(ON_DEVICE_URI)).delete();
    expect(await backupStorage.getDestination()).toEqual({ kind: 'notChosen' });
  });

  test('resolves to false when the picker is canceled', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
    expect(await backupStorage.chooseDestination()).toBe(false);
  });
});

describe('writing', () => {
  test('reads back a backup of several chunks', async () => {
    await chooseDirectory(ON_DEVICE_URI);
    await fileStorage.appendText(SOURCE, 'a'.repeat(2_500_000));
    await backupStorage.writeBackup(SOURCE, 'a.json');
    await backupStorage.readBackup('a.json', DESTINATION);
    expect(await fileStorage.readBase64(DESTINATION)).toBe(await fileStorage.readBase64(SOURCE));
  });

  test('explains a missing directory', async () => {
    await expect(backupStorage.writeBackup(SOURCE, 'a.json')).rejects.toThrow(UserError);
  });

  test('deletes the partial file of a failed write', async () => {
    const directory = await chooseDirectory(ON_DEVICE_URI);
    stubWrite(() => Promise.reject(new Error('No space')));
    await expect(backupStorage.writeBackup(SOURCE, 'a.json')).rejects.toThrow('No space');
    expect(directory.list()).toEqual([]);
  });

  test('times out when the provider hangs', async () => {
    await chooseDirectory(ON_DEVICE_URI);
    const { write } = await interruptBackup('a.json');
    jest.advanceTimersByTime(60_000);
    await expect(write).rejects.toThrow('timed out');
  });

  test('does not list an interrupted backup', async () => {
    await chooseDirectory(ON_DEVICE_URI);
    await interruptBackup('a.json');
    expect(await createDirectoryBackupStorage(keyValueStorage).listBackupNames()).toEqual([]);
  });

  test('deletes an interrupted backup before the next one', async () => {
    const directory = await chooseDirectory(ON_DEVICE_URI);
    await interruptBackup('a.json');
    await createDirectoryBackupStorage(keyValueStorage).writeBackup(SOURCE, 'b.json');
    expect(directory.list().map(({ name }) => name)).toEqual(['b.json']);
  });
});

describe('a provider with opaque document ids', () => {
  let directory;
  let getInfo;

  beforeEach(async () => {
    directory = await chooseDirectory(DRIVE_URI);
    directory.createFile('id1', 'application/json');
    directory.createDirectory('id2');
    directory.createFile('id3', 'application/json');
    getInfo = jest.spyOn(Directory.prototype, 'info');
    getInfo.mockReturnValue({ files: ['a.json', 'Recipes', 'b.json'] });
  });

  test('lists the display names of files', async () => {
    expect(await backupStorage.listBackupNames()).toEqual(['a.json', 'b.json']);
  });

  test('deletes the document with the given display name', async () => {
    await backupStorage.deleteBackup('b.json');
    expect(directory.list().map(({ name }) => name)).toEqual(['id1', 'id2']);
  });

  test('deletes nothing when the order changes during the listing', async () => {
    getInfo.mockReturnValueOnce({ files: ['b.json', 'Recipes', 'a.json'] });
    await expect(backupStorage.deleteBackup('b.json')).rejects.toThrow('changed');
    expect(directory.list()).toHaveLength(3);
  });
});
