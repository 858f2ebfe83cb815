import * as fc from 'fast-check';
import Papa from 'papaparse';

import { createDefaultSettings } from '@/domain/settings';
import { buildBatch, buildMilestone, buildReading } from '@test/support/builders';
import { previewBatches } from '@test/support/external-import';

import { serializeBatchesCsv } from './serialize-batches-csv';

const serialize = (batches, settings = {}) =>
  serializeBatchesCsv(batches, { ...createDefaultSettings('metric'), ...settings }, '2027-01-11');
const readRow = (fields, settings?) =>
  Papa.parse(serialize([buildBatch(fields)], settings), { header: true }).data[0];

async function expectRoundTrip(fields, settings?) {
  const batch = buildBatch(fields);
  const { id, createdAt: _createdAt, updatedAt: _updatedAt, ...expectedFields } = batch;
  expect(await previewBatches(serialize([batch], settings))).toMatchObject({
    batches: [{ ...expectedFields, importKey: id }],
    questions: [],
  });
}

test('starts with a BOM and ends lines with CRLF, for Excel', () => {
  expect(serialize([buildBatch()])).toMatch(/^\ufeffName,[^\n]*\r\nTest Pale,[^\n]*\r\n$/);
});

test('writes the derived figures under headers with units', () => {
  expect(readRow({ og: 1.05, fg: 1.01, expectedAttenuation: 75 })).toMatchObject({
    'ABV (%)': '5.3',
    'Attenuation (%)': '80',
    'Efficiency (%)': '107',
  });
});

test('adds columns in the brewer’s units', () => {
  const row = readRow(
    { batchSize: 18.93, og: 1.0484, colorSrm: 10 },
    { units: 'us', gravityUnit: 'plato', colorUnit: 'ebc' },
  );
  expect(row).toMatchObject({ 'Batch size (gal)': '5', 'OG (°P)': '12', 'Colour (EBC)': '19.7' });
});

test('leaves a provisional ABV empty', () => {
  expect(readRow({ og: 1.05, readings: [buildReading()] })['ABV (%)']).toBe('');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nsecond line', ' =1', '\t1'])(
  '%j cannot run as a formula',
  (observations) => {
    expect(readRow({ observations }).Observations).toBe(`'${observations}`);
  },
);

test.each([{}, { units: 'us', gravityUnit: 'plato', colorUnit: 'ebc' }])(
  'importing gives the same fields back with settings %j',
  async (settings) => {
    await expectRoundTrip(
      {
        name: '=Märzen, "the good one"',
        style: '6A marzen',
        method: 'partial',
        status: 'dumped',
        batchSize: 5.25,
        sizeUnit: 'gal',
        og: 1.0484,
        fg: 0.998,
        ibu: 0,
        abvManual: 0,
        colorSrm: 10.152,
        yeast: 'None',
        expectedAttenuation: 75.5,
        recipe: '- 4 kg Munich\n- 30 g Saaz',
        observations: "'=already quoted",
        tagNames: ['club, autumn', '"best"', '#1'],
      },
      settings,
    );
  },
);

test('a planned batch keeps its gravities and its date', async () => {
  await expectRoundTrip({ status: 'planned', brewDate: '2027-02-01', og: 1.05 });
});

test('a batch with only a name and a size gains nothing', async () => {
  await expectRoundTrip({ name: '1664', status: 'planned', brewDate: null });
});

test('any text comes back unchanged', async () => {
  const unit = fc.constantFrom(...'=+-@\'",;| \n\tab1é🍺');
  const text = fc.string({ unit, maxLength: 12 }).map((value) => value.trim());
  const property = fc.asyncProperty(text, text, (recipe, observations) =>
    expectRoundTrip({ recipe, observations }),
  );
  await fc.assert(property, { seed: 20_270_111, numRuns: 200 });
});

test('the bottling day comes back as a done milestone', async () => {
  const milestones = [buildMilestone({ done: true, doneDate: '2027-01-10' })];
  const { batches } = await previewBatches(
    serialize([buildBatch({ status: 'complete', milestones })]),
  );
  expect(batches[0].milestones).toMatchObject([
    { kind: 'bottle', done: true, doneDate: '2027-01-10' },
  ]);
});
