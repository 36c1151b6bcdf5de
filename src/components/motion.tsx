import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_MS } from '@/constants/theme';

export { useReducedMotion } from 'react-native-reanimated';

export interface GlidingViewProps extends ViewProps {
  readonly maxHeight: number;
  /** A finger sets the height, so it follows at once. */
  readonly held: boolean;
}

const RISE = 48;
const EASE_OUT = { duration: MOTION_MS.calm, easing: Easing.out(Easing.cubic) };

/** Eases to each new `maxHeight`. */
export function GlidingView({ maxHeight, held, style, ...rest }: GlidingViewProps): ReactElement {
  const limit = useSharedValue(maxHeight);
  const limited = useAnimatedStyle(() => ({ maxHeight: limit.get() }));
  useEffect(
    () => limit.set(held ? maxHeight : withTiming(maxHeight, EASE_OUT)),
    [held, limit, maxHeight]
  );
  return <Animated.View style={[style, limited]} {...rest} />;
}

/** Rises into place when it appears. */
export function RisingView({ style, ...rest }: ViewProps): ReactElement {
  const offset = useSharedValue(RISE);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, EASE_OUT)), [offset]);
  return <Animated.View style={[style, rising]} {...rest} />;
}
