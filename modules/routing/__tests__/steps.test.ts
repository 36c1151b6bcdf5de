import { describe, expect, it } from 'vitest';

import { sketch } from './sketch';

async function told({ route }, from, to, travel?) {
  const { steps } = await route(from, to, travel);
  return steps
    .map(({ maneuver, exit, street, landmark }) =>
      [maneuver, exit, street?.name, landmark && `at ${landmark.name}`].filter(Boolean).join(' ')
    )
    .join(', ');
}

const CROSSROADS = `
      n
     S
  w   cT  e

      s`;

describe('steps', () => {
  it('give each turn its street, heading, length and place on the line', async () => {
    const { route, at } = sketch(CROSSROADS, {
      scn: { name: 'Temple Road' },
      wce: { name: 'New Road', 'name:ne': 'नयाँ सडक' },
    });
    const { steps, geometry } = await route('s', 'w');
    expect(steps).toMatchObject([
      { maneuver: 'depart', street: { name: 'Temple Road' }, bearingDeg: 0, distanceM: 200 },
      { maneuver: 'left', street: { name: 'New Road', localName: 'नयाँ सडक' }, bearingDeg: 270 },
      { maneuver: 'arrive', distanceM: 0, pointIndex: geometry.coordinates.length - 1 },
    ]);
    expect(geometry.coordinates[steps[1].pointIndex]).toEqual(
      at.c.map((x) => expect.closeTo(x, 5))
    );
  });

  it('name a landmark only where the street has no name', async () => {
    const places = {
      T: { name: 'Shiva Mandir', category: 'religious' },
      S: { name: 'Far Tea Shop', category: 'other' },
    };
    const town = sketch(CROSSROADS, { scn: { name: 'Temple Road' }, wce: {} }, { places });
    expect(await told(town, 's', 'e')).toBe('depart Temple Road, right at Shiva Mandir, arrive');
    expect(await told(town, 'e', 's')).toBe('depart, left Temple Road, arrive');
  });

  it.each([
    ['Aadarsha Marg', 'Adarsha Marga', 2],
    ['Health post Road', 'Healthpost Rd', 2],
    ['Prithvi Rajmarga', 'Prithivi Highway', 2],
    ['Chipledhunga', 'चिप्लेढुंगा', 2],
    ['Naya Bazar', 'नयाँ बजार', 2],
    ['Gyan Marg', 'gyan marga,nadipur', 2],
    ['Sangam Marg', 'संगम मार्ग', 2],
    ['Avenue Prince Héréditaire', 'avenue prince hereditaire', 2],
    ['Lakeside Road', 'FIXME', 2],
    ['Lakeside Road', 'Baidam Road', 3],
    ['1st Street', '11st Street', 3],
    ['Annapurna Marg Lane C', 'Annapurna Marg Lane D', 3],
    ['Ram Path Lane A', 'Ram Path Lane E', 3],
  ])('from %s straight into %s are %i', async (first, second, count) => {
    const { route } = sketch('a     b     c', { ab: { name: first }, bc: { name: second } });
    expect((await route('a', 'c')).steps).toHaveLength(count);
  });

  it('pass over the name of a short bridge', async () => {
    const road = { name: 'Lake Road' };
    const town = sketch('a     b     c     d', { ab: road, bc: { name: 'Seti Bridge' }, cd: road });
    expect(await told(town, 'a', 'd')).toBe('depart Lake Road, arrive');
  });

  it('say nothing at a bend with no other way to go', async () => {
    expect(await told(sketch(CROSSROADS, { sc: {}, ce: {} }), 's', 'e')).toBe('depart, arrive');
  });

  it('make one U-turn of the two turns across a divided road', async () => {
    const road = { name: 'Ring Road', oneway: 'yes' };
    const town = sketch(
      `
      a s         b   c
      f t         e   d`,
      { asbc: road, detf: road, cd: {}, fa: {}, be: {} },
      { scale: 0.1 }
    );
    expect(await told(town, 's', 't')).toBe('depart Ring Road, u-turn Ring Road, arrive');
  });

  const FORK = `
    l r

     c
     s`;

  it('say which side of a fork to keep', async () => {
    const town = sketch(FORK, { scl: {}, cr: {} });
    expect(await told(town, 's', 'l')).toBe('depart, slight-left, arrive');
    expect(await told(town, 's', 'r')).toBe('depart, slight-right, arrive');
  });

  it('mention a lane that forks off the main road only to those who take it', async () => {
    const town = sketch(FORK, { scl: { highway: 'primary' }, cr: {} });
    expect(await told(town, 's', 'l')).toBe('depart, arrive');
    expect(await told(town, 's', 'r')).toBe('depart, slight-right, arrive');
  });

  it('count a roundabout’s exits, and not the roads that only enter it', async () => {
    const town = sketch(
      `
            n
            c
      w   b   d   e
            a
            s`,
      {
        abcda: { junction: 'roundabout' },
        sa: {},
        wb: { oneway: 'yes' },
        cnw: { name: 'North Road' },
        de: { name: 'East Road' },
      }
    );
    expect(await told(town, 's', 'n')).toBe('depart, roundabout 1 North Road, arrive');
    expect(await told(town, 's', 'e')).toBe('depart, roundabout 2 East Road, arrive');
    expect([await town.path('s', 'e'), await town.path('s', 'e', 'walk')]).toEqual([
      'sabcde',
      'sade',
    ]);
  });
});
