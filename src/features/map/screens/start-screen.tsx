import flagIcon from '@iconify-icons/material-symbols/flag';
import { inPolygon } from '@modules/city/geometry';
import type { LonLat } from '@modules/city/model';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/back-button';
import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Notice } from '@/components/notice';
import { Panel, type PanelCover } from '@/components/panel';
import { Text } from '@/components/text';
import { SIZE, SPACE } from '@/constants/theme';
import { nearestLocality } from '@/features/nearby/core/whereabouts';
import { useCity } from '@/hooks/use-city';
import { useOrigin, usePositionStore } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';

import { AimingFlag } from '../components/aiming-flag';
import { AreaList } from '../components/area-list';
import { CityMap } from '../components/city-map';
import { ZoomButtons } from '../components/zoom-buttons';
import { type MapFocus, openCenter, STREET_ZOOM } from '../core/camera';
import { busiestPoint } from '../core/start-areas';
import { useCamera } from '../hooks/use-camera';

const DISTRICT_ZOOM = 13;

/** Sets where nearest help and directions start from: under the flag, or in an area from a list. */
export function StartScreen(): ReactElement {
  const { t } = useTranslation('map');
  const wording = useWording();
  const safe = useSafeAreaInsets();
  const city = useCity();
  const origin = useOrigin();
  const setStartPoint = usePositionStore((state) => state.setStartPoint);
  const [listing, setListing] = useState(false);
  const [cover, setCover] = useState<PanelCover>({ left: 0, bottom: 0 });
  const [focus, setFocus] = useState<MapFocus>(() => ({
    points: [origin?.point ?? busiestPoint(city)],
    maxZoom: origin ? STREET_ZOOM : DISTRICT_ZOOM,
  }));

  const top = safe.top + SIZE.touch + SPACE.xl;
  const camera = useCamera(focus, { top, ...cover });
  const point = openCenter(camera.view, camera.insets);
  const inside = inPolygon(point, city.bounds.polygon);
  const locality = nearestLocality(city, point);
  const ward = city.wardAt(point);
  const whereabouts = [
    locality &&
      locality.name !== ward?.name &&
      t('start.near', { locality: wording.name(locality) }),
    ward && wording.ward(ward),
  ];

  const startFrom = (start: LonLat): void => {
    setStartPoint(start);
    router.back();
  };

  return (
    <View role="main" style={styles.screen}>
      <CityMap
        camera={camera}
        onGroundPress={(pressed) => setFocus({ points: [pressed], maxZoom: camera.view.zoom })}
      />
      <AimingFlag insets={camera.insets} />
      <View style={[styles.back, { left: safe.left + SPACE.md, top: safe.top + SPACE.md }]}>
        <BackButton outlined />
      </View>
      <Panel filled={listing} label={t('start.open')} onCover={setCover} top={top}>
        {listing ? (
          <AreaList onChoose={startFrom} onClose={() => setListing(false)} />
        ) : (
          <ScrollView contentContainerStyle={styles.content}>
            <View>
              <Text heading={1} variant="heading">
                {t('start.name')}
              </Text>
              <Text color="muted" variant="small">
                {t('start.hint')}
              </Text>
            </View>
            <Notice
              icon={inside ? flagIcon : undefined}
              message={
                inside
                  ? whereabouts.filter(Boolean).join(' · ') || city.profile.name[wording.language]
                  : t('start.outside')
              }
              tone={inside ? 'info' : 'warning'}
            />
            <ButtonRow>
              <Button grow label={t('start.chooseArea')} onPress={() => setListing(true)} />
              <Button
                disabled={!inside}
                grow
                label={t('start.confirm')}
                onPress={() => startFrom(point)}
                variant="primary"
              />
            </ButtonRow>
          </ScrollView>
        )}
      </Panel>
      <ZoomButtons camera={camera} onFocus={setFocus} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  back: { position: 'absolute' },
  content: { gap: 12, paddingBottom: SPACE.md, paddingHorizontal: SPACE.md },
});
