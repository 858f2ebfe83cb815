import {
  type Batch,
  gravitySchema,
  isGravityPairValid,
  type Milestone,
  type Reading,
} from './batch';
import { addCalendarDays, type CalendarDate, getCalendarDateOf } from './calendar-date';
import { formatCount, formatGravity } from './format-figures';
import { getMilestoneLabel } from './labels';
import { MAX_READINGS_PER_BATCH } from './limits';
import { createMilestone, isPendingMilestone, setMilestoneDone } from './milestones';
import { getReadiness, isAwaitingPackaging, STABILITY_DAYS } from './readiness';
import { getReadingGravity } from './reading-gravity';
import { upsertRecord } from './records';
import type { GravityUnit } from './settings';
import { getNameKey } from './text';
import { UserError } from './user-error';

const GRAVITY_CHECK_LABEL = 'Check gravity';

export const READING_LIMIT_MESSAGE = `A batch can hold up to ${formatCount(MAX_READINGS_PER_BATCH, 'reading')}. Delete one to add another.`;

export function isReadingLimitReached({ readings }: Batch): boolean {
  return readings.length >= MAX_READINGS_PER_BATCH;
}

export function findPendingGravityCheck(batch: Batch): Milestone | undefined {
  return batch.milestones.find(
    (milestone) =>
      isPendingMilestone(milestone, batch) &&
      getNameKey(getMilestoneLabel(milestone)) === getNameKey(GRAVITY_CHECK_LABEL),
  );
}

/** Returns `batch` itself while a gravity check is pending. */
export function addGravityCheck(batch: Batch, milestoneId: string, today: CalendarDate): Batch {
  if (findPendingGravityCheck(batch)) return batch;
  const dueDate = addCalendarDays(today, STABILITY_DAYS);
  const milestone = createMilestone(milestoneId, 'custom', dueDate, GRAVITY_CHECK_LABEL);
  return { ...batch, milestones: [...batch.milestones, milestone] };
}

/** Adds or replaces `reading`. A new reading completes a gravity check that was due by its day. */
export function applyReading(batch: Batch, reading: Reading): Batch {
  const nextBatch = { ...batch, readings: upsertRecord(batch.readings, reading) };
  const isNewReading = nextBatch.readings.length > batch.readings.length;
  if (!isNewReading) return nextBatch;
  if (isReadingLimitReached(batch)) throw new UserError(READING_LIMIT_MESSAGE);

  const readingDate = getCalendarDateOf(reading.takenAt);
  const gravityCheck = findPendingGravityCheck(batch);
  return gravityCheck && gravityCheck.dueDate <= readingDate
    ? setMilestoneDone(nextBatch, gravityCheck.id, true, readingDate)
    : nextBatch;
}

/** True when the batch has no FG, and is past packaging or stable with no sign of being stuck. */
export function canOfferFinalGravity(batch: Batch): boolean {
  if (batch.fg !== null || batch.status === 'dumped') return false;
  const { state } = getReadiness(batch);
  return !isAwaitingPackaging(batch) || state === 'stable' || state === 'stableWithoutOg';
}

/** Sets FG to the corrected gravity of `reading`. Throws a `UserError` when that is no valid FG. */
export function applyReadingAsFg(batch: Batch, reading: Reading, gravityUnit: GravityUnit): Batch {
  const fg = getReadingGravity(reading, batch.og);
  if (fg === null) {
    throw new UserError('A refractometer reading needs an original gravity to become a gravity.');
  }
  const fgText = formatGravity(fg, gravityUnit);
  if (!isGravityPairValid(batch.og, fg)) {
    throw new UserError(
      `Final gravity must not exceed original gravity: this reading is ${fgText} and the original is ${formatGravity(batch.og, gravityUnit)}.`,
    );
  }
  if (!gravitySchema.allows(fg)) {
    throw new UserError(`This reading works out at ${fgText}, which can’t be a final gravity.`);
  }
  return { ...batch, fg };
}
