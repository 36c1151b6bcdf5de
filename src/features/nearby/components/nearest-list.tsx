import type { Place } from '@modules/city/model';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { Divider } from '@/components/divider';
import { EmergencyLines } from '@/components/emergency-lines';
import { Notice } from '@/components/notice';
import { PositionNotice } from '@/components/position-notice';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useProfile } from '@/hooks/use-city';
import { useDevicePosition, useOrigin } from '@/hooks/use-position';
import { useTheme } from '@/hooks/use-theme';
import { useWording } from '@/hooks/use-wording';

import { type ShortcutId, SHORTCUTS } from '../core/shortcuts';
import { useNearest } from '../hooks/use-nearest';
import { NearestPlace } from './nearest-place';

interface NearestListProps {
  readonly shortcutId: ShortcutId;
  readonly onPick: (place: Place) => void;
}

export function NearestList({ shortcutId, onPick }: NearestListProps): ReactElement {
  const { t } = useTranslation('nearby');
  const theme = useTheme();
  const { language, shortDistance } = useWording();
  const city = useProfile().name[language];
  const device = useDevicePosition();
  const origin = useOrigin();
  const rows = useNearest();
  const { lineId, lineFirst } = SHORTCUTS[shortcutId];
  const empty = rows?.length === 0;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {lineId && (lineFirst || empty) && <EmergencyLines only={[lineId]} />}
      {!origin && <PositionNotice />}
      {origin?.source === 'device' && device.status === 'inside' && !device.reliable && (
        <Notice
          message={t('roughPosition', { distance: shortDistance(device.accuracyM) })}
          tone="warning"
        />
      )}
      {rows?.at(0)?.trip?.durationS === null && (
        <Notice message={t('straightLine')} tone="warning" />
      )}
      {empty && <Text color="muted">{t('none', { city })}</Text>}
      {!origin && !empty && <Text variant="caption">{t('unranked', { city })}</Text>}
      {rows ? (
        <View>
          {rows.map((row, index) => (
            <Fragment key={row.place.id}>
              {index > 0 && <Divider />}
              <NearestPlace lineId={lineId} onPick={onPick} {...row} />
            </Fragment>
          ))}
        </View>
      ) : (
        <View style={styles.working}>
          <ActivityIndicator aria-hidden color={theme.action} />
          <Text color="muted" variant="small">
            {t('working')}
          </Text>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.sm,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
  },
  // As tall as the rows that follow, so that the panel does not jump.
  working: { alignItems: 'center', gap: SPACE.sm, height: 260, paddingTop: 72 },
});
