import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageEncoder } from '@/services/photos';

import { prepareDestination } from './file-storage';

const JPEG_QUALITY = 0.8;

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
      await new File(uri).move(prepareDestination(destination));
      return { width, height };
    } finally {
      // Each holds a native bitmap until it is released.
      image?.release();
      context.release();
    }
  },
};
