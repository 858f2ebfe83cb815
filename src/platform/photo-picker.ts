import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '@/services/photos';

import { getErrorCode } from './error-code';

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

function toPickResult(assets: readonly { uri: string }[] | undefined | null): PhotoPickResult {
  return assets ? { kind: 'picked', uris: assets.map(({ uri }) => uri) } : { kind: 'canceled' };
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted: isGranted } = await requestCameraPermissionsAsync();
    if (!isGranted) return { kind: 'permissionDenied' };
    try {
      return toPickResult((await launchCameraAsync(PICKER_OPTIONS)).assets);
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
    return result.assets?.map(({ uri }) => uri) ?? [];
  },
};
