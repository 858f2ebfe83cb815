import { PAST_SAMPLES } from '../seeding/demo-past-batches';
import { createSampleBatch } from '../seeding/sample-batch';
import type { Seed } from '../seeding/seed';

const BATCH_COUNT = 140;
const LONG_STYLE = 'Imperial Barrel-Aged Blackcurrant and Liquorice Farmhouse Porter';

/** Ten years of irregular brewing, with a long custom style and one very strong beer. */
export const seed: Seed = ({ today }) => ({
  batches: Array.from({ length: BATCH_COUNT }, (_, index) => {
    const isLongStyle = index % 9 === 0;
    return createSampleBatch(
      {
        ...PAST_SAMPLES[index % PAST_SAMPLES.length],
        id: `batch-${index}`,
        name: `Batch ${BATCH_COUNT - index}`,
        ageDays: 50 + index * 25 + ((index * index * 7) % 90),
        abvManual: index === 0 ? 17.5 : null,
        ...(isLongStyle && { style: LONG_STYLE, tastingNotes: [{ day: 42, rating: 4.5 }] }),
      },
      today,
    );
  }),
});
