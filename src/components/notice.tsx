import type { Glyph } from '@modules/city/glyph';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { TextButton } from './text-button';
import { type Tone, TONES } from './tones';

export interface NoticeAction {
  readonly label: string;
  readonly onPress: () => void;
}

interface NoticeProps {
  readonly message: string;
  readonly detail?: string;
  readonly tone?: Tone;
  readonly icon?: Glyph;
  readonly actions?: readonly NoticeAction[];
}

/** A message in the flow of a screen. Screen readers speak it when it appears. */
export function Notice({
  message,
  detail,
  tone = 'info',
  icon,
  actions = [],
}: NoticeProps): ReactElement {
  const theme = useTheme();
  const look = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: theme[look.tint] }]}>
      <Icon color={look.color} glyph={icon ?? look.icon} size={20} />
      <View style={styles.content}>
        <View aria-live="polite" collapsable={false} role={tone === 'danger' ? 'alert' : 'status'}>
          <Text variant="label">{message}</Text>
          {detail ? <Text variant="small">{detail}</Text> : null}
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.button, flexDirection: 'row', gap: SPACE.sm, padding: 12 },
  content: { flex: 1 },
  actions: { columnGap: SPACE.md, flexDirection: 'row', flexWrap: 'wrap', marginBottom: -12 },
});
