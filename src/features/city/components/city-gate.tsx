import failedIcon from '@iconify-icons/material-symbols/database-off';
import openingIcon from '@iconify-icons/material-symbols/map';
import tabIcon from '@iconify-icons/material-symbols/tab-duplicate';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { Text } from '@/components/text';
import { useTheme } from '@/hooks/use-theme';
import { useServices } from '@/services/services-context';

import { cityStoreOf } from '../storage/city-store';

/** Most launches are over by then. Drawing a page for them would only flash, and slow them. */
const QUIET_OPENING_MS = 1000;

interface OpeningProps {
  /** Shown whenever the places are not, so that nobody is left without a number to call. */
  readonly help: ReactNode;
}

function Opening({ help }: OpeningProps): ReactElement {
  const { t } = useTranslation(['city', 'common']);
  const theme = useTheme();
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), QUIET_OPENING_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!slow) return <View style={[styles.blank, { backgroundColor: theme.ground }]} />;
  return (
    <Page title={t('common:appName')}>
      <EmptyState body={t('opening.body')} icon={openingIcon} title={t('opening.title')}>
        <ActivityIndicator aria-hidden color={theme.action} />
      </EmptyState>
      {help}
    </Page>
  );
}

interface CityGateProps extends OpeningProps {
  readonly children: ReactNode;
}

/** Shows its children once the city is open, and until then why it is not. */
export function CityGate({ help, children }: CityGateProps): ReactNode {
  const { t } = useTranslation(['city', 'common']);
  const { state, retry } = useStore(cityStoreOf(useServices()));

  if (state.status === 'open') return children;
  if (state.status === 'opening') return <Opening help={help} />;
  return (
    <Page title={t('common:appName')}>
      {state.status === 'failed' ? (
        <EmptyState body={t('failed.body')} icon={failedIcon} title={t('failed.title')}>
          <Button label={t('common:tryAgain')} onPress={retry} variant="primary" />
        </EmptyState>
      ) : (
        <EmptyState body={t('elsewhere.body')} icon={tabIcon} title={t('elsewhere.title')} />
      )}
      {help}
      {state.status === 'failed' && (
        <Text color="muted" selectable variant="small">
          {String(state.cause)}
        </Text>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  blank: { flex: 1 },
});
