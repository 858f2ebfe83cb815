import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { createDuplicateDraft } from '@/domain/batch-draft';
import { isCalendarDate } from '@/domain/calendar-date';
import { findBatch } from '@/store/batch-actions';
import { useStore } from '@/store/hooks';

import { BatchEditor } from './batch-editor';
import { createNewDraft } from './form-rules';

export function NewBatchScreen(): ReactNode {
  const store = useStore();
  const {
    plannedDate = '',
    sourceId = '',
    guided,
  } = useLocalSearchParams<{
    plannedDate?: string;
    sourceId?: string;
    guided?: string;
  }>();
  const [initialDraft] = useState(() => {
    const sourceBatch = findBatch(store, sourceId);
    if (sourceBatch) return createDuplicateDraft(sourceBatch);
    const { batches, settings, today } = store.state;
    return createNewDraft({
      batches,
      today,
      units: settings.units,
      plannedDate: isCalendarDate(plannedDate) ? plannedDate : null,
      milestoneId: store.services.system.createId(),
    });
  });
  return (
    <BatchEditor
      title={initialDraft.status === 'planned' ? 'Plan a brew' : 'New batch'}
      initialDraft={initialDraft}
      isInitiallyGuided={guided !== undefined || store.state.settings.isGuidedFormOn}
    />
  );
}
