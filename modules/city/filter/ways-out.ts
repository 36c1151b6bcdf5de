import { haversineM, pointOf } from '../geometry';
import type { Ward } from '../model';
import { type Choice, choicesOf, withoutChoice } from './choices';
import type { Filter } from './filter';
import { findMatches } from './matches';
import type { PlaceIndex } from './place-index';
import type { StatusReader } from './traits';

/** Choices to drop from a filter that matches nothing, and what is left without them. */
export interface Loosening {
  readonly dropped: readonly Choice[];
  readonly filter: Filter;
  readonly count: number;
}

export interface NearbyWard {
  readonly ward: Ward;
  readonly count: number;
  /** In a straight line, from the middle of a chosen ward to this one's closest match. */
  readonly distanceM: number;
}

const NEARBY_WARDS = 3;

/**
 * A filter's conditions, those that people give up most readily first. An OR group is one
 * condition, since dropping a part of it can only take matches away.
 */
function conditionsOf(filter: Filter): Choice[][] {
  const choices = choicesOf(filter);
  const within = (...groups: Choice['group'][]): Choice[] =>
    choices.filter((choice) => groups.includes(choice.group));
  return [
    within('query'),
    within('hasPhone'),
    within('operators'),
    within('wardIds'),
    within('openNow'),
    ...within('services')
      .reverse()
      .map((service) => [service]),
    within('categories', 'subtypes'),
  ].filter((condition) => condition.length > 0);
}

/** One condition to drop where one is enough, else a set of them with none to spare. */
export function findLoosening(
  index: PlaceIndex,
  filter: Filter,
  statusOf: StatusReader
): Loosening | null {
  const without = (conditions: readonly Choice[][]): Loosening => {
    const dropped = conditions.flat();
    const looser = dropped.reduce(withoutChoice, filter);
    return { dropped, filter: looser, count: findMatches(index, looser, statusOf).length };
  };
  const conditions = conditionsOf(filter);
  for (const condition of conditions) {
    const loosening = without([condition]);
    if (loosening.count > 0) return loosening;
  }

  const loosening = without(
    conditions.reduceRight((dropped, condition) => {
      const fewer = dropped.filter((each) => each !== condition);
      return without(fewer).count > 0 ? fewer : dropped;
    }, conditions)
  );
  return loosening.count > 0 ? loosening : null;
}

/** The wards closest to the chosen ones in which the rest of the filter finds something. */
export function findNearbyWards(
  index: PlaceIndex,
  filter: Filter,
  statusOf: StatusReader
): NearbyWard[] {
  const chosen = index.wards.filter((ward) => filter.wardIds.includes(ward.id));
  if (chosen.length === 0) return [];

  const nearby = new Map<Ward, NearbyWard>();
  for (const i of findMatches(index, { ...filter, wardIds: [] }, statusOf)) {
    const ward: Ward | undefined = index.wards[index.wardSlots[i]];
    if (!ward || chosen.includes(ward)) continue;
    const point = pointOf(index.places[i]);
    const { count = 0, distanceM = Infinity } = nearby.get(ward) ?? {};
    const distancesM = chosen.map(({ labelPoint }) => haversineM(labelPoint, point));
    nearby.set(ward, { ward, count: count + 1, distanceM: Math.min(distanceM, ...distancesM) });
  }
  return [...nearby.values()].sort((a, b) => a.distanceM - b.distanceM).slice(0, NEARBY_WARDS);
}
