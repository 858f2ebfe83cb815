import type { Notice } from '../external/import-types';
import { parseQuantity } from '../external/parse-quantity';
import { toWords } from '../external/vocabulary';

export interface TableColumn {
  index: number;
  /** As written in the file. */
  header: string;
  /** The header as lower-case words, without bracketed units. */
  title: string;
}

export interface TableRow {
  /** Such as 'Row 5', as a spreadsheet program numbers it. */
  position: string;
  /** Trimmed. A row can have fewer cells than the table has columns. */
  cells: readonly string[];
}

export interface Table {
  columns: readonly TableColumn[];
  rows: readonly TableRow[];
  /** The rows that could not be split into these columns. */
  notices: readonly Notice[];
}

const MAX_SAMPLE_COUNT = 50;
/** What people and formulas write for "no value". */
const BLANK_VALUE_PATTERN = /^(n\/?a|nan|null|none|tb[dc]|[-–—?]+|#n\/?[abdv]|#[\w/]+[!?])$/i;

/** 'Vol.-%' and '% vol' would otherwise be reduced to 'vol', which is a batch size. */
const PERCENT_BY_VOLUME_PATTERN = /%\s*vol\b|\bvol[-.\s(]*%/i;

export function toTitle(header: string): string {
  const text = header.replace(PERCENT_BY_VOLUME_PATTERN, ' abv');
  return toWords(text.replace(/[([（].*?[)\]）]/g, ' ')) || toWords(text);
}

export function getCell(row: TableRow, column: TableColumn | undefined): string {
  return column ? (row.cells[column.index] ?? '') : '';
}

/** Like `getCell`, but returns '' for a marker such as 'N/A' or '#DIV/0!'. */
export function getValueCell(row: TableRow, column: TableColumn | undefined): string {
  const cell = getCell(row, column);
  return BLANK_VALUE_PATTERN.test(cell) ? '' : cell;
}

/** Returns the first non-blank values of `column`. */
export function getSampleValues({ rows }: Table, column: TableColumn): string[] {
  const values: string[] = [];
  for (const row of rows) {
    const value = getValueCell(row, column);
    if (value !== '') values.push(value);
    if (values.length === MAX_SAMPLE_COUNT) break;
  }
  return values;
}

/** Returns the sample values that are non-zero numbers without a unit. */
export function getSampleNumbers(table: Table, column: TableColumn): number[] {
  return getSampleValues(table, column).flatMap((text) => {
    const quantity = parseQuantity(text);
    return quantity?.unit === '' && quantity.value !== 0 ? [quantity.value] : [];
  });
}
