import type { LonLat } from '@modules/city/model';

import {
  MAIN_HOSPITAL,
  OUTSIDE_TOWN,
  SPARE_PHONE,
  TOWN_CENTRE,
} from '../dev/practice-town/landmarks';

interface CityFacts {
  centre: LonLat;
  outside: LonLat;
  /** An emergency room with a phone. */
  hospitalId: string;
  /** A valid number to type in an edit. */
  sparePhone: string;
}

export const CITY_FACTS: Record<string, CityFacts> = {
  'practice-town': {
    centre: TOWN_CENTRE,
    outside: OUTSIDE_TOWN,
    hospitalId: MAIN_HOSPITAL.id,
    sparePhone: SPARE_PHONE,
  },
  monaco: {
    centre: [7.4205, 43.7345],
    outside: [7.262, 43.7102],
    hospitalId: 'node/1794111144',
    sparePhone: '+37793150000',
  },
  pokhara: {
    centre: [83.9856, 28.2178],
    outside: [85.324, 27.7172],
    hospitalId: 'way/239083427',
    sparePhone: '+97761555123',
  },
};
