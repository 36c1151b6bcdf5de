import { haversineM } from '../../city/geometry';
import { buildStreetGraph } from '../build-graph';
import { createSavedStreets } from '../saved-streets';

export const PROFILE = {
  driveSpeedsKmh: { primary: 36, tertiary: 24, residential: 18 },
  walkSpeedKmh: 4.5,
  languages: ['ne'],
};

/**
 * Streets from a drawing in which each letter is a node. A column is 50 m and a row 100 m. A way
 * is named by its letters, and is residential unless its tags say otherwise.
 */
export function sketch(
  drawing,
  ways,
  { nodes = {}, restrictions = [], places = {}, scale = 1 } = {}
) {
  const at = {};
  drawing.split('\n').forEach((line, row) => {
    for (const { 0: letter, index } of line.matchAll(/\w/g)) {
      at[letter] = [10 + index * 0.00045 * scale, -row * 0.0009 * scale];
    }
  });
  const nodeId = (letter) => letter.charCodeAt(0);
  const wayId = (letters) => Object.keys(ways).indexOf(letters);

  const graph = buildStreetGraph(
    {
      ways: Object.entries(ways).map(([letters, tags]) => ({
        id: wayId(letters),
        tags: { highway: 'residential', ...tags },
        nodeIds: [...letters].map(nodeId),
        points: [...letters].map((letter) => at[letter]),
      })),
      nodeTags: new Map(Object.entries(nodes).map(([letter, tags]) => [nodeId(letter), tags])),
      restrictions: restrictions.map(([from, via, to, tags]) => ({
        tags,
        fromWayId: wayId(from),
        viaNodeId: Array.isArray(via) ? null : nodeId(via),
        viaWayIds: Array.isArray(via) ? via.map(wayId) : [],
        toWayId: wayId(to),
      })),
    },
    PROFILE
  );
  const streets = createSavedStreets(
    graph,
    Object.entries(places).map(([letter, place]) => {
      const [lon, lat] = at[letter];
      return { localName: null, lon, lat, ...place };
    })
  );
  const route = (from, to, travel = 'drive') =>
    streets.route({ from: at[from], to: at[to], travel });

  /** The letters that the route passes, in order. */
  const path = async (from, to, travel?) =>
    (await route(from, to, travel)).geometry.coordinates
      .map((point) => Object.keys(at).find((letter) => haversineM(point, at[letter]) < 2))
      .join('');

  return { at, graph, streets, route, path };
}
