import type { CategoryId, OperatorType } from '../model';
import type { Filter } from './filter';
import { categoryOfKind, kindsIn, type PlaceIndex } from './place-index';

/** One thing that a filter asks for: what a chip shows, and what a tap adds or drops. */
export type Choice =
  | { readonly group: 'categories'; readonly id: CategoryId }
  | { readonly group: 'operators'; readonly id: OperatorType }
  | { readonly group: 'subtypes' | 'wardIds' | 'services' | 'query'; readonly id: string }
  | { readonly group: 'hasPhone' | 'openNow'; readonly id?: undefined };

export function choiceKey({ group, id = '' }: Choice): string {
  return `${group}:${id}`;
}

export function choicesOf(filter: Filter): Choice[] {
  const query = filter.query.trim();
  return [
    ...filter.categories.map((id): Choice => ({ group: 'categories', id })),
    ...filter.subtypes.map((id): Choice => ({ group: 'subtypes', id })),
    ...filter.services.map((id): Choice => ({ group: 'services', id })),
    ...(['openNow', 'hasPhone'] as const).flatMap((group) => (filter[group] ? { group } : [])),
    ...filter.operators.map((id): Choice => ({ group: 'operators', id })),
    ...filter.wardIds.map((id): Choice => ({ group: 'wardIds', id })),
    ...(query ? [{ group: 'query', id: query } as const] : []),
  ];
}

export function sameFilter(a: Filter, b: Filter): boolean {
  const keysOf = (filter: Filter): string => choicesOf(filter).map(choiceKey).sort().join('\n');
  return a === b || keysOf(a) === keysOf(b);
}

function hasChoice(filter: Filter, { group, id }: Choice): boolean {
  const value = filter[group];
  return typeof value === 'object' ? value.some((each) => each === id) : Boolean(value);
}

export function withoutChoice(filter: Filter, { group, id }: Choice): Filter {
  if (group === 'query') return { ...filter, query: '' };
  if (group === 'hasPhone' || group === 'openNow') return { ...filter, [group]: false };
  return { ...filter, [group]: filter[group].filter((each) => each !== id) };
}

function withChoice(filter: Filter, { group, id }: Choice): Filter {
  if (group === 'query') return { ...filter, query: id };
  if (group === 'hasPhone' || group === 'openNow') return { ...filter, [group]: true };
  return { ...filter, [group]: [...new Set([...filter[group], id])] };
}

export function withWards(filter: Filter, wardIds: readonly string[]): Filter {
  return { ...filter, wardIds: [...new Set([...filter.wardIds, ...wardIds])] };
}

/** The kinds of a category that are ticked, one by one or through the category. */
export function chosenKindsIn(
  index: PlaceIndex,
  filter: Pick<Filter, 'categories' | 'subtypes'>,
  category: CategoryId
): string[] {
  const whole = filter.categories.includes(category);
  return kindsIn(index, category).filter((id) => whole || filter.subtypes.includes(id));
}

export type CheckState = boolean | 'mixed';

/** A kind is also checked through its category. A category with only some kinds checked is mixed. */
export function getCheckState(index: PlaceIndex, filter: Filter, choice: Choice): CheckState {
  if (hasChoice(filter, choice)) return true;
  if (choice.group === 'subtypes')
    return filter.categories.includes(categoryOfKind(index, choice.id));
  if (choice.group === 'categories' && chosenKindsIn(index, filter, choice.id).length > 0)
    return 'mixed';
  return false;
}

/** Ticks exactly these kinds of a category. All of them are kept as the category itself. */
export function withKinds(
  index: PlaceIndex,
  filter: Filter,
  category: CategoryId,
  kindIds: readonly string[]
): Filter {
  const all = kindsIn(index, category);
  const categories = filter.categories.filter((id) => id !== category);
  const subtypes = filter.subtypes.filter((id) => !all.includes(id));
  return kindIds.length > 0 && kindIds.length === all.length
    ? { ...filter, categories: [...categories, category], subtypes }
    : { ...filter, categories, subtypes: [...subtypes, ...kindIds] };
}

/** What a tap on an option does. A partly ticked category becomes wholly ticked. */
export function toggleChoice(index: PlaceIndex, filter: Filter, choice: Choice): Filter {
  if (hasChoice(filter, choice)) return withoutChoice(filter, choice);
  if (choice.group === 'categories')
    return withKinds(index, filter, choice.id, kindsIn(index, choice.id));
  if (choice.group !== 'subtypes') return withChoice(filter, choice);

  const category = categoryOfKind(index, choice.id);
  const chosen = chosenKindsIn(index, filter, category);
  const others = chosen.filter((id) => id !== choice.id);
  const kindIds = others.length < chosen.length ? others : [...chosen, choice.id];
  return withKinds(index, filter, category, kindIds);
}

/** Keeps just those of the filter's matches that also meet the choice: one bar of a chart. */
export function narrowTo(index: PlaceIndex, filter: Filter, choice: Choice): Filter {
  switch (choice.group) {
    case 'categories': {
      const chosen = chosenKindsIn(index, filter, choice.id);
      const kindIds = chosen.length > 0 ? chosen : kindsIn(index, choice.id);
      return withKinds(index, { ...filter, categories: [], subtypes: [] }, choice.id, kindIds);
    }
    case 'subtypes':
      return { ...filter, categories: [], subtypes: [choice.id] };
    case 'wardIds':
    case 'operators':
      return { ...filter, [choice.group]: [choice.id] };
    default:
      return withChoice(filter, choice);
  }
}
