import { Buffer } from 'node:buffer';

import type { ImageEncoder, PhotoPicker, PhotoPickResult } from '@/services/photos';

import type { MemoryFileStorage } from './memory-file-storage';

export interface FakePhotoPicker extends PhotoPicker {
  nextResult: PhotoPickResult;
  pendingUris: string[];
  deletedUris: string[];
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    nextResult: { kind: 'canceled' },
    pendingUris: [],
    deletedUris: [],
    takePhoto: async () => picker.nextResult,
    pickFromLibrary: async () => picker.nextResult,
    takePendingUris: async () => picker.pendingUris.splice(0),
    async deletePickedFiles(uris) {
      picker.deletedUris.push(...uris);
    },
  };
  return picker;
}

/** Bytes with JPEG start and end markers that differ for each `label`. */
export function createJpegBytes(label: string): Buffer {
  return Buffer.concat([Buffer.of(0xff, 0xd8, 0xff), Buffer.from(label), Buffer.of(0xff, 0xd9)]);
}

/** Rejects a `sourceUri` that contains 'corrupt'. */
export function createFakeImageEncoder(fileStorage: MemoryFileStorage): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, destination, maxEdgePixels) {
      if (sourceUri.includes('corrupt')) throw new Error(`Cannot decode ${sourceUri}`);
      fileStorage.writeFile(destination, createJpegBytes(`${sourceUri}@${maxEdgePixels}`));
      return { width: maxEdgePixels, height: Math.round(maxEdgePixels * 0.75) };
    },
  };
}
