import { type } from 'arktype';

import { defineDeviceRecord } from '@/storage/device-records';
import { buildBatch } from '@test/support/builders';
import { openStore } from '@test/support/open-store';
import {
  addUnreadableRecord,
  buildStoredPhoto,
  exportText,
  importText,
  openPhone,
} from '@test/support/transfer';

import { clearAllData } from './clear-data';
import { getBackupSeriesId } from './transfer/backup-series';

/** A phone with a photo, an unreadable record, a temporary export and an undo generation. */
async function openUsedPhone() {
  const batches = [buildBatch({ name: 'Secret Stout', photos: [buildStoredPhoto('cover')] })];
  const seededPhone = await openPhone({ batches, settings: { theme: 'dark' } });
  const phone = await addUnreadableRecord(seededPhone, 'damaged');
  await importText(phone, await exportText(phone), 'merge');
  return phone;
}

test('clearAllData leaves an empty log with default settings, also after a restart', async () => {
  const { services, store } = await openUsedPhone();
  await clearAllData(store);
  expect((await openStore(services)).state).toMatchObject({
    loadStatus: 'ready',
    batches: [],
    unreadableRecords: [],
    canUndoImport: false,
    settings: { theme: 'system' },
  });
});

test('clearAllData leaves no stored record of any generation', async () => {
  const { services, store } = await openUsedPhone();
  await clearAllData(store);
  expect([...services.keyValueStorage.values.values()].join()).not.toMatch(/Secret|Damaged/);
});

test('clearAllData deletes photos and temporary exports', async () => {
  const { services, store } = await openUsedPhone();
  await clearAllData(store);
  expect([...services.fileStorage.files.keys()]).toEqual([]);
});

test.each([
  ['removes', 'formDraft', null],
  ['retains', 'backupStatus', { isSet: true }],
])('clearAllData %s the device record %s', async (_, name, expectedValue) => {
  const { services, store } = await openPhone();
  const record = defineDeviceRecord(name, type({ isSet: 'boolean' }));
  await record.write(services.keyValueStorage, { isSet: true });
  await clearAllData(store);
  expect(await record.read(services.keyValueStorage)).toEqual(expectedValue);
});

test('clearAllData starts a new backup series', async () => {
  const { store } = await openPhone();
  const seriesId = await getBackupSeriesId(store);
  await clearAllData(store);
  expect(await getBackupSeriesId(store)).not.toBe(seriesId);
});
