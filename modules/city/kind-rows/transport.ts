import directionsBoatIcon from '@iconify-icons/material-symbols/directions-boat';
import directionsBusIcon from '@iconify-icons/material-symbols/directions-bus';
import flightIcon from '@iconify-icons/material-symbols/flight';
import localGasStationIcon from '@iconify-icons/material-symbols/local-gas-station';
import localTaxiIcon from '@iconify-icons/material-symbols/local-taxi';
import trainIcon from '@iconify-icons/material-symbols/train';

import type { Kind } from '../kinds';

export const TRANSPORT_KINDS: readonly Kind[] = [
  {
    id: 'bus_station',
    category: 'transport',
    rank: 2,
    icon: directionsBusIcon,
    tags: [{ amenity: 'bus_station' }],
    label: { en: 'Bus station', ne: 'बस पार्क' },
    words: { en: ['bus park', 'bus stop'], ne: ['बिसौनी'] },
  },
  {
    id: 'taxi',
    category: 'transport',
    rank: 2,
    icon: localTaxiIcon,
    tags: [{ amenity: 'taxi' }],
    label: { en: 'Taxi stand', ne: 'ट्याक्सी स्ट्यान्ड' },
    words: { en: ['cab'], ne: [] },
  },
  {
    id: 'fuel',
    category: 'transport',
    rank: 2,
    icon: localGasStationIcon,
    tags: [{ amenity: 'fuel' }],
    label: { en: 'Fuel station', ne: 'पेट्रोल पम्प' },
    words: { en: ['petrol pump', 'diesel'], ne: ['इन्धन'] },
  },
  {
    id: 'airport',
    category: 'transport',
    rank: 2,
    icon: flightIcon,
    tags: [{ aeroway: 'aerodrome' }, { aeroway: 'heliport' }],
    label: { en: 'Airport', ne: 'विमानस्थल' },
    words: { en: [], ne: ['एयरपोर्ट'] },
  },
  {
    id: 'ferry',
    category: 'transport',
    rank: 2,
    icon: directionsBoatIcon,
    tags: [{ amenity: 'ferry_terminal' }],
    label: { en: 'Boat landing', ne: 'डुङ्गा घाट' },
    words: { en: ['ferry'], ne: ['डुंगा'] },
  },
  {
    id: 'railway_station',
    category: 'transport',
    rank: 2,
    icon: trainIcon,
    tags: [{ railway: 'station' }],
    label: { en: 'Railway station', ne: 'रेल स्टेसन' },
    words: { en: ['train'], ne: [] },
  },
];
