import mapIcon from '@iconify-icons/material-symbols/map-outline';
import savedIcon from '@iconify-icons/material-symbols/offline-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Group } from '@/components/group';
import { Icon } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { TILE_URL } from '@/constants/config';
import { SPACE } from '@/constants/theme';
import { useWording } from '@/hooks/use-wording';

import { useMapDownload } from '../hooks/use-map-download';
import { DownloadButtons } from './download-buttons';
import { DownloadNotice } from './download-notice';

const HAS_TILE_SERVER = !TILE_URL.startsWith('/');

export function OfflineMapSection(): ReactElement {
  const { t } = useTranslation('offlineMap');
  const { megabytes } = useWording();
  const download = useMapDownload();
  const { region, hold, deleting, totalTiles, expectedBytes } = download;
  const complete = region.state === 'complete';
  const partial =
    !complete && !deleting && (region.state === 'downloading' || region.tileCount > 0);
  const running = region.state === 'downloading' && !hold;
  const stage = complete ? 'complete' : partial ? 'partial' : 'overview';
  const share = Math.min(1, region.tileCount / totalTiles);
  return (
    <Section note={t(HAS_TILE_SERVER ? 'note' : 'noServer')} title={t('title')}>
      <Group padded>
        <View style={styles.header}>
          <View style={styles.words}>
            <Text live variant="heading">
              {t(running ? 'downloading' : `${stage}.title`)}
            </Text>
            <Text color="muted" variant="small">
              {t(`${stage}.detail`, {
                expected: megabytes(expectedBytes),
                saved: region.tileCount,
                size: megabytes(region.bytes),
                total: totalTiles,
              })}
            </Text>
          </View>
          {partial ? (
            <Text variant="figure">{t('percent', { value: Math.floor(share * 100) })}</Text>
          ) : (
            <Icon
              color={complete ? 'success' : 'muted'}
              glyph={complete ? savedIcon : mapIcon}
              size={32}
            />
          )}
        </View>
        {partial && <ProgressBar label={t('progress')} share={share} />}
        <DownloadNotice download={download} />
        {HAS_TILE_SERVER && <DownloadButtons download={download} />}
      </Group>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md, marginBottom: SPACE.xs },
  words: { flex: 1 },
});
