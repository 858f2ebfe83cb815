import { createFakeServices } from '@test/fakes/fake-services';
import { buildBatch, buildMilestone } from '@test/support/builders';
import { buildDailyReadings } from '@test/support/daily-readings';
import { openStore } from '@test/support/open-store';

import { tickMilestone } from './milestone-actions';

const BOTTLING_QUESTION = 'Has it finished fermenting?';
const DROPPING_READINGS = buildDailyReadings({ 7: 1.02, 10: 1.014 });

/** Toggles `milestone`, answering every question with `confirmResult`. */
async function toggleMilestone(milestone, fields, confirmResult = true) {
  const services = createFakeServices();
  services.dialogs.confirmResult = confirmResult;
  const batch = buildBatch({ og: 1.048, milestones: [milestone], ...fields });
  const store = await openStore(services, { batches: [batch] });
  await tickMilestone(store, batch.id, milestone.id, !milestone.done);
  const questions = services.dialogs.confirmations.map(({ title }) => title);
  return { batch: store.state.batches[0], questions };
}

test('ticking Bottle asks first while gravity is dropping', async () => {
  const { questions } = await toggleMilestone(buildMilestone(), { readings: DROPPING_READINGS });
  expect(questions[0]).toBe(BOTTLING_QUESTION);
});

test('declining the question changes nothing', async () => {
  const { batch } = await toggleMilestone(buildMilestone(), { readings: DROPPING_READINGS }, false);
  expect(batch).toMatchObject({ status: 'fermenting', milestones: [{ done: false }] });
});

test('accepting the question completes the batch', async () => {
  const { batch } = await toggleMilestone(buildMilestone(), { readings: DROPPING_READINGS });
  expect(batch.status).toBe('complete');
});

test('ticking Bottle does not ask when gravity is stable', async () => {
  const readings = buildDailyReadings({ 7: 1.012, 10: 1.012 });
  const { questions } = await toggleMilestone(buildMilestone(), { readings });
  expect(questions).not.toContain(BOTTLING_QUESTION);
});

test('ticking Keg does not ask about fermentation', async () => {
  const { questions } = await toggleMilestone(buildMilestone({ kind: 'keg' }), {
    readings: DROPPING_READINGS,
  });
  expect(questions).not.toContain(BOTTLING_QUESTION);
});

test('ticking Bottle offers a "Ready to drink" milestone two weeks later', async () => {
  const { batch } = await toggleMilestone(buildMilestone(), { fg: 1.012 });
  expect(batch.milestones[1]).toMatchObject({ kind: 'ready', dueDate: '2027-01-25' });
});

test('unticking Bottle returns the batch to conditioning', async () => {
  const milestone = buildMilestone({ done: true, doneDate: '2027-01-10' });
  const { batch } = await toggleMilestone(milestone, { status: 'complete' }, false);
  expect(batch.status).toBe('conditioning');
});

test('ticking Bottle does not revive a dumped batch', async () => {
  const { batch } = await toggleMilestone(buildMilestone(), { status: 'dumped' });
  expect(batch.status).toBe('dumped');
});
