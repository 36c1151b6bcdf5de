import { pointOf } from '@modules/city/geometry';
import { kindOf } from '@modules/city/kind-of';
import type { Place } from '@modules/city/model';
import type { TFunction } from 'i18next';

import type { Names } from '@/i18n/names';

import type { Cluster } from './clusters';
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

function placePin(place: Place, type: 'place' | 'selected', { names }: PinWords): PlacePin {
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
  /** Each gets a marker of its own, whatever the filter and the zoom. */
  readonly featured: readonly Place[];
  readonly selected: Place | undefined;
}

export function placePins(
  { places, clusters, featured, selected }: PinSources,
  words: PinWords
): PlacePin[] {
  const pins = clusters.map((cluster) => {
    const members = cluster.map((index) => places[index]);
    return members.length > 1 ? clusterPin(members, words) : placePin(members[0], 'place', words);
  });
  for (const place of featured) pins.push(placePin(place, 'place', words));
  if (selected) pins.push(placePin(selected, 'selected', words));
  return [...new Map(pins.map((entry) => [entry.pin.id, entry])).values()];
}
