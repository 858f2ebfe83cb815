import { InvalidBackupError, NewerBackupError } from '@/formats/export-file/errors';
import { createJpegBytes } from '@test/fakes/fake-photos';
import { buildBatch, buildMilestone, buildTastingNote } from '@test/support/builders';
import { snapshotLog } from '@test/support/log-snapshot';
import {
  buildStoredPhoto,
  exportText,
  importText,
  openPhone,
  TRANSFER_FILE,
  validateText,
} from '@test/support/transfer';

import { detectExport, validateExport } from './read-export';

const batch = buildBatch({
  name: 'Kölsch',
  milestones: [buildMilestone()],
  tastingNotes: [buildTastingNote()],
  photos: [buildStoredPhoto('cover'), buildStoredPhoto('second')],
});
let exportedText: string;
let expectedLog: ReturnType<typeof snapshotLog>;

beforeAll(async () => {
  const phone = await openPhone({ batches: [batch] });
  exportedText = await exportText(phone);
  expectedLog = snapshotLog(phone.store, phone.services);
});

function editJson(edit: (content) => unknown): string {
  const content = JSON.parse(exportedText);
  edit(content);
  return JSON.stringify(content);
}

function sortKeys(text: string): string {
  return JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).toSorted()), null, 2);
}

async function importIntoNewPhone(text: string) {
  const phone = await openPhone();
  await importText(phone, text, 'replace');
  return snapshotLog(phone.store, phone.services);
}

async function detectText(text: string): Promise<boolean> {
  const { services, store } = await openPhone();
  services.fileStorage.writeFile(TRANSFER_FILE, text);
  return detectExport(store, TRANSFER_FILE);
}

