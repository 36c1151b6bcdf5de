import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { kindOf } from '@modules/city/kind-of';
import { KINDS } from '@modules/city/kinds';
import { LANGUAGES } from '@modules/city/model';
import { createCanvas, GlobalFonts, loadImage } from '@napi-rs/canvas';

import { THEMES } from '@/constants/theme';
import { COUNT_STEPS, type MarkerImage, markerImagesOf } from '@/features/map/core/marker-images';
import { COUNT_FONT_SIZE, svgOf } from '@/features/map/core/pin-art';
import { MOST_ICONS } from '@/features/map/core/place-pins';
import type { PinLook } from '@/features/map/core/scene';

const MARKERS_DIR = path.join(__dirname, '../assets/markers');
const DENSITIES = [1, 2, 3];
const FONTS = {
  MarkerLatin: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  MarkerDevanagari:
    '@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf',
};

interface InkedImage extends MarkerImage {
  readonly textColor: string;
}

/** Enough looks that between them they use every part. */
function sampleLooks(): PinLook[] {
  const kinds = [...KINDS, kindOf('')].map((kind) => kind.id);
  const rows = (kind: string, most: number): string[][] =>
    Array.from({ length: most }, (_, index) => Array<string>(index + 1).fill(kind));
  const plates = [...rows('hospital', MOST_ICONS.urgent), ...rows('hotel', MOST_ICONS.quiet)];
  return [
    { type: 'position' },
    { type: 'start' },
    ...kinds.flatMap((kind): PinLook[] => [
      { type: 'place', kind },
      { type: 'crowded', kind },
      { type: 'selected', kind },
      { type: 'cluster', kinds: [kind], count: 2 },
    ]),
    ...plates.flatMap((row) =>
      COUNT_STEPS.map((count): PinLook => ({ type: 'cluster', kinds: row, count }))
    ),
  ];
}

function allImages(): InkedImage[] {
  const images = new Map<string, InkedImage>();
  for (const look of sampleLooks())
    for (const theme of Object.values(THEMES))
      for (const language of LANGUAGES)
        for (const image of markerImagesOf(look, theme, language))
          images.set(image.name, { ...image, textColor: theme.text });
  return [...images.values()];
}

async function drawPng(image: InkedImage, density: number): Promise<Buffer> {
  const canvas = createCanvas(image.width * density, image.height * density);
  const context = canvas.getContext('2d');
  if (image.text) {
    const size = COUNT_FONT_SIZE * density;
    context.font = `${size}px ${Object.keys(FONTS).join(', ')}`;
    context.fillStyle = image.textColor;
    context.textAlign = 'center';
    // Digits are about 0.72 of the font's size tall.
    context.fillText(image.text, canvas.width / 2, canvas.height / 2 + size * 0.36);
  } else {
    context.drawImage(await loadImage(Buffer.from(svgOf(image, image.markup, density))), 0, 0);
  }
  return canvas.encode('png');
}

/** Draws the markers that react-native-maps shows, unless they are there and up to date. */
export async function writeMarkerImages(dir: string = MARKERS_DIR): Promise<void> {
  const images = allImages();
  const digest = createHash('sha256').update(JSON.stringify(images)).digest('hex');
  const stamp = path.join(dir, `${digest}.stamp`);
  if (existsSync(stamp)) return;

  for (const [family, file] of Object.entries(FONTS))
    GlobalFonts.registerFromPath(require.resolve(file), family);
  await rm(dir, { recursive: true, force: true });
  await mkdir(dir, { recursive: true });
  for (const image of images)
    await Promise.all(
      DENSITIES.map(async (density) => {
        const file = `${image.name}${density > 1 ? `@${density}x` : ''}.png`;
        await writeFile(path.join(dir, file), await drawPng(image, density));
      })
    );
  await writeFile(stamp, '');
}
