import { narrowTo } from '@modules/city/filter/choices';
import { UNASSIGNED } from '@modules/city/filter/filter';
import { findMatches } from '@modules/city/filter/matches';
import { placeIndexOf } from '@modules/city/filter/place-index';
import type { Place } from '@modules/city/model';
import { createOpenStatusReader } from '@modules/city/open-status';
import fc from 'fast-check';

import { launch } from '../../../../../test/app/launch';
import { anyFilter, referenceMatches } from '../../../../../test/reference-filter';
import { figuresOf, percentOf, sumOf, type Tally } from '../figures';
import { shadesUpTo } from '../shades';

function countBy(places: readonly Place[], keyOf: (place: Place) => string) {
  const counts: Record<string, number> = {};
  for (const key of places.map(keyOf)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

const countsIn = (tallies: readonly Tally[]) =>
  Object.fromEntries(tallies.map(({ id, count }) => [id, count]));

async function openTown() {
  const { city } = (await launch()).shown();
  const statusOf = createOpenStatusReader(city.profile.timeZone, new Date('2027-01-07T14:00:00Z'));
  return { city, statusOf, index: placeIndexOf(city) };
}

it('agrees with a plain count, and its bars add up to the total', async () => {
  const { city, index, statusOf } = await openTown();
  fc.assert(
    fc.property(anyFilter(city), (filter) => {
      const places = referenceMatches(city.places, filter, statusOf);
      const byWard = countBy(places, (place) => place.wardId ?? UNASSIGNED);
      const figures = figuresOf(index, findMatches(index, filter, statusOf), filter.wardIds);
      const wards = [...figures.topWards, ...figures.otherWards];

      expect(figures.total).toBe(places.length);
      expect(figures.withPhone).toBe(places.filter((place) => place.phones.length > 0).length);
      expect(countsIn(figures.categories)).toEqual(countBy(places, (place) => place.category));
      expect(countsIn(figures.kinds)).toEqual(countBy(places, (place) => place.subtype));
      expect(countsIn(wards)).toEqual(byWard);
      expect(figures.topWards).toHaveLength(Math.min(15, wards.length));
      expect(figures.wardCount).toBe(city.wards.filter(({ id }) => id in byWard).length);
      expect(figures.emptyWards.map(({ id }) => id)).toEqual(
        city.wards
          .map(({ id }) => id)
          .filter((id) => !(id in byWard) && (!filter.wardIds[0] || filter.wardIds.includes(id)))
      );
      for (const bars of [figures.categories, figures.kinds, wards]) {
        const counts = bars.map(({ count }) => count);
        expect(sumOf(bars)).toBe(places.length);
        expect(counts).toEqual([...counts].sort((a, b) => b - a));
      }
    }),
    { seed: 3, numRuns: 150 }
  );
});

it('gives each bar the count that a tap on it leaves', async () => {
  const { city, index, statusOf } = await openTown();
  fc.assert(
    fc.property(anyFilter(city), (filter) => {
      const figures = figuresOf(index, findMatches(index, filter, statusOf), filter.wardIds);
      const bars = [
        ...figures.categories.map((bar) => ({ ...bar, group: 'categories' as const })),
        ...figures.kinds.map((bar) => ({ ...bar, group: 'subtypes' as const })),
        ...figures.topWards.map((bar) => ({ ...bar, group: 'wardIds' as const })),
        { count: figures.withPhone, group: 'hasPhone' as const },
      ];
      for (const bar of bars)
        expect(findMatches(index, narrowTo(index, filter, bar), statusOf).length).toBe(bar.count);
    }),
    { seed: 4, numRuns: 60 }
  );
});

it.each([
  [0, 1000, 0],
  [1, 1000, 1],
  [524, 1000, 52],
  [999, 1000, 99],
  [1000, 1000, 100],
])('calls %i of %i places %i%%', (part, whole, percent) => {
  expect(percentOf(part, whole)).toBe(percent);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7, 203])('has one shade for each count up to %i', (highest) => {
  const shades = shadesUpTo(highest);
  const counts = shades.flatMap(({ least, most }) =>
    Array.from({ length: most - least + 1 }, (_, step) => least + step)
  );
  expect(counts).toEqual([...Array(highest + 1).keys()]);
  expect(shades.filter(({ least, most }) => least > most)).toEqual([]);
});
