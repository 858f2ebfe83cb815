import type { AppFile } from './file-storage';

export type BackupDestination =
  /** `name` completes "Saved to". `isOnDevice` is true when it would be lost with the phone. */
  | { kind: 'ready'; name: string; isOnDevice: boolean }
  /** The brewer has to pick a directory, or pick it again. */
  | { kind: 'notChosen' }
  /** `reason` is written for the brewer. */
  | { kind: 'unavailable'; reason: string };

/**
 * A file transfer rejects after a timeout instead of hanging, as does every iCloud call. Android's
 * other directory calls are synchronous and have no timeout.
 */
export interface BackupStorage {
  /** The name of the feature in Settings, such as 'iCloud backup'. */
  title: string;
  getDestination(): Promise<BackupDestination>;
  /** Present where the brewer picks the destination. Resolves to false on cancel. */
  chooseDestination?: () => Promise<boolean>;
  /** `backupName` must be new. */
  writeBackup(source: AppFile, backupName: string): Promise<void>;
  /** All file names at the destination, the brewer's own files included, in any order. */
  listBackupNames(): Promise<string[]>;
  /** `destination` must not exist. A `UserError` means that the backup is not readable now. */
  readBackup(backupName: string, destination: AppFile): Promise<void>;
  deleteBackup(backupName: string): Promise<void>;
}
