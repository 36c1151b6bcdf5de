import fc from 'fast-check';
import { expect, it } from 'vitest';

import { fieldValues, FUZZ, jumbleOf } from '../../../test/field-values';
import { readHours } from '../hours';
import type { Place } from '../model';
import { createOpenStatusReader } from '../open-status';

const DAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];

function statusAt(when: string, openingHours: string, more: Partial<Place> = {}) {
  const [day, time] = when.split(' ');
  const now = new Date(`2027-01-0${3 + DAYS.indexOf(day)}T${time}+05:45`);
  const place = { subtype: 'bank', lon: 83.98, lat: 28.21, openingHours, ...more } as Place;
  return createOpenStatusReader('Asia/Kathmandu', now)(place);
}

it.each([
  ['24 Hrs.', 'Sa 00:00', 'open'],
  ['7 AM-8 PM', 'Mo 07:00', 'open'],
  ['7 AM-8 PM', 'Mo 20:00', 'closed'],
  ['9-5 pm', 'Mo 09:30', 'open'],
  ['१०:००-१७:००', 'Mo 16:59', 'open'],
  ['Mo-Fr 9h-18h30', 'Fr 18:15', 'open'],
  ['Mo-Su 05:00-00:00', 'Mo 23:59', 'open'],
  ['We-Mo 09:00-23:00', 'Tu 12:00', 'closed'],
  ['Su-Fr 10:00-16:00, Fr 10:00-15:00', 'Fr 15:30', 'closed'],
  ['Mo-Fr 08:00-12:00, We 14:00-18:00', 'We 09:00', 'open'],
  ['09:00-17:00; Sa off', 'Sa 12:00', 'closed'],
  ['10 am to 4 pm Sunday To Friday', 'Sa 12:00', 'closed'],
  ['Fr 18:00-02:00', 'Sa 01:00', 'open'],
  ['Fr 18:00-02:00', 'Fr 01:00', 'closed'],
  ['sunrise-sunset', 'Mo 06:30', 'closed'],
  ['sunrise-sunset', 'Mo 07:30', 'open'],
  ['sunrise-sunset', 'Mo 17:50', 'closed'],
  ['10:00-05:00', 'Mo 02:00', 'unknown'],
  ['7-8', 'Mo 07:30', 'unknown'],
  ['7-8 pm', 'Mo 12:00', 'unknown'],
  ['Sa-Su 00:00-24:00', 'Tu 12:00', 'unknown'],
  ['Jun-Aug 10:00-17:00', 'Mo 12:00', 'unknown'],
  ['10:00-16:00 Mo-Fr, Sa closed', 'Mo 12:00', 'unknown'],
  ['Mo-Fr 08:00-12:00; Mo-Fr 14:00-18:00', 'Mo 09:00', 'unknown'],
  ['not 24/7', 'Mo 12:00', 'unknown'],
])('%s on %s is %s', (text, when, status) => expect(statusAt(when, text)).toBe(status));

it('never closes an emergency room', () => {
  const room = { subtype: 'hospital', services: ['icu'] };
  expect(statusAt('Mo 02:00', '8:00-16:00', room)).toBe('unknown');
  expect(statusAt('Mo 02:00', '8:00-16:00', { ...room, services: [] })).toBe('closed');
});

it.each([
  { raw: 'Open daily from 8am till 7pm', expected: '08:00-19:00' },
  ...fieldValues<string | null>('hours'),
])('takes $raw to mean $expected', ({ raw, expected }) => {
  expect(readHours(raw)?.week ?? null).toEqual(expected && readHours(expected)!.week);
});

const jumbles = jumbleOf('Su', 'Fr', '-', ' ', ',', ';', '10:00-17:00', '7', 'pm', 'off', '24/7');

it('gives only spans that run forwards, for at most a day', () => {
  const property = fc.property(fc.oneof(jumbles, fc.string({ unit: 'binary' })), (text) => {
    for (const { from, to } of readHours(text)?.week.flat() ?? []) {
      expect(Number(to) - Number(from)).toBeGreaterThan(0);
      expect(Number(to) - Number(from)).toBeLessThanOrEqual(1440);
    }
  });
  fc.assert(property, FUZZ);
});

it('gives no hours from text with a word that it does not know', () => {
  const junk = fc.stringMatching(/^[bgjkqz<>="]{1,4}$/);
  const property = fc.property(jumbles, junk, jumbles, (before, word, after) => {
    expect(readHours(before + word + after)).toBeNull();
  });
  fc.assert(property, FUZZ);
});
