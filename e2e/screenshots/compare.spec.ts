import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { expect, test } from '../support/test';

async function openComparison(page: Page, ids: string, seed = 'demo') {
  await openApp(page, `/compare?ids=${ids}`, { seed });
  await expect(page.getByRole('heading', { name: 'Compare', exact: true })).toBeVisible();
}

async function waitForCurves(page: Page) {
  await expect(page.getByRole('img', { name: /^Gravity by day/ }).locator('svg')).toBeVisible();
}

test('choosing a batch to compare', async ({ page }) => {
  await openComparison(page, 'citra-pale');
  await captureScreen(page, 'compare-choosing');
});

test('comparing two batches', async ({ page }) => {
  await openComparison(page, 'citra-pale,citra-pale-1');
  await waitForCurves(page);
  await captureScreen(page, 'compare-two', { height: 1500 });
  await page.getByRole('button', { name: 'Add a batch' }).click();
  await captureScreen(page, 'compare-add');
});

test('comparing three batches', async ({ page }) => {
  await openComparison(page, 'citra-pale,citra-pale-1,mosaic-pale');
  await waitForCurves(page);
  await captureScreen(page, 'compare-three-small', { isSmallPhone: true, height: 1900 });
  await captureScreen(page, 'compare-three-large-text', { textScale: 2, height: 2600 });
});

test('comparing batches without readings, after one was deleted', async ({ page }) => {
  await openComparison(page, 'first-bitter,second-stout,deleted', 'stats-two-batches');
  await captureScreen(page, 'compare-no-readings', { height: 1150 });
});

test('nothing to compare', async ({ page }) => {
  await openApp(page, '/compare');
  await expect(page.getByText('Nothing to compare yet')).toBeVisible();
  await captureScreen(page, 'compare-empty');
});
