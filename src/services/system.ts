import type { Settings, UnitSystem } from '@/domain/settings';

export interface Locale {
  languageTag: string;
  units: UnitSystem;
  /** 0 is Sunday, as in `Date.prototype.getDay`. */
  firstWeekday: number;
}

export interface System {
  appVersion: string;
  getLocale(): Locale;
  getNow(): Date;
  /** Returns a random UUID. */
  createId(): string;
  /** Calls `listener` when the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
  /** Restyles native controls and sets the window's background colour. */
  applyTheme(theme: Settings['theme'], backgroundColor: string): void;
  hideSplashScreen(): void;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
