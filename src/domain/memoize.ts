/** Caches `compute` per argument identity. Valid because batches and batch lists are immutable. */
export function memoizeByIdentity<
  Key extends object,
  Value extends object | string | number | null,
>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
