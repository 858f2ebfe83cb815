import type { Batch } from '../batch';
import { type BatchGroup, groupByStyle } from '../batch-groups';
import type { CalendarDate } from '../calendar-date';
import { getEffectiveStatus } from '../status';
import { type AbvBin, buildAbvHistogram } from './abv-histogram';
import { type Activity, buildActivity } from './activity';
import {
  buildStyleRatings,
  buildStyleSlices,
  buildYeastFigures,
  type StyleRating,
  type StyleSlice,
  type YeastFigures,
} from './group-figures';
import { buildSummary, type Summary } from './summary';

const MIN_ABV_BATCH_COUNT = 2;

export interface Statistics {
  /** False while fewer than two batches have a final ABV. */
  hasEnoughData: boolean;
  summary: Summary;
  abvBins: AbvBin[];
  styleGroups: BatchGroup[];
  styleSlices: StyleSlice[];
  activity: Activity;
  styleRatings: StyleRating[];
  yeasts: YeastFigures[];
}

/** Leaves out planned batches, and figures that come from a reading instead of FG. */
export function computeStatistics(allBatches: readonly Batch[], today: CalendarDate): Statistics {
  const batches = allBatches.filter((batch) => getEffectiveStatus(batch, today) !== 'planned');
  const abvBins = buildAbvHistogram(batches);
  const abvBatchCount = abvBins.reduce((count, bin) => count + bin.batches.length, 0);
  return {
    hasEnoughData: abvBatchCount >= MIN_ABV_BATCH_COUNT,
    summary: buildSummary(batches),
    abvBins,
    styleGroups: groupByStyle(batches),
    styleSlices: buildStyleSlices(batches),
    activity: buildActivity(batches, today),
    styleRatings: buildStyleRatings(batches),
    yeasts: buildYeastFigures(batches),
  };
}
