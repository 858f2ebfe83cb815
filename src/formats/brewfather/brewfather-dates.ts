import { type CalendarDate, isCalendarDate, toCalendarDate } from '@/domain/calendar-date';

import { parseDate, toInstant } from '../external/parse-date';
import { getText, type SourceNode } from '../external/source-node';

const MS_PER_QUARTER_HOUR = 900_000;
/** Moves local midnight into its own UTC day in every zone from UTC−10 to UTC+13. */
const MIDNIGHT_SHIFT_MS = 13 * 3_600_000;

export function readInstant(node: SourceNode, key: string): Date | null {
  const parsedDate = parseDate(getText(node, key));
  const date = parsedDate?.candidates[0]?.date;
  return parsedDate && date ? toInstant(parsedDate, date) : null;
}

/** Returns the day of a timestamp in the device's time zone. */
export function readLocalDay(node: SourceNode, key: string): CalendarDate | null {
  const instant = readInstant(node, key);
  return instant && toCalendarDate(instant);
}

/**
 * A day picked in Brewfather is stored as midnight in the brewer's time zone, which need not be the
 * device's. Such a value falls exactly on a quarter hour. Any other value is the moment of a tap.
 */
export function readPickedDay(node: SourceNode, key: string): CalendarDate | null {
  const instant = readInstant(node, key);
  if (!instant) return null;
  const day =
    instant.getTime() % MS_PER_QUARTER_HOUR === 0
      ? new Date(instant.getTime() + MIDNIGHT_SHIFT_MS).toISOString().slice(0, 10)
      : toCalendarDate(instant);
  return isCalendarDate(day) ? day : null;
}
