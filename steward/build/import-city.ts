import type { StreetNetwork } from '@modules/city/extract';
import { createWardFinder, inBBox, pointOf } from '@modules/city/geometry';
import type {
  BBox,
  CityBounds,
  DatasetMeta,
  Locality,
  Place,
  Tags,
  Ward,
} from '@modules/city/model';
import type { CityProfile } from '@modules/city/profile';
import { isMapFeature } from '@modules/tiles/layers';

import { openSources } from '../sources/open-sources';
import { isAdministrative, type SourceFeature } from '../sources/source';
import { readCityBounds } from './city-bounds';
import { kindFor } from './kind-for';
import { isLocality, readLocalities, readMainStreets } from './localities';
import { readPlace } from './read-place';
import { readWards } from './wards';

export interface ImportedCity {
  readonly bounds: CityBounds;
  readonly wards: readonly Ward[];
  readonly localities: readonly Locality[];
  /** With no ward yet. */
  readonly places: readonly Place[];
  readonly streets: StreetNetwork;
  readonly mapFeatures: readonly SourceFeature[];
  readonly sources: DatasetMeta['sources'];
}

/** About 3 km. The best way between two points in a city may leave it. */
const MARGIN_DEG = 0.03;
/** Countries and provinces have long borders, and are never a city's wards. */
const LARGEST_WARD_LEVEL = 6;

function isWanted(tags: Tags): boolean {
  if (isAdministrative(tags) && Number(tags.admin_level) >= LARGEST_WARD_LEVEL) return true;
  return isMapFeature(tags) || isLocality(tags) || kindFor(tags) !== undefined;
}

export function assignWards(places: readonly Place[], wards: readonly Ward[]): Place[] {
  const wardAt = createWardFinder(wards);
  return places.map((place) => ({ ...place, wardId: wardAt(pointOf(place))?.id ?? null }));
}

/** Cuts the city out of its sources. Where two hold the same object, the newer one's stands. */
export async function importCity(
  sourcesDir: string,
  profile: CityProfile,
  version: string
): Promise<ImportedCity> {
  const sources = await openSources(sourcesDir);
  const bounds = await readCityBounds(sources, profile);
  const [west, south, east, north] = bounds.bbox;
  const box: BBox = [west - MARGIN_DEG, south - MARGIN_DEG, east + MARGIN_DEG, north + MARGIN_DEG];

  const newest = new Map<string, SourceFeature>();
  const placesById = new Map<string, { readonly place: Place; readonly file: string }>();
  let streets: StreetNetwork = { ways: [], nodeTags: new Map(), restrictions: [] };
  for (const source of sources) {
    console.error(`Reading ${source.file}`);
    const content = await source.readWithin(box, isWanted);
    for (const feature of content.features) {
      newest.set(feature.id, feature);
      const place = readPlace(feature, profile, version);
      if (place && inBBox(pointOf(place), bounds.bbox))
        placesById.set(place.id, { place, file: source.file });
      else placesById.delete(feature.id);
    }
    // Streets from two files would not join up, so they all come from the one that has the most.
    if (content.streets.ways.length >= streets.ways.length) streets = content.streets;
  }

  const features = [...newest.values()];
  const found = [...placesById.values()];
  const localities = readLocalities(features, profile.languages).filter((locality) =>
    inBBox(pointOf(locality), bounds.bbox)
  );
  const mainStreets = readMainStreets(streets.ways, profile.languages);
  return {
    bounds,
    wards: readWards(features, bounds, profile, { localities, mainStreets }),
    localities,
    places: found.map(({ place }) => place).sort((a, b) => (a.id < b.id ? -1 : 1)),
    streets,
    mapFeatures: features.filter(({ tags }) => isMapFeature(tags)),
    sources: sources.map(({ file, date }) => ({
      file,
      date: date.toISOString().slice(0, 10),
      placeCount: found.filter((entry) => entry.file === file).length,
    })),
  };
}
