import type { Glyph } from '@modules/city/glyph';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Segment<T> {
  readonly value: T;
  readonly label: string;
  /** Shown in place of the label, which is then only spoken. */
  readonly icon?: Glyph;
}

interface SegmentedProps<T> {
  /** What is being chosen. Spoken, not shown. */
  readonly label: string;
  readonly segments: readonly Segment<T>[];
  readonly value: T;
  readonly onChange: (value: T) => void;
}

export function Segmented<T extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedProps<T>): ReactElement {
  const theme = useTheme();
  return (
    <View
      aria-label={label}
      role="radiogroup"
      style={[styles.track, { backgroundColor: theme.sunken }]}
    >
      {segments.map((segment) => {
        const chosen = segment.value === value;
        const color = chosen ? 'text' : 'muted';
        return (
          <Touchable
            aria-checked={chosen}
            aria-label={segment.label}
            key={segment.value}
            onPress={() => onChange(segment.value)}
            role="radio"
            style={styles.target}
          >
            <View
              style={[
                styles.face,
                chosen && {
                  backgroundColor: theme.surface,
                  borderColor: theme.scheme === 'dark' ? theme.outline : theme.border,
                },
              ]}
            >
              {segment.icon ? (
                <Icon color={color} glyph={segment.icon} />
              ) : (
                <Text color={color} style={styles.label} variant="label">
                  {segment.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.button, flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    borderRadius: RADIUS.button,
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZE.touch,
    minWidth: 56,
    padding: 3,
  },
  face: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADIUS.button - 3,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
  },
  label: { textAlign: 'center' },
});
