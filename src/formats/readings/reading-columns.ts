import { parseDate } from '../external/parse-date';
import { getSampleValues, type Table, type TableColumn } from '../spreadsheet/table';

export interface ReadingColumns {
  time: TableColumn;
  /** Present when the time of day has a column of its own. */
  timeOfDay?: TableColumn;
  gravity: TableColumn;
  temperature?: TableColumn;
  note?: TableColumn;
  /** Columns that tell apart the hydrometers or beers of one log. */
  series: TableColumn[];
}

// Each pattern matches a column's `title`.
const TIME_PATTERN =
  /^(date ?time|date|day|time ?(stamp|point)?|created( on| at)?|logged( at)?|datum|zeit)( utc| local)?$/;
const GRAVITY_PATTERN = /^(sg|s g|(specific |current )?gravity( sg)?|density|dichte)$/;
const PLATO_PATTERN = /^(float )?(plato|gravity plato)$/;
const TEMPERATURE_PATTERN = /^(beer )?temp(erature|eratur)?( [cf])?$/;
const NOTE_PATTERN = /^(comments?|notes?)$/;
const SERIES_PATTERN = /^(colou?r|beer|device|hydrometer)$/;
/** A table with one of these lists batches, although it also has a date and a gravity. */
const BATCH_PATTERN = /^(og|fg|(original|final) gravity|style|name|beer name|recipe)$/;

export function isReadingTitle(title: string): boolean {
  return [TIME_PATTERN, GRAVITY_PATTERN, PLATO_PATTERN, TEMPERATURE_PATTERN].some((pattern) =>
    pattern.test(title),
  );
}

/** Scores 0 for a column without dates, and highest for one that needs no day and month order. */
function scoreTimeColumn(table: Table, column: TableColumn): number {
  const dates = getSampleValues(table, column).flatMap((text) => parseDate(text) ?? []);
  if (dates.length === 0) return 0;
  const hasTime = dates.some(({ time }) => time !== null);
  const isUnambiguous = dates.every(({ candidates }) => candidates[0]?.order === null);
  return 1 + (hasTime ? 2 : 0) + (isUnambiguous ? 1 : 0);
}

function listsDistinctBeers(table: Table): boolean {
  const column = table.columns.find(({ title }) => title === 'beer');
  const names = column ? getSampleValues(table, column) : [];
  return names.length > 1 && new Set(names).size === names.length;
}

/** Returns null unless `table` is a hydrometer log. */
export function findReadingColumns(table: Table): ReadingColumns | null {
  const findColumns = (pattern: RegExp): TableColumn[] =>
    table.columns.filter(({ title }) => pattern.test(title));
  const [gravity] = [...findColumns(GRAVITY_PATTERN), ...findColumns(PLATO_PATTERN)];
  const timeColumns = findColumns(TIME_PATTERN)
    .map((column) => ({ column, score: scoreTimeColumn(table, column) }))
    .sort((first, second) => second.score - first.score)
    .map(({ column }) => column);
  const [time] = timeColumns;
  if (!gravity || !time || findColumns(BATCH_PATTERN).length > 0 || listsDistinctBeers(table))
    return null;
  return {
    time,
    timeOfDay: timeColumns.find((column) =>
      /^\d\d?:\d\d/.test(getSampleValues(table, column)[0] ?? ''),
    ),
    gravity,
    temperature: findColumns(TEMPERATURE_PATTERN)[0],
    note: findColumns(NOTE_PATTERN)[0],
    series: findColumns(SERIES_PATTERN),
  };
}
