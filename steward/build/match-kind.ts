import { type Kind, KINDS } from '@modules/city/kinds';
import type { Tags } from '@modules/city/model';

/** So that `Drinking Water` reads as `drinking_water`, and `clinic;pharmacy` as both. */
export function valuesOf(text: string | undefined): string[] {
  return text?.split(';').map((value) => value.trim().toLowerCase().replace(/\s+/g, '_')) ?? [];
}

// `amenity` says what a place is, where other keys may name a side line, so its rules come first.
// Then the more critical kind wins, and then the rule with more tags: a cooperative over a bank.
const RULES = KINDS.flatMap((kind) =>
  kind.tags.map((tags) => ({ kind, needs: Object.entries(tags), tier: tags.amenity ? 0 : 1 }))
).sort((a, b) => a.tier - b.tier || a.kind.rank - b.kind.rank || b.needs.length - a.needs.length);

const RULE_KEYS = new Set(RULES.flatMap(({ needs }) => needs.map(([key]) => key)));

function kindByTags(tags: Tags): Kind | undefined {
  return RULES.find(({ needs }) =>
    needs.every(([key, value]) => key in tags && valuesOf(tags[key]).includes(value))
  )?.kind;
}

/** Shrines and temple grounds are often mapped with a religion alone. So are graveyards. */
function isUnmarkedShrine(tags: Tags): boolean {
  const { religion, amenity = 'place_of_worship', landuse = 'religious' } = tags;
  const hasOtherUse = !amenity.startsWith('place_of_worship') || landuse !== 'religious';
  return Boolean(religion) && !hasOtherUse && !tags.shop && tags.historic !== 'tomb';
}

export function matchKind(tags: Tags): Kind | undefined {
  // Most objects are plain buildings and roads.
  if (!Object.keys(tags).some((key) => RULE_KEYS.has(key))) return undefined;
  const kind = kindByTags(tags);
  if (!kind) {
    return isUnmarkedShrine(tags)
      ? kindByTags({ ...tags, amenity: 'place_of_worship' })
      : undefined;
  }
  const name = tags.name ?? '';
  return KINDS.find(({ named }) => named?.kind === kind.id && named.like.test(name)) ?? kind;
}
