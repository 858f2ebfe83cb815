import { buildBatch } from '@test/support/builders';

import { createFormValues } from './batch-form-values';
import { parseBatchForm } from './parse-batch-form';

function parseChanges(changes, { batch = buildBatch(), colorUnit = 'srm' } = {}) {
  const units = { gravityUnit: 'sg', colorUnit };
  const initialValues = createFormValues(batch, units);
  return parseBatchForm(
    { ...initialValues, ...changes },
    { initialDraft: batch, initialValues, units, today: '2027-01-11', knownTagNames: ['SMaSH'] },
  );
}

test.each(['19,5', '19.5', ' 19.5 '])('batch size %p is 19.5', (batchSize) => {
  expect(parseChanges({ batchSize }).value.batchSize).toBe(19.5);
});

test('a comma in the batch size does not group thousands', () => {
  expect(parseChanges({ batchSize: '1,000' }).value.batchSize).toBe(1);
});

test.each([
  ['name', '  '],
  ['batchSize', '0'],
  ['batchSize', '1001'],
  ['batchSize', ''],
  ['ibu', '151'],
  ['expectedAttenuation', '0'],
  ['expectedAttenuation', '101'],
  ['og', '1.0.5'],
  ['og', 'abc'],
  ['og', '1e3'],
])('%s %p is refused', (name, text) => {
  expect(Object.keys(parseChanges({ [name]: text }).messages)).toEqual([name]);
});

test('a manual ABV above 25 is refused', () => {
  expect(parseChanges({ isAbvManual: true, abvManual: '25.1' }).messages).toEqual({
    abvManual: 'Enter 0 to 25',
  });
});

test('switching back to the calculated ABV removes the manual value', () => {
  const batch = buildBatch({ abvManual: 6 });
  expect(parseChanges({ isAbvManual: false }, { batch }).value.abvManual).toBeNull();
});

test('every error is reported at once', () => {
  const { messages } = parseChanges({ name: '', og: '1.040', fg: '1.050', ibu: '380' });
  expect(Object.keys(messages)).toEqual(['name', 'fg', 'ibu']);
});

test('an unedited gravity keeps its fourth decimal', () => {
  expect(parseChanges({ name: 'Renamed' }, { batch: buildBatch({ og: 1.0484 }) }).value.og).toBe(
    1.0484,
  );
});

test('a colour typed in EBC is stored as SRM', () => {
  expect(parseChanges({ colorSrm: '19.7' }, { colorUnit: 'ebc' }).value.colorSrm).toBeCloseTo(10);
});

test('a fermenting batch cannot have a future brew date', () => {
  expect(Object.keys(parseChanges({ brewDate: '2027-01-12' }).messages)).toEqual(['status']);
});

test('tag text that was not yet added is saved', () => {
  expect(parseChanges({ tagText: 'summer, hoppy' }).value.tagNames).toEqual(['summer', 'hoppy']);
});

test('a tag takes the spelling that the log already has', () => {
  expect(parseChanges({ tagText: ' smash ' }).value.tagNames).toEqual(['SMaSH']);
});

test('a 31st tag is refused with the limit', () => {
  const tagNames = Array.from({ length: 30 }, (_, index) => `tag ${index}`);
  expect(parseChanges({ tagNames, tagText: 'extra' }).messages).toEqual({
    tagText: 'A batch can have up to 30 tags',
  });
});
