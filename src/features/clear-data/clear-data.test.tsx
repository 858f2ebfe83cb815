import { screen } from '@testing-library/react-native';

import { buildBatch } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';

const FIELD_LABEL = 'Type DELETE to confirm';
const renderSheet = () => renderApp({ initialUrl: '/sheets/clear-data', batches: [buildBatch()] });

test('says that cloud backups remain', async () => {
  await renderSheet();
  expect(screen.getByText(/^Cloud backups remain/)).toBeVisible();
});

test('is disabled until the whole word is typed', async () => {
  const app = await renderSheet();
  await app.fill(FIELD_LABEL, 'DELET');
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('clears the log and returns to Batches, whatever the case of the word', async () => {
  const app = await renderSheet();
  await app.fill(FIELD_LABEL, 'Delete ');
  await app.press('button', 'Delete everything');
  expect(await app.readStoredBatches()).toEqual([]);
  expect(app.getPathname()).toBe('/');
});

test('reports a failure and retains the log', async () => {
  const app = await renderSheet();
  app.services.keyValueStorage.setItem = () => Promise.reject(new Error('ENOSPC'));
  await app.fill(FIELD_LABEL, 'DELETE');
  await app.press('button', 'Delete everything');
  expect(app.services.dialogs.alerts).toMatchObject([{ title: 'Couldn’t clear your data' }]);
  expect(await app.readStoredBatches()).toHaveLength(1);
});

test('offers to export first', async () => {
  const app = await renderSheet();
  await app.press('button', 'Export first');
  expect(app.getPathname()).toBe('/export');
});
