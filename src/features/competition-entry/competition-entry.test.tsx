import { screen } from '@testing-library/react-native';
import { buildBatch, buildCompetitionEntry } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';

function renderEntrySheet(entry) {
  const batch = buildBatch({ style: 'Oatmeal Stout', competitionEntries: entry ? [entry] : [] });
  const entryParameter = entry ? `&entryId=${entry.id}` : '';
  return renderApp({
    batches: [batch],
    initialUrl: `/sheets/competition-entry?batchId=${batch.id}${entryParameter}`,
  });
}

const readStoredEntries = async (app) => (await app.readStoredBatches())[0].competitionEntries;

test('saves an entry in the style’s category', async () => {
  const app = await renderEntrySheet();
  await app.fill('Competition name', 'County Show');
  await app.pickDate('Date', '2027-02-06');
  await app.press('button', 'Save');
  expect(await readStoredEntries(app)).toMatchObject([
    { competition: 'County Show', date: '2027-02-06', category: '16B Oatmeal Stout', score: null },
  ]);
});

test('requires the competition’s name', async () => {
  const app = await renderEntrySheet();
  await app.press('button', 'Save');
  expect(screen.getByText('Enter the competition’s name')).toBeVisible();
});

test('adds a result to an existing entry', async () => {
  const app = await renderEntrySheet(buildCompetitionEntry({ id: 'entry' }));
  await app.fill('Score', '38');
  await app.press('radio', 'Silver');
  await app.press('button', 'Save');
  expect(await readStoredEntries(app)).toMatchObject([{ id: 'entry', score: 38, award: 'Silver' }]);
});

test('pressing the selected award clears it', async () => {
  const app = await renderEntrySheet(buildCompetitionEntry({ award: 'Gold' }));
  await app.press('radio', 'Gold');
  expect(screen.getByLabelText('Award')).toHaveDisplayValue('');
});

test('deletes an entry after confirmation', async () => {
  const app = await renderEntrySheet(buildCompetitionEntry());
  await app.press('button', 'Delete entry');
  expect(await readStoredEntries(app)).toEqual([]);
});

test('Detail has no Competitions section until the batch has an entry', async () => {
  const batch = buildBatch();
  await renderApp({ batches: [batch], initialUrl: `/batches/${batch.id}` });
  expect(screen.getByRole('button', { name: 'Add photo' })).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'Competitions' })).toBeNull();
});
