import { createSampleBatch } from '../seeding/sample-batch';
import type { Seed } from '../seeding/seed';

/** The smallest log that has statistics: no ratings, yeasts, readings or recipes. */
export const seed: Seed = ({ today }) => ({
  batches: [
    {
      id: 'first-bitter',
      name: 'First Bitter',
      ageDays: 80,
      style: 'Best Bitter',
      og: 1.044,
      fg: 1.011,
    },
    {
      id: 'second-stout',
      name: 'Second Stout',
      ageDays: 30,
      style: 'Irish Extra Stout',
      og: 1.06,
      fg: 1.013,
    },
  ].map((sample) => createSampleBatch(sample, today)),
});
