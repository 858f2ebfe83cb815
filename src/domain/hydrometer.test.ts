import { correctHydrometerGravity } from './hydrometer';

// The CRC-derived table at brewery.org/library/HydromCorr0992.html, for a 15 °C calibration.
test.each([
  [10, -0.6],
  [20, 0.9],
  [30, 3.46],
  [40, 6.89],
  [60, 15.89],
])('the correction at %d °C is within 0.2 of %d points', (sampleCelsius, expectedPoints) => {
  const gravity = correctHydrometerGravity({ gravity: 1, sampleCelsius, calibrationCelsius: 15 });
  expect(Math.abs((gravity - 1) * 1000 - expectedPoints)).toBeLessThan(0.2);
});

test('1.050 at 60 °C on a 20 °C hydrometer is 1.0659', () => {
  const input = { gravity: 1.05, sampleCelsius: 60, calibrationCelsius: 20 };
  expect(correctHydrometerGravity(input)).toBeCloseTo(1.0659, 4);
});
