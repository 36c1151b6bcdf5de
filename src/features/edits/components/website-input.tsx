import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/field';

import type { InputProps } from './input-props';

export function WebsiteInput({ onChange, inputRef, ...field }: InputProps<string>): ReactElement {
  const { t } = useTranslation('edits');
  return (
    <Field
      autoCapitalize="none"
      autoCorrect={false}
      inputMode="url"
      label={t('field.website')}
      onChangeText={onChange}
      placeholder="https://"
      ref={inputRef}
      {...field}
    />
  );
}
