import { pointOf } from '@modules/city/geometry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import type { PlaceProps } from '@/components/linked-place';
import { useToast } from '@/hooks/use-toast';
import { useWording } from '@/hooks/use-wording';
import { useServices } from '@/services/services-context';

export function DeviceMapsButton({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation('directions');
  const { links } = useServices();
  const name = useWording().place(place);
  const toast = useToast();
  const open = (): void => {
    links.openDeviceMaps(pointOf(place), name).catch(() => toast(t('deviceMapsFailed'), 'danger'));
  };
  return <Button grow label={t('deviceMaps')} onPress={open} />;
}
