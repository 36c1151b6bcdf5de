import type { Language } from '@modules/city/model';
import { createInstance, type FormatterModule, type i18n } from 'i18next';

import { formatNumber } from './digits';
import { en } from './en';
import { ne } from './ne';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language): i18n {
  // Every number handed to `t` comes out in the language's own digits.
  const numbers: FormatterModule = {
    type: 'formatter',
    init() {},
    add() {},
    addCached() {},
    format: (value) => (typeof value === 'number' ? formatNumber(value, language) : value),
  };
  const instance = createInstance().use(numbers);
  void instance.init({
    lng: language,
    resources: { en, ne },
    defaultNS: 'common',
    initAsync: false,
    // React draws strings as text, so escaping them would show the escapes.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return instance;
}
