import { type } from 'arktype';

import { timestampSchema } from '@/domain/batch';
import { ACCENTS, type Settings, settingsSchema } from '@/domain/settings';

import { InvalidBackupError, NewerBackupError } from './errors';
import { type Fields, isFields, normalizeTimestamp, unwrapResult } from './field-values';
import { type ByteSource, LINE_LAYOUT, type RecordCounts, SCHEMA_VERSION } from './layout';

export interface ExportHeader {
  exportedAt: string;
  settings: Partial<Settings>;
  /** Absent from a file that another program wrote. */
  includesPhotos?: boolean;
}

export interface LineLayoutHeader extends ExportHeader {
  counts: RecordCounts;
}

const HEAD_BYTE_COUNT = 16_384;
/** The second alternative covers an editor that sorts keys, which moves `schemaVersion` last. */
const EXPORT_FILE_PATTERN =
  /^\s*\{(?:[^]*"schemaVersion"\s*:|\s*"(?:batches|exportedAt|milestones|tastingNotes)"\s*:)/;

const headerSchema = type({
  exportedAt: timestampSchema,
  settings: settingsSchema.partial(),
  'includesPhotos?': 'boolean',
}).onDeepUndeclaredKey('delete');

const countSchema = type('number.integer >= 0');
const countsSchema = type({
  batches: countSchema,
  milestones: countSchema,
  tastingNotes: countSchema,
  readings: countSchema,
  competitionEntries: countSchema,
  photos: countSchema,
});

function assertSupportedVersion({ schemaVersion }: Fields): void {
  if (schemaVersion === SCHEMA_VERSION) return;
  if (Number.isInteger(schemaVersion) && Number(schemaVersion) > SCHEMA_VERSION) {
    throw new NewerBackupError();
  }
  throw new InvalidBackupError('Its version number (schemaVersion) is missing or unknown.');
}

/** The format allows any string as `accent`, and the app has only its presets. */
function omitUnknownAccent(settings: unknown): unknown {
  if (!isFields(settings) || ACCENTS.some((accent) => accent === settings.accent)) return settings;
  return Object.fromEntries(Object.entries(settings).filter(([key]) => key !== 'accent'));
}

/** Validates the top-level fields other than the arrays. */
export function parseHeader(fields: Fields): ExportHeader {
  assertSupportedVersion(fields);
  const { exportedAt, settings = {}, includesPhotos } = fields;
  const header = headerSchema({
    exportedAt: normalizeTimestamp(exportedAt),
    settings: omitUnknownAccent(settings),
    ...(includesPhotos !== undefined && { includesPhotos }),
  });
  return unwrapResult(header, 'Its date or settings');
}

async function readHead(source: ByteSource): Promise<string> {
  return new TextDecoder().decode(await source.readBytes(0, HEAD_BYTE_COUNT));
}

/** Whether the file starts like an export, valid or not, rather than another app's format. */
export async function isExportFile(source: ByteSource): Promise<boolean> {
  return EXPORT_FILE_PATTERN.test(await readHead(source));
}

function parseOpenObject(line: string): Fields | null {
  if (!line.endsWith(',')) return null;
  try {
    return JSON.parse(`${line.slice(0, -1)}}`) as Fields;
  } catch {
    return null;
  }
}

/** Reads line 1 only. Resolves to null when the file does not have the line layout. */
export async function readLineLayoutHeader(source: ByteSource): Promise<LineLayoutHeader | null> {
  const [firstLine = ''] = (await readHead(source)).split('\n', 1);
  const fields = parseOpenObject(firstLine.trim());
  if (fields?.schemaVersion === undefined) return null;
  assertSupportedVersion(fields);
  if (fields.layout !== LINE_LAYOUT || fields.counts === undefined) return null;
  return {
    ...parseHeader(fields),
    counts: unwrapResult(countsSchema(fields.counts), 'Its record counts'),
  };
}
