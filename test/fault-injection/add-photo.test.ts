import { getPhotoFileNames } from '@/domain/photo-files';
import { setCoverPhoto } from '@/store/photo-actions';
import { pickPhotos } from '@/store/photo-picking';
import { buildBatch } from '@test/support/builders';
import { buildStoredPhoto, openPhone } from '@test/support/transfer';

import { testWithFaults } from './run-with-faults';

const batch = buildBatch({ photos: [buildStoredPhoto('first'), buildStoredPhoto('second')] });

async function prepareLog(services) {
  services.photoPicker.nextResult = { kind: 'picked', uris: ['captured'] };
  return (await openPhone({ batches: [batch] }, services)).store;
}

testWithFaults('Adding a photo', {
  prepare: prepareLog,
  act: (store) => pickPhotos(store, batch, 'camera'),
  // An encoding failure is reported in a dialog.
  resolvesOnFailure: true,
  async verify({ state }, { fileStorage }) {
    const fileNames = await fileStorage.listFileNames('photos');
    expect(fileNames.toSorted()).toEqual(state.batches.flatMap(getPhotoFileNames).toSorted());
  },
});

testWithFaults('Changing the cover', {
  prepare: prepareLog,
  act: (store) => setCoverPhoto(store, batch.id, 'second'),
});
