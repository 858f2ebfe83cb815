import { createJpegBytes } from '@test/fakes/fake-photos';
import { buildBatch } from '@test/support/builders';
import { openStore } from '@test/support/open-store';
import { buildStoredPhoto, exportText, importText, openPhone } from '@test/support/transfer';

import { deleteBatch } from './batch-actions';
import { addPhotos, deletePhoto, getPhotoProgress, setCoverPhoto } from './photo-actions';
import { deliverPendingPhotos, pickPhotos } from './photo-picking';

async function openBatchWithPhotos(photoCount = 0) {
  const photos = Array.from({ length: photoCount }, (_, index) => buildStoredPhoto(`p${index}`));
  const batch = buildBatch({ photos });
  const { store, services } = await openPhone({ batches: [batch] });
  return {
    store,
    services,
    batch,
    readStoredPhotos: async () => (await openStore(services)).state.batches[0].photos,
    listPhotoFiles: () => services.fileStorage.listFileNames('photos'),
  };
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});
afterEach(() => jest.restoreAllMocks());

describe('addPhotos', () => {
  test('stores each photo at 2048 px, in the order picked', async () => {
    const { store, services, batch, readStoredPhotos } = await openBatchWithPhotos();
    await addPhotos(store, batch.id, ['first', 'second']);
    const contents = (await readStoredPhotos()).map(({ fileName }) =>
      services.fileStorage.readFile({ directory: 'photos', name: fileName }),
    );
    expect(contents).toEqual([createJpegBytes('first@2048'), createJpegBytes('second@2048')]);
  });

  test('writes a thumbnail beside the photo', async () => {
    const { store, batch, listPhotoFiles } = await openBatchWithPhotos();
    await addPhotos(store, batch.id, ['first']);
    const [{ id }] = store.state.batches[0].photos;
    expect(await listPhotoFiles()).toEqual([`${id}.jpg`, `${id}.thumbnail.jpg`]);
  });

  test('changes the batch’s updatedAt', async () => {
    const { store, services, batch } = await openBatchWithPhotos();
    await addPhotos(store, batch.id, ['first']);
    expect(store.state.batches[0].updatedAt).toBe(services.system.now.toISOString());
  });

  test('continues after a photo that cannot be decoded', async () => {
    const { store, batch } = await openBatchWithPhotos();
    const result = await addPhotos(store, batch.id, ['first', 'corrupt', 'third']);
    expect(result).toEqual({ addedCount: 2, undecodableCount: 1, overLimitCount: 0 });
  });

  test('stops at 20 photos across concurrent calls', async () => {
    const { store, batch, readStoredPhotos } = await openBatchWithPhotos(19);
    await Promise.all([addPhotos(store, batch.id, ['a', 'b']), addPhotos(store, batch.id, ['c'])]);
    expect(await readStoredPhotos()).toHaveLength(20);
  });

  test('publishes the number of the photo that it is encoding', async () => {
    const { store, services, batch } = await openBatchWithPhotos();
    const photoNumbers = new Set();
    jest.spyOn(services.imageEncoder, 'encodeJpeg').mockImplementation(async () => {
      photoNumbers.add(getPhotoProgress(store).current.photoNumber);
      return { width: 4, height: 3 };
    });
    await addPhotos(store, batch.id, ['first', 'second']);
    expect([...photoNumbers]).toEqual([1, 2]);
  });

  test('removes the files when the record cannot be saved', async () => {
    const { store, services, batch, listPhotoFiles } = await openBatchWithPhotos();
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));
    await expect(addPhotos(store, batch.id, ['first'])).rejects.toThrow('SQLITE_FULL');
    expect(await listPhotoFiles()).toEqual([]);
  });

  test('reports a full disk instead of a damaged photo', async () => {
    const { store, services, batch } = await openBatchWithPhotos();
    services.fileStorage.availableBytes = 0;
    await expect(addPhotos(store, batch.id, ['first'])).rejects.toThrow(/the phone has .* free/);
  });

  test('after an import without photos, adds the photo to one batch only', async () => {
    const batches = [buildBatch({ photos: [buildStoredPhoto('p0')] }), buildBatch({ name: 'B' })];
    const phone = await openPhone();
    await importText(phone, await exportText(await openPhone({ batches }), false), 'replace');
    await addPhotos(phone.store, batches[1].id, ['first']);
    const batchesWithPhotos = phone.store.state.batches.filter(({ photos }) => photos.length > 0);
    expect(batchesWithPhotos.map(({ name }) => name)).toEqual(['B']);
  });
});

test('setCoverPhoto moves the photo to the front and keeps the order of the rest', async () => {
  const { store, batch, readStoredPhotos } = await openBatchWithPhotos(3);
  await setCoverPhoto(store, batch.id, 'p2');
  expect((await readStoredPhotos()).map(({ id }) => id)).toEqual(['p2', 'p0', 'p1']);
});

