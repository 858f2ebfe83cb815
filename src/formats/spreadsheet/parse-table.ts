import Papa from 'papaparse';

import { formatCount } from '@/domain/format-figures';

import { cleanText, joinParts, toSingleLine, truncateText } from '../external/clean-text';
import { ImportError } from '../external/import-error';
import { ImportReport } from '../external/import-report';
import { parseDate } from '../external/parse-date';
import { parseQuantity } from '../external/parse-quantity';
import { unescapeFormula } from './cell-escaping';
import { type Table, type TableRow, toTitle } from './table';

type TitlePredicate = (title: string) => boolean;

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_SEARCH_ROWS = 30;
const MAX_HEADER_SEARCH_LENGTH = 100_000;
const MAX_HEADER_LENGTH = 100;
const MAX_COLUMN_COUNT = 1024;
const UNIT_CELL_PATTERN =
  /^[([]?(%|°? ?[cfp]|sg|plato|brix|l|ml|hl|lit(re|er)s?|gal(lons?)?|ibus?|srm|ebc|k?g|oz|lbs?|min|days?|units?|-|[dmy]+[-/.][dmy]+[-/.][dmy]+)?[)\]]?$/i;
const DECIMAL_COMMA_PATTERN = /^-?\d+,\d+ ?%?$/;

interface Layout {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  knownTitleCount: number;
  filledCount: number;
}

function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/**
 * Finds the delimiter and row that give the most known headers, else the most cells. Papa's own
 * guess compares row lengths, which a title or decimal commas mislead.
 */
function findLayout(text: string, isKnownTitle: TitlePredicate): Layout | undefined {
  const start = text.slice(0, MAX_HEADER_SEARCH_LENGTH);
  const layouts = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(start, {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_SEARCH_ROWS,
    }).data.map((cells, rowIndex) => {
      const headerCells = cells.filter(
        (cell) => isFilled(cell) && cell.length <= MAX_HEADER_LENGTH,
      );
      const knownTitleCount = new Set(headerCells.map(toTitle).filter(isKnownTitle)).size;
      return {
        delimiter,
        rowIndex,
        cells,
        knownTitleCount,
        filledCount: cells.filter(isFilled).length,
      };
    }),
  );
  const [knownLayout] = layouts
    .filter(({ knownTitleCount }) => knownTitleCount > 0)
    .sort(
      (first, second) =>
        second.knownTitleCount - first.knownTitleCount || second.filledCount - first.filledCount,
    );
  if (knownLayout && (knownLayout.knownTitleCount > 1 || knownLayout.rowIndex === 0))
    return knownLayout;
  const maxFilledCount = Math.max(2, ...layouts.map(({ filledCount }) => filledCount));
  return layouts
    .filter(({ filledCount }) => filledCount > Math.max(1, maxFilledCount / 2))
    .sort(
      (first, second) => first.rowIndex - second.rowIndex || second.filledCount - first.filledCount,
    )[0];
}

/** Papa recognizes a quote only directly after the delimiter, so `a, "b, c"` needs ', '. */
function getFullDelimiter(text: string, { delimiter, cells }: Layout): string {
  const isSpaced = cells.length > 1 && cells.slice(1).every((cell) => cell.startsWith(' '));
  return isSpaced && text.includes(`${delimiter} "`) ? `${delimiter} ` : delimiter;
}

function cleanCell(cell: string, delimiter: string): string {
  const text = unescapeFormula(cell.trim());
  // Spreadsheets use semicolons where the comma is the decimal mark.
  return delimiter === ';' && DECIMAL_COMMA_PATTERN.test(text) ? text.replace(',', '.') : text;
}

function isDataRow(cells: readonly string[]): boolean {
  return cells.some((cell) => parseQuantity(cell)?.unit === '' || parseDate(cell) !== null);
}

function isUnitsRow(cells: readonly string[]): boolean {
  return cells.some(Boolean) && cells.every((cell) => UNIT_CELL_PATTERN.test(cell));
}

/** Returns null when `rawText` has no row that could be a header. */
export function parseTable(rawText: string, isKnownTitle: TitlePredicate): Table | null {
  const text = cleanText(rawText);
  const layout = findLayout(text, isKnownTitle);
  if (!layout) return null;
  if (layout.cells.length > MAX_COLUMN_COUNT) {
    throw new ImportError(
      `A spreadsheet can have up to ${formatCount(MAX_COLUMN_COUNT, 'column')}.`,
    );
  }
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: getFullDelimiter(text, layout),
    newline: '\n',
  });
  const allRows = data.map((cells) => cells.map((cell) => cleanCell(cell, layout.delimiter)));

  const firstCells = allRows[layout.rowIndex] ?? [];
  const hasHeader = layout.knownTitleCount > 1 || !isDataRow(firstCells);
  let dataIndex = layout.rowIndex + (hasHeader ? 1 : 0);
  const unitCells = isUnitsRow(allRows[dataIndex] ?? []) ? (allRows[dataIndex++] ?? []) : [];
  const columns = firstCells.map((cell, index) => {
    const unit = unitCells[index]?.replace(/[()[\]]|^-$/g, '');
    const name =
      (hasHeader && truncateText(toSingleLine(cell), MAX_HEADER_LENGTH)) || `Column ${index + 1}`;
    const header = joinParts([name, unit ? `(${unit})` : ''], ' ');
    return { index, header, title: toTitle(header) };
  });

  const report = new ImportReport({});
  const misquotedIndexes = new Set(
    errors.filter(({ type }) => type === 'Quotes').map(({ row }) => row),
  );
  const rows: TableRow[] = [];
  allRows.forEach((cells, index) => {
    const isHeaderRepeat =
      hasHeader && cells.every((cell, cellIndex) => cell === firstCells[cellIndex]);
    if (index < dataIndex || isHeaderRepeat || !cells.some(Boolean)) return;
    const position = `Row ${index + 1}`;
    if (misquotedIndexes.has(index)) {
      report.addNotice(
        'skippedRecord',
        position,
        'A quotation mark isn’t closed, so this row and any that it runs into can’t be read.',
      );
    } else if (cells.slice(columns.length).some(Boolean)) {
      report.addNotice('skippedRecord', position, 'It has more cells than there are columns.');
    } else {
      rows.push({ position, cells });
    }
  });
  return { columns, rows, notices: report.notices };
}
