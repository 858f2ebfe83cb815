import { fireEvent, screen } from '@testing-library/react-native';
import { buildBatch, buildReading } from '@test/support/builders';
import { buildDailyReadings } from '@test/support/daily-readings';
import { renderApp } from '@test/support/render-app';

const DROPPING_READINGS = buildDailyReadings({ 7: 1.02, 10: 1.014 });

function renderBatch(fields, initialUrl = '/batches/pale') {
  return renderApp({ batches: [buildBatch({ id: 'pale', og: 1.048, ...fields })], initialUrl });
}

function renderEditSheet(readingFields) {
  const readings = [buildReading({ id: 'first', ...readingFields })];
  return renderBatch({ readings }, '/sheets/reading?batchId=pale&readingId=first');
}

async function readStoredBatch(app) {
  const [batch] = await app.readStoredBatches();
  return batch;
}

describe('the reading sheet', () => {
  test('logs a reading with two taps and the number', async () => {
    const app = await renderBatch();
    await app.press('button', 'Add reading');
    await app.fill('Gravity', '1.020');
    await app.press('button', 'Save');
    expect(screen.getByLabelText('Latest gravity, 1.020, today')).toBeVisible();
  });

  test('keeps the time when the date changes', async () => {
    const app = await renderEditSheet({ takenAt: '2027-01-10T08:15:42' });
    await app.pickDate('Date', '2027-01-08');
    await app.press('button', 'Save');
    expect((await readStoredBatch(app)).readings[0].takenAt).toBe('2027-01-08T08:15:42');
  });

  test('keeps the date when the time changes', async () => {
    const app = await renderEditSheet({ takenAt: '2027-01-10T08:15:42' });
    await app.pickDate('Time', '19:30');
    await app.press('button', 'Save');
    expect((await readStoredBatch(app)).readings[0].takenAt).toBe('2027-01-10T19:30:00');
  });

  test('sets FG when "Use as final gravity" is on', async () => {
    const app = await renderEditSheet({ gravity: 1.011 });
    await fireEvent(screen.getByLabelText('Use as final gravity'), 'valueChange', true);
    await app.press('button', 'Save');
    expect((await readStoredBatch(app)).fg).toBe(1.011);
  });

  test('explains a final gravity above OG', async () => {
    const app = await renderEditSheet({ gravity: 1.06 });
    await fireEvent(screen.getByLabelText('Use as final gravity'), 'valueChange', true);
    await app.press('button', 'Save');
    expect(screen.getByText(/Final gravity must not exceed original gravity/)).toBeVisible();
  });

  test('says that a refractometer needs an OG', async () => {
    const app = await renderBatch({ og: null }, '/sheets/reading?batchId=pale');
    await app.press('radio', 'Refractometer');
    expect(screen.getByText('An original gravity is needed')).toBeVisible();
  });

  test('deletes a reading that is opened from the list', async () => {
    const app = await renderBatch({ readings: DROPPING_READINGS }, '/batches/pale/readings');
    await app.press('button', /^1\.020,/);
    await app.press('button', 'Delete reading');
    expect((await readStoredBatch(app)).readings).toMatchObject([{ gravity: 1.014 }]);
  });
});

describe('the Fermentation section', () => {
  test.each([
    ['planned', { status: 'planned', brewDate: '2027-02-01' }],
    ['complete', { status: 'complete' }],
  ])('is absent from a %s batch without readings', async (_status, fields) => {
    await renderBatch(fields);
    expect(screen.queryByRole('heading', { name: 'Fermentation' })).toBeNull();
  });

  test('gives no advice on a complete batch', async () => {
    await renderBatch({ status: 'complete', readings: DROPPING_READINGS });
    expect(screen.queryByText('Still dropping')).toBeNull();
  });

  test('withdraws the reminder offer once it is accepted', async () => {
    const app = await renderBatch({ readings: DROPPING_READINGS });
    await app.press('button', 'Remind me in 3 days');
    expect(screen.queryByRole('button', { name: 'Remind me in 3 days' })).toBeNull();
  });

  test('uses a stable reading as FG', async () => {
    const app = await renderBatch({ readings: buildDailyReadings({ 7: 1.012, 10: 1.011 }) });
    await app.press('button', 'Use as final gravity');
    expect((await readStoredBatch(app)).fg).toBe(1.011);
  });
});
