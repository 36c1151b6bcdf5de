/** Raised when the dataset's tables or its street graph change in a way that older apps misread. */
export const FORMAT_VERSION = 1;

/** A phone holds a dataset in memory while it installs it. */
export const MAX_DATASET_BYTES = 150_000_000;

/** Whole numbers joined by dots. A version also names files, so nothing else may stand in one. */
const VERSION = /^\d{1,15}(\.\d{1,15}){0,5}$/;

export function isVersion(text: string): boolean {
  return VERSION.test(text);
}

/** Positive when `a` is the newer. Numbers compare from the left, and a missing one counts as 0. */
export function compareVersions(a: string, b: string): number {
  const partsA = a.split('.').map(Number);
  const partsB = b.split('.').map(Number);
  for (let i = 0; i < Math.max(partsA.length, partsB.length); i++) {
    const difference = (partsA[i] ?? 0) - (partsB[i] ?? 0);
    if (difference !== 0) return Math.sign(difference);
  }
  return 0;
}

/**
 * `YYYY.MM.DD.hhmmssSSS` in UTC. Phones ignore older versions, so when the clock is behind the
 * published version, the result counts on from that instead.
 */
export function nextVersion(now: Date, published: string | null): string {
  const byClock = now.toISOString().replace(/[:.Z]/g, '').replace(/[-T]/g, '.');
  if (published === null || compareVersions(byClock, published) > 0) return byClock;
  return published.replace(/\d+$/, (last) => String(Number(last) + 1).padStart(last.length, '0'));
}
