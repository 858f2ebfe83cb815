import { buildBatch, buildMilestone, buildTastingNote } from '@test/support/builders';

import { applyTastingNote } from './apply-tasting-note';

const NOTE = buildTastingNote({ date: '2027-01-11' });

test.each([
  ['ready', '2027-01-11', true],
  ['ready', '2027-01-12', false],
  ['dryhop', '2027-01-10', false],
])('a new note on 11 January sets a %s milestone due %s to done: %p', (kind, dueDate, done) => {
  const batch = buildBatch({ milestones: [buildMilestone({ kind, dueDate })] });
  expect(applyTastingNote(batch, NOTE).milestones).toMatchObject([{ done }]);
});

test('an edited note changes no milestone', () => {
  const milestones = [buildMilestone({ kind: 'ready', dueDate: '2027-01-10' })];
  const batch = buildBatch({ milestones, tastingNotes: [NOTE] });
  expect(applyTastingNote(batch, { ...NOTE, rating: 2 }).milestones).toEqual(milestones);
});
