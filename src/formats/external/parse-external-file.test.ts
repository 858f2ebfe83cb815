import * as fc from 'fast-check';

import { batchSchema, readingSchema } from '@/domain/batch';
import { buildBatch } from '@test/support/builders';
import { previewFile, readImportFixture } from '@test/support/external-import';

import { ImportError } from './import-error';

const FIXTURE_NAMES = ['brew-log.csv', 'tilt.csv', 'recipes.xml', 'brewfather-batch.json'];

function getRefusal(content) {
  try {
    previewFile(content);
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
  ])('gives the same preview with %s', (_, saveAgain) => {
    expect(previewFile(saveAgain())).toEqual(previewFile(text));
  });

  test('gives valid records or a message when truncated or mutated', () => {
    const bytes = Buffer.from(text);
    const index = fc.nat(bytes.length);
    const insertion = fc.oneof(
      fc.uint8Array({ maxLength: 3 }),
      fc
        .constantFrom(...'",;\n<>/{[-9', '1e999', 'null', '</RECIPE>', '9'.repeat(13))
        .map((part) => Buffer.from(part)),
    );
    const edits = fc.array(fc.tuple(index, fc.nat(12), insertion), { maxLength: 5 });
    const property = fc.property(
      edits,
      fc.option(index, { freq: 2, nil: undefined }),
      (editList, length) => {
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
        if (getRefusal(content) !== null) return;
        const preview = previewFile(content, {
          answers: { dateOrder: 'dayFirst', gravitySource: 'measured' },
        });
        if (preview.kind === 'readings')
          preview.readings.forEach((reading) => readingSchema.assert(reading));
        else preview.batches.forEach((batch) => batchSchema.assert(buildBatch(batch)));
      },
    );
    expect(() => fc.assert(property, { seed: 20_270_111, numRuns: 400 })).not.toThrow();
  });
});

test('decodes an accent that first occurs far into a UTF-8 file', () => {
  const text = `Name,OG\n${'Pale,1.050\n'.repeat(1000)}Märzen,1.056\n`;
  expect(previewFile(text).batches.at(-1).name).toBe('Märzen');
});

test.each([
  ['an .xlsx workbook', Buffer.from('PK\x03\x04', 'latin1'), /save it as CSV/],
  ['a PDF', '%PDF-1.7', /This is a PDF: Export BeerXML/],
  ['a JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), /This is a picture: Export BeerXML/],
  ['a .bsmx file', '<Recipe><F_R_NAME>Pale</F_R_NAME></Recipe>', /BeerSmith.*as BeerXML/],
  ['BeerXML of hops', '<HOPS><HOP><NAME>Saaz</NAME></HOP></HOPS>', /holds no recipes/],
])('says what to export instead of %s', (_, content, expectedMessage) => {
  expect(getRefusal(content)).toMatch(expectedMessage);
});

test.each([
  ['prose', 'Dear diary, it rained.\nLater, it stopped.'],
  ['other JSON', '{"version": 1}'],
  ['a web page', '<html><body>Hello</body></html>'],
  ['an empty file', ''],
  ['truncated JSON', '{"_type": "batch", "na'],
  ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000)],
])('refuses %s as not a valid backup', (_, content) => {
  expect(getRefusal(content)).toMatch(/^This file isn't a valid backup/);
});

test('refuses XML that defines entities', () => {
  const text = '<!DOCTYPE a [<!ENTITY b "c">]><RECIPE><NAME>&b;</NAME></RECIPE>';
  expect(getRefusal(text)).toMatch(/defines XML entities/);
});

test('refuses absurdly nested XML', () => {
  expect(getRefusal('<RECIPES>'.repeat(5000))).toMatch(/more than 100 levels/);
});

test('refuses more rows than a log can hold', () => {
  expect(getRefusal(`Name,OG\n${'Pale,1.050\n'.repeat(20_001)}`)).toMatch(/up to 20,000 batches/);
});
