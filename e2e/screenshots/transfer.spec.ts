import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { expect, test } from '../support/test';
import { chooseImportFile, downloadExport } from '../support/transfer';

/** Makes every read of a file hang, which holds a task at its progress state. */
function suspendFileReads(page: Page) {
  return page.evaluate(() => {
    Blob.prototype.bytes = () => new Promise(() => undefined);
  });
}

/** The demo log, with two batches under other ids and one that is older. */
async function createDivergedBackup(page: Page): Promise<string> {
  await openApp(page, '/export', { seed: 'demo' });
  const text = await downloadExport(page);
  const backup = JSON.parse(text.replaceAll(/"(spring-saison|heatwave-wheat)"/g, '"$1-2"'));
  backup.batches.at(-1).updatedAt = '2020-01-01T00:00:00.000Z';
  return JSON.stringify(backup);
}

test('export', async ({ page }) => {
  await openApp(page, '/export', { seed: 'demo' });
  await captureScreen(page, 'export');
  await captureScreen(page, 'export-large-text', {
    isSmallPhone: true,
    textScale: 2,
    height: 1100,
  });
  await downloadExport(page);
  await captureScreen(page, 'export-ready');
});

test('export progress', async ({ page }) => {
  await openApp(page, '/export', { seed: 'demo' });
  await suspendFileReads(page);
  await page.getByRole('button', { name: /^Export \d/ }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'export-progress');
});

test('export out of space', async ({ page }) => {
  await openApp(page, '/export', { seed: 'demo', disk: 'full' });
  await page.getByRole('button', { name: /^Export \d/ }).click();
  await expect(page.getByText('Not enough space')).toBeVisible();
  await captureScreen(page, 'export-out-of-space');
});

test('export of an empty log', async ({ page }) => {
  await openApp(page, '/export');
  await captureScreen(page, 'export-empty');
});

test('import', async ({ page }) => {
  const backupText = await createDivergedBackup(page);
  await openApp(page, '/import');
  await captureScreen(page, 'import');
  await chooseImportFile(page, backupText);
  await page.getByRole('radio', { name: /^Replace/ }).click();
  await captureScreen(page, 'import-preview');
  await captureScreen(page, 'import-preview-large-text', {
    isSmallPhone: true,
    textScale: 2,
    height: 1500,
  });
  await page.getByRole('radio', { name: /^Merge/ }).click();
  await page.getByRole('button', { name: 'Merge into my log' }).click();
  await expect(page.getByText('Import complete')).toBeVisible();
  await captureScreen(page, 'import-result');
});

test('import progress', async ({ page }) => {
  await openApp(page, '/export', { seed: 'demo' });
  const backupText = await downloadExport(page);
  await openApp(page, '/import');
  await chooseImportFile(page, backupText);
  await expect(page.getByRole('button', { name: 'Merge into my log' })).toBeVisible();
  await suspendFileReads(page);
  await page.getByRole('button', { name: 'Merge into my log' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await captureScreen(page, 'import-progress');
});

test('import of an unusable file', async ({ page }) => {
  await openApp(page, '/import');
  await chooseImportFile(page, '{"schemaVersion":1,"batches":[');
  await expect(page.getByText("This file isn't a valid backup")).toBeVisible();
  await captureScreen(page, 'import-invalid');
  await chooseImportFile(page, '{"schemaVersion":2}');
  await expect(page.getByText('Update the app to open this backup')).toBeVisible();
  await captureScreen(page, 'import-newer-version');
});

test('clear all data', async ({ page }) => {
  await openApp(page, '/sheets/clear-data', { seed: 'demo' });
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'clear-data');
});
