import { ROOT_KEY } from '@/storage/keys';

import type { Store } from '../store';

/** Keeps the sum of 20,000 timestamps an exact integer. */
const SUM_MODULUS = 2 ** 52;

/**
 * Resolves to text that changes with the log and survives a restart, without serializing a batch.
 * An edit increases its batch's `updatedAt`, and an import, an undo or a Clear rewrites the root.
 */
export async function getLogFingerprint({ services, state }: Store): Promise<string> {
  const rootText = await services.keyValueStorage.getItem(ROOT_KEY);
  const updatedAtSum = state.batches.reduce(
    (sum, { updatedAt }) => (sum + Date.parse(updatedAt)) % SUM_MODULUS,
    0,
  );
  return JSON.stringify([rootText?.trim(), state.batches.length, updatedAtSum, state.settings]);
}
