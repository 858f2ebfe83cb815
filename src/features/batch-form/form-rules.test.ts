import { buildBatch, buildMilestone } from '@test/support/builders';

import { applyBatchFields, changeBrewDate, createNewDraft } from './form-rules';

const TODAY = '2027-01-11';
const NEW_BATCH = { storedBrewDate: undefined, today: TODAY, milestoneId: 'suggested' };

function createDraft(options) {
  return createNewDraft({
    batches: [],
    units: 'metric',
    today: TODAY,
    plannedDate: null,
    milestoneId: 'bottle',
    ...options,
  });
}

test.each([
  ['metric', 20, 'L'],
  ['us', 5, 'gal'],
])('a new %s batch is %p %s', (units, batchSize, sizeUnit) => {
  expect(createDraft({ units })).toMatchObject({ batchSize, sizeUnit });
});

test('a new batch has the method of the batch created last', () => {
  const batches = [
    buildBatch({ method: 'partial', createdAt: '2027-01-05T00:00:00.000Z' }),
    buildBatch({ method: 'allgrain', createdAt: '2026-01-05T00:00:00.000Z' }),
  ];
  expect(createDraft({ batches }).method).toBe('partial');
});

test.each([
  ['2027-01-15', 'planned'],
  ['2027-01-04', 'fermenting'],
  ['2025-06-01', 'complete'],
  [null, 'planned'],
])('a new batch dated %p is suggested to be %s', (brewDate, expected) => {
  expect(changeBrewDate(createDraft(), brewDate, NEW_BATCH).status).toBe(expected);
});

test('a chosen status does not follow the brew date', () => {
  const draft = { ...createDraft(), status: 'conditioning' };
  expect(changeBrewDate(draft, '2027-01-04', NEW_BATCH).status).toBe('conditioning');
});

test('the suggested Bottle milestone follows the brew date', () => {
  const { milestones } = changeBrewDate(createDraft(), '2027-01-15', NEW_BATCH);
  expect(milestones).toMatchObject([{ kind: 'bottle', dueDate: '2027-01-29' }]);
});

test('a chosen bottling date does not follow the brew date', () => {
  const draft = { ...createDraft(), milestones: [buildMilestone({ dueDate: '2027-02-20' })] };
  expect(changeBrewDate(draft, '2027-01-15', NEW_BATCH).milestones).toEqual(draft.milestones);
});

test('a removed suggestion does not return', () => {
  const draft = { ...createDraft(), milestones: [] };
  expect(changeBrewDate(draft, '2027-01-15', NEW_BATCH).milestones).toEqual([]);
});

test('a batch logged as complete has its past milestones done on their due dates', () => {
  const fields = { status: 'complete', milestones: [buildMilestone({ dueDate: '2025-06-15' })] };
  expect(applyBatchFields(createDraft(), fields, TODAY).milestones).toMatchObject([
    { done: true, doneDate: '2025-06-15' },
  ]);
});

test('the undone Bottle suggestion of a stored complete batch follows the brew date', () => {
  const batch = { ...createDraft(), status: 'complete' };
  const context = { ...NEW_BATCH, storedBrewDate: TODAY };
  expect(changeBrewDate(batch, '2025-06-01', context).milestones).toMatchObject([
    { kind: 'bottle', dueDate: '2025-06-15' },
  ]);
});

test('a done Bottle milestone does not follow the brew date', () => {
  const milestones = [buildMilestone({ dueDate: '2026-06-15', done: true })];
  const batch = { status: 'complete', brewDate: '2026-06-01', milestones };
  const context = { ...NEW_BATCH, storedBrewDate: '2026-06-01' };
  expect(changeBrewDate(batch, '2026-05-30', context).milestones).toEqual(milestones);
});

test('a complete batch that gets an earlier brew date has no overdue milestones', () => {
  const batch = { ...createDraft(), status: 'complete' };
  const milestones = [buildMilestone({ kind: 'ready', dueDate: '2025-06-29' })];
  const fields = { status: 'complete', brewDate: '2025-06-01', milestones };
  expect(applyBatchFields(batch, fields, TODAY).milestones).toMatchObject([{ done: true }]);
});
