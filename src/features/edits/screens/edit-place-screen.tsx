import type { FieldError } from '@modules/city/edit-fields';
import { EDITABLE_FIELDS, type EditableField } from '@modules/city/model';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { BackButton } from '@/components/back-button';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Group } from '@/components/group';
import { LinkedPlace, type PlaceProps } from '@/components/linked-place';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { SwitchRow } from '@/components/switch-row';
import { useEditActions } from '@/features/city/hooks/use-edits';
import { useProfile } from '@/hooks/use-city';
import { useToast } from '@/hooks/use-toast';

import { FixedFacts } from '../components/fixed-facts';
import { HoursInput } from '../components/hours-input';
import type { InputProps } from '../components/input-props';
import { NoteInput } from '../components/note-input';
import { PhonesInput } from '../components/phones-input';
import { ServicesInput } from '../components/services-input';
import { WebsiteInput } from '../components/website-input';
import { draftOf, hasChanges, readChanges } from '../core/draft';
import { useLeaveGuard } from '../hooks/use-leave-guard';

interface FormField<Value> {
  readonly name: EditableField;
  readonly state: { readonly value: Value };
  readonly handleChange: (value: Value) => void;
}

/** Half a phone number is no error until Save. A limit is one as soon as it is passed. */
function showsAtOnce(error: FieldError): boolean {
  return 'limit' in error;
}

function EditPlace({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation('edits');
  const { save } = useEditActions();
  const profile = useProfile();
  const toast = useToast();
  const [start] = useState(() => draftOf(place, profile));
  const [inputs] = useState(() => new Map<EditableField, TextInput | null>());
  const [outcome, setOutcome] = useState<'saved' | 'failed' | null>(null);

  const form = useForm({
    defaultValues: start,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: ({ value }) => Object.values(readChanges(value, start, profile).errors).at(0),
    },
    onSubmitInvalid({ value }) {
      const { errors } = readChanges(value, start, profile);
      const first = EDITABLE_FIELDS.find((field) => errors[field]);
      if (first) inputs.get(first)?.focus();
    },
    onSubmit: ({ value }) =>
      save(place.id, readChanges(value, start, profile).values).then(
        () => {
          if (hasChanges(value, start)) toast(t('form.saved'));
          setOutcome('saved');
        },
        () => setOutcome('failed')
      ),
  });
  const {
    values: draft,
    submissionAttempts,
    isSubmitting,
  } = useStore(form.store, (state) => state);
  const { errors } = readChanges(draft, start, profile);
  const question = useLeaveGuard(outcome !== 'saved' && hasChanges(draft, start));

  // In an effect, so that the guard is already down.
  useEffect(() => {
    if (outcome === 'saved') router.dismissTo({ pathname: '/place', params: { id: place.id } });
  }, [outcome, place.id]);

  function bind<Value>({ name, state, handleChange }: FormField<Value>): InputProps<Value> {
    const error = errors[name];
    const shown = error && (submissionAttempts > 0 || showsAtOnce(error));
    return {
      value: state.value,
      onChange: handleChange,
      error: shown ? t(`error.${error.code}`, { replace: error }) : undefined,
      inputRef: (input) => void inputs.set(name, input),
    };
  }

  return (
    <Page
      footer={
        <>
          {outcome === 'failed' && (
            <Notice
              detail={t('form.saveFailedDetail')}
              message={t('form.saveFailed')}
              tone="danger"
            />
          )}
          <Button
            busy={isSubmitting}
            label={t('form.save')}
            onPress={() => form.handleSubmit()}
            variant="primary"
          />
        </>
      }
      title={t('form.title')}
      toolbar={<BackButton />}
    >
      <FixedFacts place={place} />
      <form.Field name="phones">{(field) => <PhonesInput {...bind(field)} />}</form.Field>
      <form.Field name="openingHours">
        {(field) => <HoursInput {...bind(field)} subtype={place.subtype} />}
      </form.Field>
      <form.Field name="services">
        {(field) => (
          <ServicesInput
            {...bind(field)}
            onType={(text) => form.setFieldValue('typedService', text)}
            place={place}
            typed={draft.typedService}
          />
        )}
      </form.Field>
      <form.Field name="emergency">
        {(field) => (
          <Group>
            <SwitchRow
              onChange={field.handleChange}
              subtitle={t('form.emergencyDetail')}
              title={t('field.emergency')}
              value={field.state.value}
            />
          </Group>
        )}
      </form.Field>
      <form.Field name="website">{(field) => <WebsiteInput {...bind(field)} />}</form.Field>
      <form.Field name="note">{(field) => <NoteInput {...bind(field)} />}</form.Field>
      {question && (
        <ConfirmSheet
          body={t('leave.body')}
          cancelLabel={t('leave.cancel')}
          confirmLabel={t('leave.confirm')}
          destructive
          onCancel={question.stay}
          onConfirm={question.leave}
          title={t('leave.title')}
        />
      )}
    </Page>
  );
}

export function EditPlaceScreen(): ReactElement {
  return <LinkedPlace screen={EditPlace} />;
}
