import shareIcon from '@iconify-icons/material-symbols/share';
import { pointOf } from '@modules/city/geometry';
import { formatPhone } from '@modules/city/phones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import type { PlaceProps } from '@/components/linked-place';
import { useProfile } from '@/hooks/use-city';
import { useToast } from '@/hooks/use-toast';
import { useWording } from '@/hooks/use-wording';
import { mapsLink } from '@/services/device/maps-link';
import { useServices } from '@/services/services-context';

export function ShareButton({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation('place');
  const { sharing } = useServices();
  const name = useWording().place(place);
  const profile = useProfile();
  const toast = useToast();

  const share = (): void => {
    // Digits stay Latin, so that the reader's phone makes links of them.
    const lines = [
      name,
      ...place.phones.map((phone) => formatPhone(phone, profile)),
      `${place.lat.toFixed(5)}, ${place.lon.toFixed(5)}`,
      mapsLink('browser', pointOf(place), name),
    ];
    sharing.shareText(lines.join('\n')).then(
      (outcome) => outcome === 'copied' && toast(t('copied')),
      () => toast(t('shareFailed'), 'danger')
    );
  };
  return <IconButton icon={shareIcon} label={t('share')} onPress={share} />;
}
