import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { expect, test } from '../support/test';

const SEED = { seed: 'fermentation' };

const DETAIL_STATES = {
  'no-readings': 'Got a hydrometer?',
  'one-reading': 'Needs more readings',
  stable: 'Gravity is stable',
  stuck: 'Stable but high',
  'no-og': 'Gravity has stopped changing',
  logged: '2,000 readings',
};

for (const [batchId, expectedText] of Object.entries(DETAIL_STATES)) {
  test(`fermentation section: ${batchId}`, async ({ page }) => {
    await openApp(page, `/batches/${batchId}`, SEED);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `fermentation-${batchId}`, { height: 1000 });
  });
}

test('fermentation section: still dropping', async ({ page }) => {
  await openApp(page, '/batches/citra-pale', { seed: 'demo' });
  await expect(page.getByText('Still dropping')).toBeVisible();
  await captureScreen(page, 'fermentation-dropping', { height: 1000 });
  await captureScreen(page, 'fermentation-large-text', {
    isSmallPhone: true,
    textScale: 2,
    height: 1900,
  });
});

test('bottling question', async ({ page }) => {
  await openApp(page, '/batches/stuck', SEED);
  await page.getByRole('checkbox', { name: 'Bottle' }).click();
  await expect(page.getByRole('alertdialog')).toContainText('may be stuck');
  await captureScreen(page, 'fermentation-bottling-question');
});

test('reading sheet: new and invalid', async ({ page }) => {
  await openApp(page, '/sheets/reading?batchId=stable', SEED);
  await captureScreen(page, 'reading-new');
  await page.getByLabel('Gravity', { exact: true }).fill('12');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('That looks like Plato or Brix')).toBeVisible();
  await captureScreen(page, 'reading-invalid', { isSmallPhone: true });
});

test('reading sheet: editing', async ({ page }) => {
  await openApp(page, '/sheets/reading?batchId=stable&readingId=stable-reading-3', SEED);
  await page.getByLabel('Temperature', { exact: true }).fill('30');
  await page.getByRole('switch', { name: 'Correct for temperature' }).click();
  await expect(page.getByText('Corrected to 1.015')).toBeVisible();
  await captureScreen(page, 'reading-editing', { height: 950 });
  await captureScreen(page, 'reading-large-text', {
    isSmallPhone: true,
    textScale: 2,
    height: 1600,
  });
});

test('reading sheet: refractometer without an OG', async ({ page }) => {
  await openApp(page, '/sheets/reading?batchId=no-og', SEED);
  await page.getByRole('radio', { name: 'Refractometer' }).click();
  await page.getByLabel('Brix', { exact: true }).fill('6.5');
  await captureScreen(page, 'reading-refractometer');
});

test('reading sheet: limit reached', async ({ page }) => {
  await openApp(page, '/sheets/reading?batchId=logged', SEED);
  await expect(page.getByText('A batch can hold up to 2,000 readings')).toBeVisible();
  await captureScreen(page, 'reading-limit');
});

test('reading list', async ({ page }) => {
  await openApp(page, '/batches/logged/readings', SEED);
  await expect(page.getByText('2,000 readings')).toBeVisible();
  await captureScreen(page, 'reading-list');
});

test('reading list: empty', async ({ page }) => {
  await openApp(page, '/batches/no-readings/readings', SEED);
  await expect(page.getByText('No readings yet')).toBeVisible();
  await captureScreen(page, 'reading-list-empty');
});

test('priming sheet', async ({ page }) => {
  await openApp(page, '/sheets/priming?batchId=stable', SEED);
  await expect(page.getByText('Add 123 g of table sugar')).toBeVisible();
  await captureScreen(page, 'priming');
  await page.getByLabel('Volume', { exact: true }).fill('');
  await expect(page.getByText('Enter the volume')).toBeVisible();
  await captureScreen(page, 'priming-invalid', { isSmallPhone: true });
});

test('priming sheet: warnings in US units', async ({ page }) => {
  await openApp(page, '/sheets/priming?batchId=stuck', { ...SEED, locale: 'en-US' });
  await page.getByLabel('Target carbonation').fill('3.4');
  await expect(page.getByText('Ordinary bottles may fail')).toBeVisible();
  await captureScreen(page, 'priming-warnings');
});
