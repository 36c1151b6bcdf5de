import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SurfaceProps } from '../core/scene';

export function MapSurface({ scene }: SurfaceProps): ReactElement {
  return <View aria-label={scene.label} role="region" style={StyleSheet.absoluteFill} />;
}
