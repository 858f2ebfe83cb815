import type { Batch, Milestone, MilestoneKind } from './batch';
import { addCalendarDays, type CalendarDate } from './calendar-date';
import { MILESTONE_KIND_LABELS } from './labels';
import { upsertRecord } from './records';
import { setStatus } from './status';
import { compareStrings } from './text';

export const DAYS_TO_BOTTLE = 14;
export const DAYS_TO_READY = 14;

export function createMilestone(
  id: string,
  kind: MilestoneKind,
  dueDate: CalendarDate,
  label: string = MILESTONE_KIND_LABELS[kind],
): Milestone {
  return { id, kind, label, dueDate, done: false, doneDate: null };
}

export function isPackagingKind(kind: MilestoneKind): boolean {
  return kind === 'bottle' || kind === 'keg';
}

/** The day on which the milestone is displayed: when it was done, else when it is due. */
export function getMilestoneDate({ done, doneDate, dueDate }: Milestone): CalendarDate {
  return done ? (doneDate ?? dueDate) : dueDate;
}

/** False for kind 'brew', which an import can contain: `brewDate` is the only brew day. */
export function isVisibleMilestone({ kind }: Milestone): boolean {
  return kind !== 'brew';
}

/** Whether the milestone can be due, overdue or reminded of. */
export function isPendingMilestone(milestone: Milestone, { status }: Batch): boolean {
  if (milestone.done || status === 'dumped' || !isVisibleMilestone(milestone)) return false;
  return !(status === 'complete' && isPackagingKind(milestone.kind));
}

export function sortMilestones(milestones: readonly Milestone[]): Milestone[] {
  return [...milestones].sort((first, second) =>
    compareStrings(getMilestoneDate(first), getMilestoneDate(second)),
  );
}

/** The pending milestone with the earliest due date. */
export function findNextMilestone(batch: Batch): Milestone | undefined {
  return sortMilestones(batch.milestones).find((milestone) => isPendingMilestone(milestone, batch));
}

/** The day of the earliest done Bottle or Keg milestone. */
export function getPackagingDate({ milestones }: Pick<Batch, 'milestones'>): CalendarDate | null {
  let packagingDate: CalendarDate | null = null;
  for (const milestone of milestones) {
    if (!milestone.done || !isPackagingKind(milestone.kind)) continue;
    const date = getMilestoneDate(milestone);
    if (packagingDate === null || date < packagingDate) packagingDate = date;
  }
  return packagingDate;
}

/** Adds or replaces `milestone`. Ticking Bottle or Keg completes the batch; unticking reverts it. */
export function applyMilestone(batch: Batch, milestone: Milestone, today: CalendarDate): Batch {
  const nextBatch = { ...batch, milestones: upsertRecord(batch.milestones, milestone) };
  if (batch.status === 'dumped') return nextBatch;

  const isDonePackaging = ({ done, kind }: Milestone): boolean => done && isPackagingKind(kind);
  const previousMilestone = batch.milestones.find(({ id }) => id === milestone.id);
  const wasDonePackaging = previousMilestone !== undefined && isDonePackaging(previousMilestone);
  if (isDonePackaging(milestone) && !wasDonePackaging) {
    return setStatus(nextBatch, 'complete', today);
  }
  const isUnpackaged = wasDonePackaging && getPackagingDate(nextBatch) === null;
  return isUnpackaged && batch.status === 'complete'
    ? { ...nextBatch, status: 'conditioning' }
    : nextBatch;
}

/** Returns `batch` itself when the milestone is missing or already in that state. */
export function setMilestoneDone(
  batch: Batch,
  milestoneId: string,
  done: boolean,
  today: CalendarDate,
): Batch {
  const milestone = batch.milestones.find(({ id }) => id === milestoneId);
  if (!milestone || milestone.done === done) return batch;
  return applyMilestone(batch, { ...milestone, done, doneDate: done ? today : null }, today);
}

/** Moves the due date of every undone milestone by `dayCount` days. */
export function shiftUndoneMilestones<T extends Pick<Milestone, 'done' | 'dueDate'>>(
  milestones: readonly T[],
  dayCount: number,
): T[] {
  return milestones.map((milestone) =>
    milestone.done
      ? milestone
      : { ...milestone, dueDate: addCalendarDays(milestone.dueDate, dayCount) },
  );
}

/** Appends the suggested Bottle milestone unless a Bottle or Keg milestone exists. */
export function addSuggestedBottling(
  milestones: Milestone[],
  brewDate: CalendarDate,
  id: string,
): Milestone[] {
  if (milestones.some(({ kind }) => isPackagingKind(kind))) return milestones;
  return [...milestones, createMilestone(id, 'bottle', addCalendarDays(brewDate, DAYS_TO_BOTTLE))];
}
