import * as fc from 'fast-check';

import {
  buildBatch,
  buildCompetitionEntry,
  buildMilestone,
  buildReading,
  buildTastingNote,
} from '@test/support/builders';
import { snapshotLog } from '@test/support/log-snapshot';
import { openStore, waitForWrites } from '@test/support/open-store';
import { buildStoredPhoto, exportText, importText, openPhone } from '@test/support/transfer';

/** Any code point, lone surrogates, and the sequences that delimit the line layout. */
const textUnit = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom('\ud800', '\udfff', '\ufeff', '\u2028', '\n', '\r', '"', '\\', '],', '}', ','),
);
const text = fc.string({ unit: textUnit, maxLength: 40 });
const name = fc.string({ unit: textUnit, minLength: 1, maxLength: 40 });
const getId = ({ id }) => id;
const recordsOf = (fields, build) =>
  fc.uniqueArray(fc.record({ id: name, ...fields }).map(build), { selector: getId, maxLength: 3 });

const buildRefractometerReading = (fields) => ({
  takenAt: '2027-01-10T12:00:00',
  instrument: 'refractometer',
  wortCorrectionFactor: 1.04,
  temperatureCelsius: null,
  ...fields,
});

const batchesArbitrary = recordsOf(
  {
    name,
    style: text,
    yeast: fc.option(text),
    recipe: text,
    observations: text,
    og: fc.option(fc.double({ min: 0.99, max: 1.2, noNaN: true })),
    tagNames: fc.array(name, { maxLength: 3 }),
    milestones: recordsOf({ label: text }, buildMilestone),
    tastingNotes: recordsOf({ aroma: text, overall: text }, buildTastingNote),
    readings: fc.oneof(
      recordsOf({ note: text }, buildReading),
      recordsOf({ note: text, brix: fc.nat(45) }, buildRefractometerReading),
    ),
    competitionEntries: recordsOf({ competition: name, feedback: text }, buildCompetitionEntry),
    photos: fc.uniqueArray(fc.uuid(), { maxLength: 3 }).map((ids) => ids.map(buildStoredPhoto)),
  },
  buildBatch,
);

async function expectRoundTrip(batches): Promise<void> {
  const source = await openPhone({ batches, settings: { accent: 'plum' } });
  const target = await openPhone();
  await importText(target, await exportText(source), 'replace');
  await waitForWrites(target.store);
  expect(snapshotLog(await openStore(target.services), target.services)).toEqual(
    snapshotLog(source.store, source.services),
  );
}

test('export then import returns the same log for arbitrary Unicode text', async () => {
  await fc.assert(fc.asyncProperty(batchesArbitrary, expectRoundTrip), {
    seed: 1516,
    numRuns: 200,
  });
});

test('characters that span a chunk boundary survive the round trip', async () => {
  const recipe = 'é🍺麦'.repeat(12_000);
  await expectRoundTrip(Array.from({ length: 12 }, () => buildBatch({ recipe })));
});
