import flagIcon from '@iconify-icons/material-symbols/flag';
import { CATEGORIES } from '@modules/city/categories';
import { type Glyph, glyphPath } from '@modules/city/glyph';
import { kindOf } from '@modules/city/kind-of';
import type { Kind } from '@modules/city/kinds';

import { type Theme, THEMES } from '@/constants/theme';

import type { PinLook, Size } from './scene';

/** One drawing. Leaflet joins a pin's parts into one SVG; react-native-maps has a PNG of each. */
export interface PinPart {
  /** The same name always means the same drawing. */
  readonly name: string;
  /** SVG elements around the origin. They never hold text from the data. */
  readonly markup: string;
  readonly width: number;
  readonly height: number;
  /** How far its middle is to the right of the pin's point. */
  readonly offset: number;
}

export interface PinArt {
  /** From the bottom up. The first is as large as the whole pin. */
  readonly parts: readonly PinPart[];
  /** Where the middle of a cluster's count goes. */
  readonly countOffset?: number;
}

const DISC_BY_RANK = { place: [34, 28, 26, 22], crowded: [25, 19, 18, 16] };
const SELECTED_DISC = 46;
/** Google Maps wants a marker's anchor inside its image, so parts off the middle get this width. */
export const OFFSET_PART_WIDTH = 96;
export const COUNT_FONT_SIZE = 13;
const DIGIT_WIDTH = 8;
const { onColor: WHITE, text: INK, action: BLUE } = THEMES.light;

function circle(size: number, paint: string): string {
  return `<circle r="${size / 2}" ${paint}/>`;
}

function glyph(icon: Glyph, size: number, paint: string): string {
  return `<path transform="scale(${size / 24}) translate(-12 -12)" d="${glyphPath(icon)}" ${paint}/>`;
}

function disc(size: number, color: string, icon?: Glyph): string {
  const face = circle(size, `fill="${WHITE}"`) + circle(size - 4, `fill="${color}"`);
  return icon ? face + glyph(icon, Math.round(size * 0.56), `fill="${WHITE}"`) : face;
}

function kindDisc(kind: Kind, size: number): string {
  return disc(size, CATEGORIES[kind.category].color, kind.icon);
}

/** Category colours are made for light grounds, so on a dark one they are paled. */
function kindGlyph(kind: Kind, size: number, theme: Theme): string {
  const tinted = glyph(kind.icon, size, `fill="${CATEGORIES[kind.category].color}"`);
  if (theme.scheme === 'light') return tinted;
  return tinted + glyph(kind.icon, size, `fill="${WHITE}" opacity="0.45"`);
}

function roundArt(name: string, size: number, markup: string): PinArt {
  return { parts: [{ name, markup, width: size, height: size, offset: 0 }] };
}

const PLATES = {
  urgent: { height: 34, firstIcon: 17, iconStep: 25, beforeCount: 19, afterCount: 10 },
  quiet: { height: 26, firstIcon: 15, iconStep: 17, beforeCount: 11, afterCount: 8 },
};

/** Hospitals, police and fire keep their discs in a cluster. Other kinds are small plain icons. */
function clusterArt(kinds: readonly Kind[], digits: number, theme: Theme): PinArt {
  const urgent = kinds[0].rank === 0;
  const { height, firstIcon, iconStep, beforeCount, afterCount } =
    PLATES[urgent ? 'urgent' : 'quiet'];
  const countLeft = firstIcon + iconStep * (kinds.length - 1) + beforeCount;
  const width = countLeft + digits * DIGIT_WIDTH + afterCount;
  const plate: PinPart = {
    name: `plate_${width}_${height}_${theme.scheme}`,
    markup:
      `<rect x="${0.5 - width / 2}" y="${0.5 - height / 2}" width="${width - 1}" ` +
      `height="${height - 1}" rx="${(height - 1) / 2}" fill="${theme.surface}" ` +
      `stroke="${theme.outline}" stroke-opacity="${urgent ? 1 : 0.5}"/>`,
    width,
    height,
    offset: 0,
  };
  const icons = kinds.map((kind, slot) => ({
    name: `icon_${kind.id}_${theme.scheme}`,
    markup: urgent ? kindDisc(kind, height - 2) : kindGlyph(kind, 16, theme),
    width: OFFSET_PART_WIDTH,
    height,
    offset: firstIcon + slot * iconStep - width / 2,
  }));
  return {
    parts: [plate, ...icons.reverse()],
    countOffset: countLeft + (digits * DIGIT_WIDTH - width) / 2,
  };
}

/** `digits` is the room that a cluster leaves for its count. */
export function pinArt(look: PinLook, theme: Theme, digits: number): PinArt {
  switch (look.type) {
    case 'cluster':
      return clusterArt(look.kinds.map(kindOf), digits, theme);
    case 'place':
    case 'crowded': {
      const kind = kindOf(look.kind);
      const size = DISC_BY_RANK[look.type][kind.rank];
      return roundArt(`${look.type}_${kind.id}`, size, kindDisc(kind, size));
    }
    case 'selected': {
      const kind = kindOf(look.kind);
      const ring = circle(SELECTED_DISC, `fill="${INK}"`);
      return roundArt(
        `selected_${kind.id}`,
        SELECTED_DISC,
        ring + kindDisc(kind, SELECTED_DISC - 5)
      );
    }
    case 'position':
      return roundArt('position', 40, circle(40, `fill="${BLUE}" opacity="0.2"`) + disc(19, BLUE));
    case 'start':
      return roundArt('start', 34, disc(34, INK, flagIcon));
  }
}

export function svgOf({ width, height }: Size, markup: string, scale = 1): string {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" aria-hidden="true" width="${width * scale}" ` +
    `height="${height * scale}" viewBox="${-width / 2} ${-height / 2} ${width} ${height}">` +
    `${markup}</svg>`
  );
}

/** The user's own marks lead nowhere: a tap on one is a tap on the map under it. */
export function isPressable(look: PinLook): boolean {
  return look.type !== 'position' && look.type !== 'start';
}

/** Higher draws on top: the more urgent the kind the higher, and the user's own marks above all. */
export function pinLayer(look: PinLook): number {
  if (look.type === 'place' || look.type === 'crowded') return 7 - 2 * kindOf(look.kind).rank;
  if (look.type === 'cluster') return kindOf(look.kinds[0]).rank === 0 ? 6 : 2;
  return look.type === 'selected' ? 8 : 9;
}

/** Above minor places, and below hospitals, police and fire. */
export const CAPTION_LAYER = 4;
export const CAPTION_HEIGHT = 22;
/** From a caption's point down to its plate: enough to clear a pin on the same point. */
export const CAPTION_DROP = 20;
