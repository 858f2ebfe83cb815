import { createCheckpoint, type TaskOptions } from '@/domain/checkpoint';

import { InvalidBackupError } from './errors';
import type { ByteSource } from './layout';

const CHUNK_BYTE_COUNT = 262_144;
const MAX_LINE_LENGTH = 16_000_000;

function decodeChunk(decoder: TextDecoder, bytes: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    throw new InvalidBackupError('It is damaged, or was not saved as UTF-8 text.');
  }
}

/** Decodes the file as UTF-8, without its BOM, and awaits `visitChunk` for each part. */
export async function readTextChunks(
  source: ByteSource,
  visitChunk: (text: string) => Promise<void> | void,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const checkpoint = createCheckpoint(signal);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for (let offset = 0; offset < source.sizeBytes; offset += CHUNK_BYTE_COUNT) {
    await checkpoint();
    await visitChunk(decodeChunk(decoder, await source.readBytes(offset, CHUNK_BYTE_COUNT)));
    onProgress?.(Math.min(1, (offset + CHUNK_BYTE_COUNT) / source.sizeBytes));
  }
}

/** Awaits `visitLine` for each line, trimmed. Only one chunk and one line are in memory. */
export async function readLines(
  source: ByteSource,
  visitLine: (line: string, lineNumber: number, isLast: boolean) => Promise<void>,
  options: TaskOptions,
): Promise<void> {
  let partialLine = '';
  let lineNumber = 1;

  async function visitChunk(text: string): Promise<void> {
    const parts = text.split('\n');
    const remainder = parts.pop() ?? '';
    for (const part of parts) {
      await visitLine((partialLine + part).trim(), lineNumber++, false);
      partialLine = '';
    }
    partialLine += remainder;
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new InvalidBackupError(
        `Line ${lineNumber} is longer than 16 MB, the limit for a line.`,
      );
    }
  }

  await readTextChunks(source, visitChunk, options);
  await visitLine(partialLine.trim(), lineNumber, true);
}
