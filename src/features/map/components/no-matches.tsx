import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { NoMatchHelp } from '@/features/filter/components/no-match-help';
import { useFilter } from '@/features/filter/hooks/use-filter';
import { useFilterActions } from '@/features/filter/hooks/use-filter-actions';

export function NoMatches(): ReactElement {
  const { t } = useTranslation('map');
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text variant="strong">{t('matches.none')}</Text>
      <NoMatchHelp filter={useFilter()} onChange={useFilterActions().apply} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, padding: SPACE.md },
});
