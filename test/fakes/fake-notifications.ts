import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  Notifications,
} from '@/services/notifications';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The brewer's answer to the system prompt. */
  promptResult: NotificationPermission;
  promptCount: number;
  scheduledRequests: Map<string, NotificationRequest>;
  /** Without a subscriber the response is buffered, as on a cold start. */
  emitResponse(response: NotificationResponse): void;
}

export function createFakeNotifications(): FakeNotifications {
  const listeners = new Set<(response: NotificationResponse) => void>();
  const bufferedResponses: NotificationResponse[] = [];
  const notifications: FakeNotifications = {
    permission: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    scheduledRequests: new Map(),
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'undetermined') {
        notifications.promptCount += 1;
        notifications.permission = notifications.promptResult;
      }
      return notifications.permission;
    },
    schedule: async (request) =>
      void notifications.scheduledRequests.set(request.identifier, request),
    cancel: async (identifier) => void notifications.scheduledRequests.delete(identifier),
    getScheduledIdentifiers: async () => [...notifications.scheduledRequests.keys()],
    subscribeToResponses(listener) {
      listeners.add(listener);
      bufferedResponses.splice(0).forEach((response) => listener(response));
      return () => listeners.delete(listener);
    },
    emitResponse(response) {
      if (listeners.size === 0) bufferedResponses.push(response);
      listeners.forEach((listener) => listener(response));
    },
  };
  return notifications;
}
