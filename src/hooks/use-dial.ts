import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services-context';

import { useToast } from './use-toast';

/** Returns a function that opens the dialler, or shows the number where there is no dialler. */
export function useDial(): (phone: string) => void {
  const { links } = useServices();
  const { t } = useTranslation();
  const toast = useToast();
  return (phone) => {
    links.dial(phone).catch(() => toast(t('dialFailed', { phone }), 'danger'));
  };
}
