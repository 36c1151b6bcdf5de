import addIcon from '@iconify-icons/material-symbols/add';
import closeIcon from '@iconify-icons/material-symbols/close';
import { MAX_PHONES, readField } from '@modules/city/edit-fields';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/field';
import { IconButton } from '@/components/icon-button';
import { Section } from '@/components/section';
import { TextButton } from '@/components/text-button';
import { useProfile } from '@/hooks/use-city';

import type { InputProps } from './input-props';

export function PhonesInput({
  value: phones,
  onChange,
  error,
  inputRef,
}: InputProps<readonly string[]>): ReactElement {
  const { t } = useTranslation('edits');
  const profile = useProfile();
  const [hasAdded, setHasAdded] = useState(false);
  const faulty = phones.map((phone) => Boolean(readField('phones', [phone], profile).error));
  // With no faulty row, the error is about the length of the list, and goes under its end.
  const firstFaulty = faulty.includes(true) ? faulty.indexOf(true) : phones.length - 1;

  const remove = (index: number): void =>
    onChange(phones.length > 1 ? phones.filter((_, i) => i !== index) : ['']);
  const add = (): void => {
    setHasAdded(true);
    onChange([...phones, '']);
  };

  return (
    <Section title={t('field.phones')}>
      {phones.map((phone, index) => (
        <Field
          autoComplete="off"
          autoFocus={hasAdded}
          error={faulty[index] || index === firstFaulty ? error : undefined}
          hideLabel
          inputMode="tel"
          key={index}
          label={t('form.phone', { number: index + 1 })}
          onChangeText={(text) => onChange(phones.map((old, i) => (i === index ? text : old)))}
          placeholder={t('form.phonePlaceholder')}
          ref={index === firstFaulty ? inputRef : undefined}
          trailing={
            (phone !== '' || phones.length > 1) && (
              <IconButton
                color="muted"
                icon={closeIcon}
                label={t('form.removePhone', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
          value={phone}
        />
      ))}
      {phones.length < MAX_PHONES && (
        <TextButton icon={addIcon} label={t('form.addPhone')} onPress={add} />
      )}
    </Section>
  );
}
