import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoriesAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const REQUEST = {
  identifier: 'milestone-m1',
  title: 'Bottle',
  body: 'Citra Pale',
  fireAt: new Date(Date.now() + 86_400_000),
  batchId: 'b1',
  milestoneId: 'm1',
};

let notifications;

beforeEach(() => {
  jest.resetAllMocks();
  notifications = createNotifications();
});

describe('permission', () => {
  test.each([
    ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    ['iOS provisional', { status: 'undetermined', ios: { status: 3 } }, 'granted'],
    ['iOS before the prompt', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
    ['Android 13 before the prompt', { status: 'denied', canAskAgain: true }, 'undetermined'],
    ['Android 13 switched off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
    ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('%s', async (_name, nativeStatus, expected) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(nativeStatus);
    expect(await notifications.getPermission()).toBe(expected);
  });

  test('creates a channel before the prompt on Android only', async () => {
    let channelCountAtPrompt;
    ExpoNotifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = ExpoNotifications.setNotificationChannelAsync.mock.calls.length;
      return { status: 'granted' };
    });
    await notifications.requestPermission();
    expect(channelCountAtPrompt).toBe(Platform.select({ android: 1, ios: 0 }));
  });
});

describe('scheduling', () => {
  const getScheduledRequest = () => ExpoNotifications.scheduleNotificationAsync.mock.lastCall[0];

  test('schedules a date trigger under the given identifier', async () => {
    await notifications.schedule(REQUEST);
    expect(getScheduledRequest()).toMatchObject({
      identifier: 'milestone-m1',
      content: { title: 'Bottle', body: 'Citra Pale', data: { batchId: 'b1', milestoneId: 'm1' } },
      trigger: { type: 'date', date: REQUEST.fireAt, channelId: 'reminders' },
    });
  });

  test('attaches a "Mark done" action that opens the app', async () => {
    await notifications.schedule(REQUEST);
    expect(ExpoNotifications.setNotificationCategoriesAsync.mock.lastCall[0]).toMatchObject([
      {
        identifier: getScheduledRequest().content.categoryIdentifier,
        actions: [{ buttonTitle: 'Mark done', options: { opensAppToForeground: true } }],
      },
    ]);
  });

  test('omits a null milestoneId', async () => {
    await notifications.schedule({ ...REQUEST, milestoneId: null });
    expect(getScheduledRequest().content.data).toStrictEqual({ batchId: 'b1' });
  });

  test('skips a time that is about to pass', async () => {
    await notifications.schedule({ ...REQUEST, fireAt: new Date(Date.now() + 1000) });
    expect(ExpoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('registers the category again after a failure', async () => {
    ExpoNotifications.setNotificationCategoriesAsync.mockRejectedValueOnce(new Error('Failed'));
    await expect(notifications.schedule(REQUEST)).rejects.toThrow('Failed');
    await notifications.schedule(REQUEST);
    expect(ExpoNotifications.setNotificationCategoriesAsync).toHaveBeenCalledTimes(2);
  });

  test('lists the scheduled identifiers', async () => {
    ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'a' }]);
    expect(await notifications.getScheduledIdentifiers()).toEqual(['a']);
  });
});

describe('responses', () => {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };

  function buildResponse({
    actionIdentifier = 'default',
    date = 1,
    data = { batchId: 'b1' },
  } = {}) {
    return {
      actionIdentifier,
      notification: { date, request: { identifier: 'n1', content: { data } } },
    };
  }

  function emitResponse(response) {
    ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  }

  function launchWithResponse(response) {
    ExpoNotifications.getLastNotificationResponse.mockReturnValue(response);
    return notifications.subscribeToResponses(listener);
  }

  beforeEach(() => {
    ExpoNotifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
    ExpoNotifications.dismissNotificationAsync.mockResolvedValue();
  });

  test('delivers the response that launched the app', () => {
    launchWithResponse(buildResponse());
    expect(listener).toHaveBeenCalledWith({ batchId: 'b1', milestoneId: null, action: 'open' });
  });

  test('clears the launch response', () => {
    launchWithResponse(buildResponse());
    expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('delivers the launch response once when it also arrives as an event', () => {
    launchWithResponse(buildResponse());
    emitResponse(buildResponse());
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('delivers a later notification with the same identifier', () => {
    launchWithResponse(buildResponse());
    emitResponse(buildResponse({ date: 2 }));
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('delivers "Mark done" with its milestone', () => {
    const data = { batchId: 'b1', milestoneId: 'm1' };
    launchWithResponse(null);
    emitResponse(buildResponse({ actionIdentifier: 'markDone', data }));
    expect(listener).toHaveBeenCalledWith({ ...data, action: 'markDone' });
  });

  test('dismisses the notification', () => {
    launchWithResponse(buildResponse());
    expect(ExpoNotifications.dismissNotificationAsync).toHaveBeenCalledWith('n1');
  });

  test('ignores a notification without a batchId', () => {
    launchWithResponse(buildResponse({ data: null }));
    expect(listener).not.toHaveBeenCalled();
  });

  test('removes the native subscription on unsubscribe', () => {
    launchWithResponse(null)();
    expect(subscription.remove).toHaveBeenCalled();
  });
});
