import type { Batch, Milestone } from '@/domain/batch';
import { type CalendarDate, countDaysBetween } from '@/domain/calendar-date';
import { formatCount } from '@/domain/format-figures';
import { isVisibleMilestone, shiftUndoneMilestones } from '@/domain/milestones';
import { upsertRecord } from '@/domain/records';

import type { Store } from './store';

/**
 * Asks whether pending milestones should follow a changed brew date, and returns `milestones` with
 * the answer applied. A milestone whose date differs from the one in `batch` was set deliberately
 * and stays.
 */
export async function offerMilestoneShift(
  { services }: Store,
  batch: Batch,
  brewDate: CalendarDate | null,
  milestones: Milestone[],
): Promise<Milestone[]> {
  if (batch.brewDate === null || brewDate === null || brewDate === batch.brewDate)
    return milestones;
  const movableMilestones = milestones.filter(
    (milestone) =>
      !milestone.done &&
      isVisibleMilestone(milestone) &&
      batch.milestones.some(
        ({ id, dueDate }) => id === milestone.id && dueDate === milestone.dueDate,
      ),
  );
  if (movableMilestones.length === 0) return milestones;

  const dayCount = countDaysBetween(batch.brewDate, brewDate);
  const direction = dayCount > 0 ? 'later' : 'earlier';
  const isAccepted = await services.dialogs.confirm({
    title: 'Move the milestones too?',
    message: `Brew day is now ${formatCount(Math.abs(dayCount), 'day')} ${direction}. ${formatCount(movableMilestones.length, 'pending milestone')} can move with it.`,
    confirmLabel: 'Move them',
    cancelLabel: 'Keep their dates',
  });
  if (!isAccepted) return milestones;
  return shiftUndoneMilestones(movableMilestones, dayCount).reduce(upsertRecord, milestones);
}
