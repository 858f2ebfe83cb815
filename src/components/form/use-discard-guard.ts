import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/services/services-context';

/**
 * Asks before Cancel, swipe-down or hardware back discards changes. Returns a function that lifts
 * the guard; call it before navigating away after a save.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { dialogs } = useServices();
  const [isLifted, setIsLifted] = useState(false);

  async function confirmDiscard(repeatNavigation: () => void): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsLifted(true);
    repeatNavigation();
  }

  const disablePrevention = usePreventRemove(
    hasChanges && !isLifted,
    ({ repeat }) => void confirmDiscard(repeat),
  );
  return () => {
    setIsLifted(true);
    disablePrevention();
  };
}
