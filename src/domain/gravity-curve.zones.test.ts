import { buildBatch, buildReading } from '@test/support/builders';

import { getGravityCurve, getTemperatureCurve } from './gravity-curve';

const EARLY_READING = buildReading({ takenAt: '2027-01-04T12:00:00', gravity: 1.03 });
const LATE_READING = buildReading({
  takenAt: '2027-01-07T06:00:00',
  gravity: 1.015,
  temperatureCelsius: 19,
});
const readings = [LATE_READING, EARLY_READING];

function getDays(fields) {
  return getGravityCurve(buildBatch({ readings, ...fields })).map(({ day }) => day);
}

test('starts with OG and continues with the readings in time order', () => {
  expect(getGravityCurve(buildBatch({ brewDate: '2027-01-02', og: 1.05, readings }))).toEqual([
    { day: 0, gravity: 1.05 },
    { day: 2.5, gravity: 1.03 },
    { day: 5.25, gravity: 1.015 },
  ]);
});

test('counts from the first reading without a brew date', () => {
  expect(getDays({ brewDate: null })).toEqual([0.5, 3.25]);
});

test('counts from the first reading when it precedes the brew date', () => {
  expect(getDays({ brewDate: '2027-01-06' })).toEqual([0.5, 3.25]);
});

test('is unaffected by a daylight saving change', () => {
  const reading = buildReading({ takenAt: '2027-11-13T12:00:00' });
  expect(getDays({ brewDate: '2027-10-30', readings: [reading] })).toEqual([14.5]);
});

test('omits a refractometer reading without an OG', () => {
  const reading = buildReading({ instrument: 'refractometer', brix: 6, wortCorrectionFactor: 1 });
  expect(getDays({ og: null, readings: [reading] })).toEqual([]);
});

test('the temperature curve has only the readings with a temperature', () => {
  expect(getTemperatureCurve(buildBatch({ readings }))).toEqual([
    { day: 5.25, temperatureCelsius: 19 },
  ]);
});
