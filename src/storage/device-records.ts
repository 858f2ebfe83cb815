import type { KeyValueStorage } from '@/services/key-value-storage';

import { DEVICE_KEY_PREFIX } from './keys';
import { decodeRecord, encodeRecord, type RecordSchema } from './record-codec';

/** State of this phone that belongs to no generation and is never exported or imported. */
export interface DeviceRecord<Value> {
  /** Resolves to null when the record is missing or invalid. */
  read(storage: KeyValueStorage): Promise<Value | null>;
  write(storage: KeyValueStorage, value: Value): Promise<void>;
  remove(storage: KeyValueStorage): Promise<void>;
}

/** Backups outlive Clear all data, so the records that describe them do too. */
const RETAINED_NAME_PATTERN = /backup/i;

/** Clear all data removes the record, unless `name` contains "backup". */
export function defineDeviceRecord<Value extends object>(
  name: string,
  schema: RecordSchema<Value>,
): DeviceRecord<Value> {
  const key = DEVICE_KEY_PREFIX + name;
  return {
    read: async (storage) => decodeRecord((await storage.getItem(key)) ?? '', schema),
    write: (storage, value) => storage.setItem(key, encodeRecord(value)),
    remove: (storage) => storage.multiRemove([key]),
  };
}

export async function clearDeviceRecords(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(DEVICE_KEY_PREFIX) && !RETAINED_NAME_PATTERN.test(key),
  );
  if (keys.length > 0) await storage.multiRemove(keys);
}
