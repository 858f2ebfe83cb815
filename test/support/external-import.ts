import fs from 'node:fs';
import path from 'node:path';

import { createDefaultSettings, type Settings } from '@/domain/settings';
import type {
  BatchesPreview,
  ImportChoices,
  ImportPreview,
  ReadingsPreview,
} from '@/formats/external/import-types';
import { parseExternalFile } from '@/formats/external/parse-external-file';

interface PreviewOptions extends Partial<ImportChoices> {
  settings?: Partial<Settings>;
}

export function readImportFixture(fileName: string): string {
  return fs.readFileSync(path.join(__dirname, '../fixtures/import', fileName), 'utf8');
}

/** Previews `content` on 11 January 2027, for a brewer who uses metric units. */
export async function previewFile(
  content: string | Uint8Array,
  { answers = {}, columnMapping = null, settings }: PreviewOptions = {},
): Promise<ImportPreview> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const context = {
    today: '2027-01-11',
    settings: { ...createDefaultSettings('metric'), ...settings },
  };
  const buildPreview = await parseExternalFile(bytes);
  return buildPreview({ answers, columnMapping }, context);
}

export async function previewBatches(
  content: string | Uint8Array,
  options?: PreviewOptions,
): Promise<BatchesPreview> {
  const preview = await previewFile(content, options);
  if (preview.kind !== 'batches') throw new Error(`preview.kind is '${preview.kind}'`);
  return preview;
}

export async function previewReadings(
  content: string,
  options?: PreviewOptions,
): Promise<ReadingsPreview> {
  const preview = await previewFile(content, options);
  if (preview.kind !== 'readings') throw new Error(`preview.kind is '${preview.kind}'`);
  return preview;
}

/** Returns each notice as 'subject: message'. */
export function getNoticeTexts({ notices }: ImportPreview): string[] {
  return notices.map(({ subject, message }) => `${subject}: ${message}`);
}
