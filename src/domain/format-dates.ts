import { type CalendarDate, countDaysBetween, toLocalInstant } from './calendar-date';
import { formatCount } from './format-figures';

const DATE_STYLES = {
  /** Friday */
  weekday: { weekday: 'long' },
  /** F */
  weekdayInitial: { weekday: 'narrow' },
  /** 14 Nov */
  short: { day: 'numeric', month: 'short' },
  /** 14 Nov 2026 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Sat 14 Nov */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Saturday 14 November 2026 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** November */
  month: { month: 'long' },
  /** N */
  monthInitial: { month: 'narrow' },
  /** November 2026 */
  monthWithYear: { month: 'long', year: 'numeric' },
  /** Nov 2026 */
  shortMonthWithYear: { month: 'short', year: 'numeric' },
  /** 9:00 */
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDate(date: CalendarDate, style: DateStyle): string;
  /** The local time of day of `instant`. */
  formatTime(instant: Date): string;
  /** 'Sat 14 Nov' in the current year, otherwise '14 Nov 2026'. */
  formatDay(date: CalendarDate): string;
  /** Completes a sentence: 'today', 'tomorrow', 'on Friday', 'in 12 days', '3 days ago'. */
  formatRelativeDay(date: CalendarDate): string;
}

const MAX_RELATIVE_DAYS = 45;
const intlFormats = new Map<string, Intl.DateTimeFormat>();

/**
 * Constructing an `Intl.DateTimeFormat` is slow on Hermes, so instances are cached. An instance
 * keeps the time zone of its construction; formatting wall-clock values as UTC keeps the cache
 * valid after the device changes zone.
 */
function formatWallClock(instant: Date, style: DateStyle, languageTag: string): string {
  const cacheKey = `${languageTag}:${style}`;
  let format = intlFormats.get(cacheKey);
  if (!format) {
    format = new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    intlFormats.set(cacheKey, format);
  }
  return format.format(instant.getTime() - instant.getTimezoneOffset() * 60_000);
}

export function createDateFormatter(languageTag: string, today: CalendarDate): DateFormatter {
  const formatDate = (date: CalendarDate, style: DateStyle): string =>
    formatWallClock(toLocalInstant(date, 12), style, languageTag);

  const formatDay = (date: CalendarDate): string =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'shortWithYear');

  const formatRelativeDay = (date: CalendarDate): string => {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return 'today';
    if (dayCount === 1) return 'tomorrow';
    if (dayCount === -1) return 'yesterday';
    if (Math.abs(dayCount) > MAX_RELATIVE_DAYS) return `on ${formatDay(date)}`;
    if (dayCount < 0) return `${-dayCount} days ago`;
    return dayCount < 7 ? `on ${formatDate(date, 'weekday')}` : `in ${dayCount} days`;
  };

  return {
    formatDate,
    formatDay,
    formatRelativeDay,
    formatTime: (instant) => formatWallClock(instant, 'time', languageTag),
  };
}

/** '9 days', '5 weeks', '7 months', '2 years': whole units, rounded down. */
export function formatDuration(dayCount: number): string {
  if (dayCount < 14) return formatCount(dayCount, 'day');
  if (dayCount < 91) return formatCount(Math.floor(dayCount / 7), 'week');
  if (dayCount < 730) return formatCount(Math.floor(dayCount / 30.3), 'month');
  return formatCount(Math.floor(dayCount / 365), 'year');
}
