import { screen } from '@testing-library/react-native';

import { buildBatch, buildMilestone, buildTastingNote } from '@test/support/builders';
import { snapshotLog } from '@test/support/log-snapshot';
import { openStore } from '@test/support/open-store';
import { renderApp } from '@test/support/render-app';
import { buildStoredPhoto, openPhone } from '@test/support/transfer';

test('10. export, clear all data and import with Replace returns every batch, note and photo', async () => {
  const { services, store } = await openPhone({
    batches: [
      buildBatch({
        name: 'Midwinter Stout',
        milestones: [buildMilestone()],
        tastingNotes: [buildTastingNote({ overall: 'Roasty' })],
        photos: [buildStoredPhoto('pour'), buildStoredPhoto('label')],
      }),
      buildBatch({ name: 'Kölsch', photos: [buildStoredPhoto('krausen')] }),
    ],
  });
  const expectedLog = snapshotLog(store, services);
  const app = await renderApp({ services, initialUrl: '/settings' });

  await app.press('button', /^Export/);
  await app.press('button', 'Export 2 batches');
  await app.press('button', 'Done');

  await app.press('button', /^Clear all data/);
  await app.fill('Type DELETE to confirm', 'DELETE');
  await app.press('button', 'Delete everything');
  expect(screen.getByText('No batches yet')).toBeVisible();
  expect(await services.fileStorage.listFileNames('photos')).toEqual([]);

  const [{ name, content }] = services.sharing.sharedFiles;
  services.filePicker.nextFile = { displayName: name, content };
  await app.press('button', /^Import/);
  await app.press('button', 'Choose a file');
  await app.press('radio', /^Replace/);
  await app.press('button', 'Replace my log');
  await app.press('button', 'View batches');

  expect(screen.getByText('Midwinter Stout')).toBeVisible();
  expect(snapshotLog(await openStore(services), services)).toEqual(expectedLog);
});
