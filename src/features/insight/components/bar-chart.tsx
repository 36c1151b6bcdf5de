import type { Kind } from '@modules/city/kinds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { KindDisc } from '@/components/kind-disc';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SIZE, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { useWording } from '@/hooks/use-wording';

import type { Tally } from '../core/figures';

interface Bar<Id extends string> extends Tally<Id> {
  readonly label: string;
  readonly note?: string;
  readonly color: string;
  readonly disc?: Pick<Kind, 'category' | 'icon'>;
}

interface BarChartProps<Id extends string> {
  /** Spoken, not shown. */
  readonly label: string;
  /** Largest first, and at least one. */
  readonly bars: readonly Bar<Id>[];
  readonly onPick: (id: Id) => void;
}

const BAR_HEIGHT = 16;
const BAR_SHAPE = { height: BAR_HEIGHT, rx: 4, width: '100%' } as const;
const DISC_SIZE = 24;
const LABEL_WIDTH = { narrow: 126, wide: 200 } as const;
const DIGIT_WIDTH = 11;
/** Category colours are made for a light ground, and the deepest would be lost on a dark one. */
const LIFT_IN_DARK = 0.22;

/** Horizontal bars on one scale, each a button. With very large text, a bar goes under its label. */
export function BarChart<Id extends string>({
  label: chartLabel,
  bars,
  onPick,
}: BarChartProps<Id>): ReactElement {
  const { t } = useTranslation('insight');
  const theme = useTheme();
  const { number } = useWording();
  const { cramped, wide, textScale } = useLayout();
  const highest = bars[0].count;
  const labelSize = cramped
    ? styles.ownLine
    : { width: LABEL_WIDTH[wide ? 'wide' : 'narrow'] * textScale };
  const countSize = { minWidth: number(highest).length * DIGIT_WIDTH * textScale };

  return (
    <View aria-label={chartLabel} role="group" style={styles.chart}>
      {bars.map(({ id, count, label, note, color, disc }) => (
        <Touchable
          aria-label={t('bar', { name: note ? `${label}, ${note}` : label, count })}
          key={id}
          onPress={() => onPick(id)}
          style={styles.row}
        >
          <View style={[styles.label, labelSize]}>
            {disc && !cramped && <KindDisc kind={disc} size={DISC_SIZE} />}
            <View style={styles.fill}>
              <Text variant="label">{label}</Text>
              {note ? (
                <Text color="muted" variant="small">
                  {note}
                </Text>
              ) : null}
            </View>
          </View>
          <View style={styles.fill}>
            <View style={[styles.bar, { width: `${(count / highest) * 100}%` }]}>
              <Svg height={BAR_HEIGHT} width="100%">
                <Rect {...BAR_SHAPE} fill={color} />
                {disc && theme.scheme === 'dark' && (
                  <Rect {...BAR_SHAPE} fill={theme.onColor} fillOpacity={LIFT_IN_DARK} />
                )}
              </Svg>
            </View>
          </View>
          <Text style={[styles.count, countSize]} variant="figure">
            {number(count)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: SPACE.xs },
  row: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: SIZE.touch,
    paddingVertical: SPACE.xs,
  },
  label: { alignItems: 'center', flexDirection: 'row', gap: SPACE.sm },
  ownLine: { width: '100%' },
  fill: { flex: 1 },
  // One place among thousands still shows.
  bar: { minWidth: 4 },
  count: { textAlign: 'right' },
});
