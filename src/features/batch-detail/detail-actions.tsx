import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { IconButton, MenuButton } from '@/components/icon-button';
import { goBack, openSheet } from '@/components/navigation';
import { openComparison } from '@/components/open-comparison';
import { useAction } from '@/components/use-action';
import type { Batch } from '@/domain/batch';
import type { MenuItem } from '@/services/native-views';
import { deleteBatch } from '@/store/batch-actions';
import { useStore, useStoreState } from '@/store/hooks';

export function openBatchEditor(batchId: string): void {
  router.navigate({ pathname: '/batches/[id]/edit', params: { id: batchId } });
}

export function DetailActions({ batch }: { batch: Batch }): ReactNode {
  const store = useStore();
  const runAction = useAction();
  const canCompare = useStoreState((state) => state.batches.length >= 2);
  const batchId = batch.id;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await store.services.dialogs.confirm({
      title: `Delete “${batch.name}”?`,
      message: 'Its milestones, readings, notes and photos go with it. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leave first, or this screen would say "no longer exists" while it slides away.
    goBack();
    await deleteBatch(store, batchId);
    store.services.toasts.showSuccess('Batch deleted');
  }

  const menuItems: MenuItem[] = [
    {
      title: 'Duplicate',
      onSelect: () => router.navigate({ pathname: '/batches/new', params: { sourceId: batchId } }),
    },
    ...(canCompare ? [{ title: 'Compare', onSelect: () => openComparison([batchId]) }] : []),
    { title: 'Enter a competition', onSelect: () => openSheet('competition-entry', { batchId }) },
    {
      title: 'Delete',
      isDestructive: true,
      onSelect: () => runAction(confirmDeletion, 'Couldn’t delete the batch'),
    },
  ];

  return (
    <>
      <IconButton icon={Share} label="Share" onPress={() => openSheet('share', { batchId })} />
      <IconButton icon={Pencil} label="Edit" onPress={() => openBatchEditor(batchId)} />
      <MenuButton icon={Ellipsis} label="More" items={menuItems} />
    </>
  );
}
