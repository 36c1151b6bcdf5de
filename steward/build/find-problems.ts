import { haversineM, METRES_PER_DEGREE, pointOf } from '@modules/city/geometry';
import { readHours } from '@modules/city/hours';
import { kindOf } from '@modules/city/kind-of';
import type { Place } from '@modules/city/model';
import { isEmergencyRoom } from '@modules/city/services';

import { placeLabel } from './wording';

/** One kind of thing that needs a person, with a line for each case. */
export interface Problem {
  readonly title: string;
  readonly lines: readonly string[];
}

const DUPLICATE_WITHIN_M = 50;

function identityOf(place: Place): string {
  return `${place.subtype} ${place.name.toLowerCase().replace(/[\s\p{P}]/gu, '')}`;
}

/** Places of one kind and name that stand close together, such as a building and its entrance. */
function findTwins(places: readonly Place[]): Map<Place, Place> {
  const named = places.filter((place) => place.name).sort((a, b) => a.lat - b.lat);
  const identities = named.map(identityOf);
  const twins = new Map<Place, Place>();
  named.forEach((place, i) => {
    const maxLat = place.lat + DUPLICATE_WITHIN_M / METRES_PER_DEGREE;
    for (let j = i + 1; j < named.length && named[j].lat <= maxLat; j++) {
      if (identities[j] !== identities[i]) continue;
      if (haversineM(pointOf(place), pointOf(named[j])) > DUPLICATE_WITHIN_M) continue;
      twins.set(place, named[j]);
      break;
    }
  });
  return twins;
}

/** Critical places come first in each list, since a short report shows only the top. */
export function findProblems(places: readonly Place[]): Problem[] {
  const ranked = places.toSorted((a, b) => kindOf(a.subtype).rank - kindOf(b.subtype).rank);
  const twins = findTwins(places);
  const problem = (title: string, detailOf: (place: Place) => unknown): Problem => ({
    title,
    lines: ranked.flatMap((place) => {
      const detail = detailOf(place);
      return detail ? `${placeLabel(place)}: ${detail}` : [];
    }),
  });
  const badPhones = (place: Place): string => place.unreadablePhones.join(', ');

  return [
    problem(
      'Emergency rooms with no usable number',
      (place) =>
        isEmergencyRoom(place) && !place.phones.length && (badPhones(place) || 'none given')
    ),
    problem('Unreadable phones', badPhones),
    problem('Unreadable hours', ({ openingHours: text }) => text && !readHours(text) && text),
    problem('Likely duplicates', (place) => twins.has(place) && `also ${twins.get(place)?.id}`),
  ];
}
