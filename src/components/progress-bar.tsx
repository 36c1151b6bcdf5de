import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** Spoken, not shown. */
  readonly label: string;
  /** From 0 to 1. */
  readonly share: number;
}

export function ProgressBar({ label, share }: ProgressBarProps): ReactElement {
  const theme = useTheme();
  const percent = Math.round(Math.min(1, share) * 100);
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={[styles.bar, { backgroundColor: theme.sunken }]}
    >
      <View style={[styles.bar, { backgroundColor: theme.action, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.round, height: 8 },
});
