import * as L from 'leaflet';

import { MOTION_MS } from '@/constants/theme';
import type { TileStore } from '@/features/offline-map/storage/tile-store';

import { MAX_ZOOM, MIN_ZOOM, ZOOM_STEP } from '../core/camera';
import type { CameraMove, MapScene, SurfaceEvents } from '../core/scene';
import { latLngOf, layersOf } from './leaflet-layers';
import { StoredTileLayer } from './leaflet-tiles';

export interface LeafletMap {
  readonly sharpenTiles: () => void;
  readonly draw: (scene: MapScene) => void;
  readonly remove: () => void;
}

/** A Leaflet map that is brought into step with each scene by adding and removing what differs. */
export function createLeafletMap(
  container: HTMLElement,
  { camera: start, bbox, scheme }: MapScene,
  tileImage: TileStore['tileImage'],
  events: SurfaceEvents
): LeafletMap {
  const motion = !matchMedia('(prefers-reduced-motion: reduce)').matches;
  const map = L.map(container, {
    attributionControl: false,
    bounceAtZoomLimits: false,
    center: latLngOf(start.center),
    fadeAnimation: false,
    inertia: motion,
    maxZoom: MAX_ZOOM,
    minZoom: MIN_ZOOM,
    // Enough of the veil is drawn beyond the edge that a drag does not outrun it.
    renderer: L.svg({ padding: 0.6 }),
    trackResize: false,
    zoom: start.zoom,
    zoomAnimation: motion,
    zoomControl: false,
    zoomSnap: ZOOM_STEP,
  });
  const tiles = new StoredTileLayer(bbox, scheme, tileImage).addTo(map);
  const drawn = new Map<string, L.Layer>();
  let { serial } = start;
  let zooming = false;
  let waiting: CameraMove | null = null;
  let steering = false;

  /** Leaflet also reports the end of a move that this one cuts short, which is no news to the app. */
  function steer(change: () => void): void {
    steering = true;
    change();
    steering = false;
  }

  // Leaflet drops a move that comes while it zooms, so that one waits its turn.
  function move(camera: CameraMove): void {
    waiting = zooming ? camera : null;
    if (zooming) return;
    const options = camera.animated ? { duration: MOTION_MS.calm / 1000 } : { animate: false };
    steer(() => map.setView(latLngOf(camera.center), camera.zoom, options));
  }

  map.on({
    zoomanim: () => (zooming = true),
    moveend() {
      if (steering) return;
      zooming = false;
      if (waiting) return move(waiting);
      const { lng, lat } = map.getCenter();
      events.onCameraChange({ center: [lng, lat], zoom: map.getZoom() });
    },
    click: ({ latlng }) => events.onGroundPress([latlng.lng, latlng.lat]),
  });

  // A screen that is out of sight measures as nothing, and must come back as it was.
  const resizes = new ResizeObserver(() => {
    if (container.clientHeight > 0) steer(() => map.invalidateSize());
  });
  resizes.observe(container);

  return {
    sharpenTiles: () => tiles.sharpen(),
    draw(scene) {
      tiles.setScheme(scene.scheme);
      if (scene.camera.serial !== serial) move(scene.camera);
      serial = scene.camera.serial;

      const layers = layersOf(scene, events.onPinPress);
      for (const [key, layer] of drawn) {
        if (layers.has(key)) continue;
        layer.remove();
        drawn.delete(key);
      }
      for (const [key, make] of layers) if (!drawn.has(key)) drawn.set(key, make().addTo(map));
    },
    remove() {
      resizes.disconnect();
      map.off('moveend');
      // The timer that ends a zoom throws if the map is gone by then.
      if (zooming) map.once('zoomend', () => queueMicrotask(() => map.remove()));
      else map.remove();
    },
  };
}
