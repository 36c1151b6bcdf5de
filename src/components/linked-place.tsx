import type { Place } from '@modules/city/model';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCity } from '@/hooks/use-city';

import { DeadEnd } from './dead-end';

export interface PlaceProps {
  readonly place: Place;
}

interface LinkedPlaceProps {
  readonly screen: ComponentType<PlaceProps>;
}

/** Shows a screen for the place that the route's `id` names, or says that there is no such place. */
export function LinkedPlace({ screen: Screen }: LinkedPlaceProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = useCity().placeById.get(id);
  if (!place) return <DeadEnd body={t('placeGone.body')} title={t('placeGone.title')} />;
  return <Screen key={place.id} place={place} />;
}
