import type { Page } from '@playwright/test';

import { openApp, reloadApp } from './support/open-app';
import { expect, test } from './support/test';

type Point = [x: number, y: number];

const GESTURE_STEP_COUNT = 10;

/** Moves one finger along each of `paths` at the same time. */
async function dragFingers(page: Page, paths: [start: Point, end: Point][]) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) =>
    paths.map(([[startX, startY], [endX, endY]], id) => ({
      id,
      x: startX + (endX - startX) * fraction,
      y: startY + (endY - startY) * fraction,
    }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= GESTURE_STEP_COUNT; step++) {
    const touchPoints = getTouchPoints(step / GESTURE_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Opens the first of four photos, and returns a function that measures its displayed width. */
async function openViewer(page: Page) {
  await openApp(page, '/photos?batchId=harbour-porter', { seed: 'photos' });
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
  const image = page.getByRole('button', { name: 'Open photo 1 of 1' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 2048);
});

test('the carousel moves to a photo that was added beside a damaged file', async ({ page }) => {
  await openApp(page, '/batches/harbour-porter', { seed: 'photos' });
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
