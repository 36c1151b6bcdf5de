import childCareIcon from '@iconify-icons/material-symbols/child-care';
import historyEduIcon from '@iconify-icons/material-symbols/history-edu';
import localLibraryIcon from '@iconify-icons/material-symbols/local-library';
import schoolIcon from '@iconify-icons/material-symbols/school';
import workspacePremiumIcon from '@iconify-icons/material-symbols/workspace-premium';

import type { Kind } from '../kinds';

export const EDUCATION_KINDS: readonly Kind[] = [
  {
    id: 'school',
    category: 'education',
    rank: 2,
    icon: schoolIcon,
    tags: [{ amenity: 'school' }],
    label: { en: 'School', ne: 'विद्यालय' },
    words: { en: [], ne: ['स्कुल', 'स्कूल'] },
  },
  {
    id: 'kindergarten',
    category: 'education',
    rank: 2,
    icon: childCareIcon,
    tags: [{ amenity: 'kindergarten' }],
    label: { en: 'Kindergarten', ne: 'बाल विद्यालय' },
    words: { en: ['preschool', 'montessori'], ne: ['मन्टेश्वरी'] },
  },
  {
    id: 'college',
    category: 'education',
    rank: 2,
    icon: historyEduIcon,
    tags: [{ amenity: 'college' }],
    label: { en: 'College', ne: 'कलेज' },
    words: { en: ['campus'], ne: ['क्याम्पस'] },
  },
  {
    id: 'university',
    category: 'education',
    rank: 2,
    icon: workspacePremiumIcon,
    tags: [{ amenity: 'university' }],
    label: { en: 'University', ne: 'विश्वविद्यालय' },
    words: { en: [], ne: [] },
  },
  {
    id: 'library',
    category: 'education',
    rank: 2,
    icon: localLibraryIcon,
    tags: [{ amenity: 'library' }],
    label: { en: 'Library', ne: 'पुस्तकालय' },
    words: { en: [], ne: [] },
  },
];
