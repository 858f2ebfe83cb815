import { type Checkpoint, createCheckpoint, mapWithCheckpoint } from '@/domain/checkpoint';
import { calculateMedian } from '@/domain/decimal';
import { formatCount } from '@/domain/format-figures';
import { convertPlatoToGravity } from '@/domain/gravity';
import { capitalize } from '@/domain/text';
import { convertFahrenheitToCelsius } from '@/domain/units';

import { joinParts, truncateText } from '../external/clean-text';
import { ImportReport } from '../external/import-report';
import type { PreviewBuilder } from '../external/import-types';
import { parseDate } from '../external/parse-date';
import { parseQuantity } from '../external/parse-quantity';
import { matchPatterns, type PatternList } from '../external/vocabulary';
import { parseGravityScale } from '../spreadsheet/cell-units';
import {
  getCell,
  getSampleNumbers,
  getSampleValues,
  getValueCell,
  type Table,
  type TableColumn,
} from '../spreadsheet/table';
import { buildReadingsPreview } from './build-readings-preview';
import type { ReadingColumns } from './reading-columns';

type TemperatureUnit = 'celsius' | 'fahrenheit';

const TEMPERATURE_UNIT_PATTERNS: PatternList<TemperatureUnit> = [
  ['celsius', /\b(c|celsius)\b/],
  ['fahrenheit', /\b(f|fahrenheit)\b/],
];
/** Between these medians a log is either a warm ferment in Celsius or a lager in Fahrenheit. */
const MAX_CERTAIN_CELSIUS = 30;
const MIN_CERTAIN_FAHRENHEIT = 45;
/** A gravity in this range is neither SG nor SG × 1000. */
const MIN_CERTAIN_PLATO = 1.5;
const MAX_CERTAIN_PLATO = 30;
/** Spread over the whole log, which can start or end with the hydrometer out of the wort. */
const PLATO_SAMPLE_COUNT = 50;
const MAX_SERIES_COUNT = 12;
const ALL_SERIES = '*';

function resolveTemperatureUnit(
  table: Table,
  column: TableColumn,
  report: ImportReport,
): TemperatureUnit {
  const [firstValue = ''] = getSampleValues(table, column);
  const statedUnit = matchPatterns(
    TEMPERATURE_UNIT_PATTERNS,
    `${column.header} ${parseQuantity(firstValue)?.unit ?? ''}`,
  );
  if (statedUnit) return statedUnit;
  const median = calculateMedian(getSampleNumbers(table, column)) ?? 0;
  if (median <= MAX_CERTAIN_CELSIUS) return 'celsius';
  if (median >= MIN_CERTAIN_FAHRENHEIT) return 'fahrenheit';
  const question = {
    id: 'temperatureUnit',
    prompt: 'Which unit are the temperatures in?',
    detail: `The file doesn’t say. A typical value is ${Math.round(median)}.`,
    options: [
      { value: 'celsius', label: 'Celsius' },
      { value: 'fahrenheit', label: 'Fahrenheit' },
    ],
  } as const;
  return report.askQuestion(question, null) ?? 'celsius';
}

/** An iSpindel calls its column "Gravity" in either unit, and 1.1 is valid in both. */
function isPlatoColumn(table: Table, column: TableColumn): boolean {
  if (/plato|°\s?p\b/i.test(column.header)) return true;
  if (parseGravityScale(column.header) === 'brix') return false;
  const sampleStep = Math.ceil(table.rows.length / PLATO_SAMPLE_COUNT);
  const rows = table.rows.filter((_, index) => index % sampleStep === 0);
  const median = calculateMedian(getSampleNumbers({ ...table, rows }, column)) ?? 0;
  return median >= MIN_CERTAIN_PLATO && median <= MAX_CERTAIN_PLATO;
}

/** 'RED', 'Red' and 'red.' name the same hydrometer. */
function formatSeriesName(cell: string): string {
  return capitalize(cell.normalize('NFKC').toLowerCase().replace(/\.$/, ''));
}

/** Returns null when the log holds one series, or when the brewer wants all of them. */
function askSeries(seriesNames: readonly string[], report: ImportReport): string | null {
  if (seriesNames.length < 2 || seriesNames.length > MAX_SERIES_COUNT) return null;
  const answer = report.askQuestion(
    {
      id: 'series',
      prompt: 'Which readings belong to this batch?',
      detail: 'The log names more than one hydrometer or beer.',
      options: [
        ...seriesNames.map((name) => ({ value: name, label: truncateText(name, 60) })),
        { value: ALL_SERIES, label: 'All of them' },
      ],
    },
    null,
  );
  return answer === ALL_SERIES ? null : answer;
}

export async function createReadingsPreviewBuilder(
  table: Table,
  columns: ReadingColumns,
  parseCheckpoint: Checkpoint,
): Promise<PreviewBuilder> {
  const isPlato = isPlatoColumn(table, columns.gravity);
  const isUtc = /\butc\b/i.test(columns.time.header);
  const rows = await mapWithCheckpoint(table.rows, parseCheckpoint, (row) => {
    const gravityText = getValueCell(row, columns.gravity);
    const gravity = parseQuantity(gravityText)?.value ?? null;
    const timeText = joinParts([getCell(row, columns.time), getCell(row, columns.timeOfDay)], ' ');
    const time = parseDate(timeText);
    return {
      position: row.position,
      seriesName: joinParts(
        columns.series.map((column) => formatSeriesName(getCell(row, column))),
        ' · ',
      ),
      time: isUtc && time?.time ? { ...time, utcOffset: time.utcOffset ?? 'Z' } : time,
      gravityText,
      gravity: isPlato && gravity !== null ? convertPlatoToGravity(gravity) : gravity,
      temperature: parseQuantity(getCell(row, columns.temperature))?.value ?? null,
      note: getCell(row, columns.note),
    };
  });
  const seriesNames = [...new Set(rows.map(({ seriesName }) => seriesName))].filter(Boolean);

  return async (choices, _context, signal) => {
    const checkpoint = createCheckpoint(signal);
    const report = new ImportReport(choices.answers, table.notices);
    const seriesName = askSeries(seriesNames, report);
    const seriesRows =
      seriesName === null ? rows : rows.filter((row) => row.seriesName === seriesName);
    const otherCount = rows.length - seriesRows.length;
    if (otherCount > 0) {
      report.addNotice(
        'skippedRecord',
        formatCount(otherCount, 'row'),
        'From another hydrometer or beer.',
        otherCount,
      );
    }

    const isFahrenheit =
      columns.temperature &&
      resolveTemperatureUnit(table, columns.temperature, report) === 'fahrenheit';
    const sources = await mapWithCheckpoint(seriesRows, checkpoint, (row) => ({
      ...row,
      temperatureCelsius:
        isFahrenheit && row.temperature !== null
          ? convertFahrenheitToCelsius(row.temperature)
          : row.temperature,
    }));
    return buildReadingsPreview(sources, report, checkpoint);
  };
}
