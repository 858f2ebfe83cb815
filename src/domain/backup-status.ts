import { type } from 'arktype';

import { timestampSchema } from './batch';

const completedBackupSchema = type({
  name: 'string',
  createdAt: timestampSchema,
  seriesId: 'string',
  logFingerprint: 'string',
  batchCount: 'number',
  /** Excludes the missing photos. */
  photoCount: 'number',
  missingPhotoCount: 'number',
  unreadableRecordCount: 'number',
});

export const backupStatusSchema = type({
  backupOn: 'boolean',
  lastBackup: completedBackupSchema.or('null'),
  /** The latest failure since `lastBackup`. `reason` is written for the brewer. */
  failure: type({ failedAt: timestampSchema, reason: 'string', wasDestinationReady: 'boolean' }).or(
    'null',
  ),
});

export type CompletedBackup = typeof completedBackupSchema.infer;
export type BackupStatus = typeof backupStatusSchema.infer;

const BACKUP_INTERVAL_MS = 24 * 60 * 60 * 1000;
const RETRY_INTERVAL_MS = 60 * 60 * 1000;

/** False when `timestamp` is in the future, so that a clock set back cannot suspend backups. */
function isWithinInterval(timestamp: string, intervalMs: number, now: Date): boolean {
  const elapsedMs = now.getTime() - Date.parse(timestamp);
  return elapsedMs >= 0 && elapsedMs < intervalMs;
}

/** Whether the schedule allows an automatic backup, provided that the log has changed. */
export function isBackupDue(
  { lastBackup, failure }: BackupStatus,
  currentSeriesId: string,
  now: Date,
): boolean {
  if (failure) {
    // Querying the destination again is cheap; exporting the log again is not.
    return (
      !failure.wasDestinationReady || !isWithinInterval(failure.failedAt, RETRY_INTERVAL_MS, now)
    );
  }
  if (lastBackup?.seriesId !== currentSeriesId) return true;
  return !isWithinInterval(lastBackup.createdAt, BACKUP_INTERVAL_MS, now);
}

export function isBackupComplete(backup: CompletedBackup): boolean {
  return backup.missingPhotoCount === 0 && backup.unreadableRecordCount === 0;
}
