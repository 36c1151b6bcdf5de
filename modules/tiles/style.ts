import { MIN_TILE_ZOOM } from '../city/tile-grid';
import type { Layer } from './layers';

/** Pale, so that markers and the route stand out. Names are above 4.5:1 on their halo. */
export const COLORS = {
  ground: '#E8EDF0',
  wood: '#DAE7DC',
  park: '#CFE4D1',
  sand: '#EEEBDF',
  water: '#B5D5EA',
  building: '#D8DFE5',
  casing: '#C5D0D8',
  path: '#AEBCC6',
  road: '#FFFFFF',
  highway: '#FFFAE6',
  highwayCasing: '#DDCFA6',
  halo: '#F6F8F9',
  name: '#4A5F6D',
  strongName: '#2B3E4B',
  waterName: '#2F6690',
} as const;

export type Color = keyof typeof COLORS;

/** Points at each zoom from 10 to 16. Zero hides the layer. */
type ByZoom = readonly [number, number, number, number, number, number, number];

export function atZoom(values: ByZoom, z: number): number {
  return values[z - MIN_TILE_ZOOM];
}

export interface AreaStyle {
  readonly layer: Layer;
  readonly color: Color;
  readonly minZoom: number;
}

export interface LineStyle {
  readonly layer: Layer;
  readonly color: Color;
  readonly widths: ByZoom;
  readonly dash?: number[];
}

/** In drawing order, under the roads. */
export const TERRAIN: readonly (AreaStyle | LineStyle)[] = [
  { layer: 'wood', color: 'wood', minZoom: 10 },
  { layer: 'airfield', color: 'building', minZoom: 11 },
  { layer: 'park', color: 'park', minZoom: 12 },
  { layer: 'sand', color: 'sand', minZoom: 12 },
  { layer: 'stream', color: 'water', widths: [0, 0, 0.5, 0.75, 1, 1.5, 2] },
  { layer: 'river', color: 'water', widths: [0.75, 1, 1.5, 2, 3, 4, 6] },
  { layer: 'water', color: 'water', minZoom: 10 },
  { layer: 'pierArea', color: 'ground', minZoom: 13 },
  { layer: 'pier', color: 'ground', widths: [0, 0, 0, 0, 0.75, 1.5, 2.5] },
  { layer: 'runway', color: 'casing', widths: [0, 1.5, 2.5, 4, 6, 11, 20] },
  { layer: 'building', color: 'building', minZoom: 15 },
  { layer: 'railway', color: 'path', widths: [0, 0, 0.75, 1, 1.25, 1.5, 2], dash: [8, 3] },
  { layer: 'path', color: 'path', widths: [0, 0, 0, 0, 0, 0.75, 1], dash: [3, 2] },
];

/** The least first. */
export const ROADS: readonly (LineStyle & { readonly casing: Color })[] = [
  { layer: 'lane', color: 'road', casing: 'casing', widths: [0, 0, 0, 0.6, 1, 1.75, 3] },
  { layer: 'street', color: 'road', casing: 'casing', widths: [0, 0.4, 0.6, 1, 1.75, 3, 5.5] },
  { layer: 'throughRoad', color: 'road', casing: 'casing', widths: [0.6, 1, 1.5, 2, 3.5, 5.5, 8] },
  { layer: 'mainRoad', color: 'road', casing: 'casing', widths: [1, 1.5, 2, 3, 4.5, 7, 10] },
  { layer: 'highway', color: 'highway', casing: 'highwayCasing', widths: [2, 2, 3, 4, 6, 9, 12] },
];

/** On a thinner road a casing would be most of what shows. */
export const MIN_CASED_WIDTH = 2;
export const CASING_WIDTH = 0.6;
export const HALO_WIDTH = 1.5;

export interface LabelStyle {
  readonly layer: Layer;
  readonly placement: 'point' | 'area' | 'line';
  readonly color: Color;
  readonly sizes: ByZoom;
  readonly strong?: boolean;
}

/** Where two names would touch, the earlier one shows. */
export const LABELS: readonly LabelStyle[] = [
  {
    layer: 'town',
    placement: 'point',
    color: 'strongName',
    sizes: [14, 15, 16, 17, 0, 0, 0],
    strong: true,
  },
  { layer: 'water', placement: 'area', color: 'waterName', sizes: [0, 11, 12, 12, 13, 14, 14] },
  {
    layer: 'district',
    placement: 'point',
    color: 'name',
    sizes: [0, 11, 12, 12, 13, 14, 14],
    strong: true,
  },
  { layer: 'highway', placement: 'line', color: 'name', sizes: [0, 0, 0, 11, 11, 12, 12] },
  {
    layer: 'locality',
    placement: 'point',
    color: 'name',
    sizes: [0, 0, 0, 11, 12, 12, 13],
    strong: true,
  },
  { layer: 'mainRoad', placement: 'line', color: 'name', sizes: [0, 0, 0, 0, 11, 11, 12] },
  { layer: 'river', placement: 'line', color: 'waterName', sizes: [0, 0, 0, 11, 11, 12, 12] },
  { layer: 'throughRoad', placement: 'line', color: 'name', sizes: [0, 0, 0, 0, 11, 11, 12] },
  { layer: 'airfield', placement: 'area', color: 'name', sizes: [0, 0, 0, 11, 11, 12, 12] },
  { layer: 'street', placement: 'line', color: 'name', sizes: [0, 0, 0, 0, 0, 11, 11] },
  { layer: 'peak', placement: 'point', color: 'name', sizes: [0, 0, 0, 11, 11, 11, 12] },
  { layer: 'lane', placement: 'line', color: 'name', sizes: [0, 0, 0, 0, 0, 0, 11] },
  { layer: 'stream', placement: 'line', color: 'waterName', sizes: [0, 0, 0, 0, 0, 11, 11] },
];
