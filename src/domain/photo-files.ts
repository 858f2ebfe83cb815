import type { Batch, Photo } from './batch';

export const PHOTO_EDGE_PIXELS = 2048;
export const THUMBNAIL_EDGE_PIXELS = 384;

export function getThumbnailFileName({ fileName }: Pick<Photo, 'fileName'>): string {
  return fileName.replace(/\.jpg$/, '.thumbnail.jpg');
}

/** The names of every file in the photos directory that `batch` refers to. */
export function getPhotoFileNames({ photos }: Pick<Batch, 'photos'>): string[] {
  return photos.flatMap((photo) => [photo.fileName, getThumbnailFileName(photo)]);
}
