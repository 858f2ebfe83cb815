import { joinParts, toSingleLine, truncateText } from '../external/clean-text';
import { isQualifierRow } from './header-patterns';
import { type TableColumn, toTitle } from './table';

type Cells = readonly string[];

export const MAX_HEADER_LENGTH = 100;
const UNIT_CELL_PATTERN =
  /^[([]?(%|°? ?[cfp]|sg|plato|brix|l|ml|hl|lit(re|er)s?|gal(lons?)?|ibus?|srm|ebc|k?g|oz|lbs?|min|days?|units?|-|[dmy]+[-/.][dmy]+[-/.][dmy]+)?[)\]]?$/i;

function isUnitsRow(cells: Cells): boolean {
  return cells.some(Boolean) && cells.every((cell) => UNIT_CELL_PATTERN.test(cell));
}

/** A merged cell is saved as its text followed by empty cells. */
function getMergedCell(cells: Cells, index: number): string {
  return cells.slice(0, index + 1).findLast(Boolean) ?? '';
}

function createColumn(index: number, name: string, annotations: Cells): TableColumn {
  const header = joinParts(
    [
      truncateText(toSingleLine(name), MAX_HEADER_LENGTH) || `Column ${index + 1}`,
      ...annotations.map((text) => text && `(${truncateText(text, MAX_HEADER_LENGTH)})`),
    ],
    ' ',
  );
  return { index, header, title: toTitle(header) };
}

export interface TableHeader {
  columns: TableColumn[];
  /** The index of the first row below the header. */
  dataIndex: number;
}

/** For a table whose row `rowIndex` already holds data. */
export function createNumberedHeader(rows: readonly Cells[], rowIndex: number): TableHeader {
  const columns = (rows[rowIndex] ?? []).map((_, index) => createColumn(index, '', []));
  return { columns, dataIndex: rowIndex };
}

/** Joins row `rowIndex` with a 'Target' and 'Actual' row above or below it, and a row of units. */
export function readHeader(rows: readonly Cells[], rowIndex: number): TableHeader {
  let dataIndex = rowIndex + 1;
  function takeRow(isMatch: (cells: Cells) => boolean): Cells {
    return isMatch(rows[dataIndex] ?? []) ? (rows[dataIndex++] ?? []) : [];
  }

  const names = rows[rowIndex] ?? [];
  const rowAbove = rows[rowIndex - 1] ?? [];
  const upperQualifiers = isQualifierRow(rowAbove) ? rowAbove : [];
  const lowerQualifiers = takeRow(isQualifierRow);
  const units = takeRow(isUnitsRow);
  const columns = names.map((name, index) =>
    createColumn(index, lowerQualifiers[index] ? getMergedCell(names, index) : name, [
      lowerQualifiers[index] || getMergedCell(upperQualifiers, index),
      units[index]?.replace(/[()[\]]|^-$/g, '') ?? '',
    ]),
  );
  return { columns, dataIndex };
}
