import { describe, expect, it } from 'vitest';

import { isStreet } from '../build-graph';
import { sketch } from './sketch';

/** The short way from s to t is along `ab`, and the long way is round by c and d. */
const BLOCK = `
  s a m b t
    c   d`;
const block = (tags, extras?) => sketch(BLOCK, { sa: {}, amb: tags, bt: {}, acdb: {} }, extras);
const [SHORT, LONG] = ['sambt', 'sacdbt'];

describe('a way’s tags', () => {
  it.each([
    [{}, SHORT, SHORT],
    [{ oneway: 'yes' }, SHORT, SHORT],
    [{ oneway: '-1' }, LONG, SHORT],
    [{ oneway: 'reversible' }, LONG, SHORT],
    [{ 'oneway:foot': '-1' }, SHORT, LONG],
    [{ highway: 'footway' }, LONG, SHORT],
    [{ highway: 'footway', access: 'yes' }, LONG, SHORT],
    [{ highway: 'motorway' }, SHORT, LONG],
    [{ highway: 'construction' }, LONG, LONG],
    [{ access: 'private' }, LONG, LONG],
    [{ access: 'no', foot: 'yes' }, LONG, SHORT],
    [{ motor_vehicle: 'no' }, LONG, SHORT],
    [{ motor_vehicle: 'no', motorcar: 'yes' }, SHORT, SHORT],
    [{ motor_vehicle: 'destination' }, LONG, SHORT],
    [{ foot: 'no' }, SHORT, LONG],
    [{ maxspeed: '5' }, LONG, SHORT],
  ])('%o: drives %s, walks %s', async (tags, driven, walked) => {
    const { path } = block(tags);
    expect([await path('s', 't', 'drive'), await path('s', 't', 'walk')]).toEqual([driven, walked]);
  });

  it('lets local traffic in and out of a street that is closed to through traffic', async () => {
    const { path } = block({ access: 'destination' });
    expect([await path('s', 'm'), await path('m', 't')]).toEqual(['sam', 'mbt']);
  });

  it('takes its speeds from the profile', async () => {
    const { route } = sketch('a                   b', { ab: { highway: 'primary_link' } });
    expect(await route('a', 'b')).toMatchObject({ distanceM: 1001, durationS: 100 });
    expect(await route('a', 'b', 'walk')).toMatchObject({ distanceM: 1001, durationS: 801 });
  });

  it('wants no way that cannot be travelled', () => {
    const wanted = ['steps', 'trunk_link', 'proposed', 'raceway', 'constructor'].filter((highway) =>
      isStreet({ highway })
    );
    expect(wanted).toEqual(['steps', 'trunk_link']);
  });
});

describe('a barrier', () => {
  it.each([
    [{ barrier: 'bollard' }, LONG, SHORT],
    [{ barrier: 'bollard', motorcar: 'yes' }, SHORT, SHORT],
    [{ barrier: 'gate' }, SHORT, SHORT],
    [{ barrier: 'gate', access: 'private' }, LONG, LONG],
    [{ barrier: 'wall' }, LONG, LONG],
  ])('%o: drives %s, walks %s', async (tags, driven, walked) => {
    const { path } = block({}, { nodes: { m: tags } });
    expect([await path('s', 't', 'drive'), await path('s', 't', 'walk')]).toEqual([driven, walked]);
  });
});

describe('a turn restriction', () => {
  const CROSSROADS = `
      n x
    w c e
      s`;
  const crossroads = (...restriction) =>
    sketch(
      CROSSROADS,
      { sc: {}, cw: {}, cn: { oneway: 'yes' }, nxec: { oneway: 'yes' } },
      { restrictions: [restriction] }
    );

  it.each([
    ['cw', { restriction: 'no_left_turn' }, 'scnxecw'],
    ['cn', { restriction: 'only_straight_on' }, 'scnxecw'],
    ['cw', { 'restriction:motorcar': 'no_left_turn' }, 'scnxecw'],
    ['cw', { 'restriction:hgv': 'no_left_turn' }, 'scw'],
    ['cw', { restriction: 'no_left_turn', except: 'psv;motorcar' }, 'scw'],
    ['missing', { restriction: 'only_straight_on' }, 'scw'],
  ])('onto %s, %o, drives %s', async (to, tags, driven) => {
    const { path } = crossroads('sc', 'c', to, tags);
    expect([await path('s', 'w'), await path('s', 'w', 'walk')]).toEqual([driven, 'scw']);
  });

  it('along a way binds only those who came by its first way', async () => {
    const oneway = { oneway: 'yes' };
    const { path } = sketch(
      `
          n
      a s b c
      f t e d`,
      { asb: oneway, bcde: oneway, etf: oneway, fa: oneway, be: {}, nb: {} },
      { restrictions: [['asb', ['be'], 'etf', { restriction: 'no_u_turn' }]] }
    );
    expect([await path('s', 't'), await path('n', 't')]).toEqual(['sbcdet', 'nbet']);
  });
});

describe('the ends of a trip', () => {
  const RING = `
      P   Q
    a p m q b

    d       c`;

  it('meet the road mid-street, in either direction', async () => {
    const { path, route } = sketch(RING, { apmqbcda: {} });
    expect([await path('P', 'Q'), await path('Q', 'P')]).toEqual(['pmq', 'qmp']);
    expect((await route('P', 'Q')).distanceM).toBe(200);
  });

  it('go round the block to a door just behind on a one-way street', async () => {
    expect(await sketch(RING, { apmqbcda: { oneway: 'yes' } }).path('Q', 'P')).toBe('qbcdap');
  });

  it('may be the same spot', async () => {
    const { distanceM, geometry, steps } = await sketch(RING, { apb: {} }).route('P', 'p');
    expect([distanceM, geometry.coordinates.length]).toEqual([0, 2]);
    expect(steps.map((step) => step.maneuver)).toEqual(['depart', 'arrive']);
  });

  it.each([
    ['an island', { xy: {} }],
    ['a tunnel', { axyb: { tunnel: 'yes' } }],
    ['a one-way street with no way out', { axy: { oneway: 'yes' } }],
  ])('are never on %s', async (_, nearerWay) => {
    const drawing = `
      x P y
      a p b c`;
    expect(await sketch(drawing, { apb: {}, bc: {}, ...nearerWay }).path('P', 'c')).toBe('pbc');
  });

  it('are refused far from any street, with the end at fault', async () => {
    const { streets, at } = block({});
    const route = (from, to) => streets.route({ from, to, travel: 'drive' });
    await expect(route([11, 0], at.t)).rejects.toMatchObject({ code: 'START_OFF_MAP' });
    await expect(route(at.s, [NaN, 0])).rejects.toMatchObject({ code: 'END_OFF_MAP' });
  });

  it('are refused in a city with no streets', async () => {
    const { streets, route, at } = sketch('a b', {});
    await expect(route('a', 'b')).rejects.toThrow(/from the city's streets/);
    expect(streets.nearest({ from: at.a, targets: [at.b], travel: 'walk', limit: 1 })).toEqual([]);
  });
});
