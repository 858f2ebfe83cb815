import pLimit from 'p-limit';
import { proxy, subscribe } from 'valtio/vanilla';

import { computeReminders } from '@/domain/reminders';
import type { NotificationPermission } from '@/services/notifications';

import { defineStoreSlice, type Store } from '../store';
import { applyReminders, getReminderSignature } from './apply-reminders';

export type ReminderProblem = 'permissionNeeded' | 'permissionDenied' | 'schedulingFailed';

/** When a run shows the system's permission prompt, provided that the system still allows it. */
type PromptPolicy = 'never' | 'onNewReminder' | 'always';

/** `problem` is the reason why reminders will not arrive, as of the latest run. */
export const getReminderState = defineStoreSlice(() =>
  proxy<{ problem: ReminderProblem | null }>({ problem: null }),
);

const getScheduler = defineStoreSlice(() => ({
  enqueueRun: pLimit(1),
  previousSignatures: new Set<string>(),
  hasPrompted: false,
}));

async function resolvePermission(
  store: Store,
  shouldPrompt: boolean,
): Promise<NotificationPermission> {
  const { notifications } = store.services;
  const scheduler = getScheduler(store);
  let permission = await notifications.getPermission();
  if (permission === 'undetermined' && shouldPrompt && !scheduler.hasPrompted) {
    permission = await notifications.requestPermission();
    scheduler.hasPrompted = true;
  }
  // Android allows a second prompt after a refusal. Until the next launch, the refusal stands.
  return permission === 'undetermined' && scheduler.hasPrompted ? 'denied' : permission;
}

async function runScheduler(
  store: Store,
  promptPolicy: PromptPolicy,
): Promise<ReminderProblem | null> {
  const { batches, settings } = store.state;
  const scheduler = getScheduler(store);
  const reminders = computeReminders(batches, settings, store.services.system.getNow());
  const signatures = reminders.map(getReminderSignature);
  const hasNewReminder = signatures.some((text) => !scheduler.previousSignatures.has(text));
  scheduler.previousSignatures = new Set(signatures);

  const shouldPrompt =
    promptPolicy === 'always' || (promptPolicy === 'onNewReminder' && hasNewReminder);
  const permission = await resolvePermission(store, shouldPrompt);
  await applyReminders(store, permission === 'granted' ? reminders : []);

  if (permission === 'denied') return 'permissionDenied';
  return permission === 'undetermined' && reminders.length > 0 ? 'permissionNeeded' : null;
}

/** Queues a run behind the current one. Never rejects: the outcome is `problem`. */
export function syncReminders(store: Store, promptPolicy: PromptPolicy): Promise<void> {
  return getScheduler(store).enqueueRun(async () => {
    const reminderState = getReminderState(store);
    try {
      reminderState.problem = await runScheduler(store, promptPolicy);
    } catch (error) {
      console.warn('syncReminders failed; the next run retries it', error);
      reminderState.problem = 'schedulingFailed';
    }
  });
}

/** Syncs reminders now, on foreground and after every change to the log. Returns `stop`. */
export function startReminderScheduler(store: Store): () => void {
  const { state, services } = store;
  let { batches, settings } = state;

  const unsubscribeFromState = subscribe(state, () => {
    if (state.batches === batches && state.settings === settings) return;
    ({ batches, settings } = state);
    void syncReminders(store, 'onNewReminder');
  });
  const unsubscribeFromForeground = services.system.subscribeToForeground(
    () => void syncReminders(store, 'never'),
  );
  void syncReminders(store, 'never');

  return () => {
    unsubscribeFromState();
    unsubscribeFromForeground();
  };
}
