import callIcon from '@iconify-icons/material-symbols/call';
import closeIcon from '@iconify-icons/material-symbols/close';
import directionsIcon from '@iconify-icons/material-symbols/directions';
import { kindOf } from '@modules/city/kind-of';
import type { Place } from '@modules/city/model';
import { router } from 'expo-router';
import { Fragment, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Divider } from '@/components/divider';
import { IconButton } from '@/components/icon-button';
import { KindDisc } from '@/components/kind-disc';
import { PlaceFacts } from '@/components/place-facts';
import { PlaceRow } from '@/components/place-row';
import { PositionNotice } from '@/components/position-notice';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCity } from '@/hooks/use-city';
import { useDial } from '@/hooks/use-dial';
import { useLayout } from '@/hooks/use-layout';
import { useOrigin } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';

import { useBackAction } from '../hooks/use-back-action';

interface PlacePreviewProps {
  readonly place: Place;
  /** Places whose markers lie under or over this one's. */
  readonly neighbours: readonly Place[];
  readonly onPick: (place: Place) => void;
  readonly onClose: () => void;
}

/** A longer name is set smaller, so that the buttons stay in view. */
const LONG_NAME = 36;

export function PlacePreview({
  place,
  neighbours,
  onPick,
  onClose,
}: PlacePreviewProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const wording = useWording();
  const { wardById } = useCity();
  const { cramped } = useLayout();
  const hasOrigin = useOrigin() !== null;
  const dial = useDial();
  const name = wording.place(place);
  const phone = place.phones.at(0);
  const params = { id: place.id };

  useBackAction(onClose);
  useAnnouncement(name);
  // The row that opened the preview is gone, and the keyboard's place in the page with it.
  const content = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS === 'web') content.current?.focus();
  }, []);

  return (
    <ScrollView>
      <View aria-label={name} ref={content} role="group" style={styles.content} tabIndex={-1}>
        <View style={styles.header}>
          {!cramped && <KindDisc kind={kindOf(place.subtype)} size={44} />}
          <View style={styles.words}>
            <Text heading={2} variant={name.length > LONG_NAME || cramped ? 'figure' : 'heading'}>
              {name}
            </Text>
            <PlaceFacts
              facts={[wording.kind(place.subtype), wording.ward(wardById.get(place.wardId ?? ''))]}
              labelUnknown
              place={place}
            />
          </View>
          <IconButton
            color="muted"
            icon={closeIcon}
            label={t('preview.close')}
            onPress={onClose}
            style={styles.close}
          />
        </View>
        <ButtonRow>
          {phone ? (
            <Button
              grow
              icon={callIcon}
              label={t('common:call')}
              onPress={() => dial(phone)}
              style={styles.action}
            />
          ) : null}
          <Button
            disabled={!hasOrigin}
            grow
            icon={directionsIcon}
            label={t('common:directions')}
            onPress={() => router.push({ pathname: '/directions', params })}
            style={styles.action}
            variant="primary"
          />
          <Button
            grow
            label={t('common:details')}
            onPress={() => router.push({ pathname: '/place', params })}
            style={styles.action}
          />
        </ButtonRow>
        {!hasOrigin && <PositionNotice />}
        {neighbours.length > 0 && (
          <View>
            <Text heading={3} style={styles.alsoHere} variant="caption">
              {t('preview.alsoHere')}
            </Text>
            {neighbours.map((neighbour, index) => (
              <Fragment key={neighbour.id}>
                {index > 0 && <Divider />}
                <PlaceRow
                  facts={[wording.kind(neighbour.subtype)]}
                  onPress={() => onPick(neighbour)}
                  place={neighbour}
                />
              </Fragment>
            ))}
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 12,
    outlineWidth: 0,
    outlineStyle: 'solid',
    padding: SPACE.md,
    paddingTop: SPACE.xs,
  },
  header: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  words: { flex: 1 },
  close: { alignSelf: 'flex-start', marginHorizontal: -SPACE.sm },
  action: { paddingHorizontal: 10 },
  alsoHere: { marginTop: SPACE.xs },
});
