import type { Page } from '@playwright/test';

import { openApp } from './open-app';
import { expect } from './test';

/** On Settings. */
export function switchBackupOn(page: Page): Promise<void> {
  return page.getByRole('switch', { name: 'Browser backup' }).click();
}

/** Backs up the demo log on `today`, and stays on Settings. */
export async function backUpDemoLog(page: Page, today = '2027-01-11'): Promise<void> {
  await openApp(page, '/settings', { seed: 'demo', today });
  await switchBackupOn(page);
  await expect(page.getByRole('status')).toHaveText('Saved to Browser storage');
}
