import type { Place } from '../city/model';
import type { SavedStreets } from '../city/route';
import { findNearest } from './nearest';
import { RouteError } from './route-error';
import { createSearch } from './search';
import { MAX_SNAP_M, snapToRoad } from './snap';
import { createStepWriter, type StepWriter } from './steps';
import { openGraph } from './street-graph';
import { tracePath } from './trace';

const TOO_FAR = `is more than ${MAX_SNAP_M / 1000} km from the city's streets.`;

/** Routes on a dataset's street graph, with its places as landmarks. Throws on a damaged graph. */
export function createSavedStreets(bytes: Uint8Array, places: readonly Place[]): SavedStreets {
  const graph = openGraph(bytes);
  const search = createSearch(graph);
  // Made for the first route: the nearest list, which every launch waits for, needs no names.
  let writeSteps: StepWriter | undefined;

  return {
    nearest: (request) => findNearest(graph, search, request),

    async route({ from, to, travel }) {
      const layer = graph.layers[travel];
      const start = snapToRoad(graph, layer, from);
      if (!start) throw new RouteError('START_OFF_MAP', `The start ${TOO_FAR}`);
      const end = snapToRoad(graph, layer, to);
      if (!end) throw new RouteError('END_OFF_MAP', `The destination ${TOO_FAR}`);
      const [path] = search(layer, start, [end], 1);
      if (!path) throw new RouteError('NO_ROUTE', 'No road joins the start and the destination.');

      const trace = tracePath(graph, layer, path.arcs, start, end);
      writeSteps ??= createStepWriter(graph, places);
      return {
        distanceM: Math.round(path.distanceM),
        durationS: Math.round(path.durationS),
        geometry: { type: 'LineString', coordinates: trace.line },
        steps: writeSteps(trace, travel),
      };
    },
  };
}