describe.each([
  ['with a BOM', (text) => `\ufeff${text}`],
  ['with CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['without the final newline', (text) => text.trimEnd()],
  ['indented', (text) => JSON.stringify(JSON.parse(text), null, 2)],
  ['indented, with a BOM', (text) => `\ufeff${JSON.stringify(JSON.parse(text), null, '\t')}`],
  ['minified', (text) => JSON.stringify(JSON.parse(text))],
  ['with sorted keys', sortKeys],
])('a file saved %s', (_, reformat) => {
  test('is detected', async () => {
    expect(await detectText(reformat(exportedText))).toBe(true);
  });

  test('gives the same import', async () => {
    expect(await importIntoNewPhone(reformat(exportedText))).toEqual(expectedLog);
  });
});

test('a truncated export is detected as an export', async () => {
  expect(await detectText(exportedText.slice(0, 40))).toBe(true);
});

test.each([
  '{"_type":"Brewfather_Export_User_1","data":{"batches":[]}}',
  '{"notes":"\\"schemaVersion\\": 1"}',
  '<?xml version="1.0"?><RECIPES/>',
  'Name,OG\nPale,1.050',
])('%s is not detected as an export', async (text) => {
  expect(await detectText(text)).toBe(false);
});

test('a file truncated at any position is invalid', async () => {
  const phone = await openPhone();
  for (let length = 0; length < exportedText.trimEnd().length; length++) {
    await expect(validateText(phone, exportedText.slice(0, length))).rejects.toThrow(
      InvalidBackupError,
    );
  }
});

test.each([
  ['no schemaVersion', (file) => delete file.schemaVersion, /version number/],
  ['no batches', (file) => delete file.batches, /no “batches” list/],
  ['a null record', (file) => file.batches.push(null), /^Batch 2 is damaged/],
  ['no batch size', (file) => delete file.batches[0].batchSize, /^Batch 1: batchSize must be/],
  ['a gravity out of range', (file) => (file.batches[0].og = 5), /^Batch 1: og must be/],
  ['FG above OG', (file) => Object.assign(file.batches[0], { og: 1.04, fg: 1.05 }), /fg must be/],
  ['an impossible timestamp', (file) => (file.batches[0].updatedAt = 'soon'), /updatedAt/],
  ['month 13', (file) => (file.batches[0].updatedAt = '2027-13-01T00:00:00.000Z'), /updatedAt/],
  ['an impossible date', (file) => (file.milestones[0].dueDate = '2027-02-30'), /dueDate/],
  ['an unknown theme', (file) => (file.settings.theme = 'sepia'), /theme/],
  ['a duplicate batch id', (file) => file.batches.push(file.batches[0]), /same id/],
  ['a duplicate note id', (file) => file.tastingNotes.push(file.tastingNotes[0]), /same id/],
  ['a note without its batch', (file) => (file.tastingNotes[0].batchId = 'x'), /not in the file/],
  ['a photo that is not a JPEG', (file) => (file.photos[0].base64 = 'PHN2Zz4='), /not a JPEG/],
  ['a photo with invalid base64', (file) => (file.photos[0].base64 = '/9j/****'), /damaged/],
  ['a shortened photo', (file) => (file.photos[0].base64 = '/9j/AAAA'), /damaged/],
  ['a text over the limit', (file) => (file.batches[0].recipe = 'x'.repeat(50_001)), /50,?000/],
  ['31 tags', (file) => (file.batches[0].tagNames = [...Array(31).keys()].map(String)), /30/],
])('a file with %s is invalid, and the error names the cause', async (_, edit, cause) => {
  await expect(validateText(await openPhone(), editJson(edit))).rejects.toMatchObject({
    name: 'InvalidBackupError',
    message: expect.stringMatching(cause),
  });
});

test('a file that lost a record line is invalid', async () => {
  const text = exportedText.replace(/^.*"rating".*\n/m, '');
  await expect(validateText(await openPhone(), text)).rejects.toThrow(
    '“tastingNotes” list has 0 entries where 1 were saved',
  );
});

test('a file over 50 MB that must be parsed whole is refused', async () => {
  const { services, store } = await openPhone();
  services.fileStorage.writeFile(TRANSFER_FILE, sortKeys(exportedText));
  services.fileStorage.getSizeBytes = async () => 50_000_001;
  await expect(validateExport(store, TRANSFER_FILE)).rejects.toThrow('50 MB');
});

test.each([
  ['the line layout', () => exportedText.replace('"schemaVersion":1', '"schemaVersion":2')],
  ['an unknown structure', () => '{"schemaVersion":2,"brews":{}}'],
])('a higher schemaVersion with %s asks for an update', async (_, createText) => {
  await expect(validateText(await openPhone(), createText())).rejects.toThrow(NewerBackupError);
});

test('photos are ordered by their order field', async () => {
  expect(await importIntoNewPhone(editJson((file) => file.photos.reverse()))).toEqual(expectedLog);
});

test('no id or name from a file becomes a path', async () => {
  const phone = await openPhone();
  const text = editJson((file) =>
    Object.assign(file.photos[0], { id: '../../id', fileName: 'chosen.jpg', localUri: '../uri' }),
  );
  await importText(phone, text, 'merge');
  expect(phone.store.state.batches[0].photos[0].fileName).toMatch(/^[0-9a-f-]{36}\.jpg$/);
});

describe('a file with only the required fields', () => {
  const photo = { id: 'p', batchId: 'b', localUri: 'file:///p.jpg', width: 4, height: 3, order: 0 };
  const minimalFile = {
    schemaVersion: 1,
    exportedAt: '2026-12-01T09:00:00Z',
    batches: [
      {
        id: 'b',
        name: 'Bitter',
        style: 'Best Bitter',
        method: 'extract',
        status: 'complete',
        batchSize: 5,
        sizeUnit: 'gal',
        brewDate: '2026-03-01',
        createdAt: '2026-03-01T08:00:00Z',
        updatedAt: '2026-03-15T20:30:00+02:00',
      },
    ],
    milestones: [
      {
        id: 'm',
        batchId: 'b',
        kind: 'keg',
        dueDate: '2026-03-15',
        done: true,
        notificationId: '7',
      },
    ],
    tastingNotes: [{ id: 'n', batchId: 'b', date: '2026-04-01T23:30:00-08:00', rating: 4.5 }],
    tags: [{ name: 'unused' }],
    settings: { units: 'us', accent: '#ff8800', backupOn: true, lastBackupAt: null },
  };
  const importMinimalFile = (fields = {}) =>
    importIntoNewPhone(JSON.stringify({ ...minimalFile, ...fields }));

  test('has its timestamps converted to UTC', async () => {
    const { batches } = await importMinimalFile();
    expect(batches[0].updatedAt).toBe('2026-03-15T18:30:00.000Z');
  });

  test('retains the calendar day of a date that has a time', async () => {
    const { batches } = await importMinimalFile();
    expect(batches[0].tastingNotes[0].date).toBe('2026-04-01');
  });

  test('has its notification ids omitted', async () => {
    const { batches } = await importMinimalFile();
    expect(batches[0].milestones).toEqual([
      { id: 'm', kind: 'keg', label: '', dueDate: '2026-03-15', done: true, doneDate: null },
    ]);
  });

  test('has its device settings and unknown accent omitted', async () => {
    const { settings } = await importMinimalFile();
    expect(settings).toEqual({ ...expectedLog.settings, units: 'us' });
  });

  test('has a photo without bytes omitted', async () => {
    const photos = [{ ...photo, createdAt: '2026-03-02T08:00:00Z' }];
    expect((await importMinimalFile({ photos })).batches[0].photos).toEqual([]);
  });

  test.each(['', 'data:image/jpeg;base64,'])('has base64 with prefix "%s" read', async (prefix) => {
    const base64 = createJpegBytes('p').toString('base64');
    const photos = [{ ...photo, createdAt: '2026-03-02T08:00:00Z', base64: prefix + base64 }];
    expect((await importMinimalFile({ photos })).batches[0].photos[0].base64).toBe(base64);
  });
});
