import type { Place } from '@modules/city/model';
import { searchIndexOf } from '@modules/city/search/search-index';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet } from 'react-native';

import { Divider } from '@/components/divider';
import { ListedPlace } from '@/components/listed-place';
import { SPACE } from '@/constants/theme';
import { usePlaceIndex } from '@/features/filter/hooks/use-filter';
import { useOrigin } from '@/hooks/use-position';

import { nearestFirst } from '../core/nearest-first';
import { useFinder } from '../hooks/use-finder';
import { useMarkersFollowing } from '../hooks/use-markers-following';
import { useSearchActions, useSearchText } from '../hooks/use-search';
import { ResultsHeader } from './results-header';
import { SearchIdeas } from './search-ideas';

interface SearchResultsProps {
  /** Called once the search has closed. The place may be one that the filter hides. */
  readonly onPick: (place: Place) => void;
}

interface ResultListProps extends SearchResultsProps {
  readonly text: string;
}

/** About a phone's screen. A keystroke rewrites every row made, so the rest wait for a scroll. */
const FIRST_ROWS = 11;

function ResultList({ text, onPick }: ResultListProps): ReactElement {
  const { t } = useTranslation('search');
  const index = usePlaceIndex();
  const { cancel } = useSearchActions();
  const list = useRef<FlatList<number>>(null);
  const [revealedFor, setRevealedFor] = useState<string | null>(null);
  const [scrolledFor, setScrolledFor] = useState<string | null>(null);
  // The first position stays, so that rows do not change places under a thumb.
  const origin = useOrigin()?.point;
  const [from, setFrom] = useState(origin);
  if (origin && !from) setFrom(origin);
  const findings = useFinder()(text);
  const { query, shown, hidden } = findings;
  const revealed = revealedFor === query && hidden.length > 0;
  const rows = nearestFirst(index, revealed ? hidden : shown, query, from);

  useMarkersFollowing(query);
  // Indexes the names while the keyboard comes up, so that the first key need not wait.
  useEffect(() => {
    const timer = setTimeout(() => searchIndexOf(index));
    return () => clearTimeout(timer);
  }, [index]);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const listAll = (): void => {
    if (rows.length > FIRST_ROWS) setScrolledFor(query);
  };
  const pick = (place: Place): void => {
    cancel();
    onPick(place);
  };

  return (
    <FlatList
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        query === '' ? (
          <SearchIdeas />
        ) : (
          <ResultsHeader
            findings={findings}
            onReveal={(reveal) => setRevealedFor(reveal ? query : null)}
            revealed={revealed}
            typed={text.trim()}
          />
        )
      }
      aria-label={t('results')}
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
      data={scrolledFor === query ? rows : rows.slice(0, FIRST_ROWS)}
      initialNumToRender={5}
      // By position, so that a keystroke rewrites the rows instead of building new ones.
      keyExtractor={(_, row) => String(row)}
      // A browser takes any scroll for a drag, even the one back to the top after a keystroke.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      maxToRenderPerBatch={4}
      onEndReached={listAll}
      onEndReachedThreshold={0}
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && listAll()}
      ref={list}
      renderItem={({ item }) => <ListedPlace onPick={pick} place={index.places[item]} />}
      role="group"
      windowSize={3}
    />
  );
}

/** What the search box finds. A key shows in the box at once, and the list follows. */
export function SearchResults({ onPick }: SearchResultsProps): ReactElement {
  const focused = useIsFocused();
  const { close } = useSearchActions();
  // Left open, the results would cover whatever another tab sends the user back to the map to see.
  useEffect(() => {
    if (!focused) close();
  }, [focused, close]);
  return <ResultList onPick={onPick} text={useDeferredValue(useSearchText())} />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.md, paddingHorizontal: SPACE.md },
});
