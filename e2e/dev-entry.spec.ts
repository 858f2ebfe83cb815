import { openApp, reloadApp } from './support/open-app';
import { expect, test } from './support/test';

test('a seeded log survives a reload without its query parameters', async ({ page }) => {
  await openApp(page, '/', { seed: 'demo' });
  await openApp(page, '/batches/midwinter-stout');
  await reloadApp(page);
  await expect(page.getByRole('heading', { name: 'Midwinter Stout' }).first()).toBeVisible();
});

test('crash=menu shows the unexpected-error screen', async ({ page }) => {
  await openApp(page, '/batches/citra-pale', { seed: 'demo', crash: 'menu' });
  await expect(page.getByText('Something went wrong')).toBeVisible();
});
