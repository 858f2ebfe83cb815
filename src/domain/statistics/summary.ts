import type { Batch } from '../batch';
import { getBatchFigures } from '../batch-figures';
import { calculateMedian, roundToDecimals } from '../decimal';
import { getPackagingDate } from '../milestones';
import { getDayNumber } from '../status';
import { convertVolume } from '../units';
import { findLeaders } from './leaders';

export interface Summary {
  batchCount: number;
  volumeLiters: number;
  /** Every batch that shares the highest displayed rating. */
  bestRatedBatches: Batch[];
  medianDaysToBottle: number | null;
}

/** Days from brewing to bottling or kegging. Null when a date is missing or they are reversed. */
export function getDaysToBottle(batch: Batch): number | null {
  const packagingDate = getPackagingDate(batch);
  const dayCount = packagingDate === null ? null : getDayNumber(batch, packagingDate);
  return dayCount !== null && dayCount >= 0 ? dayCount : null;
}

function getDisplayedRating(batch: Batch): number | null {
  const { rating } = getBatchFigures(batch);
  return rating === null ? null : roundToDecimals(rating, 1);
}

export function buildSummary(batches: readonly Batch[]): Summary {
  return {
    batchCount: batches.length,
    volumeLiters: batches.reduce(
      (total, { batchSize, sizeUnit }) => total + convertVolume(batchSize, sizeUnit, 'L'),
      0,
    ),
    bestRatedBatches: findLeaders(batches, getDisplayedRating),
    medianDaysToBottle: calculateMedian(
      batches.map(getDaysToBottle).filter((dayCount) => dayCount !== null),
    ),
  };
}
