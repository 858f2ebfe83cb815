import { screen } from '@testing-library/react-native';
import { buildBatch, buildTastingNote } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';

function renderNoteSheet(note) {
  const batch = buildBatch({ tastingNotes: note ? [note] : [] });
  const noteParameter = note ? `&noteId=${note.id}` : '';
  return renderApp({
    batches: [batch],
    initialUrl: `/sheets/tasting-note?batchId=${batch.id}${noteParameter}`,
  });
}

test('saves a half-star rating with its text', async () => {
  const app = await renderNoteSheet();
  await app.press('radio', '3.5 stars');
  await app.fill('Aroma', 'Coffee');
  await app.press('button', 'Save');
  const [batch] = await app.readStoredBatches();
  expect(batch.tastingNotes).toMatchObject([{ date: '2027-01-11', rating: 3.5, aroma: 'Coffee' }]);
});

test('requires a rating', async () => {
  const app = await renderNoteSheet();
  await app.press('button', 'Save');
  expect(screen.getByText('Choose a rating')).toBeVisible();
});

test('edits an existing note in place', async () => {
  const app = await renderNoteSheet(buildTastingNote({ id: 'note', rating: 4 }));
  await app.pickDate('Date', '2027-01-08');
  await app.press('button', 'Save');
  const [batch] = await app.readStoredBatches();
  expect(batch.tastingNotes).toMatchObject([{ id: 'note', date: '2027-01-08', rating: 4 }]);
});

test('deletes a note after confirmation', async () => {
  const app = await renderNoteSheet(buildTastingNote());
  await app.press('button', 'Delete note');
  const [batch] = await app.readStoredBatches();
  expect(batch.tastingNotes).toEqual([]);
});

test('stays open when the brewer declines to discard changes', async () => {
  const app = await renderNoteSheet();
  app.services.dialogs.confirmResult = false;
  await app.fill('Aroma', 'Coffee');
  await app.press('button', 'Cancel');
  expect(app.getPathname()).toBe('/sheets/tasting-note');
});

test('closes when the brewer discards changes', async () => {
  const app = await renderNoteSheet();
  await app.fill('Aroma', 'Coffee');
  await app.press('button', 'Cancel');
  expect(app.getPathname()).toBe('/');
});
