import type { TaskOptions } from '@/domain/checkpoint';
import { getThumbnailFileName, THUMBNAIL_EDGE_PIXELS } from '@/domain/photo-files';
import { isFields } from '@/formats/export-file/field-values';
import type { EmbeddedPhoto } from '@/formats/export-file/parse-export';
import { getPhotoBase64 } from '@/formats/export-file/photo-bytes';
import { readRecords } from '@/formats/export-file/read-records';
import type { AppFile } from '@/services/file-storage';

import { runCleanup } from '../cleanup';
import type { Store } from '../store';
import { openByteSource } from './read-export';

/** Never rejects: without a thumbnail, the screens display the full photo. */
async function writeThumbnail({ services }: Store, photoFile: AppFile): Promise<void> {
  const { fileStorage, imageEncoder } = services;
  const thumbnailFile = { ...photoFile, name: getThumbnailFileName({ fileName: photoFile.name }) };
  try {
    const photoUri = fileStorage.getUri(photoFile);
    await imageEncoder.encodeJpeg(photoUri, thumbnailFile, THUMBNAIL_EDGE_PIXELS);
  } catch (error) {
    console.warn(`encodeJpeg failed for ${thumbnailFile.name}`, error);
    await runCleanup(() => fileStorage.deleteFile(thumbnailFile));
  }
}

async function writePhoto(store: Store, photo: EmbeddedPhoto, base64: string): Promise<void> {
  const { fileStorage } = store.services;
  const file: AppFile = { directory: 'photos', name: photo.fileName };
  await fileStorage.writeBase64(file, base64);
  const sizeBytes = await fileStorage.getSizeBytes(file);
  if (sizeBytes !== photo.byteCount) {
    throw new Error(`${file.name} has ${sizeBytes} bytes; expected ${photo.byteCount}`);
  }
  await writeThumbnail(store, file);
}

/** Reads `exportFile` a second time, and writes each of `photos` and its thumbnail. */
export async function extractPhotos(
  store: Store,
  exportFile: AppFile,
  photos: readonly EmbeddedPhoto[],
  options: TaskOptions,
): Promise<void> {
  if (photos.length === 0) return;
  const pendingPhotos = new Map(photos.map((photo) => [photo.index, photo]));
  await readRecords(
    await openByteSource(store, exportFile),
    async (arrayName, record, index) => {
      const photo = arrayName === 'photos' ? pendingPhotos.get(index) : undefined;
      const base64 = photo && isFields(record) ? getPhotoBase64(record) : null;
      if (!photo || base64 === null) return;
      await writePhoto(store, photo, base64);
      pendingPhotos.delete(index);
    },
    options,
  );
  if (pendingPhotos.size > 0) {
    throw new Error(`${pendingPhotos.size} validated photos are absent from ${exportFile.name}`);
  }
}
