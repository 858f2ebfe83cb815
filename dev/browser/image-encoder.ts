import type { ImageEncoder } from '@/services/photos';

import type { BlobFileStorage } from './file-storage';

const JPEG_QUALITY = 0.8;

export function createImageEncoder(fileStorage: BlobFileStorage): ImageEncoder {
  return {
    async encodeJpeg(sourceUri, destination, maxEdgePixels) {
      const image = new Image();
      image.src = sourceUri;
      await image.decode();

      const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));
      const width = Math.max(1, Math.round(image.width * scale));
      const height = Math.max(1, Math.round(image.height * scale));
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
      await fileStorage.writeBlob(destination, blob);
      return { width, height };
    },
  };
}
