import { ref } from 'valtio/vanilla';

import { addCalendarDays, toCalendarDate, toLocalInstant } from '@/domain/calendar-date';

import type { Store } from './store';

/** Updates `state.today` and `state.locale` at midnight and on foreground. Returns `stop`. */
export function startClock({ state, services: { system } }: Store): () => void {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refresh(): void {
    const now = system.getNow();
    state.today = toCalendarDate(now);
    const locale = system.getLocale();
    if (JSON.stringify(locale) !== JSON.stringify(state.locale)) state.locale = ref(locale);

    const nextMidnight = toLocalInstant(addCalendarDays(state.today, 1));
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refresh, nextMidnight.getTime() - now.getTime());
  }

  refresh();
  const unsubscribe = system.subscribeToForeground(refresh);
  return () => {
    clearTimeout(midnightTimer);
    unsubscribe();
  };
}
