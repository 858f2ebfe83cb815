import { fireEvent, screen } from '@testing-library/react-native';

import { buildBatch } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';
import { buildStoredPhoto, writePhotoFiles } from '@test/support/transfer';

const batches = [buildBatch({ photos: [buildStoredPhoto('cover')] })];

async function renderExport() {
  const app = await renderApp({ initialUrl: '/export', batches });
  writePhotoFiles(app.services, batches);
  return app;
}

const readSharedJson = ({ services }) =>
  JSON.parse(services.sharing.sharedFiles[0].content.toString());

test('shares a dated JSON file with photos by default', async () => {
  const app = await renderExport();
  await app.press('button', 'Export 1 batch');
  expect(app.services.sharing.sharedFiles).toMatchObject([
    { name: 'homebrew-log-2027-01-11.json', mimeType: 'application/json' },
  ]);
  expect(readSharedJson(app).photos).toMatchObject([{ base64: expect.any(String) }]);
});

test('omits photos when they are switched off', async () => {
  const app = await renderExport();
  await fireEvent(screen.getByLabelText('Include photos'), 'valueChange', false);
  await app.press('button', 'Export 1 batch');
  expect(readSharedJson(app).photos).toEqual([]);
});

test('shares a spreadsheet', async () => {
  const app = await renderExport();
  await app.press('radio', /^Spreadsheet/);
  await app.press('button', 'Export 1 batch');
  const [file] = app.services.sharing.sharedFiles;
  expect(file).toMatchObject({ name: 'homebrew-log-2027-01-11.csv', mimeType: 'text/csv' });
  expect(file.content.toString()).toContain('Test Pale');
});

test('reports a photo whose file is missing', async () => {
  const app = await renderApp({ initialUrl: '/export', batches });
  await app.press('button', 'Export 1 batch');
  expect(screen.getByText('It leaves out 1 photo missing from this phone.')).toBeVisible();
});

test('reports that the phone is out of space', async () => {
  const app = await renderExport();
  app.services.fileStorage.availableBytes = 0;
  await app.press('button', 'Export 1 batch');
  expect(screen.getByText('Not enough space')).toBeVisible();
});

test('shares nothing after Cancel', async () => {
  const app = await renderExport();
  const { promise, resolve } = Promise.withResolvers<number>();
  app.services.fileStorage.getAvailableBytes = () => promise;
  await app.press('button', 'Export 1 batch');
  await app.press('button', 'Cancel');
  resolve(1e9);
  await screen.findByRole('button', { name: 'Export 1 batch' });
  expect(app.services.sharing.sharedFiles).toEqual([]);
});

test('an empty log has nothing to export', async () => {
  await renderApp({ initialUrl: '/export' });
  expect(screen.getByText('Nothing to export yet')).toBeVisible();
});
