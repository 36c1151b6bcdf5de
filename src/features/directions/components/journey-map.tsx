import { haversineM, pointOf } from '@modules/city/geometry';
import type { LonLat, Place } from '@modules/city/model';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CityMap } from '@/features/map/components/city-map';
import type { MapFocus, MapInsets } from '@/features/map/core/camera';
import type { MapLine } from '@/features/map/core/scene';
import { useCamera } from '@/features/map/hooks/use-camera';
import { useWording } from '@/hooks/use-wording';

import type { RouteResult } from '../core/route-result';

/** Added to the camera's bottom inset only, so that the attribution does not cover a route's end. */
const ATTRIBUTION_HEIGHT = 22;

interface JourneyMapProps {
  readonly place: Place;
  readonly from: LonLat;
  readonly route: RouteResult;
  readonly insets: MapInsets;
  /** The map fits the whole way again whenever this changes. */
  readonly fitKey: string;
}

const CLOSEST_ZOOM = 17;
/** A shorter gap between the road and a door would hide under its marker. */
const SHORTEST_GAP_M = 3;

export function JourneyMap({ place, from, route, insets, fitKey }: JourneyMapProps): ReactElement {
  const { t } = useTranslation('directions');
  const label = useWording().place(place);
  const door = pointOf(place);
  const way = route.geometry.coordinates;

  const wholeWay: MapFocus = { points: [from, ...way, door], maxZoom: CLOSEST_ZOOM };
  const [aim, setAim] = useState({ fitKey, from, focus: wholeWay });
  if (aim.fitKey !== fitKey) setAim({ fitKey, from, focus: wholeWay });
  else if (aim.from !== from) setAim({ fitKey, from, focus: { points: [from], gentle: true } });
  const camera = useCamera(aim.focus, { ...insets, bottom: insets.bottom + ATTRIBUTION_HEIGHT });

  const gaps = [
    { id: 'to-road', points: [from, way[0]] },
    { id: 'to-door', points: [way[way.length - 1], door] },
  ].filter(({ points }) => haversineM(points[0], points[1]) > SHORTEST_GAP_M);
  const lines: MapLine[] = [
    {
      id: route.mode,
      points: way,
      dashed: route.mode === 'straight',
      label: t(`line.${route.mode}`),
    },
    ...gaps.map((gap) => ({ ...gap, dashed: true, label: t('line.gap') })),
  ];

  return (
    <CityMap
      camera={{ ...camera, insets }}
      lines={lines}
      pins={[{ id: place.id, point: door, label, look: { type: 'selected', kind: place.subtype } }]}
    />
  );
}
