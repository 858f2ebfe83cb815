import { temperatureCelsiusSchema } from '@/domain/batch';
import { isLocalDateTime, type LocalDateTime, toLocalDateTime } from '@/domain/calendar-date';
import type { Checkpoint } from '@/domain/checkpoint';
import { formatCount } from '@/domain/format-figures';
import { normalizeGravity } from '@/domain/gravity';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { compareStrings } from '@/domain/text';

import { quoteValue } from '../external/clean-text';
import { createDateResolver, type DateResolver } from '../external/date-order';
import type { ImportReport } from '../external/import-report';
import {
  type ImportedReading,
  PLACEHOLDER_ID,
  type ReadingsPreview,
} from '../external/import-types';
import { type ParsedDate, toInstant } from '../external/parse-date';
import { roundOptional } from '../external/source-batch';
import { getReadingKey } from './select-readings';

/** One row of a hydrometer log, before validation. */
export interface SourceReading {
  position: string;
  time: ParsedDate | null;
  /** '' when the row has no gravity. */
  gravityText: string;
  /** SG or SG × 1000. Null when `gravityText` is not a number. */
  gravity: number | null;
  temperatureCelsius: number | null;
  note: string;
}

const NOON = '12:00:00';

function resolveTime(time: ParsedDate, resolveDate: DateResolver): LocalDateTime | null {
  const date = resolveDate(time);
  if (date === null) return null;
  const instant = time.utcOffset === null ? null : toInstant(time, date);
  const takenAt = instant ? toLocalDateTime(instant) : `${date}T${time.time ?? NOON}`;
  return isLocalDateTime(takenAt) ? takenAt : null;
}

function validateTemperature(
  { position, temperatureCelsius }: SourceReading,
  report: ImportReport,
): number | null {
  const temperature = roundOptional(temperatureCelsius, 1);
  if (temperature === null || temperatureCelsiusSchema.allows(temperature)) return temperature;
  report.addNotice('skippedValue', position, `A temperature of ${temperature} °C isn’t possible.`);
  return null;
}

/** Returns the reading, or the reason to skip it. */
function buildReading(
  source: SourceReading,
  resolveDate: DateResolver,
  report: ImportReport,
): ImportedReading | string {
  const gravity = source.gravity === null ? null : normalizeGravity(source.gravity);
  if (gravity === null)
    return `Gravity ${quoteValue(source.gravityText)} isn’t between 0.990 and 1.200.`;
  const takenAt = source.time && resolveTime(source.time, resolveDate);
  if (takenAt === null) return 'Its date or time can’t be read.';
  if (source.note.length > MAX_TEXT_LENGTH) {
    return `Its comment is longer than the limit of ${formatCount(MAX_TEXT_LENGTH, 'character')}.`;
  }
  if (source.time?.time === null)
    report.addNotice('default', source.position, 'No time of day, so noon is used.');
  return {
    id: PLACEHOLDER_ID,
    instrument: 'hydrometer',
    takenAt,
    gravity,
    // A floating hydrometer reports a gravity that is already corrected.
    calibrationCelsius: null,
    temperatureCelsius: validateTemperature(source, report),
    note: source.note,
  };
}

/** Sorts the readings by time, and reports those that are impossible, incomplete or repeated. */
export async function buildReadingsPreview(
  sources: readonly SourceReading[],
  report: ImportReport,
  checkpoint: Checkpoint,
): Promise<ReadingsPreview> {
  const gravitySources = sources.filter(({ gravityText }) => gravityText !== '');
  const gravitylessCount = sources.length - gravitySources.length;
  if (gravitylessCount > 0) {
    report.addNotice(
      'skippedRecord',
      formatCount(gravitylessCount, 'row'),
      'No gravity was recorded.',
      gravitylessCount,
    );
  }

  const resolveDate = createDateResolver(
    sources.map(({ time }) => time),
    report,
  );
  const hasOpenQuestion = report.questions.some(({ answer }) => answer === null);
  const readingsByKey = new Map<string, ImportedReading>();
  for (const source of hasOpenQuestion ? [] : gravitySources) {
    await checkpoint();
    const reading = buildReading(source, resolveDate, report);
    if (typeof reading === 'string') report.addNotice('skippedRecord', source.position, reading);
    else if (readingsByKey.has(getReadingKey(reading)))
      report.addNotice('skippedRecord', source.position, 'It is in the file twice.');
    else readingsByKey.set(getReadingKey(reading), reading);
  }

  const readings = [...readingsByKey.values()].sort((first, second) =>
    compareStrings(first.takenAt, second.takenAt),
  );
  const { questions, notices } = report;
  return { kind: 'readings', formatLabel: 'Hydrometer log', readings, questions, notices };
}
