import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { decodeGraph, encodeGraph } from '../graph-format';
import { createSavedStreets } from '../saved-streets';
import { sketch } from './sketch';

const { graph, at } = sketch(
  `
  a b c
  d e f g
  h i j`,
  { abc: { name: 'Top Road' }, de: {}, efg: {}, hij: { oneway: 'yes' }, adh: {}, bei: {}, cfj: {} },
  { restrictions: [['de', 'e', 'efg', { restriction: 'no_straight_on' }]] }
);
const trip = { from: at.d, to: at.g, travel: 'drive' };
const open = (bytes) => createSavedStreets(bytes, []);
const REFUSAL = /^The street graph cannot be read/;
const FUZZ = { seed: 7, numRuns: 2000 };

describe('the street graph’s bytes', () => {
  it('open wherever they lie in a buffer', async () => {
    const shifted = Buffer.concat([Buffer.alloc(3), graph]).subarray(3);
    expect(await open(shifted).route(trip)).toEqual(await open(graph).route(trip));
  });

  it('are refused with any one bit flipped', () => {
    for (let bit = 0; bit < graph.length * 8; bit++) {
      const damaged = graph.slice();
      damaged[bit >> 3] ^= 1 << (bit & 7);
      expect(() => open(damaged)).toThrow(REFUSAL);
    }
  });

  it('are refused when cut short anywhere', () => {
    for (let length = 0; length < graph.length; length++) {
      expect(() => open(graph.subarray(0, length))).toThrow(REFUSAL);
    }
  });

  it('are refused when they are junk', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 400, size: 'max' }), (junk) => {
        expect(() => open(junk)).toThrow(REFUSAL);
      }),
      FUZZ
    );
  });

  it('cause no hang and no crash when damaged behind a valid checksum', async () => {
    const names = Object.keys(decodeGraph(graph));
    const change = fc.tuple(
      fc.constantFrom(...names),
      fc.nat(),
      fc.oneof(fc.nat(40), fc.integer())
    );
    const cut = fc.option(fc.tuple(fc.constantFrom(...names), fc.nat(20)), { freq: 2 });
    await fc.assert(
      fc.asyncProperty(fc.array(change, { maxLength: 8 }), cut, async (changes, shortened) => {
        const sections = { ...decodeGraph(graph.slice()) };
        for (const [name, i, value] of changes) sections[name][i % sections[name].length] = value;
        if (shortened) sections[shortened[0]] = sections[shortened[0]].subarray(0, shortened[1]);
        const use = async () => {
          const streets = open(encodeGraph(sections));
          streets.nearest({ ...trip, targets: [at.a, at.j], limit: 2 });
          return (await streets.route(trip)).geometry.type;
        };
        expect(await use().catch(String)).toMatch(/^LineString|^RouteError|graph cannot be read/);
      }),
      FUZZ
    );
  });
});
