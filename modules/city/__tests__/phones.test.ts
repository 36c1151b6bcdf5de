import fc from 'fast-check';
import { expect, it } from 'vitest';

import pokhara from '../../../cities/pokhara/profile.json';
import { fieldValues, FUZZ, jumbleOf } from '../../../test/field-values';
import { formatPhone, readPhones } from '../phones';

const monaco = { country: 'MC', areaCode: '', emergencyLines: [] };

it.each([
  { raw: '061 538595, 538598', expected: ['+97761538595', '+97761538598'] },
  { raw: '01-4247341 or 4247342', expected: ['+97714247341', '+97714247342'] },
  { raw: '9856029059, 520461', expected: ['+9779856029059', '+97761520461'] },
  { raw: '061-462100/101', expected: ['+97761462100', '+97761462101'] },
  { raw: '061-462761/100', expected: ['+97761462761', '100'] },
  { raw: '061-520066, 52111/12', expected: ['+97761520066'] },
  { raw: '+977 1 532685;532686', expected: [] },
  { raw: '+977 100', expected: ['100'] },
  { raw: '\u200c+977-9818761488', expected: ['+9779818761488'] },
  { raw: '520066; ०६१-५२००६६', expected: ['+97761520066'] },
  ...fieldValues<string[]>('phones'),
])('reads $raw', ({ raw, expected }) => {
  expect(readPhones(raw, pokhara).phones).toEqual(expected);
});

it.each(['12ab', '061-52111', '+14155552671', '911', '*400#', '9.77615E+10', '5'.repeat(1001)])(
  'keeps junk %# as text',
  (raw) => expect(readPhones(raw, pokhara)).toEqual({ phones: [], unreadable: [raw] })
);

it('reads a country with no area codes, and refuses its neighbour', () => {
  expect(readPhones('+377 97 98 99 00; 93 15 30 15; +33 4 92 03 77 77', monaco)).toEqual({
    phones: ['+37797989900', '+37793153015'],
    unreadable: ['+33 4 92 03 77 77'],
  });
});

it('writes numbers as residents do', () => {
  expect(formatPhone('+97761520066', pokhara)).toBe('061-520066');
  expect(formatPhone('102', pokhara)).toBe('102');
});

it('gives only numbers that read back from their written form', () => {
  const texts = jumbleOf(
    '+977',
    '061',
    '520066',
    '98560',
    '29059',
    '57',
    '102',
    ' ',
    '/',
    ',',
    '-'
  );
  const property = fc.property(texts, (text) => {
    for (const phone of readPhones(text, pokhara).phones) {
      expect(readPhones(formatPhone(phone, pokhara), pokhara).phones).toEqual([phone]);
    }
  });
  fc.assert(property, FUZZ);
});

it('never dials a number with junk in it', () => {
  const junk = fc.stringMatching(/^[e-z#*<>=_%]{1,3}$/).filter((text) => text !== 'or');
  const property = fc.property(junk, fc.nat(10), (text, at) => {
    const raw = '061-520066'.slice(0, at) + text + '061-520066'.slice(at);
    expect(readPhones(raw, pokhara).phones).toEqual([]);
  });
  fc.assert(property, FUZZ);
});
