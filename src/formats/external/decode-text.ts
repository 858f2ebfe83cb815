import { analyse } from 'chardet';

const BYTES_BEFORE_SAMPLE = 1024;
const SAMPLE_BYTES = 4096;
/**
 * chardet tells the Latin code pages apart by letter frequencies, which a list of beer names lacks,
 * so it is trusted only with these. Valid UTF-8 scores 80 or more.
 */
const MIN_CONFIDENCES: Partial<Record<string, number>> = {
  'UTF-8': 80,
  'UTF-16LE': 80,
  'UTF-16BE': 80,
  'windows-1251': 20,
};

/**
 * `analyse` needs about 17 ms per kilobyte without a JIT, so it receives a sample. Encodings differ
 * only in non-ASCII bytes, so the sample surrounds the first of them.
 */
function getSample(bytes: Uint8Array): Uint8Array {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - BYTES_BEFORE_SAMPLE);
  // An even offset keeps UTF-16 code units whole.
  return bytes.subarray(start - (start % 2), start + SAMPLE_BYTES);
}

export function decodeText(bytes: Uint8Array): string {
  const match = analyse(getSample(bytes)).find(
    ({ name, confidence }) => confidence >= (MIN_CONFIDENCES[name] ?? Infinity),
  );
  return new TextDecoder(match?.name ?? 'windows-1252').decode(bytes);
}
