import type { LonLat } from '@modules/city/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useCity } from '@/hooks/use-city';
import { useDevicePosition, usePositionStore } from '@/hooks/use-position';
import { useTheme } from '@/hooks/use-theme';
import { useWording } from '@/hooks/use-wording';
import { Text } from '@/components/text';

import type { MapArea, MapCaption, MapLine, MapPin, MapScene } from '../core/scene';
import type { MapCamera } from '../hooks/use-camera';
import { MapSurface } from '../surface/map-surface';

interface CityMapProps {
  readonly camera: MapCamera;
  readonly pins?: readonly MapPin[];
  readonly lines?: readonly MapLine[];
  readonly areas?: readonly MapArea[];
  readonly captions?: readonly MapCaption[];
  readonly onPinPress?: (id: string) => void;
  readonly onGroundPress?: (point: LonLat) => void;
}

const NONE = [] as const;

/** Fills its parent with the city: tiles, boundary, the user's position or starting point, credit. */
export function CityMap({
  camera,
  pins = NONE,
  lines = NONE,
  areas = NONE,
  captions = NONE,
  onPinPress,
  onGroundPress,
}: CityMapProps): ReactElement {
  const { t } = useTranslation('map');
  const theme = useTheme();
  const { language, shortDistance } = useWording();
  const { bounds, meta, profile } = useCity();
  const device = useDevicePosition();
  const start = usePositionStore((state) => state.startPoint);
  const fix = device.status === 'inside' ? device : null;

  const ownPins: MapPin[] = [];
  if (fix)
    ownPins.push({ id: 'position', point: fix.point, look: { type: 'position' }, label: t('you') });
  if (start)
    ownPins.push({ id: 'start', point: start, look: { type: 'start' }, label: t('start.name') });

  const scene: MapScene = {
    label: t('name', { city: profile.name[language] }),
    scheme: theme.scheme,
    language,
    camera: camera.move,
    boundary: { id: meta.version, polygon: bounds.polygon },
    bbox: bounds.bbox,
    areas,
    lines,
    halo:
      fix && !fix.reliable
        ? {
            point: fix.point,
            radiusM: fix.accuracyM,
            label: t('roughPosition', { distance: shortDistance(fix.accuracyM) }),
          }
        : null,
    pins: [...pins, ...ownPins],
    captions: start
      ? [...captions, { id: 'start', point: start, text: t('start.name') }]
      : captions,
  };

  return (
    <View onLayout={camera.onLayout} style={styles.map}>
      <MapSurface
        onCameraChange={camera.onCameraChange}
        onGroundPress={(point) => onGroundPress?.(point)}
        onPinPress={(id) => onPinPress?.(id)}
        scene={scene}
        view={camera.view}
      />
      <View
        style={[
          styles.credit,
          {
            backgroundColor: theme.surface,
            bottom: camera.insets.bottom + SPACE.sm,
            left: camera.insets.left + SPACE.md,
          },
        ]}
      >
        <Text color="muted" maxFontSizeMultiplier={1} style={styles.creditText} variant="small">
          {t('credit')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { inset: 0, overflow: 'hidden', position: 'absolute' },
  credit: {
    borderRadius: RADIUS.round,
    paddingHorizontal: SPACE.sm,
    pointerEvents: 'none',
    position: 'absolute',
  },
  // Lettering on the map keeps its size, as the street names do. Settings gives the credit in full.
  creditText: { fontSize: 12, lineHeight: 18 },
});
