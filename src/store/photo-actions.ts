import pLimit from 'p-limit';
import { proxy } from 'valtio/vanilla';

import type { Batch, Photo } from '@/domain/batch';
import { MAX_PHOTOS_PER_BATCH } from '@/domain/limits';
import {
  getThumbnailFileName,
  PHOTO_EDGE_PIXELS,
  THUMBNAIL_EDGE_PIXELS,
} from '@/domain/photo-files';
import { removeRecord } from '@/domain/records';
import type { AppFile } from '@/services/file-storage';

import { findBatch, updateBatch } from './batch-actions';
import { deleteFiles, runCleanup } from './cleanup';
import { defineStoreSlice, type Store } from './store';
import { assertFreeSpace } from './transfer/free-space';

/** An upper estimate for a photo and its thumbnail. */
const BYTES_PER_PHOTO = 2_000_000;

export interface AddPhotosResult {
  addedCount: number;
  undecodableCount: number;
  overLimitCount: number;
}

interface PhotoProgress {
  batchId: string;
  /** Counts from 1. */
  photoNumber: number;
  photoCount: number;
}

/** `current` is null unless `addPhotos` is running. */
export const getPhotoProgress = defineStoreSlice(() =>
  proxy<{ current: PhotoProgress | null }>({ current: null }),
);

/** Each decoded photo holds a native bitmap, so only one is processed at a time. */
const getEncodingQueue = defineStoreSlice(() => pLimit(1));

/** Is 0, not negative, for a batch that a merge left over the limit. */
export function getRemainingPhotoCount({ photos }: Batch): number {
  return Math.max(0, MAX_PHOTOS_PER_BATCH - photos.length);
}

function deletePhotoFiles(store: Store, fileName: string): Promise<void> {
  const fileNames = [fileName, getThumbnailFileName({ fileName })];
  return runCleanup(() => deleteFiles(store, 'photos', fileNames));
}

/** Writes the photo and its thumbnail. Resolves to null, leaving no file, when encoding fails. */
async function encodePhoto(store: Store, sourceUri: string): Promise<Photo | null> {
  const { fileStorage, imageEncoder, system } = store.services;
  const id = system.createId();
  const fileName = `${id}.jpg`;
  const file: AppFile = { directory: 'photos', name: fileName };
  const thumbnailFile: AppFile = { directory: 'photos', name: getThumbnailFileName({ fileName }) };
  try {
    const { width, height } = await imageEncoder.encodeJpeg(sourceUri, file, PHOTO_EDGE_PIXELS);
    await imageEncoder.encodeJpeg(fileStorage.getUri(file), thumbnailFile, THUMBNAIL_EDGE_PIXELS);
    return { id, fileName, width, height, createdAt: system.getNow().toISOString() };
  } catch (error) {
    console.warn(`encodeJpeg failed for ${fileName}`, error);
    await deletePhotoFiles(store, fileName);
    return null;
  }
}

/** Resolves to false when `sourceUri` cannot be decoded. The files exist before the record does. */
async function addPhoto(store: Store, batchId: string, sourceUri: string): Promise<boolean> {
  await assertFreeSpace(store, BYTES_PER_PHOTO);
  const photo = await encodePhoto(store, sourceUri);
  if (!photo) return false;
  try {
    await updateBatch(store, batchId, (batch) => ({ ...batch, photos: [...batch.photos, photo] }));
  } catch (error) {
    await deletePhotoFiles(store, photo.fileName);
    throw error;
  }
  return true;
}

/**
 * Appends the images at `sourceUris`, saving after each. Rejects at the first failed save; the
 * photos before it stay.
 */
export function addPhotos(
  store: Store,
  batchId: string,
  sourceUris: readonly string[],
): Promise<AddPhotosResult> {
  return getEncodingQueue(store)(async () => {
    const progress = getPhotoProgress(store);
    const result = { addedCount: 0, undecodableCount: 0, overLimitCount: 0 };
    try {
      for (const [index, sourceUri] of sourceUris.entries()) {
        progress.current = { batchId, photoNumber: index + 1, photoCount: sourceUris.length };
        const batch = findBatch(store, batchId);
        if (batch && getRemainingPhotoCount(batch) === 0) result.overLimitCount += 1;
        else if (await addPhoto(store, batchId, sourceUri)) result.addedCount += 1;
        else result.undecodableCount += 1;
      }
    } finally {
      progress.current = null;
    }
    return result;
  });
}

/** Moves the photo to index 0 and keeps the order of the others. */
export function setCoverPhoto(store: Store, batchId: string, photoId: string): Promise<Batch> {
  return updateBatch(store, batchId, (batch) => {
    const photo = batch.photos.find(({ id }) => id === photoId);
    if (!photo || photo === batch.photos[0]) return batch;
    return { ...batch, photos: [photo, ...removeRecord(batch.photos, photoId)] };
  });
}

export function deletePhoto(store: Store, batchId: string, photoId: string): Promise<Batch> {
  return updateBatch(store, batchId, (batch) => ({
    ...batch,
    photos: removeRecord(batch.photos, photoId),
  }));
}
