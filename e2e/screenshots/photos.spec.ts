import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { expect, test } from '../support/test';

const SEED = { seed: 'photos' };

test('carousel', async ({ page }) => {
  await openApp(page, '/batches/harbour-gold', SEED);
  await captureScreen(page, 'photos-carousel');
  await captureScreen(page, 'photos-carousel-small', { isSmallPhone: true });
});

test('20 photos', async ({ page }) => {
  await openApp(page, '/batches/full', SEED);
  await captureScreen(page, 'photos-limit');
});

test('missing file', async ({ page }) => {
  await openApp(page, '/batches/missing-file', SEED);
  await expect(page.getByText('This photo’s file is missing')).toBeVisible();
  await captureScreen(page, 'photos-missing');
  await page.getByRole('button', { name: 'Open photo 1 of 2' }).click();
  await captureScreen(page, 'photos-viewer-missing');
});

test('permission denied', async ({ page }) => {
  await openApp(page, '/batches/harbour-gold', { ...SEED, camera: 'denied' });
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('menuitem', { name: 'Take photo' }).click();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen(page, 'photos-permission-denied');
});

test('viewer', async ({ page }) => {
  await openApp(page, '/photos?batchId=full&photoId=full-photo-9', SEED);
  await captureScreen(page, 'photos-viewer');
  await captureScreen(page, 'photos-viewer-small', { isSmallPhone: true, textScale: 2 });
});
