import { act, screen } from '@testing-library/react-native';
import { buildBatch } from '@test/support/builders';
import { flushUpdates, renderApp } from '@test/support/render-app';
import { buildStoredPhoto } from '@test/support/transfer';

const mockIndexListeners = new Set();

jest.mock('react-native-zoom-toolkit', () => {
  const { Gallery, ...otherExports } = jest.requireActual('react-native-zoom-toolkit');
  function RecordingGallery(props) {
    mockIndexListeners.add(props.onIndexChange);
    return <Gallery {...props} />;
  }
  return { ...otherExports, Gallery: RecordingGallery };
});

function renderBatch(photoCount, getUrl = (batchId) => `/batches/${batchId}`) {
  const photos = Array.from({ length: photoCount }, (_, index) => buildStoredPhoto(`p${index}`));
  const batch = buildBatch({ photos });
  return renderApp({ batches: [batch], initialUrl: getUrl(batch.id) });
}

const renderViewer = (photoCount, photoId) =>
  renderBatch(photoCount, (batchId) => `/photos?batchId=${batchId}&photoId=${photoId}`);

async function readStoredPhotoIds(app) {
  const [batch] = await app.readStoredBatches();
  return batch.photos.map(({ id }) => id);
}

test('a photo from the library appears in the carousel', async () => {
  const app = await renderBatch(0);
  app.services.photoPicker.nextResult = { kind: 'picked', uris: ['first'] };
  await app.selectMenuItem('Add photo', 'Choose from library');
  expect(screen.getByRole('button', { name: 'Open photo 1 of 1' })).toBeVisible();
});

test('displays progress while photos are encoded', async () => {
  const app = await renderBatch(0);
  app.services.photoPicker.nextResult = { kind: 'picked', uris: ['first', 'second'] };
  app.services.imageEncoder.encodeJpeg = () => new Promise(() => undefined);
  await app.selectMenuItem('Add photo', 'Choose from library');
  expect(screen.getByRole('progressbar', { name: 'Adding 1 of 2…' })).toBeVisible();
});

test('a batch with 20 photos says why adding is off', async () => {
  const app = await renderBatch(20);
  await app.press('button', '20-photo limit reached');
  expect(app.services.dialogs.alerts).toMatchObject([
    { message: 'A batch can hold up to 20 photos. Delete one to add another.' },
  ]);
});

test('a pending photo is added at launch', async () => {
  const app = await renderBatch(0);
  await app.selectMenuItem('Add photo', 'Take photo');
  app.services.photoPicker.pendingUris = ['captured'];
  expect(await readStoredPhotoIds(await app.restart())).toHaveLength(1);
});

test('a pending photo is added on return to the foreground', async () => {
  const app = await renderBatch(0);
  await app.selectMenuItem('Add photo', 'Take photo');
  app.services.photoPicker.pendingUris = ['captured'];
  await act(() => app.services.system.emitForeground());
  await flushUpdates();
  expect(await readStoredPhotoIds(app)).toHaveLength(1);
});

test('the viewer stays on a photo that becomes the cover', async () => {
  const app = await renderViewer(3, 'p2');
  await app.press('button', 'Make cover');
  expect(await readStoredPhotoIds(app)).toEqual(['p2', 'p0', 'p1']);
  expect(screen.getByRole('heading', { name: '1 of 3' })).toBeVisible();
});

test('the viewer passes the same onIndexChange after a selection', async () => {
  mockIndexListeners.clear();
  const app = await renderViewer(3, 'p0');
  await app.press('radio', 'Photo 2');
  expect(mockIndexListeners.size).toBe(1);
});

test('deleting a photo displays the next one', async () => {
  const app = await renderViewer(3, 'p1');
  await app.press('button', 'Delete photo');
  expect(screen.getByRole('heading', { name: '2 of 2' })).toBeVisible();
});

test('declining the confirmation keeps the photo', async () => {
  const app = await renderViewer(1, 'p0');
  app.services.dialogs.confirmResult = false;
  await app.press('button', 'Delete photo');
  expect(await readStoredPhotoIds(app)).toEqual(['p0']);
});

test('deleting the only photo closes the viewer', async () => {
  const app = await renderViewer(1, 'p0');
  await app.press('button', 'Delete photo');
  expect(app.getPathname()).toBe('/');
});
