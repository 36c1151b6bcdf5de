import type { Place } from '@modules/city/model';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Divider } from '@/components/divider';
import { ListedPlace } from '@/components/listed-place';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useFilter } from '@/features/filter/hooks/use-filter';
import { useCity } from '@/hooks/use-city';
import { useOpenStatus } from '@/hooks/use-open-status';
import { useOrigin } from '@/hooks/use-position';

import { orderMatches } from '../core/match-order';
import { pointsOf } from '../core/place-points';

interface MatchListProps {
  /** Indexes into the city's places. */
  readonly matches: ArrayLike<number>;
  readonly onPick: (place: Place) => void;
}

/** Every place that the filter matches. Only the rows near the window are ever made. */
export function MatchList({ matches, onPick }: MatchListProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { places } = useCity();
  const from = useOrigin()?.point;
  const statusOf = useOpenStatus();
  const filter = useFilter();
  const { openNow } = filter;
  // "Open now" keeps places with unknown hours, after the others and under their own heading.
  const isUnsure = (place: number): boolean => openNow && statusOf(places[place]) !== 'open';
  const order = orderMatches(pointsOf(places), matches, from, isUnsure);

  const list = useRef<FlatList<number>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const headingAt = (row: number): string | null => {
    if (isUnsure(order[row]))
      return row > 0 && isUnsure(order[row - 1]) ? null : t('matches.mayBeOpen');
    return row > 0 ? null : t(from ? 'matches.nearestFirst' : 'matches.urgentFirst');
  };

  return (
    <FlatList
      ItemSeparatorComponent={Divider}
      aria-label={t('matches.name')}
      contentContainerStyle={styles.content}
      data={Array.from(order)}
      initialNumToRender={4}
      keyExtractor={(place) => places[place].id}
      maxToRenderPerBatch={6}
      ref={list}
      renderItem={({ item, index }) => (
        <>
          {headingAt(index) !== null && (
            <Text style={styles.heading} variant="caption">
              {headingAt(index)}
            </Text>
          )}
          <ListedPlace labelUnknown={openNow} onPick={onPick} place={places[item]} />
        </>
      )}
      role="group"
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.sm, paddingHorizontal: SPACE.md },
  heading: { marginTop: 12 },
});
