import { calculateRefractometerGravity } from './refractometer';

// The first two rows are from Brewtarget's tests of Novotný's quadratic.
test.each([
  [12, 6, 1.008902, 6],
  [20, 9, 1.009423, 6],
  [20, 20, 1.08, 4],
])(
  '%d °Bx falling to %d °Bx is SG %d',
  (originalBrix, currentBrix, expectedGravity, decimalCount) => {
    const gravity = calculateRefractometerGravity({
      originalBrix,
      currentBrix,
      wortCorrectionFactor: 1,
    });
    expect(gravity).toBeCloseTo(expectedGravity, decimalCount);
  },
);

test('divides both readings by the wort correction factor', () => {
  const input = { originalBrix: 12.48, currentBrix: 6.24, wortCorrectionFactor: 1.04 };
  expect(calculateRefractometerGravity(input)).toBeCloseTo(1.008902, 6);
});
