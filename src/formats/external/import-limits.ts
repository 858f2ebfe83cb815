import { formatBatchCount } from '@/domain/format-figures';
import { MAX_BATCH_COUNT, MAX_PARSED_FILE_BYTES } from '@/domain/limits';

import { ImportError } from './import-error';

/** Call it before reading the file. */
export function assertFileSizeAllowed(sizeBytes: number): void {
  if (sizeBytes > MAX_PARSED_FILE_BYTES) {
    throw new ImportError(
      `The limit for a file from another app is ${MAX_PARSED_FILE_BYTES / 1_000_000} MB. Export it in smaller parts.`,
      'This file is too large',
    );
  }
}

export function assertRecordCountAllowed(recordCount: number): void {
  if (recordCount > MAX_BATCH_COUNT) {
    throw new ImportError(
      `It has ${formatBatchCount(recordCount)}, and a log can hold up to ${formatBatchCount(MAX_BATCH_COUNT)}.`,
      'This file is too large',
    );
  }
}
