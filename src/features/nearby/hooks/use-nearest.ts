import type { Place } from '@modules/city/model';

import { useCity } from '@/hooks/use-city';
import { useOpenStatus } from '@/hooks/use-open-status';
import { useOrigin } from '@/hooks/use-position';

import type { Trip } from '../core/rank-nearest';
import { SHORTCUTS } from '../core/shortcuts';
import { usePanelChoice } from './use-panel-choice';
import { useTrips } from './use-trips';

export interface NearestRow {
  readonly place: Place;
  /** Null when there is no origin to measure from. */
  readonly trip: Trip | null;
}

const LISTED = 8;
/** More are found than listed, so that at night there are some left that are not closed. */
const SEARCHED = 24;

/** With no origin, the likeliest to help lead: those that can be called, the largest first. */
function byUsefulness(a: Place, b: Place): number {
  return Math.sign(b.phones.length) - Math.sign(a.phones.length) || (b.beds ?? 0) - (a.beds ?? 0);
}

/** The rows of the chosen shortcut, with places known to be closed last. Null while they are found. */
export function useNearest(): readonly NearestRow[] | null {
  const { places, placeById } = useCity();
  const [choice] = usePanelChoice();
  const hasOrigin = useOrigin() !== null;
  const statusOf = useOpenStatus();
  const candidates = choice === 'matches' ? [] : places.filter(SHORTCUTS[choice].includes);
  // An emergency room is never closed, and every launch waits for this search.
  const trips = useTrips(candidates, choice === 'emergency' ? LISTED : SEARCHED);
  if (candidates.length === 0) return [];

  const rows = hasOrigin
    ? trips?.flatMap((trip): NearestRow[] => {
        const place = placeById.get(trip.placeId);
        return place ? [{ place, trip }] : [];
      })
    : [...candidates].sort(byUsefulness).map((place) => ({ place, trip: null }));
  if (!rows) return null;

  const isClosed = (row: NearestRow): boolean => statusOf(row.place) === 'closed';
  return [...rows.filter((row) => !isClosed(row)), ...rows.filter(isClosed)].slice(0, LISTED);
}
