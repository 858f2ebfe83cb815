import { batchSchema } from '@/domain/batch';

import { generateLog } from './generate-log';

const options = { batchCount: 300, seed: 1, today: '2027-01-11' };

test('generateLog returns only valid batches', () => {
  expect(generateLog(options).filter((batch) => !batchSchema.allows(batch))).toEqual([]);
});

test('generateLog gives each batch its own id', () => {
  expect(new Set(generateLog(options).map(({ id }) => id)).size).toBe(300);
});

test('generateLog repeats its output for the same seed', () => {
  expect(generateLog(options)).toEqual(generateLog(options));
});
