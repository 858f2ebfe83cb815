import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { expect, test } from '../support/test';

async function openStats(page: Page, seed: string) {
  await openApp(page, '/stats', { seed });
  await expect(page.getByRole('img', { name: /by strength/ }).locator('svg')).toBeVisible();
}

test('stats without enough batches', async ({ page }) => {
  await openApp(page, '/stats');
  await expect(page.getByText('Log more batches to see statistics')).toBeVisible();
  await captureScreen(page, 'stats-empty');
});

test('stats', async ({ page }) => {
  await openStats(page, 'demo');
  await captureScreen(page, 'stats', { height: 1900 });
});

test('stats on a small phone with large text', async ({ page }) => {
  await openStats(page, 'demo');
  await captureScreen(page, 'stats-small', { isSmallPhone: true, height: 2100 });
  await captureScreen(page, 'stats-large-text', { textScale: 2, height: 3000 });
});

test('stats for two batches without ratings', async ({ page }) => {
  await openStats(page, 'stats-two-batches');
  await captureScreen(page, 'stats-two-batches', { height: 1250 });
});

test('stats for ten years', async ({ page }) => {
  await openStats(page, 'stats-ten-years');
  await page.getByRole('radio', { name: 'All years' }).click();
  await captureScreen(page, 'stats-ten-years', { height: 2700 });
});

test('the batches of a bar', async ({ page }) => {
  await openStats(page, 'demo');
  await page.getByRole('button', { name: /^5–6% ABV/ }).click();
  await captureScreen(page, 'stats-batches');
});

test('all yeasts', async ({ page }) => {
  await openApp(page, '/statistics/yeasts', { seed: 'demo' });
  await expect(page.getByText('Belle Saison')).toBeVisible();
  await captureScreen(page, 'stats-yeasts');
});
