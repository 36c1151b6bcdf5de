import assuredWorkloadIcon from '@iconify-icons/material-symbols/assured-workload';
import gavelIcon from '@iconify-icons/material-symbols/gavel';
import homeWorkIcon from '@iconify-icons/material-symbols/home-work';
import lockIcon from '@iconify-icons/material-symbols/lock';
import mailIcon from '@iconify-icons/material-symbols/mail';
import militaryTechIcon from '@iconify-icons/material-symbols/military-tech';

import type { Kind } from '../kinds';

export const GOVERNMENT_KINDS: readonly Kind[] = [
  {
    id: 'ward_office',
    category: 'government',
    rank: 2,
    icon: homeWorkIcon,
    tags: [{ amenity: 'ward_office' }, { office: 'government', admin_level: '9' }],
    named: { kind: 'government_office', like: /\bward (\S+ ){0,2}office\b|वडा कार्यालय/i },
    label: { en: 'Ward office', ne: 'वडा कार्यालय' },
    words: { en: [], ne: [] },
  },
  {
    id: 'government_office',
    category: 'government',
    rank: 2,
    icon: assuredWorkloadIcon,
    tags: [{ office: 'government' }, { amenity: 'public_office' }, { amenity: 'townhall' }],
    label: { en: 'Government office', ne: 'सरकारी कार्यालय' },
    words: { en: [], ne: [] },
  },
  {
    id: 'post_office',
    category: 'government',
    rank: 2,
    icon: mailIcon,
    tags: [{ amenity: 'post_office' }],
    label: { en: 'Post office', ne: 'हुलाक कार्यालय' },
    words: { en: ['mail'], ne: [] },
  },
  {
    id: 'court',
    category: 'government',
    rank: 2,
    icon: gavelIcon,
    tags: [{ amenity: 'courthouse' }],
    label: { en: 'Court', ne: 'अदालत' },
    words: { en: [], ne: [] },
  },
  {
    id: 'prison',
    category: 'government',
    rank: 2,
    icon: lockIcon,
    tags: [{ amenity: 'prison' }],
    label: { en: 'Prison', ne: 'कारागार' },
    words: { en: ['jail'], ne: ['जेल'] },
  },
  {
    id: 'barracks',
    category: 'government',
    rank: 2,
    icon: militaryTechIcon,
    tags: [{ landuse: 'military' }, { military: 'barracks' }],
    isLandCover: true,
    label: { en: 'Barracks', ne: 'ब्यारेक' },
    words: { en: ['army', 'military'], ne: ['सेना'] },
  },
];
