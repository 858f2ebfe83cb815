import { type } from 'arktype';

import { type Batch, batchSchema } from '@/domain/batch';
import { createCheckpoint, type TaskOptions } from '@/domain/checkpoint';
import { type Settings, settingsSchema } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { splitIntoChunks } from './chunks';
import { getBatchKey, getGenerationPrefix, getSettingsKey } from './keys';
import { decodeRecord, encodeBatch, encodeRecord } from './record-codec';

/** A stored batch that failed validation. It is preserved verbatim. */
export interface UnreadableRecord {
  batchId: string;
  text: string;
}

/** The contents of one generation. */
export interface Log {
  batches: readonly Batch[];
  settings: Settings;
  unreadableRecords: readonly UnreadableRecord[];
}

const BATCHES_PER_WRITE = 50;

const fieldsSchema = type('Record<string, unknown>');

/** A missing or invalid field takes its default, and the other fields keep their stored values. */
function decodeSettings(text: string, defaultSettings: Settings): Settings {
  let settings = defaultSettings;
  for (const [name, value] of Object.entries(decodeRecord(text, fieldsSchema) ?? {})) {
    const nextSettings = { ...settings, [name]: value };
    if (settingsSchema.allows(nextSettings)) settings = nextSettings;
  }
  return settings;
}

/** Rejects when a read fails or when `allKeys` has no key of the generation. */
export async function readGeneration(
  storage: KeyValueStorage,
  generationId: string,
  allKeys: readonly string[],
  defaultSettings: Settings,
): Promise<Log> {
  const batchKeyPrefix = getBatchKey(generationId, '');
  const batchKeys = allKeys.filter((key) => key.startsWith(batchKeyPrefix));
  const settingsText = await storage.getItem(getSettingsKey(generationId));
  if (settingsText === null && batchKeys.length === 0) {
    throw new Error(`No key has the prefix ${getGenerationPrefix(generationId)}`);
  }

  const batches: Batch[] = [];
  const unreadableRecords: UnreadableRecord[] = [];
  for (const keys of splitIntoChunks(batchKeys)) {
    for (const [key, text] of await storage.multiGet(keys)) {
      const batchId = key.slice(batchKeyPrefix.length);
      const batch = decodeRecord(text ?? '', batchSchema);
      if (batch?.id === batchId) batches.push(batch);
      else unreadableRecords.push({ batchId, text: text ?? '' });
    }
  }

  // Damaged settings are not rewritten until the brewer changes one.
  const settings = decodeSettings(settingsText ?? '', defaultSettings);
  return { batches, settings, unreadableRecords };
}

/** Not atomic: the generation is ignored until the root record names it. */
export async function writeGeneration(
  storage: KeyValueStorage,
  generationId: string,
  log: Log,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  await storage.setItem(getSettingsKey(generationId), encodeRecord(log.settings));
  // Written first, so that an imported batch with the same id replaces its damaged record.
  for (const { batchId, text } of log.unreadableRecords) {
    await storage.setItem(getBatchKey(generationId, batchId), text);
  }
  const checkpoint = createCheckpoint(signal);
  const chunks = splitIntoChunks(log.batches, BATCHES_PER_WRITE);
  for (const [index, batches] of chunks.entries()) {
    const entries: [string, string][] = [];
    for (const batch of batches) {
      await checkpoint();
      entries.push([getBatchKey(generationId, batch.id), encodeBatch(batch)]);
    }
    await storage.multiSet(entries);
    onProgress?.((index + 1) / chunks.length);
  }
  await checkpoint();
}
