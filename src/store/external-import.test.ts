import { serializeBatchesCsv } from '@/formats/spreadsheet/serialize-batches-csv';
import { createFakeServices } from '@test/fakes/fake-services';
import { buildBatch, buildReading } from '@test/support/builders';
import { previewBatches, previewReadings, readImportFixture } from '@test/support/external-import';
import { openStore } from '@test/support/open-store';

import { importBatches, importReadings, readExternalFile } from './external-import';
import { undoImport } from './replace-log';

const ownReading = buildReading();
const ownBatch = buildBatch({ readings: [ownReading] });
let batches;
let readings;

beforeAll(async () => {
  ({ batches } = await previewBatches(readImportFixture('brew-log.csv')));
  ({ readings } = await previewReadings(readImportFixture('tilt.csv')));
});

const openLog = () => openStore(createFakeServices(), { batches: [ownBatch] });
const readStoredBatches = async (store) => (await openStore(store.services)).state.batches;

test('adds batches beside the existing ones', async () => {
  const store = await openLog();
  await importBatches(store, batches);
  const storedBatches = await readStoredBatches(store);
  expect(storedBatches).toHaveLength(6);
  expect(storedBatches).toContainEqual(ownBatch);
});

test('gives every milestone its own id', async () => {
  const store = await openLog();
  await importBatches(store, batches);
  const ids = store.state.batches.flatMap(({ milestones }) => milestones.map(({ id }) => id));
  expect(new Set(ids).size).toBe(3);
});

test('importing the same batches twice adds nothing', async () => {
  const store = await openLog();
  await importBatches(store, batches);
  expect(await importBatches(store, batches)).toBe(0);
});

test('importing the log’s own CSV adds nothing', async () => {
  const store = await openLog();
  const text = serializeBatchesCsv([ownBatch], store.state.settings, store.state.today);
  expect(await importBatches(store, (await previewBatches(text)).batches)).toBe(0);
});

test('a failed write leaves the log unchanged', async () => {
  const store = await openLog();
  jest.spyOn(store.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await expect(importBatches(store, batches)).rejects.toThrow('ENOSPC');
  expect(await readStoredBatches(store)).toEqual([ownBatch]);
});

test.each([
  ['batches', (store) => importBatches(store, batches)],
  ['readings', (store) => importReadings(store, ownBatch.id, readings)],
])('an import of %s can be undone', async (_, runImport) => {
  const store = await openLog();
  await runImport(store);
  await undoImport(store);
  expect(await readStoredBatches(store)).toEqual([ownBatch]);
});

test('adds readings after the brewer’s own', async () => {
  const store = await openLog();
  await importReadings(store, ownBatch.id, readings);
  const [batch] = await readStoredBatches(store);
  expect(batch.readings).toHaveLength(6);
  expect(batch.readings[0]).toEqual(ownReading);
});

test('importing readings changes the batch’s updatedAt', async () => {
  const store = await openLog();
  await importReadings(store, ownBatch.id, readings);
  expect(store.state.batches[0].updatedAt).toBe(store.services.system.getNow().toISOString());
});

test('importing the same readings twice adds nothing', async () => {
  const store = await openLog();
  await importReadings(store, ownBatch.id, readings);
  expect(await importReadings(store, ownBatch.id, readings)).toBe(0);
});

test('refuses a file over 50 MB without reading it', async () => {
  const store = await openLog();
  jest.spyOn(store.services.fileStorage, 'getSizeBytes').mockResolvedValue(50_000_001);
  const readBytes = jest.spyOn(store.services.fileStorage, 'readBytes');
  await expect(readExternalFile(store, { directory: 'temporary', name: 'large' })).rejects.toThrow(
    '50 MB',
  );
  expect(readBytes).not.toHaveBeenCalled();
});
