import type { Batch } from './batch';
import { memoizeByIdentity } from './memoize';
import { findStyle } from './styles';
import { compareStrings, getNameKey } from './text';

export interface BatchGroup {
  /** The spelling of the first batch in the group. */
  name: string;
  batches: Batch[];
}

/** Groups by name, ignoring case, surrounding spaces and blank names. Largest group first. */
function groupBatches(
  batches: readonly Batch[],
  getNames: (batch: Batch) => readonly string[],
): BatchGroup[] {
  const groups = new Map<string, BatchGroup>();
  // Most spellings repeat, so each is normalized only once.
  const groupsBySpelling = new Map<string, BatchGroup>();

  function addSpelling(name: string): BatchGroup {
    const key = getNameKey(name);
    const group = groups.get(key) ?? { name: name.trim(), batches: [] };
    groups.set(key, group);
    groupsBySpelling.set(name, group);
    return group;
  }

  for (const batch of batches) {
    for (const name of getNames(batch)) {
      const group = groupsBySpelling.get(name) ?? addSpelling(name);
      if (group.batches.at(-1) !== batch) group.batches.push(batch);
    }
  }
  groups.delete('');
  return [...groups.values()].sort(
    (first, second) =>
      second.batches.length - first.batches.length || compareStrings(first.name, second.name),
  );
}

export const groupByTag = memoizeByIdentity((batches: readonly Batch[]): BatchGroup[] =>
  groupBatches(batches, (batch) => batch.tagNames),
);

export const groupByYeast = memoizeByIdentity((batches: readonly Batch[]): BatchGroup[] =>
  groupBatches(batches, (batch) => [batch.yeast ?? '']),
);

/** A built-in style has its official spelling. Batches without a style are in no group. */
export const groupByStyle = memoizeByIdentity((batches: readonly Batch[]): BatchGroup[] =>
  groupBatches(batches, (batch) => [batch.style]).map((group) => ({
    ...group,
    name: findStyle(group.name)?.name ?? group.name,
  })),
);
