import type { Milestone } from './batch';
import { type CalendarDate, countDaysBetween } from './calendar-date';
import { type DateFormatter, formatDuration } from './format-dates';

type DueMilestone = Pick<Milestone, 'kind' | 'dueDate'>;

/** For a pending milestone. "Ready to drink" asks nothing of the brewer, so it is never late. */
export function isOverdueMilestone({ kind, dueDate }: DueMilestone, today: CalendarDate): boolean {
  return kind !== 'ready' && dueDate < today;
}

/** Completes a sentence about a pending milestone: '3 days overdue', 'now', 'on Friday'. */
export function formatDueTiming(
  milestone: DueMilestone,
  today: CalendarDate,
  dates: DateFormatter,
): string {
  const { dueDate } = milestone;
  if (isOverdueMilestone(milestone, today)) {
    return `${formatDuration(countDaysBetween(dueDate, today))} overdue`;
  }
  return dueDate < today ? 'now' : dates.formatRelativeDay(dueDate);
}
