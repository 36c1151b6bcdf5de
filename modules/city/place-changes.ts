import type { Place } from './model';

export interface PlaceChanges {
  readonly added: readonly Place[];
  /** As they are now. */
  readonly changed: readonly Place[];
  readonly removed: readonly Place[];
}

function same(a: unknown, b: unknown): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && a.every((item, index) => item === b[index]);
}

function differ(a: Place, b: Place): boolean {
  let field: keyof Place;
  for (field in a) {
    if (field !== 'datasetVersion' && !same(a[field], b[field])) return true;
  }
  return false;
}

/** What one version of a dataset changes in the places of another. */
export function comparePlaces(before: readonly Place[], after: readonly Place[]): PlaceChanges {
  const unmatched = new Map(before.map((place) => [place.id, place]));
  const added: Place[] = [];
  const changed: Place[] = [];
  for (const place of after) {
    const old = unmatched.get(place.id);
    unmatched.delete(place.id);
    if (!old) added.push(place);
    else if (differ(old, place)) changed.push(place);
  }
  return { added, changed, removed: [...unmatched.values()] };
}
