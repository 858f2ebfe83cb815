import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  NotificationPermission,
  NotificationResponse,
  Notifications,
} from '@/services/notifications';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
const MARK_DONE_ACTION_ID = 'markDone';
/** iOS rejects a trigger that is in the past when the call reaches native code. */
const MIN_LEAD_TIME_MS = 5000;

function toPermission({
  status,
  granted,
  canAskAgain,
  ios,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  const isProvisional = ios?.status === ExpoNotifications.IosAuthorizationStatus.PROVISIONAL;
  if (status === 'granted' || isProvisional) return 'granted';
  // Android 13 reports `status: 'denied'` before the first prompt. It also reports it with
  // `granted: true` when the app's notifications are switched off, which no prompt can change.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function toResponse({
  actionIdentifier,
  notification,
}: ExpoNotifications.NotificationResponse): NotificationResponse | null {
  const { batchId, milestoneId } = notification.request.content.data ?? {};
  if (typeof batchId !== 'string') return null;
  return {
    batchId,
    milestoneId: typeof milestoneId === 'string' ? milestoneId : null,
    action: actionIdentifier === MARK_DONE_ACTION_ID ? 'markDone' : 'open',
  };
}

async function registerChannelAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Brewing reminders',
      description: 'Brew days, dry hops, bottling and your other milestones',
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
  await ExpoNotifications.setNotificationCategoriesAsync([
    {
      identifier: CATEGORY_ID,
      actions: [
        {
          identifier: MARK_DONE_ACTION_ID,
          buttonTitle: 'Mark done',
          // No listener runs in a terminated app unless the action opens it.
          options: { opensAppToForeground: true },
        },
      ],
    },
  ]);
}

export function createNotifications(): Notifications {
  const deliveredResponseKeys = new Set<string>();
  let isRegistered = false;

  async function ensureRegistered(): Promise<void> {
    if (isRegistered) return;
    await registerChannelAndCategory();
    isRegistered = true;
  }

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      await ensureRegistered();
      const ios = { allowAlert: true, allowSound: true };
      return toPermission(await ExpoNotifications.requestPermissionsAsync({ ios, android: {} }));
    },

    async schedule({ identifier, title, body, fireAt, batchId, milestoneId }) {
      await ensureRegistered();
      if (fireAt.getTime() - Date.now() < MIN_LEAD_TIME_MS) return;
      await ExpoNotifications.scheduleNotificationAsync({
        identifier,
        content: {
          title,
          body,
          sound: true,
          categoryIdentifier: CATEGORY_ID,
          // iOS stores `data` as a property list, which has no null.
          data: milestoneId === null ? { batchId } : { batchId, milestoneId },
        },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (identifier) => ExpoNotifications.cancelScheduledNotificationAsync(identifier),

    async getScheduledIdentifiers() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    subscribeToResponses(listener) {
      function deliverResponse(nativeResponse: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();

        // The response that launched the app can arrive both as the last response and as an event.
        const { request, date } = nativeResponse.notification;
        const responseKey = `${request.identifier} ${date} ${nativeResponse.actionIdentifier}`;
        if (deliveredResponseKeys.has(responseKey)) return;
        deliveredResponseKeys.add(responseKey);

        // Android keeps a notification on screen after one of its actions is pressed.
        ExpoNotifications.dismissNotificationAsync(request.identifier).catch(console.warn);
        const response = toResponse(nativeResponse);
        if (response) listener(response);
      }

      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(deliverResponse);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) deliverResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
