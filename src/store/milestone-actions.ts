import { addCalendarDays } from '@/domain/calendar-date';
import {
  applyMilestone,
  createMilestone,
  DAYS_TO_READY,
  isPackagingKind,
  setMilestoneDone,
} from '@/domain/milestones';

import { findBatch, updateBatch } from './batch-actions';
import type { Store } from './store';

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
  const milestone = findBatch(store, batchId)?.milestones.find(({ id }) => id === milestoneId);
  if (!milestone || milestone.done === done) return;

  const batch = await updateBatch(store, batchId, (currentBatch) =>
    setMilestoneDone(currentBatch, milestoneId, done, store.state.today),
  );
  store.services.haptics.play(done ? 'success' : 'selection');

  const isPackaged = done && isPackagingKind(milestone.kind) && batch.status === 'complete';
  if (isPackaged && !batch.milestones.some(({ kind }) => kind === 'ready')) {
    await offerReadyMilestone(store, batchId);
  }
}
