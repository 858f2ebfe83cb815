import { calculateMedian } from '@/domain/decimal';
import { normalizeGravity } from '@/domain/gravity';
import type { ColorUnit, Settings } from '@/domain/settings';
import { getSizeUnit } from '@/domain/units';

import type { ImportReport } from '../external/import-report';
import { parseQuantity } from '../external/parse-quantity';
import type { BatchField } from './batch-fields';
import {
  type GravityScale,
  parseColorUnit,
  parseGravityScale,
  parseRating,
  parseRatingScale,
  parseVolumeUnit,
  type VolumeUnit,
} from './cell-units';
import { getCell, getSampleNumbers, getSampleValues, type Table, type TableColumn } from './table';

/** The column of each single-valued field. */
export type FieldColumns = Partial<Record<BatchField, TableColumn>>;

/** The units of the cells that name none. */
export interface ColumnUnits {
  og: GravityScale;
  fg: GravityScale;
  size: VolumeUnit;
  color: ColorUnit;
  ratingScale: number;
}

const RATING_SCALES = [5, 10, 50, 100];
/** Wort above 30 °P is rare, and so is wort below 30 gravity points. */
const MAX_LIKELY_PLATO = 30;

function describeColumn({ header }: TableColumn, exampleValue: number | undefined): string {
  return `The column “${header}” doesn’t say. One of its values is ${exampleValue}.`;
}

/** An FG of 1.1 is valid in SG and in Plato, so OG decides for both columns where it exists. */
function resolveGravityScale(
  table: Table,
  column: TableColumn | undefined,
  report: ImportReport,
): GravityScale {
  if (!column) return 'sg';
  const headerScale = parseGravityScale(column.header);
  if (headerScale) return headerScale;
  const numbers = getSampleNumbers(table, column);
  const otherNumbers = numbers.filter((value) => normalizeGravity(value) === null);
  const median = calculateMedian(otherNumbers);
  if (median === null || otherNumbers.length <= numbers.length / 2) return 'sg';
  return report.askQuestion(
    {
      id: 'gravityUnit',
      prompt: 'Which unit are the gravities in?',
      detail: describeColumn(column, otherNumbers[0]),
      options: [
        { value: 'plato', label: 'Degrees Plato' },
        { value: 'points', label: 'Points: 48 means 1.048' },
      ],
    },
    median > MAX_LIKELY_PLATO ? 'points' : 'plato',
  );
}

function resolveSizeUnit(
  table: Table,
  columns: FieldColumns,
  settings: Settings,
  report: ImportReport,
): VolumeUnit {
  const column = columns.batchSize;
  const headerUnit = column && parseVolumeUnit(column.header);
  if (headerUnit) return headerUnit;
  const brewerUnit = getSizeUnit(settings.units);
  const unitlessRow = table.rows.find(
    (row) =>
      parseQuantity(getCell(row, column))?.unit === '' &&
      !parseVolumeUnit(getCell(row, columns.sizeUnit)),
  );
  if (!column || !unitlessRow) return { sizeUnit: brewerUnit, factor: 1 };

  const otherCellUnit = getSampleValues(table, column)
    .map((cell) => parseVolumeUnit(parseQuantity(cell)?.unit ?? ''))
    .find(Boolean);
  const sizeUnit = report.askQuestion(
    {
      id: 'sizeUnit',
      prompt: 'Which unit are the batch sizes in?',
      detail: describeColumn(column, parseQuantity(getCell(unitlessRow, column))?.value),
      options: [
        { value: 'L', label: 'Litres' },
        { value: 'gal', label: 'US gallons' },
      ],
    },
    otherCellUnit?.sizeUnit ?? brewerUnit,
  );
  return { sizeUnit, factor: 1 };
}

function resolveColorUnit(
  table: Table,
  column: TableColumn | undefined,
  settings: Settings,
  report: ImportReport,
): ColorUnit {
  if (!column) return settings.colorUnit;
  const headerUnit = parseColorUnit(column.header);
  const [exampleValue] = getSampleNumbers(table, column);
  if (headerUnit || exampleValue === undefined) return headerUnit ?? settings.colorUnit;
  return report.askQuestion(
    {
      id: 'colorUnit',
      prompt: 'Which unit are the colours in?',
      detail: describeColumn(column, exampleValue),
      options: [
        { value: 'srm', label: 'SRM' },
        { value: 'ebc', label: 'EBC' },
      ],
    },
    settings.colorUnit,
  );
}

function resolveRatingScale(
  table: Table,
  column: TableColumn | undefined,
  report: ImportReport,
): number {
  if (!column) return 5;
  const headerScale = parseRatingScale(column.header);
  if (headerScale) return headerScale;
  const maxValue = table.rows.reduce((max, row) => {
    const rating = parseRating(getCell(row, column));
    return rating?.scale === null ? Math.max(max, rating.value) : max;
  }, 0);
  if (maxValue <= 5) return 5;
  const answer = report.askQuestion(
    {
      id: 'ratingScale',
      prompt: 'What are the ratings out of?',
      detail: describeColumn(column, maxValue),
      options: RATING_SCALES.map((scale) => ({ value: String(scale), label: `Out of ${scale}` })),
    },
    String(RATING_SCALES.find((scale) => scale >= maxValue) ?? 100),
  );
  return Number(answer);
}

/** Reads each unit from the header, else from the values, and asks where those do not settle it. */
export function resolveColumnUnits(
  table: Table,
  columns: FieldColumns,
  settings: Settings,
  report: ImportReport,
): ColumnUnits {
  const og = resolveGravityScale(table, columns.og ?? columns.fg, report);
  return {
    og,
    fg: parseGravityScale(columns.fg?.header ?? '') ?? og,
    size: resolveSizeUnit(table, columns, settings, report),
    color: resolveColorUnit(table, columns.color, settings, report),
    ratingScale: resolveRatingScale(table, columns.rating, report),
  };
}
