import { buildBatch } from '@test/support/builders';

import { createPrimingValues, describePriming, parsePriming } from './priming-values';

function parseForm(edits, units) {
  const values = createPrimingValues(buildBatch({ batchSize: 5, sizeUnit: 'gal' }), units);
  return parsePriming({ ...values, ...edits }, units);
}

function getSentence(edits, units) {
  return describePriming(parseForm(edits, units).value, units).sentence;
}

test('starts with the batch size in the brewer’s units', () => {
  expect(parseForm({}, 'metric').value.volume).toBe(18.93);
});

test('answers in grams for metric units', () => {
  expect(getSentence({ volume: '20', targetCo2Volumes: '2,6' }, 'metric')).toBe(
    'Add 139 g of table sugar to 20 L of beer for 2.6 volumes of CO₂.',
  );
});

test('answers in ounces and grams for US units', () => {
  expect(getSentence({ targetCo2Volumes: '2', sugarType: 'dextrose' }, 'us')).toContain(
    'Add 3.3 oz (95 g) of corn sugar to 5 gal',
  );
});

test('says when the beer already holds enough CO₂', () => {
  expect(getSentence({ temperatureCelsius: '4', targetCo2Volumes: '1.2' }, 'metric')).toContain(
    'already holds about 1.5 volumes',
  );
});

test.each([
  ['68', 'metric', 'Enter 0 to 40 °C'],
  ['20', 'us', 'Enter 32 to 104 °F'],
])('refuses a temperature of %s in %s units', (temperatureCelsius, units, expectedMessage) => {
  expect(parseForm({ temperatureCelsius }, units).messages.temperatureCelsius).toBe(
    expectedMessage,
  );
});
