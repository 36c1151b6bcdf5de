import { pointOf } from '@modules/city/geometry';
import type { Place } from '@modules/city/model';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel, type PanelCover } from '@/components/panel';
import { NearestHelp } from '@/features/nearby/components/nearest-help';
import { useNearest } from '@/features/nearby/hooks/use-nearest';
import { usePanelChoice } from '@/features/nearby/hooks/use-panel-choice';
import { useCity } from '@/hooks/use-city';

import { MapCorners } from '../components/map-corners';
import { MapToolbar } from '../components/map-toolbar';
import { MatchList } from '../components/match-list';
import { PlacePreview } from '../components/place-preview';
import { PlacesMap } from '../components/places-map';
import { onSameSpot } from '../core/same-spot';
import { useMapFocus } from '../hooks/use-map-focus';

const PANEL_HEIGHT = 330;

export function MapScreen(): ReactElement {
  const { t } = useTranslation('map');
  const { places, placeById } = useCity();
  const matches = Uint32Array.from(places.keys());
  const [choice] = usePanelChoice();
  const nearest = useNearest()?.map((row) => row.place) ?? null;
  const [focus, setFocus] = useMapFocus(choice, nearest);
  const [top, setTop] = useState(120);
  const [cover, setCover] = useState<PanelCover>({ left: 0, bottom: PANEL_HEIGHT });
  const [pickedIds, setPickedIds] = useState<readonly string[]>([]);
  const [selected, ...neighbours] = pickedIds.flatMap((id) => placeById.get(id) ?? []);

  const pick = (picked: readonly Place[]): void => {
    const beside =
      picked.length > 0
        ? Array.from(matches, (index) => places[index]).filter((place) =>
            onSameSpot(place, picked[0])
          )
        : [];
    setPickedIds([...new Set([...picked, ...beside].map((place) => place.id))]);
    setFocus({ points: picked.slice(0, 1).map(pointOf), gentle: true });
  };

  return (
    <View role="main" style={styles.screen}>
      <PlacesMap
        featured={nearest ?? []}
        focus={focus}
        insets={{ top, ...cover }}
        onFocus={setFocus}
        onPick={pick}
        selected={selected}
        shown={matches}
        wards={[]}
      />
      <MapToolbar onReach={setTop} />
      <MapCorners cover={cover} onFocus={setFocus} />
      <Panel
        contentKey={selected?.id}
        inTabs
        label={t('panel.name')}
        onCover={setCover}
        restHeight={PANEL_HEIGHT}
        top={top}
      >
        {selected ? (
          <PlacePreview
            key={selected.id}
            neighbours={neighbours}
            onClose={() => pick([])}
            onPick={(place) => pick([place, selected, ...neighbours])}
            place={selected}
          />
        ) : (
          <NearestHelp
            matchCount={matches.length}
            matches={
              <MatchList matches={matches} onPick={(place) => pick([place])} openFirst={false} />
            }
            onPick={(place) => pick([place])}
          />
        )}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
