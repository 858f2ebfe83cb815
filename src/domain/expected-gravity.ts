import type { Batch } from './batch';
import { getBatchFigures } from './batch-figures';
import { roundGravity } from './gravity';

/** Percent. Used where the batch gives no expected attenuation. */
export const TYPICAL_ATTENUATION = 75;

export function calculateExpectedFg({
  og,
  expectedAttenuation,
}: Pick<Batch, 'og' | 'expectedAttenuation'>): number | null {
  if (og === null) return null;
  return roundGravity(og - ((og - 1) * (expectedAttenuation ?? TYPICAL_ATTENUATION)) / 100);
}

/** The fraction, from 0 to 1, of the expected gravity drop that has happened. */
export function calculateFermentationProgress(batch: Batch): number | null {
  const { attenuation } = getBatchFigures(batch);
  if (attenuation === null) return null;
  return Math.min(1, attenuation / (batch.expectedAttenuation ?? TYPICAL_ATTENUATION));
}
