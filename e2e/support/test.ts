import { test as baseTest, expect } from '@playwright/test';

export { expect };

const METRO_SOCKET_PATHS = ['/hot', '/message'];

/** Fails a test when its page throws an uncaught error or contacts another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const appHost = new URL(baseURL ?? '').host;
    const pageErrors: string[] = [];
    const externalUrls: string[] = [];
    const isExternal = ({ host }: URL) => host !== '' && host !== appHost;

    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await page.route(isExternal, (route) => {
      externalUrls.push(route.request().url());
      return route.abort();
    });
    // A routed socket is never connected to its server, so editing a file does not reload the page.
    await page.routeWebSocket(/./, (socket) => {
      const url = new URL(socket.url());
      if (isExternal(url) || !METRO_SOCKET_PATHS.includes(url.pathname))
        externalUrls.push(url.href);
    });

    await runTest(page);

    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
    expect(externalUrls, 'requests to other origins').toEqual([]);
  },
});
