import { pointOf } from '@modules/city/geometry';
import type { Place } from '@modules/city/model';
import { useState } from 'react';

import { type Origin, useOrigin } from '@/hooks/use-position';

import { type MapFocus, STREET_ZOOM } from '../core/camera';

const NEAREST_IN_SIGHT = 3;

function focusOnNearest(origin: Origin | null, nearest: readonly Place[]): MapFocus {
  const points = origin
    ? [origin.point, ...nearest.slice(0, NEAREST_IN_SIGHT).map(pointOf)]
    : nearest.map(pointOf);
  return { points, maxZoom: STREET_ZOOM };
}

/**
 * What the map shows, and a way to change it. By itself it turns to the user and the nearest help
 * when a position first comes, when a starting point is set, and when another shortcut is chosen.
 * `nearest` is undefined while it is worked out, and empty when the panel lists something else.
 */
export function useMapFocus(
  shortcut: string,
  nearest: readonly Place[] | undefined
): [MapFocus, (focus: MapFocus) => void] {
  const origin = useOrigin();
  const request = `${shortcut} ${origin?.source === 'chosen' ? origin.point : ''}`;
  const [focus, setFocus] = useState(() => focusOnNearest(origin, []));
  const [answered, setAnswered] = useState(request);
  const [awaitsPosition, setAwaitsPosition] = useState(true);

  if (nearest && (request !== answered || (origin && awaitsPosition))) {
    setAnswered(request);
    if (origin) setAwaitsPosition(false);
    if (nearest.length > 0)
      setFocus({ ...focusOnNearest(origin, nearest), unasked: request === answered });
  }

  return [
    focus,
    (chosen) => {
      setFocus(chosen);
      setAwaitsPosition(false);
    },
  ];
}
