import type { Page } from '@playwright/test';

import { captureScreen } from '../support/capture-screen';
import { chooseNamedFile } from '../support/external-import';
import { openApp } from '../support/open-app';
import { expect, test } from '../support/test';

const LARGE_TEXT = { isSmallPhone: true, textScale: 2, height: 1300 };

/** Nine days of a fermentation from 1.056 to 1.012, and one impossible value. */
function createHydrometerLog(readingCount: number): string {
  const rows = Array.from({ length: readingCount }, (_, index) => {
    const progress = index / readingCount;
    const time = new Date(Date.UTC(2027, 0, 2) + progress * 9 * 86_400_000).toISOString();
    const gravity = 1.012 + 0.044 / (1 + Math.exp(14 * (progress - 0.3)));
    return `${time},${index === 9 ? 1.412 : gravity.toFixed(4)},${(18 + 2 * progress).toFixed(1)}`;
  });
  return ['timestamp,gravity,temperature', ...rows].join('\n');
}

async function openFile(page: Page, name: string, heading: string | RegExp, text?: string) {
  await openApp(page, '/import', { seed: 'demo' });
  await chooseNamedFile(page, name, text);
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
}

test('spreadsheet', async ({ page }) => {
  await openFile(page, 'brew-log.csv', '5 batches to add');
  await captureScreen(page, 'import-spreadsheet');
  await captureScreen(page, 'import-spreadsheet-large-text', LARGE_TEXT);
  await page.getByRole('radio', { name: /^Skipped/ }).click();
  await captureScreen(page, 'import-skipped');
  await page.getByRole('radio', { name: /^Defaults/ }).click();
  await captureScreen(page, 'import-defaults');
});

test('spreadsheet columns', async ({ page }) => {
  await openFile(page, 'brew-log.csv', '5 batches to add');
  await page.getByRole('radio', { name: 'Columns' }).click();
  await captureScreen(page, 'import-columns');
  await captureScreen(page, 'import-columns-large-text', LARGE_TEXT);
  await page.getByRole('button', { name: 'Brewed, Brew date' }).click();
  await captureScreen(page, 'import-column-picker');
});

test('questions', async ({ page }) => {
  await openFile(
    page,
    'beers.csv',
    '1 batch to add',
    'Name,Brewed,Size,OG\nShed Porter,04/06/2026,5,1.052',
  );
  await captureScreen(page, 'import-questions');
});

test('BeerXML', async ({ page }) => {
  await openFile(page, 'recipes.xml', '2 batches to add');
  await captureScreen(page, 'import-beerxml');
});

test('a file that was imported before', async ({ page }) => {
  await openFile(page, 'brewfather-batch.json', '1 batch to add');
  await page.getByRole('button', { name: 'Import 1 batch' }).click();
  await expect(page.getByText('Added 1 batch.')).toBeVisible();
  await openFile(page, 'brewfather-batch.json', 'Nothing to add');
  await captureScreen(page, 'import-nothing-new');
});

test('hydrometer log', async ({ page }) => {
  await openFile(page, 'pill.csv', /readings to add/, createHydrometerLog(2600));
  await page.getByRole('button', { name: 'Choose a batch' }).click();
  await captureScreen(page, 'import-readings-picker');
  await page
    .getByRole('button', { name: /^Citra Pale/ })
    .first()
    .click();
  await captureScreen(page, 'import-readings');
});

test('a file without batches', async ({ page }) => {
  await openFile(page, 'empty.csv', 'Nothing to add', 'Name,Style,OG');
  await captureScreen(page, 'import-no-batches');
});

test('unsupported files', async ({ page }) => {
  await openFile(
    page,
    'pale.bsmx',
    'This is a BeerSmith file',
    '<Recipe><F_R_NAME>Pale</F_R_NAME></Recipe>',
  );
  await captureScreen(page, 'import-beersmith-file');
  await chooseNamedFile(page, 'note.txt', 'Hello');
  await expect(page.getByText(/You can import a backup/)).toBeVisible();
  await captureScreen(page, 'import-unknown-file');
});
