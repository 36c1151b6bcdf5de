import type { Tile } from '@modules/city/tile-grid';

import { TILE_URL } from '@/constants/config';
import type { Services } from '@/services/services';

const TIMEOUT_MS = 30_000;
const PNG_START = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** A Wi-Fi sign-in page comes with status 200 too, and a cut reply may just end early. */
function isWholePng(bytes: Uint8Array): boolean {
  const endAt = bytes.length - PNG_END.length;
  return (
    PNG_START.every((byte, i) => bytes[i] === byte) &&
    PNG_END.every((byte, i) => bytes[endAt + i] === byte)
  );
}

/** Resolves with a whole PNG, and rejects on anything else. */
export async function fetchTile(
  { fetch }: Services,
  tile: Tile,
  signal?: AbortSignal
): Promise<Uint8Array> {
  const url = tileUrl(tile);
  const request = new AbortController();
  const abort = (): void => request.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { signal: request.signal });
    if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (!isWholePng(bytes)) throw new Error(`${url} did not answer with a whole PNG.`);
    return bytes;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

export function tileUrl(tile: Tile): string {
  return TILE_URL.replace(/\{([zxy])\}/g, (_, axis: keyof Tile) => String(tile[axis]));
}
