import successIcon from '@iconify-icons/material-symbols/check-circle';
import dangerIcon from '@iconify-icons/material-symbols/error';
import infoIcon from '@iconify-icons/material-symbols/info';
import warningIcon from '@iconify-icons/material-symbols/warning';
import type { Glyph } from '@modules/city/glyph';

import type { ColorRole } from '@/constants/theme';

/** Each tone has an icon, since colour is never the only sign. */
export const TONES = {
  info: { icon: infoIcon, color: 'action', tint: 'actionTint' },
  success: { icon: successIcon, color: 'success', tint: 'successTint' },
  warning: { icon: warningIcon, color: 'warning', tint: 'warningTint' },
  danger: { icon: dangerIcon, color: 'danger', tint: 'dangerTint' },
} satisfies Record<string, { icon: Glyph; color: ColorRole; tint: ColorRole }>;

export type Tone = keyof typeof TONES;
