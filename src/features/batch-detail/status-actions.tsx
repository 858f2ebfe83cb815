import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { openSheet } from '@/components/navigation';
import { openComparison } from '@/components/open-comparison';
import { useAction } from '@/components/use-action';
import type { Batch, Status } from '@/domain/batch';
import { isPackagingKind } from '@/domain/milestones';
import { getNextStatus } from '@/domain/status';
import { useBatch, useStore, useToday } from '@/store/hooks';
import { tickMilestone } from '@/store/milestone-actions';

import { useChangeStatus } from './use-change-status';

const ADVANCE_LABELS: Partial<Record<Status, string>> = {
  brewing: 'Mark as brewed',
  fermenting: 'Move to fermenting',
  conditioning: 'Move to conditioning',
  complete: 'Mark as complete',
};

interface StatusActionsProps {
  batch: Batch;
  status: Status;
}

function AdvanceButton({ batch, status }: StatusActionsProps): ReactNode {
  const store = useStore();
  const runAction = useAction();
  const changeStatus = useChangeStatus(batch);
  const nextStatus = getNextStatus(status);
  if (nextStatus === null) return null;

  const packaging = batch.milestones.find(({ kind, done }) => isPackagingKind(kind) && !done);
  if (nextStatus === 'complete' && packaging) {
    return (
      <Button
        label={packaging.kind === 'keg' ? 'Mark as kegged' : 'Mark as bottled'}
        onPress={() => runAction(() => tickMilestone(store, batch.id, packaging.id, true))}
      />
    );
  }
  return (
    <Button label={ADVANCE_LABELS[nextStatus] ?? ''} onPress={() => changeStatus(nextStatus)} />
  );
}

/** The main button of a complete batch, from the day it is ready until its first tasting note. */
function RateButton({ batch }: { batch: Batch }): ReactNode {
  const today = useToday();
  const isMaturing = batch.milestones.some(
    ({ kind, done, dueDate }) => kind === 'ready' && !done && dueDate > today,
  );
  if (isMaturing || batch.tastingNotes.length > 0) return null;
  return (
    <Button
      label="Rate this batch"
      onPress={() => openSheet('tasting-note', { batchId: batch.id })}
    />
  );
}

export function StatusActions({ batch, status }: StatusActionsProps): ReactNode {
  const sourceBatch = useBatch(batch.sourceBatchId);
  return (
    <>
      <AdvanceButton batch={batch} status={status} />
      {status === 'complete' ? <RateButton batch={batch} /> : null}
      {batch.status === 'planned' ? (
        <Button
          variant="secondary"
          label={batch.brewDate === null ? 'Choose a brew date' : 'Reschedule'}
          onPress={() => openSheet('reschedule', { batchId: batch.id })}
        />
      ) : null}
      {sourceBatch ? (
        <Button
          variant="secondary"
          icon={Columns2}
          label="Compare with the original"
          onPress={() => openComparison([sourceBatch.id, batch.id])}
        />
      ) : null}
    </>
  );
}
