import type { StreetNetwork } from '../city/extract';
import { readNames } from '../city/names';
import type { CityProfile } from '../city/profile';
import { type Travel, TRAVEL_MODES } from '../city/route';
import { largestConnected, roadsAt, withoutDeadEnds } from './build/connectivity';
import { bannedRuns } from './build/restrictions';
import { buildShapes } from './build/shapes';
import { buildTopology, type Topology } from './build/topology';
import {
  BLOCKED,
  encodeGraph,
  JOINED,
  NO_CHOICE,
  OPEN,
  RESTRICTED,
  ROUNDABOUT,
  STOPPING,
  THROUGH,
} from './graph-format';
import type { TravelLayer } from './street-graph';
import { writeStreetNames } from './street-names';
import {
  allowsStopping,
  isRoundabout,
  isStreet,
  nodeBlocks,
  passageOf,
  type Speeds,
} from './street-rules';
import { readBans, writeBans } from './turns';

export { isStreet, isStreetNode } from './street-rules';

const MS_PER_M_AT_1_KMH = 3600;
const SLOWEST_MS_PER_M = 0xffff;

function buildLayer(
  topology: Topology,
  nodeTags: StreetNetwork['nodeTags'],
  banned: readonly (readonly number[])[],
  travel: Travel,
  speeds: Speeds
): TravelLayer {
  const { edges, arcHead, junctionByNodeId } = topology;
  const junctions = new Uint8Array(junctionByNodeId.size);
  for (const arc of banned.flatMap((run) => run.slice(0, -1))) junctions[arcHead[arc]] = RESTRICTED;
  for (const [nodeId, tags] of nodeTags) {
    const junction = junctionByNodeId.get(nodeId);
    if (junction !== undefined && nodeBlocks(tags, travel)) junctions[junction] = BLOCKED;
  }
  const rules = { junctions, bans: readBans(writeBans(banned)) };

  const allowed = new Uint8Array(arcHead.length);
  const localOnly = new Uint8Array(edges.length);
  const msPerM = new Uint16Array(edges.length).fill(SLOWEST_MS_PER_M);
  edges.forEach(({ way }, edge) => {
    const passage = passageOf(way.tags, travel, speeds);
    if (!passage) return;
    allowed[edge * 2] = Number(passage.forward);
    allowed[edge * 2 + 1] = Number(passage.backward);
    localOnly[edge] = Number(passage.localOnly);
    msPerM[edge] = Math.min(SLOWEST_MS_PER_M, Math.round(MS_PER_M_AT_1_KMH / passage.speedKmh));
  });

  const joined = largestConnected(topology, rules, allowed);
  const openToAll = withoutDeadEnds(topology, rules, joined).map((isKept, arc) =>
    localOnly[arc >> 1] ? 0 : isKept
  );
  const through = largestConnected(topology, rules, openToAll);
  return {
    ...rules,
    arcs: allowed.map((isAllowed, arc) => {
      if (!through[arc]) return joined[arc] ? JOINED : isAllowed * OPEN;
      const head = arcHead[arc];
      return junctions[head] === 0 && roadsAt(topology, through, head).length === 2
        ? NO_CHOICE
        : THROUGH;
    }),
    msPerM,
    fastestMsPerM: msPerM.reduce((least, pace) => Math.min(least, pace), SLOWEST_MS_PER_M),
  };
}

/** The bytes that `createSavedStreets` routes on, for driving and for walking. */
export function buildStreetGraph(
  { ways, nodeTags, restrictions }: StreetNetwork,
  profile: Speeds & Pick<CityProfile, 'languages'>
): Uint8Array {
  const streets = ways.filter(
    ({ tags }) => isStreet(tags) && TRAVEL_MODES.some((travel) => passageOf(tags, travel, profile))
  );
  const topology = buildTopology(streets, nodeTags);
  const banned = bannedRuns(topology, restrictions);
  const drive = buildLayer(topology, nodeTags, banned, 'drive', profile);
  const walk = buildLayer(topology, nodeTags, [], 'walk', profile);
  const edgeTags = topology.edges.map(({ way }) => way.tags);
  return encodeGraph({
    ...topology,
    ...buildShapes(topology),
    ...writeStreetNames(edgeTags.map((tags) => readNames(tags, profile.languages))),
    edgeFlags: Uint8Array.from(
      edgeTags,
      (tags) => (isRoundabout(tags) ? ROUNDABOUT : 0) | (allowsStopping(tags) ? STOPPING : 0)
    ),
    driveArcs: drive.arcs,
    driveJunctions: drive.junctions,
    driveMsPerM: drive.msPerM,
    walkArcs: walk.arcs,
    walkJunctions: walk.junctions,
    walkMsPerM: walk.msPerM,
    fastestMsPerM: Uint16Array.of(drive.fastestMsPerM, walk.fastestMsPerM),
    bans: writeBans(banned),
  });
}
