import { type Batch, batchSchema } from '@/domain/batch';
import { MAX_RECORD_BYTES } from '@/domain/limits';
import { UserError } from '@/domain/user-error';

/**
 * iOS keeps values of up to 1,024 characters in a shared manifest and longer ones in atomically
 * replaced files. Crossing that threshold is not atomic, so every value is padded to stay above it.
 */
const MIN_VALUE_LENGTH = 1025;

export interface RecordSchema<Value> {
  allows(value: unknown): value is Value;
}

export function encodeRecord(record: object): string {
  return JSON.stringify(record).padEnd(MIN_VALUE_LENGTH);
}

/** Throws rather than return a value that could not be read back. */
export function encodeBatch(batch: Batch): string {
  batchSchema.assert(batch);
  const text = encodeRecord(batch);
  if (new TextEncoder().encode(text).length > MAX_RECORD_BYTES) {
    throw new UserError(
      `“${batch.name}” would be larger than 1 MB, the limit for one batch. Shorten its notes or remove some readings.`,
    );
  }
  return text;
}

/** Returns null when `text` is not JSON or does not match `schema`. */
export function decodeRecord<Value>(text: string, schema: RecordSchema<Value>): Value | null {
  let record: unknown;
  try {
    record = JSON.parse(text);
  } catch {
    return null;
  }
  return schema.allows(record) ? record : null;
}
