import { getValueOrNull, parseGravityField, parseNameField, parseTextField } from './field-parsers';
import { formatGravity } from './format-figures';

test('12 typed as SG is identified as Plato or Brix', () => {
  expect(parseGravityField('12', 'sg').message).toMatch(/looks like Plato or Brix/);
});

test('1.048 typed as Plato is identified as specific gravity', () => {
  expect(parseGravityField('1.048', 'plato').message).toMatch(/looks like specific gravity/);
});

test('1.1 typed as Plato is a valid final gravity', () => {
  expect(parseGravityField('1.1', 'plato').value).toBeCloseTo(1.0043, 4);
});

test('every tenth of a degree from −2 to 30 °P is displayed as it was typed', () => {
  const texts = Array.from({ length: 321 }, (_, index) => ((index - 20) / 10).toFixed(1));
  const displayed = texts.map((text) =>
    formatGravity(getValueOrNull(parseGravityField(text, 'plato')), 'plato'),
  );
  expect(displayed).toEqual(texts.map((text) => `${text.replace('-', '−')} °P`));
});

test('a name of 80 characters is accepted', () => {
  expect(parseNameField('a'.repeat(80), 'Required').isValid).toBe(true);
});

test('a name of 81 characters is refused with the limit', () => {
  expect(parseNameField('a'.repeat(81), 'Required').message).toBe('Use at most 80 characters');
});

test('text above 50,000 characters is refused with the limit', () => {
  expect(parseTextField('a'.repeat(50_001)).message).toBe('Use at most 50,000 characters');
});
