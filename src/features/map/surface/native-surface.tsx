import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_PIXELS } from '@modules/city/tile-grid';
import { Fragment, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMap, { UrlTile } from 'react-native-maps';

import { TILE_URL } from '@/constants/config';
import { MOTION_MS } from '@/constants/theme';
import { useTiles } from '@/features/offline-map/hooks/use-tiles';

import { bboxOfView, MAX_ZOOM, overlapOf } from '../core/camera';
import { isPressable } from '../core/pin-art';
import type { SurfaceProps } from '../core/scene';
import { NativeCaption, NativePin } from './native-markers';
import { NativeOverlays } from './native-overlays';
import { cameraOf, regionOf } from './native-region';

/** On iOS the library counts zooms in 512-point tiles. */
const ZOOM_SHIFT = Platform.OS === 'ios' ? -1 : 0;

/** Draws a scene with react-native-maps. The vendor's own map stays hidden. */
export function NativeSurface({
  scene,
  view,
  onCameraChange,
  onPinPress,
  onGroundPress,
}: SurfaceProps): ReactElement {
  const map = useRef<NativeMap>(null);
  const [initialRegion] = useState(() => regionOf(view));
  const [ready, setReady] = useState(false);

  const { saveView, revision, folderUri } = useTiles();
  useEffect(() => {
    void saveView(overlapOf(bboxOfView(view), scene.bbox), view.zoom);
  }, [saveView, view, scene.bbox, revision]);

  const move = useEffectEvent(() => {
    const { camera } = scene;
    map.current?.animateToRegion(
      regionOf({ ...view, ...camera }),
      camera.animated ? MOTION_MS.calm : 0
    );
  });
  // Android drops a move that comes before the map is ready.
  useEffect(() => {
    if (ready) move();
  }, [ready, scene.camera.serial]);

  return (
    <NativeMap
      accessibilityLabel={scene.label}
      initialRegion={initialRegion}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      maxZoomLevel={MAX_ZOOM + ZOOM_SHIFT}
      minZoomLevel={MIN_TILE_ZOOM + ZOOM_SHIFT}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onGroundPress([coordinate.longitude, coordinate.latitude]);
      }}
      onRegionChangeComplete={(region) => {
        // Until it is laid out, the map reports a region of no size.
        if (ready && region.longitudeDelta > 0) onCameraChange(cameraOf(region, view.width));
      }}
      pitchEnabled={false}
      ref={map}
      rotateEnabled={false}
      showsCompass={false}
      style={StyleSheet.absoluteFill}
      toolbarEnabled={false}
    >
      {/* A new layer reads the folder again. iOS stacks overlays as they come, so they follow it. */}
      <Fragment key={`${revision} ${scene.scheme}`}>
        <UrlTile
          maximumNativeZ={MAX_TILE_ZOOM}
          // The tile store does the fetching: the library on iOS would keep an error page as a tile.
          offlineMode
          shouldReplaceMapContent
          tileCachePath={folderUri}
          tileSize={TILE_PIXELS}
          urlTemplate={TILE_URL}
          zIndex={-1}
        />
        <NativeOverlays scene={scene} />
      </Fragment>
      {scene.pins.map((pin) => (
        <NativePin
          key={pin.id}
          language={scene.language}
          onPress={() => (isPressable(pin.look) ? onPinPress(pin.id) : onGroundPress(pin.point))}
          pin={pin}
        />
      ))}
      {scene.captions.map((caption) => (
        <NativeCaption caption={caption} key={`${caption.id} ${caption.text} ${scene.scheme}`} />
      ))}
    </NativeMap>
  );
}
