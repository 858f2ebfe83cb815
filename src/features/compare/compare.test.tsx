import { act, screen } from '@testing-library/react-native';

import { openComparison } from '@/components/open-comparison';
import { buildBatch, buildReading, buildTastingNote } from '@test/support/builders';
import { flushUpdates, renderApp } from '@test/support/render-app';

const batches = [
  buildBatch({
    id: 'first',
    name: 'First Pale',
    brewDate: '2026-09-12',
    og: 1.05,
    recipe: 'Pale malt\nCrystal 60',
    tastingNotes: [
      buildTastingNote({ date: '2026-11-01', overall: 'Faded' }),
      buildTastingNote({ date: '2026-10-01', overall: 'Fresh' }),
    ],
  }),
  buildBatch({
    id: 'second',
    name: 'Second Pale',
    sourceBatchId: 'first',
    og: 1.052,
    recipe: 'Pale malt\nCrystal 40',
    readings: [buildReading({ takenAt: '2027-01-10T12:00:00', gravity: 1.013 })],
  }),
  buildBatch({ id: 'stout', name: 'Stout', brewDate: '2027-01-05', og: 1.06 }),
];

const renderComparison = (ids) => renderApp({ initialUrl: `/compare?ids=${ids}`, batches });

test('choosing the original starts the comparison', async () => {
  const { press } = await renderComparison('second');
  await press('button', /^Add First Pale/);
  expect(screen.getByLabelText('OG differs: A 1.050, B 1.052')).toBeVisible();
});

test('adds a third batch', async () => {
  const { press } = await renderComparison('first,second');
  await press('button', 'Add a batch');
  await press('button', /^Add Stout/);
  expect(screen.getByLabelText('OG differs: A 1.050, B 1.052, C 1.060')).toBeVisible();
});

test('cannot add a fourth batch', async () => {
  await renderApp({
    initialUrl: '/compare?ids=first,second,stout',
    batches: [...batches, buildBatch()],
  });
  expect(screen.getByRole('button', { name: 'Add a batch' })).toBeDisabled();
});

test('removing one of two batches returns to choosing', async () => {
  const { press } = await renderComparison('first,second');
  await press('button', 'Remove A, First Pale');
  expect(screen.getByRole('heading', { name: 'Compare it with' })).toBeVisible();
});

test('recipe changes run from the older batch to the newer', async () => {
  await renderComparison('second,first');
  expect(screen.getByLabelText('Added: Crystal 40')).toBeVisible();
});

test('recipe changes skip a batch without a recipe', async () => {
  const oldestBatch = buildBatch({ id: 'oldest', brewDate: '2025-01-01' });
  await renderApp({
    initialUrl: '/compare?ids=oldest,first,second',
    batches: [oldestBatch, ...batches],
  });
  expect(screen.getByText(/^From /)).toHaveTextContent('From B to C');
});

test('shows the latest tasting note', async () => {
  await renderComparison('first,second');
  expect(screen.getByText('Overall Faded')).toBeVisible();
});

test('says where each curve ends, and which batch has none', async () => {
  await renderComparison('first,second');
  expect(screen.getByText('A has no readings. B was 1.013 on day 8.')).toBeVisible();
});

test('says when no batch has readings', async () => {
  await renderComparison('first,stout');
  expect(screen.getByText('No gravity readings')).toBeVisible();
});

test('says when a batch was deleted', async () => {
  await renderComparison('first,second,deleted');
  expect(screen.getByText('One of the batches you chose no longer exists.')).toBeVisible();
});

test('opens batches whose ids contain reserved characters', async () => {
  const ids = ['a,b %2C', '~2c&c/ö'];
  await renderApp({ batches: ids.map((id) => buildBatch({ id, og: 1.05 })) });
  await act(() => openComparison(ids));
  await flushUpdates();
  expect(screen.getByLabelText('OG is the same: 1.050')).toBeVisible();
});
