import pTimeout from 'p-timeout';

const BASE_TIMEOUT_MS = 30_000;
/** 250 KB a second: a provider may pass the file through a slow mobile connection. */
const MIN_BYTES_PER_MS = 250;

/** Rejects when `operation` takes too long for the `sizeBytes` that it transfers. */
export function withBackupTimeout<Result>(
  operation: Promise<Result>,
  sizeBytes = 0,
): Promise<Result> {
  const timeoutMs = BASE_TIMEOUT_MS + Math.ceil(sizeBytes / MIN_BYTES_PER_MS);
  return pTimeout(operation, { milliseconds: timeoutMs });
}
