import { buildMilestone } from '@test/support/builders';

import { mergeSchedule } from './merge-schedule';

const BOTTLE = buildMilestone({ dueDate: '2027-01-16' });
const DONE_BOTTLE = { ...BOTTLE, done: true, doneDate: '2027-01-11' };
const INITIAL = { brewDate: '2027-01-02', status: 'fermenting', milestones: [BOTTLE] };

function merge(editedFields, storedFields) {
  return mergeSchedule(INITIAL, { ...INITIAL, ...editedFields }, { ...INITIAL, ...storedFields });
}

test('an unedited status takes the stored value', () => {
  expect(merge({}, { status: 'complete' }).status).toBe('complete');
});

test('an edited status replaces the stored value', () => {
  expect(merge({ status: 'dumped' }, { status: 'complete' }).status).toBe('dumped');
});

test('a milestone keeps its stored tick and its edited due date', () => {
  const edited = { milestones: [{ ...BOTTLE, dueDate: '2027-01-20' }] };
  expect(merge(edited, { milestones: [DONE_BOTTLE] }).milestones).toEqual([
    { ...DONE_BOTTLE, dueDate: '2027-01-20' },
  ]);
});

test('a milestone stored after the form opened is kept', () => {
  const milestones = [BOTTLE, buildMilestone({ kind: 'ready' })];
  expect(merge({}, { milestones }).milestones).toEqual(milestones);
});

test('a milestone removed in the form stays removed', () => {
  expect(merge({ milestones: [] }, {}).milestones).toEqual([]);
});
