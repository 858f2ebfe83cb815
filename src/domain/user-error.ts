/** An error whose `message` is written for the brewer and is displayed unchanged. */
export class UserError extends Error {
  override name = 'UserError';
}

/** Returns the message of a `UserError`, or `fallbackMessage` for any other error. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserError ? error.message : fallbackMessage;
}
