import type { Batch } from '@/domain/batch';
import { formatFileSize } from '@/domain/format-file-size';
import { UserError } from '@/domain/user-error';
import { countRecords } from '@/formats/export-file/serialize-export';

import type { Store } from '../store';

/** Covers the error of an estimate and leaves the database room to write. */
const RESERVE_BYTES = 5_000_000;
const BYTES_PER_BATCH = 520;
const BYTES_PER_CHILD = 240;

export class OutOfSpaceError extends UserError {
  override name = 'OutOfSpaceError';

  constructor(requiredBytes: number, availableBytes: number) {
    super(
      `This needs about ${formatFileSize(requiredBytes)}, and the phone has ${formatFileSize(availableBytes)} free.`,
    );
  }
}

/** Approximates the JSON size of `batches`, without photo bytes, and without serializing them. */
export function estimateRecordBytes(batches: readonly Batch[]): number {
  const { batches: batchCount, ...childCounts } = countRecords(batches, true);
  const childCount = Object.values(childCounts).reduce((sum, count) => sum + count);
  const textLength = batches.reduce(
    (sum, { recipe, observations }) => sum + recipe.length + observations.length,
    0,
  );
  return batchCount * BYTES_PER_BATCH + childCount * BYTES_PER_CHILD + textLength;
}

/** Rejects with `OutOfSpaceError` unless `byteCount` more bytes fit on the phone. */
export async function assertFreeSpace({ services }: Store, byteCount: number): Promise<void> {
  const requiredBytes = byteCount + RESERVE_BYTES;
  const availableBytes = await services.fileStorage.getAvailableBytes();
  if (availableBytes < requiredBytes) throw new OutOfSpaceError(requiredBytes, availableBytes);
}
