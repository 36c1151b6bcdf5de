import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { type ColorRole, RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { LABEL_HEIGHT, type WardLabel } from '../core/ward-view';

interface WardMapLabelProps extends Omit<WardLabel, 'shape'> {
  readonly color?: ColorRole;
  /** For text that may overflow its ward onto other fills. */
  readonly hasBackground: boolean;
}

const MAX_WIDTH = 200;

/** Text centred on `x`, `y`. It ignores the font scale, since the wards do not scale either. */
export const WardMapLabel = memo(function WardMapLabel({
  text,
  x,
  y,
  color,
  hasBackground,
}: WardMapLabelProps): ReactElement {
  const theme = useTheme();
  const backgroundColor = color === 'onAction' ? theme.action : theme.surface;
  return (
    <View style={[styles.container, { left: x - MAX_WIDTH / 2, top: y - LABEL_HEIGHT / 2 }]}>
      <Text
        allowFontScaling={false}
        color={color}
        style={[styles.text, hasBackground && { backgroundColor }]}
        variant="tiny"
      >
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'center', position: 'absolute', width: MAX_WIDTH },
  text: {
    borderRadius: RADIUS.round,
    fontSize: 12,
    lineHeight: LABEL_HEIGHT,
    paddingHorizontal: SPACE.xs,
  },
});
