import { UserError } from '@/domain/user-error';

export const INVALID_BACKUP_TITLE = "This file isn't a valid backup";

/** `message` is the cause, which is displayed below `INVALID_BACKUP_TITLE`. */
export class InvalidBackupError extends UserError {
  override name = 'InvalidBackupError';
}

/** The file's `schemaVersion` is greater than `SCHEMA_VERSION`. */
export class NewerBackupError extends UserError {
  override name = 'NewerBackupError';

  constructor() {
    super('Update the app to open this backup');
  }
}
