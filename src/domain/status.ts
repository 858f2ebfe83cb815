import type { Batch, Status } from './batch';
import { type CalendarDate, countDaysBetween } from './calendar-date';

const NEXT_STATUSES: Partial<Record<Status, Status>> = {
  planned: 'brewing',
  brewing: 'fermenting',
  fermenting: 'conditioning',
  conditioning: 'complete',
};

/**
 * A planned batch whose date has come is brewing. This is derived, never stored: writing it would
 * change `updatedAt` on launch and win a later merge.
 */
export function getEffectiveStatus(
  { status, brewDate }: Pick<Batch, 'status' | 'brewDate'>,
  today: CalendarDate,
): Status {
  return status === 'planned' && brewDate !== null && brewDate <= today ? 'brewing' : status;
}

export function isActiveStatus(status: Status): boolean {
  return status === 'brewing' || status === 'fermenting' || status === 'conditioning';
}

/** Returns null for a complete or dumped batch. */
export function getNextStatus(status: Status): Status | null {
  return NEXT_STATUSES[status] ?? null;
}

/** Brew day is day 0. Returns null without a brew date. */
export function getDayNumber(
  { brewDate }: Pick<Batch, 'brewDate'>,
  date: CalendarDate,
): number | null {
  return brewDate === null ? null : countDaysBetween(brewDate, date);
}

/** Sets `status` and adjusts `brewDate` where it would contradict it. */
export function setStatus(batch: Batch, status: Status, today: CalendarDate): Batch {
  const isBrewDateReached = batch.brewDate !== null && batch.brewDate <= today;
  if (status === 'planned') {
    return { ...batch, status, brewDate: isBrewDateReached ? null : batch.brewDate };
  }
  const isBeingBrewed = batch.status === 'planned' && status !== 'dumped';
  const isBrewDateInvalid = batch.brewDate === null ? isBeingBrewed : !isBrewDateReached;
  const shouldBrewToday = isBrewDateInvalid && status !== 'dumped';
  return { ...batch, status, brewDate: shouldBrewToday ? today : batch.brewDate };
}
