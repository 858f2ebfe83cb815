import fs from 'node:fs';
import path from 'node:path';

import { createFakeServices } from '@test/fakes/fake-services';
import { snapshotLog } from '@test/support/log-snapshot';
import { openStore } from '@test/support/open-store';
import { importText, openPhone } from '@test/support/transfer';

/** These files are frozen: every later version of the app must open them. */
const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../../test/fixtures/version-1');
const PHOTO_BASE64 = '/9j/Zml4dHVyZf/Z';

const expectedSettings = {
  theme: 'dark',
  accent: 'copper',
  units: 'us',
  gravityUnit: 'plato',
  colorUnit: 'ebc',
  wortCorrectionFactor: 1.02,
  remindersOn: false,
  reminderHour: 18,
  isGuidedFormOn: true,
  sortField: 'abv',
  sortDirection: 'ascending',
};

const expectedBatch = {
  id: 'kolsch',
  name: 'Sommer Kölsch 🍺',
  style: 'Kölsch',
  method: 'partial',
  status: 'complete',
  batchSize: 5,
  sizeUnit: 'gal',
  og: 1.0484,
  fg: 1.009,
  ibu: 24,
  abvManual: 5.1,
  colorSrm: 3.5,
  yeast: 'K-97',
  expectedAttenuation: 81,
  recipe: '4 kg Pilsner\n30 g "Spalt", 60 min',
  observations: 'Slow start.',
  brewDate: '2026-06-06',
  tagNames: ['summer'],
  sourceBatchId: 'earlier-kolsch',
  importKey: 'source-1',
  createdAt: '2026-06-06T09:00:00.000Z',
  updatedAt: '2026-08-01T19:30:00.000Z',
  milestones: [
    {
      id: 'milestone',
      kind: 'bottle',
      label: 'Bottle',
      dueDate: '2026-06-20',
      done: true,
      doneDate: '2026-06-22',
    },
  ],
  tastingNotes: [
    {
      id: 'note',
      date: '2026-07-12',
      rating: 4.5,
      appearance: 'Brilliant',
      aroma: 'Pear',
      flavour: 'Crisp',
      mouthfeel: 'Light',
      overall: 'Brew again',
    },
  ],
  readings: [
    {
      id: 'hydrometer-reading',
      takenAt: '2026-06-10T08:00:00',
      instrument: 'hydrometer',
      gravity: 1.02,
      calibrationCelsius: 20,
      temperatureCelsius: 16,
      note: '',
    },
    {
      id: 'refractometer-reading',
      takenAt: '2026-06-18T08:00:00',
      instrument: 'refractometer',
      brix: 6.1,
      wortCorrectionFactor: 1.02,
      temperatureCelsius: null,
      note: 'Clearing',
    },
  ],
  photos: [
    {
      id: 'photo',
      width: 2048,
      height: 1536,
      createdAt: '2026-07-12T18:00:00.000Z',
      base64: PHOTO_BASE64,
    },
  ],
  competitionEntries: [
    {
      id: 'entry',
      competition: 'County Show',
      date: '2026-08-01',
      category: '5B',
      specialIngredients: '',
      score: 38.5,
      award: 'Silver',
      feedback: 'Clean.',
    },
  ],
};

const expectedLog = { batches: [expectedBatch], settings: expectedSettings, unreadableRecords: [] };
const readFixture = (name: string) => fs.readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8');

test('stored data of version 1 loads', async () => {
  const services = createFakeServices();
  await services.keyValueStorage.multiSet(Object.entries(JSON.parse(readFixture('storage.json'))));
  await services.fileStorage.writeBase64({ directory: 'photos', name: 'photo.jpg' }, PHOTO_BASE64);
  expect(snapshotLog(await openStore(services), services)).toEqual(expectedLog);
});

test('an export of version 1 imports', async () => {
  const phone = await openPhone();
  await importText(phone, readFixture('export.json'), 'replace');
  expect(snapshotLog(phone.store, phone.services)).toEqual(expectedLog);
});
