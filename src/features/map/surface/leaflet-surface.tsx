'use dom';

import 'leaflet/dist/leaflet.css';
import './leaflet-surface.css';

import type { DOMProps } from 'expo/dom';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import { THEMES } from '@/constants/theme';

import type { MapScene, SurfaceEvents } from '../core/scene';
import { createLeafletMap, type LeafletMap } from './leaflet-map';

interface LeafletSurfaceProps extends SurfaceEvents {
  readonly scene: MapScene;
  /** For the web view that holds it on Android. */
  readonly dom?: DOMProps;
}

/** Draws a scene in the page, or in a web view on a phone. Expo needs it as the default export. */
export default function LeafletSurface(props: LeafletSurfaceProps): ReactElement {
  const { scene } = props;
  const container = useRef<HTMLDivElement>(null);
  const leaflet = useRef<LeafletMap>(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    const created = createLeafletMap(container.current!, latest().scene.camera, {
      onCameraChange: (camera) => latest().onCameraChange(camera),
      onGroundPress: (point) => latest().onGroundPress(point),
      onPinPress: (id) => latest().onPinPress(id),
    });
    leaflet.current = created;
    return created.remove;
  }, []);

  useEffect(() => leaflet.current?.draw(scene), [scene]);

  const { sunken, surface, text } = THEMES[scene.scheme];
  const colors = { '--map-blank': sunken, '--map-surface': surface, '--map-text': text };
  // Leaflet owns the inner element's classes and style, so the scheme goes on a frame around it.
  return (
    <div className={`map-frame ${scene.scheme}`} style={colors as CSSProperties}>
      <div aria-label={scene.label} lang={scene.language} ref={container} role="region" />
    </div>
  );
}
