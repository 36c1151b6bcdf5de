import { bboxOf, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@modules/city/geometry';
import type { BBox, CityBounds, Tags } from '@modules/city/model';
import type { CityProfile } from '@modules/city/profile';
import { isStreet, isStreetNode } from '@modules/routing/build-graph';
import { isMapFeature } from '@modules/tiles/layers';

import { pointsOf } from '../sources/shapes';
import {
  type DatedFeature,
  type DatedSource,
  isBoundary,
  type SourceFeature,
} from '../sources/source';
import { isLocality } from './localities';
import { matchKind } from './match-kind';
import { isWard } from './wards';

/** Streets are kept this far beyond the city's box, since the best route may leave the city. */
const MARGIN_M = 3000;

function withMargin([west, south, east, north]: BBox): BBox {
  const lat = MARGIN_M / METRES_PER_DEGREE;
  const lon = lat / Math.cos(south * RADIANS_PER_DEGREE);
  return [west - lon, south - lat, east + lon, north + lat];
}

function touches({ shapes }: SourceFeature, area: BBox): boolean {
  return shapes.some((shape) => {
    const [west, south, east, north] = bboxOf(pointsOf(shape));
    return west <= area[2] && east >= area[0] && south <= area[3] && north >= area[1];
  });
}

function wants(tags: Tags): boolean {
  return [isMapFeature, isStreet, isStreetNode, isBoundary, isLocality, matchKind].some((test) =>
    test(tags)
  );
}

/** Everything of use in and around the city, each object as the newest file has it. */
export async function extractCity(
  sources: readonly DatedSource[],
  bounds: CityBounds,
  profile: CityProfile
): Promise<DatedFeature[]> {
  const area = withMargin(bounds.bbox);
  const features = new Map<string, DatedFeature>();
  for (const source of sources) {
    await source.readFeatures({
      area,
      wants,
      needsId: (tags) => isWard(tags, profile) || matchKind(tags) !== undefined,
      onFeature(feature) {
        const isKept = feature.restriction || (touches(feature, area) && wants(feature.tags));
        if (isKept) features.set(feature.id, Object.assign(feature, { source }));
        else features.delete(feature.id);
      },
    });
  }
  return [...features.values()];
}
