import type { Batch } from '@/domain/batch';
import { addCalendarDays } from '@/domain/calendar-date';
import {
  applyMilestone,
  createMilestone,
  DAYS_TO_READY,
  isPackagingKind,
  setMilestoneDone,
} from '@/domain/milestones';
import { getBottlingWarning } from '@/domain/readiness-text';

import { findBatch, updateBatch } from './batch-actions';
import type { Store } from './store';

/** Resolves to true without a question when the batch gives no reason for one. */
async function confirmBottling({ services }: Store, batch: Batch): Promise<boolean> {
  const warning = getBottlingWarning(batch);
  if (warning === null) return true;
  return services.dialogs.confirm({
    title: 'Has it finished fermenting?',
    message: warning,
    confirmLabel: 'Mark as bottled',
    cancelLabel: 'Not yet',
  });
}

async function offerReadyMilestone(store: Store, batchId: string): Promise<void> {
  const { dialogs, system } = store.services;
  const isAccepted = await dialogs.confirm({
    title: 'Add a “Ready to drink” milestone?',
    message: 'Most beers are carbonated and ready about two weeks after packaging.',
    confirmLabel: 'Add it',
    cancelLabel: 'Not now',
  });
  if (!isAccepted) return;
  const { today } = store.state;
  const dueDate = addCalendarDays(today, DAYS_TO_READY);
  const milestone = createMilestone(system.createId(), 'ready', dueDate);
  await updateBatch(store, batchId, (batch) => applyMilestone(batch, milestone, today));
}

/**
 * Ticks or unticks a milestone at the brewer's request, with the questions that belong to it.
 * Does nothing when the batch or milestone is missing or already in that state.
 */
export async function tickMilestone(
  store: Store,
  batchId: string,
  milestoneId: string,
  done: boolean,
): Promise<void> {
  const initialBatch = findBatch(store, batchId);
  const milestone = initialBatch?.milestones.find(({ id }) => id === milestoneId);
  if (!initialBatch || !milestone || milestone.done === done) return;

  const isBottling = done && milestone.kind === 'bottle';
  if (isBottling && !(await confirmBottling(store, initialBatch))) return;

  const batch = await updateBatch(store, batchId, (currentBatch) =>
    setMilestoneDone(currentBatch, milestoneId, done, store.state.today),
  );
  store.services.haptics.play(done ? 'success' : 'selection');

  const isPackaged = done && isPackagingKind(milestone.kind) && batch.status === 'complete';
  if (isPackaged && !batch.milestones.some(({ kind }) => kind === 'ready')) {
    await offerReadyMilestone(store, batchId);
  }
}
