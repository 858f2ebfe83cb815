import { createSampleBatch } from '../seeding/sample-batch';
import type { Seed } from '../seeding/seed';

const LONG_NAME =
  'Barrel-Aged Imperial Chocolate and Sour Cherry Midwinter Solstice Stout, Mark II';

/** A name of the maximum length, a batch with only a name, and a plan whose date has come. */
export const seed: Seed = ({ today }) =>
  Promise.resolve({
    batches: [
      createSampleBatch(
        {
          id: 'long-name',
          name: LONG_NAME,
          style: 'Imperial Stout',
          ageDays: 90,
          og: 1.11,
          fg: 1.026,
          ibu: 95,
          tagNames: ['barrel', 'competition', 'christmas presents'],
        },
        today,
      ),
      createSampleBatch(
        { id: 'name-only', name: 'First Kit', status: 'brewing', ageDays: 0 },
        today,
      ),
      createSampleBatch(
        { id: 'due-plan', name: 'Weekend Mild', status: 'planned', ageDays: 2 },
        today,
      ),
    ],
  });
