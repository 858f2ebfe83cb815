import fs from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** On the Export screen: exports with the current options and returns the file's text. */
export async function downloadExport(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export \d/ }).click();
  return fs.readFile(await (await download).path(), 'utf8');
}

/** On the Import screen: picks a file whose content is `text`. */
export async function chooseImportFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  const file = { name: 'log.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}
