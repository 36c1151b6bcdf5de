import sharp from 'sharp';

import { LOGO_PATH } from '@/constants/logo';
import { THEMES } from '@/constants/theme';

// Draws the app's icons from its mark. Run it after a change to either: npx tsx scripts/app-icons.ts

interface Picture {
  readonly file: string;
  readonly pixels: number;
  /** How much of the picture's width the mark takes. */
  readonly share: number;
  readonly color: string;
  /** Of the blue square behind the mark. With none, there is no square. */
  readonly cornerRadius?: number;
}

const { action: BLUE, onAction: WHITE } = THEMES.light;

const PICTURES: readonly Picture[] = [
  { file: 'assets/images/icon.png', pixels: 1024, share: 0.68, color: WHITE, cornerRadius: 0 },
  { file: 'assets/images/adaptive-icon.png', pixels: 1024, share: 0.5, color: WHITE },
  { file: 'assets/images/splash.png', pixels: 512, share: 1, color: BLUE },
  { file: 'assets/images/splash-dark.png', pixels: 512, share: 1, color: THEMES.dark.action },
  { file: 'assets/images/favicon.png', pixels: 96, share: 0.84, color: WHITE, cornerRadius: 5 },
  { file: 'public/icon-192.png', pixels: 192, share: 0.62, color: WHITE, cornerRadius: 0 },
  { file: 'public/icon-512.png', pixels: 512, share: 0.62, color: WHITE, cornerRadius: 0 },
];

function svgOf({ pixels, share, color, cornerRadius }: Picture): string {
  const margin = 12 * (1 - share);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 24 24">
    ${cornerRadius === undefined ? '' : `<rect width="24" height="24" rx="${cornerRadius}" fill="${BLUE}"/>`}
    <path d="${LOGO_PATH}" fill="${color}" transform="translate(${margin} ${margin}) scale(${share})"/>
  </svg>`;
}

for (const picture of PICTURES) void sharp(Buffer.from(svgOf(picture))).toFile(picture.file);
