import closeIcon from '@iconify-icons/material-symbols/close';
import offlineIcon from '@iconify-icons/material-symbols/cloud-off';
import flagIcon from '@iconify-icons/material-symbols/flag';
import madeUpIcon from '@iconify-icons/material-symbols/theater-comedy';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/badge';
import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import type { PanelCover } from '@/components/panel';
import { SPACE } from '@/constants/theme';
import { useCity } from '@/hooks/use-city';
import { useConnection } from '@/hooks/use-connection';
import { usePositionStore } from '@/hooks/use-position';

import type { MapFocus } from '../core/camera';
import { LocateButton } from './locate-button';

interface MapCornersProps {
  readonly cover: PanelCover;
  readonly onFocus: (focus: MapFocus) => void;
}

/** What floats above the panel: notes about the map on the left, its round buttons on the right. */
export function MapCorners({ cover, onFocus }: MapCornersProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { right } = useSafeAreaInsets();
  const { fictional } = useCity().profile;
  const { online } = useConnection();
  const hasStart = usePositionStore((state) => state.startPoint !== null);
  const setStartPoint = usePositionStore((state) => state.setStartPoint);
  const edges = {
    bottom: Math.max(cover.bottom + SPACE.sm, SPACE.md),
    left: cover.left + SPACE.md,
    right: right + SPACE.md,
  };

  return (
    <View style={[styles.corners, edges]}>
      <View style={styles.notes}>
        {fictional && <Badge icon={madeUpIcon} label={t('madeUp')} tone="warning" />}
        {!online && <Badge icon={offlineIcon} label={t('offline')} tone="info" />}
        {hasStart && (
          <Chip
            aria-label={t('start.clear')}
            icon={flagIcon}
            label={t('start.name')}
            onPress={() => setStartPoint(null)}
            trailingIcon={closeIcon}
          />
        )}
      </View>
      <IconButton
        icon={flagIcon}
        label={t('start.open')}
        onPress={() => router.push('/start')}
        outlined
      />
      <LocateButton onFocus={onFocus} />
    </View>
  );
}

const styles = StyleSheet.create({
  corners: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
    position: 'absolute',
  },
  // The map's credit lies below them.
  notes: {
    alignItems: 'flex-start',
    flex: 1,
    gap: SPACE.xs,
    marginBottom: SPACE.lg,
    pointerEvents: 'box-none',
  },
});
