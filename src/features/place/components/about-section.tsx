import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactRow } from '@/components/fact-row';
import { Group } from '@/components/group';
import type { PlaceProps } from '@/components/linked-place';
import { Section } from '@/components/section';
import { useProfile } from '@/hooks/use-city';
import { useWording } from '@/hooks/use-wording';

export function AboutSection({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const { date, language, number } = useWording();
  const { fictional, name } = useProfile();
  const facts = [
    ['otherNames', place.otherNames.join(', ')],
    ['speciality', place.speciality],
    ['beds', place.beds && number(place.beds)],
    ['runBy', place.operatorType && t(`operator.${place.operatorType}`)],
    ['verified', place.lastVerified ? date(place.lastVerified) : t('notRecorded')],
    ['source', place.source ?? t(fictional ? 'notRecorded' : 'openStreetMap')],
  ] as const;
  return (
    <Section
      note={fictional ? t('common:madeUp', { city: name[language] }) : undefined}
      title={t('about')}
    >
      <Group>
        {facts.map(([key, value]) =>
          value ? (
            <FactRow key={key} label={t(key)}>
              {value}
            </FactRow>
          ) : null
        )}
      </Group>
    </Section>
  );
}
