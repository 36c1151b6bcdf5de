import addIcon from '@iconify-icons/material-symbols/add';
import { readField } from '@modules/city/edit-fields';
import type { Place } from '@modules/city/model';
import { SERVICES } from '@modules/city/services';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/chip-row';
import { Field } from '@/components/field';
import { IconButton } from '@/components/icon-button';
import { Section } from '@/components/section';
import { useProfile } from '@/hooks/use-city';
import { useWording } from '@/hooks/use-wording';

import type { InputProps } from './input-props';
import { ToggleChip } from './toggle-chip';

interface ServicesInputProps extends InputProps<readonly string[]> {
  readonly place: Place;
  readonly typed: string;
  readonly onType: (text: string) => void;
}

export function ServicesInput({
  value: chosen,
  onChange,
  error,
  inputRef,
  place,
  typed,
  onType,
}: ServicesInputProps): ReactElement {
  const { t } = useTranslation('edits');
  const { service } = useWording();
  const profile = useProfile();
  const suggested = SERVICES.filter(({ kinds }) => kinds.includes(place.subtype));
  const offered = new Set([...suggested.map(({ id }) => id), ...place.services, ...chosen]);

  const toggle = (id: string): void =>
    onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  const addTyped = (): void => {
    const { value } = readField('services', [...chosen, typed], profile);
    if (!value) return;
    onChange(value);
    onType('');
  };

  return (
    <Section title={t('field.services')}>
      {offered.size > 0 && (
        <ChipRow>
          {[...offered].map((id) => (
            <ToggleChip
              key={id}
              label={service(id)}
              onPress={() => toggle(id)}
              selected={chosen.includes(id)}
            />
          ))}
        </ChipRow>
      )}
      <Field
        enterKeyHint="done"
        error={error}
        hideLabel
        label={t('form.otherService')}
        onChangeText={onType}
        onSubmitEditing={addTyped}
        placeholder={t('form.otherService')}
        ref={inputRef}
        trailing={
          <IconButton
            color="action"
            disabled={!typed.trim() || Boolean(error)}
            icon={addIcon}
            label={t('form.addService')}
            onPress={addTyped}
          />
        }
        value={typed}
      />
    </Section>
  );
}
