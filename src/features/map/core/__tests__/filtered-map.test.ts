import { findMatches } from '@modules/city/filter/matches';
import { placeIndexOf } from '@modules/city/filter/place-index';
import fc from 'fast-check';

import { TOWN_CENTRE } from '../../../../../dev/practice-town/landmarks';
import { launch } from '../../../../../test/app/launch';
import { anyFilter, referenceMatches } from '../../../../../test/reference-filter';
import { createClusterer } from '../clusters';
import { orderMatches } from '../match-order';
import { placePins } from '../place-pins';
import { pointsOf } from '../place-points';

const WORDS = { t: String, names: { place: String, kind: String } };
const statusOf = (place) => ['open', 'closed', 'unknown'][place.name.length % 3];
const idsOf = (places) => places.map((place) => place.id).sort();

it('shows on the map and in the list just what a plain filter matches', async () => {
  const { city } = (await launch()).shown();
  const { places } = city;
  fc.assert(
    fc.property(anyFilter(city), fc.integer({ min: 10, max: 18 }), (filter, zoom) => {
      const matches = findMatches(placeIndexOf(city), filter, statusOf);
      const view = { center: TOWN_CENTRE, zoom, width: 1e6, height: 1e6 };
      const clusters = createClusterer(pointsOf(places), matches)(view);
      const pins = placePins({ places, clusters, zoom }, WORDS);
      const rows = orderMatches(pointsOf(places), matches, TOWN_CENTRE);

      const expected = idsOf(referenceMatches(places, filter, statusOf));
      expect(idsOf(pins.flatMap((pin) => pin.places))).toEqual(expected);
      expect(idsOf(Array.from(rows, (index) => places[index]))).toEqual(expected);
    }),
    { seed: 11 }
  );
});
