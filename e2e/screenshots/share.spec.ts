import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { test } from '../support/test';

test('share sheet', async ({ page }) => {
  await openApp(page, '/sheets/share?batchId=harbour-gold', { seed: 'photos' });
  await page.getByRole('checkbox', { name: 'Photo 2' }).click();
  await captureScreen(page, 'share-summary');
  await page.getByRole('radio', { name: 'Contest entry' }).click();
  await captureScreen(page, 'share-contest', { height: 1150 });
  await captureScreen(page, 'share-small', { isSmallPhone: true, textScale: 2 });
});

test('share sheet with a missing photo', async ({ page }) => {
  await openApp(page, '/sheets/share?batchId=missing-file', { seed: 'photos' });
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('button', { name: 'OK' }).click();
  await captureScreen(page, 'share-missing-photo');
});
