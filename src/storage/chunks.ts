/** AsyncStorage's `multiGet` is quadratic in its key count, and merges calls made in one tick. */
const KEYS_PER_CALL = 250;

export function splitIntoChunks<Item>(items: readonly Item[], size = KEYS_PER_CALL): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
