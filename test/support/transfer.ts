import type { Batch, Photo } from '@/domain/batch';
import type { ImportMode, ImportPlan } from '@/domain/merge';
import { getThumbnailFileName } from '@/domain/photo-files';
import type { AppFile } from '@/services/file-storage';
import { getBatchKey, ROOT_KEY } from '@/storage/keys';
import type { Store } from '@/store/store';
import { importBackup } from '@/store/transfer/import-backup';
import { validateExport, type ValidatedExport } from '@/store/transfer/read-export';
import { writeExport } from '@/store/transfer/write-export';
import { createJpegBytes } from '@test/fakes/fake-photos';
import { createFakeServices, type FakeServices } from '@test/fakes/fake-services';

import { openStore, type Seed } from './open-store';

export const TRANSFER_FILE: AppFile = { directory: 'temporary', name: 'transfer.json' };

export interface Phone {
  services: FakeServices;
  store: Store;
}

/** `openPhone` stores the bytes `createJpegBytes(id)` for this photo. */
export function buildStoredPhoto(id: string): Photo {
  const createdAt = '2027-01-03T12:00:00.000Z';
  return { id, fileName: `${id}.jpg`, width: 2048, height: 1536, createdAt };
}

export function writePhotoFiles({ fileStorage }: FakeServices, batches: readonly Batch[]): void {
  for (const photo of batches.flatMap(({ photos }) => photos)) {
    for (const name of [photo.fileName, getThumbnailFileName(photo)]) {
      fileStorage.writeFile({ directory: 'photos', name }, createJpegBytes(photo.id));
    }
  }
}

/** Opens a store on `seed`, with a file for each of its photos. */
export async function openPhone(seed: Seed = {}, services = createFakeServices()): Promise<Phone> {
  const store = await openStore(services, seed);
  writePhotoFiles(services, store.state.batches);
  return { services, store };
}

/** Stores a record that fails validation, and restarts. */
export async function addUnreadableRecord({ services }: Phone, batchId: string): Promise<Phone> {
  const { values } = services.keyValueStorage;
  const { activeGenerationId } = JSON.parse(values.get(ROOT_KEY) ?? '');
  values.set(getBatchKey(activeGenerationId, batchId), '{"name":"Damaged');
  return { services, store: await openStore(services) };
}

export async function exportText({ services, store }: Phone, includesPhotos = true) {
  await writeExport(store, TRANSFER_FILE, { includesPhotos });
  return services.fileStorage.readFile(TRANSFER_FILE).toString();
}

export function validateText({ services, store }: Phone, text: string): Promise<ValidatedExport> {
  services.fileStorage.writeFile(TRANSFER_FILE, text);
  return validateExport(store, TRANSFER_FILE);
}

export async function importText(
  phone: Phone,
  text: string,
  mode: ImportMode,
): Promise<ImportPlan> {
  return importBackup(phone.store, await validateText(phone, text), mode);
}
