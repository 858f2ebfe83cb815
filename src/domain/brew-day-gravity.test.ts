import { buildBatch, buildReading } from '@test/support/builders';

import { getBrewDayGravity } from './brew-day-gravity';

function buildBatchWithReading(readingFields, batchFields) {
  const readings = [buildReading({ takenAt: '2027-01-02T15:00:00', ...readingFields })];
  return buildBatch({ brewDate: '2027-01-02', og: null, fg: null, readings, ...batchFields });
}

test('a hydrometer reading on brew day gives its gravity', () => {
  expect(getBrewDayGravity(buildBatchWithReading({ gravity: 1.048 }))).toBe(1.048);
});

test('12.48 °Bx with a factor of 1.04 is 12 °P, or 1.048', () => {
  const reading = { instrument: 'refractometer', brix: 12.48, wortCorrectionFactor: 1.04 };
  expect(getBrewDayGravity(buildBatchWithReading(reading))).toBeCloseTo(1.048, 3);
});

test('a reading after brew day gives null', () => {
  expect(getBrewDayGravity(buildBatchWithReading({ takenAt: '2027-01-03T09:00:00' }))).toBeNull();
});

test('a reading below the FG gives null', () => {
  expect(getBrewDayGravity(buildBatchWithReading({ gravity: 1.008 }, { fg: 1.01 }))).toBeNull();
});
