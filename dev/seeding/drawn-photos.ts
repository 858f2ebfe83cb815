import type { Batch, Photo } from '@/domain/batch';
import { getThumbnailFileName } from '@/domain/photo-files';

import { drawScene } from './photo-scenes';
import type { SeedContext } from './seed';

const PHOTO_EDGE_PIXELS = 1200;
const THUMBNAIL_EDGE_PIXELS = 400;

/** Returns `batch` with `photoCount` drawn photos, whose ids are `ID-photo-0` onwards. */
export async function addDrawnPhotos(
  { services: { imageEncoder } }: SeedContext,
  batch: Batch,
  photoCount: number,
): Promise<Batch> {
  async function createPhoto(index: number): Promise<Photo> {
    const id = `${batch.id}-photo-${index}`;
    const fileName = `${id}.jpg`;
    const sourceUri = drawScene(index);
    const [size] = await Promise.all([
      imageEncoder.encodeJpeg(
        sourceUri,
        { directory: 'photos', name: fileName },
        PHOTO_EDGE_PIXELS,
      ),
      imageEncoder.encodeJpeg(
        sourceUri,
        { directory: 'photos', name: getThumbnailFileName({ fileName }) },
        THUMBNAIL_EDGE_PIXELS,
      ),
    ]);
    return { id, fileName, ...size, createdAt: batch.createdAt };
  }

  const photos = await Promise.all(
    Array.from({ length: photoCount }, (_, index) => createPhoto(index)),
  );
  return { ...batch, photos };
}
