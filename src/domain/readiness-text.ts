import type { Batch } from './batch';
import type { CalendarDate } from './calendar-date';
import { calculateExpectedFg, TYPICAL_ATTENUATION } from './expected-gravity';
import type { DateFormatter } from './format-dates';
import { formatGravity, formatPercent } from './format-figures';
import { getReadiness, isAwaitingPackaging, type ReadinessState } from './readiness';
import type { GravityUnit } from './settings';

export interface ReadinessText {
  title: string;
  message: string;
}

export interface ReadinessTextContext {
  today: CalendarDate;
  gravityUnit: GravityUnit;
  dateFormatter: DateFormatter;
}

/** Names the source of the expected FG. Empty without an OG. */
function describeExpectedFg(batch: Batch, gravityUnit: GravityUnit): string {
  const expectedFg = calculateExpectedFg(batch);
  if (expectedFg === null) return '';
  const source =
    batch.expectedAttenuation === null
      ? `A typical ${formatPercent(TYPICAL_ATTENUATION)}`
      : `Your yeast’s ${formatPercent(batch.expectedAttenuation)}`;
  return `${source} attenuation would end at ${formatGravity(expectedFg, gravityUnit)}.`;
}

function createText(title: string, ...sentences: string[]): ReadinessText {
  return { title, message: sentences.filter(Boolean).join(' ') };
}

/** The batch's readiness state and the next thing to do. */
export function describeReadiness(
  batch: Batch,
  { today, gravityUnit, dateFormatter }: ReadinessTextContext,
): ReadinessText {
  const { state, isDropping, nextCheckDate } = getReadiness(batch);
  const expectation = describeExpectedFg(batch, gravityUnit);
  const checkDay = dateFormatter.formatRelativeDay(
    nextCheckDate !== null && nextCheckDate > today ? nextCheckDate : today,
  );

  switch (state) {
    case 'needsReadings':
      return createText(
        'Needs more readings',
        `Take another ${checkDay} to see whether it has finished.`,
        expectation,
      );
    case 'stillChanging':
      return createText(
        isDropping ? 'Still dropping' : 'Still changing',
        `Check again ${checkDay} before you bottle.`,
        expectation,
      );
    case 'stable':
      return createText(
        'Gravity is stable',
        'It looks finished, so the next step is to bottle or keg.',
        expectation,
      );
    case 'stableButHigh':
      return createText(
        'Stable but high',
        `It may be stuck. Warm it a little, swirl the yeast up and check again ${checkDay}.`,
        expectation,
      );
    case 'stableWithoutOg':
      return createText(
        'Gravity has stopped changing',
        'Add the original gravity to see whether it has dropped far enough.',
      );
  }
}

const BOTTLING_DOUBTS: Record<Exclude<ReadinessState, 'stable'>, string> = {
  needsReadings: 'Two matching gravity readings, three days apart, would tell you.',
  stillChanging: 'Gravity was still changing at your last reading.',
  stableButHigh: 'Gravity has stopped higher than expected, so it may be stuck.',
  stableWithoutOg: 'Gravity has stopped changing, but without an original gravity it may be stuck.',
};

/** The reason to ask before the batch is bottled, or null when there is none. */
export function getBottlingWarning(batch: Batch): string | null {
  const hasOnlyFg = batch.fg !== null && batch.readings.length === 0;
  if (hasOnlyFg || !isAwaitingPackaging(batch)) return null;
  const { state } = getReadiness(batch);
  if (state === 'stable') return null;
  return `${BOTTLING_DOUBTS[state]} Bottling too early can burst bottles.`;
}
