import callIcon from '@iconify-icons/material-symbols/call';
import openIcon from '@iconify-icons/material-symbols/open-in-new';
import { formatPhone } from '@modules/city/phones';
import { isEmergencyRoom } from '@modules/city/services';
import { readWebsite } from '@modules/city/websites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/fact-row';
import { Group } from '@/components/group';
import { Icon } from '@/components/icon';
import type { PlaceProps } from '@/components/linked-place';
import { PlaceFacts } from '@/components/place-facts';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useProfile } from '@/hooks/use-city';
import { useDial } from '@/hooks/use-dial';
import { useOpenStatus } from '@/hooks/use-open-status';
import { useToast } from '@/hooks/use-toast';
import { useWording } from '@/hooks/use-wording';
import { useServices } from '@/services/services-context';

import { EditedMark } from './edited-mark';

export function ContactSection({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const { links } = useServices();
  const { digits } = useWording();
  const profile = useProfile();
  const dial = useDial();
  const toast = useToast();
  const status = useOpenStatus()(place);
  // Read again, so that nothing but http(s) opens whatever a dataset holds.
  const url = place.website && readWebsite(place.website);
  const notListed = <Text color="muted">{t('notListed')}</Text>;

  return (
    <Section title={t('contact')}>
      <Group>
        {place.phones.map((phone, index) => {
          const shown = digits(formatPhone(phone, profile));
          return (
            <FactRow
              aria-label={t('common:callName', { name: shown })}
              key={phone}
              label={t('phone')}
              onPress={() => dial(phone)}
              trailing={<Icon color="action" glyph={callIcon} />}
            >
              <Text color="action" variant="strong">
                {shown}
              </Text>
              {!phone.startsWith('+') && (
                <Text color="muted" variant="small">
                  {t('nationalLine')}
                </Text>
              )}
              {index === 0 && <EditedMark field="phones" placeId={place.id} />}
            </FactRow>
          );
        })}
        {place.unreadablePhones.length > 0 && (
          <FactRow label={t('phone')}>
            <Text selectable>{place.unreadablePhones.join(', ')}</Text>
            <Text color="muted" variant="small">
              {t('unreadablePhone')}
            </Text>
          </FactRow>
        )}
        {place.phones.length + place.unreadablePhones.length === 0 && (
          <FactRow label={t('phone')}>
            {notListed}
            <EditedMark field="phones" placeId={place.id} />
          </FactRow>
        )}
        <FactRow label={t('hours')}>
          {place.openingHours ? <Text selectable>{place.openingHours}</Text> : notListed}
          <PlaceFacts facts={[]} place={place} />
          {place.openingHours && isEmergencyRoom(place) && status !== 'open' ? (
            <Text color="muted" variant="small">
              {t('outpatientHours')}
            </Text>
          ) : null}
          <EditedMark field="openingHours" placeId={place.id} />
        </FactRow>
        {url ? (
          <FactRow
            label={t('website')}
            onPress={() => links.openWebsite(url).catch(() => toast(t('websiteFailed'), 'danger'))}
            trailing={<Icon color="action" glyph={openIcon} />}
          >
            <Text color="action" variant="strong">
              {url.replace(/^https?:\/\/(www\.)?|\/$/g, '')}
            </Text>
            <EditedMark field="website" placeId={place.id} />
          </FactRow>
        ) : (
          <FactRow label={t('website')}>
            {place.website ? <Text selectable>{place.website}</Text> : notListed}
            <EditedMark field="website" placeId={place.id} />
          </FactRow>
        )}
        {place.address ? <FactRow label={t('address')}>{place.address}</FactRow> : null}
      </Group>
    </Section>
  );
}
