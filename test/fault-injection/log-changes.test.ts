import type { ImportMode } from '@/domain/merge';
import { createBatch, deleteBatch, updateBatch } from '@/store/batch-actions';
import { clearAllData } from '@/store/clear-data';
import { undoImport } from '@/store/replace-log';
import { importBackup } from '@/store/transfer/import-backup';
import { validateExport } from '@/store/transfer/read-export';
import { writeExport } from '@/store/transfer/write-export';
import type { FakeServices } from '@test/fakes/fake-services';
import { buildBatch, buildTastingNote } from '@test/support/builders';
import {
  addUnreadableRecord,
  buildStoredPhoto,
  exportText,
  importText,
  openPhone,
  TRANSFER_FILE,
} from '@test/support/transfer';

import { testWithFaults } from './run-with-faults';

const pale = buildBatch({ photos: [buildStoredPhoto('pale-1'), buildStoredPhoto('pale-2')] });
const stout = buildBatch({ name: 'Stout', photos: [buildStoredPhoto('stout-1')] });
const newerPale = {
  ...pale,
  updatedAt: '2027-01-09T12:00:00.000Z',
  tastingNotes: [buildTastingNote()],
  photos: [buildStoredPhoto('pale-2'), buildStoredPhoto('pale-3')],
};
const saison = buildBatch({ name: 'Saison', photos: [buildStoredPhoto('saison-1')] });
let backupText: string;

beforeAll(async () => {
  const batches = [newerPale, saison];
  backupText = await exportText(await openPhone({ batches, settings: { units: 'us' } }));
});

async function preparePhone(services: FakeServices) {
  return openPhone({ batches: [pale, stout], settings: { theme: 'dark' } }, services);
}

const prepareLog = async (services: FakeServices) => (await preparePhone(services)).store;

async function prepareImportedLog(services: FakeServices, mode: ImportMode) {
  const phone = await preparePhone(services);
  await importText(phone, backupText, mode);
  return phone.store;
}

testWithFaults('Saving a new batch', {
  prepare: prepareLog,
  act: (store) => createBatch(store, { ...saison, photos: [] }),
});

testWithFaults('Saving an edit that removes a photo', {
  prepare: prepareLog,
  act: (store) => updateBatch(store, pale.id, (batch) => ({ ...batch, photos: [] })),
});

testWithFaults('Saving the first edit after an import', {
  prepare: (services) => prepareImportedLog(services, 'merge'),
  act: (store) => updateBatch(store, stout.id, (batch) => ({ ...batch, photos: [] })),
});

testWithFaults('Deleting a batch', {
  prepare: prepareLog,
  act: (store) => deleteBatch(store, pale.id),
});

testWithFaults('Export', {
  prepare: prepareLog,
  act: (store) => writeExport(store, TRANSFER_FILE, { includesPhotos: true }),
});

describe.each<ImportMode>(['merge', 'replace'])('with %s', (mode) => {
  testWithFaults('Import', {
    async prepare(services) {
      services.fileStorage.writeFile(TRANSFER_FILE, backupText);
      return (await addUnreadableRecord(await preparePhone(services), 'damaged')).store;
    },
    act: async (store) => importBackup(store, await validateExport(store, TRANSFER_FILE), mode),
  });

  testWithFaults('Undo import', {
    prepare: (services) => prepareImportedLog(services, mode),
    act: undoImport,
  });
});

testWithFaults('Clear all data', {
  prepare: (services) => prepareImportedLog(services, 'merge'),
  act: clearAllData,
  verify({ state }, { fileStorage, keyValueStorage }) {
    if (state.batches.length > 0) return;
    expect([...fileStorage.files.keys()]).toEqual([]);
    expect([...keyValueStorage.values.values()].join()).not.toContain('Stout');
  },
});
