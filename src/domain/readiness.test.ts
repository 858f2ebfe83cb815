import { buildBatch, buildReading } from '@test/support/builders';
import { buildDailyReadings } from '@test/support/daily-readings';

import { getReadiness } from './readiness';

/** OG 1.048 at the default 75% attenuation gives an expected FG of 1.012. */
function getState(gravitiesByDay, fields = {}) {
  const readings = buildDailyReadings(gravitiesByDay);
  return getReadiness(buildBatch({ og: 1.048, readings, ...fields })).state;
}

test.each([
  ['no reading', {}, 'needsReadings'],
  ['one reading', { 10: 1.012 }, 'needsReadings'],
  ['readings two days apart', { 8: 1.012, 10: 1.012 }, 'needsReadings'],
  ['readings three days apart', { 7: 1.012, 10: 1.012 }, 'stable'],
  ['a span of 0.001', { 7: 1.013, 10: 1.012 }, 'stable'],
  ['a span of 0.0011', { 7: 1.0131, 10: 1.012 }, 'stillChanging'],
  ['a rise of 0.0011', { 7: 1.012, 10: 1.0131 }, 'stillChanging'],
  ['a different median between the end days', { 7: 1.012, 9: 1.015, 10: 1.012 }, 'stillChanging'],
  ['a different median before the compared days', { 6: 1.03, 7: 1.012, 10: 1.012 }, 'stable'],
  ['a change since the only earlier day', { 3: 1.03, 9: 1.012, 10: 1.012 }, 'stillChanging'],
  ['an outlier on the latest day', { 7: 1.012, 10: [1.012, 1.012, 1.02] }, 'stable'],
  ['an outlier on the earliest day', { 7: [1.012, 1.012, 1.02], 10: 1.012 }, 'stable'],
  [
    'an even count whose median is 0.00105 away',
    { 7: 1.012, 10: [1.013, 1.0131] },
    'stillChanging',
  ],
  ['0.004 above the expected FG', { 7: 1.016, 10: 1.016 }, 'stable'],
  ['0.0041 above the expected FG', { 7: 1.016, 10: 1.0161 }, 'stableButHigh'],
  ['far below the expected FG', { 7: 1.002, 10: 1.002 }, 'stable'],
])('with %s', (_description, gravitiesByDay, expectedState) => {
  expect(getState(gravitiesByDay)).toBe(expectedState);
});

test('uses the expected attenuation where the batch has one', () => {
  expect(getState({ 7: 1.016, 10: 1.016 }, { expectedAttenuation: 85 })).toBe('stableButHigh');
});

test('does not judge the level without an OG', () => {
  expect(getState({ 7: 1.03, 10: 1.03 }, { og: null })).toBe('stableWithoutOg');
});

test('counts calendar days, not 72 hours', () => {
  const readings = ['2027-01-07T23:00:00', '2027-01-10T06:00:00'].map((takenAt) =>
    buildReading({ takenAt }),
  );
  expect(getState({}, { readings })).toBe('stable');
});
