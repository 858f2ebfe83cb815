import type { TaskOptions } from '@/domain/checkpoint';
import { UserError } from '@/domain/user-error';
import { InvalidBackupError } from '@/formats/export-file/errors';
import {
  isExportFile,
  type LineLayoutHeader,
  readLineLayoutHeader,
} from '@/formats/export-file/header';
import type { ByteSource } from '@/formats/export-file/layout';
import { type ParsedExport, parseExport } from '@/formats/export-file/parse-export';
import type { AppFile } from '@/services/file-storage';

import type { Store } from '../store';

export interface ValidatedExport extends ParsedExport {
  /** Must remain unchanged until `importBackup` has read the photos from it. */
  file: AppFile;
}

export async function openByteSource({ services }: Store, file: AppFile): Promise<ByteSource> {
  const { fileStorage } = services;
  const sizeBytes = await fileStorage.getSizeBytes(file);
  if (sizeBytes === null) throw new UserError('The file is no longer there. Choose it again.');
  return {
    sizeBytes,
    readBytes: (offset, byteCount) => fileStorage.readBytes(file, offset, byteCount),
  };
}

/** Whether `file` starts like an export of this app. It may still be truncated or damaged. */
export async function detectExport(store: Store, file: AppFile): Promise<boolean> {
  return isExportFile(await openByteSource(store, file));
}

/**
 * Reads the date and record counts from line 1 of a file that `writeExport` wrote, without checking
 * the rest. Rejects with `InvalidBackupError` or `NewerBackupError`.
 */
export async function readExportHeader(store: Store, file: AppFile): Promise<LineLayoutHeader> {
  const header = await readLineLayoutHeader(await openByteSource(store, file));
  if (!header) throw new InvalidBackupError('Its first line is missing or damaged.');
  return header;
}

/**
 * Validates every record and photo of `file`, and writes nothing. Rejects with `InvalidBackupError`
 * or `NewerBackupError`, and when `options.signal` is aborted.
 */
export async function validateExport(
  store: Store,
  file: AppFile,
  options?: TaskOptions,
): Promise<ValidatedExport> {
  const source = await openByteSource(store, file);
  const createId = (): string => store.services.system.createId();
  return { ...(await parseExport(source, createId, options)), file };
}
