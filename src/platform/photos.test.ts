import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { fileStorage } from './file-storage';
import { imageEncoder } from './image-encoder';
import { photoPicker } from './photo-picker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const buildResult = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });

describe('photoPicker', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  });

  test('returns the photo that the camera took', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(buildResult('a'));
    expect(await photoPicker.takePhoto()).toEqual({ kind: 'picked', uris: ['a'] });
  });

  test('does not launch the camera without permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await photoPicker.takePhoto()).toEqual({ kind: 'permissionDenied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['ERR_MISSING_CAMERA_PERMISSION', 'permissionDenied'],
    ['ERR_USER_REJECTED_PERMISSIONS', 'permissionDenied'],
    ['ERR_SOURCE_TYPE_UNAVAILABLE', 'cameraUnavailable'],
    ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'cameraUnavailable'],
  ])('reports %s as %s', async (code, kind) => {
    ImagePicker.launchCameraAsync.mockRejectedValue({ code });
    expect(await photoPicker.takePhoto()).toEqual({ kind });
  });

  test('rejects with any other camera error', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(new Error('No space'));
    await expect(photoPicker.takePhoto()).rejects.toThrow('No space');
  });

  test('reports a canceled selection', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photoPicker.pickFromLibrary(2)).toEqual({ kind: 'canceled' });
  });

  test('truncates a selection to maxCount', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult('a', 'b', 'c'));
    expect(await photoPicker.pickFromLibrary(2)).toEqual({ kind: 'picked', uris: ['a', 'b'] });
  });

  test('rejects a maxCount of 0', async () => {
    await expect(photoPicker.pickFromLibrary(0)).rejects.toThrow(RangeError);
  });

  test.each([
    [buildResult('a'), ['a']],
    [{ canceled: true, assets: null }, []],
    [null, []],
  ])('converts the pending result %j to %j', async (result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await photoPicker.takePendingUris()).toEqual(expectedUris);
  });

  test('rejects when the pending result is an error', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Failed' });
    await expect(photoPicker.takePendingUris()).rejects.toThrow('ERR_READ');
  });
});

describe('picked files', () => {
  const pickerDirectory = new Directory(Paths.cache, 'ImagePicker');

  async function writePickerFile(name) {
    pickerDirectory.create({ idempotent: true });
    const file = new File(pickerDirectory, name);
    await file.write('AQID', { encoding: 'base64' });
    return file.uri;
  }

  async function pickUris(uris, maxCount = 20) {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildResult(...uris));
    return (await photoPicker.pickFromLibrary(maxCount)).uris;
  }

  afterEach(() => {
    for (const entry of Paths.cache.list()) entry.delete();
  });

  test('move to the temporary directory', async () => {
    const file = { directory: 'temporary', name: 'a.heic' };
    expect(await pickUris([await writePickerFile('a.heic')])).toEqual([fileStorage.getUri(file)]);
    expect(await fileStorage.readBase64(file)).toBe('AQID');
  });

  test('beyond maxCount are deleted', async () => {
    const excessUri = await writePickerFile('b.jpg');
    await pickUris([await writePickerFile('a.jpg'), excessUri], 1);
    expect(new File(excessUri).exists).toBe(false);
  });

  test('are deleted by deletePickedFiles', async () => {
    await photoPicker.deletePickedFiles(await pickUris([await writePickerFile('a.jpg')]));
    expect(await fileStorage.listFileNames('temporary')).toEqual([]);
  });

  test('keep a content URI, which refers to the original', async () => {
    expect(await pickUris(['content://media/1'])).toEqual(['content://media/1']);
  });

  test('stay until the pending result arrives', async () => {
    const cameraUri = await writePickerFile('camera.jpg');
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);
    await photoPicker.takePendingUris();
    expect(new File(cameraUri).exists).toBe(true);
  });

  test('from the camera are deleted once the pending result has its own copy', async () => {
    const cameraUri = await writePickerFile('camera.jpg');
    ImagePicker.getPendingResultAsync.mockResolvedValue(
      buildResult(await writePickerFile('a.jpg')),
    );
    await photoPicker.takePendingUris();
    expect(new File(cameraUri).exists).toBe(false);
  });
});

describe('imageEncoder', () => {
  const destination = { directory: 'photos', name: 'photo.jpg' };
  let image;
  let context;

  beforeEach(async () => {
    await fileStorage.deleteFile(destination);
    const output = new File(Paths.cache, 'output.jpg');
    await output.write('AQID', { encoding: 'base64' });
    const result = { uri: output.uri, width: 1536, height: 2048 };
    image = { saveAsync: jest.fn().mockResolvedValue(result), release: jest.fn() };
    context = { renderAsync: jest.fn().mockResolvedValue(image), release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(context);
  });

  test('bounds both edges while decoding', async () => {
    await imageEncoder.encodeJpeg('a.heic', destination, 2048);
    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('a.heic', {
      maxWidth: 2048,
      maxHeight: 2048,
    });
  });

  test('stores a JPEG at the destination', async () => {
    await imageEncoder.encodeJpeg('a.heic', destination, 2048);
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect(await fileStorage.readBase64(destination)).toBe('AQID');
  });

  test('returns the encoded size', async () => {
    const size = await imageEncoder.encodeJpeg('a.heic', destination, 2048);
    expect(size).toEqual({ width: 1536, height: 2048 });
  });

  test('deletes its output when the move fails', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('No space'));
    await expect(imageEncoder.encodeJpeg('a.heic', destination, 2048)).rejects.toThrow('No space');
    expect(new File(Paths.cache, 'output.jpg').exists).toBe(false);
  });

  test('releases the context when decoding fails', async () => {
    context.renderAsync.mockRejectedValue(new Error('Corrupt'));
    await expect(imageEncoder.encodeJpeg('a.heic', destination, 2048)).rejects.toThrow('Corrupt');
    expect(context.release).toHaveBeenCalled();
  });

  test('releases the image when saving fails', async () => {
    image.saveAsync.mockRejectedValue(new Error('No space'));
    await expect(imageEncoder.encodeJpeg('a.heic', destination, 2048)).rejects.toThrow('No space');
    expect(image.release).toHaveBeenCalled();
  });
});
