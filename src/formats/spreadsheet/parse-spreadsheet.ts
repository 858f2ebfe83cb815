import { createUnknownFormatError } from '../external/import-error';
import { assertRecordCountAllowed } from '../external/import-limits';
import type { PreviewBuilder } from '../external/import-types';
import { findReadingColumns, isReadingTitle } from '../readings/reading-columns';
import { createReadingsPreviewBuilder } from '../readings/readings-table';
import { createBatchesPreviewBuilder } from './batches-table';
import { findExportMapping, guessMapping } from './guess-mapping';
import { isBatchTitle } from './header-patterns';
import { parseTable } from './parse-table';

/** Reads delimited text as a hydrometer log or as a spreadsheet of batches. */
export function parseSpreadsheet(text: string): PreviewBuilder {
  const table = parseTable(text, (title) => isBatchTitle(title) || isReadingTitle(title));
  if (!table) throw createUnknownFormatError();
  const readingColumns = findReadingColumns(table);
  if (readingColumns) return createReadingsPreviewBuilder(table, readingColumns);

  const exportMapping = findExportMapping(table);
  const mapping = exportMapping ?? guessMapping(table);
  // Any prose with commas has a column that could be a name, so a name alone proves nothing.
  const hasBatchColumn =
    table.columns.some(({ title }) => isBatchTitle(title)) ||
    mapping.some((field) => field !== 'name' && field !== 'observations');
  if (!hasBatchColumn) throw createUnknownFormatError();
  assertRecordCountAllowed(table.rows.length);
  return createBatchesPreviewBuilder(table, mapping, exportMapping !== null);
}
