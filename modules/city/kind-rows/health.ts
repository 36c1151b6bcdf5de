import bloodtypeIcon from '@iconify-icons/material-symbols/bloodtype';
import dentistryIcon from '@iconify-icons/material-symbols/dentistry';
import labsIcon from '@iconify-icons/material-symbols/labs';
import localHospitalIcon from '@iconify-icons/material-symbols/local-hospital';
import medicalServicesIcon from '@iconify-icons/material-symbols/medical-services';
import petsIcon from '@iconify-icons/material-symbols/pets';
import pillIcon from '@iconify-icons/material-symbols/pill';
import stethoscopeIcon from '@iconify-icons/material-symbols/stethoscope';

import type { Kind } from '../kinds';

export const HEALTH_KINDS: readonly Kind[] = [
  {
    id: 'hospital',
    category: 'health',
    rank: 0,
    icon: localHospitalIcon,
    tags: [{ amenity: 'hospital' }, { healthcare: 'hospital' }],
    label: { en: 'Hospital', ne: 'अस्पताल' },
    words: { en: ['emergency', 'nursing home'], ne: ['हस्पिटल', 'आकस्मिक'] },
  },
  {
    id: 'clinic',
    category: 'health',
    rank: 1,
    icon: stethoscopeIcon,
    tags: [
      { amenity: 'clinic' },
      { amenity: 'doctors' },
      { healthcare: 'clinic' },
      { healthcare: 'doctor' },
    ],
    label: { en: 'Clinic', ne: 'क्लिनिक' },
    words: { en: ['doctor'], ne: ['डाक्टर', 'चिकित्सालय'] },
  },
  {
    id: 'health_post',
    category: 'health',
    rank: 1,
    icon: medicalServicesIcon,
    tags: [{ amenity: 'health_post' }, { healthcare: 'centre' }],
    label: { en: 'Health post', ne: 'स्वास्थ्य चौकी' },
    words: { en: ['health centre'], ne: ['हेल्थ पोस्ट'] },
  },
  {
    id: 'pharmacy',
    category: 'health',
    rank: 1,
    icon: pillIcon,
    tags: [{ amenity: 'pharmacy' }, { healthcare: 'pharmacy' }],
    label: { en: 'Pharmacy', ne: 'औषधि पसल' },
    words: { en: ['chemist', 'medicine', 'drugstore'], ne: ['फार्मेसी', 'औषधी', 'मेडिकल'] },
  },
  {
    id: 'dentist',
    category: 'health',
    rank: 2,
    icon: dentistryIcon,
    tags: [{ amenity: 'dentist' }, { healthcare: 'dentist' }],
    label: { en: 'Dentist', ne: 'दन्त क्लिनिक' },
    words: { en: ['dental', 'teeth'], ne: ['दाँत', 'डेन्टल'] },
  },
  {
    id: 'blood_bank',
    category: 'health',
    rank: 1,
    icon: bloodtypeIcon,
    tags: [
      { healthcare: 'blood_bank' },
      { healthcare: 'blood_donation' },
      { amenity: 'blood_bank' },
    ],
    label: { en: 'Blood bank', ne: 'रक्त बैंक' },
    words: { en: ['transfusion'], ne: ['रगत', 'ब्लड'] },
  },
  {
    id: 'laboratory',
    category: 'health',
    rank: 2,
    icon: labsIcon,
    tags: [{ healthcare: 'laboratory' }],
    label: { en: 'Laboratory', ne: 'प्रयोगशाला' },
    words: { en: ['pathology'], ne: ['ल्याब'] },
  },
  {
    id: 'veterinary',
    category: 'health',
    rank: 2,
    icon: petsIcon,
    tags: [{ amenity: 'veterinary' }],
    label: { en: 'Veterinary', ne: 'पशु चिकित्सालय' },
    words: { en: ['animal'], ne: ['भेटेरिनरी'] },
  },
];
