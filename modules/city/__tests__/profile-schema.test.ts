import { readdirSync, readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { parseProfile } from '../profile-schema';

const textOf = (city) => readFileSync(`cities/${city}/profile.json`, 'utf8');
const parseWith = (fields) =>
  parseProfile(JSON.stringify({ ...JSON.parse(textOf('pokhara')), ...fields }), 'profile.json');

test.each(readdirSync('cities').filter((name) => !name.startsWith('.')))(
  '%s has a valid profile with the three main lines',
  (city) => {
    const { emergencyLines } = parseProfile(`\uFEFF${textOf(city)}`, city);
    expect(emergencyLines.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['police', 'fire', 'ambulance'])
    );
  }
);

test('a name with no Nepali form shows in English', () => {
  expect(parseWith({ name: { en: 'Lyon' } }).name).toEqual({ en: 'Lyon', ne: 'Lyon' });
});

test.each([
  [{ boundaryId: 6104486 }, 'boundaryId: must look like "relation/6104486"'],
  [{ country: 'Nepal' }, 'country: must be an ISO country code'],
  [{ timeZone: 'Nepal time' }, 'timeZone: must be an IANA name'],
  [
    { timeZone: undefined, timezone: 'UTC' },
    /timeZone is missing\n.*timezone is not a known field/,
  ],
  [{ driveSpeedsKmh: { primary: 0 } }, 'driveSpeedsKmh.primary: must be a speed'],
  [
    { emergencyLines: [{ id: 'fire', number: 'call', label: { en: 'Fire' } }] },
    'emergencyLines.0.number',
  ],
])('%j is refused with the field and its rule', (fields, message) => {
  expect(() => parseWith(fields)).toThrow(message);
});
