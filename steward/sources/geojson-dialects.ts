import type { Feature } from 'geojson';

import type { Tags } from '@modules/city/model';

// Where Overpass Turbo, `osmium export` and QGIS each put an object's id and tags.

const TYPE_BY_LETTER: Record<string, string> = { n: 'node', w: 'way', r: 'relation' };
const OSM_ID = /^(?:(n)(?:ode)?|(w)(?:ay)?|(r)(?:elation)?|a)[/ ]?(\d+)$/;
/** For places that are not in OSM, such as `local/12`. */
const OWN_ID = /^[a-z]+\/[\w-]{1,60}$/;
/** QGIS's OSM driver packs most tags into one `other_tags` text: `"key"=>"value",…`. */
const PACKED_TAG = /"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)",?/gsy;

function scalarEntries(properties: object): [string, string][] {
  return Object.entries(properties).flatMap(([key, value]): [string, string][] => {
    if (typeof value === 'boolean') return [[key, value ? 'yes' : 'no']];
    return typeof value === 'object' || value === '' ? [] : [[key, String(value)]];
  });
}

export function readTags({ properties }: Feature): Tags {
  const { tags: nested, other_tags: packed, ...flat } = properties ?? {};
  const unpacked = Array.from(String(packed).matchAll(PACKED_TAG), (match) =>
    match.slice(1).map((text) => text.replace(/\\(.)/gs, '$1'))
  );
  const objects = [flat, nested, packed].filter((value) => value && typeof value === 'object');
  return Object.fromEntries([...objects.flatMap(scalarEntries), ...unpacked]);
}

function toId(text: string): string | null {
  const match = OSM_ID.exec(text.toLowerCase());
  if (!match) return OWN_ID.test(text) ? text : null;
  const [letter, number] = [match[1] ?? match[2] ?? match[3], Number(match[4])];
  if (letter) return `${TYPE_BY_LETTER[letter]}/${number}`;
  // osmium numbers an area as twice its way's id, or twice its relation's id plus one.
  return `${number % 2 ? 'relation' : 'way'}/${Math.floor(number / 2)}`;
}

/** QGIS's OSM driver gives no type, but keeps each type to its own kinds of geometry. */
function typeByGeometry({ geometry }: Feature): string {
  if (geometry?.type === 'Point') return 'node';
  return geometry?.type === 'LineString' ? 'way' : 'relation';
}

/** Null for a bare number too: a row number changes with every export, and edits would stray. */
export function readId(feature: Feature, tags: Tags): string | null {
  const spellings = [
    tags['@id'],
    tags['@type'] + tags['@id'],
    tags.full_id,
    tags.osm_way_id && `way/${tags.osm_way_id}`,
    tags.osm_id && (tags.osm_type ?? typeByGeometry(feature))[0] + tags.osm_id,
    feature.id,
    tags.id,
  ];
  for (const spelling of spellings) {
    const id = typeof spelling === 'string' && toId(spelling.trim());
    if (id) return id;
  }
  return null;
}
