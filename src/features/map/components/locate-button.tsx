import searchingIcon from '@iconify-icons/material-symbols/location-searching';
import locatedIcon from '@iconify-icons/material-symbols/my-location';
import { METRES_PER_DEGREE } from '@modules/city/geometry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { useDevicePosition } from '@/hooks/use-position';
import { useToast } from '@/hooks/use-toast';

import { type MapFocus, STREET_ZOOM } from '../core/camera';

interface LocateButtonProps {
  readonly onFocus: (focus: MapFocus) => void;
}

/** Absent without the permission: the panel then holds the prompt and the link to settings. */
export function LocateButton({ onFocus }: LocateButtonProps): ReactElement | null {
  const { t } = useTranslation(['map', 'common']);
  const device = useDevicePosition();
  const toast = useToast();
  if (device.status === 'unasked' || device.status === 'denied') return null;

  const locate = (): void => {
    if (device.status !== 'inside') return toast(t(`common:position.${device.status}`), 'danger');
    // Wide enough for the whole halo of a rough position.
    const [lon, lat] = device.point;
    const reach = device.accuracyM / METRES_PER_DEGREE;
    onFocus({
      points: [lat - reach, lat + reach].map((edge) => [lon, edge]),
      maxZoom: STREET_ZOOM,
    });
  };
  return (
    <IconButton
      color="action"
      icon={device.status === 'inside' ? locatedIcon : searchingIcon}
      label={t('locate')}
      onPress={locate}
      outlined
    />
  );
}
