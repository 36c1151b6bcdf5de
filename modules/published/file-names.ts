// The files of a published folder, which are also their paths on a static host.

export const MANIFEST_FILE = 'manifest.json';

export function datasetFile(version: string): string {
  return `dataset-${version}.db`;
}

/** What tiles are drawn from. Phones never download it. */
export function basemapFile(version: string): string {
  return `basemap-${version}.bin`;
}

/** Holds `{z}/{x}/{y}.png`. */
export const TILES_FOLDER = 'tiles';
