import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildBatch, buildMilestone } from '@test/support/builders';
import { flushUpdates, renderApp } from '@test/support/render-app';
import { router } from 'expo-router';

import * as fieldModule from '@/components/form/field';

const renderNewForm = (options) => renderApp({ initialUrl: '/batches/new', ...options });

function renderEditForm(fields, options) {
  const batches = [buildBatch({ id: 'edited', ...fields })];
  return renderApp({ initialUrl: '/batches/edited/edit', batches, ...options });
}

test('a name alone is saved with the defaults', async () => {
  const app = await renderNewForm();
  await app.fill('Name', 'First Kit');
  await app.press('button', 'Save');
  expect(await app.readStoredBatches()).toMatchObject([
    {
      name: 'First Kit',
      brewDate: '2027-01-11',
      batchSize: 20,
      sizeUnit: 'L',
      milestones: [{ kind: 'bottle', dueDate: '2027-01-25', done: false }],
    },
  ]);
});

test('saving opens the new batch', async () => {
  const app = await renderNewForm();
  await app.fill('Name', 'First Kit');
  await app.press('button', 'Save');
  expect(screen.getByRole('heading', { name: 'First Kit' })).toBeVisible();
});

test('a double tap on Save creates one batch', async () => {
  const app = await renderNewForm();
  await app.fill('Name', 'First Kit');
  const { keyValueStorage } = app.services;
  const setItem = keyValueStorage.setItem;
  keyValueStorage.setItem = (key, value) =>
    new Promise((resolve) => setTimeout(resolve, 20)).then(() => setItem(key, value));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await flushUpdates();
  expect(await app.readStoredBatches()).toHaveLength(1);
});

test('a failed save says so and keeps the text', async () => {
  const app = await renderNewForm();
  jest.spyOn(app.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));
  await app.fill('Name', 'First Kit');
  await app.press('button', 'Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('First Kit');
});

