// Exports the production entry for iOS and Android, and checks each bundle's sources and size.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_500_000;
// Metro lists each source as an absolute path from the project root.
const ENTRY_SOURCE = '/index.tsx';
const DEV_ONLY_SOURCE_PATTERN = /^\/(dev|test)\//;
// The Hermes compiler has no Linux build for Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch.startsWith('arm'));

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(fs.readFileSync(filePath, 'utf8')) as Value;
}

function getBundlePath(outputDirectory: string, platform: string): string {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  const metadata = fileMetadata[platform];
  assert.ok(metadata, `metadata.json lists no bundle for ${platform}`);
  return path.join(outputDirectory, metadata.bundle);
}

/** Prints the bundle's size and returns one message per violation. */
function checkBundle(bundlePath: string, platform: string): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  assert.ok(sources.includes(ENTRY_SOURCE), `The ${platform} source map lacks ${ENTRY_SOURCE}`);
  const violations = sources
    .filter((source) => DEV_ONLY_SOURCE_PATTERN.test(source))
    .map((source) => `${platform} bundle contains ${source}`);

  const sizeBytes = fs.statSync(bundlePath).size;
  const format = canCompileBytecode ? 'bytecode' : 'JavaScript, size not checked';
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB (${format}), ${sources.length} modules`,
  );
  if (canCompileBytecode && sizeBytes > MAX_BYTECODE_BYTES) {
    violations.push(
      `${platform} bytecode of ${sizeBytes} bytes exceeds MAX_BYTECODE_BYTES (${MAX_BYTECODE_BYTES})`,
    );
  }
  return violations;
}

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'homebrew-export-'));
try {
  runExpo(
    [
      'export',
      '--source-maps',
      `--output-dir=${outputDirectory}`,
      ...PLATFORMS.map((platform) => `--platform=${platform}`),
      ...(canCompileBytecode ? [] : ['--no-bytecode']),
    ],
    PROJECT_DIRECTORY,
  );
  const violations = PLATFORMS.flatMap((platform) =>
    checkBundle(getBundlePath(outputDirectory, platform), platform),
  );
  for (const violation of violations) console.error(violation);
  if (violations.length > 0) process.exitCode = 1;
} finally {
  fs.rmSync(outputDirectory, { recursive: true, force: true });
}
