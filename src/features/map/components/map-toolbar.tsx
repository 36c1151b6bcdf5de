import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';
import { ActiveFilterChips } from '@/features/filter/components/active-filter-chips';
import { useFilter } from '@/features/filter/hooks/use-filter';
import { useFilterActions } from '@/features/filter/hooks/use-filter-actions';
import { SosButton } from '@/features/nearby/components/sos-button';
import { SearchBox } from '@/features/search/components/search-box';
import { useIsSearching } from '@/features/search/hooks/use-search';
import { useLayout } from '@/hooks/use-layout';

import { CategoryChips } from './category-chips';

interface MapToolbarProps {
  /** How far down the screen it reaches above the panel. */
  readonly onReach: (top: number) => void;
}

/** Search, SOS and the filter's chips, which on a wide screen stand beside the panel's column. */
export function MapToolbar({ onReach }: MapToolbarProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const { wide, cramped } = useLayout();
  const searching = useIsSearching();
  const filter = useDeferredValue(useFilter());
  const { removeChoice } = useFilterActions();
  const margin = top + 12;
  const chips = (
    <>
      <CategoryChips />
      <ActiveFilterChips filter={filter} gutter={SPACE.md} onRemove={removeChoice} />
    </>
  );

  return (
    <View style={[styles.toolbar, { left, right, top: margin }]}>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && onReach(margin + layout.height)
        }
        style={[styles.column, wide ? styles.side : styles.rest]}
      >
        <View style={styles.search}>
          <SearchBox />
          {!(cramped && searching) && <SosButton />}
        </View>
        {!wide && !searching && chips}
      </View>
      {wide && <View style={[styles.column, styles.rest]}>{chips}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
    position: 'absolute',
  },
  column: { paddingBottom: SPACE.xs, pointerEvents: 'box-none' },
  side: { width: SIZE.sidePanel },
  rest: { flex: 1 },
  search: { flexDirection: 'row', gap: SPACE.sm, marginBottom: SPACE.xs },
});
