import { toCalendarDate } from './calendar-date';

/** A backup at the destination, as its file name describes it. */
export interface BackupFile {
  name: string;
  /** An ISO 8601 instant in UTC. */
  createdAt: string;
  seriesId: string;
}

const RETAINED_DAY_COUNT = 3;
const NAME_PATTERN =
  /^homebrew-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)-(\d{3}Z)-([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.json$/i;

export function createBackupFile(now: Date, seriesId: string): BackupFile {
  const createdAt = now.toISOString();
  // File providers reject colons.
  const name = `homebrew-${createdAt.replace(/[:.]/g, '-')}-${seriesId}.json`;
  return { name, createdAt, seriesId };
}

function parseBackupName(name: string): BackupFile | null {
  const [, dateAndHour, minute, second, millisecond, seriesId] = NAME_PATTERN.exec(name) ?? [];
  const createdAt = `${dateAndHour}:${minute}:${second}.${millisecond}`;
  return seriesId && !Number.isNaN(Date.parse(createdAt)) ? { name, createdAt, seriesId } : null;
}

/** Returns the newest first. Omits every name that `createBackupFile` cannot have produced. */
export function parseBackupNames(fileNames: readonly string[]): BackupFile[] {
  return fileNames
    .flatMap((name) => parseBackupName(name) ?? [])
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

/**
 * Selects the backups of `newBackup`'s series that are not the last of one of the three latest local
 * days. `backups` is newest first. `newBackup` is retained even when the clock was set back.
 */
export function selectExpiredBackups(
  backups: readonly BackupFile[],
  newBackup: BackupFile,
): BackupFile[] {
  const retainedDays = new Set([toCalendarDate(new Date(newBackup.createdAt))]);
  const expiredBackups: BackupFile[] = [];
  for (const backup of backups) {
    if (backup.seriesId !== newBackup.seriesId || backup.name === newBackup.name) continue;
    const day = toCalendarDate(new Date(backup.createdAt));
    if (retainedDays.has(day) || retainedDays.size === RETAINED_DAY_COUNT) {
      expiredBackups.push(backup);
    } else {
      retainedDays.add(day);
    }
  }
  return expiredBackups;
}
