import { buildBatch, buildMilestone } from '@test/support/builders';

import { listCalendarEvents } from './calendar-events';
import { addCalendarMonths, buildCalendarMonth } from './calendar-month';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

function buildJanuary(batches) {
  return buildCalendarMonth(listCalendarEvents(batches, '2027-01-11'), '2027-01-01', MONDAY);
}

const getDays = (month) => month.weeks.flat().filter(Boolean);

test.each([
  [MONDAY, [null, null, null, null, 1, 2, 3]],
  [SUNDAY, [null, null, null, null, null, 1, 2]],
  [SATURDAY, [null, null, null, null, null, null, 1]],
])('places Friday 1 January 2027 when firstWeekday is %i', (firstWeekday, expected) => {
  const [firstWeek] = buildCalendarMonth([], '2027-01-01', firstWeekday).weeks;
  expect(firstWeek.map((day) => day && day.dayOfMonth)).toEqual(expected);
});

test('starts the columns on the first weekday', () => {
  expect(buildCalendarMonth([], '2027-01-01', SUNDAY).columnDates[0]).toBe('2026-12-27');
});

test.each([
  ['2027-02-01', 4],
  ['2027-01-01', 5],
  ['2027-05-01', 6],
])('the month of %s has %i weeks', (monthStart, weekCount) => {
  expect(buildCalendarMonth([], monthStart, MONDAY).weeks).toHaveLength(weekCount);
});

test.each([
  ['a leap day', '2028-02-01', 29],
  ['a daylight-saving change in Los Angeles', '2027-11-01', 30],
  ['a daylight-saving change in Auckland', '2027-09-01', 30],
])('a month with %s has each day once', (_name, monthStart, dayCount) => {
  const dates = getDays(buildCalendarMonth([], monthStart, MONDAY)).map(({ date }) => date);
  expect(new Set(dates).size).toBe(dayCount);
});

test('a batch brewed on 2027-01-01 is on 1 January', () => {
  const [firstDay] = getDays(buildJanuary([buildBatch({ brewDate: '2027-01-01' })]));
  expect(firstDay).toMatchObject({ dayOfMonth: 1, dotKinds: ['brew'] });
});

test('lists only the events of the month, in order', () => {
  const brewDates = ['2027-02-01', '2027-01-31', '2027-01-01', '2026-12-31'];
  const { events } = buildJanuary(brewDates.map((brewDate) => buildBatch({ brewDate })));
  expect(events.map(({ date }) => date)).toEqual(['2027-01-01', '2027-01-31']);
});

test('a day has one dot of each kind', () => {
  const kinds = ['dryhop', 'bottle', 'transfer', 'keg'];
  const milestones = kinds.map((kind) => buildMilestone({ kind, dueDate: '2027-01-01' }));
  const [firstDay] = getDays(buildJanuary([buildBatch({ milestones })]));
  expect(firstDay.dotKinds).toEqual(['bottling', 'milestone']);
});

test('addCalendarMonths crosses a year boundary', () => {
  expect(addCalendarMonths('2027-01-01', -1)).toBe('2026-12-01');
});
