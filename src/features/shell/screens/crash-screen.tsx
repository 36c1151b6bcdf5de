import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmergencyLines } from '@/components/emergency-lines';
import { Page } from '@/components/page';
import { Text } from '@/components/text';

import { Presentation } from '../components/presentation';

function Recovery({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page
      footer={<Button label={t('tryAgain')} onPress={retry} variant="primary" />}
      subtitle={t('crash.body')}
      title={t('crash.title')}
    >
      <EmergencyLines />
      <Text color="muted" selectable variant="small">
        {error.message}
      </Text>
    </Page>
  );
}

/** Stands in for the whole root layout, so it brings its own theme and language. */
export function CrashScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <Presentation>
      <Recovery {...props} />
    </Presentation>
  );
}
