import { UserError } from '@/domain/user-error';

import { INVALID_BACKUP_TITLE } from '../export-file/errors';

/** A refusal of a whole file. `message` says what the brewer can do instead. */
export class ImportError extends UserError {
  override name = 'ImportError';

  constructor(
    message: string,
    readonly heading = 'This file can’t be imported',
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function createUnknownFormatError(): ImportError {
  return new ImportError(
    'You can import a backup from this app, a Brewfather JSON export, BeerXML, a CSV spreadsheet of batches, or a hydrometer log.',
    INVALID_BACKUP_TITLE,
  );
}
