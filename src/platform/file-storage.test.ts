// expo-file-system runs here on the in-memory native module that it publishes for Jest.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { filePicker } from './file-picker';
import { fileStorage } from './file-storage';

const TEMPORARY_FILE = { directory: 'temporary', name: 'export.json' };
const PHOTO_FILE = { directory: 'photos', name: 'photo.jpg' };

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
});

describe('fileStorage', () => {
  test.each([
    ['photos', Paths.document.uri],
    ['temporary', Paths.cache.uri],
    ['installation', Paths.cache.uri],
  ])('resolves %s under %s', (directory, rootUri) => {
    expect(fileStorage.getUri({ directory, name: 'a.jpg' })).toBe(`${rootUri}${directory}/a.jpg`);
  });

  test('lists a missing directory as empty', async () => {
    expect(await fileStorage.listFileNames('photos')).toEqual([]);
  });

  test('lists the names of written files', async () => {
    await fileStorage.writeBase64(PHOTO_FILE, 'AQID');
    expect(await fileStorage.listFileNames('photos')).toEqual(['photo.jpg']);
  });

  test('stores base64 as bytes', async () => {
    await fileStorage.writeBase64(PHOTO_FILE, 'AQID');
    expect(await fileStorage.getSizeBytes(PHOTO_FILE)).toBe(3);
  });

  test('appends text to a file', async () => {
    await fileStorage.appendText(TEMPORARY_FILE, 'Köl');
    await fileStorage.appendText(TEMPORARY_FILE, 'sch');
    expect(await fileStorage.readBase64(TEMPORARY_FILE)).toBe(
      Buffer.from('Kölsch').toString('base64'),
    );
  });

  test('reads from an offset to the end of the file', async () => {
    await fileStorage.writeBase64(PHOTO_FILE, 'AQID');
    expect([...(await fileStorage.readBytes(PHOTO_FILE, 1, 10))]).toEqual([2, 3]);
  });

  test('closes the handle when a read fails', async () => {
    const handle = { readBytes: () => Promise.reject(new Error('I/O error')), close: jest.fn() };
    jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
    await expect(fileStorage.readBytes(PHOTO_FILE, 0, 1)).rejects.toThrow('I/O error');
    expect(handle.close).toHaveBeenCalled();
  });

  test('recreates a directory that the system purged', async () => {
    await fileStorage.appendText(TEMPORARY_FILE, 'old');
    new Directory(Paths.cache, 'temporary').delete();
    await fileStorage.appendText(TEMPORARY_FILE, 'a');
    expect(await fileStorage.getSizeBytes(TEMPORARY_FILE)).toBe(1);
  });

  test('moves a file to another directory', async () => {
    await fileStorage.writeBase64(TEMPORARY_FILE, 'AQID');
    await fileStorage.moveFile(TEMPORARY_FILE, PHOTO_FILE);
    expect(await fileStorage.getSizeBytes(TEMPORARY_FILE)).toBeNull();
    expect(await fileStorage.readBase64(PHOTO_FILE)).toBe('AQID');
  });

  test('refuses to copy over an existing file', async () => {
    await fileStorage.writeBase64(TEMPORARY_FILE, 'AQID');
    await fileStorage.writeBase64(PHOTO_FILE, 'BAUG');
    await expect(fileStorage.copyFile(TEMPORARY_FILE, PHOTO_FILE)).rejects.toThrow();
  });

  test('deletes a missing file without an error', async () => {
    await expect(fileStorage.deleteFile(PHOTO_FILE)).resolves.toBeUndefined();
  });
});

describe('filePicker', () => {
  async function stubPickedFile() {
    const file = new File(Paths.document, 'My recipes.xml');
    await file.write('AQID', { encoding: 'base64' });
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
    return file;
  }

  test('copies the picked file and returns its name', async () => {
    await stubPickedFile();
    expect(await filePicker.pickFile(TEMPORARY_FILE)).toEqual({ displayName: 'My recipes.xml' });
    expect(await fileStorage.readBase64(TEMPORARY_FILE)).toBe('AQID');
  });

  test('keeps the original on Android and deletes the system’s copy on iOS', async () => {
    const { uri } = await stubPickedFile();
    await filePicker.pickFile(TEMPORARY_FILE);
    expect(new File(uri).exists).toBe(Platform.OS === 'android');
  });

  test('resolves to null on cancel', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });
    expect(await filePicker.pickFile(TEMPORARY_FILE)).toBeNull();
  });

  test('leaves nothing in the cache when the copy fails', async () => {
    jest.spyOn(await stubPickedFile(), 'copy').mockRejectedValue(new Error('No space'));
    await expect(filePicker.pickFile(TEMPORARY_FILE)).rejects.toThrow('No space');
    expect(Paths.cache.list()).toEqual([]);
  });
});
