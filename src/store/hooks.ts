import { createContext, use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio/vanilla';

import type { Batch } from '@/domain/batch';
import type { CalendarDate } from '@/domain/calendar-date';
import { createDateFormatter, type DateFormatter } from '@/domain/format-dates';
import type { Settings } from '@/domain/settings';

import type { Store, StoreState } from './store';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('useStore was called outside StoreContext');
  return store;
}

/** Re-renders only when the selected value changes. `select` must not create a new object. */
export function useStoreState<Value>(select: (state: StoreState) => Value): Value {
  const { state } = useStore();
  const subscribeToState = useCallback(
    (listener: () => void) => subscribe(state, listener, true),
    [state],
  );
  return useSyncExternalStore(subscribeToState, () => select(state));
}

export function useBatches(): readonly Batch[] {
  return useStoreState((state) => state.batches);
}

export function useBatch(batchId: string | null | undefined): Batch | undefined {
  return useStoreState((state) =>
    batchId ? state.batches.find(({ id }) => id === batchId) : undefined,
  );
}

export function useSettings(): Settings {
  return useStoreState((state) => state.settings);
}

export function useToday(): CalendarDate {
  return useStoreState((state) => state.today);
}

export function useDateFormatter(): DateFormatter {
  const languageTag = useStoreState((state) => state.locale.languageTag);
  const today = useToday();
  return useMemo(() => createDateFormatter(languageTag, today), [languageTag, today]);
}
