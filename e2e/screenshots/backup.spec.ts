import type { Page } from '@playwright/test';

import { backUpDemoLog, switchBackupOn } from '../support/backup';
import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { expect, test } from '../support/test';

const SETTINGS_OPTIONS = { height: 1300 };
const LARGE_TEXT_OPTIONS = { isSmallPhone: true, textScale: 2 };

/** Replaces the content of the latest backup in the browser stand-in with its first half. */
function truncateLatestBackup(page: Page) {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('homebrew-backups'));
    const backups = database.transaction('backups', 'readwrite').objectStore('backups');
    const cursor = await getResult(backups.openCursor(null, 'prev'));
    if (cursor) await getResult(cursor.update(cursor.value.slice(0, cursor.value.size / 2)));
  });
}

test('backup never run', async ({ page }) => {
  await openApp(page, '/settings');
  await captureScreen(page, 'backup-off');
  await switchBackupOn(page);
  await expect(page.getByText('Nothing to back up')).toBeVisible();
  await captureScreen(page, 'backup-never-run');
});

test('backup running', async ({ page }) => {
  await openApp(page, '/settings', { seed: 'demo', backup: 'slow' });
  await switchBackupOn(page);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '90');
  await captureScreen(page, 'backup-running');
});

test('backup done', async ({ page }) => {
  await backUpDemoLog(page);
  await captureScreen(page, 'backup-done', SETTINGS_OPTIONS);
});

for (const [backup, name] of [
  ['fail', 'backup-failed'],
  ['unavailable', 'backup-unavailable'],
  ['notChosen', 'backup-not-chosen'],
] as const) {
  test(name, async ({ page }) => {
    await backUpDemoLog(page, '2027-01-10');
    await openApp(page, '/settings', { backup });
    await page.getByRole('button', { name: 'Back up now' }).click();
    await expect(page.getByText(/^Backup failed ·/)).toBeVisible();
    await captureScreen(page, name, SETTINGS_OPTIONS);
    if (backup !== 'notChosen') return;
    await captureScreen(page, 'backup-large-text', { ...LARGE_TEXT_OPTIONS, height: 2800 });
  });
}

test('restore offered first', async ({ page }) => {
  await openApp(page, '/settings', { seed: 'old-phone-backups' });
  await switchBackupOn(page);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'backup-restore-offered');
});

test('restore', async ({ page }) => {
  await openApp(page, '/restore', { seed: 'old-phone-backups' });
  await expect(page.getByLabel('Batches, 24')).toBeVisible();
  await captureScreen(page, 'restore');
  await captureScreen(page, 'restore-large-text', { ...LARGE_TEXT_OPTIONS, height: 1100 });
});

test('restore of a damaged backup', async ({ page }) => {
  await openApp(page, '/', { seed: 'old-phone-backups' });
  await truncateLatestBackup(page);
  await openApp(page, '/restore');
  await expect(page.getByText('The latest backup is damaged')).toBeVisible();
  await captureScreen(page, 'restore-damaged');
  await openApp(page, '/restore', { backup: 'slow' });
  await captureScreen(page, 'restore-fetching');
});

test('restore without a backup', async ({ page }) => {
  await openApp(page, '/restore');
  await expect(page.getByText('No backup found')).toBeVisible();
  await captureScreen(page, 'restore-none-found');
  await openApp(page, '/restore', { backup: 'notChosen' });
  await captureScreen(page, 'restore-not-chosen');
  await openApp(page, '/restore', { backup: 'unavailable' });
  await captureScreen(page, 'restore-unavailable');
});
