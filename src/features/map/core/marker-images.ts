import type { Language } from '@modules/city/model';

import { type Theme } from '@/constants/theme';
import { localDigits } from '@/i18n/digits';

import { OFFSET_PART_WIDTH, pinArt, type PinPart } from './pin-art';
import type { PinLook } from './scene';

/** A part of a pin as react-native-maps shows it: a PNG made before the app is bundled. */
export interface MarkerImage extends PinPart {
  readonly text?: string;
}

/** The counts that have an image. Any other is shown as the one below it, with a plus. */
export const COUNT_STEPS = [
  2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 30, 40, 50, 60, 70, 80, 90,
  100, 200, 300, 500, 900,
];
const EXACT_BELOW = 20;
const COUNT_HEIGHT = 20;

/** From the bottom up. */
export function markerImagesOf(
  look: PinLook,
  theme: Theme,
  language: Language
): readonly MarkerImage[] {
  if (look.type !== 'cluster') return pinArt(look, theme, 0).parts;
  const step = Math.max(...COUNT_STEPS.filter((count) => count <= look.count));
  const text = localDigits(step < EXACT_BELOW ? `${step}` : `${step}+`, language);
  const { parts, countOffset = 0 } = pinArt(look, theme, text.length);
  return [
    ...parts,
    {
      name: `count_${step}_${language}_${theme.scheme}`,
      markup: '',
      text,
      width: OFFSET_PART_WIDTH,
      height: COUNT_HEIGHT,
      offset: countOffset,
    },
  ];
}
