import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import {
  addCalendarDays,
  type CalendarDate,
  toCalendarDate,
  toLocalInstant,
} from './calendar-date';
import { type CalendarEvent, compareEvents, DOT_KINDS, type DotKind } from './calendar-events';

const DAYS_PER_WEEK = 7;

export interface CalendarDay {
  date: CalendarDate;
  dayOfMonth: number;
  events: CalendarEvent[];
  /** Each kind at most once. */
  dotKinds: DotKind[];
}

export interface CalendarMonth {
  /** One date for each column, from which its weekday is formatted. */
  columnDates: CalendarDate[];
  /** Rows of seven cells. A cell outside the month is null. */
  weeks: (CalendarDay | null)[][];
  /** In chronological order. */
  events: CalendarEvent[];
}

/** A month is identified by its first day. */
export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 8)}01`;
}

export function addCalendarMonths(monthStart: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalInstant(monthStart), monthCount));
}

function buildCalendarDay(
  monthEvents: readonly CalendarEvent[],
  monthStart: CalendarDate,
  dayOfMonth: number,
): CalendarDay {
  const date = monthStart.slice(0, 8) + String(dayOfMonth).padStart(2, '0');
  const events = monthEvents.filter((event) => event.date === date);
  const dotKinds = DOT_KINDS.filter((kind) => events.some(({ dotKind }) => dotKind === kind));
  return { date, dayOfMonth, events, dotKinds };
}

/** `firstWeekday` 0 is Sunday, as in `Date.prototype.getDay`. */
export function buildCalendarMonth(
  allEvents: readonly CalendarEvent[],
  monthStart: CalendarDate,
  firstWeekday: number,
): CalendarMonth {
  const nextMonthStart = addCalendarMonths(monthStart, 1);
  const events = allEvents
    .filter(({ date }) => date >= monthStart && date < nextMonthStart)
    .sort(compareEvents);

  const startInstant = toLocalInstant(monthStart);
  const dayCount = getDaysInMonth(startInstant);
  const leadingCellCount = (startInstant.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);

  const weeks = Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, columnIndex) => {
      const dayOfMonth = weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount + 1;
      const isInMonth = dayOfMonth >= 1 && dayOfMonth <= dayCount;
      return isInMonth ? buildCalendarDay(events, monthStart, dayOfMonth) : null;
    }),
  );
  const columnDates = Array.from({ length: DAYS_PER_WEEK }, (_cell, columnIndex) =>
    addCalendarDays(monthStart, columnIndex - leadingCellCount),
  );
  return { columnDates, weeks, events };
}
