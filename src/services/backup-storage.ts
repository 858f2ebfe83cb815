import type { AppFile } from './file-storage';

export type BackupDestination =
  /** `isOnDevice` is true when the destination would be lost with the phone. */
  | { kind: 'ready'; name: string; isOnDevice: boolean }
  /** The brewer has to pick a directory, or pick it again. */
  | { kind: 'notChosen' }
  /** `reason` is written for the brewer. */
  | { kind: 'unavailable'; reason: string };

/** Every method except `chooseDestination` rejects after a timeout instead of hanging. */
export interface BackupStorage {
  /** The name of the feature in Settings, such as 'iCloud backup'. */
  title: string;
  getDestination(): Promise<BackupDestination>;
  /** Present where the brewer picks the destination. Resolves to false on cancel. */
  chooseDestination?: () => Promise<boolean>;
  /** `backupName` must be new. */
  writeBackup(source: AppFile, backupName: string): Promise<void>;
  /** All file names at the destination, in no guaranteed order. */
  listBackupNames(): Promise<string[]>;
  /** `destination` must not exist. */
  readBackup(backupName: string, destination: AppFile): Promise<void>;
  deleteBackup(backupName: string): Promise<void>;
}
