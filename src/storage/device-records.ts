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
