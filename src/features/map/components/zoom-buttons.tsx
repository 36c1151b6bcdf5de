import zoomInIcon from '@iconify-icons/material-symbols/add';
import zoomOutIcon from '@iconify-icons/material-symbols/remove';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { SIZE, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

import { type MapFocus, openCenter } from '../core/camera';
import type { MapCamera } from '../hooks/use-camera';

interface ZoomButtonsProps {
  readonly camera: MapCamera;
  readonly onFocus: (focus: MapFocus) => void;
}

/** For wide screens, which have the room and often no pinch. They stand above Locate me. */
export function ZoomButtons({ camera, onFocus }: ZoomButtonsProps): ReactElement | null {
  const { t } = useTranslation('map');
  const { right } = useSafeAreaInsets();
  if (!useLayout().wide) return null;

  const zoomBy = (step: number): void => {
    const zoom = Math.round(camera.view.zoom) + step;
    onFocus({ points: [openCenter(camera.view, camera.insets)], minZoom: zoom, maxZoom: zoom });
  };
  return (
    <View style={[styles.buttons, { right: right + SPACE.md }]}>
      <IconButton icon={zoomInIcon} label={t('zoomIn')} onPress={() => zoomBy(1)} outlined />
      <IconButton icon={zoomOutIcon} label={t('zoomOut')} onPress={() => zoomBy(-1)} outlined />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { bottom: SIZE.touch + SPACE.xl, gap: SPACE.sm, position: 'absolute' },
});
