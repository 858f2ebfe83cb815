/**
 * Prints what the app would import from a file with the default choices.
 * Usage: npm run --silent inspect-import -- FILE
 */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { toCalendarDate } from '@/domain/calendar-date';
import { createDefaultSettings } from '@/domain/settings';
import { UserError } from '@/domain/user-error';
import { INVALID_BACKUP_TITLE, InvalidBackupError } from '@/formats/export-file/errors';
import { isExportFile } from '@/formats/export-file/header';
import type { ByteSource } from '@/formats/export-file/layout';
import { parseExport } from '@/formats/export-file/parse-export';
import { ImportError } from '@/formats/external/import-error';
import { assertFileSizeAllowed } from '@/formats/external/import-limits';
import { DEFAULT_CHOICES, type Notice, type Question } from '@/formats/external/import-types';
import { parseExternalFile } from '@/formats/external/parse-external-file';
import { selectReadings } from '@/formats/readings/select-readings';

interface Inspection {
  batches: readonly object[];
  readings: readonly object[];
  warnings: string[];
  ambiguities: string[];
}

const GENERATED_FIELDS = new Set(['id', 'createdAt', 'updatedAt', 'fileName']);

function openByteSource(filePath: string): ByteSource {
  const stats = fs.statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new UserError(`There is no file at ${filePath}`);
  const descriptor = fs.openSync(filePath, 'r');
  return {
    sizeBytes: stats.size,
    async readBytes(offset, byteCount) {
      const bytes = new Uint8Array(byteCount);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, offset));
    },
  };
}

function formatNotice({ subject, message }: Notice): string {
  return `${subject}: ${message}`;
}

function formatQuestion({ prompt, detail, options, answer }: Question): string {
  const labels = options.map(({ value, label }) =>
    value === answer ? `${label} (default)` : label,
  );
  return `${prompt} ${detail} Choices: ${labels.join('; ')}`;
}

async function inspectBackup(source: ByteSource): Promise<Inspection> {
  const { batches } = await parseExport(source, randomUUID);
  return { batches, readings: [], warnings: [], ambiguities: [] };
}

async function inspectExternalFile(source: ByteSource): Promise<Inspection> {
  assertFileSizeAllowed(source.sizeBytes);
  const buildPreview = await parseExternalFile(await source.readBytes(0, source.sizeBytes));
  const context = { today: toCalendarDate(new Date()), settings: createDefaultSettings('metric') };
  const preview = await buildPreview(DEFAULT_CHOICES, context);
  const { readings, downsampledCount } = selectReadings(
    preview.kind === 'readings' ? preview.readings : [],
    [],
  );
  const warnings = preview.notices
    .filter(({ kind }) => kind !== 'ambiguousValue')
    .map(formatNotice);
  if (downsampledCount > 0)
    warnings.push(`${downsampledCount} readings are left out to fit the limit for a batch.`);
  return {
    batches: preview.kind === 'batches' ? preview.batches : [],
    readings,
    warnings,
    ambiguities: [
      ...preview.questions.map(formatQuestion),
      ...preview.notices.filter(({ kind }) => kind === 'ambiguousValue').map(formatNotice),
    ],
  };
}

function formatUserError(error: UserError): string {
  if (error instanceof ImportError) return `${error.heading}\n${error.message}`;
  return error instanceof InvalidBackupError
    ? `${INVALID_BACKUP_TITLE}\n${error.message}`
    : error.message;
}

async function inspectFile(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new UserError('Usage: npm run --silent inspect-import -- FILE');
  // npm runs a script in the project's root; INIT_CWD is the caller's directory.
  const source = openByteSource(path.resolve(process.env.INIT_CWD ?? '', fileArgument));
  const inspection = await ((await isExportFile(source)) ? inspectBackup : inspectExternalFile)(
    source,
  );
  console.log(
    JSON.stringify(
      inspection,
      (key, value: unknown) => (GENERATED_FIELDS.has(key) ? undefined : value),
      2,
    ),
  );
}

inspectFile(process.argv[2]).catch((error: unknown) => {
  if (!(error instanceof UserError)) throw error;
  console.error(formatUserError(error));
  process.exitCode = 1;
});
