import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadEnd } from '@/components/dead-end';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return <DeadEnd body={t('notFound.body')} title={t('notFound.title')} />;
}
