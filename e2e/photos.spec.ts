import type { Page } from '@playwright/test';

import { openApp, reloadApp } from './support/open-app';
import { expect, test } from './support/test';

type Point = [x: number, y: number];

const GESTURE_STEP_COUNT = 24;
const GESTURE_STEP_SECONDS = 0.016;

/**
 * Moves one finger along each of `paths` at the same time. The gallery takes a pan's direction from
 * its initial velocity, so the fingers accelerate from rest, with timestamps that ignore CPU load.
 */
async function dragFingers(page: Page, paths: [start: Point, end: Point][]) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;

  function dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', step: number) {
    const fraction = (step / GESTURE_STEP_COUNT) ** 2;
    const touchPoints = paths.map(([[startX, startY], [endX, endY]], id) => ({
      id,
      x: startX + (endX - startX) * fraction,
      y: startY + (endY - startY) * fraction,
    }));
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : touchPoints,
      timestamp: startSeconds + step * GESTURE_STEP_SECONDS,
    });
  }

  await dispatchTouch('touchStart', 0);
  for (let step = 1; step <= GESTURE_STEP_COUNT; step++) await dispatchTouch('touchMove', step);
  await dispatchTouch('touchEnd', GESTURE_STEP_COUNT);
}

/** Opens the first of four photos, and returns a function that measures its displayed width. */
async function openViewer(page: Page) {
  await openApp(page, '/photos?batchId=harbour-gold', { seed: 'photos' });
  const image = page.getByRole('img', { name: 'Photo 1 of 4' }).locator('img').first();
  await expect(image).toBeVisible();
  return async () => (await image.boundingBox())?.width;
}

async function createPngFile(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL(),
    { width, height },
  );
  const buffer = Buffer.from(dataUrl.split(',')[1] ?? '', 'base64');
  return { name: 'large.png', mimeType: 'image/png', buffer };
}

async function chooseFromLibrary(page: Page, files: Awaited<ReturnType<typeof createPngFile>>[]) {
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('menuitem', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(files);
}

test('a large photo is stored at 2048 px and survives a restart', async ({ page }) => {
  await openApp(page, '/batches/allotment-bitter', { seed: 'demo' });
  await chooseFromLibrary(page, [await createPngFile(page, 4000, 3000)]);
  await expect(page.getByText('Photo added')).toBeVisible();
  await reloadApp(page);
  const image = page
    .getByRole('button', { name: 'Open photo 1 of 1' })
    .locator('..')
    .locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 2048);
});

test('the carousel moves to a photo that was added beside a damaged file', async ({ page }) => {
  await openApp(page, '/batches/harbour-gold', { seed: 'photos' });
  const damagedFile = { name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
  await chooseFromLibrary(page, [damagedFile, await createPngFile(page, 400, 300)]);
  await expect(page.getByRole('alertdialog', { name: 'Couldn’t add 1 photo' })).toBeVisible();
  await expect(page.getByText('5 / 5')).toBeVisible();
});

test('swiping left displays the next photo', async ({ page }) => {
  await openViewer(page);
  await dragFingers(page, [
    [
      [350, 420],
      [30, 420],
    ],
  ]);
  await expect(page.getByRole('heading', { name: '2 of 4' })).toBeVisible();
});

test('a thumbnail moves the gallery to its photo', async ({ page }) => {
  await openViewer(page);
  await page.getByRole('radio', { name: 'Photo 4' }).click();
  const images = page.getByRole('img', { name: 'Photo 4 of 4' }).locator('img');
  await expect(images).toHaveCount(2);
  await expect(images.last()).toBeInViewport();
});

test('pinching zooms in', async ({ page }) => {
  const getImageWidth = await openViewer(page);
  await dragFingers(page, [
    [
      [165, 420],
      [60, 420],
    ],
    [
      [225, 420],
      [330, 420],
    ],
  ]);
  await expect.poll(getImageWidth).toBeGreaterThan(600);
});

test('a double tap zooms in', async ({ page }) => {
  const getImageWidth = await openViewer(page);
  await page.mouse.dblclick(195, 420);
  await expect.poll(getImageWidth).toBeGreaterThan(600);
});

test('swiping down closes the viewer', async ({ page }) => {
  await openViewer(page);
  await dragFingers(page, [
    [
      [195, 200],
      [195, 640],
    ],
  ]);
  await expect(page.getByRole('heading', { name: '1 of 4' })).toBeHidden();
});

test('a new cover is the first page of the carousel', async ({ page }) => {
  await openApp(page, '/batches/harbour-gold', { seed: 'photos' });
  await page.getByRole('button', { name: 'Open photo 2 of 4' }).click();
  await page.getByRole('button', { name: 'Make cover' }).click();
  await expect(page.getByText('Cover photo')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Open photo 1 of 4' }).click();
  await expect(page).toHaveURL(/photoId=harbour-gold-photo-1/);
});
