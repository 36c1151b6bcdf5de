import { basename } from 'node:path';

import type { MapFeature, StreetNetwork } from '@modules/city/extract';
import { inBBox, pointOf } from '@modules/city/geometry';
import type { CityData, DatasetMeta } from '@modules/city/model';
import type { CityProfile } from '@modules/city/profile';
import { isMapFeature } from '@modules/tiles/layers';

import { openSources } from '../sources/open-sources';
import { extractCity } from './extract-city';
import { findBounds } from './find-bounds';
import { readLocalities } from './localities';
import { readPlace } from './read-place';
import { readStreetNetwork } from './street-network';
import { findOpenWards, readWards } from './wards';

/** The city as its sources have it: with no corrections, and no place in a ward yet. */
export interface ImportedCity extends Omit<CityData, 'meta' | 'profile'> {
  readonly sources: DatasetMeta['sources'];
  readonly streets: StreetNetwork;
  readonly mapFeatures: readonly MapFeature[];
  /** What the sources lack, in words for the report. */
  readonly gaps: readonly string[];
}

export async function importCity(
  sourcesDir: string,
  profile: CityProfile,
  version: string
): Promise<ImportedCity> {
  const sources = await openSources(sourcesDir, profile.boundaryId);
  const bounds = await findBounds(sources, profile);
  const features = await extractCity(sources, bounds, profile);
  const localities = readLocalities(features, bounds.bbox, profile.languages);
  const wards = readWards(features, bounds, localities, profile);

  const found = features.flatMap((feature) => {
    const place = readPlace(feature, profile, version);
    return place && inBBox(pointOf(place), bounds.bbox) ? { place, source: feature.source } : [];
  });
  if (found.length === 0) {
    throw new Error(`The files in ${sourcesDir} hold no places inside ${profile.name.en}.`);
  }

  const streets = readStreetNetwork(features);
  const gaps = [
    ...(streets.ways.length === 0 ? ['There are no streets, so there will be no routes.'] : []),
    ...findOpenWards(features, bounds, wards, profile).map(
      (ward) => `The outline of ${ward} has a gap, so the ward is left out.`
    ),
    ...sources
      .filter((source) => !source.ownDate)
      .map(
        ({ path }) => `${basename(path)} has no timestamp, so its file date is shown as its age.`
      ),
  ];

  return {
    bounds,
    wards,
    localities,
    places: found.map(({ place }) => place).sort((a, b) => (a.id < b.id ? -1 : 1)),
    sources: sources.map((source) => ({
      file: basename(source.path),
      date: source.date.toISOString().slice(0, 'YYYY-MM-DD'.length),
      placeCount: found.filter((entry) => entry.source === source).length,
    })),
    streets,
    mapFeatures: features.flatMap(({ tags, shapes }) =>
      isMapFeature(tags) ? shapes.map((geometry) => ({ tags, geometry })) : []
    ),
    gaps,
  };
}
