import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen, ScreenScrollView } from '@/components/screen';
import { useAction } from '@/components/use-action';
import { useStore } from '@/store/hooks';
import { loadLog, recoverLog } from '@/store/load-log';

import { RawExportButton } from './raw-export-button';

const EXPLANATIONS = {
  readFailed: {
    icon: ShieldAlert,
    title: 'Your log couldn’t be opened',
    message:
      'The phone’s storage didn’t respond. Nothing has been changed. Check that there is free space, or restart the phone.',
  },
  rootUnreadable: {
    icon: ShieldAlert,
    title: 'Your log couldn’t be opened',
    message:
      'Part of the saved data is missing or damaged. Nothing has been changed, and your backups are untouched.',
  },
  newerFormat: {
    icon: CircleArrowUp,
    title: 'Update the app to open your log',
    message: 'It was saved by a newer version of the app. Nothing has been changed.',
  },
};

export function RecoveryScreen({
  loadStatus,
}: {
  loadStatus: keyof typeof EXPLANATIONS;
}): ReactNode {
  const store = useStore();
  const runAction = useAction();

  async function confirmRecovery(): Promise<void> {
    const isConfirmed = await store.services.dialogs.confirm({
      title: 'Continue with what is left?',
      message:
        'Every batch that can still be read is kept. Photos that no longer belong to a batch will be removed. You can restore a backup from Settings afterwards.',
      confirmLabel: 'Continue',
      isDestructive: true,
    });
    if (isConfirmed) await recoverLog(store);
  }

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState {...EXPLANATIONS[loadStatus]}>
          {loadStatus === 'newerFormat' ? null : (
            <Button label="Try again" onPress={() => void loadLog(store)} />
          )}
          {loadStatus === 'rootUnreadable' ? (
            <Button
              variant="secondary"
              label="Recover what is left"
              onPress={() => runAction(confirmRecovery, 'Couldn’t recover the log')}
            />
          ) : null}
          <RawExportButton />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
