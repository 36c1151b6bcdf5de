import type { Place, Translated } from './model';

/** One of the controlled list of services. A place may also hold services as free text. */
export interface Service {
  readonly id: string;
  readonly label: Translated;
  /** OSM keys whose value says whether a place offers it. */
  readonly tagKeys: readonly string[];
  /** The kinds for which the edit form suggests it. */
  readonly kinds: readonly string[];
}

const CARE = ['hospital', 'clinic', 'health_post'];

export const SERVICES: readonly Service[] = [
  { id: 'icu', label: { en: 'ICU', ne: 'आईसीयू' }, tagKeys: ['facility:icu'], kinds: ['hospital'] },
  {
    id: 'nicu',
    label: { en: 'NICU', ne: 'एनआईसीयू' },
    tagKeys: ['facility:nicu'],
    kinds: ['hospital'],
  },
  {
    id: 'ventilator',
    label: { en: 'Ventilator', ne: 'भेन्टिलेटर' },
    tagKeys: ['facility:ventilator'],
    kinds: ['hospital'],
  },
  {
    id: 'ambulance',
    label: { en: 'Ambulance', ne: 'एम्बुलेन्स' },
    tagKeys: ['facility:ambulance'],
    kinds: CARE,
  },
  {
    id: 'x_ray',
    label: { en: 'X-ray', ne: 'एक्स-रे' },
    tagKeys: ['facility:x-ray'],
    kinds: [...CARE, 'dentist', 'laboratory'],
  },
  {
    id: 'operating_theatre',
    label: { en: 'Operating theatre', ne: 'शल्यक्रिया कक्ष' },
    tagKeys: [
      'facility:operating_theatre',
      'facility:operating_theater',
      'facility:operation_theatre',
    ],
    kinds: ['hospital', 'clinic'],
  },
  {
    id: 'atm',
    label: { en: 'ATM', ne: 'एटीएम' },
    tagKeys: ['atm'],
    kinds: ['bank', 'cooperative'],
  },
  {
    id: 'delivery',
    label: { en: 'Home delivery', ne: 'होम डेलिभरी' },
    tagKeys: ['delivery'],
    kinds: ['pharmacy', 'restaurant', 'supplies'],
  },
  {
    id: 'wheelchair',
    label: { en: 'Wheelchair access', ne: 'ह्वीलचेयर पहुँच' },
    tagKeys: ['wheelchair'],
    kinds: [...CARE, 'pharmacy', 'police', 'bank', 'school', 'government_office', 'toilets'],
  },
  {
    id: 'drinking_water',
    label: { en: 'Drinking water', ne: 'खानेपानी' },
    tagKeys: ['drinking_water'],
    kinds: ['school', 'temple', 'bus_station', 'park', 'shelter', 'water_point', 'water_tank'],
  },
  {
    id: 'toilets',
    label: { en: 'Toilets', ne: 'शौचालय' },
    tagKeys: ['toilets'],
    kinds: ['school', 'temple', 'bus_station', 'fuel', 'park', 'shelter'],
  },
];

export function findService(id: string): Service | undefined {
  return SERVICES.find((service) => service.id === id);
}

/** Hours play no part: an emergency room often lists only its outpatient hours. */
export function isEmergencyRoom(place: Place): boolean {
  return (
    place.subtype === 'hospital' &&
    place.emergencyScope !== 'specialist' &&
    (place.emergency || place.services.includes('icu'))
  );
}

/** Asked for like a service, but worked out by `isEmergencyRoom` and never stored. */
export const EMERGENCY_ROOM = 'emergency_room';

/** A place also offers the service that its kind is named for: an ATM, an ambulance point. */
export function offers(place: Place, serviceId: string): boolean {
  if (serviceId === EMERGENCY_ROOM) return isEmergencyRoom(place);
  return place.subtype === serviceId || place.services.includes(serviceId);
}
