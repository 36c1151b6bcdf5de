import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Page } from '@/components/page';
import { Text } from '@/components/text';
import { OfflineMapSection } from '@/features/offline-map/components/offline-map-section';
import { useWording } from '@/hooks/use-wording';

import { AboutSection } from '../components/about-section';
import { DatasetSection } from '../components/dataset-section';
import { PreferenceSections } from '../components/preference-sections';
import { PrivacySection } from '../components/privacy-section';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { digits } = useWording();
  return (
    <Page inTabs title={t('common:tabs.settings')}>
      <DatasetSection />
      <OfflineMapSection />
      <PreferenceSections />
      <AboutSection />
      <PrivacySection />
      <Text style={styles.signature} variant="caption">
        {t('appVersion', { version: digits(Constants.expoConfig?.version ?? '') })}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  signature: { textAlign: 'center' },
});
