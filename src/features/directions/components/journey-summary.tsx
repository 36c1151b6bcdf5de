import driveIcon from '@iconify-icons/material-symbols/directions-car';
import walkIcon from '@iconify-icons/material-symbols/directions-walk';
import type { Travel } from '@modules/city/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Segmented } from '@/components/segmented';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useWording } from '@/hooks/use-wording';

import type { RouteResult } from '../core/route-result';

interface JourneySummaryProps {
  readonly destination: string;
  readonly route: RouteResult;
  readonly travel: Travel;
  readonly onTravel: (travel: Travel) => void;
}

export function JourneySummary({
  destination,
  route,
  travel,
  onTravel,
}: JourneySummaryProps): ReactElement {
  const { t } = useTranslation('directions');
  const wording = useWording();
  const distance = wording.distance(route.distanceM);
  const byRoad = route.mode === 'road';
  return (
    <View style={styles.summary}>
      <Text heading={1} variant="caption">
        {t('to', { name: destination })}
      </Text>
      <View style={styles.row}>
        <View style={styles.figures}>
          <Text live variant="title">
            {byRoad ? wording.duration(route.durationS) : distance}
          </Text>
          <Text color="muted" variant={byRoad ? 'heading' : 'small'}>
            {byRoad ? distance : t('straightLine')}
          </Text>
        </View>
        <Segmented
          label={t('travel.label')}
          onChange={onTravel}
          segments={[
            { value: 'drive', label: t('travel.drive'), icon: driveIcon },
            { value: 'walk', label: t('travel.walk'), icon: walkIcon },
          ]}
          value={travel}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.sm },
  figures: {
    alignItems: 'baseline',
    columnGap: SPACE.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
