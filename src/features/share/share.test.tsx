import { screen } from '@testing-library/react-native';
import { createJpegBytes } from '@test/fakes/fake-photos';
import { buildBatch, buildCompetitionEntry } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';
import { buildStoredPhoto, writePhotoFiles } from '@test/support/transfer';

const batch = buildBatch({
  photos: [buildStoredPhoto('first'), buildStoredPhoto('second')],
  competitionEntries: [
    buildCompetitionEntry({ id: 'club', competition: 'Club Night', date: '2027-01-05' }),
    buildCompetitionEntry({ competition: 'County Show', date: '2027-01-23' }),
  ],
});

async function renderShareSheet(query = '') {
  const initialUrl = `/sheets/share?batchId=${batch.id}${query}`;
  const app = await renderApp({ batches: [batch], initialUrl });
  writePhotoFiles(app.services, [batch]);
  return app;
}

test('shares the text without photos by default', async () => {
  const app = await renderShareSheet();
  await app.press('button', 'Share');
  expect(app.services.sharing.sharedTexts).toEqual([
    { text: expect.stringContaining('Test Pale'), photos: [] },
  ]);
});

test('shares the selected photos', async () => {
  const app = await renderShareSheet();
  await app.press('checkbox', 'Photo 2');
  await app.press('button', 'Share');
  expect(app.services.sharing.sharedTexts[0].photos).toEqual([createJpegBytes('second')]);
});

test('says that a missing photo was omitted', async () => {
  const app = await renderShareSheet();
  await app.services.fileStorage.deleteFile({ directory: 'photos', name: 'first.jpg' });
  await app.press('button', 'Select all');
  await app.press('button', 'Share');
  expect(screen.getByText('Left out 1 missing photo.')).toBeVisible();
});

test('copies the contest text of the chosen entry', async () => {
  const app = await renderShareSheet();
  await app.press('radio', 'Contest entry');
  await app.press('radio', /^Club Night/);
  await app.press('button', 'Copy text');
  expect(app.services.sharing.copiedTexts).toEqual([
    expect.stringContaining('Competition: Club Night'),
  ]);
});

test('opens on the entry that the route names', async () => {
  await renderShareSheet('&entryId=club');
  expect(screen.getByText(/Competition: Club Night/)).toBeVisible();
});
