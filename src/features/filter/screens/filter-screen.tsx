import { type Filter, NO_FILTER } from '@modules/city/filter/filter';
import { countOptions } from '@modules/city/filter/option-counts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useOpenStatus } from '@/hooks/use-open-status';

import { FilterFooter } from '../components/filter-footer';
import { FilterHeader } from '../components/filter-header';
import { FilterOptions } from '../components/filter-options';
import { useDraft, useEditDraft, useGetDraft } from '../hooks/use-draft';
import { usePlaceIndex } from '../hooks/use-filter';
import { useFilterActions } from '../hooks/use-filter-actions';

export function FilterScreen(): ReactElement {
  const { t } = useTranslation('filter');
  const { cramped } = useLayout();
  const index = usePlaceIndex();
  const statusOf = useOpenStatus();
  const draft = useDraft();
  const getDraft = useGetDraft();
  const editDraft = useEditDraft();
  const actions = useFilterActions();
  const counts = countOptions(index, draft, statusOf);

  const setDraft = (filter: Filter): void => editDraft(() => filter);
  const apply = (filter: Filter): void => {
    actions.apply(filter);
    router.navigate('/');
  };
  // With very large text, two buttons in the footer would leave the lists no room.
  const clear = <Button label={t('clear')} onPress={() => actions.change(NO_FILTER)} />;

  return (
    <Page
      footer={
        <FilterFooter
          count={counts.total}
          draft={draft}
          onApply={() => apply(getDraft())}
          onChange={setDraft}
        >
          {!cramped && clear}
        </FilterFooter>
      }
      inTabs
    >
      <View style={styles.content}>
        <FilterHeader draft={draft} onApply={apply} />
        {cramped && clear}
        <FilterOptions counts={counts} draft={draft} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm },
});
