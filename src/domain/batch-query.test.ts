import {
  buildBatch,
  buildCompetitionEntry,
  buildReading,
  buildTastingNote,
} from '@test/support/builders';

import { groupByTag } from './batch-groups';
import { EMPTY_CRITERIA, filterBatches, searchBatches, sortBatches } from './batch-query';

const getNames = (batches) => batches.map((batch) => batch.name);
const filterNames = (batches, criteria) =>
  getNames(filterBatches(batches, { ...EMPTY_CRITERIA, ...criteria }, '2027-01-11'));

test.each([
  ['name', { name: 'Kölsch' }],
  ['style', { style: 'Kölsch' }],
  ['tags', { tagNames: ['KÖLSCH'] }],
  ['recipe', { recipe: 'Kölsch yeast' }],
  ['observations', { observations: 'Like a Kölsch' }],
  ['tasting notes', { tastingNotes: [buildTastingNote({ aroma: 'Kölsch' })] }],
  ['competition entries', { competitionEntries: [buildCompetitionEntry({ category: 'Kölsch' })] }],
])('search ignores case and accents in the %s', (_, fields) => {
  const batch = buildBatch(fields);
  expect(searchBatches([batch, buildBatch()], 'kolsch')).toEqual([batch]);
});

test('search needs every word', () => {
  const batches = [buildBatch({ name: 'Citra Pale' }), buildBatch({ name: 'Citra Stout' })];
  expect(getNames(searchBatches(batches, 'pale citra'))).toEqual(['Citra Pale']);
});

test('search treats regular expression syntax as text', () => {
  const batches = [buildBatch({ name: 'Mild (.*' }), buildBatch({ name: 'Stout' })];
  expect(getNames(searchBatches(batches, '(.*'))).toEqual(['Mild (.*']);
});

test('different filters combine with AND', () => {
  const batches = [
    buildBatch({ name: 'Both', style: 'Saison', tagNames: ['smash'] }),
    buildBatch({ name: 'Style only', style: 'Saison' }),
    buildBatch({ name: 'Tag only', tagNames: ['smash'] }),
  ];
  expect(filterNames(batches, { styleNames: ['Saison'], tagNames: ['smash'] })).toEqual(['Both']);
});

test('several styles match any of them', () => {
  const batches = ['Saison', 'Witbier', 'Gose'].map((style) => buildBatch({ name: style, style }));
  expect(filterNames(batches, { styleNames: ['Saison', 'Gose'] })).toEqual(['Saison', 'Gose']);
});

test('several statuses match any of them', () => {
  const batches = ['brewing', 'complete', 'dumped'].map((status) =>
    buildBatch({ name: status, status }),
  );
  expect(filterNames(batches, { statuses: ['brewing', 'dumped'] })).toEqual(['brewing', 'dumped']);
});

test('a style filter ignores case and surrounding spaces', () => {
  const batches = [buildBatch({ name: 'Match', style: ' saison ' })];
  expect(filterNames(batches, { styleNames: ['Saison'] })).toEqual(['Match']);
});

test('tags that differ only in case or surrounding spaces form one group', () => {
  const batches = [buildBatch({ tagNames: ['SMaSH'] }), buildBatch({ tagNames: [' smash '] })];
  expect(groupByTag(batches)).toEqual([{ name: 'SMaSH', batches }]);
});

describe.each(['ascending', 'descending'])('in %s order', (direction) => {
  test.each(['date', 'abv', 'rating'])('a missing %s sorts last', (field) => {
    const batches = [
      buildBatch({ name: 'Missing', brewDate: null }),
      buildBatch({ name: 'Present', abvManual: 5, tastingNotes: [buildTastingNote()] }),
    ];
    expect(getNames(sortBatches(batches, field, direction))).toEqual(['Present', 'Missing']);
  });
});

test('numbers in names sort by value', () => {
  const batches = [buildBatch({ name: 'Batch 10' }), buildBatch({ name: 'batch 2' })];
  expect(getNames(sortBatches(batches, 'name', 'ascending'))).toEqual(['batch 2', 'Batch 10']);
});

test('a provisional ABV sorts by its value', () => {
  const batches = [
    buildBatch({ name: 'Six', abvManual: 6 }),
    buildBatch({ name: 'Four', abvManual: 4 }),
    buildBatch({ name: 'Provisional', og: 1.052, readings: [buildReading({ gravity: 1.013 })] }),
  ];
  expect(getNames(sortBatches(batches, 'abv', 'descending'))).toEqual([
    'Six',
    'Provisional',
    'Four',
  ]);
});
