import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Group } from '@/components/group';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useTheme } from '@/hooks/use-theme';

import { percentOf } from '../core/figures';

interface PhoneShareProps {
  readonly withPhone: number;
  readonly total: number;
  readonly onPress: () => void;
}

const STEP_PERCENT = 5;
const STEPS = Array.from({ length: 100 / STEP_PERCENT }, (_, step) => step * STEP_PERCENT);
const METER_HEIGHT = 12;

export function PhoneShare({ withPhone, total, onPress }: PhoneShareProps): ReactElement {
  const { t } = useTranslation('insight');
  const theme = useTheme();
  const percent = percentOf(withPhone, total);
  const share = t('phone.share', { part: withPhone, count: total });
  const meter = (
    <>
      <View style={styles.meter}>
        <View style={styles.steps}>
          <Svg height={METER_HEIGHT} width="100%">
            {STEPS.map((start) => (
              <Rect
                fill={percent > start + STEP_PERCENT / 2 ? theme.action : theme.border}
                height={METER_HEIGHT}
                key={start}
                rx={3}
                width={`${STEP_PERCENT - 1}%`}
                x={`${start}%`}
              />
            ))}
          </Svg>
        </View>
        <Text variant="figure">{t('phone.percent', { percent })}</Text>
      </View>
      <Text color="muted" variant="small">
        {share}
      </Text>
    </>
  );

  return (
    <Section title={t('phone.title')}>
      <Group>
        {withPhone > 0 ? (
          <Touchable
            aria-label={t('phone.spoken', { percent, share })}
            onPress={onPress}
            style={styles.content}
          >
            {meter}
          </Touchable>
        ) : (
          <View style={styles.content}>{meter}</View>
        )}
      </Group>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 12 },
  meter: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  steps: { flex: 1 },
});
