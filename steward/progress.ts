import { SingleBar } from 'cli-progress';

/** Runs work under a progress bar, which shows only in a terminal. */
export async function withProgress<T>(
  label: string,
  total: number,
  work: (advance: (amount: number) => void) => Promise<T>
): Promise<T> {
  const bar = new SingleBar({ format: '{label} {bar} {percentage}%', clearOnComplete: true });
  bar.start(total, 0, { label });
  try {
    return await work((amount) => bar.increment(amount));
  } finally {
    bar.stop();
  }
}
