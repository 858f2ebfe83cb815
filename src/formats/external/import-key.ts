import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** MD5 is the fastest of these hashes without a JIT, and a key needs no collision resistance. */
export function hashRecord(recordText: string): string {
  return bytesToHex(md5(utf8ToBytes(recordText.replaceAll('\u00a0', ' '))));
}

/** Returns a function that numbers repeated keys, so that identical records stay separate. */
export function createKeyNumberer(): (key: string) => string {
  const occurrenceCounts = new Map<string, number>();
  return (key) => {
    const occurrenceCount = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrenceCount);
    return occurrenceCount === 1 ? key : `${key}#${occurrenceCount}`;
  };
}
