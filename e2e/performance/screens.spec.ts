import type { Locator, Page } from '@playwright/test';

import { openApp } from '../support/open-app';
import { test } from '../support/test';
import { measureResponse, type ResponseTiming, type Result } from './measure-response';

// A benchmark: it prints timings and asserts nothing about them.

const BATCH_COUNT = Number(process.env.BATCH_COUNT ?? 1000);
const LAUNCH_COUNT = Number(process.env.LAUNCH_COUNT ?? 5);
const CPU_SLOWDOWN = Number(process.env.CPU_SLOWDOWN ?? 4);

/** How long a finger stays down. Timing starts when it lifts. */
const PRESS_DURATION_MS = 100;

const matchHeading = (text: string): Result => ({ selector: 'h1', text });
const matchButton = (text: string): Result => ({ selector: 'button', text });
const matchLabel = (label: string): Result => ({ selector: `[aria-label="${label}"]` });
const matchTab = (name: string): Result => ({
  selector: `[aria-label=${name}][aria-selected=true]`,
});
const negate = (result: Result): Result => ({ ...result, isAbsent: true });

function getMedian(values: number[]) {
  return Math.round(values.toSorted((first, second) => first - second)[values.length >> 1]);
}

/** Every step of one launch, in order. Each step is the first of its kind unless it says "again". */
async function runSteps(page: Page, record: (name: string, timing: ResponseTiming) => void) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  async function tap(name: string, target: Locator, result: Result) {
    // Resolving a locator is slow, so that happens before the measurement.
    const box = (await target.first().boundingBox())!;
    const click = () =>
      page.mouse.click(box.x + box.width / 2, box.y + box.height / 2, { delay: PRESS_DURATION_MS });
    record(name, await measureResponse(page, click, result));
  }

  async function type(name: string, text: string, result: Result) {
    record(name, await measureResponse(page, () => page.keyboard.insertText(text), result));
  }

  const switchTab = (name: string, tab: string) =>
    tap(name, page.getByRole('tab', { name: tab }), matchTab(tab));

  await page.getByRole('searchbox').focus();
  await type('Type in search: the text', 'm', matchLabel('Clear search'));
  await type('Type in search: the results', 'idwinter', negate(matchButton('Spring Saison')));
  await tap('Clear the search', getButton('Clear search'), matchButton('Spring Saison'));

  await page.getByRole('searchbox').fill('midwinter stout oats');
  await page.waitForTimeout(1000);
  await tap('Open a batch', getButton(/^Midwinter Stout/), matchLabel('Edit'));
  await tap('Open the form', getButton('Edit'), matchHeading('Edit batch'));
  await page.getByLabel('Batch size').fill(String((Date.now() % 997) + 1));
  await page.waitForTimeout(500);
  await tap('Save a batch', getButton('Save'), negate(matchHeading('Edit batch')));
  await tap('Go back', getButton('Back'), negate(matchLabel('Edit')));
  await tap('Open a batch again', getButton(/^Midwinter Stout/), matchLabel('Edit'));
  await getButton('Back').click();
  await getButton('Clear search').click();
  await page.waitForTimeout(1000);

  await switchTab('Switch to Calendar', 'Calendar');
  await tap('Change month', getButton('Previous month'), matchHeading('December 2026'));
  await switchTab('Switch to Stats', 'Stats');
  await switchTab('Switch to Settings', 'Settings');
  await switchTab('Switch to Batches again', 'Batches');
  await switchTab('Switch to Stats again', 'Stats');
}

test(`screen response at ${BATCH_COUNT} batches`, async ({ page }) => {
  test.setTimeout(LAUNCH_COUNT * 60_000);
  const timings = new Map<string, ResponseTiming[]>();
  const session = await page.context().newCDPSession(page);
  await openApp(page, '/', { seed: 'demo', batchCount: BATCH_COUNT });

  for (let launchIndex = 0; launchIndex < LAUNCH_COUNT; launchIndex++) {
    await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
    await openApp(page, '/');
    await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
    await page.waitForTimeout(3000);
    await runSteps(page, (name, timing) =>
      timings.set(name, [...(timings.get(name) ?? []), timing]),
    );
  }

  console.table(
    [...timings].map(([name, samples]) => ({
      name,
      nextFrameMs: getMedian(samples.map((sample) => sample.nextFrameMs)),
      responseMs: getMedian(samples.map((sample) => sample.responseMs)),
      longestTaskMs: getMedian(samples.map((sample) => sample.longestTaskMs)),
    })),
  );
});
