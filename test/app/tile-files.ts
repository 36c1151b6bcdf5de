import type { TileFiles } from '@/services/tile-files';

/** Tiles in memory, on a disk that holds `capacityBytes`. */
export function createTileFiles(capacityBytes = Infinity) {
  const tiles = new Map<string, Uint8Array>();
  const disk = { tiles, capacityBytes };
  const freeBytes = () =>
    [...tiles.values()].reduce((free, png) => free - png.length, disk.capacityBytes);
  const files: TileFiles = {
    folderUri: 'file:///documents/tiles/town/',
    sizeOf: async (key) => tiles.get(key)?.length ?? null,
    read: async (key) =>
      tiles.has(key)
        ? `data:image/png;base64,${Buffer.from(tiles.get(key)!).toString('base64')}`
        : null,
    async write(key, png) {
      if (png.length > freeBytes()) throw new Error('ENOSPC (No space left on device)');
      tiles.set(key, png);
    },
    remove: async (key) => void tiles.delete(key),
    freeBytes: async () => freeBytes(),
    protect: async () => {},
  };
  return Object.assign(disk, files);
}
