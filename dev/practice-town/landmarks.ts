import type { LonLat } from '@modules/city/model';

import { type Point, toLonLat } from './plane';

// The facts that the dev entry and the tests rely on. The plan is drawn around them.

export const SPOTS = {
  centre: [-70, 260],
  eastBank: [1350, 250],
  mainHospital: [545, 110],
} satisfies Record<string, Point>;

/** On the main street of the bazaar. */
export const TOWN_CENTRE: LonLat = toLonLat(SPOTS.centre);

/** Beyond the town's bounding box, at any scale. */
export const OUTSIDE_TOWN: LonLat = toLonLat([-24_000, -18_000]);

/** On a street. The nearest emergency room is the main hospital by air, and another by road. */
export const ACROSS_RIVER: LonLat = toLonLat(SPOTS.eastBank);

/** The emergency room nearest to the centre. Every field of it is filled in. */
export const MAIN_HOSPITAL = {
  id: 'node/1',
  name: 'Junelipur Regional Hospital',
  localName: 'जुनेलीपुर क्षेत्रीय अस्पताल',
  phone: '+61255500100',
  point: toLonLat(SPOTS.mainHospital),
} as const;

/** Valid, reserved for fiction, and held by no place. */
export const SPARE_PHONE = '+61270109999';
