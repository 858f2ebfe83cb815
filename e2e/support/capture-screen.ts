import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { scaleText } from './scale-text';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './viewports';

interface CaptureOptions {
  /** A viewport height that shows the whole of a scrolling screen. */
  height?: number;
  /** 320×568 instead of 390×844. */
  isSmallPhone?: boolean;
  /** 2 approximates the system's 200% text size. */
  textScale?: number;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const FAILING_IMPACTS = ['serious', 'critical'];
/** Covers layout, chart and sheet animations, which run in JavaScript and cannot be disabled. */
const ANIMATION_DURATION_MS = 600;
/** The development server's own error badge. */
const DEV_OVERLAY_SELECTOR = '#error-toast';

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .exclude(DEV_OVERLAY_SELECTOR)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html.slice(0, 300)}`),
    );
}

async function saveSideBySide(page: Page, images: Buffer[], width: number, name: string) {
  const browser = page.context().browser();
  if (!browser) throw new Error('page has no browser');
  const sheet = await browser.newPage({ deviceScaleFactor: 2 });
  const imageTags = images.map(
    (image) => `<img width="${width}" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await sheet.setContent(
    `<!doctype html><body style="display: flex; align-items: start; gap: 16px; width: max-content; margin: 0; padding: 16px; background: #cfc6b8">${imageTags.join('')}</body>`,
    { waitUntil: 'load' },
  );
  await sheet.locator('body').screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  await sheet.close();
}

/**
 * Saves `screenshots/NAME.png` with the light and dark themes side by side, and fails the test,
 * without stopping it, on a serious or critical axe finding in either theme.
 */
export async function captureScreen(page: Page, name: string, options: CaptureOptions = {}) {
  const originalViewport = page.viewportSize() ?? PHONE_VIEWPORT;
  const { width, height } = options.isSmallPhone ? SMALL_PHONE_VIEWPORT : originalViewport;
  await page.setViewportSize({ width, height: options.height ?? height });

  const images: Buffer[] = [];
  const violations: string[] = [];
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    if (options.textScale) await scaleText(page, options.textScale);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    images.push(await page.screenshot({ animations: 'disabled' }));
    const findings = await findAccessibilityViolations(page);
    violations.push(...findings.map((finding) => `[${colorScheme}] ${finding}`));
  }
  await saveSideBySide(page, images, width, name);

  if (options.textScale) await scaleText(page, 1);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(originalViewport);
  expect.soft(violations, `axe findings in ${name}`).toEqual([]);
}
