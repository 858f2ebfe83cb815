import type { Batch } from '../batch';
import { getBatchFigures } from '../batch-figures';
import { roundToDecimals } from '../decimal';

export interface AbvBin {
  /** The bin covers `minAbv` up to, but excluding, `minAbv + 1`. */
  minAbv: number;
  batches: Batch[];
}

/** One bin per percent from the weakest batch to the strongest, by displayed ABV. */
export function buildAbvHistogram(batches: readonly Batch[]): AbvBin[] {
  const batchesByMinAbv = new Map<number, Batch[]>();
  for (const batch of batches) {
    const { abv, isAbvProvisional } = getBatchFigures(batch);
    if (abv === null || isAbvProvisional) continue;
    const minAbv = Math.floor(roundToDecimals(abv, 1));
    const binBatches = batchesByMinAbv.get(minAbv);
    if (binBatches) binBatches.push(batch);
    else batchesByMinAbv.set(minAbv, [batch]);
  }

  const bins: AbvBin[] = [];
  const lastMinAbv = Math.max(...batchesByMinAbv.keys());
  for (let minAbv = Math.min(...batchesByMinAbv.keys()); minAbv <= lastMinAbv; minAbv += 1) {
    bins.push({ minAbv, batches: batchesByMinAbv.get(minAbv) ?? [] });
  }
  return bins;
}

/** '5–6%'. */
export function formatAbvBin({ minAbv }: AbvBin): string {
  return `${minAbv}–${minAbv + 1}%`;
}
