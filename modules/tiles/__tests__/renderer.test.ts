import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { TILE_PIXELS } from '../../city/tile-grid';
import { packBasemap, unpackBasemap } from '../basemap';
import { layOutLabels } from '../labels';
import { createRenderer } from '../renderer';
import { COLORS } from '../style';

// The tile whose north-west corner is 0° 0°. Points in it are given in hundredths of its side.
const TILE = { z: 16, x: 2 ** 15, y: 2 ** 15 };
const at = ([x, y]) => [(x * 3.6) / 2 ** 16, (-y * 3.6) / 2 ** 16];
const CITY = {
  bounds: { bbox: [...at([0, 100]), ...at([100, 0])] },
  profile: { languages: ['ne'] },
};

const point = (tags, xy) => ({ tags, geometry: { type: 'Point', coordinates: at(xy) } });
const line = (tags, ...xys) => ({
  tags,
  geometry: { type: 'LineString', coordinates: xys.map(at) },
});
const square = (from, to) =>
  [
    [from, from],
    [from, to],
    [to, to],
    [to, from],
    [from, from],
  ].map(at);
const area = (tags, ...rings) => ({
  tags,
  geometry: { type: 'MultiPolygon', coordinates: [rings] },
});
const shapesOf = (features) => unpackBasemap(packBasemap(features, CITY));

async function draw(features, tile = TILE) {
  const rgb = await sharp(createRenderer(shapesOf(features))(tile))
    .raw()
    .toBuffer();
  const pixels = rgb
    .toString('hex')
    .toUpperCase()
    .match(/.{6}/g)
    .map((hex) => `#${hex}`);
  const toPixels = (hundredths) => Math.floor((hundredths * TILE_PIXELS) / 100);
  return {
    colorAt: (x, y) => pixels[toPixels(y) * TILE_PIXELS + toPixels(x)],
    count: (color) => pixels.filter((pixel) => pixel === color).length,
  };
}

describe('shapes', () => {
  it('draws roads over water, and leaves an island dry', async () => {
    const { colorAt } = await draw([
      line({ highway: 'primary' }, [-500, 20], [-400, 20], [500, 20]),
      area({ natural: 'water' }, square(-900, 90), square(40, 60)),
      area({ building: 'yes' }, square(45, 50)),
    ]);
    expect([colorAt(50, 20), colorAt(20, 50), colorAt(55, 55), colorAt(47, 47)]).toEqual([
      COLORS.highway,
      COLORS.water,
      COLORS.ground,
      COLORS.building,
    ]);
  });

  it('draws a closed road as a ring', async () => {
    const { colorAt } = await draw([area({ highway: 'residential' }, square(30, 70))]);
    expect([colorAt(30, 50), colorAt(50, 50)]).toEqual([COLORS.road, COLORS.ground]);
  });

  it('draws a tunnel dashed, not as a road', async () => {
    const { count } = await draw([line({ highway: 'secondary', tunnel: 'yes' }, [0, 9], [99, 9])]);
    expect(count(COLORS.road)).toBe(0);
    expect(count(COLORS.casing)).toBeGreaterThan(1000);
  });
});

describe('the sea', () => {
  const coast = (...xys) => line({ natural: 'coastline' }, ...xys);

  it.each([
    [
      'east',
      [
        [-9, 50],
        [50, 55],
        [109, 50],
      ],
      [50, 90],
      [50, 10],
    ],
    [
      'west',
      [
        [109, 50],
        [50, 55],
        [-9, 50],
      ],
      [50, 10],
      [50, 90],
    ],
    [
      'north and stops short',
      [
        [50, 95],
        [55, 50],
        [50, 5],
      ],
      [90, 2],
      [10, 2],
    ],
    [
      'round a corner',
      [
        [50, 109],
        [50, 50],
        [109, 50],
      ],
      [90, 90],
      [10, 90],
    ],
  ])('lies to the right of a coast that runs %s', async (_, [a, b, c], wet, dry) => {
    const { colorAt } = await draw([coast(b, c), coast(a, b)]);
    expect([colorAt(...wet), colorAt(...dry)]).toEqual([COLORS.water, COLORS.ground]);
  });

  it('surrounds an island', async () => {
    const { colorAt } = await draw([area({ natural: 'coastline' }, square(30, 70))]);
    expect([colorAt(10, 10), colorAt(50, 50)]).toEqual([COLORS.water, COLORS.ground]);
  });
});

describe('names', () => {
  const lakeside = { place: 'suburb', name: 'लेकसाइड', 'name:en': 'Lakeside' };
  const linesOf = (features) =>
    layOutLabels(shapesOf(features), 16).map((label) => label.lettering.lines);

  it('shows both scripts, Latin first', () => {
    expect(linesOf([point(lakeside, [50, 50])])).toEqual([['Lakeside', 'लेकसाइड']]);
  });

  it('drops the lesser of two names that would touch', () => {
    const hamlet = (name, xy) => point({ place: 'hamlet', name }, xy);
    const features = [hamlet('Near', [55, 52]), hamlet('Far', [50, 90]), point(lakeside, [50, 50])];
    expect(linesOf(features).map(([name]) => name)).toEqual(['Lakeside', 'Far']);
  });

  it('names a street that is mapped in pieces shorter than its name, the right way up', () => {
    const pieces = [90, 70, 50, 30].map((x) =>
      line({ highway: 'residential', name: 'Rue Princesse Florestine' }, [x, 50], [x - 20, 50])
    );
    expect(layOutLabels(shapesOf(pieces), 16).map(({ angle }) => Math.abs(angle))).toEqual([0]);
  });

  it('loses none of a name that crosses a tile edge', async () => {
    const inkOf = async (x, tile) =>
      (await draw([point(lakeside, [x, 50])], tile)).count(COLORS.name);
    const halves = [await inkOf(100), await inkOf(100, { ...TILE, x: TILE.x + 1 })];
    expect(Math.min(...halves)).toBeGreaterThan(200);
    expect((halves[0] + halves[1]) / (await inkOf(50))).toBeCloseTo(1, 1);
  });
});
