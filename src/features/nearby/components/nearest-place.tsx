import type { Place } from '@modules/city/model';
import { isEmergencyRoom } from '@modules/city/services';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '@/components/place-row';
import { useCity } from '@/hooks/use-city';
import { useWording } from '@/hooks/use-wording';

import type { NearestRow } from '../hooks/use-nearest';
import { LineButton } from './line-button';

interface NearestPlaceProps extends NearestRow {
  readonly lineId: string | undefined;
  readonly onPick: (place: Place) => void;
}

/** What decides where to go in a hurry. Details lists the rest. */
const URGENT_SERVICES = ['icu', 'ambulance', 'delivery'];

export function NearestPlace({ place, trip, lineId, onPick }: NearestPlaceProps): ReactElement {
  const { t } = useTranslation(['nearby', 'common']);
  const wording = useWording();
  const ward = useCity().wardById.get(place.wardId ?? '');

  const facts = URGENT_SERVICES.filter((id) => place.services.includes(id)).map(wording.service);
  if (place.emergencyScope === 'maternity' || place.emergencyScope === 'children') {
    facts.unshift(t(`common:scope.${place.emergencyScope}`));
  } else if (facts.length === 0 && isEmergencyRoom(place)) {
    facts.unshift(t('emergencyCare'));
  }
  if (facts.length === 0 && ward) facts.push(wording.ward(ward));

  const distance = trip ? wording.distance(trip.distanceM) : undefined;
  const duration =
    typeof trip?.durationS === 'number' ? wording.duration(trip.durationS) : undefined;
  return (
    <PlaceRow
      facts={facts}
      figure={duration ?? distance}
      figureNote={duration && distance}
      hideKind
      labelUnknown
      onPress={() => onPick(place)}
      place={place}
      withoutPhone={lineId && <LineButton lineId={lineId} placeName={wording.place(place)} />}
    />
  );
}
