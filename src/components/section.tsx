import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

import { Text } from './text';

interface SectionProps {
  readonly title: string;
  /** A line of explanation under the content. */
  readonly note?: string;
  readonly children: ReactNode;
}

export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text heading={2} variant="caption">
        {title}
      </Text>
      {children}
      {note ? (
        <Text color="muted" variant="small">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, marginTop: SPACE.xs },
});
