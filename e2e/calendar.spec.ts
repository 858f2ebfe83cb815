import type { Page } from '@playwright/test';

import { openApp } from './support/open-app';
import { expect, test } from './support/test';

const DRAG_START = { x: 200, y: 260 };
const DRAG_STEP_COUNT = 10;

/** Drags one finger from the middle of the grid. */
async function dragOnGrid(page: Page, deltaX: number, deltaY: number) {
  await page.getByRole('radiogroup', { name: 'Day' }).waitFor();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [DRAG_START] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const x = DRAG_START.x + (deltaX * step) / DRAG_STEP_COUNT;
    const y = DRAG_START.y + (deltaY * step) / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a swipe to the left shows the next month', async ({ page }) => {
  await openApp(page, '/calendar');
  await dragOnGrid(page, -150, 10);
  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
});

test('a swipe to the right shows the previous month', async ({ page }) => {
  await openApp(page, '/calendar');
  await dragOnGrid(page, 150, -10);
  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
});

test('a mostly vertical drag on the grid scrolls and keeps the month', async ({ page }) => {
  await openApp(page, '/calendar', { seed: 'busy-calendar' });
  // The lists mount after the grid; until then there is nothing to scroll.
  await page.getByRole('heading', { name: 'Overdue' }).waitFor();
  await dragOnGrid(page, -70, -200);
  const heading = page.getByRole('heading', { name: 'January 2027' });
  await expect(heading).not.toBeInViewport();
  await expect(heading).toBeAttached();
});

test('an event in the full overdue list opens its batch', async ({ page }) => {
  await openApp(page, '/calendar', { seed: 'busy-calendar' });
  await page.getByRole('button', { name: 'Show all 8' }).click();
  await page.getByRole('button', { name: /^Transfer, Helles/ }).click();
  await expect(page).toHaveURL(/\/batches\/busy-7/);
});
