import type { Batch } from './batch';
import { sortBatches } from './batch-query';
import { compareStrings, getNameKey } from './text';

export const MAX_COMPARED_BATCH_COUNT = 3;

/** In the order in which they are offered. */
const RELATIONS = ['original', 'duplicate', 'sameStyle', 'other'] as const;
export type Relation = (typeof RELATIONS)[number];

export interface Comparison {
  /** Oldest first, so that recipe changes read forwards in time. */
  batches: Batch[];
  /** The number of requested ids that are not in the log. */
  missingCount: number;
}

function compareOldestFirst(first: Batch, second: Batch): number {
  const latestDate = '9999';
  return (
    compareStrings(first.brewDate ?? latestDate, second.brewDate ?? latestDate) ||
    compareStrings(first.createdAt, second.createdAt)
  );
}

/** Ignores repeated ids and those after the third. */
export function resolveComparison(
  allBatches: readonly Batch[],
  batchIds: readonly string[],
): Comparison {
  const uniqueIds = [...new Set(batchIds)].slice(0, MAX_COMPARED_BATCH_COUNT);
  const batches = allBatches.filter(({ id }) => uniqueIds.includes(id)).sort(compareOldestFirst);
  return { batches, missingCount: uniqueIds.length - batches.length };
}

function getRelation(candidate: Batch, selectedBatches: readonly Batch[]): Relation {
  if (selectedBatches.some(({ sourceBatchId }) => sourceBatchId === candidate.id))
    return 'original';
  const isDuplicate =
    candidate.sourceBatchId !== null &&
    selectedBatches.some(({ id, sourceBatchId }) =>
      [id, sourceBatchId].includes(candidate.sourceBatchId),
    );
  if (isDuplicate) return 'duplicate';
  const styleKey = getNameKey(candidate.style);
  const hasSameStyle = selectedBatches.some(({ style }) => getNameKey(style) === styleKey);
  return styleKey !== '' && hasSameStyle ? 'sameStyle' : 'other';
}

/** Every batch outside `selectedBatches`, grouped by its closest relation to them, newest first. */
export function groupCandidates(
  allBatches: readonly Batch[],
  selectedBatches: readonly Batch[],
): { relation: Relation; batches: Batch[] }[] {
  const groups: Record<Relation, Batch[]> = {
    original: [],
    duplicate: [],
    sameStyle: [],
    other: [],
  };
  for (const batch of sortBatches(allBatches, 'date', 'descending')) {
    if (!selectedBatches.includes(batch)) groups[getRelation(batch, selectedBatches)].push(batch);
  }
  return RELATIONS.map((relation) => ({ relation, batches: groups[relation] }));
}
