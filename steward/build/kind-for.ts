import { type Kind, KINDS } from '@modules/city/kinds';
import type { Tags } from '@modules/city/model';

/** The most critical kind wins, then the one that asks for more tags: a cooperative over a bank. */
const RULES = KINDS.flatMap((kind) =>
  kind.tags.map((tags) => ({ kind, pairs: Object.entries(tags) }))
).sort((a, b) => a.kind.rank - b.kind.rank || b.pairs.length - a.pairs.length);
const DECIDING_KEYS = new Set(RULES.map(({ pairs }) => pairs[0][0]));

function holds(tagValue: string | undefined, wanted: string): boolean {
  return (
    tagValue
      ?.toLowerCase()
      .split(/\s*;\s*/)
      .includes(wanted) ?? false
  );
}

export function kindFor(tags: Tags): Kind | undefined {
  if (!Object.keys(tags).some((key) => DECIDING_KEYS.has(key))) return undefined;
  return RULES.find(({ pairs }) => pairs.every(([key, value]) => holds(tags[key], value)))?.kind;
}
