import type { Filter } from '@modules/city/filter/filter';
import { writeFilterLink } from '@modules/city/filter/links';
import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/use-toast';
import { useServices } from '@/services/services-context';

import { usePlaceIndex } from './use-filter';

export function useShareFilter(): (filter: Filter) => void {
  const { t } = useTranslation('filter');
  const { sharing } = useServices();
  const index = usePlaceIndex();
  const toast = useToast();
  return (filter) => {
    const link = new URL(`?${writeFilterLink(index, filter)}`, createURL('/'));
    sharing.shareText(link.href).then(
      (outcome) => outcome === 'copied' && toast(t('linkCopied')),
      () => toast(t('shareFailed'), 'danger')
    );
  };
}
