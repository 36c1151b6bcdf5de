import { CATEGORIES } from '@modules/city/categories';
import { chosenKindsIn } from '@modules/city/filter/choices';
import { CATEGORY_IDS } from '@modules/city/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { SPACE } from '@/constants/theme';
import { useFilter, usePlaceIndex } from '@/features/filter/hooks/use-filter';
import { useFilterActions } from '@/features/filter/hooks/use-filter-actions';
import { usePanelChoice } from '@/features/nearby/hooks/use-panel-choice';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import { useWording } from '@/hooks/use-wording';

/** The applied filter's categories. A tap also turns the panel to the matches, which explains the map. */
export function CategoryChips(): ReactElement {
  const { t } = useTranslation('map');
  const { scheme } = useTheme();
  const { wide } = useLayout();
  const wording = useWording();
  const index = usePlaceIndex();
  const filter = useFilter();
  const { toggleCategory } = useFilterActions();
  const [, choose] = usePanelChoice();
  return (
    <ChipRow aria-label={t('categories')} role="group" scrollInset={wide ? undefined : SPACE.md}>
      {CATEGORY_IDS.map((id) => (
        <Chip
          icon={CATEGORIES[id].icon}
          iconTint={scheme === 'light' ? CATEGORIES[id].color : undefined}
          key={id}
          label={wording.category(id)}
          onPress={() => {
            toggleCategory(id);
            choose('matches');
          }}
          role="checkbox"
          selected={chosenKindsIn(index, filter, id).length > 0}
        />
      ))}
    </ChipRow>
  );
}
