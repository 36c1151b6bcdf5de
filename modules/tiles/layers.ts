import type { MapFeature } from '../city/extract';
import type { Tags } from '../city/model';

type GeometryType = MapFeature['geometry']['type'];
type TagValues = Readonly<Record<string, readonly string[]>>;

/** What the base map draws, by the OSM tags that put a feature in each layer. The first wins. */
const LAYER_TAGS = {
  MultiPolygon: {
    water: {
      natural: ['water'],
      waterway: ['riverbank', 'dock'],
      landuse: ['reservoir', 'basin'],
    },
    building: { building: ['*'] },
    pierArea: { man_made: ['pier', 'breakwater'] },
    sand: { natural: ['beach', 'sand', 'shingle'] },
    park: {
      leisure: ['park', 'garden', 'pitch', 'playground', 'golf_course', 'stadium', 'common'],
      landuse: ['grass', 'recreation_ground', 'village_green', 'cemetery'],
    },
    wood: {
      natural: ['wood', 'scrub', 'grassland', 'heath', 'wetland'],
      landuse: ['forest', 'meadow', 'orchard'],
    },
    airfield: { aeroway: ['aerodrome', 'apron'] },
  },
  LineString: {
    highway: { highway: ['motorway', 'trunk', 'primary'] },
    mainRoad: { highway: ['secondary', 'motorway_link', 'trunk_link', 'primary_link'] },
    throughRoad: { highway: ['tertiary', 'secondary_link', 'tertiary_link'] },
    street: { highway: ['unclassified', 'residential', 'living_street', 'road'] },
    lane: { highway: ['service', 'track', 'pedestrian'] },
    path: { highway: ['path', 'footway', 'steps', 'cycleway', 'bridleway'] },
    railway: { railway: ['rail', 'light_rail', 'narrow_gauge'] },
    runway: { aeroway: ['runway'] },
    pier: { man_made: ['pier', 'breakwater'] },
    river: { waterway: ['river'] },
    stream: { waterway: ['stream', 'canal'] },
  },
  Point: {
    town: { place: ['city', 'town'] },
    district: { place: ['suburb', 'borough', 'quarter', 'village'] },
    locality: { place: ['neighbourhood', 'hamlet', 'locality', 'square'] },
    peak: { natural: ['peak'] },
  },
} as const satisfies Record<GeometryType, Record<string, TagValues>>;

export type Layer = { [Type in GeometryType]: keyof (typeof LAYER_TAGS)[Type] }[GeometryType];

const RULES = Object.entries(LAYER_TAGS).flatMap(([type, layers]) =>
  Object.entries<TagValues>(layers).flatMap(([layer, tagValues]) =>
    Object.entries(tagValues).map(([key, values]) => ({
      type,
      layer: layer as Layer,
      matches: ({ [key]: value }: Tags): boolean =>
        value !== undefined && (values[0] === '*' ? value !== 'no' : values.includes(value)),
    }))
  )
);

export function isCoastline(tags: Tags): boolean {
  return tags.natural === 'coastline';
}

export function isMapFeature(tags: Tags): boolean {
  return isCoastline(tags) || RULES.some((rule) => rule.matches(tags));
}

export function layerOf(tags: Tags, type: GeometryType): Layer | undefined {
  return RULES.find((rule) => rule.type === type && rule.matches(tags))?.layer;
}
