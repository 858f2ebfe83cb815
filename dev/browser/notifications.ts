import { createStore, del, keys, set } from 'idb-keyval';

import type { NotificationResponse, Notifications } from '@/services/notifications';

import type { QueryOptions } from './query-options';

const PERMISSION_KEY = 'isNotificationPermissionGranted';
/** Dispatching this `CustomEvent` on `window` simulates a tap on a notification. */
const RESPONSE_EVENT_NAME = 'notification-response';

/** Records requests without displaying them. The permission prompt is always accepted. */
export function createNotifications(options: QueryOptions): Notifications {
  const database = createStore('homebrew-notifications', 'requests');

  const getPermission: Notifications['getPermission'] = async () =>
    options.notifications ?? (localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'undetermined');

  return {
    getPermission,
    requestPermission() {
      localStorage.setItem(PERMISSION_KEY, 'true');
      return getPermission();
    },
    schedule: (request) => set(request.identifier, request, database),
    cancel: (identifier) => del(identifier, database),
    getScheduledIdentifiers: () => keys<string>(database),
    subscribeToResponses(listener) {
      const forwardResponse = (event: Event): void =>
        listener((event as CustomEvent<NotificationResponse>).detail);
      window.addEventListener(RESPONSE_EVENT_NAME, forwardResponse);
      return () => window.removeEventListener(RESPONSE_EVENT_NAME, forwardResponse);
    },
  };
}
