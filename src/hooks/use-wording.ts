import { createContext, use } from 'react';

import type { Formats } from '@/i18n/formats';
import type { Names } from '@/i18n/names';

export type Wording = Formats & Names;

export const WordingContext = createContext<Wording | null>(null);

/** Figures, dates and the names of things, in the user's language and units. */
export function useWording(): Wording {
  const wording = use(WordingContext);
  if (!wording) throw new Error('The root layout must provide the wording.');
  return wording;
}
