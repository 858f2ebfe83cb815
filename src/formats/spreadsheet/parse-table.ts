import Papa from 'papaparse';

import { type Checkpoint, mapWithCheckpoint } from '@/domain/checkpoint';
import { formatCount } from '@/domain/format-figures';

import { cleanText } from '../external/clean-text';
import { ImportError } from '../external/import-error';
import { ImportReport } from '../external/import-report';
import { parseDate } from '../external/parse-date';
import { parseQuantity } from '../external/parse-quantity';
import { unescapeFormula } from './cell-escaping';
import { createNumberedHeader, MAX_HEADER_LENGTH, readHeader } from './read-header';
import { type Table, type TableRow, toTitle } from './table';

type TitlePredicate = (title: string) => boolean;

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_SEARCH_ROWS = 30;
const MAX_HEADER_SEARCH_LENGTH = 100_000;
const MAX_COLUMN_COUNT = 1024;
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

/** Resolves to null when `rawText` has no row that could be a header. */
export async function parseTable(
  rawText: string,
  isKnownTitle: TitlePredicate,
  checkpoint: Checkpoint,
): Promise<Table | null> {
  const text = cleanText(rawText);
  const layout = findLayout(text, isKnownTitle);
  if (!layout) return null;
  if (layout.cells.length > MAX_COLUMN_COUNT) {
    throw new ImportError(
      `A spreadsheet can have up to ${formatCount(MAX_COLUMN_COUNT, 'column')}.`,
    );
  }
  await checkpoint();
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: getFullDelimiter(text, layout),
    newline: '\n',
  });
  const allRows = await mapWithCheckpoint(data, checkpoint, (cells) =>
    cells.map((cell) => cleanCell(cell, layout.delimiter)),
  );

  const firstCells = allRows[layout.rowIndex] ?? [];
  const hasHeader = layout.knownTitleCount > 1 || !isDataRow(firstCells);
  const { columns, dataIndex } = hasHeader
    ? readHeader(allRows, layout.rowIndex)
    : createNumberedHeader(allRows, layout.rowIndex);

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
