import { detect } from 'chardet';

const BYTES_BEFORE_SAMPLE = 1024;
const SAMPLE_BYTES = 4096;

/**
 * `detect` needs about 17 ms per kilobyte without a JIT, so it receives a sample. Encodings differ
 * only in non-ASCII bytes, so the sample surrounds the first of them.
 */
function getSample(bytes: Uint8Array): Uint8Array {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - BYTES_BEFORE_SAMPLE);
  // An even offset keeps UTF-16 code units whole.
  return bytes.subarray(start - (start % 2), start + SAMPLE_BYTES);
}

/** Throws a `RangeError` for an encoding that the runtime's `TextDecoder` lacks. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder(detect(getSample(bytes)) ?? undefined).decode(bytes);
}
