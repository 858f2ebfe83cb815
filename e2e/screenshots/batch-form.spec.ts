import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { expect, test } from '../support/test';

test('full form', async ({ page }) => {
  await openApp(page, '/batches/citra-pale-1/edit', { seed: 'demo' });
  await captureScreen(page, 'form-full', { height: 2100 });
  await captureScreen(page, 'form-small', { isSmallPhone: true });
  await captureScreen(page, 'form-large-text', { textScale: 2 });
});

test('guided steps', async ({ page }) => {
  await openApp(page, '/batches/new?guided=1', { seed: 'demo' });
  await page.getByLabel('Name', { exact: true }).fill('Garden Pale');
  await page.getByRole('button', { name: /^Style,/ }).click();
  await captureScreen(page, 'form-style-picker');
  await page.getByRole('searchbox', { name: 'Search styles' }).fill('american pale');
  await page.getByRole('radio', { name: 'American Pale Ale' }).click();
  await captureScreen(page, 'form-guided-basics');
  await page.getByRole('button', { name: 'Next: Gravities' }).click();
  await page.getByLabel('Original gravity').fill('1.050');
  await page.getByLabel('Final gravity').fill('1.010');
  await captureScreen(page, 'form-guided-gravities');
  await page.getByRole('button', { name: 'Next: Dates' }).click();
  await captureScreen(page, 'form-guided-dates');
  await page.getByRole('button', { name: 'Next: Notes' }).click();
  await page.getByRole('button', { name: 'Use smash' }).click();
  await captureScreen(page, 'form-guided-notes');
});

test('errors and the discard confirmation', async ({ page }) => {
  await openApp(page, '/batches/new');
  await page.getByLabel('Original gravity').fill('1.040');
  await page.getByLabel('Final gravity').fill('1.050');
  await page.getByLabel('Bitterness').fill('380');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'form-errors', { height: 1000 });
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'form-discard');
});

test('failed save', async ({ page }) => {
  await openApp(page, '/batches/new', { storage: 'writeFails' });
  await page.getByLabel('Name', { exact: true }).fill('Garden Pale');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/Couldn’t save/)).toBeVisible();
  await captureScreen(page, 'form-save-failed');
});

test('an error on an earlier guided step', async ({ page }) => {
  await openApp(page, '/batches/new?guided=1');
  await page.getByLabel('Name', { exact: true }).fill('Garden Pale');
  await page.getByRole('tab', { name: 'Gravities' }).click();
  await page.getByLabel('Expected attenuation').fill('750');
  await page.getByRole('tab', { name: 'Notes' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('Expected attenuation')).toBeFocused();
  await captureScreen(page, 'form-guided-error');
});
