import type { Page } from '@playwright/test';

import type { QueryParameters } from '../../dev/browser/query-options';

type Query = Omit<QueryParameters, 'batchCount'> & { batchCount?: number | string };

const DEFAULT_QUERY = { today: '2027-01-11', locale: 'en-GB' };
/** Allows for a development server that has to build the bundle first. */
const STARTUP_TIMEOUT_MS = 100_000;

/** Rejects on an uncaught error or a bundling error, and otherwise stays pending. */
function waitForStartupError(page: Page): Promise<never> {
  return new Promise((_resolve, reject) => {
    page.once('pageerror', reject);
    page.on('response', async (response) => {
      if (response.status() !== 500) return;
      const body = await response.text().catch(String);
      reject(new Error(`Status 500 from ${response.url()}\n${body.slice(0, 1000)}`));
    });
  });
}

/** Resolves when the app has hidden its splash screen. */
async function waitUntilReady(page: Page, navigate: () => Promise<unknown>): Promise<void> {
  const startupError = waitForStartupError(page);
  const readiness = navigate().then(() =>
    page
      .locator('html[data-app-ready]')
      .waitFor({ state: 'attached', timeout: STARTUP_TIMEOUT_MS }),
  );
  await Promise.race([readiness, startupError]);
}

/** `path` may have a query string of its own, for the route's parameters. */
export function openApp(page: Page, path = '/', query: Query = {}): Promise<void> {
  const parameters = new URLSearchParams(
    Object.entries({ ...DEFAULT_QUERY, ...query }).map(([name, value]) => [name, String(value)]),
  );
  const separator = path.includes('?') ? '&' : '?';
  return waitUntilReady(page, () => page.goto(`${path}${separator}${parameters}`));
}

/** Simulates a restart of the app on the current route. */
export function reloadApp(page: Page): Promise<void> {
  return waitUntilReady(page, () => page.reload());
}
