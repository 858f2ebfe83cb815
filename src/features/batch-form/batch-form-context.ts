import { createContext, use } from 'react';

import type { Batch } from '@/domain/batch';

import type { BatchForm } from './batch-form-values';
import type { ParseContext } from './parse-batch-form';

interface BatchFormContextValue {
  form: BatchForm;
  parseContext: ParseContext;
  /** The batch being edited; undefined for a new one. */
  storedBatch: Batch | undefined;
  /** The batch that this one duplicates. Its gravities are displayed as hints. */
  sourceBatch: Batch | undefined;
  isGuided: boolean;
}

export const BatchFormContext = createContext<BatchFormContextValue | null>(null);

export function useBatchForm(): BatchFormContextValue {
  const value = use(BatchFormContext);
  if (!value) throw new Error('useBatchForm was called outside BatchFormContext');
  return value;
}
