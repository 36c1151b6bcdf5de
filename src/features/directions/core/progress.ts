import { haversineM, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@modules/city/geometry';
import type { LonLat } from '@modules/city/model';
import type { RoadRoute, RouteStep } from '@modules/city/route';
import type { Position } from 'geojson';

interface Projection {
  /** The line's point before it. */
  readonly index: number;
  readonly point: LonLat;
  readonly offsetM: number;
}

/** A turn stays at the top of the steps until it is this far behind. */
const TURN_TAKEN_M = 25;

/** Where a line comes nearest to a point: the earliest such place, if it passes twice. */
export function projectOnLine(line: readonly Position[], [lon, lat]: LonLat): Projection {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let best: Projection = { index: 0, point: [lon, lat], offsetM: Infinity };
  for (let index = 0; index < line.length - 1; index++) {
    const x = (line[index][0] - lon) * lonScale;
    const y = line[index][1] - lat;
    const dx = (line[index + 1][0] - lon) * lonScale - x;
    const dy = line[index + 1][1] - lat - y;
    const share = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
    const nearX = x + share * dx;
    const nearY = y + share * dy;
    const offsetM = Math.hypot(nearX, nearY) * METRES_PER_DEGREE;
    if (offsetM < best.offsetM - 0.5)
      best = { index, point: [lon + nearX / lonScale, lat + nearY], offsetM };
  }
  return best;
}

function lengthM(line: readonly Position[]): number {
  return line.slice(1).reduce((sum, point, index) => sum + haversineM(line[index], point), 0);
}

/** The part of a route that is still ahead of someone at this point. */
export function routeAhead(route: RoadRoute, position: LonLat): RoadRoute {
  const line = route.geometry.coordinates;
  const { index, point } = projectOnLine(line, position);
  const coordinates = [point, ...line.slice(index + 1)];
  const geometry = { type: 'LineString', coordinates } as const;

  const later = route.steps.filter((step) => step.pointIndex > index);
  const current = route.steps.at(-later.length - 1);
  if (!current || later.length === 0) {
    const share = lengthM(coordinates) / (lengthM(line) || 1);
    return {
      geometry,
      distanceM: route.distanceM * share,
      durationS: route.durationS * share,
      steps: route.steps,
    };
  }

  const stepLine = line.slice(current.pointIndex, later[0].pointIndex + 1);
  const share =
    lengthM(coordinates.slice(0, later[0].pointIndex - index + 1)) / (lengthM(stepLine) || 1);
  const turnTaken = current.distanceM * (1 - share) > TURN_TAKEN_M;
  const steps: RouteStep[] = [
    {
      ...current,
      ...(turnTaken &&
        current.maneuver !== 'roundabout' && { maneuver: 'straight', landmark: null }),
      distanceM: current.distanceM * share,
      durationS: current.durationS * share,
      pointIndex: 0,
    },
    ...later.map((step) => ({ ...step, pointIndex: step.pointIndex - index })),
  ];
  return {
    geometry,
    steps,
    distanceM: steps.reduce((sum, step) => sum + step.distanceM, 0),
    durationS: steps.reduce((sum, step) => sum + step.durationS, 0),
  };
}
