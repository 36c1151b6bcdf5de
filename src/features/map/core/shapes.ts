import type { Position } from 'geojson';

import { THEMES } from '@/constants/theme';

import type { MapLine, MapScene } from './scene';

/** A filled outline, in the terms that both map libraries draw in. */
export interface Shape {
  readonly id: string;
  /** The outer ring, then its holes. */
  readonly rings: readonly (readonly Position[])[];
  readonly fill: string;
  readonly stroke: string;
  readonly strokeWidth: number;
}

/** Far enough that the veil's own edge is never seen. */
const VEIL_REACH_DEG = 8;
export const DASH_PATTERN = [8, 8];

export function lineWidth(line: MapLine): number {
  return line.dashed ? 4 : 6;
}

/** Takes a `#RRGGBB` colour. */
export function translucent(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function ringAround([west, south, east, north]: MapScene['bbox']): Position[] {
  const [left, right] = [west - VEIL_REACH_DEG, east + VEIL_REACH_DEG];
  const [bottom, top] = [south - VEIL_REACH_DEG, north + VEIL_REACH_DEG];
  return [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ];
}

/** The veil with the city cut out of it, then the outlined areas. */
export function shapesOf({
  scheme,
  boundary,
  bbox,
  areas,
}: Pick<MapScene, 'scheme' | 'boundary' | 'bbox' | 'areas'>): Shape[] {
  const theme = THEMES[scheme];
  const parts = boundary.polygon.coordinates;
  const outside = [ringAround(bbox), ...parts.map((rings) => rings[0])];
  const enclaves = parts.flatMap((rings) => rings.slice(1)).map((ring) => [ring]);
  const veil = [outside, ...enclaves].map((rings, part) => ({
    id: `veil ${boundary.id} ${part}`,
    rings,
    fill: translucent(theme.ground, 0.7),
    stroke: theme.muted,
    strokeWidth: 2,
  }));
  const outlines = areas.flatMap(({ id, polygon }) =>
    polygon.coordinates.map((rings, part) => ({
      id: `area ${boundary.id} ${id} ${part}`,
      rings,
      fill: translucent(theme.action, 0.07),
      stroke: theme.action,
      strokeWidth: 2,
    }))
  );
  return [...veil, ...outlines];
}

export function haloPaint(scheme: MapScene['scheme']): Omit<Shape, 'id' | 'rings'> {
  const { action } = THEMES[scheme];
  return { fill: translucent(action, 0.14), stroke: action, strokeWidth: 1 };
}
