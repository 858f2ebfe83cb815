import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, Linking } from 'react-native';

import type { System } from '@/services/system';

const MONDAY = 1;

export const system: System = {
  appVersion: Constants.expoConfig?.version ?? 'unknown',

  getLocale() {
    const [{ languageTag, measurementSystem }] = getLocales();
    const [{ firstWeekday }] = getCalendars();
    return {
      languageTag,
      // The app's gallons are US gallons, and British brewers measure in litres.
      units: measurementSystem === 'us' ? 'us' : 'metric',
      // expo-localization counts Sunday as 1.
      firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1,
    };
  },

  getNow: () => new Date(),

  createId: () => randomUUID(),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  applyTheme(theme, backgroundColor) {
    Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
    setBackgroundColorAsync(backgroundColor).catch(console.warn);
  },

  hideSplashScreen: () => hide(),

  openSettings: () => Linking.openSettings(),
};
