import scheduleIcon from '@iconify-icons/material-symbols/schedule-outline';
import { type Hours, readHours } from '@modules/city/hours';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { Field } from '@/components/field';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { useCity } from '@/hooks/use-city';
import { useWording } from '@/hooks/use-wording';

import { describeHours, type HoursLine } from '../core/describe-hours';
import { hoursPresets } from '../core/hours-presets';
import type { InputProps } from './input-props';

interface HoursInputProps extends InputProps<string> {
  readonly subtype: string;
}

export function HoursInput({
  value,
  onChange,
  error,
  inputRef,
  subtype,
}: HoursInputProps): ReactElement {
  const { t } = useTranslation('edits');
  const { digits } = useWording();
  const { places } = useCity();
  const [presets] = useState(() => hoursPresets(places, subtype));
  const typed = readHours(value);
  const linesOf = (hours: Hours): HoursLine[] => describeHours(hours, t, digits);

  return (
    <Section title={t('field.openingHours')}>
      <Field
        autoCorrect={false}
        error={error}
        hideLabel
        label={t('field.openingHours')}
        onChangeText={onChange}
        placeholder={t('form.hoursPlaceholder')}
        ref={inputRef}
        value={value}
      />
      {value.trim() !== '' && !error && (
        <Notice
          detail={
            typed
              ? linesOf(typed)
                  .map(({ text }) => text)
                  .join('\n')
              : t('hours.unclearDetail')
          }
          icon={typed ? scheduleIcon : undefined}
          message={t(typed ? 'hours.readAs' : 'hours.unclear')}
          tone={typed ? 'info' : 'warning'}
        />
      )}
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset.text}
            label={linesOf(preset.hours)
              .flatMap(({ brief }) => brief || [])
              .join(', ')}
            onPress={() => onChange(preset.text === value ? '' : preset.text)}
            role="checkbox"
            selected={preset.text === value}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
