import { parseGravityField } from './field-parsers';
import { formatGravity } from './format-figures';
import { convertGravityToPlato, convertPlatoToGravity } from './gravity';

// USDA sucrose table 135-A-50, with the error of each fit at that row.
const SUCROSE_TABLE = [
  { plato: 5, gravity: 1.01968, platoTolerance: 0.002, gravityTolerance: 0.00002 },
  { plato: 10, gravity: 1.04003, platoTolerance: 0.002, gravityTolerance: 0.00002 },
  { plato: 12, gravity: 1.04837, platoTolerance: 0.002, gravityTolerance: 0.00002 },
  { plato: 20, gravity: 1.08297, platoTolerance: 0.002, gravityTolerance: 0.00002 },
  { plato: 30, gravity: 1.12913, platoTolerance: 0.03, gravityTolerance: 0.00007 },
];

test.each(SUCROSE_TABLE)('SG $gravity is $plato °P', ({ plato, gravity, platoTolerance }) => {
  expect(Math.abs(convertGravityToPlato(gravity) - plato)).toBeLessThan(platoTolerance);
});

test.each(SUCROSE_TABLE)('$plato °P is SG $gravity', ({ plato, gravity, gravityTolerance }) => {
  expect(Math.abs(convertPlatoToGravity(plato) - gravity)).toBeLessThan(gravityTolerance);
});

test('a gravity below water is negative in Plato', () => {
  expect(formatGravity(0.996, 'plato')).toBe('−1.0 °P');
});

test('every typed tenth from 0.0 to 30.0 °P is displayed as it was typed', () => {
  const typedTexts = Array.from({ length: 301 }, (_, index) => (index / 10).toFixed(1));
  const displayedTexts = typedTexts.map((text) =>
    formatGravity(parseGravityField(text, 'plato').value, 'plato'),
  );
  expect(displayedTexts).toEqual(typedTexts.map((text) => `${text} °P`));
});
