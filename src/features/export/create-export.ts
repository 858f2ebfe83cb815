import type { TaskOptions } from '@/domain/checkpoint';
import type { AppFile } from '@/services/file-storage';
import type { Store } from '@/store/store';
import { writeExport } from '@/store/transfer/write-export';
import { writeSpreadsheet } from '@/store/transfer/write-spreadsheet';

export interface ExportChoice {
  format: 'json' | 'csv';
  /** Applies to 'json' only. */
  includesPhotos: boolean;
}

export interface CreatedExport {
  file: AppFile;
  mimeType: 'application/json' | 'text/csv';
  sizeBytes: number;
  missingPhotoCount: number;
  unreadableRecordCount: number;
}

/** The file remains until the next launch, because a receiving app may read it later. */
export async function createExport(
  store: Store,
  { format, includesPhotos }: ExportChoice,
  options: TaskOptions,
): Promise<CreatedExport> {
  const { today, unreadableRecords } = store.state;
  const file: AppFile = { directory: 'temporary', name: `homebrew-log-${today}.${format}` };
  let missingPhotoCount = 0;
  if (format === 'csv') await writeSpreadsheet(store, file, options);
  else ({ missingPhotoCount } = await writeExport(store, file, { includesPhotos, ...options }));
  return {
    file,
    mimeType: format === 'csv' ? 'text/csv' : 'application/json',
    sizeBytes: (await store.services.fileStorage.getSizeBytes(file)) ?? 0,
    missingPhotoCount,
    unreadableRecordCount: unreadableRecords.length,
  };
}
