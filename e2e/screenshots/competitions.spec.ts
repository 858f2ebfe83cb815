import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { test } from '../support/test';

const SHEET_PATH = '/sheets/competition-entry?batchId=harbour-gold';

test('entries on Detail', async ({ page }) => {
  await openApp(page, '/batches/harbour-gold', { seed: 'photos' });
  await page
    .getByText('Club night')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'competitions-section');
});

test('new and invalid entry', async ({ page }) => {
  await openApp(page, SHEET_PATH, { seed: 'photos' });
  await captureScreen(page, 'competition-entry-new');
  await page.getByLabel('Score').fill('88');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'competition-entry-invalid');
});

test('editing an entry', async ({ page }) => {
  await openApp(page, `${SHEET_PATH}&entryId=judged`, { seed: 'photos' });
  await captureScreen(page, 'competition-entry-editing', { height: 980 });
  await captureScreen(page, 'competition-entry-small', { isSmallPhone: true, textScale: 2 });
});