test('deletePhoto deletes only that photo’s files', async () => {
  const { store, batch, listPhotoFiles } = await openBatchWithPhotos(2);
  await deletePhoto(store, batch.id, 'p0');
  expect(await listPhotoFiles()).toEqual(['p1.jpg', 'p1.thumbnail.jpg']);
});

describe('pickPhotos', () => {
  test('limits the library selection to the photos that still fit', async () => {
    const { store, services, batch } = await openBatchWithPhotos(17);
    const pickFromLibrary = jest.spyOn(services.photoPicker, 'pickFromLibrary');
    await pickPhotos(store, batch, 'library');
    expect(pickFromLibrary).toHaveBeenCalledWith(3);
  });

  test('refuses a batch that a merge left over the limit', async () => {
    const { store, batch } = await openBatchWithPhotos(22);
    await expect(pickPhotos(store, batch, 'camera')).rejects.toThrow('up to 20 photos');
  });

  test('says how many photos failed and how many were added', async () => {
    const { store, services, batch } = await openBatchWithPhotos();
    services.photoPicker.nextResult = { kind: 'picked', uris: ['first', 'corrupt', 'third'] };
    await pickPhotos(store, batch, 'library');
    expect(services.dialogs.alerts).toEqual([
      { title: 'Couldn’t add 1 photo', message: expect.stringContaining('other 2 were added') },
    ]);
  });

  test.each(['camera', 'library'])('offers settings when the %s is denied', async (source) => {
    const { store, services, batch } = await openBatchWithPhotos();
    services.photoPicker.nextResult = { kind: 'permissionDenied' };
    await pickPhotos(store, batch, source);
    expect(services.dialogs.confirmations).toMatchObject([{ confirmLabel: 'Open settings' }]);
    expect(services.system.openSettingsCount).toBe(1);
  });

  test('deletes the picked files', async () => {
    const { store, services, batch } = await openBatchWithPhotos();
    services.photoPicker.nextResult = { kind: 'picked', uris: ['first', 'corrupt'] };
    await pickPhotos(store, batch, 'library');
    expect(services.photoPicker.deletedUris).toEqual(['first', 'corrupt']);
  });

  test('deletes the picked files when saving fails', async () => {
    const { store, services, batch } = await openBatchWithPhotos();
    await deleteBatch(store, batch.id);
    services.photoPicker.nextResult = { kind: 'picked', uris: ['first', 'second'] };
    await expect(pickPhotos(store, batch, 'library')).rejects.toThrow('no longer exists');
    expect(services.photoPicker.deletedUris).toEqual(['first', 'second']);
  });

  test('explains that there is no camera', async () => {
    const { store, services, batch } = await openBatchWithPhotos();
    services.photoPicker.nextResult = { kind: 'cameraUnavailable' };
    await pickPhotos(store, batch, 'camera');
    expect(services.dialogs.alerts).toMatchObject([{ title: 'No camera available' }]);
  });
});

describe('deliverPendingPhotos', () => {
  /** Opens the camera, whose result never reaches the first store, and restarts. */
  async function restartDuringCapture() {
    const context = await openBatchWithPhotos();
    await new Promise((onCameraOpen) => {
      context.services.photoPicker.takePhoto = () => new Promise(() => onCameraOpen(undefined));
      void pickPhotos(context.store, context.batch, 'camera');
    });
    return { ...context, store: await openStore(context.services) };
  }

  test('adds the photo to the batch for which the camera was opened', async () => {
    const { store, services, readStoredPhotos } = await restartDuringCapture();
    services.photoPicker.pendingUris = ['captured'];
    await deliverPendingPhotos(store);
    expect(await readStoredPhotos()).toHaveLength(1);
  });

  test('deletes the picked file', async () => {
    const { store, services } = await restartDuringCapture();
    services.photoPicker.pendingUris = ['captured'];
    await deliverPendingPhotos(store);
    expect(services.photoPicker.deletedUris).toEqual(['captured']);
  });

  test('keeps the target for a result that arrives after the first check', async () => {
    const { store, services, readStoredPhotos } = await restartDuringCapture();
    await deliverPendingPhotos(store);
    services.photoPicker.pendingUris = ['captured'];
    await deliverPendingPhotos(store);
    expect(await readStoredPhotos()).toHaveLength(1);
  });

  test('rejects when the batch has been deleted', async () => {
    const { store, services, batch } = await restartDuringCapture();
    await deleteBatch(store, batch.id);
    services.photoPicker.pendingUris = ['captured'];
    await expect(deliverPendingPhotos(store)).rejects.toThrow('This batch no longer exists.');
  });
});
