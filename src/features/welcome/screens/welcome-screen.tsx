import savedIcon from '@iconify-icons/material-symbols/offline-pin';
import locationIcon from '@iconify-icons/material-symbols/my-location';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Group } from '@/components/group';
import { Icon } from '@/components/icon';
import { IconShape } from '@/components/icon-shape';
import { LanguageSwitch } from '@/components/language-switch';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { LOGO_PATH } from '@/constants/logo';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { usePositionStore } from '@/hooks/use-position';
import { useSetting } from '@/hooks/use-settings';
import { useTheme } from '@/hooks/use-theme';
import { useWording } from '@/hooks/use-wording';
import { useServices } from '@/services/services-context';

import { WelcomePicture } from '../components/welcome-picture';

/** On a shorter screen the picture would push the reason for asking out of sight. */
const PICTURE_FROM_HEIGHT = 760;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation(['welcome', 'common']);
  const theme = useTheme();
  const { height, textScale, cramped } = useLayout();
  const { manifest, profile } = useServices().bundledCity;
  const { language } = useWording();
  const [, setWelcomed] = useSetting('welcomed');
  const requestPermission = usePositionStore((state) => state.requestPermission);
  const city = profile.name[language];

  // The map opens behind the system's question, which may never be answered.
  const allow = (): void => {
    void requestPermission();
    setWelcomed(true);
  };

  return (
    <Page
      footer={
        <ButtonRow>
          <Button grow label={t('notNow')} onPress={() => setWelcomed(true)} />
          <Button
            label={t('common:position.allow')}
            onPress={allow}
            style={styles.allow}
            variant="primary"
          />
        </ButtonRow>
      }
    >
      <View style={styles.brand}>
        <IconShape fill={theme.action} path={LOGO_PATH} size={36} />
        <Text heading={1} style={styles.name} variant="title">
          {t('common:appName')}
        </Text>
      </View>
      <LanguageSwitch />
      {height / textScale >= PICTURE_FROM_HEIGHT && (
        <WelcomePicture height={Math.min(280, height - (profile.fictional ? 650 : 570))} />
      )}
      <Text variant="heading">{t('title')}</Text>
      <Group>
        <Row
          leading={!cramped && <Icon color="action" glyph={locationIcon} />}
          subtitle={t('why')}
          title={t('whyTitle')}
        />
        <Row
          leading={!cramped && <Icon color="action" glyph={savedIcon} />}
          subtitle={t('version', { version: manifest.version })}
          title={t('saved', { count: manifest.placeCount, city })}
        />
      </Group>
      {profile.fictional && <Notice message={t('common:madeUp', { city })} tone="warning" />}
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  name: { flexGrow: 1 },
  allow: { flexGrow: 6 },
});
