import { openApp } from './support/open-app';
import { expect, test } from './support/test';
import { chooseImportFile, downloadExport } from './support/transfer';

/** Sorts each array, because the order of batches depends on the order of stored keys. */
function getRecords(exportText: string) {
  const content = JSON.parse(exportText);
  for (const records of Object.values(content).filter(Array.isArray)) {
    records.sort((first, second) =>
      (first.id ?? first.name).localeCompare(second.id ?? second.name),
    );
  }
  return { ...content, exportedAt: undefined };
}

test('export, clear all data and import with Replace returns every record and photo', async ({
  page,
}) => {
  await openApp(page, '/settings', { seed: 'demo' });
  await page.getByRole('button', { name: /^Export/ }).click();
  const exportText = await downloadExport(page);
  expect(JSON.parse(exportText).photos).toMatchObject(
    Array(3).fill({ base64: expect.stringMatching(/^\/9j\//) }),
  );
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: /^Clear all data/ }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('No batches yet')).toBeVisible();
  await openApp(page, '/');

  await page.getByRole('button', { name: /^Import/ }).click();
  await chooseImportFile(page, exportText);
  await page.getByRole('radio', { name: /^Replace/ }).click();
  await page.getByRole('button', { name: 'Replace my log' }).click();
  await expect(page.getByText('Added 24 batches.')).toBeVisible();

  // A second export, after a restart, has the bytes of each photo as they are now stored.
  await openApp(page, '/export');
  expect(getRecords(await downloadExport(page))).toEqual(getRecords(exportText));
});
