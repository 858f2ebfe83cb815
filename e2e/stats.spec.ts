import { openApp } from './support/open-app';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => openApp(page, '/stats', { seed: 'demo' }));

test('the bundle draws all four charts', async ({ page }) => {
  await expect(page.getByRole('img', { name: /chart of/ }).locator('svg:has(path)')).toHaveCount(4);
});

test('tapping a donut slice lists its batches', async ({ page }) => {
  const donut = page.getByRole('img', { name: /^Donut chart/ }).locator('svg');
  // The largest slice starts at twelve o'clock and runs clockwise.
  await donut.tap({ position: { x: 90, y: 16 } });
  await expect(page.getByRole('heading', { name: 'American Pale Ale' })).toBeVisible();
});

test('tapping above a short bar lists its batches, and one of them opens', async ({ page }) => {
  await page.getByRole('button', { name: '10–11% ABV, 1 batch' }).tap({ position: { x: 8, y: 4 } });
  await page.getByRole('button', { name: /^Old Slipper.*English Barley Wine/ }).tap();
  await expect(page).toHaveURL(/\/batches\/old-slipper/);
});

test('charts are redrawn in the dark theme', async ({ page }) => {
  const histogram = page.getByRole('img', { name: /by strength/ });
  await expect(histogram.locator('path[fill="#9C5700"]').first()).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(histogram.locator('path[fill="#F2B33D"]').first()).toBeVisible();
});
