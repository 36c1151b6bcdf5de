import { type KeyboardEvent, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export const PANEL_STOPS = ['low', 'rest', 'full'] as const;
export type PanelStop = (typeof PANEL_STOPS)[number];

/** The part of the handle's touch target that lies on the panel. The rest lies above it. */
export const HANDLE_INSIDE = SPACE.md;
const TAP_SLOP = 8;
const KEY_STEPS: Readonly<Record<string, number>> = {
  ArrowUp: 1,
  ArrowRight: 1,
  ArrowDown: -1,
  ArrowLeft: -1,
};

interface PanelHandleProps {
  readonly stop: PanelStop;
  /** Whether there is more content than the resting panel shows. */
  readonly canGrow: boolean;
  readonly onStop: (stop: PanelStop) => void;
  readonly onGrab: () => void;
  /** `rise` is how far the finger is above where it came down. */
  readonly onDrag: (rise: number) => void;
  readonly onDrop: (rise: number) => void;
}

/** Changes the panel's height by a drag, a tap, the arrow keys or a screen reader's swipe. */
export function PanelHandle({
  stop,
  canGrow,
  onStop,
  onGrab,
  onDrag,
  onDrop,
}: PanelHandleProps): ReactElement {
  const { t } = useTranslation('map');
  const theme = useTheme();
  const grabY = useRef(0);
  const level = PANEL_STOPS.indexOf(stop);

  const riseOf = (event: GestureResponderEvent): number => grabY.current - event.nativeEvent.pageY;
  const step = (by: number): void => onStop(PANEL_STOPS[level + by] ?? stop);
  const cycle = (): void =>
    stop === 'low' || (stop === 'rest' && canGrow) ? step(1) : onStop('low');
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key in KEY_STEPS) step(KEY_STEPS[event.key]);
    else if (event.key === 'Enter' || event.key === ' ') cycle();
    else return;
    event.preventDefault();
  };

  return (
    <View
      {...(Platform.OS === 'web' && { onKeyDown })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      accessible
      aria-label={t('panel.height')}
      aria-valuemax={PANEL_STOPS.length - 1}
      aria-valuemin={0}
      aria-valuenow={level}
      aria-valuetext={t(`panel.${stop}`)}
      onAccessibilityAction={(event) => step(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
      onResponderGrant={(event) => {
        grabY.current = event.nativeEvent.pageY;
        onGrab();
      }}
      onResponderMove={(event) => onDrag(riseOf(event))}
      onResponderRelease={(event) =>
        Math.abs(riseOf(event)) < TAP_SLOP ? cycle() : onDrop(riseOf(event))
      }
      onResponderTerminate={() => onStop(stop)}
      onResponderTerminationRequest={() => false}
      onStartShouldSetResponder={() => true}
      role="slider"
      style={styles.target}
      tabIndex={0}
    >
      <View style={[styles.grip, { backgroundColor: theme.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: RADIUS.button,
    cursor: 'pointer',
    height: SIZE.touch,
    justifyContent: 'flex-end',
    marginBottom: -HANDLE_INSIDE,
    marginTop: -SPACE.sm,
    paddingBottom: SPACE.xs,
    width: 144,
    zIndex: 1,
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
  grip: { borderRadius: RADIUS.round, height: 4, width: 36 },
});
