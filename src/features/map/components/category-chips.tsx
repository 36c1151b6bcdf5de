import { CATEGORIES } from '@modules/city/categories';
import { chosenKindsIn } from '@modules/city/filter/choices';
import { CATEGORY_IDS, type CategoryId } from '@modules/city/model';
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

interface CategoryChipProps {
  readonly id: CategoryId;
}

/** Toggles the category in the applied filter, and switches the panel to the match list. */
function CategoryChip({ id }: CategoryChipProps): ReactElement {
  const { scheme } = useTheme();
  const wording = useWording();
  const index = usePlaceIndex();
  const filter = useFilter();
  const { toggleCategory } = useFilterActions();
  const [, setPanelChoice] = usePanelChoice();
  return (
    <Chip
      icon={CATEGORIES[id].icon}
      iconTint={scheme === 'light' ? CATEGORIES[id].color : undefined}
      label={wording.category(id)}
      onPress={() => {
        toggleCategory(id);
        setPanelChoice('matches');
      }}
      role="checkbox"
      selected={chosenKindsIn(index, filter, id).length > 0}
    />
  );
}

export function CategoryChips(): ReactElement {
  const { t } = useTranslation('map');
  const { wide } = useLayout();
  return (
    <ChipRow aria-label={t('categories')} role="group" scrollInset={wide ? undefined : SPACE.md}>
      {CATEGORY_IDS.map((id) => (
        <CategoryChip id={id} key={id} />
      ))}
    </ChipRow>
  );
}
