import { calculateAbv, calculateAttenuation, calculateEfficiency, parseGravity } from './gravity';

test.each([
  [1.05, 1.01, 5.3],
  [1.039, 0.999, 5.3],
  [1.13, 1.01, 15.8],
  [1.1, 1.02, 10.5],
  [1.05, 0.996, 7.1],
])('calculateAbv(%p, %p) is %p', (og, fg, expected) => {
  expect(calculateAbv(og, fg)).toBe(expected);
});

test('calculateAbv equals exact integer arithmetic for every valid three-decimal pair', () => {
  const mismatches = [];
  let pairCount = 0;
  for (let og = 990n; og <= 1200n; og++) {
    for (let fg = 990n; fg <= og; fg++) {
      // One point is 0.13125%, or 21/16 tenths of a percent; adding 8/16 rounds half up.
      const expected = Number(((og - fg) * 21n + 8n) / 16n) / 10;
      if (calculateAbv(Number(og) / 1000, Number(fg) / 1000) !== expected)
        mismatches.push([og, fg]);
      pairCount += 1;
    }
  }
  expect({ pairCount, mismatches }).toEqual({ pairCount: 22_366, mismatches: [] });
});

test.each([
  [1.05, 1.01, 80],
  [1.05, 0.996, 108],
  [1.0, 0.995, null],
  [0.998, 0.995, null],
])('calculateAttenuation(%p, %p) is %p', (og, fg, expected) => {
  expect(calculateAttenuation(og, fg)).toBe(expected);
});

test('efficiency can exceed 100%', () => {
  expect(calculateEfficiency(80, 75)).toBeCloseTo(106.67, 2);
});

test.each([
  [null, 75],
  [80, null],
])('efficiency is null for attenuation %p and expected attenuation %p', (actual, expected) => {
  expect(calculateEfficiency(actual, expected)).toBeNull();
});

test.each(['1.048', '1,048', '1048', ' 1.048 ', ' 1048 '])('parseGravity reads %p', (text) => {
  expect(parseGravity(text)).toBe(1.048);
});

test.each(['1.0.5', 'abc', '1e3', '12', '0.989', '1.201', ''])(
  'parseGravity refuses %p',
  (text) => {
    expect(parseGravity(text)).toBeNull();
  },
);
