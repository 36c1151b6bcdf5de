import type { Named, Place } from '../city/model';
import type { Maneuver, RouteStep, Travel } from '../city/route';
import { bearingAlong, signedDeg } from './bearings';
import { ROUNDABOUT } from './graph-format';
import { createLandmarkFinder } from './landmarks';
import { maneuverAt, maneuverOf, turnDeg } from './maneuvers';
import { isSameStreet } from './same-street';
import { exitsOf, type StreetGraph } from './street-graph';
import { readStreetNames } from './street-names';
import type { Leg, Trace } from './trace';

export type StepWriter = (trace: Trace, travel: Travel) => RouteStep[];

/** A step in the making. */
interface Stretch {
  /** Null where nothing happens but a change of name. */
  maneuver: Maneuver | null;
  angleDeg: number;
  street: Named | null;
  exit: number | null;
  distanceM: number;
  durationS: number;
  readonly pointIndex: number;
}

/** Two turns closer than this are one movement, as at a staggered crossroads. */
const JOG_M = 15;
const U_TURN_DEG = 150;
/** A nameless road this short goes by the name of the street that it leads onto. */
const SLIP_ROAD_M = 100;
const PASSING_NAME_M = 150;
/** A name between two parts of one street, such as a bridge's, must last longer still. */
const INTERRUPTION_M = 500;

function lengthen(stretch: Stretch, by: Pick<Leg, 'distanceM' | 'durationS'>): void {
  stretch.distanceM += by.distanceM;
  stretch.durationS += by.durationS;
}

/** Starts a stretch at each turn, roundabout and change of name. */
function splitAtTurns(
  graph: StreetGraph,
  names: readonly (Named | null)[],
  legs: readonly Leg[],
  travel: Travel
): Stretch[] {
  const layer = graph.layers[travel];
  // Walkers go round either way, so exits mean nothing to them.
  const circles = (arc: number): boolean =>
    travel === 'drive' && (graph.edgeFlags[arc >> 1] & ROUNDABOUT) !== 0;
  const stretches: Stretch[] = [];

  legs.forEach((leg, i) => {
    const { arc, distanceM, durationS, pointIndex } = leg;
    const street = names[graph.edgeName[arc >> 1]] ?? null;
    const start = (maneuver: Maneuver | null, angleDeg = 0, exit: number | null = null): void => {
      stretches.push({ maneuver, angleDeg, street, exit, distanceM, durationS, pointIndex });
    };
    if (i === 0) return start('depart');

    const from = legs[i - 1].arc;
    const current = stretches[stretches.length - 1];
    if (circles(arc) && !circles(from)) return start('roundabout', 0, 1);
    if (circles(from) && current.exit !== null) {
      const exits = exitsOf(graph, graph.arcHead[from]);
      if (!circles(arc)) current.street = street;
      else if (exits.some((exit) => layer.arcs[exit] && !circles(exit))) current.exit++;
      return lengthen(current, leg);
    }

    const maneuver = maneuverAt(graph, layer, from, arc);
    if (maneuver === null && isSameStreet(street, current.street)) return lengthen(current, leg);
    start(maneuver, turnDeg(graph, from, arc));
  });
  return stretches;
}

/** Whether going straight on into `next` is worth a step, for its name alone. */
function isWorthNaming(current: Stretch, next: Stretch, after: Stretch | undefined): boolean {
  if (!next.street || isSameStreet(next.street, current.street)) return false;
  const onlyInterrupts = current.street && isSameStreet(current.street, after?.street ?? null);
  return next.distanceM >= (onlyInterrupts ? INTERRUPTION_M : PASSING_NAME_M);
}

/** Two turns that lead back down the same street are a U-turn across a divided road. */
function jogManeuver(before: Stretch, { street, angleDeg }: Stretch): Maneuver {
  const goesBack =
    Math.abs(angleDeg) >= U_TURN_DEG && street && isSameStreet(street, before.street);
  return goesBack ? 'u-turn' : maneuverOf(angleDeg);
}

/** Joins the stretches that a person would not think of as two. */
function joinStretches([first, ...rest]: readonly Stretch[]): Stretch[] {
  const joined = [first];
  rest.forEach((next, i) => {
    const current = joined[joined.length - 1];
    const isJog = current.distanceM < JOG_M;
    const staysOnStreet = next.street !== null && isSameStreet(next.street, current.street);
    if (next.maneuver === null || (next.maneuver === 'straight' && staysOnStreet)) {
      const isSlipRoad = !current.street && current.distanceM < SLIP_ROAD_M;
      if (next.street && (isJog || isSlipRoad)) current.street = next.street;
      else if (isWorthNaming(current, next, rest[i + 1])) return joined.push(next);
    } else if (isJog && current.exit === null && next.exit === null) {
      current.street = next.street;
      current.angleDeg = signedDeg(current.angleDeg + next.angleDeg);
      if (current.maneuver !== 'depart')
        current.maneuver = jogManeuver(joined[joined.length - 2], current);
    } else {
      return joined.push(next);
    }
    lengthen(current, next);
  });
  return joined;
}

export function createStepWriter(graph: StreetGraph, places: readonly Place[]): StepWriter {
  const names = readStreetNames(graph.names);
  const findLandmark = createLandmarkFinder(places);

  return ({ line, legs }, travel) => {
    const steps = joinStretches(splitAtTurns(graph, names, legs, travel)).map(
      ({ maneuver, street, exit, distanceM, durationS, pointIndex }): RouteStep => ({
        maneuver: maneuver ?? 'straight',
        street,
        landmark: street ? null : findLandmark(line[pointIndex]),
        bearingDeg: Math.round(bearingAlong(line, pointIndex)) % 360,
        exit,
        distanceM: Math.round(distanceM),
        durationS: Math.round(durationS),
        pointIndex,
      })
    );
    const pointIndex = line.length - 1;
    steps.push({
      maneuver: 'arrive',
      street: null,
      landmark: null,
      bearingDeg: Math.round(bearingAlong(line, pointIndex, -1) + 180) % 360,
      exit: null,
      distanceM: 0,
      durationS: 0,
      pointIndex,
    });
    return steps;
  };
}
