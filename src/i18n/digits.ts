import type { Language } from '@modules/city/model';

const DEVANAGARI_DIGITS = '०१२३४५६७८९';

// Browsers ship no Nepali locale data, so Intl cannot do this.
export function localDigits(text: string, language: Language): string {
  return language === 'ne'
    ? text.replace(/\d/g, (digit) => DEVANAGARI_DIGITS[Number(digit)])
    : text;
}

/** English groups digits in threes. Nepali takes three, then pairs: 1,00,000. */
const GROUP_BREAKS: Readonly<Record<Language, RegExp>> = {
  en: /\B(?=(\d{3})+(?!\d))/g,
  ne: /\B(?=(\d{2})*\d{3}(?!\d))/g,
};

export function formatNumber(value: number, language: Language, decimals: 0 | 1 = 0): string {
  return localDigits(value.toFixed(decimals).replace(GROUP_BREAKS[language], ','), language);
}
