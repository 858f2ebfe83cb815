import { createJpegBytes } from '@test/fakes/fake-photos';
import { buildBatch, buildTastingNote } from '@test/support/builders';
import {
  addUnreadableRecord,
  buildStoredPhoto,
  exportText,
  importText,
  openPhone,
  TRANSFER_FILE,
} from '@test/support/transfer';

import { deleteBatch } from '../batch-actions';
import { OutOfSpaceError } from './free-space';
import { readExportHeader } from './read-export';
import { writeExport } from './write-export';

const note = buildTastingNote({ overall: 'Two\nlines' });
const batch = buildBatch({
  tagNames: ['smash'],
  tastingNotes: [note],
  photos: [buildStoredPhoto('cover'), buildStoredPhoto('second')],
});
const COVER_FILE = { directory: 'photos', name: 'cover.jpg' } as const;
const WITH_PHOTOS = { includesPhotos: true };
const openSeededPhone = () => openPhone({ batches: [batch] });

test('an export is one JSON document with flat arrays', async () => {
  const content = JSON.parse(await exportText(await openSeededPhone()));
  expect(content).toMatchObject({
    schemaVersion: 1,
    exportedAt: new Date(2027, 0, 11, 10).toISOString(),
    settings: { units: 'metric' },
    batches: [{ id: batch.id, tagNames: ['smash'] }],
    tags: [{ name: 'smash' }],
    milestones: [],
    tastingNotes: [{ ...note, batchId: batch.id }],
  });
  expect(content.batches[0]).not.toHaveProperty('tastingNotes');
});

test('a photo record has its order and bytes, and no file name', async () => {
  const { photos } = JSON.parse(await exportText(await openSeededPhone()));
  const bytes = createJpegBytes('second');
  expect(photos[1]).toEqual({
    id: 'second',
    batchId: batch.id,
    order: 1,
    width: 2048,
    height: 1536,
    createdAt: '2027-01-03T12:00:00.000Z',
    byteCount: bytes.length,
    base64: bytes.toString('base64'),
  });
});

test('each record is on a line of its own', async () => {
  const lines = (await exportText(await openSeededPhone())).split('\n');
  expect(lines).toContain(JSON.stringify({ ...note, batchId: batch.id }));
});

test('photos are omitted when they are switched off', async () => {
  expect(JSON.parse(await exportText(await openSeededPhone(), false)).photos).toEqual([]);
});

test('readExportHeader returns the record counts', async () => {
  const phone = await openSeededPhone();
  await exportText(phone);
  const { counts } = await readExportHeader(phone.store, TRANSFER_FILE);
  expect(counts).toMatchObject({ batches: 1, tastingNotes: 1, photos: 2 });
});

describe.each([
  ['missing', (fileStorage) => fileStorage.deleteFile(COVER_FILE)],
  ['empty', (fileStorage) => fileStorage.writeFile(COVER_FILE, '')],
])('with a photo file that is %s', (_, damageFile) => {
  test('the result counts it', async () => {
    const { services, store } = await openSeededPhone();
    await damageFile(services.fileStorage);
    expect((await writeExport(store, TRANSFER_FILE, WITH_PHOTOS)).missingPhotoCount).toBe(1);
  });

  test('the file imports with the other photo', async () => {
    const phone = await openSeededPhone();
    await damageFile(phone.services.fileStorage);
    const plan = await importText(await openPhone(), await exportText(phone), 'replace');
    expect(plan).toMatchObject({ missingPhotoCount: 1, batches: [{ photos: [{ id: 'second' }] }] });
  });
});

test('deleting a batch during an export leaves the file valid', async () => {
  const { services, store } = await openSeededPhone();
  const { readBase64 } = services.fileStorage;
  services.fileStorage.readBase64 = (file) =>
    deleteBatch(store, batch.id).then(() => readBase64(file));
  const plan = await importText(await openPhone(), await exportText({ services, store }), 'merge');
  expect(plan).toMatchObject({ addedCount: 1, missingPhotoCount: 2 });
});

test('a read error on an existing photo fails the export', async () => {
  const { services, store } = await openSeededPhone();
  services.fileStorage.readBase64 = () => Promise.reject(new Error('EIO'));
  await expect(writeExport(store, TRANSFER_FILE, WITH_PHOTOS)).rejects.toThrow('EIO');
});

test('the result counts unreadable records', async () => {
  const { store } = await addUnreadableRecord(await openSeededPhone(), 'damaged');
  expect((await writeExport(store, TRANSFER_FILE, WITH_PHOTOS)).unreadableRecordCount).toBe(1);
});

test('an export that does not fit is refused', async () => {
  const { services, store } = await openSeededPhone();
  services.fileStorage.availableBytes = 1000;
  await expect(writeExport(store, TRANSFER_FILE, WITH_PHOTOS)).rejects.toThrow(OutOfSpaceError);
});

test('a canceled export leaves no file', async () => {
  const { services, store } = await openPhone({
    batches: Array.from({ length: 20 }, () => buildBatch({ recipe: 'x'.repeat(50_000) })),
  });
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.5 && controller.abort();
  await expect(
    writeExport(store, TRANSFER_FILE, { ...WITH_PHOTOS, signal: controller.signal, onProgress }),
  ).rejects.toThrow('aborted');
  expect(await services.fileStorage.listFileNames('temporary')).toEqual([]);
});
