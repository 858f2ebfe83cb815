import fs from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

export function readImportFixture(fileName: string): string {
  return fs.readFileSync(path.join(__dirname, '../../test/fixtures/import', fileName), 'utf8');
}

/** On the Import screen: picks a file whose name the preview displays. */
export async function chooseNamedFile(page: Page, name: string, text = readImportFixture(name)) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose (a|another) file$/ }).click(),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
