import { screen } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakes/fake-services';
import {
  buildBatch,
  buildCompetitionEntry,
  buildMilestone,
  buildReading,
} from '@test/support/builders';
import { flushUpdates, renderApp } from '@test/support/render-app';

import * as cardContentModule from './card-content';

const STYLED_BATCHES = [
  buildBatch({ name: 'Hop One', style: 'American IPA' }),
  buildBatch({ name: 'Hop Two', style: 'Hazy IPA' }),
  buildBatch({ name: 'Dark One', style: 'Oatmeal Stout' }),
];

const getCardNames = () =>
  screen
    .queryAllByText(/^(Hop|Dark) (One|Two)$/)
    .map((text) => text.props.children)
    .sort();

test('search narrows the list', async () => {
  const app = await renderApp({ batches: STYLED_BATCHES });
  await app.fill('Search batches', 'stout');
  await flushUpdates();
  expect(getCardNames()).toEqual(['Dark One']);
});

test('"Clear filters" brings every batch back', async () => {
  const app = await renderApp({ batches: STYLED_BATCHES });
  await app.fill('Search batches', 'lager');
  await app.press('button', 'Clear filters');
  expect(getCardNames()).toHaveLength(3);
});

test('a style category selects all of its styles', async () => {
  const app = await renderApp({ batches: STYLED_BATCHES });
  await app.press('button', 'Filter by style');
  await app.press('checkbox', 'IPA');
  expect(getCardNames()).toEqual(['Hop One', 'Hop Two']);
});

test('one tap clears an active filter', async () => {
  const app = await renderApp({ batches: STYLED_BATCHES });
  await app.press('button', 'Filter by status');
  await app.press('checkbox', 'Dumped');
  await app.press('button', 'Clear filter: Dumped');
  expect(getCardNames()).toHaveLength(3);
});

test('a fermenting card shows its day, latest gravity and provisional ABV', async () => {
  await renderApp({
    batches: [buildBatch({ og: 1.052, readings: [buildReading({ gravity: 1.013 })] })],
  });
  expect(screen.getByRole('button', { name: /^Test Pale/ })).toHaveTextContent(
    /~5\.1%.*Day 9 · 1\.013/,
  );
});

test('a card shows an overdue milestone', async () => {
  await renderApp({
    batches: [buildBatch({ milestones: [buildMilestone({ dueDate: '2027-01-08' })] })],
  });
  expect(screen.getByText('Bottle 3 days overdue')).toBeVisible();
});

test('a card shows an award', async () => {
  const competitionEntries = [buildCompetitionEntry({ award: 'Silver' })];
  await renderApp({ batches: [buildBatch({ competitionEntries })] });
  expect(screen.getByText('Silver')).toBeVisible();
});

test('a fermenting card opens the reading sheet', async () => {
  const app = await renderApp({ batches: [buildBatch()] });
  await app.press('button', 'Add reading to Test Pale');
  expect(app.getPathname()).toBe('/sheets/reading');
});

test('two selected cards open the comparison', async () => {
  const app = await renderApp({ batches: STYLED_BATCHES });
  await app.press('button', 'Compare batches');
  await app.press('checkbox', /^Hop One/);
  await app.press('checkbox', /^Hop Two/);
  await app.press('button', 'Compare');
  expect(app.getPathname()).toBe('/compare');
});

test('editing one batch renders one card', async () => {
  const app = await renderApp({ batches: STYLED_BATCHES });
  await app.press('button', /^Dark One/);
  const buildCardContent = jest.spyOn(cardContentModule, 'buildCardContent');
  await app.press('button', 'Move to conditioning');
  await app.press('button', 'Back');
  expect(buildCardContent.mock.calls.map(([batch]) => batch.name)).toEqual(['Dark One']);
});

test('a failed read shows the recovery screen, and "Try again" opens the log', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const services = createFakeServices();
  jest.spyOn(services.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  const app = await renderApp({ services });
  expect(screen.getByText('Your log couldn’t be opened')).toBeVisible();
  await app.press('button', 'Try again');
  expect(screen.getByRole('heading', { name: 'Batches' })).toBeVisible();
});
