import type { Batch } from './batch';
import { getFinalAttenuation } from './batch-figures';
import { groupByYeast } from './batch-groups';
import { calculateMean } from './decimal';
import { getNameKey } from './text';

export interface YeastHistory {
  meanAttenuation: number;
  batchCount: number;
}

/** The brewer's mean attenuation with `yeast`, over the batches that have an OG and an FG. */
export function getYeastHistory(batches: readonly Batch[], yeast: string): YeastHistory | null {
  const group = groupByYeast(batches).find(({ name }) => getNameKey(name) === getNameKey(yeast));
  const attenuations = (group?.batches ?? [])
    .map(getFinalAttenuation)
    .filter((attenuation) => attenuation !== null);
  const meanAttenuation = calculateMean(attenuations);
  return meanAttenuation === null ? null : { meanAttenuation, batchCount: attenuations.length };
}
