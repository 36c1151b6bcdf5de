import type { Place } from '@modules/city/model';

import { TOWN_PROFILE } from '../../../../dev/practice-town/town-profile';
import { draftOf, hasChanges, readChanges } from '../core/draft';

const place = { phones: [], unreadablePhones: ['555'], services: [] } as unknown as Place;
const start = draftOf(place, TOWN_PROFILE);

it('does not let an unreadable imported phone block a note', () => {
  expect(readChanges({ ...start, note: 'Has moved' }, start, TOWN_PROFILE)).toEqual({
    values: { note: 'Has moved' },
    errors: {},
  });
});

it('does not count an empty phone row as a change', () => {
  expect(hasChanges({ ...start, phones: ['555', ' '] }, start)).toBe(false);
  expect(hasChanges({ ...start, phones: [''] }, start)).toBe(true);
});
