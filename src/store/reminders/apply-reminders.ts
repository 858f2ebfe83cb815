import type { Reminder } from '@/domain/reminders';
import type { Notifications } from '@/services/notifications';

import { defineStoreSlice, type Store } from '../store';

/** Maps an identifier to its request's signature, or to null when the request is unknown. */
type SignaturesByIdentifier = Map<string, string | null>;

const getCache = defineStoreSlice((): { signatures?: SignaturesByIdentifier } => ({}));

/** Equal signatures mean equal requests. A change of time zone changes `fireAt`. */
export function getReminderSignature(reminder: Reminder): string {
  return JSON.stringify(reminder);
}

/**
 * Android lists requests whose alarms it has lost, so a request from an earlier launch has no
 * signature and is always issued again.
 */
async function readSignatures(notifications: Notifications): Promise<SignaturesByIdentifier> {
  const identifiers = await notifications.getScheduledIdentifiers();
  return new Map(identifiers.map((identifier) => [identifier, null]));
}

/** Attempts every item, then rejects with the first error, if any. */
async function attemptAll<Item>(
  items: readonly Item[],
  attempt: (item: Item) => Promise<void>,
): Promise<void> {
  const results = await Promise.allSettled(items.map(attempt));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/**
 * Makes `reminders` the system's only pending requests, with one native call for each difference.
 * Calls must not overlap. After a rejection, the next call retries what failed.
 */
export async function applyReminders(store: Store, reminders: readonly Reminder[]): Promise<void> {
  const { notifications } = store.services;
  const cache = getCache(store);
  const signatures = (cache.signatures ??= await readSignatures(notifications));

  const expectedIdentifiers = new Set(reminders.map(({ identifier }) => identifier));
  const staleIdentifiers = [...signatures.keys()].filter((key) => !expectedIdentifiers.has(key));
  const changedReminders = reminders.filter(
    (reminder) => signatures.get(reminder.identifier) !== getReminderSignature(reminder),
  );

  // Cancelling first keeps the count of pending requests within the system's limit.
  await attemptAll(staleIdentifiers, async (identifier) => {
    await notifications.cancel(identifier);
    signatures.delete(identifier);
  });
  await attemptAll(changedReminders, async (reminder) => {
    await notifications.schedule(reminder);
    signatures.set(reminder.identifier, getReminderSignature(reminder));
  });
}
