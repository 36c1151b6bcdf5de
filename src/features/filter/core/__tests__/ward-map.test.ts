import type { Ward } from '@modules/city/model';

import { drawWardsEvenly, drawWardsToScale } from '../ward-drawing';
import { isTappable, placeLabels, shapeAt, viewOf } from '../ward-view';

/** A square city cut along the same lines both ways, in hundredths of a degree. */
function gridOfWards(cuts: number[]): Ward[] {
  const spans = cuts.slice(1).map((to, i) => [cuts[i], to]);
  const steps = (from, to) => [0, 1, 2, 3].map((step) => from + ((to - from) * step) / 4);
  return spans
    .flatMap((across) => spans.map((up) => [...across, ...up]))
    .map(([west, east, south, north], i) => {
      const ring = [
        ...steps(west, east).map((x) => [x, south]),
        ...steps(south, north).map((y) => [east, y]),
        ...steps(east, west).map((x) => [x, north]),
        ...steps(north, south).map((y) => [west, y]),
        [west, south],
      ].map(([x, y]) => [84 + x / 100, 28 + y / 100]);
      return {
        id: `relation/${i}`,
        name: '',
        localName: null,
        number: i + 1,
        polygon: { type: 'MultiPolygon', coordinates: [[ring]] },
        labelPoint: [84, 28],
        localities: [],
        neighbourIds: [],
      };
    });
}

it('makes a tiny central ward as easy to tap as the large ones around it', () => {
  const wards = gridOfWards([0, 10, 11, 21]);
  const toScale = drawWardsToScale(wards);
  expect(isTappable(viewOf(toScale, 288, 288), toScale.shapes[4])).toBe(false);

  const drawing = drawWardsEvenly(wards);
  const view = viewOf(drawing, 288, 288);
  for (const { size } of drawing.shapes) expect(size * view.scale).toBeGreaterThan(48);
  const labels = placeLabels(drawing, view, ({ ward }) => String(ward.number));
  expect(labels.map(({ x, y }) => shapeAt(drawing, view, [x, y])?.ward)).toEqual(wards);
});

it('reaches a ward among hundreds by zooming in on it', () => {
  const drawing = drawWardsToScale(gridOfWards([...Array(20).keys()]));
  const whole = viewOf(drawing, 288, 288);
  const aimedAt = shapeAt(drawing, whole, [144, 144])!;
  expect([aimedAt.ward.number, isTappable(whole, aimedAt)]).toEqual([181, false]);

  const zoomed = viewOf(drawing, 288, 288, aimedAt);
  const above = shapeAt(drawing, zoomed, [144, 90])!;
  expect([above.ward.number, isTappable(zoomed, above)]).toEqual([182, true]);
});

it('picks nothing for a tap well outside the city', () => {
  const drawing = drawWardsToScale(gridOfWards([0, 1, 2]));
  expect(shapeAt(drawing, viewOf(drawing, 700, 288), [10, 144])).toBeUndefined();
});
