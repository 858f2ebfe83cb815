import type { Photo } from '@/domain/batch';
import type { AppFile } from '@/services/file-storage';

import type { Store } from './store';

/** Resolves to null when the photo's file is missing. */
async function copyPhotoForSharing({ services }: Store, photo: Photo): Promise<AppFile | null> {
  const { fileStorage } = services;
  const source: AppFile = { directory: 'photos', name: photo.fileName };
  if ((await fileStorage.getSizeBytes(source)) === null) return null;

  // The receiving app can read the copy after the share sheet closes, so the next launch deletes it.
  const copy: AppFile = { directory: 'temporary', name: `photo-${photo.fileName}` };
  await fileStorage.deleteFile(copy);
  await fileStorage.copyFile(source, copy);
  return copy;
}

/** Opens the system share sheet with `text` and those of `photos` whose file exists. */
export async function shareText(
  store: Store,
  text: string,
  photos: readonly Photo[],
): Promise<{ missingPhotoCount: number }> {
  const files: AppFile[] = [];
  for (const photo of photos) {
    const file = await copyPhotoForSharing(store, photo);
    if (file) files.push(file);
  }
  await store.services.sharing.shareText(text, files);
  return { missingPhotoCount: photos.length - files.length };
}
