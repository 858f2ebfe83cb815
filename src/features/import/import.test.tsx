import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildBatch } from '@test/support/builders';
import { flushUpdates, renderApp } from '@test/support/render-app';
import { exportText, openPhone } from '@test/support/transfer';

const batchA = buildBatch({ name: 'A' });
const batchB = buildBatch({ name: 'B' });
const batchC = buildBatch({ name: 'C' });
/** Has A and C; the phone has A and B. */
let backupText: string;

beforeAll(async () => {
  backupText = await exportText(await openPhone({ batches: [batchA, batchC] }));
});

async function renderWithPickedFile(content: string | null) {
  const app = await renderApp({ initialUrl: '/import', batches: [batchA, batchB] });
  app.services.filePicker.nextFile = content === null ? null : { displayName: 'log.json', content };
  await app.press('button', 'Choose a file');
  return app;
}

async function renderRestore(fileName: string) {
  const app = await renderApp({ initialUrl: '/settings' });
  app.services.fileStorage.writeFile({ directory: 'temporary', name: fileName }, backupText);
  await act(() => router.push({ pathname: '/import', params: { fileName } }));
  await flushUpdates();
  return app;
}

async function readStoredNames(app) {
  return (await app.readStoredBatches()).map(({ name }) => name).toSorted();
}

test('previews what Merge and Replace would each do', async () => {
  await renderWithPickedFile(backupText);
  expect(
    screen.getByRole('radio', { name: /^Merge.*Add 1, Update 1, Skip 0, Remove 0/ }),
  ).toBeChecked();
  expect(
    screen.getByRole('radio', { name: /^Replace.*Add 1, Update 1, Skip 0, Remove 1/ }),
  ).toBeVisible();
});

test('Merge adds to the log and reports what it did', async () => {
  const app = await renderWithPickedFile(backupText);
  await app.press('button', 'Merge into my log');
  expect(screen.getByText('Added 1 batch, updated 1.')).toBeVisible();
  expect(await readStoredNames(app)).toEqual(['A', 'B', 'C']);
});

test('Replace first names the batch that it will remove', async () => {
  const app = await renderWithPickedFile(backupText);
  await app.press('radio', /^Replace/);
  expect(screen.getByText('1 batch will be removed: B.')).toBeVisible();
});

test('declining the Replace confirmation changes nothing', async () => {
  const app = await renderWithPickedFile(backupText);
  app.services.dialogs.confirmResult = false;
  await app.press('radio', /^Replace/);
  await app.press('button', 'Replace my log');
  expect(await readStoredNames(app)).toEqual(['A', 'B']);
});

test('Undo import brings a removed batch back', async () => {
  const app = await renderWithPickedFile(backupText);
  await app.press('radio', /^Replace/);
  await app.press('button', 'Replace my log');
  expect(await readStoredNames(app)).toEqual(['A', 'C']);
  await app.press('button', 'Undo import');
  expect(await readStoredNames(app)).toEqual(['A', 'B']);
});

test('the copy of the picked file is deleted after the import', async () => {
  const app = await renderWithPickedFile(backupText);
  await app.press('button', 'Merge into my log');
  expect(await app.services.fileStorage.listFileNames('temporary')).toEqual([]);
});

test('a truncated backup is refused with its cause', async () => {
  const app = await renderWithPickedFile(backupText.slice(0, -40));
  expect(screen.getByText("This file isn't a valid backup")).toBeVisible();
  expect(screen.getByText(/stops before its end/)).toBeVisible();
  expect(await readStoredNames(app)).toEqual(['A', 'B']);
});

test('a backup from a newer version asks for an update', async () => {
  await renderWithPickedFile(backupText.replace('"schemaVersion":1', '"schemaVersion":2'));
  expect(screen.getByText('Update the app to open this backup')).toBeVisible();
});

test('an import that does not fit can be tried again', async () => {
  const app = await renderWithPickedFile(backupText);
  app.services.fileStorage.availableBytes = 0;
  await app.press('button', 'Merge into my log');
  expect(screen.getByText('Not enough space')).toBeVisible();
  app.services.fileStorage.availableBytes = 1e9;
  await app.press('button', 'Try again');
  await app.press('button', 'Merge into my log');
  expect(await readStoredNames(app)).toEqual(['A', 'B', 'C']);
});

test('Cancel during an import returns to the preview and changes nothing', async () => {
  const app = await renderWithPickedFile(backupText);
  const { promise, resolve } = Promise.withResolvers<number>();
  app.services.fileStorage.getAvailableBytes = () => promise;
  await app.press('button', 'Merge into my log');
  await app.press('button', 'Cancel');
  resolve(1e9);
  expect(await screen.findByRole('button', { name: 'Merge into my log' })).toBeVisible();
  expect(await readStoredNames(app)).toEqual(['A', 'B']);
});

test('canceling the file picker stays at the start', async () => {
  await renderWithPickedFile(null);
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

test("a fileName parameter shows that backup's date and counts", async () => {
  await renderRestore('restore-1.json');
  expect(screen.getByText(/^Backup of 11 Jan 2027, 10:00/)).toBeVisible();
  expect(screen.getByLabelText('Batches, 2')).toBeVisible();
});

test('a fileName parameter with a path is ignored', async () => {
  await renderRestore('../photos/restore.json');
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeVisible();
});
