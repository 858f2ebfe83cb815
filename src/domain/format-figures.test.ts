import { formatAbv, formatColor, formatGravity, formatVolume } from './format-figures';

test('5 gal is 18.9 L in metric units', () => {
  expect(formatVolume(5, 'gal', 'metric')).toBe('18.9 L');
});

test('5 gal is displayed as entered in US units', () => {
  expect(formatVolume(5, 'gal', 'us')).toBe('5 gal');
});

test('a gravity below water is negative in Plato', () => {
  expect(formatGravity(0.996, 'plato')).toBe('−1.0 °P');
});

test('a fourth gravity decimal of 5 rounds up', () => {
  expect(formatGravity(1.0485, 'sg')).toBe('1.049');
});

test('a provisional ABV has a tilde', () => {
  expect(formatAbv(5.1, true)).toBe('~5.1%');
});

test('10 SRM is 19.7 EBC', () => {
  expect(formatColor(10, 'ebc')).toBe('19.7 EBC');
});
