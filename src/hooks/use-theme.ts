import { createContext, use } from 'react';

import { type Theme, THEMES } from '@/constants/theme';

/** A context, so that the app has one subscription to the colour scheme and not one for each text. */
export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
