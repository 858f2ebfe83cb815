import { getPhotoFileNames, getThumbnailFileName } from '@/domain/photo-files';
import { createJpegBytes } from '@test/fakes/fake-photos';
import {
  buildBatch,
  buildCompetitionEntry,
  buildMilestone,
  buildReading,
  buildTastingNote,
} from '@test/support/builders';
import { snapshotLog } from '@test/support/log-snapshot';
import { openStore, waitForWrites } from '@test/support/open-store';
import {
  addUnreadableRecord,
  buildStoredPhoto,
  exportText,
  importText,
  openPhone,
  validateText,
  writePhotoFiles,
} from '@test/support/transfer';

import { createBatch, findBatch, updateBatch } from '../batch-actions';
import { undoImport } from '../replace-log';
import { getBackupSeriesId } from './backup-series';
import { OutOfSpaceError } from './free-space';
import { importBackup } from './import-backup';

const EARLIER = '2027-01-05T12:00:00.000Z';
const LATER = '2027-01-06T12:00:00.000Z';

const batchA = buildBatch({ name: 'A', updatedAt: EARLIER });
const batchB = buildBatch({ name: 'B' });
const withPhotos = (batch, ...ids) => ({ ...batch, photos: ids.map(buildStoredPhoto) });
const exportBatches = async (batches, includesPhotos = true) =>
  exportText(await openPhone({ batches }), includesPhotos);
const getNames = ({ state }) => state.batches.map(({ name }) => name).toSorted();
const getIds = (records) => records.map(({ id }) => id);

