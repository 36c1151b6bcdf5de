import { useWindowDimensions } from 'react-native';

import { SPACE } from '@/constants/theme';
import { BROWSER_TEXT_SCALE } from '@/constants/typography';

export interface Layout {
  readonly width: number;
  readonly height: number;
  /** How much larger than usual the reader wants text. */
  readonly textScale: number;
  /** Room for a side panel beside the map. */
  readonly wide: boolean;
  /** A small phone, or enlarged text. */
  readonly narrow: boolean;
  /** Text is so large for this screen that things side by side must stack. */
  readonly cramped: boolean;
  readonly gutter: number;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = fontScale * BROWSER_TEXT_SCALE;
  const narrow = width / textScale < 360;
  return {
    width,
    height,
    textScale,
    wide: width >= 840,
    narrow,
    cramped: width / textScale < 280,
    gutter: narrow ? SPACE.md : SPACE.lg,
  };
}
