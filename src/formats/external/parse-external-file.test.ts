import * as fc from 'fast-check';

import { batchSchema, readingSchema } from '@/domain/batch';
import { createDefaultSettings } from '@/domain/settings';
import { buildBatch } from '@test/support/builders';
import { previewFile, readImportFixture } from '@test/support/external-import';

import { ImportError } from './import-error';
import { DEFAULT_CHOICES } from './import-types';
import { parseExternalFile } from './parse-external-file';

const FIXTURE_NAMES = ['brew-log.csv', 'tilt.csv', 'recipes.xml', 'brewfather-batch.json'];

async function getRefusal(content) {
  try {
    await previewFile(content);
  } catch (error) {
    if (error instanceof ImportError) return `${error.heading}: ${error.message}`;
    throw error;
  }
  return null;
}

describe.each(FIXTURE_NAMES)('%s', (fileName) => {
  const text = readImportFixture(fileName);

  test.each([
    ['a BOM', () => `\ufeff${text}`],
    ['CRLF line ends', () => text.replaceAll('\n', '\r\n')],
    ['CR line ends', () => text.replaceAll('\n', '\r')],
    ['Windows-1252', () => Buffer.from(text, 'latin1')],
    ['UTF-16', () => Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['decomposed accents', () => text.normalize('NFD')],
  ])('gives the same preview with %s', async (_, saveAgain) => {
    expect(await previewFile(saveAgain())).toEqual(await previewFile(text));
  });

  test('gives valid records or a message when truncated or mutated', async () => {
    const bytes = Buffer.from(text);
    const index = fc.nat(bytes.length);
    const insertion = fc.oneof(
      fc.uint8Array({ maxLength: 3 }),
      fc
        .constantFrom(...'",;\n<>/{[-9', '1e999', 'null', '</RECIPE>', '9'.repeat(13))
        .map((part) => Buffer.from(part)),
    );
    const edits = fc.array(fc.tuple(index, fc.nat(12), insertion), { maxLength: 5 });
    const property = fc.asyncProperty(
      edits,
      fc.option(index, { freq: 2, nil: undefined }),
      async (editList, length) => {
        const content = editList
          .reduce(
            (result, [start, removedCount, insertedBytes]) =>
              Buffer.concat([
                result.subarray(0, start),
                insertedBytes,
                result.subarray(start + removedCount),
              ]),
            bytes,
          )
          .subarray(0, length);
        if ((await getRefusal(content)) !== null) return;
        const preview = await previewFile(content, {
          answers: { dateOrder: 'dayFirst', gravitySource: 'measured' },
        });
        if (preview.kind === 'readings')
          preview.readings.forEach((reading) => readingSchema.assert(reading));
        else preview.batches.forEach((batch) => batchSchema.assert(buildBatch(batch)));
      },
    );
    await expect(fc.assert(property, { seed: 20_270_111, numRuns: 400 })).resolves.toBeUndefined();
  });
});

test('decodes an accent that first occurs far into a UTF-8 file', async () => {
  const text = `Name,OG\n${'Pale,1.050\n'.repeat(1000)}Märzen,1.056\n`;
  expect((await previewFile(text)).batches.at(-1).name).toBe('Märzen');
});

test.each(['Süßholz', 'Forêt', 'Påskeøl', '£5 Bitter'])(
  'decodes %s in a small Windows-1252 file',
  async (name) => {
    const bytes = Buffer.from(
      `Sud;Datum;Stw\n${name};14.03.2026;12,5\nPils;15.04.2026;11\n`,
      'latin1',
    );
    expect((await previewFile(bytes)).batches[0].name).toBe(name);
  },
);

describe.each(FIXTURE_NAMES)('the preview of %s', (fileName) => {
  const context = { today: '2027-01-11', settings: createDefaultSettings('metric') };
  const parseFixture = () => parseExternalFile(Buffer.from(readImportFixture(fileName)));

  afterEach(() => jest.restoreAllMocks());

  test('yields to the event loop when its time slice is used', async () => {
    const buildPreview = await parseFixture();
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 20));
    const timerCallback = jest.fn();
    setTimeout(timerCallback, 0);
    await buildPreview(DEFAULT_CHOICES, context);
    expect(timerCallback).toHaveBeenCalled();
  });

  test('stops when its signal is aborted', async () => {
    const buildPreview = await parseFixture();
    await expect(buildPreview(DEFAULT_CHOICES, context, AbortSignal.abort())).rejects.toThrow(
      'aborted',
    );
  });
});

test('refuses a sheet with a column for each batch', async () => {
  const text = 'Name,Pale,Stout\nStyle,APA,Dry Stout\nOG,1.050,1.044\nFG,1.010,1.012';
  expect(await getRefusal(text)).toMatch(/a column for each batch.*Transpose/);
});

test.each([
  ['an .xlsx workbook', Buffer.from('PK\x03\x04', 'latin1'), /save it as CSV/],
  ['a PDF', '%PDF-1.7', /This is a PDF: Export BeerXML/],
  ['a JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), /This is a picture: Export BeerXML/],
  ['a .bsmx file', '<Recipe><F_R_NAME>Pale</F_R_NAME></Recipe>', /BeerSmith.*as BeerXML/],
  ['BeerXML of hops', '<HOPS><HOP><NAME>Saaz</NAME></HOP></HOPS>', /holds no recipes/],
])('says what to export instead of %s', async (_, content, expectedMessage) => {
  expect(await getRefusal(content)).toMatch(expectedMessage);
});

test.each([
  ['prose', 'Dear diary, it rained.\nLater, it stopped.'],
  ['other JSON', '{"version": 1}'],
  ['a web page', '<html><body>Hello</body></html>'],
  ['an empty file', ''],
  ['truncated JSON', '{"_type": "batch", "na'],
  ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000)],
])('refuses %s as not a valid backup', async (_, content) => {
  expect(await getRefusal(content)).toMatch(/^This file isn't a valid backup/);
});

test('refuses XML that defines entities', async () => {
  const text = '<!DOCTYPE a [<!ENTITY b "c">]><RECIPE><NAME>&b;</NAME></RECIPE>';
  expect(await getRefusal(text)).toMatch(/defines XML entities/);
});

test('refuses absurdly nested XML', async () => {
  expect(await getRefusal('<RECIPES>'.repeat(5000))).toMatch(/more than 100 levels/);
});

test('refuses more rows than a log can hold', async () => {
  expect(await getRefusal(`Name,OG\n${'Pale,1.050\n'.repeat(20_001)}`)).toMatch(
    /up to 20,000 batches/,
  );
});