describe('Merge', () => {
  test('retains a batch that was added after the export', async () => {
    const phone = await openPhone({ batches: [batchA] });
    const text = await exportText(phone);
    await createBatch(phone.store, batchB);
    await importText(phone, text, 'merge');
    expect(getNames(phone.store)).toEqual(['A', 'B']);
  });

  test('skips a batch that is older in the file', async () => {
    const phone = await openPhone({ batches: [{ ...batchA, name: 'Edited', updatedAt: LATER }] });
    const plan = await importText(phone, await exportBatches([batchA]), 'merge');
    expect(getNames(phone.store)).toEqual(['Edited']);
    expect(plan).toMatchObject({ addedCount: 0, updatedCount: 0, skippedCount: 1 });
  });

  test('writes no photo of a skipped batch', async () => {
    const phone = await openPhone({ batches: [{ ...batchA, updatedAt: LATER }] });
    await importText(phone, await exportBatches([withPhotos(batchA, 'old')]), 'merge');
    expect(await phone.services.fileStorage.listFileNames('photos')).toEqual([]);
  });

  test.each([
    ['as new', EARLIER],
    ['newer', LATER],
  ])('takes the fields of a batch that is %s in the file', async (_, updatedAt) => {
    const phone = await openPhone({ batches: [batchA] });
    const incoming = { ...batchA, name: 'From the file', og: 1.06, updatedAt };
    await importText(phone, await exportBatches([incoming]), 'merge');
    expect(phone.store.state.batches).toEqual([incoming]);
  });

  test.each([
    ['milestones', (id) => buildMilestone({ id })],
    ['tastingNotes', (id) => buildTastingNote({ id })],
    ['readings', (id) => buildReading({ id })],
    ['competitionEntries', (id) => buildCompetitionEntry({ id })],
    ['photos', buildStoredPhoto],
  ])('retains the %s that only the phone has', async (arrayName, build) => {
    const phone = await openPhone({
      batches: [{ ...batchA, [arrayName]: ['both', 'phone'].map(build) }],
    });
    const incoming = { ...batchA, updatedAt: LATER, [arrayName]: ['both', 'file'].map(build) };
    await importText(phone, await exportBatches([incoming]), 'merge');
    expect(getIds(phone.store.state.batches[0][arrayName])).toEqual(['both', 'file', 'phone']);
  });

  test("takes the file's version of a child record that both have", async () => {
    const note = buildTastingNote({ rating: 2 });
    const phone = await openPhone({ batches: [{ ...batchA, tastingNotes: [note] }] });
    const incoming = { ...batchA, tastingNotes: [{ ...note, rating: 5 }] };
    await importText(phone, await exportBatches([incoming]), 'merge');
    expect(phone.store.state.batches[0].tastingNotes).toEqual([{ ...note, rating: 5 }]);
  });

  test.each([
    ['tastingNotes', buildTastingNote()],
    ['milestones', buildMilestone()],
    ['readings', buildReading()],
    ['photos', buildStoredPhoto('new')],
  ])('skips a file exported before a change to %s', async (arrayName, child) => {
    const phone = await openPhone({ batches: [batchA] });
    const text = await exportText(phone);
    await updateBatch(phone.store, batchA.id, (batch) => ({ ...batch, [arrayName]: [child] }));
    expect(await importText(phone, text, 'merge')).toMatchObject({ skippedCount: 1 });
  });

  test('drops no photo when the result has more than 20', async () => {
    const createIds = (prefix) => Array.from({ length: 15 }, (_, index) => prefix + index);
    const phone = await openPhone({ batches: [withPhotos(batchA, ...createIds('phone'))] });
    await importText(
      phone,
      await exportBatches([withPhotos(batchA, ...createIds('file'))]),
      'merge',
    );
    expect(snapshotLog(phone.store, phone.services).batches[0].photos).toHaveLength(30);
  });

  test('refuses a result with more than 2,000 readings in a batch', async () => {
    const withReadings = () => ({
      ...batchA,
      readings: Array.from({ length: 1001 }, () => buildReading()),
    });
    const phone = await openPhone({ batches: [withReadings()] });
    await expect(importText(phone, await exportBatches([withReadings()]), 'merge')).rejects.toThrow(
      '“A” would have more than 2,000 readings',
    );
  });

  test('restores a photo whose file the phone has lost', async () => {
    const phone = await openPhone({ batches: [withPhotos(batchA, 'lost')] });
    const text = await exportText(phone);
    phone.services.fileStorage.files.clear();
    await importText(phone, text, 'merge');
    const [photo] = snapshotLog(phone.store, phone.services).batches[0].photos;
    expect(photo.base64).toBe(createJpegBytes('lost').toString('base64'));
  });

  test("retains the phone's settings", async () => {
    const phone = await openPhone({ settings: { theme: 'dark' } });
    await importText(phone, await exportBatches([batchA]), 'merge');
    expect(phone.store.state.settings.theme).toBe('dark');
  });

  test('carries an unreadable record across unchanged', async () => {
    const phone = await addUnreadableRecord(await openPhone(), 'damaged');
    await importText(phone, await exportBatches([batchA]), 'merge');
    expect((await openStore(phone.services)).state.unreadableRecords).toEqual([
      { batchId: 'damaged', text: '{"name":"Damaged' },
    ]);
  });

  test('repairs an unreadable record with the batch of the same id', async () => {
    const phone = await addUnreadableRecord(await openPhone(), batchA.id);
    await importText(phone, await exportBatches([batchA]), 'merge');
    expect(phone.store.state).toMatchObject({ batches: [batchA], unreadableRecords: [] });
  });

  test('retains an edit that was saved after validation', async () => {
    const phone = await openPhone({ batches: [batchB] });
    const backup = await validateText(phone, await exportBatches([withPhotos(batchA, 'a')]));
    await Promise.all([
      importBackup(phone.store, backup, 'merge'),
      updateBatch(phone.store, batchB.id, (batch) => ({ ...batch, name: 'Edited' })),
    ]);
    expect(getNames(phone.store)).toEqual(['A', 'Edited']);
  });

  test('continues the backup series', async () => {
    const phone = await openPhone();
    const seriesId = await getBackupSeriesId(phone.store);
    await importText(phone, await exportBatches([batchA]), 'merge');
    expect(await getBackupSeriesId(phone.store)).toBe(seriesId);
  });
});

