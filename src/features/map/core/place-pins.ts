import { pointOf } from '@modules/city/geometry';
import { kindOf } from '@modules/city/kind-of';
import type { Place } from '@modules/city/model';
import type { TFunction } from 'i18next';

import type { Names } from '@/i18n/names';

import { worldSize } from './camera';
import type { Cluster } from './clusters';
import { pointsOf } from './place-points';
import type { MapPin } from './scene';

/** A marker, with the places that a tap on it leads to. */
export interface PlacePin {
  readonly pin: MapPin;
  readonly places: readonly Place[];
}

/** The most icons on a cluster: of hospitals, police and fire, and of other kinds. */
export const MOST_ICONS = { urgent: 3, quiet: 2 };
/** One pharmacy counts for six hotels when a cluster's icons are chosen. */
const WEIGHT_BY_RANK = [1, 6, 3, 1];
/** In screen points. */
const CROWDED_WITHIN = 30;

/** The kinds that best say what a cluster holds, the weightiest first. */
function kindsByWeight(places: readonly Place[]): string[] {
  const counts: Record<string, number> = Object.create(null);
  for (const { subtype } of places) counts[subtype] = (counts[subtype] ?? 0) + 1;
  const weight = (kind: string): number => counts[kind] * WEIGHT_BY_RANK[kindOf(kind).rank];
  return Object.keys(counts).sort((a, b) => weight(b) - weight(a));
}

interface PinWords {
  readonly t: TFunction<'map'>;
  readonly names: Pick<Names, 'place' | 'kind'>;
}

function placePin(
  place: Place,
  type: 'place' | 'crowded' | 'selected',
  { names }: PinWords
): PlacePin {
  const label = [...new Set([names.place(place), names.kind(place.subtype)])].join(', ');
  return {
    pin: { id: place.id, point: pointOf(place), look: { type, kind: place.subtype }, label },
    places: [place],
  };
}

function clusterPin(places: readonly Place[], { t, names }: PinWords): PlacePin {
  const count = places.length;
  const allKinds = kindsByWeight(places);
  const kinds = allKinds.slice(0, MOST_ICONS[kindOf(allKinds[0]).rank === 0 ? 'urgent' : 'quiet']);
  return {
    pin: {
      id: `cluster ${places[0].id}`,
      point: pointOf(places[0]),
      look: { type: 'cluster', kinds, count },
      label: t(allKinds.length > kinds.length ? 'clusterWithOthers' : 'cluster', {
        count,
        kinds: kinds.map(names.kind).join(', '),
      }),
    },
    places,
  };
}

interface PinSources {
  readonly places: readonly Place[];
  readonly clusters: readonly Cluster[];
  readonly zoom: number;
  readonly selected: Place | undefined;
}

export function placePins(
  { places, clusters, zoom, selected }: PinSources,
  words: PinWords
): PlacePin[] {
  const { xs, ys } = pointsOf(places);
  const singles = clusters.filter((cluster) => cluster.length === 1).flat();
  const room = CROWDED_WITHIN / worldSize(zoom);
  const isCrowded = (place: number): boolean =>
    singles.some(
      (other) => other !== place && Math.hypot(xs[other] - xs[place], ys[other] - ys[place]) < room
    );

  const pins = clusters.map((cluster) => {
    const members = cluster.map((index) => places[index]);
    if (members.length > 1) return clusterPin(members, words);
    return placePin(members[0], isCrowded(cluster[0]) ? 'crowded' : 'place', words);
  });
  if (!selected) return pins;
  return [
    ...pins.filter(({ pin }) => pin.id !== selected.id),
    placePin(selected, 'selected', words),
  ];
}
