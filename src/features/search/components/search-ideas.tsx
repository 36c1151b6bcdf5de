import { CATEGORIES } from '@modules/city/categories';
import { kindsIn } from '@modules/city/filter/place-index';
import { kindOf } from '@modules/city/kind-of';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Section } from '@/components/section';
import { usePlaceIndex } from '@/features/filter/hooks/use-filter';
import { useWording } from '@/hooks/use-wording';

import { useSearchActions } from '../hooks/use-search';

const OFTEN_SOUGHT = [
  'hospital',
  'pharmacy',
  'ambulance',
  'police',
  'fire_station',
  'clinic',
  'blood_bank',
  'atm',
  'fuel',
].map(kindOf);

/** Searches that take one tap, for kinds that this city has. */
export function SearchIdeas(): ReactElement {
  const { t } = useTranslation('search');
  const { language } = useWording();
  const index = usePlaceIndex();
  const { type } = useSearchActions();
  const kinds = OFTEN_SOUGHT.filter(({ id, category }) => kindsIn(index, category).includes(id));
  return (
    <Section note={t('ideas.note')} title={t('ideas.title')}>
      <ChipRow>
        {kinds.map(({ id, icon, category, label }) => (
          <Chip
            icon={icon}
            iconTint={CATEGORIES[category].color}
            key={id}
            label={label[language]}
            onPress={() => type(label[language])}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
