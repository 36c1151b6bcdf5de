import accountBalanceIcon from '@iconify-icons/material-symbols/account-balance';
import assuredWorkloadIcon from '@iconify-icons/material-symbols/assured-workload';
import categoryIcon from '@iconify-icons/material-symbols/category';
import directionsBusIcon from '@iconify-icons/material-symbols/directions-bus';
import localHospitalIcon from '@iconify-icons/material-symbols/local-hospital';
import localPoliceIcon from '@iconify-icons/material-symbols/local-police';
import schoolIcon from '@iconify-icons/material-symbols/school';
import templeHinduIcon from '@iconify-icons/material-symbols/temple-hindu';

import type { Glyph } from './glyph';
import type { CategoryId, Translated } from './model';

export interface Category {
  readonly icon: Glyph;
  /** Above 5:1 under a white icon, and the same in both colour schemes. */
  readonly color: string;
  readonly label: Translated;
}

export const CATEGORIES: Readonly<Record<CategoryId, Category>> = {
  health: { icon: localHospitalIcon, color: '#C4243B', label: { en: 'Health', ne: 'स्वास्थ्य' } },
  emergency: {
    icon: localPoliceIcon,
    color: '#B54A06',
    label: { en: 'Emergency', ne: 'आपत्कालीन' },
  },
  education: { icon: schoolIcon, color: '#6A45C2', label: { en: 'Education', ne: 'शिक्षा' } },
  finance: { icon: accountBalanceIcon, color: '#17764A', label: { en: 'Finance', ne: 'वित्त' } },
  religious: { icon: templeHinduIcon, color: '#A12F7C', label: { en: 'Religious', ne: 'धार्मिक' } },
  government: {
    icon: assuredWorkloadIcon,
    color: '#34526E',
    label: { en: 'Government', ne: 'सरकारी' },
  },
  transport: {
    icon: directionsBusIcon,
    color: '#0A7083',
    label: { en: 'Transport', ne: 'यातायात' },
  },
  other: { icon: categoryIcon, color: '#6A636E', label: { en: 'Other', ne: 'अन्य' } },
};
