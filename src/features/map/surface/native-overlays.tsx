import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polygon, Polyline } from 'react-native-maps';

import { THEMES } from '@/constants/theme';

import type { MapScene } from '../core/scene';
import {
  DASH_PATTERN,
  haloPaint,
  lineWidth,
  ringAround,
  shapesOf,
  translucent,
} from '../core/shapes';
import { coordinateOf } from './native-region';

interface NativeOverlaysProps {
  readonly scene: MapScene;
}

/** Tiles cannot be recoloured here, so the dark scheme lays a shade over them. */
const SHADE = translucent(THEMES.dark.ground, 0.62);
// Android takes dashes in pixels, and makes dots of them unless the line's ends are square.
const DASHES = DASH_PATTERN.map(
  (length) => length * (Platform.OS === 'android' ? PixelRatio.get() : 1)
);

export function NativeOverlays({ scene }: NativeOverlaysProps): ReactElement {
  const { scheme, boundary, bbox, areas, halo, lines } = scene;
  const { fill, stroke, strokeWidth } = haloPaint(scheme);
  return (
    <>
      {scheme === 'dark' && (
        <Polygon
          coordinates={ringAround(bbox).map(coordinateOf)}
          fillColor={SHADE}
          strokeColor={SHADE}
        />
      )}
      {shapesOf({ scheme, boundary, bbox, areas }).map((shape) => (
        <Polygon
          coordinates={shape.rings[0].map(coordinateOf)}
          fillColor={shape.fill}
          holes={shape.rings.slice(1).map((ring) => ring.map(coordinateOf))}
          key={shape.id}
          strokeColor={shape.stroke}
          strokeWidth={shape.strokeWidth}
          tappable={false}
        />
      ))}
      {halo && (
        <Circle
          center={coordinateOf(halo.point)}
          fillColor={fill}
          radius={halo.radiusM}
          strokeColor={stroke}
          strokeWidth={strokeWidth}
        />
      )}
      {lines.map((line) => (
        <Polyline
          coordinates={line.points.map(coordinateOf)}
          // Android keeps a line's dashes when the pattern is taken away.
          key={`${line.id} ${line.dashed}`}
          lineCap={line.dashed ? 'butt' : 'round'}
          lineDashPattern={line.dashed ? DASHES : undefined}
          strokeColor={THEMES[scheme].action}
          strokeWidth={lineWidth(line)}
          zIndex={1}
        />
      ))}
    </>
  );
}
