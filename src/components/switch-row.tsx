import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Row } from './row';

interface SwitchRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target and one stop for a screen reader. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  const theme = useTheme();
  const track = value
    ? ({
        alignItems: 'flex-end',
        backgroundColor: theme.action,
        borderColor: theme.action,
      } as const)
    : { backgroundColor: theme.sunken, borderColor: theme.outline };
  return (
    <Row
      aria-checked={value}
      onPress={() => onChange(!value)}
      role="switch"
      subtitle={subtitle}
      title={title}
      trailing={
        <View style={[styles.track, track]}>
          <View
            style={[styles.thumb, { backgroundColor: value ? theme.onAction : theme.outline }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.round, borderWidth: 1, padding: 3, width: 50 },
  thumb: { borderRadius: RADIUS.round, height: 22, width: 22 },
});
