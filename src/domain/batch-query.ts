import type { Batch, Status } from './batch';
import { getBatchFigures } from './batch-figures';
import { getNameSortKey, getSearchText } from './batch-keys';
import type { CalendarDate } from './calendar-date';
import type { Settings, SortDirection, SortField } from './settings';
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

type SortKey = string | number;

const SORT_KEY_GETTERS: Record<SortField, (batch: Batch) => SortKey | null> = {
  date: (batch) => batch.brewDate,
  abv: (batch) => getBatchFigures(batch).abv,
  rating: (batch) => getBatchFigures(batch).rating,
  name: getNameSortKey,
};

/** Keeps the batches that contain every word of `query`, ignoring case and accents. */
export function searchBatches(batches: readonly Batch[], query: string): readonly Batch[] {
  if (query.trim() === '') return batches;
  const matchesQuery = createQueryMatcher(query);
  return batches.filter((batch) => matchesQuery(getSearchText(batch)));
}

function compareNewestFirst(first: Batch, second: Batch): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return first.id < second.id ? -1 : 1;
}

/** Missing values sort last in both directions. Ties are ordered newest first. */
export function sortBatches(
  batches: readonly Batch[],
  sortField: SortField,
  sortDirection: SortDirection,
): Batch[] {
  const getSortKey = SORT_KEY_GETTERS[sortField];
  const entries: { key: SortKey; batch: Batch }[] = [];
  const batchesWithoutKey: Batch[] = [];
  for (const batch of batches) {
    const key = getSortKey(batch);
    if (key === null) batchesWithoutKey.push(batch);
    else entries.push({ key, batch });
  }

  const sign = sortDirection === 'ascending' ? 1 : -1;
  entries.sort((first, second) => {
    if (first.key === second.key) return compareNewestFirst(first.batch, second.batch);
    return first.key < second.key ? -sign : sign;
  });
  return entries.map((entry) => entry.batch).concat(batchesWithoutKey.sort(compareNewestFirst));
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

export function queryBatches(
  batches: readonly Batch[],
  criteria: BatchCriteria,
  { sortField, sortDirection }: Pick<Settings, 'sortField' | 'sortDirection'>,
  today: CalendarDate,
): readonly Batch[] {
  return filterBatches(sortBatches(batches, sortField, sortDirection), criteria, today);
}
