import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BatchRoute } from '@/components/batch-route';

import { BatchEditor } from './batch-editor';

export function EditBatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <BatchRoute batchId={id}>
      {(batch) => <BatchEditor title="Edit batch" initialDraft={batch} storedBatch={batch} />}
    </BatchRoute>
  );
}
