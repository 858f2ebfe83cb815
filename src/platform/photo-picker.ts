import { Directory, File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '@/services/photos';

import { getErrorCode } from './error-code';
import { prepareDestination } from './file-storage';

// Quality 1 avoids a lossy pass before `ImageEncoder` re-encodes the photo.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

const RESULTS_BY_ERROR_CODE = new Map<unknown, PhotoPickResult>([
  // iOS
  ['ERR_MISSING_CAMERA_PERMISSION', { kind: 'permissionDenied' }],
  ['ERR_SOURCE_TYPE_UNAVAILABLE', { kind: 'cameraUnavailable' }],
  // Android
  ['ERR_USER_REJECTED_PERMISSIONS', { kind: 'permissionDenied' }],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', { kind: 'cameraUnavailable' }],
]);

type Assets = readonly { uri: string }[];

/** For a file of unknown type, Android returns the original's `content:` URI instead of a copy. */
function isCopy(uri: string): boolean {
  return uri.startsWith('file:');
}

/**
 * Moves the copies to the temporary directory, which each launch and Clear all data empty, and
 * returns their new URIs. Then deletes the library's own directory, which can still hold copies
 * beyond the selection limit and the camera's file from before Android destroyed the activity.
 */
async function moveToTemporaryDirectory(assets: Assets): Promise<string[]> {
  const uris: string[] = [];
  try {
    for (const { uri } of assets) {
      if (isCopy(uri)) {
        const file = new File(uri);
        const destination = prepareDestination({ directory: 'temporary', name: file.name });
        await file.move(destination);
        uris.push(destination.uri);
      } else {
        uris.push(uri);
      }
    }
  } finally {
    const pickerDirectory = new Directory(Paths.cache, 'ImagePicker');
    if (pickerDirectory.exists) pickerDirectory.delete();
  }
  return uris;
}

async function toPickResult(assets: Assets | undefined | null): Promise<PhotoPickResult> {
  if (!assets) return { kind: 'canceled' };
  return { kind: 'picked', uris: await moveToTemporaryDirectory(assets) };
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted: isGranted } = await requestCameraPermissionsAsync();
    if (!isGranted) return { kind: 'permissionDenied' };
    try {
      return await toPickResult((await launchCameraAsync(PICKER_OPTIONS)).assets);
    } catch (error) {
      const result = RESULTS_BY_ERROR_CODE.get(getErrorCode(error));
      if (!result) throw error;
      return result;
    }
  },

  // The system photo picker needs no permission on either platform.
  async pickFromLibrary(maxCount) {
    // The library reads a `selectionLimit` of 0 as unlimited.
    if (maxCount < 1) throw new RangeError(`maxCount must be positive, received ${maxCount}`);
    const { assets } = await launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: maxCount > 1,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    // Android's fallback document picker ignores `selectionLimit`.
    return toPickResult(assets?.slice(0, maxCount));
  },

  async takePendingUris() {
    const result = await getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) throw new Error(`Pending photo failed: ${result.code} ${result.message}`);
    return result.assets ? moveToTemporaryDirectory(result.assets) : [];
  },

  async deletePickedFiles(uris) {
    for (const uri of uris.filter(isCopy)) {
      const file = new File(uri);
      if (file.exists) file.delete();
    }
  },
};