test('a save can be repeated after a failure', async () => {
  const app = await renderNewForm();
  jest.spyOn(app.services.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await app.fill('Name', 'First Kit');
  await app.press('button', 'Save');
  await app.press('button', 'Save');
  expect(await app.readStoredBatches()).toHaveLength(1);
});

test('invalid text stays in its field', async () => {
  const app = await renderNewForm();
  await app.fill('Original gravity', '1.0.5');
  await app.press('button', 'Save');
  expect(screen.getByText('Enter a number like 1.048')).toBeVisible();
  expect(screen.getByLabelText('Original gravity')).toHaveDisplayValue('1.0.5');
});

test('correcting OG clears the error on FG', async () => {
  const app = await renderNewForm();
  await app.fill('Original gravity', '1.040');
  await app.fill('Final gravity', '1.050');
  await app.press('button', 'Save');
  await app.fill('Original gravity', '1.090');
  await flushUpdates();
  expect(screen.queryByText('Final gravity must not exceed original gravity')).toBeNull();
});

test('a system back gesture asks before discarding changes', async () => {
  const app = await renderNewForm();
  app.services.dialogs.confirmResult = false;
  await app.fill('Name', 'First Kit');
  await act(() => router.back());
  await flushUpdates();
  expect(app.services.dialogs.confirmations).toMatchObject([{ title: 'Discard changes?' }]);
  expect(app.getPathname()).toBe('/batches/new');
});

test('Cancel closes an unchanged form without a question', async () => {
  const app = await renderNewForm();
  await app.press('button', 'Cancel');
  expect(app.services.dialogs.confirmations).toEqual([]);
  expect(app.getPathname()).toBe('/');
});

test('switching to guided mode keeps the text', async () => {
  const app = await renderNewForm();
  await app.fill('Original gravity', '1.050');
  await fireEvent(screen.getByLabelText('Guided'), 'valueChange', true);
  await app.press('tab', 'Gravities');
  expect(screen.getByLabelText('Original gravity')).toHaveDisplayValue('1.050');
});

test('guided mode shows the range of the chosen style as a placeholder', async () => {
  const app = await renderNewForm({ settings: { isGuidedFormOn: true } });
  await app.fill('Name', 'Garden Pale');
  await app.press('button', /^Style,/);
  await app.fill('Search styles', 'american pale ale');
  await app.press('radio', 'American Pale Ale');
  await app.press('button', 'Next: Gravities');
  expect(screen.getByLabelText('Original gravity')).toHaveProp('placeholder', '1.045–1.060');
});

test('saving in guided mode returns to the first step with an error', async () => {
  const app = await renderNewForm({ settings: { isGuidedFormOn: true } });
  await app.press('tab', 'Notes');
  await app.press('button', 'Save');
  expect(screen.getByText('Give your batch a name')).toBeVisible();
});

test('the first guided step can save a name alone', async () => {
  const app = await renderNewForm({ settings: { isGuidedFormOn: true } });
  await app.fill('Name', 'First Kit');
  await app.press('button', 'Save');
  expect(await app.readStoredBatches()).toMatchObject([{ name: 'First Kit' }]);
});

test('a status that contradicts the brew date is reported on save', async () => {
  const app = await renderEditForm();
  const showError = jest.spyOn(app.services.toasts, 'showError');
  await app.pickDate('Brew date', '2027-02-01');
  await app.press('button', 'Save');
  expect(showError).toHaveBeenCalledWith('Check the brew date and status');
});

test('saving keeps a milestone that was ticked while the form was open', async () => {
  const milestone = buildMilestone({ kind: 'dryhop' });
  const app = await renderEditForm({ milestones: [milestone] });
  await app.fill('Name', 'Renamed');
  const response = { action: 'markDone', batchId: 'edited', milestoneId: milestone.id };
  await act(() => app.services.notifications.emitResponse(response));
  await flushUpdates();
  await act(() => router.back());
  await app.press('button', 'Save');
  expect(await app.readStoredBatches()).toMatchObject([
    { name: 'Renamed', milestones: [{ done: true }] },
  ]);
});

test('a custom style is saved', async () => {
  const app = await renderEditForm();
  await app.press('button', /^Style,/);
  await app.fill('Search styles', 'Nettle beer');
  await app.press('button', 'Use “Nettle beer”');
  await app.press('button', 'Save');
  expect(await app.readStoredBatches()).toMatchObject([{ style: 'Nettle beer' }]);
});

test('tags complete from the log', async () => {
  const app = await renderNewForm({ batches: [buildBatch({ tagNames: ['smash', 'winter'] })] });
  await app.fill('Tags', 'sm');
  await app.press('button', 'Use smash');
  expect(screen.getByRole('button', { name: 'Remove tag smash' })).toBeVisible();
});

test('a known yeast offers its mean attenuation and batch count', async () => {
  const batches = [1.01, 1.012].map((fg) => buildBatch({ yeast: 'US-05', og: 1.05, fg }));
  const app = await renderNewForm({ batches });
  await app.press('button', 'Use US-05');
  await app.press('button', 'Use 78%');
  expect(screen.getByText('You average 78% with this yeast, over 2 batches.')).toBeVisible();
  expect(screen.getByLabelText('Expected attenuation')).toHaveDisplayValue('78');
});

test('12.0 °P reopens as 12.0 °P', async () => {
  const app = await renderEditForm({}, { settings: { gravityUnit: 'plato' } });
  await app.fill('Original gravity', '12.0');
  await app.press('button', 'Save');
  await app.restart('/batches/edited/edit');
  expect(screen.getByLabelText('Original gravity')).toHaveDisplayValue('12.0');
});

test.each([
  [true, '2027-01-23'],
  [false, '2027-01-16'],
])('answering %p to moving milestones with the brew date gives %s', async (answer, expected) => {
  const app = await renderEditForm({ milestones: [buildMilestone({ dueDate: '2027-01-16' })] });
  app.services.dialogs.confirmResult = answer;
  await app.pickDate('Brew date', '2027-01-09');
  await app.press('button', 'Save');
  expect(await app.readStoredBatches()).toMatchObject([{ milestones: [{ dueDate: expected }] }]);
});

test('a duplicate shows the gravities of its source as hints', async () => {
  const source = buildBatch({ id: 'source', og: 1.052 });
  await renderApp({ batches: [source], initialUrl: '/batches/new?sourceId=source' });
  expect(screen.getByText('Last time 1.052')).toBeVisible();
});

test('typing in one field renders that field alone', async () => {
  const app = await renderNewForm();
  await app.fill('Recipe', '4');
  // Every text input and picker button calls this hook once per render.
  const useControlStyles = jest.spyOn(fieldModule, 'useControlStyles');
  await app.fill('Recipe', '4 kg');
  await flushUpdates();
  expect(useControlStyles).toHaveBeenCalledTimes(1);
});
