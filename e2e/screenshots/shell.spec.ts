import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { expect, test } from '../support/test';

for (const storage of ['unreadable', 'newer', 'rootMissing', 'damagedRecord']) {
  test(`storage: ${storage}`, async ({ page }) => {
    await openApp(page, '/', { seed: 'demo', storage });
    await captureScreen(page, `start-${storage}`);
  });
}

test('unknown route', async ({ page }) => {
  await openApp(page, '/no-such-screen');
  await expect(page.getByText('Nothing here')).toBeVisible();
  await captureScreen(page, 'start-not-found');
});

test('unexpected error', async ({ page }) => {
  await openApp(page, '/batches/citra-pale', { seed: 'demo', crash: 'menu' });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'start-error');
});

test('settings', async ({ page }) => {
  await openApp(page, '/settings', { seed: 'demo' });
  await captureScreen(page, 'settings', { height: 1300 });
  await captureScreen(page, 'settings-small', { isSmallPhone: true });
  await captureScreen(page, 'settings-large-text', { textScale: 2, height: 1900 });
  await page.getByRole('button', { name: 'About' }).click();
  await captureScreen(page, 'about');
});

test('refractometer correction', async ({ page }) => {
  await openApp(page, '/sheets/wort-correction');
  await captureScreen(page, 'wort-correction');
});
