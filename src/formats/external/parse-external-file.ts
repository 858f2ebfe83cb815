import { createCheckpoint } from '@/domain/checkpoint';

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

/**
 * Recognizes a file by its content and tokenizes it. Rejects with `ImportError` when the file
 * cannot be imported at all, and when `signal` is aborted.
 */
export async function parseExternalFile(
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<PreviewBuilder> {
  const checkpoint = createCheckpoint(signal);
  assertFileSizeAllowed(bytes.length);
  assertNotBinaryFormat(bytes);
  const text = decodeText(bytes);
  const content = text.trimStart();
  if (content === '') {
    throw new ImportError('The file is empty. Export it again.', INVALID_BACKUP_TITLE);
  }
  await checkpoint();
  if (JSON_START_PATTERN.test(content)) return parseBrewfatherJson(content, checkpoint);
  if (content.startsWith('<')) {
    assertNotOtherXmlFormat(content);
    return parseBeerXml(content, checkpoint);
  }
  return parseSpreadsheet(text, checkpoint);
}
