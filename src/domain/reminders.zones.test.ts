import { buildBatch, buildMilestone } from '@test/support/builders';

import { addCalendarDays } from './calendar-date';
import { computeReminders } from './reminders';

const NOW = new Date(2027, 0, 11, 10);

function computeFor(fields, settings = {}) {
  const defaults = { remindersOn: true, reminderHour: 9 };
  return computeReminders([buildBatch(fields)], { ...defaults, ...settings }, NOW);
}

const dueOn = (dueDate) => ({ milestones: [buildMilestone({ dueDate })] });

test('names the step and the batch', () => {
  const milestones = [buildMilestone({ kind: 'dryhop' })];
  expect(computeFor({ name: 'Citra Pale', milestones })).toMatchObject([
    { title: 'Dry hop', body: 'Due today for Citra Pale' },
  ]);
});

test.each([
  ['an ordinary day', '2027-02-01', new Date(2027, 1, 1, 9)],
  ['the start of daylight saving in Los Angeles', '2027-03-14', new Date(2027, 2, 14, 9)],
  ['the end of daylight saving in Auckland', '2027-04-04', new Date(2027, 3, 4, 9)],
])('fires at the local reminder hour on %s', (_name, dueDate, fireAt) => {
  expect(computeFor(dueOn(dueDate))).toMatchObject([{ fireAt }]);
});

test.each(['2027-03-14', '2027-09-26'])('fires on %s although 02:00 may be skipped', (dueDate) => {
  const [{ fireAt }] = computeFor(dueOn(dueDate), { reminderHour: 2 });
  expect(fireAt.getDate()).toBe(Number(dueDate.slice(8)));
});

test.each([
  [9, 0],
  [10, 0],
  [11, 1],
])('at 10:00, a milestone due today with reminderHour %i has %i', (reminderHour, count) => {
  expect(computeFor(dueOn('2027-01-11'), { reminderHour })).toHaveLength(count);
});

test('keeps the soonest 60 of 200 pending milestones', () => {
  const dueDates = Array.from({ length: 200 }, (_, index) => addCalendarDays('2027-02-01', index));
  const milestones = dueDates.map((dueDate) => buildMilestone({ id: dueDate, dueDate })).reverse();
  const milestoneIds = computeFor({ milestones }).map(({ milestoneId }) => milestoneId);
  expect(milestoneIds).toEqual(dueDates.slice(0, 60));
});

test('reminds of a planned brew on the day when it is displayed as brewing', () => {
  const reminders = computeFor({ status: 'planned', brewDate: '2027-01-11' }, { reminderHour: 18 });
  expect(reminders).toMatchObject([{ title: 'Brew day', milestoneId: null }]);
});

test('reminds a complete batch that it is ready to drink', () => {
  const milestones = [buildMilestone({ kind: 'ready' })];
  expect(computeFor({ status: 'complete', milestones })).toHaveLength(1);
});

test.each([
  ['a done milestone', { milestones: [buildMilestone({ done: true })] }],
  ['an overdue milestone', dueOn('2027-01-10')],
  ['the Bottle of a complete batch', { status: 'complete', milestones: [buildMilestone()] }],
  ['a dumped batch', { status: 'dumped', milestones: [buildMilestone({ kind: 'dryhop' })] }],
  ['a planned batch without a date', { status: 'planned', brewDate: null }],
])('has no reminder for %s', (_name, fields) => {
  expect(computeFor(fields)).toEqual([]);
});

test('has no reminders when they are switched off', () => {
  expect(computeFor(dueOn('2027-02-01'), { remindersOn: false })).toEqual([]);
});

test('gives distinct identifiers to milestones that share an id across batches', () => {
  const milestones = [buildMilestone()];
  const batches = [buildBatch({ milestones }), buildBatch({ milestones })];
  const [first, second] = computeReminders(batches, { remindersOn: true, reminderHour: 9 }, NOW);
  expect(first.identifier).not.toBe(second.identifier);
});
