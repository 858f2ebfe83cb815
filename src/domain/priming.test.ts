import { calculatePrimingSugarGrams, calculateResidualCo2Volumes } from './priming';

const GRAMS_PER_OUNCE = 28.3495;
const FIVE_GALLONS_AT_68_F = { volumeLiters: 18.927, temperatureCelsius: 20 };
const TWENTY_LITERS = { volumeLiters: 20, temperatureCelsius: 20, sugarType: 'sucrose' };

function calculateRelativeError(actual, expected) {
  return Math.abs(actual / expected - 1);
}

// Hibberd's table, hbd.org/ddraper/priming.html.
test.each([
  [0, 1.7],
  [4, 1.5],
  [10, 1.2],
  [16, 0.99],
  [20, 0.88],
])('residual CO₂ at %d °C is within 0.02 of %d volumes', (temperatureCelsius, expectedVolumes) => {
  const error = calculateResidualCo2Volumes(temperatureCelsius) - expectedVolumes;
  expect(Math.abs(error)).toBeLessThan(0.02);
});

test('residual CO₂ does not rise above 94 °F', () => {
  expect(calculateResidualCo2Volumes(50)).toBe(calculateResidualCo2Volumes(35));
});

test.each([
  ['sucrose', 3.0],
  ['dextrose', 3.3],
  ['dme', 4.5],
])('%s for 2.0 volumes in 5 gal is within 3%% of Brewer’s Friend’s %d oz', (sugarType, ounces) => {
  const grams = calculatePrimingSugarGrams({
    ...FIVE_GALLONS_AT_68_F,
    targetCo2Volumes: 2,
    sugarType,
  });
  expect(calculateRelativeError(grams / GRAMS_PER_OUNCE, ounces)).toBeLessThan(0.03);
});

test('3.5 oz of dextrose gives 2.05 volumes in 5 gal', () => {
  const input = { ...FIVE_GALLONS_AT_68_F, targetCo2Volumes: 2.05, sugarType: 'dextrose' };
  expect(calculatePrimingSugarGrams(input) / GRAMS_PER_OUNCE).toBeCloseTo(3.5, 1);
});

test('sucrose for 2.6 volumes in 20 L is within 3% of Brewfather’s 136.7 g', () => {
  const grams = calculatePrimingSugarGrams({ ...TWENTY_LITERS, targetCo2Volumes: 2.6 });
  expect(calculateRelativeError(grams, 136.7)).toBeLessThan(0.03);
});

test('a target below the residual CO₂ needs no sugar', () => {
  const input = { ...TWENTY_LITERS, temperatureCelsius: 0, targetCo2Volumes: 1.5 };
  expect(calculatePrimingSugarGrams(input)).toBe(0);
});
