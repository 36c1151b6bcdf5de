import type { DOMProps } from 'expo/dom';
import type { ReactElement } from 'react';

import { useTiles } from '@/features/offline-map/hooks/use-tiles';

import type { SurfaceProps } from '../core/scene';
import LeafletView from './leaflet-view';

const WEB_VIEW: DOMProps = { scrollEnabled: false, style: { flex: 1 } };

/** Hands the app's tiles to Leaflet, which in a web view has no way to them of its own. */
export function LeafletSurface({
  scene,
  onCameraChange,
  onPinPress,
  onGroundPress,
}: SurfaceProps): ReactElement {
  const { tileImage, revision } = useTiles();
  return (
    <LeafletView
      dom={WEB_VIEW}
      onCameraChange={onCameraChange}
      onGroundPress={onGroundPress}
      onPinPress={onPinPress}
      scene={scene}
      tileImage={tileImage}
      tileRevision={revision}
    />
  );
}
