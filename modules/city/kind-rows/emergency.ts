import ambulanceIcon from '@iconify-icons/material-symbols/ambulance';
import fireTruckIcon from '@iconify-icons/material-symbols/fire-truck';
import groupsIcon from '@iconify-icons/material-symbols/groups';
import localPoliceIcon from '@iconify-icons/material-symbols/local-police';

import type { Kind } from '../kinds';

export const EMERGENCY_KINDS: readonly Kind[] = [
  {
    id: 'police',
    category: 'emergency',
    rank: 0,
    icon: localPoliceIcon,
    tags: [{ amenity: 'police' }],
    label: { en: 'Police', ne: 'प्रहरी' },
    words: { en: [], ne: ['पुलिस', 'थाना'] },
  },
  {
    id: 'fire_station',
    category: 'emergency',
    rank: 0,
    icon: fireTruckIcon,
    tags: [{ amenity: 'fire_station' }],
    label: { en: 'Fire station', ne: 'दमकल' },
    words: { en: ['fire brigade'], ne: ['आगो', 'वारुणयन्त्र'] },
  },
  {
    id: 'ambulance',
    category: 'emergency',
    rank: 0,
    icon: ambulanceIcon,
    tags: [{ emergency: 'ambulance_station' }],
    label: { en: 'Ambulance point', ne: 'एम्बुलेन्स केन्द्र' },
    words: { en: [], ne: [] },
  },
  {
    id: 'assembly_point',
    category: 'emergency',
    rank: 2,
    icon: groupsIcon,
    tags: [{ emergency: 'assembly_point' }],
    label: { en: 'Assembly point', ne: 'भेला हुने ठाउँ' },
    words: { en: ['evacuation'], ne: ['खुला क्षेत्र'] },
  },
];
