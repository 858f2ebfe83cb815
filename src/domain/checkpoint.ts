export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the fraction completed, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Two consecutive tasks can each use a slice, and one unit of work, within 50 ms. */
const TIME_SLICE_MS = 16;

/**
 * Returns a function that a long task awaits between units of work. It yields to the event loop
 * once per time slice, and rejects when `signal` is aborted.
 */
export function createCheckpoint(signal?: AbortSignal): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new Error('The task was aborted through its signal');
  };
}
