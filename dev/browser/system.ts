import { toLocalInstant } from '@/domain/calendar-date';
import type { Locale, System } from '@/services/system';

import appConfig from '../app.json';
import { dialogs } from './dialogs';
import type { QueryOptions } from './query-options';

const SUNDAY = 0;
const MONDAY = 1;

function createLocale(languageTag: string): Locale {
  const isUnitedStates = new Intl.Locale(languageTag).maximize().region === 'US';
  return isUnitedStates
    ? { languageTag, units: 'us', firstWeekday: SUNDAY }
    : { languageTag, units: 'metric', firstWeekday: MONDAY };
}

export function createSystem({ today, locale: languageTag }: QueryOptions): System {
  const locale = createLocale(languageTag ?? navigator.language);
  const clockOffsetMs = today ? toLocalInstant(today).setHours(9, 41) - Date.now() : 0;
  const root = document.documentElement;

  return {
    appVersion: appConfig.expo.version,
    getLocale: () => locale,
    getNow: () => new Date(Date.now() + clockOffsetMs),
    createId: () => crypto.randomUUID(),
    subscribeToForeground(listener) {
      function notifyIfVisible(): void {
        if (!document.hidden) listener();
      }
      document.addEventListener('visibilitychange', notifyIfVisible);
      return () => document.removeEventListener('visibilitychange', notifyIfVisible);
    },
    applyTheme(theme, backgroundColor) {
      root.style.colorScheme = theme === 'system' ? 'light dark' : theme;
      root.style.backgroundColor = backgroundColor;
    },
    // End-to-end tests wait for this attribute.
    hideSplashScreen: () => root.setAttribute('data-app-ready', ''),
    openSettings: () => dialogs.alert('Settings stand-in', 'A phone opens its own settings here.'),
  };
}
