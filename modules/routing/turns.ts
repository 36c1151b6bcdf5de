import { BEARINGS_PER_TURN, BLOCKED, TICKS_PER_S } from './graph-format';

/** For each arc, the runs of arcs after which it is forbidden, the latest arc first. */
export type Bans = ReadonlyMap<number, readonly (readonly number[])[]>;

export interface TurnRules {
  readonly junctions: Uint8Array;
  readonly bans: Bans;
}

export const NO_ARC = -1;
/** Turning right round is the dearest turn. */
export const U_TURN_TICKS = 30 * TICKS_PER_S;
/** Makes a right angle cost 5 s, and a gentle bend next to nothing. */
const TURN_STEEPNESS = 2.5;
const HALF_TURN = BEARINGS_PER_TURN / 2;

/** Time lost in a turn, by the bearing of the way on less the bearing of the way back. */
export const TURN_TICKS = Int32Array.from(
  { length: BEARINGS_PER_TURN },
  (_, between) => U_TURN_TICKS * (Math.abs(between - HALF_TURN) / HALF_TURN) ** TURN_STEEPNESS
);

export function writeBans(runs: readonly (readonly number[])[]): Uint32Array {
  return Uint32Array.from(runs.flatMap((run) => [run.length, ...run]));
}

export function readBans(section: Uint32Array): Bans {
  const bans = new Map<number, number[][]>();
  for (let at = 0; at < section.length; at += section[at] + 1) {
    const [last, ...before] = Array.from(section.subarray(at + 1, at + 1 + section[at])).reverse();
    bans.set(last, [...(bans.get(last) ?? []), before]);
  }
  return bans;
}

/** Without `cameFrom`, each arc's forerunner, only the bans on a single turn are seen. */
export function mayTurn(
  rules: TurnRules,
  junction: number,
  from: number,
  to: number,
  cameFrom?: Int32Array
): boolean {
  if (rules.junctions[junction] === 0) return true;
  if (rules.junctions[junction] & BLOCKED) return to === (from ^ 1);
  return !rules.bans.get(to)?.some((run) => {
    let arc = from;
    for (const banned of run) {
      if (banned !== arc) return false;
      arc = cameFrom?.[arc] ?? NO_ARC;
    }
    return true;
  });
}
