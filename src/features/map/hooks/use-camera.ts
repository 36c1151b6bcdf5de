import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { useReducedMotion } from '@/components/motion';
import { useCity } from '@/hooks/use-city';

import {
  cameraFor,
  cornersOf,
  type MapFocus,
  type MapInsets,
  MIN_ZOOM,
  sameCamera,
} from '../core/camera';
import type { Camera, CameraMove, MapView, Size } from '../core/scene';

/** What `CityMap` needs to aim itself. `view` is what it shows, or is on its way to show. */
export interface MapCamera {
  readonly view: MapView;
  readonly move: CameraMove;
  readonly insets: MapInsets;
  readonly onLayout: (event: LayoutChangeEvent) => void;
  readonly onCameraChange: (camera: Camera) => void;
}

interface Aim {
  readonly focus: MapFocus;
  readonly size: Size;
  readonly insetsKey: string;
  readonly move: CameraMove;
}

/**
 * Each new `focus` object moves the map, so hold it in state. Until the user moves the map
 * themselves, the focus stays in sight as panels and the window change size. A first focus with no
 * points shows the whole city.
 */
export function useCamera(focus: MapFocus, insets: MapInsets): MapCamera {
  const { bbox } = useCity().bounds;
  const window = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const insetsKey = `${insets.top} ${insets.bottom} ${insets.left}`;

  const [size, setSize] = useState<Size>({ width: window.width, height: window.height });
  const [camera, setCamera] = useState(() =>
    cameraFor(
      focus.points.length > 0 ? { ...focus, gentle: false } : { points: cornersOf(bbox) },
      { ...size, center: [0, 0], zoom: MIN_ZOOM },
      insets
    )
  );
  const [aim, setAim] = useState<Aim>({
    focus,
    size,
    insetsKey,
    move: { ...camera, serial: 0, animated: false },
  });

  const view = { ...camera, ...size };
  if (aim.focus !== focus || aim.size !== size || aim.insetsKey !== insetsKey) {
    const following = (aim.focus !== focus && !focus.unasked) || sameCamera(camera, aim.move);
    const next = following ? cameraFor(focus, view, insets) : camera;
    const resized = aim.size !== size;
    // After an animation to where it already is, react-native-maps on iOS misses the next pan.
    const serial = aim.move.serial + (resized || !sameCamera(camera, next) ? 1 : 0);
    const move = following ? { ...next, serial, animated: !reducedMotion && !resized } : aim.move;
    setAim({ focus, size, insetsKey, move });
    setCamera(next);
  }

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const { width, height } = layout;
    // A hidden tab measures as nothing.
    if (width * height > 0 && (width !== size.width || height !== size.height))
      setSize({ width, height });
  };

  return { view, move: aim.move, insets, onLayout, onCameraChange: setCamera };
}
