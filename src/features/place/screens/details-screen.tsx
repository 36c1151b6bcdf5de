import directionsIcon from '@iconify-icons/material-symbols/directions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton } from '@/components/back-button';
import { Button } from '@/components/button';
import { ButtonRow } from '@/components/button-row';
import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Deferred } from '@/components/deferred';
import { Group } from '@/components/group';
import { LinkedPlace, type PlaceProps } from '@/components/linked-place';
import { Page } from '@/components/page';
import { PositionNotice } from '@/components/position-notice';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useOrigin } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';

import { AboutSection } from '../components/about-section';
import { ContactSection } from '../components/contact-section';
import { EditedMark } from '../components/edited-mark';
import { PlaceHeader } from '../components/place-header';
import { ShareButton } from '../components/share-button';

function Details({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const { service } = useWording();
  const hasOrigin = useOrigin() !== null;
  const params = { id: place.id };
  return (
    <Page
      footer={
        <ButtonRow>
          <Button label={t('edit')} onPress={() => router.push({ pathname: '/edit', params })} />
          <Button
            disabled={!hasOrigin}
            grow
            icon={directionsIcon}
            label={t('common:directions')}
            onPress={() => router.push({ pathname: '/directions', params })}
            variant="primary"
          />
        </ButtonRow>
      }
      toolbar={
        <>
          <BackButton />
          <ShareButton place={place} />
        </>
      }
    >
      <PlaceHeader place={place} />
      <Deferred>
        {place.note ? (
          <Section title={t('note')}>
            <Group padded>
              <Text selectable>{place.note}</Text>
              <EditedMark field="note" placeId={place.id} />
            </Group>
          </Section>
        ) : null}
        <ContactSection place={place} />
        {!hasOrigin && <PositionNotice />}
        <Section title={t('services')}>
          {place.services.length === 0 ? (
            <Text color="muted">{t('noServices')}</Text>
          ) : (
            <ChipRow>
              {place.services.map((id) => (
                <Chip key={id} label={service(id)} />
              ))}
            </ChipRow>
          )}
          <EditedMark field="services" placeId={place.id} />
        </Section>
        <AboutSection place={place} />
      </Deferred>
    </Page>
  );
}

export function DetailsScreen(): ReactElement {
  return <LinkedPlace screen={Details} />;
}
