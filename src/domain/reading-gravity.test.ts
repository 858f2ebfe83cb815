import { buildReading } from '@test/support/builders';

import { getLatestGravity, getReadingGravity } from './reading-gravity';

function buildBrixReading(brix, fields = {}) {
  return buildReading({ instrument: 'refractometer', brix, wortCorrectionFactor: 1, ...fields });
}

describe('getReadingGravity', () => {
  test('leaves a hydrometer reading without a calibration unchanged', () => {
    expect(getReadingGravity(buildReading({ gravity: 1.05, temperatureCelsius: 60 }), null)).toBe(
      1.05,
    );
  });

  test('corrects a hydrometer reading for its sample temperature', () => {
    const reading = buildReading({ gravity: 1.05, temperatureCelsius: 60, calibrationCelsius: 20 });
    expect(getReadingGravity(reading, null)).toBe(1.0659);
  });

  test('corrects a refractometer reading for alcohol', () => {
    expect(getReadingGravity(buildBrixReading(6), 1.05)).toBe(1.008);
  });

  test('applies the wort correction factor to the reading but not to OG', () => {
    expect(getReadingGravity(buildBrixReading(6.24, { wortCorrectionFactor: 1.04 }), 1.05)).toBe(
      1.008,
    );
  });

  test('uses the plain conversion for unfermented wort', () => {
    expect(getReadingGravity(buildBrixReading(20), 1.0829)).toBe(1.083);
  });

  test('returns null for a refractometer reading without an OG', () => {
    expect(getReadingGravity(buildBrixReading(6), null)).toBeNull();
  });
});

describe('getLatestGravity', () => {
  test('selects by time, not by position', () => {
    const readings = [
      buildReading({ takenAt: '2027-01-10T08:00:00', gravity: 1.012 }),
      buildReading({ takenAt: '2027-01-05T08:00:00', gravity: 1.03 }),
    ];
    expect(getLatestGravity(readings, 1.05)).toBe(1.012);
  });

  test('skips refractometer readings without an OG', () => {
    const readings = [
      buildReading({ gravity: 1.02 }),
      buildBrixReading(6, { takenAt: '2027-01-11T08:00:00' }),
    ];
    expect(getLatestGravity(readings, null)).toBe(1.02);
  });
});
