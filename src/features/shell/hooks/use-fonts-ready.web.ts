import { Asset } from 'expo-asset';

import { FONT_FILES } from '@/constants/typography';

// expo-font loads every face at launch and polls each with forced layouts. A registered `FontFace`
// loads only when text uses it.
for (const [family, file] of Object.entries(FONT_FILES)) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace(family, source, { display: 'swap' }));
}

/** Always true: the browser repaints text when its font has loaded. */
export function useFontsReady(): boolean {
  return true;
}
