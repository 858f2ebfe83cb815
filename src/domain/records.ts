interface Identified {
  id: string;
}

/** Returns a copy of `records` with `record` replacing the one of the same id, or appended. */
export function upsertRecord<T extends Identified>(records: readonly T[], record: T): T[] {
  const index = records.findIndex(({ id }) => id === record.id);
  return index === -1 ? [...records, record] : records.with(index, record);
}

export function removeRecord<T extends Identified>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}
