import { CATEGORIES } from '@modules/city/categories';
import type { Choice } from '@modules/city/filter/choices';
import { kindOf } from '@modules/city/kind-of';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/group';
import { Section } from '@/components/section';
import { useWording } from '@/hooks/use-wording';

import type { Figures } from '../core/figures';
import { BarChart } from './bar-chart';
import { PhoneShare } from './phone-share';
import { WardFigures } from './ward-figures';

interface ChartsProps {
  /** Of at least one place. */
  readonly figures: Figures;
  readonly onPick: (choice: Choice) => void;
}

export function Charts({ figures, onPick }: ChartsProps): ReactElement {
  const { t } = useTranslation('insight');
  const wording = useWording();
  const { categories, kinds, withPhone, total } = figures;
  // The wards take the most drawing and come last on the page, so the rest paints before them.
  const wardFigures = useDeferredValue<Figures | null>(figures, null);

  return (
    <>
      <Section note={t('hint')} title={t('byCategory')}>
        <Group>
          <BarChart
            bars={categories.map(({ id, count }) => ({
              id,
              count,
              label: wording.category(id),
              color: CATEGORIES[id].color,
              disc: { category: id, icon: CATEGORIES[id].icon },
            }))}
            label={t('byCategory')}
            onPick={(id) => onPick({ group: 'categories', id })}
          />
        </Group>
      </Section>
      {categories.length === 1 && (
        <Section title={t('byKind')}>
          <Group>
            <BarChart
              bars={kinds.map(({ id, count }) => ({
                id,
                count,
                label: wording.kind(id),
                color: CATEGORIES[categories[0].id].color,
                disc: kindOf(id),
              }))}
              label={t('byKind')}
              onPick={(id) => onPick({ group: 'subtypes', id })}
            />
          </Group>
        </Section>
      )}
      <PhoneShare
        onPress={() => onPick({ group: 'hasPhone' })}
        total={total}
        withPhone={withPhone}
      />
      {wardFigures && (
        <WardFigures figures={wardFigures} onPick={(id) => onPick({ group: 'wardIds', id })} />
      )}
    </>
  );
}
