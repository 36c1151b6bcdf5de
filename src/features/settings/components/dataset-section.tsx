import savedIcon from '@iconify-icons/material-symbols/offline-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FactRow } from '@/components/fact-row';
import { Group } from '@/components/group';
import { Icon } from '@/components/icon';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { BACKEND_URL } from '@/constants/config';
import { SPACE } from '@/constants/theme';
import { updateLogOf } from '@/features/city/storage/update-log';
import { useCity } from '@/hooks/use-city';
import { useConnection } from '@/hooks/use-connection';
import { useSetting } from '@/hooks/use-settings';
import { useWording } from '@/hooks/use-wording';
import { useServices } from '@/services/services-context';

import { UpdateControls } from './update-controls';

const HAS_SERVER = BACKEND_URL !== '';

export function DatasetSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { date, digits, language } = useWording();
  const { meta, profile } = useCity();
  const { online, wifi } = useConnection();
  const [wifiOnly, setWifiOnly] = useSetting('wifiOnly');
  const lastCheckedAt = useStore(updateLogOf(useServices()), (log) => log.lastCheckedAt);
  return (
    <Section note={HAS_SERVER ? undefined : t('dataset.noServer')} title={t('dataset.title')}>
      <Group>
        <View style={styles.header}>
          <View style={styles.words}>
            <Text variant="heading">{profile.name[language]}</Text>
            <Text color="muted" variant="small">
              {t('dataset.saved', { count: meta.placeCount })}
            </Text>
          </View>
          <Icon color="success" glyph={savedIcon} size={32} />
        </View>
        <FactRow label={t('dataset.version')}>
          <Text selectable variant="small">
            {digits(meta.version)}
          </Text>
        </FactRow>
        <FactRow label={t('dataset.published')}>{date(meta.publishedAt)}</FactRow>
        {HAS_SERVER && (
          <FactRow label={t('dataset.checked')}>
            {lastCheckedAt ? date(lastCheckedAt) : t('dataset.never')}
          </FactRow>
        )}
        {HAS_SERVER && <UpdateControls />}
        <SwitchRow
          onChange={setWifiOnly}
          subtitle={t(wifiOnly && online && wifi === null ? 'wifiOnly.unknown' : 'wifiOnly.detail')}
          title={t('wifiOnly.title')}
          value={wifiOnly}
        />
      </Group>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: 12, paddingVertical: SPACE.md },
  words: { flex: 1 },
});
