import { useStore } from 'zustand';

import { useServices } from '@/services/services-context';

import { tileCacheOf } from '../storage/tile-cache';
import { type TileStore, tileStoreOf } from '../storage/tile-store';

interface Tiles extends TileStore {
  /** When it changes, ask again for each tile that is grey or scaled up. */
  readonly revision: number;
  /** For `tileCachePath`. */
  readonly folderUri: string;
}

export function useTiles(): Tiles {
  const services = useServices();
  const { files, status } = tileCacheOf(services);
  const revision = useStore(status, (state) => state.revision);
  return { ...tileStoreOf(services), revision, folderUri: files.folderUri };
}
