import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const SIZE_ENTRY = 'full-set-bytes';
/** The same tiles must give the same file, or each build would ship a new asset. */
const FIXED_TIME = '2000-01-01T12:00';

/** The tiles that ship inside the app. */
export interface TilePack {
  /** PNGs by `tileKey`, the lowest zoom first. */
  readonly tiles: Readonly<Record<string, Uint8Array>>;
  /** An estimate of the city's whole set, to show before a download. */
  readonly fullSetBytes: number;
}

/** A zip with no compression: PNGs gain nothing from it, and a phone then only has to slice. */
export function packTiles({ tiles, fullSetBytes }: TilePack): Uint8Array {
  return zipSync(
    { [SIZE_ENTRY]: strToU8(String(fullSetBytes)), ...tiles },
    { level: 0, mtime: FIXED_TIME }
  );
}

export function unpackTiles(bytes: Uint8Array): TilePack {
  const { [SIZE_ENTRY]: size, ...tiles } = unzipSync(bytes);
  return { tiles, fullSetBytes: Number(strFromU8(size)) };
}
