import type { Batch, BatchDraft, Milestone, Status } from '@/domain/batch';
import { createBatchDraft, DEFAULT_BATCH_SIZES } from '@/domain/batch-draft';
import { addCalendarDays, type CalendarDate, countDaysBetween } from '@/domain/calendar-date';
import { addSuggestedBottling, DAYS_TO_BOTTLE } from '@/domain/milestones';
import type { UnitSystem } from '@/domain/settings';
import { getSizeUnit } from '@/domain/units';

import type { BatchFields, Schedule } from './batch-form-values';

const DAYS_UNTIL_PRESUMED_COMPLETE = 60;

interface NewDraftOptions {
  batches: readonly Batch[];
  units: UnitSystem;
  today: CalendarDate;
  /** Set when the brew is planned from the calendar. */
  plannedDate: CalendarDate | null;
  milestoneId: string;
}

/** Every field but the name has a default, so a name alone can be saved. */
export function createNewDraft(options: NewDraftOptions): BatchDraft {
  const { batches, units, today, plannedDate, milestoneId } = options;
  const latestBatch = batches.reduce<Batch | undefined>(
    (latest, batch) => (latest && latest.createdAt > batch.createdAt ? latest : batch),
    undefined,
  );
  const sizeUnit = getSizeUnit(units);
  const brewDate = plannedDate ?? today;
  return createBatchDraft({
    name: '',
    method: latestBatch?.method ?? 'extract',
    batchSize: DEFAULT_BATCH_SIZES[sizeUnit],
    sizeUnit,
    brewDate,
    status: plannedDate === null ? 'brewing' : 'planned',
    milestones: addSuggestedBottling([], brewDate, milestoneId),
  });
}

function suggestStatus(brewDate: CalendarDate | null, today: CalendarDate): Status {
  if (brewDate === null || brewDate > today) return 'planned';
  if (brewDate === today) return 'brewing';
  return countDaysBetween(brewDate, today) < DAYS_UNTIL_PRESUMED_COMPLETE
    ? 'fermenting'
    : 'complete';
}

interface ScheduleContext {
  /** The brew date of the stored batch; undefined for a new batch. */
  storedBrewDate: CalendarDate | null | undefined;
  today: CalendarDate;
  milestoneId: string;
}

/** Sets the brew date. Suggested values follow it; values that the brewer chose stay. */
export function changeBrewDate(
  schedule: Schedule,
  brewDate: CalendarDate | null,
  { storedBrewDate, today, milestoneId }: ScheduleContext,
): Schedule {
  const isNew = storedBrewDate === undefined;
  const isStatusSuggested = isNew && schedule.status === suggestStatus(schedule.brewDate, today);
  const isPostponed = schedule.status === 'brewing' && brewDate !== null && brewDate > today;
  const status =
    isStatusSuggested || isPostponed ? suggestStatus(brewDate, today) : schedule.status;

  const suggestedDate = schedule.brewDate && addCalendarDays(schedule.brewDate, DAYS_TO_BOTTLE);
  const isSuggestion = ({ kind, dueDate, done }: Milestone): boolean =>
    kind === 'bottle' && dueDate === suggestedDate && !done;
  const isUndatedPlan = storedBrewDate === null && schedule.status === 'planned';
  // A complete batch's undone Bottle is not pending, so `offerMilestoneShift` does not move it.
  const hasUndoneSuggestion =
    schedule.status === 'complete' && schedule.milestones.some(isSuggestion);
  const canSuggestBottling = isNew || isUndatedPlan || hasUndoneSuggestion;
  if (!canSuggestBottling) return { ...schedule, brewDate, status };

  const chosenMilestones = schedule.milestones.filter((milestone) => !isSuggestion(milestone));
  const wasSuggestionRemoved =
    schedule.brewDate !== null && chosenMilestones.length === schedule.milestones.length;
  const milestones =
    brewDate === null || wasSuggestionRemoved
      ? chosenMilestones
      : addSuggestedBottling(chosenMilestones, brewDate, milestoneId);
  return { brewDate, status, milestones };
}

/** A batch that is logged as complete has no overdue milestones. */
function finishPastMilestones(milestones: Milestone[], today: CalendarDate): Milestone[] {
  return milestones.map((milestone) =>
    !milestone.done && milestone.dueDate <= today
      ? { ...milestone, done: true, doneDate: milestone.dueDate }
      : milestone,
  );
}

export function applyBatchFields<Target extends BatchDraft>(
  target: Target,
  fields: BatchFields,
  today: CalendarDate,
): Target {
  const isScheduleChanged = fields.status !== target.status || fields.brewDate !== target.brewDate;
  const milestones =
    fields.status === 'complete' && isScheduleChanged
      ? finishPastMilestones(fields.milestones, today)
      : fields.milestones;
  return { ...target, ...fields, milestones };
}
