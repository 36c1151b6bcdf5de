import { useStore } from 'zustand';

import { useServices } from '@/services/services-context';

import { tileCacheOf } from '../storage/tile-cache';
import { type TileStore, tileStoreOf } from '../storage/tile-store';
import { useTileUpkeep } from './use-tile-upkeep';

interface Tiles extends TileStore {
  /** When it changes, ask again for each tile that is grey or scaled up. */
  readonly revision: number;
  /** For `tileCachePath`. */
  readonly folderUri: string;
}

export function useTiles(): Tiles {
  useTileUpkeep();
  const services = useServices();
  const { files, status } = tileCacheOf(services);
  const revision = useStore(status, (state) => state.revision);
  return { ...tileStoreOf(services), revision, folderUri: files.folderUri };
}
