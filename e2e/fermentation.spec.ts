import type { Page } from '@playwright/test';

import { openApp } from './support/open-app';
import { expect, test } from './support/test';

const BATCH_PATH = '/batches/no-readings';

async function clickButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Types without a tap on the field, which has the focus. */
async function addReading(page: Page, gravity: string) {
  await clickButton(page, 'Add reading');
  await expect(page.getByLabel('Gravity', { exact: true })).toBeFocused();
  await page.keyboard.type(gravity);
  await clickButton(page, 'Save');
}

test('follows a batch from first reading to bottling, then compares it with its duplicate', async ({
  page,
}) => {
  test.slow();
  const bottleCheckbox = page.getByRole('checkbox', { name: 'Bottle' });
  const dialog = page.getByRole('alertdialog');

  await test.step('the first reading leads to a reminder', async () => {
    await openApp(page, BATCH_PATH, { seed: 'fermentation', today: '2027-01-11' });
    await addReading(page, '1.020');
    await expect(page.getByText('Needs more readings')).toBeVisible();
    await clickButton(page, 'Remind me in 3 days');
    await expect(page.getByRole('checkbox', { name: 'Check gravity' })).not.toBeChecked();
  });

  await test.step('the second reading completes the reminder', async () => {
    await openApp(page, BATCH_PATH, { today: '2027-01-14' });
    await addReading(page, '1012');
    await expect(page.getByText('Still dropping')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Check gravity' })).toBeChecked();
  });

  await test.step('ticking Bottle asks first while gravity is dropping', async () => {
    await bottleCheckbox.click();
    await expect(dialog).toContainText('still changing');
    await clickButton(page, 'Not yet');
    await expect(bottleCheckbox).not.toBeChecked();
  });

  await test.step('a stable reading becomes the FG', async () => {
    await openApp(page, BATCH_PATH, { today: '2027-01-17' });
    await addReading(page, '1,012');
    await expect(page.getByText('Gravity is stable')).toBeVisible();
    await clickButton(page, 'Use as final gravity');
    await expect(page.getByRole('group', { name: 'ABV, 5.3%' })).toBeVisible();
  });

  await test.step('the priming calculator answers for the batch', async () => {
    await clickButton(page, 'Priming sugar');
    await page.getByLabel('Target carbonation').fill('2.6');
    await expect(page.getByText('Add 139 g of table sugar to 20 L')).toBeVisible();
    await clickButton(page, 'Done');
  });

  await test.step('ticking Bottle completes the stable batch without a warning', async () => {
    await bottleCheckbox.click();
    await expect(dialog).toContainText('Ready to drink');
    await clickButton(page, 'Not now');
    await expect(page.getByRole('button', { name: 'Status, Complete' })).toBeVisible();
  });

  await test.step('a duplicate is compared with the original', async () => {
    await clickButton(page, 'More');
    await page.getByRole('menuitem', { name: 'Duplicate' }).click();
    await page.getByLabel('Recipe', { exact: true }).fill('50 g Citra, dry hop');
    await clickButton(page, 'Save');
    await clickButton(page, 'Compare with the original');
    await expect(page.getByRole('group', { name: 'FG differs: A 1.012, B none' })).toBeVisible();
    await expect(page.getByRole('group', { name: /: 50 g Citra, dry hop/ })).toBeVisible();
  });
});
