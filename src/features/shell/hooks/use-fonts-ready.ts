import { useFonts } from 'expo-font';

import { FONT_FILES } from '@/constants/typography';

/** True once the fonts have loaded, or have failed to and the system font applies. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
