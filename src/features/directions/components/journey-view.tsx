import callIcon from '@iconify-icons/material-symbols/call';
import offlineIcon from '@iconify-icons/material-symbols/cloud-off';
import savedIcon from '@iconify-icons/material-symbols/route';
import { haversineM, pointOf } from '@modules/city/geometry';
import type { Place } from '@modules/city/model';
import type { Travel } from '@modules/city/route';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/back-button';
import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Panel, type PanelCover } from '@/components/panel';
import { Text } from '@/components/text';
import { SIZE, SPACE } from '@/constants/theme';
import { useDial } from '@/hooks/use-dial';
import { useLayout } from '@/hooks/use-layout';
import type { Origin } from '@/hooks/use-position';
import { useSetting } from '@/hooks/use-settings';
import { useWording } from '@/hooks/use-wording';

import { useJourney } from '../hooks/use-journey';
import { DeviceMapsButton } from './device-maps-button';
import { JourneyMap } from './journey-map';
import { JourneySummary } from './journey-summary';
import { StepList } from './step-list';

interface JourneyViewProps {
  readonly place: Place;
  readonly origin: Origin;
}

/** On a lower screen, a fixed summary and buttons would leave the steps no room. */
const PINNED_FROM_HEIGHT = 700;

export function JourneyView({ place, origin }: JourneyViewProps): ReactElement {
  const { t } = useTranslation(['directions', 'common']);
  const insets = useSafeAreaInsets();
  const { height, textScale } = useLayout();
  const dial = useDial();
  const name = useWording().place(place);
  const [alwaysOnPhone] = useSetting('routeOnPhone');
  const [choseSaved, setChoseSaved] = useState(false);
  const [travel, setTravel] = useState<Travel>('drive');
  const [cover, setCover] = useState<PanelCover>({ left: 0, bottom: 0 });
  const [recenters, setRecenters] = useState(0);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const onPhone = alwaysOnPhone || choseSaved;
  const door = pointOf(place);
  const { route, finding, arrived } = useJourney(origin, door, travel, onPhone);
  const way = route.geometry.coordinates;
  const top = insets.top + SIZE.touch + SPACE.lg;
  const pinned = height / textScale >= PINNED_FROM_HEIGHT;

  const summary = (
    <JourneySummary destination={name} onTravel={setTravel} route={route} travel={travel} />
  );
  const buttons = (
    <ButtonRow>
      <DeviceMapsButton place={place} />
      <Button
        grow
        label={t('recenter')}
        onPress={() => setRecenters(recenters + 1)}
        variant={route.mode === 'road' ? 'primary' : 'secondary'}
      />
    </ButtonRow>
  );

  return (
    <View role="main" style={styles.screen}>
      <View
        style={[
          styles.controls,
          {
            left: insets.left + SPACE.md,
            right: insets.right + SPACE.md,
            top: insets.top + SPACE.md,
          },
        ]}
      >
        <BackButton outlined />
        {place.phones.length > 0 && (
          <IconButton
            color="action"
            icon={callIcon}
            label={t('common:callName', { name })}
            onPress={() => dial(place.phones[0])}
            outlined
          />
        )}
      </View>
      <Panel label={t('common:directions')} onCover={setCover} restHeight={360} top={top}>
        {pinned && <View style={styles.padded}>{summary}</View>}
        <ScrollView contentContainerStyle={[styles.padded, styles.content]} tabIndex={0}>
          {!pinned && summary}
          {arrived && <Notice message={t('arrived')} tone="success" />}
          {origin.source === 'chosen' && (
            <Text color="muted" variant="small">
              {t('fromStart')}
            </Text>
          )}
          {route.mode === 'road' ? (
            <>
              <StepList
                destination={name}
                doorGapM={haversineM(way[way.length - 1], door)}
                steps={route.steps}
              />
              {onPhone && (
                <Text color="muted" variant="small">
                  {t('fromSaved')}
                </Text>
              )}
            </>
          ) : (
            <>
              {finding ? (
                <Notice icon={savedIcon} message={t('finding')} />
              ) : (
                <Notice
                  icon={offlineIcon}
                  message={t(onPhone ? 'noRoad' : 'unavailable')}
                  tone="warning"
                />
              )}
              {!onPhone && (
                <Button
                  icon={savedIcon}
                  label={t('useSaved')}
                  onPress={() => setChoseSaved(true)}
                  variant="primary"
                />
              )}
            </>
          )}
          {!pinned && buttons}
        </ScrollView>
        {pinned && <View style={[styles.padded, styles.footer]}>{buttons}</View>}
      </Panel>
      {/* Last, so that the keyboard and screen readers reach the steps first. */}
      <View style={styles.behind}>
        <JourneyMap
          fitKey={`${route.mode} ${travel} ${recenters}`}
          from={origin.point}
          insets={{ top, ...cover }}
          place={place}
          route={route}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  behind: { inset: 0, position: 'absolute', zIndex: -1 },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
    position: 'absolute',
  },
  padded: { paddingHorizontal: SPACE.md },
  content: { gap: SPACE.sm, paddingVertical: SPACE.sm },
  footer: { paddingBottom: SPACE.md, paddingTop: SPACE.sm },
});
