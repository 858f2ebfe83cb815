import { useAction } from '@/components/use-action';
import type { Batch, Status } from '@/domain/batch';
import { setStatus } from '@/domain/status';
import { updateBatch } from '@/store/batch-actions';
import { useStore } from '@/store/hooks';

export function useChangeStatus(batch: Batch): (status: Status) => void {
  const store = useStore();
  const runAction = useAction();

  async function changeStatus(status: Status): Promise<void> {
    const { dialogs, haptics } = store.services;
    const { today } = store.state;
    const losesBrewDate = batch.brewDate !== null && !setStatus(batch, status, today).brewDate;
    if (losesBrewDate) {
      const isConfirmed = await dialogs.confirm({
        title: 'Move back to planned?',
        message: 'Its brew date has passed, so it will be cleared.',
        confirmLabel: 'Move to planned',
      });
      if (!isConfirmed) return;
    }
    await updateBatch(store, batch.id, (current) => setStatus(current, status, today));
    haptics.play('success');
  }

  return (status) => runAction(() => changeStatus(status));
}
