import { useAction } from '@/components/use-action';
import type { Batch, Status } from '@/domain/batch';
import { addSuggestedBottling } from '@/domain/milestones';
import { isActiveStatus, setStatus } from '@/domain/status';
import { updateBatch } from '@/store/batch-actions';
import { useStore } from '@/store/hooks';

export function useChangeStatus(batch: Batch): (status: Status) => void {
  const store = useStore();
  const runAction = useAction();

  async function changeStatus(status: Status): Promise<void> {
    const { dialogs, haptics, system } = store.services;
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
    await updateBatch(store, batch.id, (current) => {
      const next = setStatus(current, status, today);
      const gainsBrewDate = current.brewDate === null && next.brewDate !== null;
      if (!gainsBrewDate || !isActiveStatus(status)) return next;
      return {
        ...next,
        milestones: addSuggestedBottling(next.milestones, today, system.createId()),
      };
    });
    haptics.play('success');
  }

  return (status) => runAction(() => changeStatus(status));
}
