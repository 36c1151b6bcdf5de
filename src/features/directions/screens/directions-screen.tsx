import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton } from '@/components/back-button';
import { LinkedPlace, type PlaceProps } from '@/components/linked-place';
import { Page } from '@/components/page';
import { PositionNotice } from '@/components/position-notice';
import { useOrigin } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';

import { DeviceMapsButton } from '../components/device-maps-button';
import { JourneyView } from '../components/journey-view';

function Directions({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation(['directions', 'common']);
  const name = useWording().place(place);
  const origin = useOrigin();
  if (origin) return <JourneyView origin={origin} place={place} />;
  return (
    <Page
      footer={<DeviceMapsButton place={place} />}
      subtitle={t('to', { name })}
      title={t('common:directions')}
      toolbar={<BackButton />}
    >
      <PositionNotice />
    </Page>
  );
}

export function DirectionsScreen(): ReactElement {
  return <LinkedPlace screen={Directions} />;
}
