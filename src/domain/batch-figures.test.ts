import { buildBatch, buildReading, buildTastingNote } from '@test/support/builders';

import { getBatchFigures } from './batch-figures';
import { computeQuickStats } from './quick-stats';

const TODAY = '2027-01-11';

test('a manual ABV of 0 overrides the calculated value', () => {
  expect(getBatchFigures(buildBatch({ og: 1.05, fg: 1.01, abvManual: 0 })).abv).toBe(0);
});

test('the latest reading gives a provisional ABV while FG is unknown', () => {
  const readings = [
    buildReading({ takenAt: '2027-01-10T08:00:00', gravity: 1.013 }),
    buildReading({ takenAt: '2027-01-05T08:00:00', gravity: 1.03 }),
  ];
  expect(getBatchFigures(buildBatch({ og: 1.052, readings }))).toMatchObject({
    abv: 5.1,
    isAbvProvisional: true,
  });
});

test('a reading above OG gives an ABV of 0', () => {
  const batch = buildBatch({ og: 1.05, readings: [buildReading({ gravity: 1.052 })] });
  expect(getBatchFigures(batch).abv).toBe(0);
});

test('the rating is the mean of the tasting notes', () => {
  const tastingNotes = [buildTastingNote({ rating: 4 }), buildTastingNote({ rating: 3 })];
  expect(getBatchFigures(buildBatch({ tastingNotes })).rating).toBe(3.5);
});

test('quick stats count a planned batch but leave it out of the averages and the year', () => {
  const batches = [
    buildBatch({ abvManual: 4 }),
    buildBatch({ abvManual: 10, status: 'planned', brewDate: '2027-02-01' }),
  ];
  expect(computeQuickStats(batches, TODAY)).toMatchObject({
    batchCount: 2,
    averageAbv: 4,
    thisYearCount: 1,
  });
});

test('quick stats leave out a provisional ABV', () => {
  const batch = buildBatch({ og: 1.05, readings: [buildReading()] });
  expect(computeQuickStats([batch], TODAY).averageAbv).toBeNull();
});
