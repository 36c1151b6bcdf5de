import { haversineM, pointOf } from '@modules/city/geometry';
import type { LonLat, Place } from '@modules/city/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Divider } from '@/components/divider';
import { PlaceRow } from '@/components/place-row';
import { Text } from '@/components/text';
import { SPACE } from '@/constants/theme';
import { useCity } from '@/hooks/use-city';
import { useOpenStatus } from '@/hooks/use-open-status';
import { useOrigin } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';

import { orderMatches } from '../core/match-order';
import { pointsOf } from '../core/place-points';

interface MatchListProps {
  /** Indexes into the city's places. */
  readonly matches: ArrayLike<number>;
  /** Puts the places known to be open first, and the others under a heading of their own. */
  readonly openFirst: boolean;
  readonly onPick: (place: Place) => void;
}

interface MatchRowProps extends Omit<MatchListProps, 'matches'> {
  readonly place: Place;
  readonly from: LonLat | undefined;
  readonly heading: string | null;
}

function MatchRow({ place, from, heading, openFirst, onPick }: MatchRowProps): ReactElement {
  const wording = useWording();
  const { wardById } = useCity();
  return (
    <>
      {heading ? (
        <Text style={styles.heading} variant="caption">
          {heading}
        </Text>
      ) : null}
      <PlaceRow
        facts={[wording.kind(place.subtype), wording.ward(wardById.get(place.wardId ?? ''))]}
        figure={from && wording.shortDistance(haversineM(from, pointOf(place)))}
        labelUnknown={openFirst}
        onPress={() => onPick(place)}
        place={place}
      />
    </>
  );
}

/** Every place that the filter matches. Only the rows near the window are ever made. */
export function MatchList({ matches, openFirst, onPick }: MatchListProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { places } = useCity();
  const from = useOrigin()?.point;
  const statusOf = useOpenStatus();
  const isUnsure = (place: number): boolean => openFirst && statusOf(places[place]) !== 'open';
  const order = orderMatches(pointsOf(places), matches, from, isUnsure);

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
      renderItem={({ item, index }) => (
        <MatchRow
          from={from}
          heading={headingAt(index)}
          onPick={onPick}
          openFirst={openFirst}
          place={places[item]}
        />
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
