import type { Place } from '@modules/city/model';
import { useState } from 'react';

import { useCity } from '@/hooks/use-city';

import { onSameSpot } from '../core/same-spot';

interface Selection {
  readonly selected: Place | undefined;
  /** The places that were picked with it, and the shown ones that stand on its spot. */
  readonly neighbours: readonly Place[];
  /** Selects the first of them, or nothing. */
  readonly select: (picked: readonly Place[]) => void;
}

/** Kept by id, so that an edit or an update shows in the open preview. */
export function useSelection(shown: Uint32Array): Selection {
  const { places, placeById } = useCity();
  const [ids, setIds] = useState<readonly string[]>([]);
  const [selected, ...neighbours] = ids.flatMap((id) => placeById.get(id) ?? []);

  const select = (picked: readonly Place[]): void => {
    const all = new Set(picked.map((place) => place.id));
    if (picked.length > 0)
      for (const index of shown)
        if (onSameSpot(places[index], picked[0])) all.add(places[index].id);
    setIds([...all]);
  };
  return { selected, neighbours, select };
}
