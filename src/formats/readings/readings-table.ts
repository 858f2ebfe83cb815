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

export function createReadingsPreviewBuilder(
  table: Table,
  columns: ReadingColumns,
): PreviewBuilder {
  const isPlato = /plato|°\s?p\b/i.test(columns.gravity.header);
  const rows = table.rows.map((row) => {
    const gravityText = getValueCell(row, columns.gravity);
    const gravity = parseQuantity(gravityText)?.value ?? null;
    const timeText = joinParts([getCell(row, columns.time), getCell(row, columns.timeOfDay)], ' ');
    return {
      position: row.position,
      seriesName: joinParts(
        columns.series.map((column) => formatSeriesName(getCell(row, column))),
        ' · ',
      ),
      time: parseDate(timeText),
      gravityText,
      gravity: isPlato && gravity !== null ? convertPlatoToGravity(gravity) : gravity,
      temperature: parseQuantity(getCell(row, columns.temperature))?.value ?? null,
      note: getCell(row, columns.note),
    };
  });
  const seriesNames = [...new Set(rows.map(({ seriesName }) => seriesName))].filter(Boolean);

  return (choices) => {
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
    const sources = seriesRows.map((row) => ({
      ...row,
      temperatureCelsius:
        isFahrenheit && row.temperature !== null
          ? convertFahrenheitToCelsius(row.temperature)
          : row.temperature,
    }));
    return buildReadingsPreview(sources, report);
  };
}
