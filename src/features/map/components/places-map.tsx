import { pointOf } from '@modules/city/geometry';
import type { LonLat, Place, Ward } from '@modules/city/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SIZE } from '@/constants/theme';
import { useCity } from '@/hooks/use-city';
import { useWording } from '@/hooks/use-wording';

import { type MapFocus, type MapInsets, MAX_ZOOM, screenDistance } from '../core/camera';
import { type Cluster, createClusterer } from '../core/clusters';
import { type PlacePin, placePins } from '../core/place-pins';
import { pointsOf } from '../core/place-points';
import { onSameSpot } from '../core/same-spot';
import type { MapView } from '../core/scene';
import { layoutWardCaptions } from '../core/ward-captions';
import { useCamera } from '../hooks/use-camera';
import { CityMap } from './city-map';
import { ZoomButtons } from './zoom-buttons';

interface PlacesMapProps {
  readonly focus: MapFocus;
  readonly insets: MapInsets;
  /** Indexes into the city's places. */
  readonly shown: Uint32Array;
  /** On the map even if they are not among `shown`, and out of clusters where there is room. */
  readonly featured: readonly Place[];
  readonly selected: Place | undefined;
  /** Outlined and labelled. */
  readonly wards: readonly Ward[];
  readonly onFocus: (focus: MapFocus) => void;
  /** One place, or all of a cluster that no zoom would part. None for a tap on bare map. */
  readonly onPick: (places: readonly Place[]) => void;
}

const MOST_ZOOMS_A_TAP = 3;

/** A hook of its own, so that the compiler keeps the clusterer while only the view changes. */
function useClusterer(
  shown: Uint32Array,
  featured: readonly Place[]
): (view: MapView) => Cluster[] {
  const { places } = useCity();
  return createClusterer(
    pointsOf(places),
    shown,
    featured.map((place) => places.indexOf(place))
  );
}

/** The city's map with its places on it, clustered where they are many. */
export function PlacesMap({
  focus,
  insets,
  shown,
  featured,
  selected,
  wards,
  onFocus,
  onPick,
}: PlacesMapProps): ReactElement {
  const { t } = useTranslation('map');
  const names = useWording();
  const { places } = useCity();
  const camera = useCamera(focus, insets);
  const { zoom } = camera.view;
  const clusters = useClusterer(shown, featured)(camera.view);
  const markers = placePins({ places, clusters, zoom, selected }, { t, names });
  const pinPoints = markers.map(({ pin }) => pin.point);
  const captions = layoutWardCaptions(wards, { pinPoints, zoom, getName: names.ward });

  const open = (marker: PlacePin | undefined): void => {
    const held = marker?.places ?? [];
    const minZoom = Math.round(zoom) + 1;
    if (minZoom > MAX_ZOOM || held.every((place) => onSameSpot(place, held[0]))) onPick(held);
    else onFocus({ points: held.map(pointOf), minZoom, maxZoom: zoom + MOST_ZOOMS_A_TAP });
  };

  // Markers are smaller than a thumb, so a tap just beside one counts as a tap on it.
  const openNearest = (point: LonLat): void => {
    const gap = ({ pin }: PlacePin): number => screenDistance(pin.point, point, zoom);
    open(
      markers.filter((marker) => gap(marker) <= SIZE.touch / 2).sort((a, b) => gap(a) - gap(b))[0]
    );
  };

  return (
    <>
      <CityMap
        areas={wards.map(({ id, polygon }) => ({ id, polygon }))}
        camera={camera}
        captions={captions}
        onGroundPress={openNearest}
        onPinPress={(id) => open(markers.find(({ pin }) => pin.id === id))}
        pins={markers.map(({ pin }) => pin)}
      />
      <ZoomButtons camera={camera} onFocus={onFocus} />
    </>
  );
}
