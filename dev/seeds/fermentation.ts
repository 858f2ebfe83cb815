import { generateLoggedReadings } from '@test/support/logged-readings';

import type { Batch } from '@/domain/batch';
import { addCalendarDays } from '@/domain/calendar-date';
import { MAX_READINGS_PER_BATCH } from '@/domain/limits';

import { createSampleBatch, type SampleBatch } from '../seeding/sample-batch';
import type { Seed } from '../seeding/seed';

const LOGGED_AGE_DAYS = 22;
const STABLE_READINGS: SampleBatch['readings'] = [
  [2, 1.036, 19],
  [5, 1.018, 20],
  [9, 1.012, 19],
  [12, 1.012, 19],
];
const STUCK_READINGS: SampleBatch['readings'] = [
  [3, 1.034, 17],
  [8, 1.023, 15],
  [12, 1.023, 14],
];

/** One batch for each readiness state, and one with the maximum number of readings. */
export const seed: Seed = ({ today }) => {
  const createBatch = (id: string, name: string, fields: Partial<SampleBatch> = {}): Batch =>
    createSampleBatch(
      {
        id,
        name,
        style: 'American Pale Ale',
        status: 'fermenting',
        ageDays: 12,
        og: 1.052,
        recipe: '4.4 kg Maris Otter\n40 g Cascade, 10 min',
        milestones: [{ kind: 'bottle', day: 14 }],
        ...fields,
      },
      today,
    );

  return {
    batches: [
      createBatch('no-readings', 'First Pale'),
      createBatch('one-reading', 'Second Pale', { ageDays: 4, readings: [[4, 1.024, 20]] }),
      createBatch('stable', 'Steady Pale', { expectedAttenuation: 79, readings: STABLE_READINGS }),
      createBatch('stuck', 'Cold Shed Pale', { readings: STUCK_READINGS }),
      createBatch('no-og', 'Kit Pale', { og: null, readings: STABLE_READINGS }),
      {
        ...createBatch('logged', 'Logged Pale', { ageDays: LOGGED_AGE_DAYS, milestones: [] }),
        readings: generateLoggedReadings(
          addCalendarDays(today, -LOGGED_AGE_DAYS),
          MAX_READINGS_PER_BATCH,
        ),
      },
    ],
  };
};
