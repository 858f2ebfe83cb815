export const MAX_BATCH_COUNT = 20_000;
export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_LENGTH = 50_000;
export const MAX_TAGS_PER_BATCH = 30;
export const MAX_READINGS_PER_BATCH = 2_000;
/** Applies when adding. A merge may leave more, so the schema does not enforce it. */
export const MAX_PHOTOS_PER_BATCH = 20;
/** Android accepts a value above about 2 MB and then fails to read it. */
export const MAX_RECORD_BYTES = 1_000_000;
/** Applies to files that are parsed whole, not to a streamed backup. */
export const MAX_PARSED_FILE_BYTES = 50_000_000;
