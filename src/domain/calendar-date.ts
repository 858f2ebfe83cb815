import { addDays } from 'date-fns/addDays';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

/** A `YYYY-MM-DD` day without a time zone. String order is chronological order. */
export type CalendarDate = string;
/** A `YYYY-MM-DDTHH:mm:ss` wall-clock time without a time zone. */
export type LocalDateTime = string;

const MS_PER_DAY = 86_400_000;
const DATE_PATTERN = /^[12]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const TIME_PATTERN = /^T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;

function getDateParts(date: CalendarDate): [year: number, monthIndex: number, day: number] {
  return [Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))];
}

export function isCalendarDate(text: string): boolean {
  return DATE_PATTERN.test(text) && (text.slice(8) <= '28' || isExists(...getDateParts(text)));
}

export function isLocalDateTime(text: string): boolean {
  return isCalendarDate(text.slice(0, 10)) && TIME_PATTERN.test(text.slice(10));
}

export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm:ss");
}

/** Returns the instant at which `date` reaches `hour` in the device's time zone. */
export function toLocalInstant(date: CalendarDate, hour = 0): Date {
  return new Date(...getDateParts(date), hour);
}

export function getCalendarDateOf(dateTime: LocalDateTime): CalendarDate {
  return dateTime.slice(0, 10);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalInstant(date), dayCount));
}

/** Negative when `endDate` precedes `startDate`. Unaffected by daylight saving. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.UTC(...getDateParts(endDate)) - Date.UTC(...getDateParts(startDate))) / MS_PER_DAY;
}
