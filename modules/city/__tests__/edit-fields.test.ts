import { expect, it } from 'vitest';

import pokhara from '../../../cities/pokhara/profile.json';
import { fieldValues } from '../../../test/field-values';
import { readField } from '../edit-fields';

const several = (length: number, prefix: string) =>
  Array.from({ length }, (_, i) => `${prefix}${10 + i}`);

it.each([{ raw: '520461, 12ab', expected: null }, ...fieldValues<string[] | null>('typedPhones')])(
  'takes the typed phone $raw as $expected',
  ({ raw, expected }) => expect(readField('phones', [raw], pokhara).value ?? null).toEqual(expected)
);

it.each([
  ['phones', several(10, '5204'), several(11, '5204'), 'tooMany'],
  ['services', several(10, 's'), several(11, 's'), 'tooMany'],
  ['services', ['s'.repeat(40)], ['s'.repeat(41)], 'tooLong'],
  ['openingHours', 'h'.repeat(255), 'h'.repeat(256), 'tooLong'],
  ['note', '🏥'.repeat(255), '🏥'.repeat(256), 'tooLong'],
  ['website', 'https://example.org', 'example.org', 'noScheme'],
  ['website', '', 'https://nowhere', 'notAWebsite'],
] as const)('holds %s to its rule %#', (field, good, bad, code) => {
  expect(readField(field, good, pokhara).error).toBeUndefined();
  expect(readField(field, bad, pokhara).error?.code).toBe(code);
});

it('turns typed services into listed ones, each once', () => {
  const { value } = readField('services', ['icu', 'आईसीयू', 'x-ray, Dialysis', 'dialysis'], pokhara);
  expect(value).toEqual(['icu', 'x_ray', 'Dialysis']);
});

it('drops control characters, and stores a blank as null', () => {
  expect(readField('note', ' a\u001b\n\u202eb ', pokhara).value).toBe('a b');
  expect(readField('note', '  ', pokhara).value).toBeNull();
});
