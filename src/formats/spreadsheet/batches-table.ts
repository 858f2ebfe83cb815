import { idSchema } from '@/domain/batch';
import { type Checkpoint, createCheckpoint, mapWithCheckpoint } from '@/domain/checkpoint';

import { buildBatches } from '../external/build-batches';
import { toSingleLine, truncateText } from '../external/clean-text';
import { createDateResolver } from '../external/date-order';
import { createKeyNumberer, hashRecord } from '../external/import-key';
import { ImportReport } from '../external/import-report';
import type { ImportContext, PreviewBuilder } from '../external/import-types';
import { parseDate, type ParsedDate } from '../external/parse-date';
import { parseQuantity } from '../external/parse-quantity';
import type { BatchField, ColumnMapping } from './batch-fields';
import { type FieldColumns, resolveColumnUnits } from './column-units';
import {
  formatHeaderLabel,
  MILESTONE_FIELDS,
  readBatchRow,
  type RowFormat,
  type TextColumn,
} from './read-batch-row';
import { getCell, getSampleValues, type Table, type TableRow } from './table';

const DATE_FIELDS = ['brewDate', ...MILESTONE_FIELDS.map(([field]) => field)] as const;
/** Matches 'Total', 'Total litres' and 'Total: 12', but not a beer called 'Total Eclipse'. */
const SUMMARY_ROW_PATTERN =
  /^((grand |sub)?totals?|sum|averages?|avg|mean|summe|gesamt|durchschnitt|mittelwert|totaal|gemiddelde?|totaux|moyenne)( (lit(re|er)s|gallons|volume|batches|brewed|abv)| ?[/&] ?av\w+)?( ?:.*)?$/i;
const YEAR_PATTERN = /^20\d\d$/;
/** Columns whose header would add nothing to their text. */
const PLAIN_TEXT_TITLE_PATTERN = /^(notes?|comments?|observations?|remarks|recipe|tasting notes?)$/;
const PREVIEW_SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 40;
/** Units that a cell's number format can add or remove. */
const FORMAT_UNIT_PATTERN = /^(%|l|gal|sg|ibu|srm|ebc)?$/;

/** Sorted cells and plain numbers keep the hash equal when the file is saved in another way. */
function hashRow({ cells }: TableRow): string {
  const values = cells.filter(Boolean).map((cell) => {
    const quantity = parseQuantity(cell);
    return quantity && FORMAT_UNIT_PATTERN.test(quantity.unit) ? String(quantity.value) : cell;
  });
  return `csv:${hashRecord(values.sort().join('\n'))}`;
}

/** Returns why `row` is not a batch, or null when it can be one. */
function findSkipReason({ cells }: TableRow): string | null {
  const [firstCell = '', ...otherCells] = cells.filter(Boolean);
  if (SUMMARY_ROW_PATTERN.test(firstCell)) return 'It is a total, not a batch.';
  const isYearHeading = YEAR_PATTERN.test(firstCell) && otherCells.length === 0;
  return isYearHeading ? 'It is a heading, not a batch.' : null;
}

function createCachedDateParser(): (cell: string) => ParsedDate | null {
  const cache = new Map<string, ParsedDate | null>();
  return (cell) => {
    if (!cache.has(cell)) cache.set(cell, parseDate(cell));
    return cache.get(cell) ?? null;
  };
}

function getTextColumns(
  { columns }: Table,
  mapping: ColumnMapping,
  field: BatchField,
): TextColumn[] {
  return columns
    .filter(({ index }) => mapping[index] === field)
    .map((column) => ({
      column,
      prefix: PLAIN_TEXT_TITLE_PATTERN.test(column.title)
        ? ''
        : `${formatHeaderLabel(column.header)}: `,
    }))
    .sort((first, second) => Number(first.prefix !== '') - Number(second.prefix !== ''));
}

/** `isOwnExport` is true for a CSV that this app wrote. */
export async function createBatchesPreviewBuilder(
  table: Table,
  guessedMapping: ColumnMapping,
  isOwnExport: boolean,
  parseCheckpoint: Checkpoint,
): Promise<PreviewBuilder> {
  const parseCachedDate = createCachedDateParser();
  const rowHashes = await mapWithCheckpoint(table.rows, parseCheckpoint, hashRow);
  const previewColumns = table.columns.map((column) => ({
    header: column.header,
    sampleValues: [...new Set(getSampleValues(table, column))]
      .slice(0, PREVIEW_SAMPLE_COUNT)
      .map((value) => truncateText(toSingleLine(value), MAX_SAMPLE_LENGTH)),
  }));

  async function createRowFormat(
    mapping: ColumnMapping,
    { settings }: ImportContext,
    report: ImportReport,
    checkpoint: Checkpoint,
  ): Promise<RowFormat> {
    const columns: FieldColumns = Object.fromEntries(
      table.columns.map((column) => [mapping[column.index], column]),
    );
    const dateCells = DATE_FIELDS.filter((field) => columns[field]).flatMap((field) =>
      table.rows.map((row) => getCell(row, columns[field])),
    );
    const parsedDates = await mapWithCheckpoint(
      [...new Set(dateCells)],
      checkpoint,
      parseCachedDate,
    );
    return {
      columns,
      isOwnExport,
      parseDate: parseCachedDate,
      resolveDate: createDateResolver(parsedDates, report),
      units: resolveColumnUnits(table, columns, settings, report),
      textColumns: {
        recipe: getTextColumns(table, mapping, 'recipe'),
        observations: getTextColumns(table, mapping, 'observations'),
        tastingNotes: getTextColumns(table, mapping, 'tastingNotes'),
      },
    };
  }

  return async (choices, context, signal) => {
    const checkpoint = createCheckpoint(signal);
    const report = new ImportReport(choices.answers, table.notices);
    const mapping = choices.columnMapping ?? guessedMapping;
    const format = await createRowFormat(mapping, context, report, checkpoint);
    const numberKey = createKeyNumberer();
    const sources = await mapWithCheckpoint(table.rows, checkpoint, (row, index) => {
      const batchId = getCell(row, format.columns.batchId);
      const skipReason = batchId === '' ? findSkipReason(row) : null;
      if (skipReason) {
        report.addNotice('skippedRecord', row.position, skipReason);
        return [];
      }
      const importKey = numberKey(idSchema.allows(batchId) ? batchId : (rowHashes[index] ?? ''));
      return [readBatchRow(row, importKey, format, context)];
    });
    const batches = await buildBatches(sources.flat(), context, report, checkpoint);
    const { questions, notices } = report;
    return {
      kind: 'batches',
      formatLabel: 'Spreadsheet',
      batches,
      table: { columns: previewColumns, mapping },
      questions,
      notices,
    };
  };
}
