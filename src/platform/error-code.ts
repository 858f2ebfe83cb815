/** Returns the `code` of a native module's error, such as 'ERR_PICKER_CANCELLED'. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
