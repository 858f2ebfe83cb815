import { type } from 'arktype';

import { type Batch, idSchema } from '@/domain/batch';
import { formatCount } from '@/domain/format-figures';
import { MAX_PHOTOS_PER_BATCH } from '@/domain/limits';
import { UserError } from '@/domain/user-error';
import { defineDeviceRecord } from '@/storage/device-records';

import { runCleanup } from './cleanup';
import { addPhotos, type AddPhotosResult, getRemainingPhotoCount } from './photo-actions';
import type { Store } from './store';

export type PhotoSource = 'camera' | 'library';

export const PHOTO_LIMIT_MESSAGE = `A batch can hold up to ${MAX_PHOTOS_PER_BATCH} photos.`;

const PERMISSION_EXPLANATIONS = {
  camera: {
    title: 'Camera access is off',
    message: 'To take photos of your batches, allow this app to use the camera in Settings.',
  },
  library: {
    title: 'Photo access is off',
    message: 'To add photos to your batches, allow this app to use your photos in Settings.',
  },
};

/** The batch for which a picker was last opened. Android can destroy the app while it is open. */
const pickerTargetRecord = defineDeviceRecord('photoPickerTarget', type({ batchId: idSchema }));

async function offerSettings({ services }: Store, source: PhotoSource): Promise<void> {
  const isAccepted = await services.dialogs.confirm({
    ...PERMISSION_EXPLANATIONS[source],
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (isAccepted) await services.system.openSettings();
}

async function reportResult({ services }: Store, result: AddPhotosResult): Promise<void> {
  const { addedCount, undecodableCount, overLimitCount } = result;
  const skippedCount = undecodableCount + overLimitCount;
  if (skippedCount === 0) {
    services.haptics.play('success');
    services.toasts.showSuccess(addedCount === 1 ? 'Photo added' : `${addedCount} photos added`);
    return;
  }
  const sentences = [
    undecodableCount > 0 && 'The file may be damaged, or in a format this phone can’t open.',
    overLimitCount > 0 && PHOTO_LIMIT_MESSAGE,
    addedCount > 0 && `The other ${addedCount === 1 ? 'one was' : `${addedCount} were`} added.`,
  ];
  services.haptics.play('error');
  await services.dialogs.alert(
    `Couldn’t add ${formatCount(skippedCount, 'photo')}`,
    sentences.filter(Boolean).join(' '),
  );
}

async function addPickedPhotos(store: Store, batchId: string, uris: string[]): Promise<void> {
  const result = await addPhotos(store, batchId, uris).finally(() =>
    runCleanup(() => store.services.photoPicker.deletePickedFiles(uris)),
  );
  await reportResult(store, result);
}

/** Opens the camera or the library, adds the result to `batch` and reports the outcome. */
export async function pickPhotos(store: Store, batch: Batch, source: PhotoSource): Promise<void> {
  const { dialogs, keyValueStorage, photoPicker } = store.services;
  const maxCount = getRemainingPhotoCount(batch);
  if (maxCount === 0) throw new UserError(PHOTO_LIMIT_MESSAGE);

  await pickerTargetRecord.write(keyValueStorage, { batchId: batch.id });
  const result = await (source === 'camera'
    ? photoPicker.takePhoto()
    : photoPicker.pickFromLibrary(maxCount));
  switch (result.kind) {
    case 'picked':
      return addPickedPhotos(store, batch.id, result.uris);
    case 'permissionDenied':
      return offerSettings(store, source);
    case 'cameraUnavailable':
      return dialogs.alert('No camera available', 'Choose a photo from your library instead.');
    case 'canceled':
      return;
  }
}

/** Adds the photos that were picked while Android had destroyed the activity, if there are any. */
export async function deliverPendingPhotos(store: Store): Promise<void> {
  const { keyValueStorage, photoPicker } = store.services;
  // Read first: the picker returns its result only once, and a failed read would lose it.
  const target = await pickerTargetRecord.read(keyValueStorage);
  if (!target) return;
  const sourceUris = await photoPicker.takePendingUris();
  if (sourceUris.length === 0) return;
  await addPickedPhotos(store, target.batchId, sourceUris);
}
