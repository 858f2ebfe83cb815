import { screen } from '@testing-library/react-native';
import { buildBatch, buildMilestone, buildReading, buildTastingNote } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';

async function renderDetail(fields, settings) {
  const batches = [buildBatch({ id: 'shown', ...fields })];
  const app = await renderApp({ initialUrl: '/batches/shown', batches, settings });
  return { ...app, readBatch: async () => (await app.readStoredBatches())[0] };
}

test('a manual ABV is marked', async () => {
  await renderDetail({ og: 1.05, fg: 1.01, abvManual: 0 });
  expect(screen.getByLabelText('ABV (manual), 0.0%')).toBeVisible();
});

test('an OG of 1.000 shows no attenuation or efficiency', async () => {
  await renderDetail({ og: 1, fg: 0.995, expectedAttenuation: 75 });
  expect(screen.getByLabelText('Attenuation, —')).toBeVisible();
  expect(screen.getByLabelText('Efficiency, —')).toBeVisible();
});

test('the volume is converted to the brewer’s units', async () => {
  await renderDetail({ batchSize: 5, sizeUnit: 'gal' }, { units: 'metric' });
  expect(screen.getByText(/18\.9 L/)).toBeVisible();
});

test('the main button moves to the next status', async () => {
  const app = await renderDetail({ status: 'fermenting' });
  await app.press('button', 'Move to conditioning');
  expect((await app.readBatch()).status).toBe('conditioning');
});

test('the status menu sets any status', async () => {
  const app = await renderDetail();
  await app.selectMenuItem('Status, Fermenting', 'Dumped');
  expect((await app.readBatch()).status).toBe('dumped');
});

test('a plan whose date has come is displayed as brewing without being written', async () => {
  const app = await renderDetail({ status: 'planned', brewDate: '2027-01-10' });
  expect(screen.getByRole('button', { name: 'Status, Brewing' })).toBeVisible();
  expect(await app.readBatch()).toMatchObject({
    status: 'planned',
    updatedAt: '2027-01-02T12:00:00.000Z',
  });
});

test('a brew that did not happen can be rescheduled', async () => {
  const app = await renderDetail({ status: 'planned', brewDate: '2027-01-10' });
  await app.press('button', 'Reschedule');
  await app.pickDate('Brew date', '2027-01-17');
  await app.press('button', 'Save');
  expect(screen.getByRole('button', { name: 'Status, Planned' })).toBeVisible();
});

test('marking an undated plan as brewed suggests bottling 14 days later', async () => {
  const app = await renderDetail({ status: 'planned', brewDate: null });
  await app.press('button', 'Mark as brewed');
  expect((await app.readBatch()).milestones).toMatchObject([
    { kind: 'bottle', dueDate: '2027-01-25' },
  ]);
});

test('the main button of an unrated complete batch opens a tasting note', async () => {
  const app = await renderDetail({ status: 'complete' });
  await app.press('button', 'Rate this batch');
  expect(app.getPathname()).toBe('/sheets/tasting-note');
});

test('a batch is not offered for rating before it is ready to drink', async () => {
  const milestones = [buildMilestone({ kind: 'ready', dueDate: '2027-01-12' })];
  await renderDetail({ status: 'complete', milestones });
  expect(screen.queryByRole('button', { name: 'Rate this batch' })).toBeNull();
});

test('a brew-day reading is not offered as the FG', async () => {
  const readings = [buildReading({ takenAt: '2027-01-02T12:00:00', gravity: 1.048 })];
  await renderDetail({ status: 'complete', brewDate: '2027-01-02', og: 1.048, fg: null, readings });
  expect(screen.queryByRole('button', { name: 'Use as final gravity' })).toBeNull();
});

test('a complete batch without an FG links to the form', async () => {
  const app = await renderDetail({ status: 'complete', og: 1.05, fg: null });
  await app.press('button', 'Add final gravity');
  expect(app.getPathname()).toBe('/batches/shown/edit');
});

test('a brew-day reading becomes the OG on request', async () => {
  const readings = [buildReading({ takenAt: '2027-01-02T12:00:00', gravity: 1.048 })];
  const app = await renderDetail({ brewDate: '2027-01-02', og: null, readings });
  await app.press('button', 'Use 1.048 as original gravity');
  expect((await app.readBatch()).og).toBe(1.048);
});

test('ticking Bottle completes the batch and offers "Ready to drink"', async () => {
  const app = await renderDetail({ og: 1.05, fg: 1.01, milestones: [buildMilestone()] });
  await app.press('checkbox', 'Bottle');
  expect(await app.readBatch()).toMatchObject({
    status: 'complete',
    milestones: [
      { kind: 'bottle', doneDate: '2027-01-11' },
      { kind: 'ready', dueDate: '2027-01-25' },
    ],
  });
});

test('a failed tick is reported', async () => {
  const app = await renderDetail({ milestones: [buildMilestone({ kind: 'dryhop' })] });
  jest.spyOn(app.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));
  await app.press('checkbox', 'Dry hop');
  expect(app.services.dialogs.alerts).toMatchObject([{ title: 'Couldn’t save that' }]);
});

test('a custom milestone is added to the timeline', async () => {
  const app = await renderDetail();
  await app.press('button', 'Add milestone');
  await app.press('radio', 'Other');
  await app.fill('Name', 'Cold crash');
  await app.press('button', 'Save');
  expect(screen.getByRole('checkbox', { name: 'Cold crash' })).not.toBeChecked();
});

test('the day on which a milestone was done can be edited', async () => {
  const milestone = buildMilestone({ kind: 'dryhop', done: true, doneDate: '2027-01-10' });
  const app = await renderDetail({ milestones: [milestone] });
  await app.press('button', /^Edit Dry hop/);
  await app.pickDate('Done on', '2027-01-08');
  await app.press('button', 'Save');
  expect((await app.readBatch()).milestones).toEqual([{ ...milestone, doneDate: '2027-01-08' }]);
});

test('a milestone can be deleted', async () => {
  const app = await renderDetail({ milestones: [buildMilestone()] });
  await app.press('button', /^Edit Bottle/);
  await app.press('button', 'Delete milestone');
  expect((await app.readBatch()).milestones).toEqual([]);
});

test('an imported brew milestone does not add a second brew day', async () => {
  await renderDetail({ milestones: [buildMilestone({ kind: 'brew', dueDate: '2027-01-02' })] });
  expect(screen.getAllByText('Brew day')).toHaveLength(1);
});

test('a tasting note shows the age of the beer', async () => {
  await renderDetail({
    brewDate: '2026-12-01',
    tastingNotes: [buildTastingNote({ date: '2027-01-10' })],
  });
  expect(screen.getByText(/5 weeks old/)).toBeVisible();
});

test('Duplicate saves a planned copy that refers to its source', async () => {
  const app = await renderDetail();
  await app.selectMenuItem('More', 'Duplicate');
  await app.press('button', 'Save');
  expect((await app.readStoredBatches())[1]).toMatchObject({
    status: 'planned',
    sourceBatchId: 'shown',
  });
});

test.each([
  [true, 0],
  [false, 1],
])('answering %p to Delete leaves %p batches', async (answer, batchCount) => {
  const app = await renderDetail();
  app.services.dialogs.confirmResult = answer;
  await app.selectMenuItem('More', 'Delete');
  expect(await app.readStoredBatches()).toHaveLength(batchCount);
});

test('a link to a deleted batch says so', async () => {
  await renderApp({ initialUrl: '/batches/deleted' });
  expect(screen.getByText('This batch no longer exists')).toBeVisible();
});
