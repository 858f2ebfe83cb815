import { setStatus } from '@/domain/status';
import type { NotificationTarget } from '@/services/notifications';

import { updateBatch } from '../batch-actions';
import { tickMilestone } from '../milestone-actions';
import type { Store } from '../store';

/** Ticks the milestone, or marks a planned batch brewed. Repeating it changes nothing. */
export async function markReminderDone(
  store: Store,
  { batchId, milestoneId }: NotificationTarget,
): Promise<void> {
  if (milestoneId !== null) return tickMilestone(store, batchId, milestoneId, true);
  await updateBatch(store, batchId, (batch) =>
    batch.status === 'planned' ? setStatus(batch, 'brewing', store.state.today) : batch,
  );
}
