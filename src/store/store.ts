import pLimit from 'p-limit';
import { proxy, ref } from 'valtio/vanilla';

import { type CalendarDate, toCalendarDate } from '@/domain/calendar-date';
import { memoizeByIdentity } from '@/domain/memoize';
import { createDefaultSettings, type Settings } from '@/domain/settings';
import { compareStrings } from '@/domain/text';
import type { Services } from '@/services/services';
import type { Locale } from '@/services/system';
import type { Log } from '@/storage/generation';
import { LogRepository } from '@/storage/log-repository';

export type LoadStatus = 'loading' | 'ready' | 'readFailed' | 'rootUnreadable' | 'newerFormat';

/** Object values are immutable and held behind `ref()`: deep proxies are too slow for a large log. */
export interface StoreState extends Log {
  loadStatus: LoadStatus;
  canUndoImport: boolean;
  today: CalendarDate;
  locale: Locale;
}

/** Actions are functions that take the store as their first argument. */
export interface Store {
  services: Services;
  state: StoreState;
  repository: LogRepository;
  /** Runs storage tasks one at a time, so that each sees the result of the one before. */
  enqueueWrite<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createStore(services: Services): Store {
  const { system, keyValueStorage } = services;
  const locale = system.getLocale();
  return {
    services,
    repository: new LogRepository(keyValueStorage, () => system.createId()),
    enqueueWrite: pLimit(1),
    state: proxy<StoreState>({
      loadStatus: 'loading',
      batches: ref([]),
      settings: ref(createDefaultSettings(locale.units)),
      unreadableRecords: ref([]),
      canUndoImport: false,
      today: toCalendarDate(system.getNow()),
      locale: ref(locale),
    }),
  };
}

export function getDefaultSettings({ state }: Store): Settings {
  return createDefaultSettings(state.locale.units);
}

/** Publishes data to subscribers. Call it only after the write has resolved. */
export function publishLog({ state, repository }: Store, changes: Partial<Log>): void {
  if (changes.batches) state.batches = ref(changes.batches);
  if (changes.settings) state.settings = ref(changes.settings);
  if (changes.unreadableRecords) state.unreadableRecords = ref(changes.unreadableRecords);
  state.canUndoImport = repository.hasPreviousGeneration();
}

/** Publishes a log that was read or replaced as a whole, with its batches oldest first. */
export function publishWholeLog(store: Store, log: Log): void {
  const batches = [...log.batches].sort((first, second) =>
    compareStrings(first.createdAt, second.createdAt),
  );
  publishLog(store, { ...log, batches });
}

/** Returns an accessor for one feature's state, which `create` builds once per store. */
export function defineStoreSlice<Slice extends object>(
  create: (store: Store) => Slice,
): (store: Store) => Slice {
  return memoizeByIdentity(create);
}
