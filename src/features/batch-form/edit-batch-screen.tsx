import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { BatchRoute } from '@/components/batch-route';
import type { Batch } from '@/domain/batch';

import { BatchEditor } from './batch-editor';

/** Ignores later versions of `batch`, so that saving does not render the form again. */
function EditBatchForm({ batch }: { batch: Batch }): ReactNode {
  const [openedBatch] = useState(batch);
  return <BatchEditor title="Edit batch" initialDraft={openedBatch} storedBatch={openedBatch} />;
}

export function EditBatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BatchRoute batchId={id}>{(batch) => <EditBatchForm batch={batch} />}</BatchRoute>;
}
