import chartIcon from '@iconify-icons/material-symbols/bar-chart-off';
import type { Choice } from '@modules/city/filter/choices';
import type { Filter } from '@modules/city/filter/filter';
import type { PlaceIndex } from '@modules/city/filter/place-index';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { ActiveFilterChips } from '@/features/filter/components/active-filter-chips';
import { NoMatchHelp } from '@/features/filter/components/no-match-help';
import { useFilter, useMatches, usePlaceIndex } from '@/features/filter/hooks/use-filter';
import { useFilterActions } from '@/features/filter/hooks/use-filter-actions';
import { useFilterLink } from '@/features/filter/hooks/use-filter-link';
import { useFocusedValue } from '@/hooks/use-focused-value';

import { Charts } from '../components/charts';
import { Summary } from '../components/summary';
import { figuresOf } from '../core/figures';

interface InsightPageProps {
  readonly index: PlaceIndex;
  readonly filter: Filter;
  readonly matches: Uint32Array;
}

function InsightPage({ index, filter, matches }: InsightPageProps): ReactElement {
  const { t } = useTranslation('insight');
  const { apply, narrow, removeChoice } = useFilterActions();
  const scroller = useRef<ScrollView>(null);
  const figures = figuresOf(index, matches, filter.wardIds);

  // New figures are read from the top, where the chips say what they are of.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [filter]);

  const showOnMap = (choice: Choice): void => {
    narrow(choice);
    router.navigate('/');
  };

  return (
    <Page inTabs scrollRef={scroller}>
      <Summary figures={figures} />
      <ActiveFilterChips filter={filter} onRemove={removeChoice} />
      {figures.total > 0 ? (
        <Charts figures={figures} onPick={showOnMap} />
      ) : (
        <EmptyState icon={chartIcon} title={t('empty')}>
          <NoMatchHelp filter={filter} onChange={apply} />
        </EmptyState>
      )}
    </Page>
  );
}

/** The tab stays mounted while hidden, and ignores filter changes until it is focused again. */
export function InsightScreen(): ReactElement {
  useFilterLink('/insight');
  const index = usePlaceIndex();
  const filter = useFocusedValue(useFilter());
  const matches = useMatches(filter);
  return <InsightPage filter={filter} index={index} matches={matches} />;
}
