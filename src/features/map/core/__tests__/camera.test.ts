import { toWorld } from '@modules/city/tile-grid';
import fc from 'fast-check';

import { cameraFor, MAX_ZOOM, openCenter, worldSize } from '../camera';

const VIEW = { center: [83.98, 28.21], zoom: 15, width: 390, height: 780 };
const INSETS = { top: 120, bottom: 330, left: 0 };

function onScreen(point, camera) {
  const [x, y] = toWorld(point);
  const [middleX, middleY] = toWorld(camera.center);
  const size = worldSize(camera.zoom);
  return [VIEW.width / 2 + (x - middleX) * size, VIEW.height / 2 + (y - middleY) * size];
}

function isUncovered(point, camera) {
  const [x, y] = onScreen(point, camera);
  return x > 0 && x < VIEW.width && y > INSETS.top && y < VIEW.height - INSETS.bottom;
}

const points = fc
  .tuple(fc.integer({ min: 83_800, max: 84_150 }), fc.integer({ min: 28_080, max: 28_340 }))
  .map(([lon, lat]) => [lon / 1000, lat / 1000]);

it('fits any points between the controls and the panel', () => {
  fc.assert(
    fc.property(fc.array(points, { minLength: 1 }), (chosen) => {
      const camera = cameraFor({ points: chosen }, VIEW, INSETS);
      expect(chosen.every((point) => isUncovered(point, camera))).toBe(true);
    }),
    { seed: 3 }
  );
});

it('centres one point in the open part, no closer than the map goes', () => {
  const camera = cameraFor({ points: [[84, 28.2]], maxZoom: 25 }, VIEW, INSETS);
  expect(camera.zoom).toBe(MAX_ZOOM);
  expect(openCenter(camera, INSETS)).toEqual([expect.closeTo(84, 7), expect.closeTo(28.2, 7)]);
});

it('moves for a gentle focus only when the point is covered', () => {
  const [inSight, underPanel] = [
    [83.981, 28.213],
    [83.98, 28.2],
  ];
  const gently = (point) => cameraFor({ points: [point], gentle: true }, VIEW, INSETS);

  expect(gently(inSight)).toEqual({ center: VIEW.center, zoom: 15 });
  expect(isUncovered(underPanel, VIEW)).toBe(false);
  expect(isUncovered(underPanel, gently(underPanel))).toBe(true);
  expect(gently(underPanel).zoom).toBe(15);
});
