import { type } from 'arktype';

import { calendarDateSchema } from '@/domain/batch';

/** Undeclared parameters belong to the app's routes and are ignored. */
const queryOptionsSchema = type({
  'seed?': 'string',
  'batchCount?': 'string.integer.parse',
  'today?': calendarDateSchema,
  'locale?': 'string',
  'theme?': "'system' | 'light' | 'dark'",
  'notifications?': "'granted' | 'denied'",
  'camera?': "'denied' | 'unavailable'",
  'backup?': "'fail' | 'slow' | 'unavailable' | 'notChosen'",
  'storage?': "'unreadable' | 'newer' | 'rootMissing' | 'damagedRecord' | 'writeFails'",
  'disk?': "'full'",
  'crash?': "'menu'",
});

export type QueryOptions = typeof queryOptionsSchema.infer;
export type QueryParameters = typeof queryOptionsSchema.inferIn;

/** Navigation drops the query string, so these are kept for the lifetime of the tab. */
const SESSION_PARAMETER_NAMES = ['today', 'locale'];

export function readQueryOptions(): QueryOptions {
  const parameters = Object.fromEntries(new URLSearchParams(location.search));
  for (const name of SESSION_PARAMETER_NAMES) {
    const value = parameters[name] ?? sessionStorage.getItem(name);
    if (value === null) continue;
    parameters[name] = value;
    sessionStorage.setItem(name, value);
  }
  return queryOptionsSchema.assert(parameters);
}
