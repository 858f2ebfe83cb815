import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

const DEV_PROJECT_DIRECTORY = path.resolve(__dirname, '../../dev');

function buildWebExport(outputDirectory: string): void {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: DEV_PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

/** Playwright's global setup: serves a production build of the dev entry. Returns the teardown. */
export default async function serveWebExport(): Promise<() => void> {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'homebrew-web-'));
  buildWebExport(outputDirectory);

  const server = http.createServer(sirv(outputDirectory, { single: true, dotfiles: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // Each worker evaluates the configuration again and reads this variable.
  process.env.E2E_BASE_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return () => {
    server.close();
    fs.rmSync(outputDirectory, { recursive: true });
  };
}
