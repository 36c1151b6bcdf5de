import fc from 'fast-check';

import { screenDistance } from '../camera';
import { CLUSTER_FROM, createClusterer } from '../clusters';
import { orderMatches } from '../match-order';
import { placePins } from '../place-pins';
import { pointsOf } from '../place-points';

const SEED = { seed: 7, numRuns: 40 };
const CENTER = [83.98, 28.21];

const placeAt = (subtype, east, north, index = 0) => ({
  id: `node/${index}`,
  subtype,
  lon: CENTER[0] + east / 1e5,
  lat: CENTER[1] + north / 1e5,
});
const offset = fc.integer({ min: -1500, max: 1500 });
const cities = fc
  .array(
    fc.tuple(fc.constantFrom('hospital', 'police', 'pharmacy', 'bank', 'hotel'), offset, offset),
    {
      minLength: 300,
      maxLength: 400,
    }
  )
  .map((rows) => rows.map((row, index) => placeAt(...row, index)));
const zooms = fc.integer({ min: 10, max: 18 });

const clustererOf = (places) => createClusterer(pointsOf(places), [...places.keys()]);
const viewOfAll = (zoom) => ({ center: CENTER, zoom, width: 20_000, height: 20_000 });
const isUrgent = (place) => place.subtype === 'hospital' || place.subtype === 'police';

describe('clustering', () => {
  it('starts at 50 markers in view, not counting those out of it', () => {
    const row = (count) => Array.from({ length: count }, (_, i) => placeAt('bank', i, 0, i));
    const view = { center: CENTER, zoom: 15, width: 400, height: 400 };
    const farAway = placeAt('bank', 5000, 0);

    expect(clustererOf([...row(49), farAway])(view)).toHaveLength(49);
    expect(clustererOf(row(CLUSTER_FROM))(view)).toHaveLength(1);
  });

  it('puts each place in exactly one marker', () => {
    fc.assert(
      fc.property(cities, zooms, (places, zoom) => {
        const members = clustererOf(places)(viewOfAll(zoom)).flat();
        expect(members.sort((a, b) => a - b)).toEqual([...places.keys()]);
      }),
      SEED
    );
  });

  it('never hides a hospital among lesser kinds, and from zoom 15 not at all', () => {
    fc.assert(
      fc.property(cities, zooms, (places, zoom) => {
        const withUrgent = clustererOf(places)(viewOfAll(zoom))
          .map((cluster) => cluster.map((index) => places[index]))
          .filter((members) => members.some(isUrgent));
        expect(withUrgent.flat().every(isUrgent)).toBe(true);
        expect(zoom < 15 || withUrgent.every((members) => members.length === 1)).toBe(true);
      }),
      SEED
    );
  });

  it('leaves room between the markers of lesser kinds', () => {
    fc.assert(
      fc.property(cities, zooms, (places, zoom) => {
        const spots = clustererOf(places)(viewOfAll(zoom))
          .map(([leader]) => places[leader])
          .filter((place) => !isUrgent(place))
          .map(({ lon, lat }) => [lon, lat]);
        const gaps = spots.flatMap((a, i) =>
          spots.slice(0, i).map((b) => screenDistance(a, b, zoom))
        );
        expect(gaps.filter((gap) => gap < 50)).toEqual([]);
      }),
      SEED
    );
  });

  it('makes the same clusters wherever the view is', () => {
    fc.assert(
      fc.property(cities, offset, (places, east) => {
        const panned = {
          center: [CENTER[0] + east / 3e5, CENTER[1]],
          zoom: 15,
          width: 500,
          height: 900,
        };
        const everywhere = clustererOf(places)(viewOfAll(15)).map(String);
        expect(everywhere).toEqual(expect.arrayContaining(clustererOf(places)(panned).map(String)));
      }),
      SEED
    );
  });

  it('shows a featured place by itself, whether or not the filter has it', () => {
    const places = Array.from({ length: 80 }, (_, i) => placeAt('pharmacy', i * 10 - 400, 0, i));
    const clusters = createClusterer(
      pointsOf(places),
      [...places.keys()].slice(1),
      [0, 40]
    )(viewOfAll(15));
    expect(clusters).toEqual(expect.arrayContaining([[0], [40]]));
    expect(clusters.flat()).toHaveLength(80);
  });

  it('names a pharmacy before five hotels', () => {
    const kinds = ['hotel', 'hotel', 'hotel', 'hotel', 'hotel', 'restaurant', 'pharmacy'];
    const places = kinds.map((kind, index) => placeAt(kind, 0, 0, index));
    const [{ pin }] = placePins(
      { places, clusters: [[...places.keys()]] },
      { t: (key) => key, names: { kind: String } }
    );
    expect(pin.look).toEqual({ type: 'cluster', kinds: ['pharmacy', 'hotel'], count: 7 });
  });
});

describe('the order of matches', () => {
  const points = pointsOf([
    placeAt('hotel', 10, 0),
    placeAt('hospital', 0, -900),
    placeAt('bank', 0, 0),
    placeAt('pharmacy', -300, 0),
  ]);

  it('is nearest first from an origin', () => {
    expect([...orderMatches(points, [0, 1, 3], CENTER)]).toEqual([0, 3, 1]);
  });

  it('is most urgent first with none', () => {
    expect([...orderMatches(points, [0, 1, 2, 3], undefined)]).toEqual([1, 3, 2, 0]);
  });

  it('keeps some apart at the end', () => {
    expect([...orderMatches(points, [0, 1, 3], CENTER, (place) => place === 0)]).toEqual([3, 1, 0]);
  });
});
