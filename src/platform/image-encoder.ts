import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { AppFile } from '@/services/file-storage';
import type { ImageEncoder } from '@/services/photos';

import { prepareDestination } from './file-storage';

const JPEG_QUALITY = 0.8;

/** The library writes to a cache directory of its own, which no cleanup empties. */
async function moveOutput(outputUri: string, destination: AppFile): Promise<void> {
  const output = new File(outputUri);
  try {
    await output.move(prepareDestination(destination));
  } catch (error) {
    if (output.exists) output.delete();
    throw error;
  }
}

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, destination, maxEdgePixels) {
    // Unlike `resize`, these bounds downsample while decoding and never enlarge.
    const context = ImageManipulator.manipulate(sourceUri, {
      maxWidth: maxEdgePixels,
      maxHeight: maxEdgePixels,
    });
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      await moveOutput(uri, destination);
      return { width, height };
    } finally {
      // Each holds a native bitmap until it is released.
      image?.release();
      context.release();
    }
  },
};
