import { buildReading } from '@test/support/builders';
import {
  getNoticeTexts,
  previewFile,
  previewReadings,
  readImportFixture,
} from '@test/support/external-import';

import { selectReadings } from './select-readings';

const fixture = readImportFixture('tilt.csv');

function buildMinutelyReadings(count) {
  return Array.from({ length: count }, (_, index) =>
    buildReading({ takenAt: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString().slice(0, 19) }),
  );
}

test('sorts a newest-first log by time', async () => {
  expect((await previewReadings(fixture)).readings.map(({ gravity }) => gravity)).toEqual([
    1.052, 1.044, 1.028, 1.015, 1.011,
  ]);
});

test('reads the time, the temperature in Celsius and the comment', async () => {
  expect((await previewReadings(fixture)).readings[3]).toMatchObject({
    takenAt: '2027-01-07T08:00:00',
    temperatureCelsius: 20,
    note: 'Dry hopped',
  });
});

test('reports an impossible gravity', async () => {
  expect(getNoticeTexts(await previewReadings(fixture))).toEqual([
    'Row 4: Gravity “1.412” isn’t between 0.990 and 1.200.',
  ]);
});

test('counts the rows that have no gravity', async () => {
  const text = 'time,temp,sg\n1798761600000,19,1.050\n1798765200000,19,NaN\n1798768800000,19';
  expect((await previewReadings(text)).notices).toMatchObject([
    { count: 2, message: 'No gravity was recorded.' },
  ]);
});

test('reads nothing until an ambiguous date order is answered', async () => {
  expect(await previewReadings('Date,SG\n1/2/2027 8:00,1.050')).toMatchObject({
    readings: [],
    questions: [{ id: 'dateOrder', answer: null }],
  });
});

test('prefers a day number to an ambiguous date beside it', async () => {
  const text = 'Timestamp,Timepoint,SG\n1/2/2027 6:00:00 PM,46389.75,1.050';
  expect((await previewReadings(text)).readings[0].takenAt).toBe('2027-01-02T18:00:00');
});

test('joins a date column and a time column', async () => {
  expect((await previewReadings('Date,Time,Gravity\n2027-01-02,7:15,1050')).readings).toMatchObject(
    [{ takenAt: '2027-01-02T07:15:00', gravity: 1.05 }],
  );
});

test('converts a time with an offset to local time', async () => {
  const timestamp = new Date(2027, 0, 2, 9).toISOString().replace('Z', '456+00:00');
  expect((await previewReadings(`timestamp,gravity\n${timestamp},1.050`)).readings[0].takenAt).toBe(
    '2027-01-02T09:00:00',
  );
});

test('converts a Plato column', async () => {
  const text = 'created;Temperature[°C];Float Plato[°P]\n2027-01-02 09:00;19,5;12,0';
  expect((await previewReadings(text)).readings[0].gravity).toBeCloseTo(1.048, 3);
});

test('takes unlabelled temperatures around 68 as Fahrenheit', async () => {
  expect(
    (await previewReadings('Date,SG,Temp\n2027-01-02 09:00,1.050,68')).readings[0]
      .temperatureCelsius,
  ).toBe(20);
});

test('asks about unlabelled temperatures that fit either unit', async () => {
  expect(
    (await previewReadings('Date,SG,Temp\n2027-01-02 09:00,1.050,36')).questions,
  ).toMatchObject([{ id: 'temperatureUnit', answer: null }]);
});

test('imports only the chosen hydrometer of a shared log', async () => {
  const text = 'Date,SG,Color\n2027-01-02 09:00,1.050,RED\n2027-01-02 09:00,1.070,BLUE';
  expect((await previewReadings(text, { answers: { series: 'Blue' } })).readings).toMatchObject([
    { gravity: 1.07 },
  ]);
});

test.each(['Name', 'Beer'])(
  'a table with a different %s in each row lists batches',
  async (header) => {
    expect(
      (await previewFile(`${header},Date,Gravity\nPale,2026-01-02,1.050\nMild,2026-02-02,1.036`))
        .kind,
    ).toBe('batches');
  },
);

test('downsamples evenly, keeping the first and last reading', () => {
  const readings = buildMinutelyReadings(3999);
  expect(selectReadings(readings, []).readings).toEqual(
    readings.filter((_, index) => index % 2 === 0),
  );
});

test('leaves room for the readings that the batch has', () => {
  const selection = selectReadings(buildMinutelyReadings(2000), [buildReading(), buildReading()]);
  expect([selection.readings.length, selection.downsampledCount]).toEqual([1998, 2]);
});

test('selects nothing the second time, even after downsampling', () => {
  const readings = buildMinutelyReadings(3000);
  expect(selectReadings(readings, selectReadings(readings, []).readings).readings).toEqual([]);
});

test('a column of Plato values under the header "Gravity" is Plato', async () => {
  const text = 'Time,Gravity\n2026-03-14 10:00,12.0\n2026-03-16 10:00,6.0\n2026-03-19 10:00,1.1';
  expect((await previewReadings(text)).readings.map(({ gravity }) => gravity)).toEqual([
    expect.closeTo(1.048, 3),
    expect.closeTo(1.024, 3),
    expect.closeTo(1.004, 3),
  ]);
});
