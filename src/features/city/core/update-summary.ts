import { type Edits, type EditStanding, isLive, standingOf } from '@modules/city/edits';
import type { LocalEdit } from '@modules/city/model';
import { comparePlaces, type PlaceChanges } from '@modules/city/place-changes';

import type { City } from '@/hooks/use-city';

export interface UpdateSummary {
  readonly places: Readonly<Record<keyof PlaceChanges, number>>;
  /** How many of the resident's edits this update brought to each standing. */
  readonly edits: Readonly<Record<Exclude<EditStanding, 'unpublished'>, number>>;
}

interface Snapshot {
  readonly published: City;
  readonly edits: Edits;
}

function standingIn({ published }: Snapshot, edit: LocalEdit): EditStanding {
  return standingOf(edit, published.placeById.get(edit.placeId));
}

export function summarizeUpdate(before: Snapshot, after: Snapshot): UpdateSummary {
  const { added, changed, removed } = comparePlaces(
    before.published.places,
    after.published.places
  );
  const affected = before.edits.filter(
    (edit) => isLive(edit) && standingIn(before, edit) !== standingIn(after, edit)
  );
  const count = (standing: EditStanding): number =>
    affected.filter((edit) => standingIn(after, edit) === standing).length;
  return {
    places: { added: added.length, changed: changed.length, removed: removed.length },
    edits: {
      published: count('published'),
      conflict: count('conflict'),
      placeRemoved: count('placeRemoved'),
    },
  };
}
