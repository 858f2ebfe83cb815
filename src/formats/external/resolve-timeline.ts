import type { BatchDraft, Milestone, Status } from '@/domain/batch';
import type { CalendarDate } from '@/domain/calendar-date';
import { MILESTONE_KIND_LABELS } from '@/domain/labels';
import { createMilestone, isPackagingKind } from '@/domain/milestones';

import { PLACEHOLDER_ID } from './import-types';
import type { RejectedValue, SourceBatch } from './source-batch';

export type Timeline = Pick<BatchDraft, 'status' | 'brewDate' | 'milestones'>;

/** Returns the source's status. Without one, a past brew is complete and anything else is a plan. */
export function resolveStatus(source: SourceBatch, today: CalendarDate): Status {
  if (source.status !== null) return source.status;
  const { brewDate, milestones } = source;
  const hasResults = source.og !== null || source.fg !== null || source.rating !== null;
  const isBrewed =
    brewDate === null
      ? source.isBrewed || hasResults || milestones.some(({ date }) => date <= today)
      : brewDate <= today;
  if (!isBrewed) return 'planned';
  const isPackagingAhead = milestones.some(
    ({ kind, date }) => isPackagingKind(kind) && date > today,
  );
  return isPackagingAhead ? 'fermenting' : 'complete';
}

/** Whether a batch in `status` has passed a milestone whose date has come. */
function isMilestoneReached({ kind }: Pick<Milestone, 'kind'>, status: Status): boolean {
  if (status === 'planned' || status === 'brewing') return false;
  return status !== 'fermenting' || kind === 'dryhop' || kind === 'transfer';
}

/** A plan loses the dates that have passed; they are appended to `rejectedValues`. */
export function resolveTimeline(
  source: SourceBatch,
  today: CalendarDate,
  rejectedValues: RejectedValue[],
): Timeline {
  const status = resolveStatus(source, today);

  function keepDate(label: string, date: CalendarDate): boolean {
    if (status !== 'planned' || date >= today) return true;
    rejectedValues.push({ label, text: date, reason: 'has passed, and the batch is only planned' });
    return false;
  }

  const brewDate =
    source.brewDate && keepDate('Planned date', source.brewDate) ? source.brewDate : null;
  const milestones = source.milestones
    .filter(({ kind, date }) => keepDate(MILESTONE_KIND_LABELS[kind], date))
    .map(({ kind, date }) => {
      const milestone = createMilestone(PLACEHOLDER_ID, kind, date);
      const isDone = date <= today && isMilestoneReached(milestone, status);
      return isDone ? { ...milestone, done: true, doneDate: date } : milestone;
    });
  return { status, brewDate, milestones };
}
