import { parseBeerXml } from '../beerxml/parse-beerxml';
import { parseBrewfatherJson } from '../brewfather/parse-brewfather-json';
import { INVALID_BACKUP_TITLE } from '../export-file/errors';
import { parseSpreadsheet } from '../spreadsheet/parse-spreadsheet';
import { decodeText } from './decode-text';
import { ImportError } from './import-error';
import { assertFileSizeAllowed } from './import-limits';
import type { PreviewBuilder } from './import-types';
import { assertNotBinaryFormat, assertNotOtherXmlFormat } from './unsupported-formats';

/** An array must open with a JSON value, because a spreadsheet's title can start with '['. */
const JSON_START_PATTERN = /^(\{|\[\s*([[\]{"\d]|$))/;

function readText(bytes: Uint8Array): string {
  try {
    return decodeText(bytes);
  } catch (cause) {
    throw new ImportError('Its text can’t be read. Save it as UTF-8 and try again.', undefined, {
      cause,
    });
  }
}

/**
 * Recognizes a file by its content and tokenizes it. Throws an `ImportError` when the file cannot be
 * imported at all.
 */
export function parseExternalFile(bytes: Uint8Array): PreviewBuilder {
  assertFileSizeAllowed(bytes.length);
  assertNotBinaryFormat(bytes);
  const text = readText(bytes);
  const content = text.trimStart();
  if (content === '') {
    throw new ImportError('The file is empty. Export it again.', INVALID_BACKUP_TITLE);
  }
  if (JSON_START_PATTERN.test(content)) return parseBrewfatherJson(content);
  if (content.startsWith('<')) {
    assertNotOtherXmlFormat(content);
    return parseBeerXml(content);
  }
  return parseSpreadsheet(text);
}
