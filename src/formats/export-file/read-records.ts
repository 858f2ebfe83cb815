import { createCheckpoint, type TaskOptions } from '@/domain/checkpoint';
import { MAX_PARSED_FILE_BYTES } from '@/domain/limits';

import { InvalidBackupError } from './errors';
import { isFields } from './field-values';
import { type ExportHeader, parseHeader, readLineLayoutHeader } from './header';
import {
  ARRAY_NAMES,
  type ArrayName,
  type ByteSource,
  createRecordCounts,
  type RecordCounts,
} from './layout';
import { readLines, readTextChunks } from './read-text';

/** `index` is the record's position in its array. */
type RecordVisitor = (arrayName: ArrayName, record: unknown, index: number) => Promise<void> | void;

const REQUIRED_ARRAY_NAMES: readonly ArrayName[] = ['batches', 'milestones', 'tastingNotes'];
const ARRAY_START_PATTERN = /^"(\w+)"\s*:\s*\[$/;
const TRUNCATED_CAUSE = 'It stops before its end. It may not have finished copying or downloading.';

function parseJson(text: string, cause: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackupError(cause);
  }
}

async function readLineLayout(
  source: ByteSource,
  expectedCounts: RecordCounts,
  visitRecord: RecordVisitor,
  options: TaskOptions,
): Promise<void> {
  const counts = createRecordCounts();
  let openArrayKey: string | undefined;
  let isClosed = false;

  async function visitLine(line: string, lineNumber: number, isLast: boolean): Promise<void> {
    if (lineNumber === 1 || line === '') return;
    const cause = isLast && !isClosed ? TRUNCATED_CAUSE : `Line ${lineNumber} is damaged.`;
    if (isClosed) throw new InvalidBackupError(cause);

    if (openArrayKey === undefined) {
      isClosed = line === '}';
      openArrayKey = ARRAY_START_PATTERN.exec(line)?.[1];
      if (!isClosed && openArrayKey === undefined) throw new InvalidBackupError(cause);
    } else if (line === '],' || line === ']') {
      openArrayKey = undefined;
    } else {
      const record = parseJson(line.endsWith(',') ? line.slice(0, -1) : line, cause);
      const arrayName = ARRAY_NAMES.find((name) => name === openArrayKey);
      if (arrayName) await visitRecord(arrayName, record, counts[arrayName]++);
    }
  }

  await readLines(source, visitLine, options);
  if (!isClosed) throw new InvalidBackupError(TRUNCATED_CAUSE);
  for (const name of ARRAY_NAMES) {
    if (counts[name] === expectedCounts[name]) continue;
    throw new InvalidBackupError(
      `Its “${name}” list has ${counts[name]} entries where ${expectedCounts[name]} were saved.`,
    );
  }
}

async function readWholeDocument(
  source: ByteSource,
  visitRecord: RecordVisitor,
  options: TaskOptions,
): Promise<ExportHeader> {
  if (source.sizeBytes > MAX_PARSED_FILE_BYTES) {
    throw new InvalidBackupError(
      'It is larger than 50 MB, the limit for a backup that another program has saved. Use the file as this app exported it.',
    );
  }
  const chunks: string[] = [];
  await readTextChunks(source, (text) => void chunks.push(text), options);
  const content = parseJson(chunks.splice(0).join(''), 'It is incomplete or damaged.');
  if (!isFields(content)) throw new InvalidBackupError('It was not exported by this app.');
  const header = parseHeader(content);

  for (const name of ARRAY_NAMES) {
    const records = content[name] ?? (REQUIRED_ARRAY_NAMES.includes(name) ? null : []);
    if (!Array.isArray(records)) throw new InvalidBackupError(`It has no “${name}” list.`);
    for (const [index, record] of records.entries()) await visitRecord(name, record, index);
  }
  return header;
}

/**
 * Awaits `visitRecord` for each record, batches first, without validating it. A file with the line
 * layout is streamed; any other is parsed whole.
 */
export async function readRecords(
  source: ByteSource,
  visitRecord: RecordVisitor,
  options: TaskOptions,
): Promise<ExportHeader> {
  const checkpoint = createCheckpoint(options.signal);
  const visitAfterCheckpoint: RecordVisitor = async (arrayName, record, index) => {
    await checkpoint();
    await visitRecord(arrayName, record, index);
  };

  const header = await readLineLayoutHeader(source);
  if (!header) return readWholeDocument(source, visitAfterCheckpoint, options);
  await readLineLayout(source, header.counts, visitAfterCheckpoint, options);
  return header;
}
