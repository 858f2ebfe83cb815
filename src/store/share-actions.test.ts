import { createJpegBytes } from '@test/fakes/fake-photos';
import { buildBatch } from '@test/support/builders';
import { buildStoredPhoto, openPhone } from '@test/support/transfer';

import { shareText } from './share-actions';

const photos = [buildStoredPhoto('first'), buildStoredPhoto('second')];
const openPhoneWithPhotos = () => openPhone({ batches: [buildBatch({ photos })] });

test('shares photos from the temporary directory, which Android can expose', async () => {
  const { store, services } = await openPhoneWithPhotos();
  const share = jest.spyOn(services.sharing, 'shareText');
  await shareText(store, 'Pale', [photos[0]]);
  expect(share).toHaveBeenCalledWith('Pale', [expect.objectContaining({ directory: 'temporary' })]);
});

test('shares the same photo twice', async () => {
  const { store, services } = await openPhoneWithPhotos();
  await shareText(store, 'Pale', [photos[0]]);
  await shareText(store, 'Pale', [photos[0]]);
  expect(services.sharing.sharedTexts[1].photos).toEqual([createJpegBytes('first')]);
});

test('omits a photo whose file is missing', async () => {
  const { store, services } = await openPhoneWithPhotos();
  await services.fileStorage.deleteFile({ directory: 'photos', name: 'first.jpg' });
  expect(await shareText(store, 'Pale', photos)).toEqual({ missingPhotoCount: 1 });
  expect(services.sharing.sharedTexts).toEqual([
    { text: 'Pale', photos: [createJpegBytes('second')] },
  ]);
});
