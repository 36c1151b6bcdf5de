import handshakeIcon from '@iconify-icons/material-symbols/handshake';
import hotelIcon from '@iconify-icons/material-symbols/hotel';
import museumIcon from '@iconify-icons/material-symbols/museum';
import parkIcon from '@iconify-icons/material-symbols/park';
import propaneTankIcon from '@iconify-icons/material-symbols/propane-tank';
import radioIcon from '@iconify-icons/material-symbols/radio';
import restaurantIcon from '@iconify-icons/material-symbols/restaurant';
import roofingIcon from '@iconify-icons/material-symbols/roofing';
import storefrontIcon from '@iconify-icons/material-symbols/storefront';
import volunteerActivismIcon from '@iconify-icons/material-symbols/volunteer-activism';
import waterDropIcon from '@iconify-icons/material-symbols/water-drop';
import wcIcon from '@iconify-icons/material-symbols/wc';

import type { Kind } from '../kinds';

export const OTHER_KINDS: readonly Kind[] = [
  {
    id: 'water_point',
    category: 'other',
    rank: 3,
    icon: waterDropIcon,
    tags: [
      { amenity: 'drinking_water' },
      { amenity: 'drinking water' },
      { amenity: 'water_point' },
      { man_made: 'water_tap' },
      { man_made: 'water_well' },
    ],
    label: { en: 'Water point', ne: 'खानेपानी' },
    words: { en: ['drinking water', 'tap', 'well'], ne: ['धारा', 'इनार', 'पानी'] },
  },
  {
    id: 'water_tank',
    category: 'other',
    rank: 3,
    icon: propaneTankIcon,
    tags: [{ man_made: 'storage_tank' }, { emergency: 'water_tank' }],
    label: { en: 'Storage tank', ne: 'ट्याङ्की' },
    words: { en: ['water tank'], ne: ['पानी ट्यांकी'] },
  },
  {
    id: 'toilets',
    category: 'other',
    rank: 3,
    icon: wcIcon,
    tags: [{ amenity: 'toilets' }],
    label: { en: 'Toilets', ne: 'शौचालय' },
    words: { en: ['restroom'], ne: ['चर्पी'] },
  },
  {
    id: 'shelter',
    category: 'other',
    rank: 3,
    icon: roofingIcon,
    tags: [{ amenity: 'shelter' }],
    label: { en: 'Shelter', ne: 'प्रतीक्षालय' },
    words: { en: [], ne: ['पाटी'] },
  },
  {
    id: 'social_facility',
    category: 'other',
    rank: 3,
    icon: volunteerActivismIcon,
    tags: [{ amenity: 'social_facility' }, { amenity: 'social_centre' }],
    label: { en: 'Social care', ne: 'सामाजिक सेवा' },
    words: { en: ['care home'], ne: ['आश्रम'] },
  },
  {
    id: 'ngo',
    category: 'other',
    rank: 3,
    icon: handshakeIcon,
    tags: [{ office: 'ngo' }, { office: 'ngo', amenity: 'shelter' }],
    label: { en: 'NGO', ne: 'गैरसरकारी संस्था' },
    words: { en: ['charity'], ne: [] },
  },
  {
    id: 'park',
    category: 'other',
    rank: 3,
    icon: parkIcon,
    tags: [{ leisure: 'park' }],
    isLandCover: true,
    label: { en: 'Park', ne: 'पार्क' },
    words: { en: ['garden'], ne: ['उद्यान'] },
  },
  {
    id: 'media',
    category: 'other',
    rank: 3,
    icon: radioIcon,
    tags: [{ amenity: 'studio' }, { office: 'newspaper' }],
    label: { en: 'Media', ne: 'सञ्चार माध्यम' },
    words: { en: ['radio', 'television', 'newspaper'], ne: ['रेडियो', 'पत्रिका'] },
  },
  {
    id: 'museum',
    category: 'other',
    rank: 3,
    icon: museumIcon,
    tags: [{ tourism: 'museum' }],
    label: { en: 'Museum', ne: 'सङ्ग्रहालय' },
    words: { en: [], ne: ['संग्रहालय'] },
  },
  {
    id: 'hotel',
    category: 'other',
    rank: 3,
    icon: hotelIcon,
    tags: [
      { tourism: 'hotel' },
      { tourism: 'guest_house' },
      { tourism: 'hotel', amenity: 'restaurant' },
    ],
    label: { en: 'Hotel', ne: 'होटल' },
    words: { en: ['guest house', 'lodge'], ne: ['लज'] },
  },
  {
    id: 'restaurant',
    category: 'other',
    rank: 3,
    icon: restaurantIcon,
    tags: [{ amenity: 'restaurant' }],
    label: { en: 'Restaurant', ne: 'रेस्टुरेन्ट' },
    words: { en: ['food'], ne: ['भोजनालय'] },
  },
  {
    id: 'supplies',
    category: 'other',
    rank: 3,
    icon: storefrontIcon,
    tags: [{ shop: 'wholesale' }, { shop: 'gas' }],
    label: { en: 'Supply depot', ne: 'आपूर्ति डिपो' },
    words: { en: ['wholesale', 'cooking gas'], ne: ['थोक', 'ग्यास'] },
  },
];
