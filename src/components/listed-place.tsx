import { haversineM, pointOf } from '@modules/city/geometry';
import type { Place } from '@modules/city/model';
import type { ReactElement } from 'react';

import { useCity } from '@/hooks/use-city';
import { useOrigin } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';

import { PlaceRow } from './place-row';

interface ListedPlaceProps {
  readonly place: Place;
  readonly labelUnknown?: boolean;
  readonly onPick: (place: Place) => void;
}

/** A row in a list of mixed places: what it is, its ward, and how far in a straight line. */
export function ListedPlace({ place, labelUnknown, onPick }: ListedPlaceProps): ReactElement {
  const wording = useWording();
  const { wardById } = useCity();
  const from = useOrigin()?.point;
  // A ward's number stays on the line of its word.
  const ward = wording.ward(wardById.get(place.wardId ?? '')).replace(' ', '\u00a0');
  return (
    <PlaceRow
      facts={[wording.kind(place.subtype), ward]}
      figure={from && wording.shortDistance(haversineM(from, pointOf(place)))}
      labelUnknown={labelUnknown}
      onPress={() => onPick(place)}
      place={place}
    />
  );
}
