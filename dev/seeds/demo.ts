import { PAST_SAMPLES } from '../seeding/demo-past-batches';
import { getRecentSamples } from '../seeding/demo-recent-batches';
import { addDrawnPhotos } from '../seeding/drawn-photos';
import { createSampleBatch } from '../seeding/sample-batch';
import type { Seed } from '../seeding/seed';

const PHOTOGRAPHED_BATCH_ID = 'green-hop-golden';

/** Two years of one brewer's log: 24 batches, dated relative to today. */
export const seed: Seed = async (context) => {
  const batches = [...getRecentSamples(context.today), ...PAST_SAMPLES].map(async (sample) => {
    const batch = createSampleBatch(sample, context.today);
    return batch.id === PHOTOGRAPHED_BATCH_ID ? addDrawnPhotos(context, batch, 3) : batch;
  });
  return { batches: await Promise.all(batches) };
};
