import type { Batch, Status } from './batch';
import { getBatchFigures } from './batch-figures';
import { getDateSortKey, getNameSortKey, getSearchText } from './batch-keys';
import type { CalendarDate } from './calendar-date';
import type { SortDirection, SortField } from './settings';
import { getEffectiveStatus } from './status';
import { createQueryMatcher, getNameKey } from './text';

/** A batch must match every criterion: all tags, but any one of the styles or statuses. */
export interface BatchCriteria {
  query: string;
  styleNames: readonly string[];
  tagNames: readonly string[];
  statuses: readonly Status[];
}

export const EMPTY_CRITERIA: BatchCriteria = {
  query: '',
  styleNames: [],
  tagNames: [],
  statuses: [],
};

/** Keeps the batches that contain every word of `query`, ignoring case and accents. */
export function searchBatches(batches: readonly Batch[], query: string): readonly Batch[] {
  if (query.trim() === '') return batches;
  const matchesQuery = createQueryMatcher(query);
  return batches.filter((batch) => matchesQuery(getSearchText(batch)));
}

/** Greater than any key that `getSortKeys` returns. */
const MISSING_KEY = 1e9;

function rankNames(batches: readonly Batch[]): number[] {
  const names = batches.map(getNameSortKey);
  const ranks = new Map<string, number>();
  for (const name of [...new Set(names)].sort()) ranks.set(name, ranks.size);
  return names.map((name) => ranks.get(name) ?? 0);
}

/** Returns a non-negative integer for each batch that has a value for `sortField`. */
function getSortKeys(batches: readonly Batch[], sortField: SortField): (number | null)[] {
  if (sortField === 'date') return batches.map(getDateSortKey);
  if (sortField === 'name') return rankNames(batches);
  return batches.map((batch) => {
    const value = getBatchFigures(batch)[sortField];
    return value === null ? null : Math.round(value * 1e6);
  });
}

/**
 * Missing values sort last in both directions. Ties are in reverse input order, which is newest
 * first for the store's batches.
 *
 * Each key is packed with its batch's position into one number, so that the engine sorts natively
 * instead of calling an interpreted comparator for every comparison.
 */
export function sortBatches(
  batches: readonly Batch[],
  sortField: SortField,
  sortDirection: SortDirection,
): Batch[] {
  const sign = sortDirection === 'ascending' ? 1 : -1;
  const count = batches.length;
  const reversedBatches = [...batches].reverse();
  const keys = getSortKeys(reversedBatches, sortField);
  const packedKeys = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    const key = keys[index] ?? null;
    packedKeys[index] = (MISSING_KEY + (key === null ? MISSING_KEY : key * sign)) * count + index;
  }
  packedKeys.sort();

  const sortedBatches = new Array<Batch>(count);
  for (let index = 0; index < count; index++) {
    sortedBatches[index] = reversedBatches[(packedKeys[index] as number) % count] as Batch;
  }
  return sortedBatches;
}

/** Preserves the order of `batches`. */
export function filterBatches(
  batches: readonly Batch[],
  { query, styleNames, tagNames, statuses }: BatchCriteria,
  today: CalendarDate,
): readonly Batch[] {
  let matches = batches;
  if (statuses.length > 0) {
    matches = matches.filter((batch) => statuses.includes(getEffectiveStatus(batch, today)));
  }
  if (styleNames.length > 0) {
    const styleKeys = new Set(styleNames.map(getNameKey));
    matches = matches.filter((batch) => styleKeys.has(getNameKey(batch.style)));
  }
  for (const tagKey of tagNames.map(getNameKey)) {
    matches = matches.filter((batch) => batch.tagNames.some((name) => getNameKey(name) === tagKey));
  }
  return searchBatches(matches, query);
}
