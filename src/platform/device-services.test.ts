import { toast } from 'burnt';
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Alert, Appearance, AppState, Platform, Share } from 'react-native';
import PhotoShare from 'react-native-share';

import { createDeviceServices } from './device-services';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@expo/ui/community/datetime-picker', () => ({}));
jest.mock('@expo/ui/community/menu', () => ({}));
jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const { backupStorage, dialogs, fileStorage, haptics, sharing, system, toasts } =
  createDeviceServices();

beforeEach(() => jest.clearAllMocks());

test('backs up to iCloud on iOS and to a directory on Android', () => {
  expect(backupStorage.title).toBe(
    Platform.select({ ios: 'iCloud backup', android: 'Backup folder' }),
  );
});

describe('sharing', () => {
  const file = { directory: 'temporary', name: 'a.jpg' };

  test('shares text alone through the system share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await sharing.shareText('Citra Pale', []);
    expect(Share.share).toHaveBeenCalledWith({ message: 'Citra Pale' });
  });

  test('shares text and photos together, without failing on cancel', async () => {
    await sharing.shareText('Citra Pale', [file]);
    expect(PhotoShare.open).toHaveBeenCalledWith({
      message: 'Citra Pale',
      urls: [fileStorage.getUri(file)],
      type: 'image/jpeg',
      failOnCancel: false,
    });
  });

  test('shares a file with its type', async () => {
    await sharing.shareFile(file, 'application/json');
    expect(shareAsync).toHaveBeenCalledWith(fileStorage.getUri(file), {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  test('copies text', async () => {
    await sharing.copyText('Citra Pale');
    expect(setStringAsync).toHaveBeenCalledWith('Citra Pale');
  });
});

describe('dialogs', () => {
  function openDialog(open) {
    jest.spyOn(Alert, 'alert').mockImplementation();
    const result = open();
    const [, , buttons, options] = Alert.alert.mock.lastCall;
    return { result, buttons, options };
  }

  const confirmDeletion = () =>
    dialogs.confirm({ title: 'Delete?', confirmLabel: 'Delete', isDestructive: true });

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves %s to %s', async (label, expected) => {
    const { result, buttons } = openDialog(confirmDeletion);
    buttons.find(({ text }) => text === label).onPress();
    expect(await result).toBe(expected);
  });

  test('styles a destructive confirmation', () => {
    const { buttons } = openDialog(confirmDeletion);
    expect(buttons.map(({ style }) => style)).toEqual(['cancel', 'destructive']);
  });

  test('resolves a dismissed confirmation to false', async () => {
    const { result, options } = openDialog(confirmDeletion);
    options.onDismiss();
    expect(await result).toBe(false);
  });

  test('resolves a dismissed alert', async () => {
    const { result, options } = openDialog(() => dialogs.alert('Not saved', 'Try again'));
    options.onDismiss();
    await expect(result).resolves.toBeUndefined();
  });
});

describe('feedback', () => {
  test('shows an error toast', () => {
    toasts.showError('Backup failed');
    expect(toast.mock.lastCall[0]).toMatchObject({ title: 'Backup failed', preset: 'error' });
  });

  test('announces a toast on iOS only', () => {
    toasts.showSuccess('Saved');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledTimes(
      Platform.select({ ios: 1, android: 0 }),
    );
  });

  test('plays a haptic effect', () => {
    notificationAsync.mockResolvedValue();
    haptics.play('success');
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });
});

describe('system', () => {
  function stubLocale({ measurementSystem = 'metric', firstWeekday = 2 }) {
    getLocales.mockReturnValue([{ languageTag: 'en-GB', measurementSystem }]);
    getCalendars.mockReturnValue([{ firstWeekday }]);
  }

  test.each([
    ['us', 'us'],
    ['uk', 'metric'],
    [null, 'metric'],
  ])('maps measurementSystem %s to %s units', (measurementSystem, expected) => {
    stubLocale({ measurementSystem });
    expect(system.getLocale().units).toBe(expected);
  });

  test.each([
    [1, 0],
    [7, 6],
    [null, 1],
  ])('maps firstWeekday %s to day index %s', (firstWeekday, expected) => {
    stubLocale({ firstWeekday });
    expect(system.getLocale().firstWeekday).toBe(expected);
  });

  test.each([
    ['system', 'auto'],
    ['dark', 'dark'],
  ])('applies theme %s as color scheme %s', (theme, expected) => {
    jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
    system.applyTheme(theme, '#15110D');
    expect(Appearance.setColorScheme).toHaveBeenCalledWith(expected);
  });

  test('applies the background color to the window', () => {
    system.applyTheme('dark', '#15110D');
    expect(setBackgroundColorAsync).toHaveBeenCalledWith('#15110D');
  });

  test.each([
    ['active', 1],
    ['background', 0],
  ])('calls the foreground listener for state %s %d times', (state, expectedCallCount) => {
    const listener = jest.fn();
    system.subscribeToForeground(listener);
    AppState.addEventListener.mock.lastCall[1](state);
    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});
