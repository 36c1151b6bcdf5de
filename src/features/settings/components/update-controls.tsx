import refreshIcon from '@iconify-icons/material-symbols/refresh';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useStartUpdate, useUpdateStatus } from '@/features/city/hooks/use-update';

import { UpdateNotice } from './update-notice';

export function UpdateControls(): ReactElement {
  const { t } = useTranslation('settings');
  const start = useStartUpdate();
  const status = useUpdateStatus();
  const { type } = status;
  const fetching = type === 'downloading' || type === 'installing';
  const busy = fetching || type === 'checking';
  const share = type === 'downloading' ? status.share : 1;
  return (
    <View style={styles.controls}>
      <Button
        busy={busy}
        icon={refreshIcon}
        label={t(`update.${busy ? type : 'check'}`)}
        onPress={() => start('check')}
        variant="primary"
      />
      {fetching && (
        <View style={styles.progress}>
          <View style={styles.bar}>
            <ProgressBar label={t(`update.${type}`)} share={share} />
          </View>
          <Text variant="figure">{t('update.percent', { value: Math.round(share * 100) })}</Text>
        </View>
      )}
      <UpdateNotice status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 12, paddingVertical: SPACE.md },
  progress: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  bar: { flex: 1 },
});
