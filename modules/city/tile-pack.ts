import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

const SIZE_ENTRY = 'full-set-bytes';

/** The tiles that ship inside the app. */
export interface TilePack {
  /** PNGs by `tileKey`, the lowest zoom first. */
  readonly tiles: Readonly<Record<string, Uint8Array>>;
  /** An estimate of the city's whole set, to show before a download. */
  readonly fullSetBytes: number;
}

/** A zip with no compression: PNGs gain nothing from it, and a phone then only has to slice. */
export function packTiles({ tiles, fullSetBytes }: TilePack): Uint8Array {
  return zipSync({ [SIZE_ENTRY]: strToU8(String(fullSetBytes)), ...tiles }, { level: 0 });
}

export function unpackTiles(bytes: Uint8Array): TilePack {
  const { [SIZE_ENTRY]: size, ...tiles } = unzipSync(bytes);
  return { tiles, fullSetBytes: Number(strFromU8(size)) };
}
