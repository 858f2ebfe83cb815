import type { Batch } from '../batch';
import { getBatchFigures, getFinalAttenuation } from '../batch-figures';
import { type BatchGroup, groupByStyle, groupByYeast } from '../batch-groups';
import { calculateMean, roundToDecimals } from '../decimal';

const MAX_NAMED_SLICE_COUNT = 5;

export interface StyleSlice extends BatchGroup {
  /** True for the slice of all remaining styles and of batches without a style. */
  isRemainder: boolean;
}

/** `batches` holds only the rated batches, so its length is the sample count. */
export interface StyleRating extends BatchGroup {
  rating: number;
}

export interface YeastFigures extends BatchGroup {
  attenuation: number | null;
  rating: number | null;
}

export function buildStyleSlices(batches: readonly Batch[]): StyleSlice[] {
  const namedGroups = groupByStyle(batches).slice(0, MAX_NAMED_SLICE_COUNT);
  const namedBatches = new Set(namedGroups.flatMap((group) => group.batches));
  const otherBatches = batches.filter((batch) => !namedBatches.has(batch));
  const slices = namedGroups.map((group) => ({ ...group, isRemainder: false }));
  if (otherBatches.length > 0) {
    slices.push({ name: 'Other', batches: otherBatches, isRemainder: true });
  }
  return slices;
}

/** Rounds as the value is displayed, so that figures which look equal are a tie. */
function calculateDisplayedMean(
  values: readonly (number | null)[],
  decimalCount: number,
): number | null {
  const mean = calculateMean(values.filter((value) => value !== null));
  return mean === null ? null : roundToDecimals(mean, decimalCount);
}

function getRating(batch: Batch): number | null {
  return getBatchFigures(batch).rating;
}

/** Best first, then by sample count. Each batch counts once, however many notes it has. */
export function buildStyleRatings(batches: readonly Batch[]): StyleRating[] {
  return groupByStyle(batches)
    .flatMap((group) => {
      const ratedBatches = group.batches.filter((batch) => batch.tastingNotes.length > 0);
      const rating = calculateDisplayedMean(ratedBatches.map(getRating), 1);
      return rating === null ? [] : [{ name: group.name, batches: ratedBatches, rating }];
    })
    .sort(
      (first, second) =>
        second.rating - first.rating || second.batches.length - first.batches.length,
    );
}

/** Most used first. */
export function buildYeastFigures(batches: readonly Batch[]): YeastFigures[] {
  return groupByYeast(batches).map((group) => ({
    ...group,
    attenuation: calculateDisplayedMean(group.batches.map(getFinalAttenuation), 0),
    rating: calculateDisplayedMean(group.batches.map(getRating), 1),
  }));
}
