import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { expect, test } from '../support/test';

test('empty log', async ({ page }) => {
  await openApp(page, '/');
  await expect(page.getByText('No batches yet')).toBeVisible();
  await captureScreen(page, 'batches-empty');
});

test('one batch', async ({ page }) => {
  await openApp(page, '/', { batchCount: '1' });
  await captureScreen(page, 'batches-one');
});

test('many batches', async ({ page }) => {
  await openApp(page, '/', { seed: 'demo' });
  await captureScreen(page, 'batches');
  await captureScreen(page, 'batches-tall', { height: 1400 });
  await captureScreen(page, 'batches-small', { isSmallPhone: true });
  await captureScreen(page, 'batches-large-text', { textScale: 2 });
});

test('80-character name', async ({ page }) => {
  await openApp(page, '/', { seed: 'edge-cases' });
  await captureScreen(page, 'batches-long-name');
});

test('filters, sorting and no match', async ({ page }) => {
  await openApp(page, '/', { seed: 'demo' });
  await page.getByRole('button', { name: 'Sort' }).click();
  await captureScreen(page, 'batches-sort');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Filter by style' }).click();
  await page.getByRole('checkbox', { name: 'IPA', exact: true }).click();
  await captureScreen(page, 'batches-filter-style');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Filter by status' }).click();
  await page.getByRole('checkbox', { name: 'Dumped' }).click();
  await captureScreen(page, 'batches-filter-status');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('No batches match')).toBeVisible();
  await captureScreen(page, 'batches-no-match');
});

test('selecting cards', async ({ page }) => {
  await openApp(page, '/', { seed: 'demo' });
  await page.getByRole('button', { name: 'Compare batches' }).click();
  await page
    .getByRole('checkbox', { name: /^Citra Pale/ })
    .first()
    .click();
  await page.getByRole('checkbox', { name: /^Spring Saison/ }).click();
  await captureScreen(page, 'batches-selecting');
});
