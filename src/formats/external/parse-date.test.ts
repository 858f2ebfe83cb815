import { parseDate } from './parse-date';

const getDates = (text) => parseDate(text)?.candidates.map(({ date }) => date);

test.each([
  ['2026-03-21'],
  ['2026/3/21'],
  ['20260321'],
  ['21/03/2026'],
  ['3/21/26'],
  ['21.3.2026'],
  ['21-Mar-26'],
  ['March 21st, 2026'],
  ['Sat, 21 March 2026'],
  ['21. März 2026'],
  ['sam. 21 mars 2026'],
  ['21 de marzo de 2026'],
  ['46102'],
  ['2026-03-21 00:00:00'],
])('reads %s as 21 March 2026', (text) => {
  expect(getDates(text)).toEqual(['2026-03-21']);
});

test('does not take the French abbreviation of Tuesday for March', () => {
  expect(getDates('mar. 21 avril 2026')).toEqual(['2026-04-21']);
});

test('gives both readings of an ambiguous date', () => {
  expect(getDates('4/6/2026')).toEqual(['2026-06-04', '2026-04-06']);
});

test('a date whose day equals its month is not ambiguous', () => {
  expect(getDates('5/5/2026')).toEqual(['2026-05-05']);
});

test('six digits can also start with the year', () => {
  expect(getDates('180625')).toEqual(['2025-06-18', '2018-06-25']);
});

test.each([
  ['3/21/2026 4:43:15 PM', '16:43:15'],
  ['3/21/2026 12:05 AM', '00:05:00'],
  ['2026-03-21T09:30:00.123456+01:00', '09:30:00'],
  ['46102.75', '18:00:00'],
])('reads the time of %s', (text, expectedTime) => {
  expect(parseDate(text).time).toBe(expectedTime);
});

test.each(['2011', 'FAIL', '31/02/2026', '0000-00-00', '1/31/2015, 2/6/2015', 'March 2026'])(
  '%s is not a date',
  (text) => {
    expect(parseDate(text)).toBeNull();
  },
);
