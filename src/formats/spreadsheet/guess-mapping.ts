import { calculateMean } from '@/domain/decimal';
import { normalizeGravity } from '@/domain/gravity';
import { MAX_NAME_LENGTH } from '@/domain/limits';

import { parseDate } from '../external/parse-date';
import { parseQuantity } from '../external/parse-quantity';
import { findBuiltInStyleName, parseMethod, parseStatus, toWords } from '../external/vocabulary';
import { type BatchField, type ColumnMapping, isRepeatableField } from './batch-fields';
import { parseRating, parseVolumeUnit } from './cell-units';
import { EXPORT_COLUMNS } from './export-columns';
import { getHeaderRank, HEADER_PATTERNS, isEstimateHeader } from './header-patterns';
import { getSampleValues, type Table, type TableColumn } from './table';

type CellTest = (cell: string) => unknown;

interface SampledColumn extends TableColumn {
  values: string[];
}

const isNumber: CellTest = parseQuantity;
const isText: CellTest = (cell) => parseQuantity(cell)?.unit !== '' && !parseDate(cell);
const isName: CellTest = (cell) =>
  isText(cell) && cell.length <= MAX_NAME_LENGTH && !cell.includes('\n');
const isGravity: CellTest = (cell) =>
  /\d\d\d/.test(cell) && normalizeGravity(parseQuantity(cell)?.value ?? 0);

/** Fields compete for a column in this order: 'Type' is a method before it is a style. */
const CELL_TESTS: Partial<Record<BatchField, CellTest>> = {
  method: parseMethod,
  status: parseStatus,
  brewDate: parseDate,
  dryHopDate: parseDate,
  transferDate: parseDate,
  bottleDate: parseDate,
  kegDate: parseDate,
  readyDate: parseDate,
  name: isText,
  recipeName: isName,
  style: isText,
  batchSize: isNumber,
  sizeUnit: parseVolumeUnit,
  og: isNumber,
  fg: isNumber,
  abvManual: isNumber,
  abv: isNumber,
  ibu: isNumber,
  color: isNumber,
  yeast: Boolean,
  expectedAttenuation: isNumber,
  rating: parseRating,
  tags: Boolean,
  // Anyone's "Batch ID" can be 1, 2, 3; only a UUID is unique across files.
  batchId: (cell) => /^[\da-f]{8}-[\da-f-]{27}$/i.test(cell),
};

/** A header that qualifies a gravity in an unknown way may not be the measured OG or FG. */
const QUALIFIED_GRAVITY_PATTERN = /boil|mash|run|sparge|current|\b(og|fg)\b/;

/** Returns the share of values that pass `test`, or `emptyShare` for an empty column. */
function getPassingShare({ values }: SampledColumn, test: CellTest, emptyShare: number): number {
  return values.length === 0 ? emptyShare : values.filter(test).length / values.length;
}

/** Content outranks the header: a free-text "Original Gravity" loses to a numeric "OG". */
function findColumnByHeader(
  columns: readonly SampledColumn[],
  field: BatchField,
  test: CellTest,
): SampledColumn | undefined {
  return (
    columns
      .map((column) => ({ column, rank: getHeaderRank(field, column.title) }))
      .filter(({ rank }) => rank !== -1)
      .map(({ column, rank }) => ({
        column,
        rank,
        share: getPassingShare(column, test, Number.MIN_VALUE),
      }))
      // The best header for a name is trusted, because a beer can be called "1664".
      .filter(({ rank, share }) => share > 0 || (field === 'name' && rank === 0))
      .sort(
        (first, second) =>
          Math.round(second.share) - Math.round(first.share) ||
          first.rank - second.rank ||
          second.share - first.share,
      )[0]?.column
  );
}

/** Returns [OG, FG] when exactly two columns hold gravities that could be those. */
function findGravityPair(columns: readonly SampledColumn[]): SampledColumn[] {
  const getMean = ({ values }: SampledColumn): number =>
    calculateMean(
      values.flatMap((cell) => normalizeGravity(parseQuantity(cell)?.value ?? 0) ?? []),
    ) ?? 0;
  const gravityColumns = columns.filter(
    (column) =>
      getPassingShare(column, isGravity, 0) > 0.5 && !QUALIFIED_GRAVITY_PATTERN.test(column.title),
  );
  return gravityColumns.length === 2
    ? gravityColumns.sort((first, second) => getMean(second) - getMean(first))
    : [];
}

/** Whether `column` numbers the batches, as a "Batch" column of '#12' or 'B012' does. */
function isBatchNumberColumn(column: SampledColumn): boolean {
  const isBatchNumber: CellTest = (cell) => /^(\w+ )?\S*\d\S*$/.test(cell);
  return /^(batch|sud)$/.test(column.title) && getPassingShare(column, isBatchNumber, 0) > 0.5;
}

/** Returns the mapping of a CSV that this app exported, or null for any other table. */
export function findExportMapping({ columns }: Table): ColumnMapping | null {
  const fieldsByHeader = new Map(
    EXPORT_COLUMNS.map(({ header, field }) => [toWords(header), field]),
  );
  const mapping = columns.map(
    ({ header }) => fieldsByHeader.get(toWords(header)) ?? 'observations',
  );
  return mapping.includes('batchSize') && mapping.includes('abvManual') ? mapping : null;
}

/** Guesses by header first, then by content alone. Every other column becomes observations. */
export function guessMapping(table: Table): ColumnMapping {
  const mapping: BatchField[] = table.columns.map(() => 'observations');
  let freeColumns = table.columns.map((column) => ({
    ...column,
    values: getSampleValues(table, column),
  }));

  function assign(field: BatchField, column: SampledColumn | undefined): void {
    if (!column) return;
    mapping[column.index] = field;
    freeColumns = freeColumns.filter((other) => other !== column);
  }
  function assignByContent(field: BatchField, test: CellTest, titlePattern = /(?:)/): void {
    if (mapping.includes(field)) return;
    assign(
      field,
      freeColumns.find(
        (column) => titlePattern.test(column.title) && getPassingShare(column, test, 0) > 0.5,
      ),
    );
  }

  for (const column of freeColumns) {
    if (isEstimateHeader(column.header)) assign('recipe', column);
  }
  if (findColumnByHeader(freeColumns, 'recipeName', isName)) {
    assign('observations', freeColumns.find(isBatchNumberColumn));
  }
  for (const [field, test] of Object.entries(CELL_TESTS) as [BatchField, CellTest][]) {
    assign(field, findColumnByHeader(freeColumns, field, test));
  }
  for (const field of (Object.keys(HEADER_PATTERNS) as BatchField[]).filter(isRepeatableField)) {
    for (const column of freeColumns) {
      if (getHeaderRank(field, column.title) !== -1) assign(field, column);
    }
  }

  if (!mapping.includes('name') && mapping.includes('recipeName'))
    mapping[mapping.indexOf('recipeName')] = 'name';
  assignByContent('method', parseMethod, /^(?!.*(name|note|comment|kit))/);
  assignByContent('status', parseStatus, /^(?!.*(name|note|comment))/);
  assignByContent('name', isName);
  assignByContent('style', findBuiltInStyleName);
  if (!mapping.some((field) => field.endsWith('Date'))) {
    assignByContent('brewDate', (cell) => !parseQuantity(cell) && parseDate(cell));
  }
  if (!mapping.includes('og') && !mapping.includes('fg')) {
    const [ogColumn, fgColumn] = findGravityPair(freeColumns);
    assign('og', ogColumn);
    assign('fg', fgColumn);
  }
  return mapping;
}
