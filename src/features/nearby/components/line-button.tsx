import callIcon from '@iconify-icons/material-symbols/call';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADIUS, SIZE } from '@/constants/theme';
import { useDial } from '@/hooks/use-dial';
import { useProfile } from '@/hooks/use-city';
import { useTheme } from '@/hooks/use-theme';
import { useWording } from '@/hooks/use-wording';

interface LineButtonProps {
  readonly lineId: string;
  readonly placeName: string;
}

/** Calls the city's emergency line from the row of a place that lists no number. */
export function LineButton({ lineId, placeName }: LineButtonProps): ReactElement | null {
  const { t } = useTranslation('nearby');
  const theme = useTheme();
  const { language, digits } = useWording();
  const dial = useDial();
  const line = useProfile().emergencyLines.find(({ id }) => id === lineId);
  if (!line) return null;
  const shown = line.number.startsWith('+') ? t('sos.button') : digits(line.number);
  return (
    <Touchable
      aria-label={t('callLineInstead', {
        name: placeName,
        line: `${line.label[language]} ${shown}`,
      })}
      onPress={() => dial(line.number)}
      style={[styles.button, { backgroundColor: theme.dangerTint }]}
    >
      <Icon color="danger" glyph={callIcon} size={16} />
      <Text allowFontScaling={false} color="danger" style={styles.number} variant="tiny">
        {shown}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    height: SIZE.touch,
    justifyContent: 'center',
    width: SIZE.touch,
  },
  number: { fontSize: 12, lineHeight: 16 },
});
