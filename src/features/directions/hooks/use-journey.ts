import { haversineM } from '@modules/city/geometry';
import type { LonLat } from '@modules/city/model';
import type { Travel } from '@modules/city/route';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useConnection } from '@/hooks/use-connection';
import type { Origin } from '@/hooks/use-position';
import { useSavedStreets } from '@/hooks/use-saved-streets';
import { useServices } from '@/services/services-context';

import { projectOnLine, routeAhead } from '../core/progress';
import { type RouteResult, straightRoute } from '../core/route-result';

export interface Journey {
  /** What is left of the way. A straight line until there is a road route, and when there is none. */
  readonly route: RouteResult;
  readonly finding: boolean;
  readonly arrived: boolean;
}

const OFF_ROUTE_M = 40;
const ARRIVED_M = 30;

/** The way from a moving origin. It is worked out again only when the user has left it. */
export function useJourney(origin: Origin, to: LonLat, travel: Travel, onPhone: boolean): Journey {
  const { routes } = useServices();
  const { online } = useConnection();
  const streets = useSavedStreets();
  const here = origin.point;

  const terms = `${travel} ${onPhone}`;
  const [asked, setAsked] = useState({ from: here, terms });
  const backend = online ? routes : undefined;
  const service = onPhone ? streets.data : backend;

  const query = useQuery({
    queryKey: ['route', asked.terms, asked.from, to],
    queryFn: service
      ? ({ signal }) => service.route({ from: asked.from, to, travel }, signal)
      : skipToken,
    placeholderData: (previous, last) =>
      service && last?.queryKey[1] === terms ? previous : undefined,
    // A route that is in hand stays when the signal goes, and no position outlives the screen.
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  const road = query.data;
  const planned = [asked.from, ...(road?.geometry.coordinates ?? []), to];
  const strayed = projectOnLine(planned, here).offsetM > Math.max(OFF_ROUTE_M, origin.accuracyM);
  if (asked.terms !== terms || (strayed && !query.isFetching)) setAsked({ from: here, terms });

  return {
    route: road ? { ...routeAhead(road, here), mode: 'road' } : straightRoute(here, to),
    finding: !road && (query.isFetching || (onPhone && streets.isPending)),
    arrived: origin.source === 'device' && haversineM(here, to) + origin.accuracyM / 2 < ARRIVED_M,
  };
}
