import { analyse } from 'chardet';

const BYTES_BEFORE_SAMPLE = 1024;
const SAMPLE_BYTES = 4096;
/** What chardet gives valid UTF-8 with up to three accents; English prose alone can outscore it. */
const VALID_UTF8_CONFIDENCE = 80;

/**
 * `analyse` needs about 17 ms per kilobyte without a JIT, so it receives a sample. Encodings differ
 * only in non-ASCII bytes, so the sample surrounds the first of them.
 */
function getSample(bytes: Uint8Array): Uint8Array {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - BYTES_BEFORE_SAMPLE);
  // An even offset keeps UTF-16 code units whole.
  return bytes.subarray(start - (start % 2), start + SAMPLE_BYTES);
}

/** Throws a `RangeError` for an encoding that the runtime's `TextDecoder` lacks. */
export function decodeText(bytes: Uint8Array): string {
  const matches = analyse(getSample(bytes));
  const utf8Match = matches.find(
    ({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE,
  );
  return new TextDecoder((utf8Match ?? matches[0])?.name).decode(bytes);
}
