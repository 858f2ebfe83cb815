import type { Batch, Photo } from '@/domain/batch';
import { createCheckpoint, type TaskOptions } from '@/domain/checkpoint';
import type { Settings } from '@/domain/settings';
import { getNameKey } from '@/domain/text';

import {
  CHILD_ARRAY_NAMES,
  createRecordCounts,
  LINE_LAYOUT,
  type RecordCounts,
  SCHEMA_VERSION,
} from './layout';
import { countBase64Bytes, isJpegBase64 } from './photo-bytes';

export interface ExportContents {
  batches: readonly Batch[];
  settings: Settings;
  exportedAt: string;
  includesPhotos: boolean;
}

export interface ExportStreams {
  appendText(text: string): Promise<void>;
  /** Resolves to null when the photo's file does not exist. */
  readPhotoBase64(photo: Photo): Promise<string | null>;
}

export interface SerializedExport {
  counts: RecordCounts;
  /** Photos that are listed without `base64`, because their file is missing or is not a JPEG. */
  missingPhotoCount: number;
}

const FLUSH_THRESHOLD_LENGTH = 262_144;
/** For progress: writing one photo takes about as long as writing this many other records. */
const PHOTO_WEIGHT = 500;
/** `JSON.stringify` omits undefined values, so spreading this flattens a batch. */
const OMITTED_CHILDREN = Object.fromEntries(CHILD_ARRAY_NAMES.map((name) => [name, undefined]));

export function countRecords(batches: readonly Batch[], includesPhotos: boolean): RecordCounts {
  const counts = { ...createRecordCounts(), batches: batches.length };
  for (const batch of batches) {
    for (const name of CHILD_ARRAY_NAMES) counts[name] += batch[name].length;
  }
  return includesPhotos ? counts : { ...counts, photos: 0 };
}

function listTagNames(batches: readonly Batch[]): string[] {
  const tagNames = new Set(batches.flatMap((batch) => batch.tagNames));
  return [...new Map([...tagNames].map((name) => [getNameKey(name), name])).values()];
}

interface LineWriter {
  startArray(name: string): void;
  writeRecord(json: string): Promise<void>;
  finish(): Promise<void>;
}

/** Writes a JSON object that has its scalar fields on line 1 and then one record per line. */
function createLineWriter(header: object, { appendText }: ExportStreams): LineWriter {
  let buffer = `${JSON.stringify(header).slice(0, -1)},\n`;
  let arrayTerminator = '';
  let recordSeparator = '';
  return {
    startArray(name) {
      buffer += `${arrayTerminator}"${name}":[`;
      arrayTerminator = '\n],\n';
      recordSeparator = '\n';
    },
    async writeRecord(json) {
      buffer += recordSeparator + json;
      recordSeparator = ',\n';
      if (buffer.length < FLUSH_THRESHOLD_LENGTH) return;
      await appendText(buffer);
      buffer = '';
    },
    finish: () => appendText(`${buffer}\n]\n}\n`),
  };
}

function serializePhoto(
  photo: Photo,
  batchId: string,
  order: number,
  base64: string | null,
): string {
  const record = { ...photo, fileName: undefined, batchId, order };
  if (base64 === null) return JSON.stringify(record);
  // Base64 needs no escaping, so it bypasses the slower `JSON.stringify`.
  const metadata = JSON.stringify({ ...record, byteCount: countBase64Bytes(base64) });
  return `${metadata.slice(0, -1)},"base64":"${base64}"}`;
}

/** Streams the export through `streams.appendText`, with one photo in memory at a time. */
export async function serializeExport(
  { batches, settings, exportedAt, includesPhotos }: ExportContents,
  streams: ExportStreams,
  { signal, onProgress }: TaskOptions = {},
): Promise<SerializedExport> {
  const checkpoint = createCheckpoint(signal);
  const counts = countRecords(batches, includesPhotos);
  const header = { exportedAt, includesPhotos, counts, settings };
  const writer = createLineWriter(
    { schemaVersion: SCHEMA_VERSION, layout: LINE_LAYOUT, ...header },
    streams,
  );
  const recordCount = Object.values(counts).reduce((sum, count) => sum + count);
  const totalWeight = recordCount + counts.photos * (PHOTO_WEIGHT - 1);
  let writtenWeight = 0;
  let missingPhotoCount = 0;

  async function writeRecord(json: string, weight = 1): Promise<void> {
    await checkpoint();
    await writer.writeRecord(json);
    writtenWeight += weight;
    onProgress?.(writtenWeight / totalWeight);
  }

  writer.startArray('batches');
  for (const batch of batches) await writeRecord(JSON.stringify({ ...batch, ...OMITTED_CHILDREN }));

  writer.startArray('tags');
  for (const name of listTagNames(batches)) await writeRecord(JSON.stringify({ name }), 0);

  for (const name of CHILD_ARRAY_NAMES.filter((arrayName) => arrayName !== 'photos')) {
    writer.startArray(name);
    for (const { id: batchId, [name]: children } of batches) {
      for (const child of children) await writeRecord(JSON.stringify({ ...child, batchId }));
    }
  }

  writer.startArray('photos');
  for (const batch of includesPhotos ? batches : []) {
    for (const [order, photo] of batch.photos.entries()) {
      const content = await streams.readPhotoBase64(photo);
      const base64 = content !== null && isJpegBase64(content) ? content : null;
      if (base64 === null) missingPhotoCount += 1;
      await writeRecord(serializePhoto(photo, batch.id, order, base64), PHOTO_WEIGHT);
    }
  }

  await writer.finish();
  return { counts, missingPhotoCount };
}
