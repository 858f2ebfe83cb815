import { type CalendarDate, countDaysBetween } from './calendar-date';
import { type DateFormatter, formatDuration } from './format-dates';

/** Completes a sentence about a pending step: '3 days overdue', 'today', 'on Friday'. */
export function formatDueTiming(
  dueDate: CalendarDate,
  today: CalendarDate,
  dates: DateFormatter,
): string {
  return dueDate < today
    ? `${formatDuration(countDaysBetween(dueDate, today))} overdue`
    : dates.formatRelativeDay(dueDate);
}