describe('Replace', () => {
  test('removes a batch that is not in the file', async () => {
    const phone = await openPhone({ batches: [batchA, batchB] });
    const plan = await importText(phone, await exportBatches([batchA]), 'replace');
    expect(getNames(phone.store)).toEqual(['A']);
    expect(plan.removedBatches).toEqual([batchB]);
  });

  test('counts a batch that is newer on the phone as reverted', async () => {
    const phone = await openPhone({ batches: [{ ...batchA, updatedAt: LATER }] });
    const plan = await importText(phone, await exportBatches([batchA]), 'replace');
    expect(plan).toMatchObject({ batches: [batchA], revertedCount: 1 });
  });

  test("applies the file's settings", async () => {
    const phone = await openPhone();
    const text = await exportText(await openPhone({ settings: { units: 'us' } }));
    await importText(phone, text, 'replace');
    expect(phone.store.state.settings.units).toBe('us');
  });

  test("retains the phone's photos when the file was exported without photos", async () => {
    const batch = withPhotos(batchA, 'cover', 'second');
    const phone = await openPhone({ batches: [batch] });
    await importText(phone, await exportText(phone, false), 'replace');
    expect(phone.store.state.batches).toEqual([batch]);
  });

  test('removes a photo that was added after an export with photos', async () => {
    const phone = await openPhone({ batches: [withPhotos(batchA, 'later')] });
    await importText(phone, await exportBatches([batchA]), 'replace');
    expect(phone.store.state.batches[0].photos).toEqual([]);
  });

  test('starts a new backup series', async () => {
    const phone = await openPhone();
    const seriesId = await getBackupSeriesId(phone.store);
    await importText(phone, await exportBatches([batchA]), 'replace');
    expect(await getBackupSeriesId(phone.store)).not.toBe(seriesId);
  });
});

describe('Undo import', () => {
  test('restores a removed batch with its photo, also after a restart', async () => {
    const phone = await openPhone({ batches: [batchA, withPhotos(batchB, 'b')] });
    const expectedLog = snapshotLog(phone.store, phone.services);
    await importText(phone, await exportBatches([batchA]), 'replace');
    await waitForWrites(phone.store);
    const store = await openStore(phone.services);
    await undoImport(store);
    expect(snapshotLog(store, phone.services)).toEqual(expectedLog);
  });

  test('deletes the imported photos', async () => {
    const phone = await openPhone();
    await importText(phone, await exportBatches([withPhotos(batchA, 'a')]), 'merge');
    await undoImport(phone.store);
    expect(await phone.services.fileStorage.listFileNames('photos')).toEqual([]);
  });
});

describe('photos', () => {
  test('a photo added after an import without photos belongs to one batch only', async () => {
    const phone = await openPhone();
    const text = await exportBatches([withPhotos(batchA, 'a'), withPhotos(batchB, 'b')], false);
    await importText(phone, text, 'replace');
    const batch = await updateBatch(phone.store, batchB.id, (old) => withPhotos(old, 'new'));
    writePhotoFiles(phone.services, [batch]);
    expect(findBatch(phone.store, batchA.id).photos).toEqual([]);
    expect(getIds(findBatch(phone.store, batchB.id).photos)).toEqual(['new']);
  });

  test('an imported photo gets a thumbnail', async () => {
    const phone = await openPhone();
    await importText(phone, await exportBatches([withPhotos(batchA, 'a')]), 'merge');
    expect(await phone.services.fileStorage.listFileNames('photos')).toEqual(
      getPhotoFileNames(phone.store.state.batches[0]),
    );
  });

  test('a thumbnail failure does not fail the import', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const phone = await openPhone();
    phone.services.imageEncoder.encodeJpeg = () => Promise.reject(new Error('Out of memory'));
    await importText(phone, await exportBatches([withPhotos(batchA, 'a')]), 'merge');
    const [photo] = phone.store.state.batches[0].photos;
    expect(await phone.services.fileStorage.listFileNames('photos')).not.toContain(
      getThumbnailFileName(photo),
    );
    warn.mockRestore();
  });
});

test('an import that does not fit is refused before anything is written', async () => {
  const phone = await openPhone();
  phone.services.fileStorage.availableBytes = 1000;
  const text = await exportBatches([withPhotos(batchA, 'a')]);
  await expect(importText(phone, text, 'merge')).rejects.toThrow(OutOfSpaceError);
  expect(await phone.services.fileStorage.listFileNames('photos')).toEqual([]);
});

test('a canceled import leaves no batch and no photo', async () => {
  const phone = await openPhone();
  const backup = await validateText(phone, await exportBatches([withPhotos(batchA, 'a')]));
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(importBackup(phone.store, backup, 'merge', options)).rejects.toThrow('aborted');
  expect((await openStore(phone.services)).state.batches).toEqual([]);
  expect(await phone.services.fileStorage.listFileNames('photos')).toEqual([]);
});
