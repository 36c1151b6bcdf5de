import accountBalanceIcon from '@iconify-icons/material-symbols/account-balance';
import currencyExchangeIcon from '@iconify-icons/material-symbols/currency-exchange';
import localAtmIcon from '@iconify-icons/material-symbols/local-atm';
import savingsIcon from '@iconify-icons/material-symbols/savings';

import type { Kind } from '../kinds';

export const FINANCE_KINDS: readonly Kind[] = [
  {
    id: 'bank',
    category: 'finance',
    rank: 2,
    icon: accountBalanceIcon,
    tags: [{ amenity: 'bank' }],
    label: { en: 'Bank', ne: 'बैंक' },
    words: { en: [], ne: ['बैङ्क'] },
  },
  {
    id: 'atm',
    category: 'finance',
    rank: 2,
    icon: localAtmIcon,
    tags: [{ amenity: 'atm' }],
    label: { en: 'ATM', ne: 'एटीएम' },
    words: { en: ['cash'], ne: ['एटिएम'] },
  },
  {
    id: 'cooperative',
    category: 'finance',
    rank: 2,
    icon: savingsIcon,
    tags: [{ amenity: 'bank', nrb_class: 'co-operative' }],
    label: { en: 'Cooperative', ne: 'सहकारी' },
    words: { en: ['sahakari'], ne: [] },
  },
  {
    id: 'money_exchange',
    category: 'finance',
    rank: 2,
    icon: currencyExchangeIcon,
    tags: [{ amenity: 'bureau_de_change' }, { amenity: 'money_transfer' }],
    label: { en: 'Money exchange', ne: 'मुद्रा सटही' },
    words: { en: ['remittance'], ne: ['रेमिट्यान्स'] },
  },
];
