const UNSHIPPABLE = /^\/?(dev|test|bench)\/|\/__tests__\//;

/** Picks our own dev and test files from a source map's paths, which start at the project's root. */
export function unshippableSources(sources: readonly string[]): string[] {
  return sources
    .map((source) => source.replaceAll('\\', '/'))
    .filter((source) => !source.includes('node_modules/') && UNSHIPPABLE.test(source));
}
