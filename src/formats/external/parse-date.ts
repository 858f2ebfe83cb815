import { parseISO } from 'date-fns/parseISO';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nb } from 'date-fns/locale/nb';
import { nl } from 'date-fns/locale/nl';
import { pt } from 'date-fns/locale/pt';
import { sv } from 'date-fns/locale/sv';

import { type CalendarDate, isCalendarDate } from '@/domain/calendar-date';
import { foldText } from '@/domain/text';

import { parseQuantity } from './parse-quantity';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface DateCandidate {
  date: CalendarDate;
  /** The order that gives `date`, or null when the text does not depend on an order. */
  order: DateOrder | null;
}

export interface ParsedDate {
  text: string;
  /** Never empty. Several candidates mean that the text is ambiguous. */
  candidates: readonly DateCandidate[];
  /** `HH:mm:ss`, or null when the text has no time. */
  time: string | null;
  /** 'Z' or an offset such as '+01:00', or null for a wall-clock time. */
  utcOffset: string | null;
}

const MONTH_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] as const;
const MONTHS_BY_NAME = new Map<string, number>(
  [enGB, de, es, fr, it, nb, nl, pt, sv].flatMap(({ localize }) =>
    MONTH_INDEXES.flatMap((index) =>
      (['wide', 'abbreviated'] as const).map(
        (width) =>
          [foldText(localize.month(index, { width })).replace('.', ''), index + 1] as const,
      ),
    ),
  ),
)
  // Excel's German abbreviation, which date-fns lacks.
  .set('mrz', 3);

const TIME_PATTERN =
  /(?:^|[\sT,]+)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(?:(?:GMT|UTC)?\s?([-+]\d\d(?::?\d\d)?)|(Z|UTC|GMT))?(?: \(.*\))?$/i;
/** Three numbers, optionally after a weekday. */
const NUMERIC_DATE_PATTERN = /^(?:[a-z]+\.?,? )?(\d{1,4}) ?[-/. ] ?(\d\d?) ?[-/. ] ?(\d{1,4})\.?$/i;
const COMPACT_DATE_PATTERN = /^(\d{4}|\d\d)(\d\d)(\d\d)$/;
/** The forms in which a two-digit year can come first. */
const SHORT_ISO_DATE_PATTERN = /^\d\d-?\d\d-?\d\d$/;
const MAX_DATE_LENGTH = 80;
const TWO_DIGIT_YEAR_PIVOT = 70;
const SECONDS_PER_DAY = 86_400;
/** The spreadsheet serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;

function createCandidates(
  year: string,
  month: string,
  day: string,
  order: DateOrder | null,
): DateCandidate[] {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? [{ date, order }] : [];
}

function parseNumericDate(text: string): DateCandidate[] | null {
  const match = COMPACT_DATE_PATTERN.exec(text) ?? NUMERIC_DATE_PATTERN.exec(text);
  if (!match) return null;
  const [, first = '', second = '', third = ''] = match;
  if (first.length === 4) return createCandidates(first, second, third, null);

  const candidates = [
    ...createCandidates(third, second, first, 'dayFirst'),
    ...createCandidates(third, first, second, 'monthFirst'),
    ...(SHORT_ISO_DATE_PATTERN.test(text)
      ? createCandidates(first, second, third, 'yearFirst')
      : []),
  ];
  const [{ date } = { date: '' }] = candidates;
  const isOrderIrrelevant =
    candidates.length > 1 && candidates.every((other) => other.date === date);
  return isOrderIrrelevant ? [{ date, order: null }] : candidates;
}

function parseDateWithMonthName(text: string): DateCandidate[] {
  const words = foldText(text).match(/[a-z]+/g) ?? [];
  // A weekday comes first and can equal a month: 'mar.' is Tuesday in French.
  const month = words.map((word) => MONTHS_BY_NAME.get(word)).findLast(Boolean);
  const [first, second, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (!month || !first || !second || otherNumbers.length > 0) return [];
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return createCandidates(year, String(month), day, null);
}

/** Reads a spreadsheet serial number, or a Unix time in seconds or milliseconds. */
function parseDateNumber(text: string): ParsedDate | null {
  const quantity = parseQuantity(text);
  if (!quantity || quantity.unit !== '') return null;
  const { value } = quantity;
  const isSerial = value >= UNIX_EPOCH_SERIAL && value < 73_000;
  let seconds: number;
  if (isSerial) seconds = Math.round((value - UNIX_EPOCH_SERIAL) * SECONDS_PER_DAY);
  else if (value >= 1e9 && value < 4e9) seconds = value;
  else if (value >= 1e12 && value < 4e12) seconds = value / 1000;
  else return null;

  const isoText = new Date(seconds * 1000).toISOString();
  return {
    text,
    candidates: [{ date: isoText.slice(0, 10), order: null }],
    time: isSerial && Number.isInteger(value) ? null : isoText.slice(11, 19),
    utcOffset: isSerial ? null : 'Z',
  };
}

function formatTime([, hourText, minute, second = '00', meridiem]: RegExpExecArray): string {
  const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonOffset : Number(hourText);
  return `${String(hour).padStart(2, '0')}:${minute}:${second}`;
}

/** Returns null unless `text` is one complete date, with or without a time. */
export function parseDate(text: string): ParsedDate | null {
  if (text === '' || text.length > MAX_DATE_LENGTH) return null;
  const timeMatch = text.includes(':') ? TIME_PATTERN.exec(text) : null;
  const dateText = timeMatch ? text.slice(0, timeMatch.index) : text;
  const candidates = parseNumericDate(dateText) ?? parseDateWithMonthName(dateText);
  if (candidates.length === 0) return parseDateNumber(text);
  return {
    text,
    candidates,
    time: timeMatch && formatTime(timeMatch),
    utcOffset: timeMatch?.[6] ? 'Z' : (timeMatch?.[5] ?? null),
  };
}

/** Whether `text` names a year or a month, but no day. */
export function isPartialDate(text: string): boolean {
  return /^(?:[^\d\s]+\.? |\d\d?[-/.])?(?:19|20)\d\d(?:[-/]\d\d)?$/.test(text);
}

/** Returns null for an invalid time. A time without an offset is in the device's time zone. */
export function toInstant({ time, utcOffset }: ParsedDate, date: CalendarDate): Date | null {
  const instant = parseISO(`${date}T${time ?? '12:00:00'}${utcOffset ?? ''}`);
  return Number.isNaN(instant.getTime()) ? null : instant;
}
