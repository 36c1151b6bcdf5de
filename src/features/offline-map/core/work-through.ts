/** Under a frame, so that taps and scrolling carry on. */
const SLICE_MS = 8;

/**
 * Does `work` for each item, `lanes` at a time, and settles only when none is under way. After a
 * failure or an abort it starts no more. A phone's file calls are synchronous, so it takes breaks.
 */
export async function workThrough<T>(
  items: readonly T[],
  work: (item: T) => Promise<void>,
  { lanes, signal }: { readonly lanes: number; readonly signal?: AbortSignal }
): Promise<void> {
  const failures: unknown[] = [];
  let next = 0;
  let sliceStart = Date.now();

  async function runLane(): Promise<void> {
    while (next < items.length && failures.length === 0 && !signal?.aborted) {
      await work(items[next++]).catch((error: unknown) => failures.push(error));
      if (Date.now() - sliceStart < SLICE_MS) continue;
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = Date.now();
    }
  }

  await Promise.all(Array.from({ length: lanes }, runLane));
  if (failures.length > 0) throw failures[0];
}
