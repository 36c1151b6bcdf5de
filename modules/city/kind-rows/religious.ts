import churchIcon from '@iconify-icons/material-symbols/church';
import mosqueIcon from '@iconify-icons/material-symbols/mosque';
import selfImprovementIcon from '@iconify-icons/material-symbols/self-improvement';
import templeBuddhistIcon from '@iconify-icons/material-symbols/temple-buddhist';
import templeHinduIcon from '@iconify-icons/material-symbols/temple-hindu';

import type { Kind } from '../kinds';

export const RELIGIOUS_KINDS: readonly Kind[] = [
  {
    id: 'temple',
    category: 'religious',
    rank: 2,
    icon: templeHinduIcon,
    tags: [{ amenity: 'place_of_worship', religion: 'hindu' }],
    label: { en: 'Hindu temple', ne: 'मन्दिर' },
    words: { en: ['mandir'], ne: [] },
  },
  {
    id: 'monastery',
    category: 'religious',
    rank: 2,
    icon: templeBuddhistIcon,
    tags: [{ amenity: 'place_of_worship', religion: 'buddhist' }],
    label: { en: 'Buddhist temple', ne: 'गुम्बा' },
    words: { en: ['monastery', 'gumba', 'stupa'], ne: ['विहार', 'स्तूप'] },
  },
  {
    id: 'church',
    category: 'religious',
    rank: 2,
    icon: churchIcon,
    tags: [{ amenity: 'place_of_worship', religion: 'christian' }],
    label: { en: 'Church', ne: 'चर्च' },
    words: { en: [], ne: ['गिर्जाघर'] },
  },
  {
    id: 'mosque',
    category: 'religious',
    rank: 2,
    icon: mosqueIcon,
    tags: [{ amenity: 'place_of_worship', religion: 'muslim' }],
    label: { en: 'Mosque', ne: 'मस्जिद' },
    words: { en: ['masjid'], ne: [] },
  },
  {
    id: 'place_of_worship',
    category: 'religious',
    rank: 2,
    icon: selfImprovementIcon,
    tags: [{ amenity: 'place_of_worship' }],
    label: { en: 'Place of worship', ne: 'धार्मिक स्थल' },
    words: { en: ['shrine'], ne: [] },
  },
];
