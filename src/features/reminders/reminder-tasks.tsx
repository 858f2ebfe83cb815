import { type ReactNode, useEffect } from 'react';

import { openBatch } from '@/components/navigation';
import { useAction } from '@/components/use-action';
import { findBatch } from '@/store/batch-actions';
import { useStore } from '@/store/hooks';
import { markReminderDone } from '@/store/reminders/mark-reminder-done';
import { startReminderScheduler } from '@/store/reminders/reminder-scheduler';

/** Keeps reminders scheduled and responds to a tap on one. Needs the log and the router ready. */
export function ReminderTasks(): ReactNode {
  const store = useStore();
  const runAction = useAction();

  useEffect(() => startReminderScheduler(store), [store]);

  useEffect(() => {
    const { notifications, toasts } = store.services;
    return notifications.subscribeToResponses((response) => {
      if (!findBatch(store, response.batchId)) {
        toasts.showError('That batch no longer exists');
        return;
      }
      openBatch(response.batchId);
      if (response.action === 'markDone') runAction(() => markReminderDone(store, response));
    });
  }, [store, runAction]);

  return null;
}
