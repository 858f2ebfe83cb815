import type { Batch } from './batch';
import { addCalendarDays, type CalendarDate, countDaysBetween } from './calendar-date';
import { calculateMedian } from './decimal';
import { calculateExpectedFg } from './expected-gravity';
import { toTenThousandths } from './gravity';
import { getCorrectedReadings } from './gravity-curve';
import { memoizeByIdentity } from './memoize';
import { getPackagingDate } from './milestones';

/** The minimum number of days over which gravity must be compared. */
export const STABILITY_DAYS = 3;
const MAX_STABLE_SPAN_TEN_THOUSANDTHS = 10;
const MAX_EXCESS_TEN_THOUSANDTHS = 40;

export type ReadinessState =
  | 'needsReadings'
  | 'stillChanging'
  | 'stable'
  | 'stableButHigh'
  /** Without an OG, a finished fermentation cannot be told from a stuck one. */
  | 'stableWithoutOg';

export interface Readiness {
  state: ReadinessState;
  /** True when the last compared median is below the first. */
  isDropping: boolean;
  /** The day on which another reading is useful. Null when there is no gravity reading. */
  nextCheckDate: CalendarDate | null;
}

/**
 * Groups gravities, in ten-thousandths, by day: from the latest day back to the newest day that is
 * at least `STABILITY_DAYS` earlier, or to the first day when there is none. Newest first.
 */
function collectRecentGravities(batch: Batch): Map<CalendarDate, number[]> {
  const gravitiesByDate = new Map<CalendarDate, number[]>();
  let cutoffDate: CalendarDate | undefined;
  let isCutoffReached = false;
  for (const { date, gravity } of [...getCorrectedReadings(batch)].reverse()) {
    if (gravity === null) continue;
    let gravities = gravitiesByDate.get(date);
    if (!gravities) {
      if (isCutoffReached) break;
      cutoffDate ??= addCalendarDays(date, -STABILITY_DAYS);
      isCutoffReached = date <= cutoffDate;
      gravities = [];
      gravitiesByDate.set(date, gravities);
    }
    gravities.push(toTenThousandths(gravity));
  }
  return gravitiesByDate;
}

function classifyMedians(
  medians: readonly number[],
  latestMedian: number,
  expectedFg: number | null,
): ReadinessState {
  const span = Math.max(...medians) - Math.min(...medians);
  if (span > MAX_STABLE_SPAN_TEN_THOUSANDTHS) return 'stillChanging';
  if (expectedFg === null) return 'stableWithoutOg';
  const excess = latestMedian - toTenThousandths(expectedFg);
  return excess > MAX_EXCESS_TEN_THOUSANDTHS ? 'stableButHigh' : 'stable';
}

export const getReadiness = memoizeByIdentity((batch: Batch): Readiness => {
  const days = [...collectRecentGravities(batch)].map(([date, gravities]) => ({
    date,
    median: calculateMedian(gravities) ?? 0,
  }));
  const latestDay = days[0];
  const earliestDay = days.at(-1);
  if (!latestDay || !earliestDay) {
    return { state: 'needsReadings', isDropping: false, nextCheckDate: null };
  }

  const isDropping = latestDay.median < earliestDay.median;
  if (countDaysBetween(earliestDay.date, latestDay.date) < STABILITY_DAYS) {
    const nextCheckDate = addCalendarDays(earliestDay.date, STABILITY_DAYS);
    return { state: 'needsReadings', isDropping, nextCheckDate };
  }

  const medians = days.map(({ median }) => median);
  return {
    state: classifyMedians(medians, latestDay.median, calculateExpectedFg(batch)),
    isDropping,
    nextCheckDate: addCalendarDays(latestDay.date, STABILITY_DAYS),
  };
});

/** False for a complete, dumped or already packaged batch, to which readiness does not apply. */
export function isAwaitingPackaging(batch: Batch): boolean {
  const isFinished = batch.status === 'complete' || batch.status === 'dumped';
  return !isFinished && getPackagingDate(batch) === null;
}
