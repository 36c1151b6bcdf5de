import fc from 'fast-check';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { expect, it } from 'vitest';

import { haversineM } from '../../city/geometry';
import { buildStreetGraph } from '../build-graph';
import { createSavedStreets } from '../saved-streets';
import { PROFILE } from './sketch';

// Random towns on an uneven grid. The oracle shares nothing with the router: it reads the town
// itself, prunes nothing, and leaves the search to ngraph.path.

const SIDE = 6;
const NODES = Array.from({ length: SIDE * SIDE }, (_, node) => node);
const BLOCK_SIDES = NODES.flatMap((node) => [
  ...(node % SIDE < SIDE - 1 ? [[node, node + 1]] : []),
  ...(node + SIDE < NODES.length ? [[node, node + SIDE]] : []),
]);

const exactly = (length, item) => fc.array(item, { minLength: length, maxLength: length });
const gridLines = exactly(SIDE, fc.integer({ min: 0, max: 150 }));
const towns = fc
  .record({
    columns: gridLines,
    rows: gridLines,
    tags: exactly(
      BLOCK_SIDES.length,
      fc.record({
        highway: fc.constantFrom('residential', 'residential', 'tertiary', 'primary', 'path', 'no'),
        oneway: fc.constantFrom('no', 'no', 'no', 'no', 'yes', '-1'),
      })
    ),
    bollards: fc.array(fc.constantFrom(...NODES), { maxLength: 2 }),
    turns: exactly(12, fc.tuple(fc.constantFrom(...NODES), fc.nat(), fc.nat(), fc.boolean())),
  })
  .map(({ columns, rows, tags, bollards, turns }) => {
    const along = (lines, i) => (i * 170 + lines[i]) / 1e5;
    const pointOf = (node) => [
      84 + along(columns, node % SIDE),
      28 + along(rows, Math.floor(node / SIDE)),
    ];
    const ways = BLOCK_SIDES.map((nodeIds, id) => ({
      id,
      nodeIds,
      points: nodeIds.map(pointOf),
      tags: tags[id],
    }));
    const restrictions = turns.flatMap(([viaNodeId, from, to, isOnly]) => {
      const meeting = ways.filter(
        (way) => way.nodeIds.includes(viaNodeId) && speedOf(way, 'drive')
      );
      if (meeting.length === 0) return [];
      const [fromWayId, toWayId] = [from, to].map((pick) => meeting[pick % meeting.length].id);
      const restriction = isOnly ? 'only_left_turn' : 'no_left_turn';
      return [{ tags: { restriction }, fromWayId, viaNodeId, viaWayIds: [], toWayId }];
    });
    const nodeTags = new Map(bollards.map((node) => [node, { barrier: 'bollard' }]));
    return { ways, nodeTags, restrictions };
  });

function speedOf({ tags }, travel) {
  if (tags.highway === 'no') return 0;
  return (
    (travel === 'walk' ? PROFILE.walkSpeedKmh : (PROFILE.driveSpeedsKmh[tags.highway] ?? 0)) / 3.6
  );
}

function middleOf({ points: [a, b] }) {
  return [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2];
}

/** Returns the seconds from the middle of one way to the middle of another. */
function createOracle({ ways, nodeTags, restrictions }, travel) {
  const isDriving = travel === 'drive';
  const moves = ways
    .filter((way) => speedOf(way, travel))
    .flatMap((way) => {
      const [a, b] = way.nodeIds;
      const halfS = haversineM(...way.points) / speedOf(way, travel) / 2;
      return [
        { way, halfS, from: a, to: b, wrongWay: '-1' },
        { way, halfS, from: b, to: a, wrongWay: 'yes' },
      ].filter(({ wrongWay }) => !isDriving || way.tags.oneway !== wrongWay);
    });
  const isForbidden = (move, next) =>
    nodeTags.has(move.to)
      ? next.way !== move.way
      : restrictions.some(
          ({ tags, fromWayId, viaNodeId, toWayId }) =>
            fromWayId === move.way.id &&
            viaNodeId === move.to &&
            (toWayId === next.way.id) === tags.restriction.startsWith('no_')
        );

  const graph = createGraph();
  moves.forEach((move, i) => {
    graph.addLink(`from ${move.way.id}`, i, 0);
    graph.addLink(i, `to ${move.way.id}`, 0);
    moves.forEach((next, j) => {
      if (next.from !== move.to || (isDriving && isForbidden(move, next))) return;
      const isStraight = next.to - next.from === move.to - move.from;
      const turnS = next.way === move.way ? 30 : isStraight ? 0 : 5.3;
      graph.addLink(i, j, move.halfS + turnS + next.halfS);
    });
  });
  const finder = aStar(graph, { oriented: true, distance: (_, __, link) => link.data });
  return (from, to) => {
    const nodes = finder.find(`from ${from.id}`, `to ${to.id}`).reverse();
    if (nodes.length === 0) return Infinity;
    return nodes
      .slice(1)
      .reduce((sum, node, i) => sum + graph.getLink(nodes[i].id, node.id).data, 0);
  };
}

it.each(['drive', 'walk'])(
  '%s: routes and nearest cost what another search finds',
  async (travel) => {
    let compared = 0;
    await fc.assert(
      fc.asyncProperty(towns, exactly(7, fc.nat()), async (town, picks) => {
        const streets = createSavedStreets(buildStreetGraph(town, PROFILE), []);
        const route = (from, to) =>
          streets.route({ from: middleOf(from), to: middleOf(to), travel });
        // A trip from a way that is cut off starts on another, so only the joined-up ways are compared.
        const joined = [];
        for (const way of picks.map((pick) => town.ways[pick % town.ways.length])) {
          const { geometry } = await route(way, way);
          if (haversineM(geometry.coordinates[0], middleOf(way)) < 1) joined.push(way);
        }
        const [origin, ...targets] = joined;
        fc.pre(targets.length > 0);

        const oracle = createOracle(town, travel);
        const expectedS = targets.map((target) => oracle(origin, target));
        for (const [i, target] of targets.entries()) {
          expect(Math.abs((await route(origin, target)).durationS - expectedS[i])).toBeLessThan(
            1.5
          );
          compared++;
        }
        const request = {
          from: middleOf(origin),
          targets: targets.map(middleOf),
          travel,
          limit: 3,
        };
        const nearest = streets.nearest(request);
        const quickestS = [...expectedS].sort((a, b) => a - b).slice(0, 3);
        expect(nearest).toHaveLength(quickestS.length);
        nearest.forEach(({ index, durationS }, rank) => {
          expect(Math.abs(durationS - expectedS[index])).toBeLessThan(1.5);
          expect(Math.abs(durationS - quickestS[rank])).toBeLessThan(1.5);
        });
      }),
      { seed: 4, numRuns: 200 }
    );
    expect(compared).toBeGreaterThan(400);
  }
);
