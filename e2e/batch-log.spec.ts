import { openApp, reloadApp } from './support/open-app';
import { expect, test } from './support/test';

test('a logged batch is found again after a restart', async ({ page }) => {
  await openApp(page, '/');
  await page.getByRole('button', { name: 'New batch' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Sommer Kölsch');
  await page.getByLabel('Original gravity').fill('1,050');
  await page.getByLabel('Final gravity').fill('1010');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('checkbox', { name: 'Bottle' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('radio', { name: '4.5 stars' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  // The browser aborts a reload that overlaps the history traversal.
  await page.waitForURL(({ pathname }) => pathname === '/');

  await reloadApp(page);
  await page.getByRole('searchbox', { name: 'Search batches' }).fill('kolsch');
  await expect(page.getByRole('button', { name: /^Sommer Kölsch/ })).toHaveText(
    /5\.3%.*Complete.*4\.5/,
  );
});

test('the app makes no network request of its own', async ({ page }) => {
  const requestUrls = [];
  page.on('request', (request) => {
    const isAsset = ['document', 'script', 'stylesheet', 'font', 'image'].includes(
      request.resourceType(),
    );
    if (!isAsset && request.url().startsWith('http')) requestUrls.push(request.url());
  });
  await openApp(page, '/', { seed: 'demo' });
  for (const tabName of ['Calendar', 'Stats', 'Settings', 'Batches']) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByRole('heading', { name: tabName })).toBeVisible();
  }
  await page
    .getByRole('button', { name: /^Citra Pale/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Move to conditioning' }).click();
  await expect(page.getByRole('button', { name: 'Status, Conditioning' })).toBeVisible();
  expect(requestUrls).toEqual([]);
});

test('a screen that keeps throwing can be left', async ({ page }) => {
  await openApp(page, '/batches/citra-pale', { seed: 'demo', crash: 'menu' });
  await page.getByRole('button', { name: 'Go to batches' }).click();
  await expect(page.getByRole('heading', { name: 'Batches' })).toBeVisible();
});
