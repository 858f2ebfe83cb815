import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakes/fake-services';
import { buildBatch, buildMilestone } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';

function renderCalendar(...dueDates) {
  const milestones = dueDates.map((dueDate) => buildMilestone({ kind: 'dryhop', dueDate }));
  return renderApp({ initialUrl: '/calendar', batches: [buildBatch({ milestones })] });
}

const getSelectedDay = () => screen.getByRole('radio', { checked: true });

test('speaks the events of a day', async () => {
  await renderCalendar('2027-01-14');
  expect(screen.getByLabelText(/14 January 2027: Dry hop, Test Pale$/)).toBeVisible();
});

test('starts the week on the first weekday of the locale', async () => {
  const services = createFakeServices();
  services.system.locale = { languageTag: 'en-US', units: 'us', firstWeekday: 0 };
  await renderApp({ initialUrl: '/calendar', services });
  const initials = screen.getAllByText(/^[SMTWF]$/, { includeHiddenElements: true });
  expect(initials.map(({ children }) => children[0]).join('')).toBe('SMTWTFS');
});

test('lists the events of a tapped day', async () => {
  const app = await renderCalendar();
  await app.press('radio', /\b2 January/);
  expect(screen.getByRole('button', { name: 'Brew day, Test Pale' })).toBeVisible();
});

test('lists the events of another month', async () => {
  const app = await renderCalendar('2027-02-10');
  await app.press('button', 'Next month');
  expect(screen.getByRole('heading', { name: 'February' })).toBeVisible();
});

test('says "Nothing scheduled" in an empty month', async () => {
  const app = await renderCalendar();
  await app.press('button', 'Next month');
  expect(screen.getByText('Nothing scheduled')).toBeVisible();
});

test('returns to today', async () => {
  const app = await renderCalendar();
  await app.press('button', 'Previous month');
  await app.press('button', 'Today');
  expect(getSelectedDay()).toHaveAccessibleName(/11 January 2027/);
});

test('follows today into a new month', async () => {
  const { system } = (await renderCalendar()).services;
  system.now = new Date(2027, 1, 1, 8);
  await act(() => system.emitForeground());
  expect(getSelectedDay()).toHaveAccessibleName(/\b1 February 2027/);
});

test('lists an upcoming milestone with its day', async () => {
  await renderCalendar('2027-01-14');
  expect(screen.getByRole('button', { name: 'Dry hop, Test Pale, Thursday' })).toBeVisible();
});

test('lists only the three latest overdue milestones', async () => {
  await renderCalendar('2027-01-03', '2027-01-08', '2027-01-09', '2027-01-10');
  const timings = screen.getAllByText(/overdue$/).map(({ children }) => children[0]);
  expect(timings).toEqual(['1 day overdue', '2 days overdue', '3 days overdue']);
});

test('ticks an overdue milestone as done today', async () => {
  const app = await renderCalendar('2027-01-08');
  await app.press('checkbox', 'Dry hop, Test Pale');
  const [batch] = await app.readStoredBatches();
  expect(batch.milestones).toMatchObject([{ done: true, doneDate: '2027-01-11' }]);
});

test('unticks a milestone that was ticked today', async () => {
  const app = await renderCalendar('2027-01-11');
  await app.press('checkbox', 'Dry hop, Test Pale');
  await app.press('checkbox', 'Dry hop, Test Pale');
  expect(await app.readStoredBatches()).toMatchObject([{ milestones: [{ done: false }] }]);
});

test('does not offer to untick a milestone that was done on an earlier day', async () => {
  const milestones = [buildMilestone({ done: true, doneDate: '2027-01-08' })];
  const app = await renderApp({ initialUrl: '/calendar', batches: [buildBatch({ milestones })] });
  await app.press('radio', /\b8 January 2027: Bottle/);
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('plans a brew on the first day of a future month when no day is selected', async () => {
  const app = await renderApp({ initialUrl: '/calendar' });
  await app.press('button', 'Next month');
  await app.press('button', 'Plan brew');
  await app.fill('Name', 'Maibock');
  await app.press('button', 'Save');
  expect(await app.readStoredBatches()).toMatchObject([
    { status: 'planned', brewDate: '2027-02-01' },
  ]);
});
