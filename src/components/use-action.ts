import { useCallback } from 'react';

import { getUserMessage } from '@/domain/user-error';
import { useServices } from '@/services/services-context';

export const SAVE_FAILED_MESSAGE = 'Your phone may be out of space. Free some up and try again.';

type RunAction = (action: () => Promise<unknown>, failureTitle?: string) => void;

/** Returns a function that runs an asynchronous action from a tap and alerts if it rejects. */
export function useAction(): RunAction {
  const { dialogs, haptics } = useServices();
  return useCallback(
    (action, failureTitle = 'Couldn’t save that') => {
      action().catch((error: unknown) => {
        haptics.play('error');
        return dialogs.alert(failureTitle, getUserMessage(error, SAVE_FAILED_MESSAGE));
      });
    },
    [dialogs, haptics],
  );
}
