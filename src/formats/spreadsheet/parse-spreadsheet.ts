import type { Checkpoint } from '@/domain/checkpoint';

import { createUnknownFormatError, ImportError } from '../external/import-error';
import { assertRecordCountAllowed } from '../external/import-limits';
import type { PreviewBuilder } from '../external/import-types';
import { findReadingColumns, isReadingTitle } from '../readings/reading-columns';
import { createReadingsPreviewBuilder } from '../readings/readings-table';
import { createBatchesPreviewBuilder } from './batches-table';
import { findExportMapping, guessMapping } from './guess-mapping';
import { isBatchTitle } from './header-patterns';
import { parseTable } from './parse-table';
import { getCell, type Table, toTitle } from './table';

const MIN_TRANSPOSED_TITLE_COUNT = 3;
const MAX_TRANSPOSED_ROW_COUNT = 100;

/** Throws when the headers run down the first column, which would import 'OG' as a batch. */
function assertNotTransposed({ columns, rows }: Table): void {
  if (columns.filter(({ title }) => isBatchTitle(title)).length > 1) return;
  const titles = rows
    .slice(0, MAX_TRANSPOSED_ROW_COUNT)
    .map((row) => toTitle(getCell(row, columns[0])));
  if (new Set(titles.filter(isBatchTitle)).size < MIN_TRANSPOSED_TITLE_COUNT) return;
  throw new ImportError(
    'The app needs one row for each batch. Copy the sheet, paste it with Transpose, and save that as CSV.',
    'This sheet has a column for each batch',
  );
}

/** Reads delimited text as a hydrometer log or as a spreadsheet of batches. */
export async function parseSpreadsheet(
  text: string,
  checkpoint: Checkpoint,
): Promise<PreviewBuilder> {
  const isKnownTitle = (title: string): boolean => isBatchTitle(title) || isReadingTitle(title);
  const table = await parseTable(text, isKnownTitle, checkpoint);
  if (!table) throw createUnknownFormatError();
  const readingColumns = findReadingColumns(table);
  if (readingColumns) return createReadingsPreviewBuilder(table, readingColumns, checkpoint);

  assertNotTransposed(table);
  const exportMapping = findExportMapping(table);
  const mapping = exportMapping ?? guessMapping(table);
  // Any prose with commas has a column that could be a name, so a name alone proves nothing.
  const hasBatchColumn =
    table.columns.some(({ title }) => isBatchTitle(title)) ||
    mapping.some((field) => field !== 'name' && field !== 'observations');
  if (!hasBatchColumn) throw createUnknownFormatError();
  assertRecordCountAllowed(table.rows.length);
  return createBatchesPreviewBuilder(table, mapping, exportMapping !== null, checkpoint);
}
