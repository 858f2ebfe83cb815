import { screen } from '@testing-library/react-native';

import { buildBatch } from '@test/support/builders';
import { readImportFixture } from '@test/support/external-import';
import { renderApp } from '@test/support/render-app';

const SPREADSHEET = readImportFixture('brew-log.csv');
const AMBIGUOUS_SPREADSHEET = 'Name,Brewed\nPale,04/06/2026';

async function renderWithFile(content: string, batches = []) {
  const app = await renderApp({ initialUrl: '/import', batches });
  app.services.filePicker.nextFile = { displayName: 'my-file', content };
  await app.press('button', 'Choose a file');
  return app;
}

test('previews a spreadsheet without changing the log', async () => {
  const app = await renderWithFile(SPREADSHEET);
  expect(screen.getByRole('heading', { name: '5 batches to add' })).toBeVisible();
  expect(await app.readStoredBatches()).toEqual([]);
});

test('lists what is skipped, with the reason', async () => {
  const app = await renderWithFile(SPREADSHEET);
  await app.press('radio', 'Skipped 2');
  expect(screen.getByText('It has no name.')).toBeVisible();
});

test('imports with a corrected column', async () => {
  const app = await renderWithFile('Name,Lid\nPale,Amber Ale');
  await app.press('radio', 'Columns');
  await app.press('button', /^Lid, Observations/);
  await app.press('radio', 'Style');
  await app.press('button', 'Import 1 batch');
  expect(await app.readStoredBatches()).toMatchObject([{ style: 'Amber Ale' }]);
});

test('blocks the import while the date order is unanswered', async () => {
  await renderWithFile(AMBIGUOUS_SPREADSHEET);
  expect(screen.getByRole('button', { name: 'Answer above to import' })).toBeDisabled();
});

test('imports the dates in the chosen order', async () => {
  const app = await renderWithFile(AMBIGUOUS_SPREADSHEET);
  await app.press('radio', 'Month first: 6 Apr 2026');
  await app.press('button', 'Import 1 batch');
  expect(await app.readStoredBatches()).toMatchObject([{ brewDate: '2026-04-06' }]);
});

test('keeps the answers after a failed write', async () => {
  const app = await renderWithFile(AMBIGUOUS_SPREADSHEET);
  await app.press('radio', /^Month first/);
  jest.spyOn(app.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await app.press('button', 'Import 1 batch');
  await app.press('button', 'Try again');
  expect(screen.getByRole('radio', { name: /^Month first/ })).toBeChecked();
});

test('has nothing to add from a file that was imported before', async () => {
  await renderWithFile(readImportFixture('brewfather-batch.json'), [
    buildBatch({ importKey: 'brewfather:batch-a1' }),
  ]);
  expect(screen.getByRole('heading', { name: 'Nothing to add' })).toBeVisible();
});

test('adds a hydrometer log to the chosen batch', async () => {
  const app = await renderWithFile(readImportFixture('tilt.csv'), [buildBatch()]);
  await app.press('button', 'Choose a batch');
  await app.press('button', /^Test Pale/);
  await app.press('button', 'Import 5 readings');
  expect(screen.getByText('Added 5 readings to “Test Pale”.')).toBeVisible();
});

test('offers to log a batch for readings when the log is empty', async () => {
  const app = await renderWithFile(readImportFixture('tilt.csv'));
  await app.press('button', 'Log a batch for these readings');
  expect(app.getPathname()).toBe('/batches/new');
});

test('says what can be imported when the content is unknown', async () => {
  await renderWithFile('Hello');
  expect(screen.getByRole('heading', { name: "This file isn't a valid backup" })).toBeVisible();
  expect(screen.getByText(/You can import a backup from this app/)).toBeVisible();
});
