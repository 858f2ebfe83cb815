export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the fraction completed, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export type Checkpoint = () => Promise<void>;

/** Two consecutive tasks can each use a slice, and one unit of work, within 50 ms. */
const TIME_SLICE_MS = 16;

/**
 * Returns a function that a long task awaits between units of work. It yields to the event loop
 * once per time slice, and rejects when `signal` is aborted.
 */
export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new Error('The task was aborted through its signal');
  };
}

/** Like `Array.prototype.map`, but awaits `checkpoint` before each item. */
export async function mapWithCheckpoint<Item, Result>(
  items: readonly Item[],
  checkpoint: Checkpoint,
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    await checkpoint();
    results.push(transform(item, results.length));
  }
  return results;
}
