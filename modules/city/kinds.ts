import type { Glyph } from './glyph';
import { EDUCATION_KINDS } from './kind-rows/education';
import { EMERGENCY_KINDS } from './kind-rows/emergency';
import { FINANCE_KINDS } from './kind-rows/finance';
import { GOVERNMENT_KINDS } from './kind-rows/government';
import { HEALTH_KINDS } from './kind-rows/health';
import { OTHER_KINDS } from './kind-rows/other';
import { RELIGIOUS_KINDS } from './kind-rows/religious';
import { TRANSPORT_KINDS } from './kind-rows/transport';
import type { CategoryId, Tags, Translated } from './model';

/** A kind of place: the spec's subtype. This table drives import, markers, filter and search. */
export interface Kind {
  readonly id: string;
  readonly category: CategoryId;
  /** 0 saves lives, 1 treats, 2 is everyday, 3 is the rest. Lower draws on top and ranks first. */
  readonly rank: 0 | 1 | 2 | 3;
  readonly icon: Glyph;
  /** A place is of this kind when it has every tag of one of these sets. */
  readonly tags: readonly Tags[];
  /** Or when its tags make it the broader `kind`, and its name is `like` this. */
  readonly named?: { readonly kind: string; readonly like: RegExp };
  /** Its tags also colour the map, so an area with no name is a patch of land and not a place. */
  readonly isLandCover?: boolean;
  readonly label: Translated;
  /** What people type for it, beside its label. */
  readonly words: Translated<readonly string[]>;
}

export const KINDS: readonly Kind[] = [
  ...HEALTH_KINDS,
  ...EMERGENCY_KINDS,
  ...EDUCATION_KINDS,
  ...FINANCE_KINDS,
  ...RELIGIOUS_KINDS,
  ...GOVERNMENT_KINDS,
  ...TRANSPORT_KINDS,
  ...OTHER_KINDS,
];
