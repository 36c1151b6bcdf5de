import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { MOTION_MS } from '@/constants/theme';

import type { GlidingViewProps } from './motion';

// The browser's own transitions do this, which keeps Reanimated, a fifth of the bundle, off the web.

const STILLNESS = matchMedia('(prefers-reduced-motion: reduce)');
const EASE_OUT = 'cubic-bezier(0.33, 1, 0.68, 1)';

export function useReducedMotion(): boolean {
  return STILLNESS.matches;
}

export function GlidingView({ maxHeight, held, style, ...rest }: GlidingViewProps): ReactElement {
  const still = useReducedMotion() || held;
  return <View style={[style, { maxHeight }, !still && styles.gliding]} {...rest} />;
}

export function RisingView({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[style, !useReducedMotion() && styles.rising]} {...rest} />;
}

const styles = StyleSheet.create({
  gliding: {
    transitionDuration: `${MOTION_MS.calm}ms`,
    transitionProperty: 'max-height',
    transitionTimingFunction: EASE_OUT,
  },
  rising: {
    animationDuration: `${MOTION_MS.calm}ms`,
    animationKeyframes: [{ from: { transform: 'translateY(48px)' } }],
    animationTimingFunction: EASE_OUT,
  } as ViewStyle,
});
