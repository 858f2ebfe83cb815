import { createBackupFile } from '@/domain/backup-files';
import { addCalendarDays, toLocalInstant } from '@/domain/calendar-date';
import { createDefaultSettings } from '@/domain/settings';
import { serializeExport } from '@/formats/export-file/serialize-export';
import type { AppFile } from '@/services/file-storage';

import type { Seed, SeedContext } from '../seeding/seed';
import { seed as demoSeed } from './demo';

const SERIES_ID = '00000000-0000-4000-8000-000000000000';

/** Writes the demo log to the backup destination, as another phone did `ageDays` ago. */
async function writeOldBackup(context: SeedContext, ageDays: number): Promise<void> {
  const { backupStorage, fileStorage } = context.services;
  const today = addCalendarDays(context.today, -ageDays);
  const { name, createdAt } = createBackupFile(toLocalInstant(today, 19), SERIES_ID);
  const { batches } = await demoSeed({ ...context, today });
  const file: AppFile = { directory: 'temporary', name };
  await serializeExport(
    {
      batches,
      settings: createDefaultSettings('metric'),
      exportedAt: createdAt,
      includesPhotos: true,
    },
    {
      appendText: (text) => fileStorage.appendText(file, text),
      readPhotoBase64: ({ fileName }) =>
        fileStorage.readBase64({ directory: 'photos', name: fileName }),
    },
  );
  await backupStorage.writeBackup(file, name);
}

/** A new phone: the log is empty, and the destination has three backups of the demo log. */
export const seed: Seed = async (context) => {
  for (const ageDays of [1, 3, 9]) await writeOldBackup(context, ageDays);
  return { batches: [] };
};
