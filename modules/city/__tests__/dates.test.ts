import { expect, it } from 'vitest';

import { fieldValues } from '../../../test/field-values';
import { readVerifiedDate } from '../dates';

it.each([
  { raw: 'Survey, 3 March 2019', expected: '2019-03-03' },
  { raw: 'field visit October 2016', expected: '2016-10' },
  { raw: 'survey 2019/5/06', expected: '2019-05-06' },
  { raw: 'survey 16.05.2019', expected: '2019-05-16' },
  { raw: 'survey 05/16/2019', expected: '2019-05-16' },
  { raw: 'survey 01/02/2019', expected: '2019' },
  { raw: 'Bing 2019;survey', expected: null },
  { raw: 'survey 2019-02-30', expected: null },
  { raw: 'field survey 2075', expected: null },
  ...fieldValues<string | null>('sourceDates'),
])('reads the source $raw as $expected', ({ raw, expected }) => {
  expect(readVerifiedDate({ source: raw })).toBe(expected);
});

it('takes the latest of several dates', () => {
  const tags = { check_date: '2017-03-20', 'survey:date': '2020-05', source: 'Field Visit 2018' };
  expect(readVerifiedDate(tags)).toBe('2020-05');
  expect(readVerifiedDate({})).toBeNull();
});
