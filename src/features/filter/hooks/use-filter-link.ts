import { choicesOf } from '@modules/city/filter/choices';
import { LINK_PARAMS, readFilterLink } from '@modules/city/filter/links';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/use-toast';

import { usePlaceIndex } from './use-filter';
import { useFilterActions } from './use-filter-actions';

const MAX_QUOTED_CHARS = 60;

/**
 * Applies the filter in the screen's query parameters, then replaces the URL with `pathname`, so
 * that a reload does not undo later changes.
 */
export function useFilterLink(pathname: '/' | '/insight'): void {
  const params = useLocalSearchParams();
  const index = usePlaceIndex();
  const { apply } = useFilterActions();
  const { t } = useTranslation('filter');
  const toast = useToast();

  const follow = useEffectEvent(() => {
    const linked = readFilterLink(index, params);
    if (!linked) return;
    if (choicesOf(linked.filter).length > 0) apply(linked.filter);
    const unknown = linked.unknown.join(', ').slice(0, MAX_QUOTED_CHARS);
    if (unknown) toast(t('linkUnknown', { unknown }), 'danger');
    router.replace(pathname);
  });
  const link = LINK_PARAMS.map((name) => params[name]).join('&');
  useEffect(() => follow(), [link]);
}
