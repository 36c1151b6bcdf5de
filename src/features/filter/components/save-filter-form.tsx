import { choicesOf } from '@modules/city/filter/choices';
import type { Filter } from '@modules/city/filter/filter';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { useToast } from '@/hooks/use-toast';

import { useChoiceNames } from '../hooks/use-choice-names';
import { useNamedFilters } from '../hooks/use-named-filters';

interface SaveFilterFormProps {
  readonly filter: Filter;
  readonly onSaved: () => void;
}

const MAX_NAME_CHARS = 60;

/** The name starts as the filter's own choices, so saving takes no typing. */
export function SaveFilterForm({ filter, onSaved }: SaveFilterFormProps): ReactElement {
  const { t } = useTranslation('filter');
  const { summaryOf } = useChoiceNames();
  const { isTaken, save } = useNamedFilters();
  const toast = useToast();
  const [text, setText] = useState(() => summaryOf(choicesOf(filter)).slice(0, MAX_NAME_CHARS));
  const [tried, setTried] = useState(false);
  const name = text.trim();

  const submit = (): void => {
    setTried(true);
    if (!name) return;
    save({ name, filter });
    toast(t('saved.done', { name }));
    onSaved();
  };

  return (
    <>
      <Field
        enterKeyHint="done"
        error={tried && !name ? t('saved.nameMissing') : null}
        hint={isTaken(name) ? t('saved.nameTaken') : undefined}
        label={t('saved.name')}
        maxLength={MAX_NAME_CHARS}
        onChangeText={setText}
        onSubmitEditing={submit}
        selectTextOnFocus
        value={text}
      />
      <Button
        label={t(isTaken(name) ? 'saved.replace' : 'saved.save')}
        onPress={submit}
        variant="primary"
      />
    </>
  );
}
