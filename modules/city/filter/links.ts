import type { Ward } from '../model';
import { wordsOf } from '../search/spelling';
import type { Filter } from './filter';
import { categoryOfKind, type PlaceIndex } from './place-index';
import { pruneFilter } from './prune';

export const LINK_PARAMS = [
  'categories',
  'subtypes',
  'wards',
  'services',
  'operators',
  'phone',
  'open',
  'q',
] as const;

type LinkParam = (typeof LINK_PARAMS)[number];

/** Decoded, as a router hands them over. A repeated parameter is an array. */
export type LinkParams = { readonly [Name in LinkParam]?: string | readonly string[] };

export interface LinkedFilter {
  readonly filter: Filter;
  /** What the link asks for that this city does not have. */
  readonly unknown: readonly string[];
}

const MAX_PARAM_CHARS = 10_000;
const LIST_SEPARATORS = /[\s,;]+/;
const LEADING_ZEROS = /^0+(?=\d)/;
const ESCAPED_COMMAS = /%2C/g;
const YES = ['1', 'true', 'yes'];

function slugOf(text: string): string {
  return wordsOf(text).join('-').replace(LEADING_ZEROS, '');
}

/** What a link calls each ward: its number, else its name, else its id where two share those. */
function wardSlugs(wards: readonly Ward[]): Map<string, string> {
  const slugs = wards.map((ward) => slugOf(String(ward.number ?? ward.name)));
  const isDistinct = (slug: string): boolean =>
    slug !== '' && slugs.indexOf(slug) === slugs.lastIndexOf(slug);
  return new Map(wards.map(({ id }, i) => [id, isDistinct(slugs[i]) ? slugs[i] : id]));
}

/** The query string of a filter's link, such as `subtypes=hospital,clinic&wards=8,9`. */
export function writeFilterLink(index: PlaceIndex, filter: Filter): string {
  const slugs = wardSlugs(index.wards);
  const params: Record<LinkParam, string> = {
    categories: filter.categories.join(),
    subtypes: filter.subtypes.join(),
    wards: filter.wardIds.map((id) => slugs.get(id) ?? id).join(),
    services: filter.services.join(),
    operators: filter.operators.join(),
    phone: filter.hasPhone ? '1' : '',
    open: filter.openNow ? '1' : '',
    q: filter.query.trim(),
  };
  return new URLSearchParams(Object.entries(params).filter(([, value]) => value))
    .toString()
    .replace(ESCAPED_COMMAS, ',');
}

/** Null for a link that says nothing of the filter. */
export function readFilterLink(index: PlaceIndex, params: LinkParams): LinkedFilter | null {
  const text = (name: LinkParam): string =>
    [params[name] ?? []].flat().join(' ').slice(0, MAX_PARAM_CHARS);
  const list = (name: LinkParam): string[] =>
    text(name).toLowerCase().split(LIST_SEPARATORS).filter(Boolean);
  if (!LINK_PARAMS.some(text)) return null;

  const idBySlug = new Map([...wardSlugs(index.wards)].map(([id, slug]) => [slug, id]));
  const wardIdOf = (word: string): string => idBySlug.get(slugOf(word)) ?? word;
  const filter = pruneFilter(index, {
    categories: list('categories'),
    subtypes: list('subtypes'),
    wardIds: list('wards').map(wardIdOf),
    services: list('services'),
    operators: list('operators'),
    hasPhone: YES.includes(list('phone')[0]),
    openNow: YES.includes(list('open')[0]),
    query: text('q'),
  });

  const leftOut = (name: LinkParam & keyof Filter): string[] =>
    list(name).filter((word) => !filter[name].some((id) => id === word));
  const inChosenCategory = (kindId: string): boolean =>
    index.kindIds.includes(kindId) && filter.categories.includes(categoryOfKind(index, kindId));
  const unknown = [
    ...leftOut('categories'),
    ...leftOut('subtypes').filter((word) => !inChosenCategory(word)),
    ...list('wards').filter((word) => !filter.wardIds.includes(wardIdOf(word))),
    ...leftOut('services'),
    ...leftOut('operators'),
  ];
  return { filter, unknown };
}
