import { type FieldError, type FieldInputs, readField } from '@modules/city/edit-fields';
import {
  EDITABLE_FIELDS,
  type EditableField,
  type EditableValues,
  type Place,
} from '@modules/city/model';
import { formatPhone, type PhoneProfile } from '@modules/city/phones';

export interface Draft extends FieldInputs {
  /** A service that is typed but not yet added. Saving takes it along. */
  readonly typedService: string;
}

export interface DraftReading {
  readonly values: Partial<EditableValues>;
  readonly errors: Partial<Record<EditableField, FieldError>>;
}

/** Unreadable phones are offered too, since most are a digit away from right. */
export function draftOf(place: Place, profile: PhoneProfile): Draft {
  const phones = [
    ...place.phones.map((phone) => formatPhone(phone, profile)),
    ...place.unreadablePhones,
  ];
  return {
    phones: phones.length > 0 ? phones : [''],
    openingHours: place.openingHours ?? '',
    services: place.services,
    typedService: '',
    website: place.website ?? '',
    emergency: place.emergency,
    note: place.note ?? '',
  };
}

function inputsOf({ typedService, ...inputs }: Draft): FieldInputs {
  const filled = (entries: readonly string[]): string[] => entries.filter((text) => text.trim());
  return {
    ...inputs,
    phones: filled(inputs.phones),
    services: filled([...inputs.services, typedService]),
  };
}

/** Reads only the fields that changed, so an odd imported value never blocks another's correction. */
export function readChanges(draft: Draft, start: Draft, profile: PhoneProfile): DraftReading {
  const inputs = inputsOf(draft);
  const before = inputsOf(start);
  const reading: DraftReading = { values: {}, errors: {} };
  for (const field of EDITABLE_FIELDS) {
    if (JSON.stringify(inputs[field]) === JSON.stringify(before[field])) continue;
    const { value, error } = readField(field, inputs[field], profile);
    if (error) reading.errors[field] = error;
    else Object.assign(reading.values, { [field]: value });
  }
  return reading;
}

export function hasChanges(draft: Draft, start: Draft): boolean {
  return JSON.stringify(inputsOf(draft)) !== JSON.stringify(inputsOf(start));
}
