export const FORMAT_VERSION = 1;

const KEY_PREFIX = `homebrew:v${FORMAT_VERSION}:`;
const VERSION_PATTERN = /^homebrew:v(\d+):/;
const GENERATION_PATTERN = new RegExp(`^${KEY_PREFIX}([^:]+):(?:settings$|batch:)`);

export const ROOT_KEY = `${KEY_PREFIX}root`;
export const DEVICE_KEY_PREFIX = `${KEY_PREFIX}device:`;

export function getGenerationPrefix(generationId: string): string {
  return `${KEY_PREFIX}${generationId}:`;
}

export function getSettingsKey(generationId: string): string {
  return `${getGenerationPrefix(generationId)}settings`;
}

export function getBatchKey(generationId: string, batchId: string): string {
  return `${getGenerationPrefix(generationId)}batch:${batchId}`;
}

/** Returns null for a key that belongs to no generation. */
export function getGenerationId(key: string): string | null {
  return GENERATION_PATTERN.exec(key)?.[1] ?? null;
}

export function isBatchKey(key: string): boolean {
  const generationId = getGenerationId(key);
  return generationId !== null && key !== getSettingsKey(generationId);
}

export function isNewerFormatKey(key: string): boolean {
  return !key.startsWith(KEY_PREFIX) && Number(VERSION_PATTERN.exec(key)?.[1]) > FORMAT_VERSION;
}
