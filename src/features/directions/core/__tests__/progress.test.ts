import { METRES_PER_DEGREE } from '@modules/city/geometry';

import { projectOnLine, routeAhead } from '../progress';

const at = (eastM, northM) => [eastM / METRES_PER_DEGREE, northM / METRES_PER_DEGREE];
const step = (maneuver, pointIndex, distanceM, durationS) => ({
  maneuver,
  pointIndex,
  distanceM,
  durationS,
  street: null,
  landmark: null,
  bearingDeg: 0,
  exit: null,
});

// A fast kilometre north, then a slow 500 m east.
const route = {
  distanceM: 1500,
  durationS: 300,
  geometry: { type: 'LineString', coordinates: [at(0, 0), at(0, 400), at(0, 1000), at(500, 1000)] },
  steps: [step('depart', 0, 1000, 100), step('right', 2, 500, 200), step('arrive', 3, 0, 0)],
};

test.each([
  ['at the start', at(0, 0), 1500, 300, ['depart', 'right', 'arrive']],
  ['beside the road', at(15, 750), 750, 225, ['straight', 'right', 'arrive']],
  ['in the turn', at(10, 1000), 490, 196, ['right', 'arrive']],
  ['past the turn', at(250, 1000), 250, 100, ['straight', 'arrive']],
  ['past the end', at(600, 1000), 0, 0, ['straight', 'arrive']],
])('what is left %s', (_, position, distanceM, durationS, maneuvers) => {
  const ahead = routeAhead(route, position);
  expect(ahead.distanceM).toBeCloseTo(distanceM, 0);
  expect(ahead.durationS).toBeCloseTo(durationS, 0);
  expect(ahead.steps.map(({ maneuver }) => maneuver)).toEqual(maneuvers);
});

test('a route with no steps shortens evenly', () => {
  const ahead = routeAhead({ ...route, steps: [] }, at(0, 750));
  expect(ahead.distanceM).toBeCloseTo(750, 0);
  expect(ahead.durationS).toBeCloseTo(150, 0);
});

test('a line of no length still gives a distance', () => {
  expect(projectOnLine([at(0, 0), at(0, 0)], at(30, 40)).offsetM).toBeCloseTo(50, 1);
});
