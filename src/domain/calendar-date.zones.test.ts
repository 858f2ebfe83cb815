import { buildBatch } from '@test/support/builders';

import { countDaysBetween, isCalendarDate, toCalendarDate } from './calendar-date';
import { createDateFormatter, formatDuration } from './format-dates';
import { addSuggestedBottling } from './milestones';
import { computeQuickStats } from './quick-stats';
import { getDayNumber } from './status';

const dates = createDateFormatter('en-GB', '2027-01-11');

test('2027-01-01 is displayed as 1 January', () => {
  expect(dates.formatDate('2027-01-01', 'shortWithYear')).toBe('1 Jan 2027');
});

test('a batch brewed on 2027-01-01 counts in 2027', () => {
  const batches = [buildBatch({ brewDate: '2027-01-01' })];
  expect(computeQuickStats(batches, '2027-01-11').thisYearCount).toBe(1);
});

test.each([0, 23])('hour %p belongs to the local day', (hour) => {
  expect(toCalendarDate(new Date(2027, 0, 1, hour, 30))).toBe('2027-01-01');
});

test('bottling is suggested 14 days after brew day across a daylight-saving change', () => {
  expect(addSuggestedBottling([], '2027-10-30', 'id')).toMatchObject([{ dueDate: '2027-11-13' }]);
});

test('days are counted across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-10')).toBe(40);
});

test.each([8, 22])(
  'a batch dated 1 March and entered at hour %p is on day 4 on 5 March',
  (hour) => {
    const createdAt = new Date(2027, 2, 1, hour).toISOString();
    expect(getDayNumber(buildBatch({ brewDate: '2027-03-01', createdAt }), '2027-03-05')).toBe(4);
  },
);

test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-1'])('%p is not a date', (text) => {
  expect(isCalendarDate(text)).toBe(false);
});

test.each([
  ['2027-01-11', 'today'],
  ['2027-01-12', 'tomorrow'],
  ['2027-01-15', 'on Friday'],
  ['2027-01-23', 'in 12 days'],
  ['2027-01-08', '3 days ago'],
  ['2028-01-01', 'on 1 Jan 2028'],
])('%p is %p on Monday 11 January', (date, expected) => {
  expect(dates.formatRelativeDay(date)).toBe(expected);
});

test.each([
  [1, '1 day'],
  [37, '5 weeks'],
  [365, '12 months'],
  [800, '2 years'],
])('%p days is %p', (dayCount, expected) => {
  expect(formatDuration(dayCount)).toBe(expected);
});
