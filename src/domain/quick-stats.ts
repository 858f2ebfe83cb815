import type { Batch } from './batch';
import { getBatchFigures } from './batch-figures';
import type { CalendarDate } from './calendar-date';
import { calculateMean } from './decimal';
import { getEffectiveStatus } from './status';

export interface QuickStats {
  batchCount: number;
  averageAbv: number | null;
  averageRating: number | null;
  thisYearCount: number;
}

/** `batchCount` is the whole log; the rest leaves out planned batches and provisional ABVs. */
export function computeQuickStats(batches: readonly Batch[], today: CalendarDate): QuickStats {
  const year = today.slice(0, 4);
  const abvs: number[] = [];
  const ratings: number[] = [];
  let thisYearCount = 0;
  for (const batch of batches) {
    if (getEffectiveStatus(batch, today) === 'planned') continue;
    const { abv, isAbvProvisional, rating } = getBatchFigures(batch);
    if (abv !== null && !isAbvProvisional) abvs.push(abv);
    if (rating !== null) ratings.push(rating);
    if (batch.brewDate?.startsWith(year)) thisYearCount += 1;
  }
  return {
    batchCount: batches.length,
    averageAbv: calculateMean(abvs),
    averageRating: calculateMean(ratings),
    thisYearCount,
  };
}
