import type { Batch, Milestone } from './batch';
import {
  addCalendarDays,
  type CalendarDate,
  toCalendarDate,
  toLocalInstant,
} from './calendar-date';
import { getMilestoneLabel, MILESTONE_KIND_LABELS } from './labels';
import { isPendingMilestone } from './milestones';
import type { Settings } from './settings';
import { compareStrings } from './text';

/** iOS keeps at most 64 pending notifications for an app. */
const MAX_REMINDER_COUNT = 60;

export interface Reminder {
  /** The same for a step whatever its date or text, so scheduling it again replaces it. */
  identifier: string;
  batchId: string;
  /** Null for a planned brew day. */
  milestoneId: string | null;
  title: string;
  body: string;
  fireAt: Date;
}

interface PendingStep {
  date: CalendarDate;
  batch: Batch;
  /** Null for a planned brew day. */
  milestone: Milestone | null;
}

function listPendingSteps(batches: readonly Batch[], firstDate: CalendarDate): PendingStep[] {
  const steps: PendingStep[] = [];
  for (const batch of batches) {
    // The stored status: on its brew day a planned batch is displayed as brewing, and still reminds.
    if (batch.status === 'planned' && batch.brewDate !== null && batch.brewDate >= firstDate) {
      steps.push({ date: batch.brewDate, batch, milestone: null });
    }
    for (const milestone of batch.milestones) {
      if (milestone.dueDate >= firstDate && isPendingMilestone(milestone, batch)) {
        steps.push({ date: milestone.dueDate, batch, milestone });
      }
    }
  }
  return steps;
}

function createReminder({ date, batch, milestone }: PendingStep, hour: number): Reminder {
  return {
    identifier: milestone ? `milestone:${batch.id}:${milestone.id}` : `brew:${batch.id}`,
    batchId: batch.id,
    milestoneId: milestone?.id ?? null,
    title: milestone ? getMilestoneLabel(milestone) : MILESTONE_KIND_LABELS.brew,
    body: milestone ? `Due today for ${batch.name}` : `You planned to brew ${batch.name} today`,
    fireAt: toLocalInstant(date, hour),
  };
}

/** Returns the soonest reminders after `now`, at `reminderHour` in the device's time zone. */
export function computeReminders(
  batches: readonly Batch[],
  { remindersOn, reminderHour }: Pick<Settings, 'remindersOn' | 'reminderHour'>,
  now: Date,
): Reminder[] {
  if (!remindersOn) return [];
  const today = toCalendarDate(now);
  const firstDate = toLocalInstant(today, reminderHour) > now ? today : addCalendarDays(today, 1);
  return listPendingSteps(batches, firstDate)
    .sort((first, second) => compareStrings(first.date, second.date))
    .slice(0, MAX_REMINDER_COUNT)
    .map((step) => createReminder(step, reminderHour));
}
