'use dom';

import 'leaflet/dist/leaflet.css';
import './leaflet-view.css';

import type { DOMProps } from 'expo/dom';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import { THEMES } from '@/constants/theme';
import type { TileStore } from '@/features/offline-map/storage/tile-store';

import type { MapScene, SurfaceEvents } from '../core/scene';
import { createLeafletMap, type LeafletMap } from './leaflet-map';

interface LeafletViewProps extends SurfaceEvents {
  readonly scene: MapScene;
  readonly tileImage: TileStore['tileImage'];
  /** Changes when there may be better tiles than those shown. */
  readonly tileRevision: number;
  /** For the web view that holds it on Android. */
  readonly dom?: DOMProps;
}

/** Draws a scene in the page, or in a web view on a phone. Expo needs it as the default export. */
export default function LeafletView(props: LeafletViewProps): ReactElement {
  const { scene, tileRevision } = props;
  const container = useRef<HTMLDivElement>(null);
  const leaflet = useRef<LeafletMap>(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    const created = createLeafletMap(
      container.current!,
      latest().scene,
      (tile) => latest().tileImage(tile),
      {
        onCameraChange: (camera) => latest().onCameraChange(camera),
        onGroundPress: (point) => latest().onGroundPress(point),
        onPinPress: (id) => latest().onPinPress(id),
      }
    );
    leaflet.current = created;
    return created.remove;
  }, []);

  useEffect(() => leaflet.current?.draw(scene), [scene]);
  useEffect(() => leaflet.current?.sharpenTiles(), [tileRevision]);

  const { sunken, surface, text } = THEMES[scene.scheme];
  const colors = { '--map-blank': sunken, '--map-surface': surface, '--map-text': text };
  // Leaflet owns the inner element's classes and style, so the scheme goes on a frame around it.
  return (
    <div className={`map-frame ${scene.scheme}`} style={colors as CSSProperties}>
      <div aria-label={scene.label} lang={scene.language} ref={container} role="region" />
    </div>
  );
}
