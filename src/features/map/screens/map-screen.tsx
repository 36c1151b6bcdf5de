import { pointOf } from '@modules/city/geometry';
import type { Place } from '@modules/city/model';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Panel, type PanelCover } from '@/components/panel';
import { SIZE, SPACE } from '@/constants/theme';
import { useApplyCount, useFilter, useMatches } from '@/features/filter/hooks/use-filter';
import { useFilterLink } from '@/features/filter/hooks/use-filter-link';
import { NearestHelp } from '@/features/nearby/components/nearest-help';
import { useNearest } from '@/features/nearby/hooks/use-nearest';
import { usePanelChoice } from '@/features/nearby/hooks/use-panel-choice';
import { useIsSearching } from '@/features/search/hooks/use-search';
import { useCity } from '@/hooks/use-city';
import { useFocusedValue } from '@/hooks/use-focused-value';
import { useLayout } from '@/hooks/use-layout';

import { MapCorners } from '../components/map-corners';
import { MapSearch } from '../components/map-search';
import { MapToolbar } from '../components/map-toolbar';
import { MatchList } from '../components/match-list';
import { NoMatches } from '../components/no-matches';
import { PlacePreview } from '../components/place-preview';
import { PlacesMap } from '../components/places-map';
import { useMapFocus } from '../hooks/use-map-focus';
import { useSelection } from '../hooks/use-selection';

const PANEL_HEIGHT = 352;
const FEW_PLACES = 5;
/** Until it has been measured. */
const LIKELY_TOOLBAR_REACH = 118;

interface MapPageProps {
  /** Indexes into the city's places. */
  readonly matches: Uint32Array;
  readonly wardIds: readonly string[];
  readonly applyCount: number;
}

function MapPage({ matches, wardIds, applyCount }: MapPageProps): ReactElement {
  const { t } = useTranslation('map');
  const { places, wardById } = useCity();
  const { cramped, wide } = useLayout();
  const statusBar = useSafeAreaInsets().top;
  const searching = useIsSearching();
  const [choice, choose] = usePanelChoice();
  const nearest = useNearest()?.map((row) => row.place);
  const [focus, setFocus] = useMapFocus(choice, nearest);
  const { selected, neighbours, select } = useSelection(matches);
  const [top, setTop] = useState(statusBar + LIKELY_TOOLBAR_REACH);
  const [cover, setCover] = useState<PanelCover>(
    wide
      ? { left: SIZE.sidePanel + SPACE.md, bottom: 0 }
      : { left: 0, bottom: PANEL_HEIGHT + SPACE.sm }
  );

  const wards = wardIds.flatMap((id) => wardById.get(id) ?? []);
  const [fittedApply, setFittedApply] = useState(0);
  if (fittedApply !== applyCount) {
    const found = Array.from(matches, (index) => pointOf(places[index]));
    const outlines = wards.flatMap((ward) => ward.polygon.coordinates.flat(2));
    setFittedApply(applyCount);
    // A few places are shown within their whole wards. More than that need all the room.
    setFocus({ points: found.length > FEW_PLACES ? found : outlines.concat(found) });
    select([]);
  }
  useLayoutEffect(() => {
    if (applyCount > 0) choose('matches');
  }, [applyCount, choose]);

  const pickOnMap = (picked: readonly Place[]): void => {
    select(picked);
    setFocus({ points: picked.slice(0, 1).map(pointOf), gentle: true });
  };
  const pickFromList = (place: Place): void => {
    select([place]);
    setFocus({ points: [pointOf(place)] });
  };

  return (
    <View role="main" style={styles.screen}>
      <PlacesMap
        featured={nearest ?? []}
        focus={focus}
        insets={{ top, ...cover }}
        onFocus={setFocus}
        onPick={pickOnMap}
        selected={selected}
        shown={matches}
        wards={wards}
      />
      <MapToolbar onReach={setTop} />
      {!searching && <MapCorners cover={cover} onFocus={setFocus} />}
      <Panel
        contentKey={`${applyCount} ${selected?.id}`}
        filled={searching}
        inTabs
        label={t('panel.name')}
        onCover={setCover}
        restHeight={PANEL_HEIGHT}
        // With very large text the list needs the toolbar's room too.
        top={cramped && !searching ? statusBar + SPACE.sm : top}
      >
        {searching && <MapSearch onPick={pickFromList} />}
        {!searching && selected && (
          <PlacePreview
            key={selected.id}
            neighbours={neighbours}
            onClose={() => pickOnMap([])}
            onPick={(place) => pickOnMap([place, ...neighbours, selected])}
            place={selected}
          />
        )}
        {!searching && !selected && (
          <NearestHelp
            matchCount={matches.length}
            matches={
              matches.length > 0 ? (
                <MatchList matches={matches} onPick={pickFromList} />
              ) : (
                <NoMatches />
              )
            }
            onPick={pickFromList}
          />
        )}
      </Panel>
    </View>
  );
}

export function MapScreen(): ReactElement {
  useFilterLink('/');
  // Only the filter is frozen: `matches` holds place indexes, which a dataset update invalidates.
  const filter = useFocusedValue(useFilter());
  const matches = useMatches(filter);
  const applyCount = useFocusedValue(useApplyCount());
  return <MapPage applyCount={applyCount} matches={matches} wardIds={filter.wardIds} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
