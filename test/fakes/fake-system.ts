import { randomUUID } from 'node:crypto';

import type { Locale, System } from '@/services/system';

export interface FakeSystem extends System {
  now: Date;
  locale: Locale;
  appliedTheme: string | null;
  /** The applied theme at the moment the splash screen was hidden. */
  themeAtSplashHide: string | null;
  openSettingsCount: number;
  emitForeground(): void;
}

/** The clock is fixed at Monday 11 January 2027, 10:00 local time. */
export function createFakeSystem(): FakeSystem {
  const listeners = new Set<() => void>();
  const system: FakeSystem = {
    appVersion: '1.0.0',
    now: new Date(2027, 0, 11, 10),
    locale: { languageTag: 'en-GB', units: 'metric', firstWeekday: 1 },
    appliedTheme: null,
    themeAtSplashHide: null,
    openSettingsCount: 0,
    getLocale: () => system.locale,
    getNow: () => system.now,
    createId: () => randomUUID(),
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitForeground: () => listeners.forEach((listener) => listener()),
    applyTheme: (theme) => void (system.appliedTheme = theme),
    hideSplashScreen: () => void (system.themeAtSplashHide = system.appliedTheme),
    openSettings: async () => void (system.openSettingsCount += 1),
  };
  return system;
}
