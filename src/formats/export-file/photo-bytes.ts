import { InvalidBackupError } from './errors';
import type { Fields } from './field-values';

/** The bytes FF D8 FF, with which every JPEG starts. */
const JPEG_SIGNATURE_BASE64 = '/9j/';
const DATA_URI_PREFIX_PATTERN = /^data:[\w/]+;base64,/;
/** Its base64 fits in one line of an export, so an imported photo can be exported again. */
const MAX_PHOTO_BYTES = 11_000_000;

export function isJpegBase64(base64: string): boolean {
  return base64.startsWith(JPEG_SIGNATURE_BASE64);
}

/** Returns null for a photo record that carries no bytes. */
export function getPhotoBase64({ base64 }: Fields): string | null {
  if (typeof base64 !== 'string' || base64 === '') return null;
  return base64.replace(DATA_URI_PREFIX_PATTERN, '');
}

export function countBase64Bytes(base64: string): number {
  const paddingLength = base64.slice(-2).split('=').length - 1;
  return (base64.length / 4) * 3 - paddingLength;
}

/** Returns null for invalid base64, which the iOS decoder would silently skip parts of. */
function countDecodedBytes(base64: string): number | null {
  try {
    return atob(base64).length;
  } catch {
    return null;
  }
}

/** Returns the decoded length of the photo, or null when the record carries no bytes. */
export function validatePhotoBytes(record: Fields, subject: string): number | null {
  const base64 = getPhotoBase64(record);
  if (base64 === null) return null;
  if (!isJpegBase64(base64)) throw new InvalidBackupError(`${subject} is not a JPEG picture.`);
  const byteCount = countDecodedBytes(base64);
  if (byteCount === null || byteCount !== (record.byteCount ?? byteCount)) {
    throw new InvalidBackupError(`${subject} is damaged.`);
  }
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new InvalidBackupError(`${subject} is larger than 11 MB, the limit for one photo.`);
  }
  return byteCount;
}
