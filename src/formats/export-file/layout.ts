export const SCHEMA_VERSION = 1;

/** Marks a file that has its header on line 1 and then one record per line. */
export const LINE_LAYOUT = 'record-per-line';

/** The arrays whose records have a `batchId`, in file order. Each name is also a key of `Batch`. */
export const CHILD_ARRAY_NAMES = [
  'milestones',
  'tastingNotes',
  'readings',
  'competitionEntries',
  'photos',
] as const;

/** The arrays that an import reads, in file order. `tags` is derived from the batches. */
export const ARRAY_NAMES = ['batches', ...CHILD_ARRAY_NAMES] as const;

export type ChildArrayName = (typeof CHILD_ARRAY_NAMES)[number];
export type ArrayName = (typeof ARRAY_NAMES)[number];
export type RecordCounts = Record<ArrayName, number>;

export function createRecordCounts(): RecordCounts {
  return {
    batches: 0,
    milestones: 0,
    tastingNotes: 0,
    readings: 0,
    competitionEntries: 0,
    photos: 0,
  };
}

/** Random access to the bytes of a file. */
export interface ByteSource {
  sizeBytes: number;
  /** Resolves to fewer than `byteCount` bytes only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}
