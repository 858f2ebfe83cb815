/** Returns every item that shares the highest score. An item whose score is null is ignored. */
export function findLeaders<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number | null,
): Item[] {
  let leaders: Item[] = [];
  let highestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score === null || score < highestScore) continue;
    if (score > highestScore) leaders = [];
    highestScore = score;
    leaders.push(item);
  }
  return leaders;
}

/** Returns the non-empty groups that have the most batches. */
export function findLargestGroups<Group extends { batches: readonly unknown[] }>(
  groups: readonly Group[],
): Group[] {
  return findLeaders(groups, ({ batches }) => batches.length || null);
}
