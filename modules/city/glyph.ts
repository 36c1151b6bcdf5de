/** A Material Symbols icon on a 24 by 24 grid, as `@iconify-icons/material-symbols` exports it. */
export interface Glyph {
  readonly body: string;
}

const PATH_DATA = / d="([^"]+)"/;

/** The icon's outline as SVG path data. Each icon of this set is a single path. */
export function glyphPath(glyph: Glyph): string {
  return PATH_DATA.exec(glyph.body)?.[1] ?? '';
}
