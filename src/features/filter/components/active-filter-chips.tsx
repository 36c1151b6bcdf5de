import closeIcon from '@iconify-icons/material-symbols/close';
import { type Choice, choiceKey, choicesOf } from '@modules/city/filter/choices';
import type { Filter } from '@modules/city/filter/filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { useLayout } from '@/hooks/use-layout';

import { useChoiceNames } from '../hooks/use-choice-names';

interface ActiveFilterChipsProps {
  readonly filter: Filter;
  readonly onRemove: (choice: Choice) => void;
  /** How far the row scrolls past its parent on each side. The page's gutter unless given. */
  readonly gutter?: number;
}

/** A chip for each choice in a filter, which a tap removes. */
export function ActiveFilterChips({
  filter,
  onRemove,
  gutter,
}: ActiveFilterChipsProps): ReactElement | null {
  const { t } = useTranslation(['filter', 'common']);
  const layout = useLayout();
  const { nameOf } = useChoiceNames();
  const choices = choicesOf(filter);
  if (choices.length === 0) return null;

  return (
    <ChipRow aria-label={t('active')} role="group" scrollInset={gutter ?? layout.gutter}>
      {choices.map((choice) => (
        <Chip
          aria-label={t('common:remove', { name: nameOf(choice) })}
          key={choiceKey(choice)}
          label={nameOf(choice)}
          onPress={() => onRemove(choice)}
          trailingIcon={closeIcon}
        />
      ))}
    </ChipRow>
  );
}
