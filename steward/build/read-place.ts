import { readVerifiedDate } from '@modules/city/dates';
import { toAsciiDigits } from '@modules/city/digits';
import type { OperatorType, Place, Tags } from '@modules/city/model';
import { readNames, tidyName, tidyText } from '@modules/city/names';
import { readPhones } from '@modules/city/phones';
import type { CityProfile } from '@modules/city/profile';
import { SERVICES } from '@modules/city/services';
import { readWebsite } from '@modules/city/websites';

import { centroidOf } from '../sources/shapes';
import type { SourceFeature } from '../sources/source';
import { matchKind, valuesOf } from './match-kind';

// Only the tags that this file names reach a dataset: others may hold people's names.

const PHONE_KEYS = ['phone', 'contact:phone', 'mobile', 'contact:mobile', 'emergency:phone'];
const WEBSITE_KEYS = ['website', 'contact:website', 'url'];
const OTHER_NAME_KEY = /^(?:(?:alt|old|short|official|loc|int)_)?name(?:_?\d)?(?::(.+))?$/;
const OFFERED = ['yes', 'designated', 'only'];

/** Matched by their first letters, which survive misspellings such as `governmnet`. */
const OPERATOR_TYPES: readonly (readonly [OperatorType, RegExp])[] = [
  ['government', /^(gov|publi|munici|state)/],
  ['community', /^(comm?uni|ngo|co-?op|religious|charit|(private_)?non[_-]?profit)/],
  ['private', /^(priv|business)/],
];

function readOperatorType(tags: Tags): OperatorType | null {
  const [value = ''] = valuesOf(tags['operator:type']);
  return OPERATOR_TYPES.find(([, pattern]) => pattern.test(value))?.[0] ?? null;
}

function isOffered(text: string | undefined): boolean {
  return valuesOf(text).some((value) => OFFERED.includes(value));
}

function readServices(tags: Tags): string[] {
  const listed = valuesOf(tags.emergency_service);
  return SERVICES.filter(({ id, tagKeys }) => {
    const answers = tagKeys.filter((key) => key in tags);
    return answers.length > 0 ? answers.some((key) => isOffered(tags[key])) : listed.includes(id);
  }).map((service) => service.id);
}

function readOtherNames(tags: Tags, languages: readonly string[]): string[] {
  const names = Object.entries(tags).flatMap(([key, value]) => {
    const match = OTHER_NAME_KEY.exec(key);
    const isWanted = match && [undefined, 'en', ...languages].includes(match[1]);
    return isWanted ? value.split(';').flatMap((name) => tidyName(name) ?? []) : [];
  });
  return [...new Set(names)];
}

function readAddress(tags: Tags): string | null {
  const street = tags['addr:street'] && `${tags['addr:housenumber'] ?? ''} ${tags['addr:street']}`;
  const parts = [street, tags['addr:place'], tags['addr:suburb']].map(tidyText).filter(Boolean);
  return tidyText(tags['addr:full']) ?? ([...new Set(parts)].join(', ') || null);
}

function readBeds(tags: Tags): number | null {
  const text = toAsciiDigits(tags['capacity:beds'] ?? tags.beds ?? '').trim();
  return /^[1-9]\d{0,4}( ?beds?)?$/i.test(text) ? parseInt(text, 10) : null;
}

/** Null for a feature of no known kind. Its ward is assigned later, after the corrections. */
export function readPlace(
  { id, tags, shapes }: SourceFeature,
  profile: CityProfile,
  datasetVersion: string
): Place | null {
  const kind = matchKind(tags);
  if (!kind || shapes.length === 0) return null;
  const { name, localName } = readNames(tags, profile.languages);
  if (!name && kind.isLandCover && shapes[0].type === 'MultiPolygon') return null;
  const [lon, lat] = centroidOf(shapes);
  const readings = PHONE_KEYS.flatMap((key) => (tags[key] ? readPhones(tags[key], profile) : []));
  const websites = WEBSITE_KEYS.flatMap((key) => tags[key]?.split(/;\s*(?=http|www)/) ?? []);

  return {
    id,
    name,
    localName,
    otherNames: readOtherNames(tags, profile.languages).filter(
      (other) => other !== name && other !== localName
    ),
    category: kind.category,
    subtype: kind.id,
    lat,
    lon,
    wardId: null,
    services: readServices(tags),
    phones: [...new Set(readings.flatMap((reading) => reading.phones))],
    unreadablePhones: [...new Set(readings.flatMap((reading) => reading.unreadable))],
    openingHours: tidyText(tags.opening_hours),
    website: websites.map(readWebsite).find(Boolean) ?? null,
    emergency: isOffered(tags.emergency),
    emergencyScope: 'general',
    lastVerified: readVerifiedDate(tags),
    source: tidyText(tags.source),
    note: tidyText(tags.note),
    operatorType: readOperatorType(tags),
    beds: readBeds(tags),
    address: readAddress(tags),
    speciality: tidyText(tags['healthcare:speciality']?.replace(/;/g, ', ').replace(/_/g, ' ')),
    datasetVersion,
  };
}
