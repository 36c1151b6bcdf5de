import type { Glyph } from '@modules/city/glyph';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  readonly icon: Glyph;
  readonly title: string;
  readonly body?: string;
  /** What to do next. */
  readonly children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: theme.actionTint }]}>
        <Icon color="action" glyph={icon} size={36} />
      </View>
      <Text heading={2} live style={styles.centred} variant="heading">
        {title}
      </Text>
      {body ? (
        <Text color="muted" style={styles.centred}>
          {body}
        </Text>
      ) : null}
      {children && <View style={styles.next}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACE.sm,
    maxWidth: 400,
    paddingVertical: SPACE.xl,
    width: '100%',
  },
  disc: { borderRadius: RADIUS.round, marginBottom: SPACE.sm, padding: 20 },
  centred: { maxWidth: '100%', textAlign: 'center' },
  next: { alignSelf: 'stretch', gap: SPACE.sm, marginTop: SPACE.md },
});
