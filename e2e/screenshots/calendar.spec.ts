import { captureScreen } from '../support/capture-screen';
import { openApp } from '../support/open-app';
import { expect, test } from '../support/test';

test('calendar', async ({ page }) => {
  await openApp(page, '/calendar', { seed: 'demo' });
  await captureScreen(page, 'calendar');
  await captureScreen(page, 'calendar-small', { isSmallPhone: true, height: 900 });
  await captureScreen(page, 'calendar-large-text', { textScale: 2, height: 1300 });
  await page.getByRole('button', { name: 'Previous month' }).click({ clickCount: 2 });
  await captureScreen(page, 'calendar-past-month', { isSmallPhone: true, height: 900 });
});

test('calendar with nothing scheduled in a six-week month', async ({ page }) => {
  await openApp(page, '/calendar', { locale: 'en-US' });
  await expect(page.getByText('Nothing scheduled')).toBeVisible();
  await captureScreen(page, 'calendar-empty');
});

test('busy calendar', async ({ page }) => {
  await openApp(page, '/calendar', { seed: 'busy-calendar' });
  await captureScreen(page, 'calendar-busy', { height: 1700 });
  await page.getByRole('button', { name: 'Show all 8' }).click();
  await captureScreen(page, 'calendar-all-overdue');
});

test('reminders denied', async ({ page }) => {
  await openApp(page, '/settings', { seed: 'demo', notifications: 'denied' });
  await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-denied');
});

test('reminders before permission is requested', async ({ page }) => {
  await openApp(page, '/settings', { seed: 'demo' });
  await page.getByRole('button', { name: 'Allow notifications' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-permission-needed');
  await page.getByRole('button', { name: /^Time of day/ }).click();
  await captureScreen(page, 'reminders-hour');
});

test('reminders that could not be scheduled', async ({ page }) => {
  // The browser's stand-in schedules a reminder by writing to the object store 'requests'.
  await page.addInitScript(() => {
    const put = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = function (value, key) {
      if (this.name === 'requests') throw new Error('Simulated scheduling failure');
      return put.call(this, value, key);
    };
  });
  await openApp(page, '/settings', { seed: 'demo', notifications: 'granted' });
  await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders-failed');
});
