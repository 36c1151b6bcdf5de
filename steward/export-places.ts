import { pointOf } from '@modules/city/geometry';
import type { CityData, Place } from '@modules/city/model';

import { writeCsv } from './csv';

type ExportedPlace = Place & { readonly wardNumber: number | null };

function exportedPlaces({ places, wards }: CityData): ExportedPlace[] {
  const numbers = new Map<string | null, number | null>(
    wards.map((ward) => [ward.id, ward.number])
  );
  return places.map((place) => ({ ...place, wardNumber: numbers.get(place.wardId) ?? null }));
}

/** One feature a line, so that two exports can be compared with `diff`. */
export function placesAsGeojson(city: CityData): string {
  const features = exportedPlaces(city).map((place) =>
    JSON.stringify({
      type: 'Feature',
      id: place.id,
      geometry: { type: 'Point', coordinates: pointOf(place) },
      properties: place,
    })
  );
  return `{"type":"FeatureCollection","features":[\n${features.join(',\n')}\n]}\n`;
}

export function placesAsCsv(city: CityData): string {
  const places = exportedPlaces(city);
  const rows = places.map((place) =>
    Object.values(place).map((value) =>
      typeof value === 'object' && value !== null ? value.join('; ') : value
    )
  );
  return writeCsv([Object.keys(places[0]), ...rows]);
}
