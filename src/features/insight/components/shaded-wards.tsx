import { UNASSIGNED } from '@modules/city/filter/filter';
import type { Ward } from '@modules/city/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { type WardFill, WardMap } from '@/features/filter/components/ward-map';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { useWording } from '@/hooks/use-wording';

import type { Tally } from '../core/figures';
import { shadesUpTo } from '../core/shades';

interface ShadedWardsProps {
  readonly tallies: readonly Tally[];
  readonly onPick: (wardId: string) => void;
}

/** The ward map, stronger where a ward has more matches, and the key to its shades. */
export function ShadedWards({ tallies, onPick }: ShadedWardsProps): ReactElement {
  const { t } = useTranslation('insight');
  const theme = useTheme();
  const { number } = useWording();
  const { wide } = useLayout();
  const drawn = tallies.filter(({ id }) => id !== UNASSIGNED);
  const counts = new Map(drawn.map(({ id, count }) => [id, count]));
  const shades = shadesUpTo(Math.max(0, ...counts.values()));

  const fillOf = (ward: Ward): WardFill => {
    const opacity = shades.find(({ most }) => (counts.get(ward.id) ?? 0) <= most)?.opacity;
    return { color: theme.action, opacity, labelColor: opacity === 1 ? 'onAction' : undefined };
  };

  return (
    <View style={styles.figure}>
      <WardMap
        fillOf={fillOf}
        height={wide ? 420 : 260}
        label={t('wards.map')}
        onPick={(ward) => onPick(ward.id)}
      />
      <View aria-hidden style={styles.key}>
        {shades.map(({ least, most, opacity }) => (
          <View key={opacity} style={styles.shade}>
            <View style={[styles.swatch, { borderColor: theme.outline }]}>
              <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.action, opacity }]} />
            </View>
            <Text color="muted" variant="tiny">
              {least === most ? number(most) : `${number(least)}–${number(most)}`}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { paddingBottom: 12, paddingTop: SPACE.sm },
  key: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  shade: { alignItems: 'center', flexGrow: 1, gap: 2, minWidth: 44 },
  swatch: { alignSelf: 'stretch', borderRadius: 3, borderWidth: 1, height: 12 },
});
