import { chooseNamedFile, readImportFixture } from './support/external-import';
import { openApp } from './support/open-app';
import { expect, test } from './support/test';

test('a spreadsheet with a corrected column reaches the statistics', async ({ page }) => {
  await openApp(page, '/import');
  const text = readImportFixture('brew-log.csv').replace(',FG,ABV,', ',Last reading,Kick,');
  await chooseNamedFile(page, 'brew-log.csv', text);

  await page.getByRole('radio', { name: 'Columns' }).click();
  await page.getByRole('button', { name: 'Last reading, Observations' }).click();
  await page.getByRole('radio', { name: 'Final gravity' }).click();
  await page.getByRole('button', { name: 'Import 5 batches' }).click();
  await page.getByRole('button', { name: 'View batches' }).click();

  // Only the corrected column gives an ABV: the mean of 5.0, 5.0, 7.1 and 9.7.
  await expect(page.getByRole('group', { name: /ABV, 6\.7%/ })).toBeVisible();
  await page.getByRole('tab', { name: /Stats/ }).click();
  await expect(page.getByText('Your most common strength is 5–6% ABV')).toBeVisible();
});
