import { createWardFinder, haversineM, pointOf } from '@modules/city/geometry';
import type { Locality, Named, Ward } from '@modules/city/model';
import { readNames } from '@modules/city/names';

import type { SourceFeature } from '../sources/source';

const MAX_STREETS = 3;
/** A metre of main road makes a ward known more than a metre of lane does. */
const ROAD_WEIGHTS: Readonly<Record<string, number>> = {
  trunk: 4,
  primary: 4,
  secondary: 3,
  tertiary: 2,
};

type Area = Pick<Ward, 'name' | 'polygon'>;

function mainStreets(
  ward: Area,
  streets: readonly SourceFeature[],
  languages: readonly string[]
): Named[] {
  const isInside = createWardFinder([ward]);
  const totals = new Map<string, { names: Named; weight: number }>();
  for (const { tags, shapes } of streets) {
    for (const { type, coordinates: line } of shapes) {
      if (type !== 'LineString') continue;
      for (let i = 1; i < line.length; i++) {
        if (!isInside(line[i])) continue;
        const names = readNames(tags, languages);
        const total = totals.get(names.name.toLowerCase()) ?? { names, weight: 0 };
        total.weight += haversineM(line[i - 1], line[i]) * (ROAD_WEIGHTS[tags.highway] ?? 1);
        if (names.name) totals.set(names.name.toLowerCase(), total);
      }
    }
  }
  return [...totals.values()]
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_STREETS)
    .map((total) => total.names);
}

/** For each ward, the localities inside it, or its main streets where it has none. */
export function wardSubtitles(
  wards: readonly Area[],
  localities: readonly Locality[],
  features: readonly SourceFeature[],
  languages: readonly string[]
): Named[][] {
  const findWard = createWardFinder(wards);
  const owners = localities.map((locality) => findWard(pointOf(locality)));
  const streets = features.filter(({ tags }) => tags.highway && tags.name);
  return wards.map((ward) => {
    const seen = new Set([ward.name.toLowerCase()]);
    const inside = localities
      .filter((_, i) => owners[i] === ward)
      .filter(({ name }) => !seen.has(name.toLowerCase()) && seen.add(name.toLowerCase()))
      .map(({ name, localName }) => ({ name, localName }));
    return inside.length > 0 ? inside : mainStreets(ward, streets, languages);
  });
}
