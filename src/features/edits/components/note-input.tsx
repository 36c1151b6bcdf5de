import { countCharacters, MAX_TEXT_LENGTH, tidyText } from '@modules/city/edit-fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/chip-row';
import { Field } from '@/components/field';
import { Section } from '@/components/section';

import type { InputProps } from './input-props';
import { ToggleChip } from './toggle-chip';

const QUICK_NOTES = ['form.moved', 'form.closedForGood'] as const;
const JOINER = ' · ';

function toggleQuickNote(note: string, quickNote: string): string {
  const parts = note.includes(quickNote)
    ? note.replace(quickNote, '').split(JOINER)
    : [quickNote, note];
  return parts.map(tidyText).filter(Boolean).join(JOINER);
}

export function NoteInput({ value, onChange, error, inputRef }: InputProps<string>): ReactElement {
  const { t } = useTranslation('edits');
  return (
    <Section title={t('field.note')}>
      <ChipRow>
        {QUICK_NOTES.map((key) => (
          <ToggleChip
            key={key}
            label={t(key)}
            onPress={() => onChange(toggleQuickNote(value, t(key)))}
            selected={value.includes(t(key))}
          />
        ))}
      </ChipRow>
      <Field
        error={error}
        hideLabel
        hint={t('form.characters', {
          used: countCharacters(tidyText(value)),
          limit: MAX_TEXT_LENGTH,
        })}
        label={t('field.note')}
        multiline
        onChangeText={onChange}
        placeholder={t('form.notePlaceholder')}
        ref={inputRef}
        value={value}
      />
    </Section>
  );
}
