import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

export interface IconShapeProps {
  readonly path: string;
  readonly size: number;
  readonly fill: string;
}

export function IconShape({ path, size, fill }: IconShapeProps): ReactElement {
  return (
    <Svg aria-hidden height={size} viewBox="0 0 24 24" width={size}>
      <Path d={path} fill={fill} />
    </Svg>
  );
}
