import type { Reading } from '@/domain/batch';
import { MAX_READINGS_PER_BATCH } from '@/domain/limits';

import type { ImportedReading } from '../external/import-types';

export interface ReadingSelection {
  readings: ImportedReading[];
  /** How many the batch already has. */
  duplicateCount: number;
  /** How many were left out to stay within `MAX_READINGS_PER_BATCH`. */
  downsampledCount: number;
}

/** Readings with equal keys are the same measurement. */
export function getReadingKey(reading: Reading): string {
  return `${reading.takenAt} ${reading.instrument === 'hydrometer' ? reading.gravity : 'brix'}`;
}

/** Returns `count` evenly spaced items, always with the last and, when `count` > 1, the first. */
function downsample<Item>(items: Item[], count: number): Item[] {
  if (items.length <= count) return items;
  const lastIndex = items.length - 1;
  const step = lastIndex / Math.max(1, count - 1);
  const indexes = new Set(
    Array.from({ length: count }, (_, index) => Math.round(lastIndex - index * step)),
  );
  return items.filter((_, index) => indexes.has(index));
}

/** Selects the readings to add to a batch that has `existingReadings`, all of which it keeps. */
export function selectReadings(
  importedReadings: readonly ImportedReading[],
  existingReadings: readonly Reading[],
): ReadingSelection {
  const existingKeys = new Set(existingReadings.map(getReadingKey));
  const newReadings = importedReadings.filter(
    (reading) => !existingKeys.has(getReadingKey(reading)),
  );
  const readings = downsample(newReadings, MAX_READINGS_PER_BATCH - existingReadings.length);
  return {
    readings,
    duplicateCount: importedReadings.length - newReadings.length,
    downsampledCount: newReadings.length - readings.length,
  };
}
