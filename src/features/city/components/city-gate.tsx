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

/** Most launches finish within this delay, and a loading page would only flash. */
const LOADING_PAGE_DELAY_MS = 1000;

/** expo-sqlite on the web never rejects if its worker fails to load, so a restart is offered after this. */
const OPEN_TIMEOUT_MS = 15_000;

interface OpeningProps {
  /** Shown whenever the places are not, so that nobody is left without a number to call. */
  readonly help: ReactNode;
}

function Opening({ help }: OpeningProps): ReactElement {
  const { t } = useTranslation(['city', 'common']);
  const theme = useTheme();
  const { restart } = useServices().databases;
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const timers = [LOADING_PAGE_DELAY_MS, OPEN_TIMEOUT_MS].map((ms) =>
      setTimeout(() => setElapsedMs(ms), ms)
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, []);

  if (elapsedMs === 0) return <View style={[styles.blank, { backgroundColor: theme.ground }]} />;
  const timedOut = restart !== null && elapsedMs === OPEN_TIMEOUT_MS;
  return (
    <Page title={t('common:appName')}>
      <EmptyState
        body={t(timedOut ? 'opening.timedOut' : 'opening.body')}
        icon={openingIcon}
        title={t('opening.title')}
      >
        <ActivityIndicator aria-hidden color={theme.action} />
        {timedOut && <Button label={t('common:tryAgain')} onPress={restart} />}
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
