import { buildBatch, buildMilestone, buildReading, buildTastingNote } from '@test/support/builders';

import { createDuplicateDraft } from './batch-draft';
import { findNextMilestone, getMilestoneDate, setMilestoneDone } from './milestones';
import { getEffectiveStatus, setStatus } from './status';

const TODAY = '2027-01-20';

function tickFirstMilestone(batch, done = true) {
  return setMilestoneDone(batch, batch.milestones[0].id, done, TODAY);
}

test.each([
  ['2027-01-20', 'brewing'],
  ['2027-01-21', 'planned'],
  [null, 'planned'],
])('a plan dated %p is %p on 20 January', (brewDate, expected) => {
  expect(getEffectiveStatus({ status: 'planned', brewDate }, TODAY)).toBe(expected);
});

test.each([
  [null, TODAY],
  ['2027-02-01', TODAY],
  ['2027-01-18', '2027-01-18'],
])('marking a plan dated %p as brewed gives the brew date %p', (brewDate, expected) => {
  const batch = buildBatch({ status: 'planned', brewDate });
  expect(setStatus(batch, 'brewing', TODAY).brewDate).toBe(expected);
});

test('completing an undated batch that was already brewed invents no brew date', () => {
  expect(setStatus(buildBatch({ brewDate: null }), 'complete', TODAY).brewDate).toBeNull();
});

test.each(['bottle', 'keg'])('ticking %s completes the batch', (kind) => {
  const batch = buildBatch({ milestones: [buildMilestone({ kind })] });
  expect(tickFirstMilestone(batch).status).toBe('complete');
});

test('ticking another milestone keeps the status', () => {
  const batch = buildBatch({ milestones: [buildMilestone({ kind: 'dryhop' })] });
  expect(tickFirstMilestone(batch).status).toBe('fermenting');
});

test('unticking Bottle returns the batch to conditioning', () => {
  const batch = buildBatch({ status: 'complete', milestones: [buildMilestone({ done: true })] });
  expect(tickFirstMilestone(batch, false).status).toBe('conditioning');
});

test('ticking Bottle does not revive a dumped batch', () => {
  const batch = buildBatch({ status: 'dumped', milestones: [buildMilestone()] });
  expect(tickFirstMilestone(batch).status).toBe('dumped');
});

test('a milestone due on the 18th and ticked on the 20th is dated the 20th', () => {
  const batch = buildBatch({ milestones: [buildMilestone({ dueDate: '2027-01-18' })] });
  expect(getMilestoneDate(tickFirstMilestone(batch).milestones[0])).toBe('2027-01-20');
});

test.each(['complete', 'dumped'])('Bottle is not pending on a %s batch', (status) => {
  expect(findNextMilestone(buildBatch({ status, milestones: [buildMilestone()] }))).toBeUndefined();
});

describe('createDuplicateDraft', () => {
  const recipeFields = {
    name: 'Citra Pale',
    style: 'Saison',
    method: 'partial',
    batchSize: 5,
    sizeUnit: 'gal',
    yeast: 'US-05',
    expectedAttenuation: 78,
    ibu: 38,
    colorSrm: 6,
    tagNames: ['smash'],
    recipe: '4 kg pale malt',
  };
  const source = buildBatch({
    ...recipeFields,
    og: 1.05,
    fg: 1.01,
    observations: 'Boiled over',
    milestones: [buildMilestone()],
    tastingNotes: [buildTastingNote()],
    readings: [buildReading()],
  });

  test('copies the recipe fields and records the source', () => {
    expect(createDuplicateDraft(source)).toMatchObject({
      ...recipeFields,
      sourceBatchId: source.id,
    });
  });

  test('is a plan without dates or results', () => {
    expect(createDuplicateDraft(source)).toMatchObject({
      status: 'planned',
      brewDate: null,
      og: null,
      fg: null,
      observations: '',
      milestones: [],
      tastingNotes: [],
      readings: [],
      photos: [],
      competitionEntries: [],
    });
  });
});
