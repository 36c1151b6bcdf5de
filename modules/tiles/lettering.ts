import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import { atZoom, type Color, COLORS, HALO_WIDTH, type LabelStyle } from './style';

const LINE_HEIGHT = 1.2;
/** From the middle of a line down to its baseline, in font sizes. */
const BASELINE_DROP = 0.35;

for (const weight of ['500Medium', '600SemiBold']) {
  const latin = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
  const devanagari = `@expo-google-fonts/noto-sans-devanagari/${weight}/NotoSansDevanagari_${weight}.ttf`;
  GlobalFonts.registerFromPath(require.resolve(latin), `Latin${weight}`);
  GlobalFonts.registerFromPath(require.resolve(devanagari), `Devanagari${weight}`);
}

const ruler = createCanvas(1, 1).getContext('2d');

/** A name, one line for each script. Sizes are in points. */
export interface Lettering {
  readonly lines: readonly string[];
  readonly font: string;
  readonly size: number;
  readonly color: Color;
  readonly width: number;
  readonly height: number;
}

export function letter(lines: readonly string[], style: LabelStyle, z: number): Lettering {
  const size = atZoom(style.sizes, z);
  const weight = style.strong ? '600SemiBold' : '500Medium';
  const font = `${size}px Latin${weight}, Devanagari${weight}, sans-serif`;
  ruler.font = font;
  const width = Math.max(...lines.map((line) => ruler.measureText(line).width));
  return {
    lines,
    font,
    size,
    color: style.color,
    width,
    height: lines.length * size * LINE_HEIGHT,
  };
}

/** Centred on the context's origin. */
export function drawLettering(
  context: SKRSContext2D,
  { lines, font, size, color }: Lettering
): void {
  context.font = font;
  context.textAlign = 'center';
  context.fillStyle = COLORS[color];
  context.strokeStyle = COLORS.halo;
  context.lineWidth = HALO_WIDTH * 2;
  context.setLineDash([]);
  const baseline = (i: number): number =>
    ((i - (lines.length - 1) / 2) * LINE_HEIGHT + BASELINE_DROP) * size;
  lines.forEach((line, i) => context.strokeText(line, 0, baseline(i)));
  lines.forEach((line, i) => context.fillText(line, 0, baseline(i)));
}
