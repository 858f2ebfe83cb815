import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildBatch, buildReading, buildTastingNote } from '../support/builders';
import { flushUpdates, renderApp } from '../support/render-app';

const EMPTY_MESSAGE = 'Log more batches to see statistics';
const tastingNotes = [buildTastingNote({ rating: 4.5 })];
const batches = [
  buildBatch({ id: 'pale', name: 'Citra Pale', style: 'Blonde Ale', abvManual: 5, yeast: 'US-05' }),
  buildBatch({ id: 'blonde', name: 'Lawnmower', style: 'Blonde Ale', abvManual: 5.9 }),
  buildBatch({
    id: 'stout',
    name: 'Midwinter',
    style: 'Irish Stout',
    abvManual: 7,
    brewDate: '2019-11-02',
    tastingNotes,
  }),
];

const renderStats = (options = {}) => renderApp({ initialUrl: '/stats', batches, ...options });

/** Jest computes no layout, and a chart draws only after it has a width. */
async function layOutChart(name, width = 300) {
  const chart = screen.getByRole('img', { name });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width } } });
  await flushUpdates();
  return chart;
}

const getPaths = (chart) => chart.queryAll(({ type }) => type === 'RNSVGPath');

test('check 11: with one batch, Stats asks for more batches', async () => {
  const { user } = await renderApp({ batches: [buildBatch({ og: 1.05, fg: 1.01 })] });
  // A tab's role differs between iOS and Android.
  await user.press(screen.getByLabelText('Stats'));
  expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test.each([
  ['Bar chart of batches by strength', 3],
  ['Donut chart of batches by style', 2],
  ['Bar chart of batches per month', 12],
  // One bar and its track.
  ['Bar chart of average rating by style', 2],
])('SvgChart draws "%s" with %i shapes', async (name, shapeCount) => {
  await renderStats();
  expect(getPaths(await layOutChart(name))).toHaveLength(shapeCount);
});

test('All years draws twelve months for each year', async () => {
  const { press } = await renderStats();
  await press('radio', 'All years');
  expect(getPaths(await layOutChart(/a row for each year/))).toHaveLength(24);
});

test('SvgChart draws a gravity curve', async () => {
  const batch = buildBatch({ id: 'logged', og: 1.05, readings: [buildReading()] });
  await renderApp({ initialUrl: '/compare?ids=logged,pale', batches: [batch, ...batches] });
  const chart = await layOutChart(/^Gravity by day/);
  expect(getPaths(chart).filter(({ props }) => props.strokeWidth === 2.5)).toHaveLength(1);
});

test('tapping a slice on the phone surface lists its batches', async () => {
  await renderStats();
  const donut = await layOutChart('Donut chart of batches by style', 144);
  const { onResponderGrant, onResponderRelease } =
    within(donut).getByTestId('pan-responder-handler').props;
  // The first slice starts at twelve o'clock and runs clockwise.
  const event = { nativeEvent: { locationX: 130, locationY: 72 }, touchHistory: { touchBank: [] } };
  await act(() => {
    onResponderGrant(event);
    onResponderRelease(event);
  });
  expect(screen.getByRole('heading', { name: 'Blonde Ale' })).toBeVisible();
});

test('a column lists only its own batches', async () => {
  const { press } = await renderStats();
  await press('button', '5–6% ABV, 2 batches');
  expect(screen.getAllByRole('button', { name: /(Blonde Ale|Irish Stout) ·/ })).toHaveLength(2);
});

test('a listed batch opens', async () => {
  const { press, getPathname } = await renderStats();
  await press('button', 'Irish Stout, 1 batch');
  await press('button', /^Midwinter.*Irish Stout/);
  expect(getPathname()).toBe('/batches/stout');
});

test('All years reaches a month of an earlier year', async () => {
  const { press } = await renderStats();
  await press('radio', 'All years');
  expect(screen.getByRole('button', { name: 'November 2019, 1 batch' })).toBeVisible();
});

test('the volume brewed is in gallons for US units', async () => {
  const fields = { abvManual: 5, batchSize: 19, sizeUnit: 'L' };
  await renderStats({
    batches: [buildBatch(fields), buildBatch(fields)],
    settings: { units: 'us' },
  });
  expect(screen.getByLabelText('Gallons brewed, 10')).toBeVisible();
});

test('a style name that looks like chart markup is shown as typed', async () => {
  const style = '{b}: {rich|<i>Ale</i>}';
  await renderStats({ batches: batches.map((batch) => ({ ...batch, style })) });
  const legendRow = screen.getByRole('button', { name: `${style}, 3 batches` });
  expect(within(legendRow).getByText(style)).toBeVisible();
});

test('Show all lists the yeasts that the card omits', async () => {
  const yeastBatches = [...'ABCDEF'].map((yeast) => buildBatch({ yeast, abvManual: 5 }));
  const { press } = await renderStats({ batches: yeastBatches });
  await press('button', 'Show all 6 yeasts');
  expect(screen.getByRole('button', { name: 'F, 1 batch, not rated' })).toBeVisible();
});
