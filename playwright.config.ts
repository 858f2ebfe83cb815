import os from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/find-chromium';
import { PHONE_VIEWPORT } from './e2e/support/viewports';

// Workers inherit this variable. The process id keeps concurrent runs in separate directories.
process.env.E2E_RUN_DIRECTORY ??= path.join(os.tmpdir(), `homebrew-e2e-${process.pid}`);

const isServerExternal = Boolean(process.env.E2E_BASE_URL);

export default defineConfig({
  globalSetup: isServerExternal ? undefined : './e2e/support/serve-web-export.ts',
  outputDir: path.join(process.env.E2E_RUN_DIRECTORY, 'results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: isServerExternal ? 1 : 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.E2E_BASE_URL,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Playwright's default arguments already disable background networking, updates and sync.
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none', '--disable-lcd-text'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/e2e/*/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
    { name: 'performance', testDir: 'e2e/performance', use: { deviceScaleFactor: 1 } },
  ],
});
