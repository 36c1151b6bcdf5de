import type { BBox } from '@modules/city/model';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, type Tile } from '@modules/city/tile-grid';
import * as L from 'leaflet';

import type { TileStore } from '@/features/offline-map/storage/tile-store';

import { cornersOf } from '../core/camera';
import type { MapScene } from '../core/scene';
import { createDarkTile } from './dark-tile';
import { latLngOf } from './leaflet-layers';

interface Slot {
  readonly tile: Tile;
  /** How far its image is scaled up. Infinite while it has none. */
  scale: number;
}

/** Shows whatever the tile store has for each tile, and makes no request of its own. */
export class StoredTileLayer extends L.GridLayer {
  private readonly slots = new Map<HTMLElement, Slot>();
  private readonly tileImage: TileStore['tileImage'];
  private scheme: MapScene['scheme'];

  constructor(bbox: BBox, scheme: MapScene['scheme'], tileImage: TileStore['tileImage']) {
    super({
      bounds: cornersOf(bbox).map(latLngOf),
      maxNativeZoom: MAX_TILE_ZOOM,
      minNativeZoom: MIN_TILE_ZOOM,
      updateWhenIdle: false,
      updateWhenZooming: false,
    });
    this.scheme = scheme;
    this.tileImage = tileImage;
    this.on('tileunload', ({ tile }) => this.slots.delete(tile));
  }

  setScheme(scheme: MapScene['scheme']): void {
    if (scheme === this.scheme) return;
    this.scheme = scheme;
    // `redraw()` requests invalid tile coordinates at fractional zooms.
    for (const slot of this.slots.values()) slot.scale = Infinity;
    this.sharpen();
  }

  /** Asks again for each tile that is grey or scaled up. */
  sharpen(): void {
    for (const [element, slot] of this.slots) if (slot.scale > 1) void this.fill(element, slot);
  }

  protected createTile({ z, x, y }: L.Coords, done: L.DoneCallback): HTMLElement {
    const element = L.DomUtil.create('div', 'map-tile');
    const slot = { tile: { z, x, y }, scale: Infinity };
    this.slots.set(element, slot);
    this.fill(element, slot).then(() => done(), done);
    return element;
  }

  private async fill(element: HTMLElement, slot: Slot): Promise<void> {
    const found = await this.tileImage(slot.tile);
    if (!found || found.scale >= slot.scale) return;

    const image = new Image();
    image.alt = '';
    image.draggable = false;
    const loaded = await new Promise<boolean>((resolve) => {
      image.onload = () => resolve(true);
      image.onerror = () => resolve(false);
      image.src = found.uri;
    });
    // A sharper image may have come in the meantime.
    if (!loaded || found.scale >= slot.scale) return;
    slot.scale = found.scale;

    const content = this.scheme === 'dark' ? createDarkTile(image) : image;
    content.style.width = content.style.height = `${found.scale * 100}%`;
    content.style.left = `${found.column * -100}%`;
    content.style.top = `${found.row * -100}%`;
    element.replaceChildren(content);
  }
}
