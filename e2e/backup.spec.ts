import { backUpDemoLog } from './support/backup';
import { openApp } from './support/open-app';
import { expect, test } from './support/test';

test('a backup restores the log after Clear all data', async ({ page }) => {
  await backUpDemoLog(page);
  await page.getByRole('button', { name: 'Clear all data' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: /^Delete everything/ }).click();

  await page.getByRole('button', { name: 'Import or restore a log' }).click();
  await page.getByRole('button', { name: /^Restore/ }).click();
  await page.getByRole('button', { name: 'Restore this backup' }).click();
  await page.getByRole('button', { name: 'Replace my log' }).click();
  await page.getByRole('button', { name: 'View batches' }).click();
  await expect(page.getByText('Midwinter Stout')).toBeVisible();
});

test('the daily backup runs after launch when the log has changed', async ({ page }) => {
  await backUpDemoLog(page, '2027-01-09');
  await openApp(page, '/settings', { theme: 'dark' });
  await expect(page.getByText(/^Today, 0?9:41 · 24 batches/)).toBeVisible({ timeout: 30_000 });
});
