import { type Glyph, glyphPath } from '@modules/city/glyph';
import type { ReactElement } from 'react';

import type { ColorRole } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { IconShape } from './icon-shape';

interface IconProps {
  readonly glyph: Glyph;
  readonly size?: number;
  readonly color?: ColorRole;
  /** A category's colour, in place of one of the theme's. */
  readonly tint?: string;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ glyph, size = 24, color = 'text', tint }: IconProps): ReactElement {
  const theme = useTheme();
  return <IconShape path={glyphPath(glyph)} size={size} fill={tint ?? theme[color]} />;
}
