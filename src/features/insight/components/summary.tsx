import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/text';
import { useCity } from '@/hooks/use-city';
import { useLayout } from '@/hooks/use-layout';

import type { Figures } from '../core/figures';

interface SummaryProps {
  readonly figures: Figures;
}

/** The page's title over its totals, which screen readers speak whenever the filter changes. */
export function Summary({ figures: { total, categories, wardCount } }: SummaryProps): ReactElement {
  const { t } = useTranslation(['insight', 'common']);
  const { wards } = useCity();
  const { cramped } = useLayout();
  const inWards =
    wardCount === wards.length ? t('wards.all') : t('wards.count', { count: wardCount });
  const totals = [
    t('common:places', { count: total }),
    total > 0 && t('categories', { count: categories.length }),
    wardCount > 0 && inWards,
  ];
  return (
    <View>
      <Text heading={1} variant="title">
        {t('common:tabs.insight')}
      </Text>
      <Text color="muted" live>
        {totals.filter(Boolean).join(cramped ? '\n' : ' · ')}
      </Text>
    </View>
  );
}
