import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScreenScrollView } from '@/components/screen';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { useServices } from '@/services/services-context';
import { useStore, useStoreState } from '@/store/hooks';
import { undoImport } from '@/store/replace-log';

interface ImportResultProps {
  summary: string;
  onUndone: () => void;
}

export function ImportResult({ summary, onUndone }: ImportResultProps): ReactNode {
  const store = useStore();
  const { toasts } = useServices();
  const runAction = useAction();
  const canUndoImport = useStoreState((state) => state.canUndoImport);
  const [isUndoing, setIsUndoing] = useState(false);

  async function undo(): Promise<void> {
    setIsUndoing(true);
    await undoImport(store).finally(() => setIsUndoing(false));
    toasts.showSuccess('Import undone');
    onUndone();
  }

  return (
    <ScreenScrollView>
      <EmptyState icon={CircleCheck} title="Import complete" message={summary}>
        <Button label="View batches" onPress={() => router.dismissTo('/')} />
        {canUndoImport ? (
          <>
            <Button
              variant="secondary"
              label="Undo import"
              isBusy={isUndoing}
              onPress={() => runAction(undo, 'Couldn’t undo the import')}
            />
            <Text variant="caption" color="textMuted" isCentered>
              You can also undo it in Settings, until you next change a batch.
            </Text>
          </>
        ) : null}
      </EmptyState>
    </ScreenScrollView>
  );
}
