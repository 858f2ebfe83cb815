import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { RowCard } from '@/components/card';
import { openSheet } from '@/components/navigation';
import { Row } from '@/components/row';
import { useAction } from '@/components/use-action';
import { useStore, useStoreState } from '@/store/hooks';
import { undoImport } from '@/store/replace-log';

import { SettingsGroup } from './settings-group';

export function DataSection(): ReactNode {
  const store = useStore();
  const runAction = useAction();
  const canUndoImport = useStoreState((state) => state.canUndoImport);

  async function confirmUndoImport(): Promise<void> {
    const isConfirmed = await store.services.dialogs.confirm({
      title: 'Undo the last import?',
      message: 'Your log goes back to how it was before.',
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoImport(store);
    store.services.toasts.showSuccess('Import undone');
  }

  return (
    <SettingsGroup title="Your data">
      <RowCard>
        <Row icon={Upload} title="Export" onPress={() => router.navigate('/export')} />
        <Row icon={Download} title="Import" onPress={() => router.navigate('/import')} />
        {canUndoImport ? (
          <Row
            icon={Undo2}
            title="Undo import"
            subtitle="Available until you next change a batch"
            onPress={() => runAction(confirmUndoImport, 'Couldn’t undo the import')}
          />
        ) : null}
        <Row
          icon={Trash}
          title="Clear all data"
          isDestructive
          onPress={() => openSheet('clear-data')}
        />
      </RowCard>
    </SettingsGroup>
  );
}
