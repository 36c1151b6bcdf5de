import type { ReactElement } from 'react';

import type { IconShapeProps } from './icon-shape';

const FIXED_SIZE = { flexShrink: 0 };

/** Plain SVG elements: a list draws dozens of icons, and these cost least. */
export function IconShape({ path, size, fill }: IconShapeProps): ReactElement {
  return (
    <svg aria-hidden height={size} style={FIXED_SIZE} viewBox="0 0 24 24" width={size}>
      <path d={path} fill={fill} />
    </svg>
  );
}
