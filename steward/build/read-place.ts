import { readVerifiedDate } from '@modules/city/dates';
import type { OperatorType, Place, Tags } from '@modules/city/model';
import { readPhones } from '@modules/city/phones';
import type { CityProfile } from '@modules/city/profile';
import { SERVICES } from '@modules/city/services';
import { readWebsite } from '@modules/city/websites';

import type { SourceFeature } from '../sources/source';
import { kindFor } from './kind-for';
import { namesOf, otherNamesOf, tidy } from './names';
import { centreOf } from './shapes';

// The tags that this file reads are the allow-list: no other tag reaches a dataset.

const PHONE_KEYS = ['emergency:phone', 'phone', 'contact:phone', 'mobile', 'contact:mobile'];
const OPERATOR_TYPES: readonly (readonly [RegExp, OperatorType])[] = [
  [/^(govern|public)/i, 'government'],
  [/^(private|business)/i, 'private'],
  [/^(community|ngo|cooperative|religious)/i, 'community'],
];

/** A count, such as two ventilators, also says yes. */
function saysYes(value: string | undefined): boolean {
  return /^(yes|designated|[1-9]\d*)$/i.test(value ?? '');
}

function addressOf(tags: Tags): string | null {
  const street = [tags['addr:housenumber'], tags['addr:street']].filter(Boolean).join(' ');
  return tidy(
    [...new Set([tags['addr:street'] && street, tags['addr:place']])].filter(Boolean).join(', ')
  );
}

/** Null for a feature that is no place. Its ward is assigned later, as a correction may move it. */
export function readPlace(
  { id, tags, geometry }: SourceFeature,
  profile: CityProfile,
  datasetVersion: string
): Place | null {
  const kind = kindFor(tags);
  if (!kind) return null;
  const names = namesOf(tags, profile.languages);
  // A stretch of park or army land with no name is ground for the map, not somewhere to go.
  const isGround =
    geometry.type !== 'Point' && kind.tags.some((rule) => rule.leisure || rule.landuse);
  if (isGround && names.name === '') return null;

  const [lon, lat] = centreOf(geometry);
  const numbers = PHONE_KEYS.filter((key) => tags[key]).map((key) =>
    readPhones(tags[key], profile)
  );
  const website = tags.website ?? tags['contact:website'];
  return {
    id,
    ...names,
    otherNames: otherNamesOf(tags, profile.languages, names),
    category: kind.category,
    subtype: kind.id,
    lat,
    lon,
    wardId: null,
    services: SERVICES.filter(({ tagKeys }) => tagKeys.some((key) => saysYes(tags[key]))).map(
      (service) => service.id
    ),
    phones: [...new Set(numbers.flatMap(({ phones }) => phones))],
    unreadablePhones: [...new Set(numbers.flatMap(({ unreadable }) => unreadable))],
    openingHours: tidy(tags.opening_hours),
    website: website ? readWebsite(website.split(';')[0]) : null,
    emergency: saysYes(tags.emergency),
    emergencyScope: 'general',
    lastVerified: readVerifiedDate(tags),
    source: tidy(tags.source),
    note: tidy(tags.note),
    operatorType:
      OPERATOR_TYPES.find(([pattern]) => pattern.test(tags['operator:type'] ?? ''))?.[1] ?? null,
    beds: parseInt(tags['capacity:beds'] ?? tags.beds, 10) || null,
    address: addressOf(tags),
    speciality: tidy(tags['healthcare:speciality']?.replaceAll(';', ', ').replaceAll('_', ' ')),
    datasetVersion,
  };
}
