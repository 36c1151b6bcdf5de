import lostIcon from '@iconify-icons/material-symbols/wrong-location';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { Page } from './page';

interface DeadEndProps {
  readonly title: string;
  readonly body: string;
}

/** The page for a link that leads nowhere. */
export function DeadEnd({ title, body }: DeadEndProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('appName')}>
      <EmptyState body={body} icon={lostIcon} title={title}>
        <Button label={t('goToMap')} onPress={() => router.dismissTo('/')} variant="primary" />
      </EmptyState>
    </Page>
  );
}
