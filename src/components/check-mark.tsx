import checkedIcon from '@iconify-icons/material-symbols/check-box';
import uncheckedIcon from '@iconify-icons/material-symbols/check-box-outline-blank';
import mixedIcon from '@iconify-icons/material-symbols/indeterminate-check-box';
import type { ReactElement } from 'react';

import { Icon } from './icon';

interface CheckMarkProps {
  readonly checked: boolean | 'mixed';
}

/** The box of a checkbox. The row around it is the control. */
export function CheckMark({ checked }: CheckMarkProps): ReactElement {
  if (!checked) return <Icon color="outline" glyph={uncheckedIcon} />;
  return <Icon color="action" glyph={checked === 'mixed' ? mixedIcon : checkedIcon} />;
}
