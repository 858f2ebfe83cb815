import { buildBatch } from '@test/support/builders';

import { createEntryValues, parseEntry } from './competition-entry-values';

const createValues = (style = '') => createEntryValues(buildBatch({ style }), '2027-01-11');
const parseScore = (score) => parseEntry({ ...createValues(), competition: 'Show', score });

test.each([
  ['Oatmeal Stout', '16B Oatmeal Stout'],
  ['Nettle beer', 'Nettle beer'],
  ['', ''],
])('the style "%s" gives the default category "%s"', (style, expectedCategory) => {
  expect(createValues(style).category).toBe(expectedCategory);
});

test.each([
  ['', null],
  ['0', 0],
  ['50', 50],
  ['38,5', 38.5],
  ['38 / 50', 38],
])('parses the score "%s" as %s', (text, expectedScore) => {
  expect(parseScore(text)).toMatchObject({ isValid: true, value: { score: expectedScore } });
});

test.each([
  ['51', 'Enter 0 to 50'],
  ['-1', 'Enter 0 to 50'],
  ['8/10', 'Enter a number'],
])('rejects the score "%s"', (text, expectedMessage) => {
  expect(parseScore(text)).toEqual({ isValid: false, messages: { score: expectedMessage } });
});
