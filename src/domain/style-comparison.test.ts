import { buildBatch } from '@test/support/builders';

import { compareWithStyle } from './style-comparison';
import { getDisplaySrm } from './styles';

const UNITS = { gravityUnit: 'sg', colorUnit: 'srm' };

test.each([
  [{ ibu: 44 }, 'above 25–40'],
  [{ ibu: 20 }, 'below 25–40'],
  [{ ibu: 40 }, '25–40'],
  [{ og: 1.0652 }, '1.045–1.065'],
])('%p against Oatmeal Stout reads %p', (fields, expected) => {
  const batch = buildBatch({ style: 'Oatmeal Stout', ...fields });
  expect(compareWithStyle(batch, UNITS)).toMatchObject([{ rangeText: expected }]);
});

test.each([
  [{ colorSrm: 12, style: 'Oatmeal Stout' }, 12],
  [{ colorSrm: null, style: 'Oatmeal Stout' }, 31],
  [{ colorSrm: null, style: 'House special' }, 4],
])('the glass of %p has SRM %p', (batch, expected) => {
  expect(getDisplaySrm(batch)).toBe(expected);
});
