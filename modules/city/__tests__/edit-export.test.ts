import fc from 'fast-check';
import { expect, it } from 'vitest';

import pokhara from '../../../cities/pokhara/profile.json';
import { FUZZ } from '../../../test/field-values';
import { sampleEdit } from '../../../test/sample-edit';
import { MAX_EXPORT_EDITS, readEditExport, writeEditExport } from '../edit-export';

const { status, place, ...carried } = sampleEdit();
const properties = { ...carried, placeName: place.name };
const collection = (features: unknown[]) => JSON.stringify({ type: 'FeatureCollection', features });

it('writes one point for each edit, and reads it back', () => {
  const text = writeEditExport([sampleEdit({ status })]);
  expect(JSON.parse(text).features).toEqual([
    { type: 'Feature', geometry: { type: 'Point', coordinates: [83.98, 28.21] }, properties },
  ]);
  expect(readEditExport(`\uFEFF${text}`, pokhara)).toEqual({ edits: [properties], refusals: [] });
});

it('refuses an edit that the form would refuse, and keeps the others', () => {
  const bad = sampleEdit({ field: 'website', oldValue: null, newValue: 'javascript:alert(1)' });
  expect(readEditExport(writeEditExport([bad, sampleEdit()]), pokhara)).toEqual({
    edits: [properties],
    refusals: ['edit 1: website of node/1: a website must start with http:// or https://'],
  });
});

it.each([
  ['<html>', /not JSON/],
  ['{"type":"Feature"}', /FeatureCollection/],
  [collection(Array(MAX_EXPORT_EDITS + 1).fill(0)), /limit of 10000 edits/],
])('refuses the whole of file %#', (text, cause) => {
  expect(() => readEditExport(text, pokhara)).toThrow(cause);
});

it('takes or refuses an edit with any value in any property, and never a junk phone', () => {
  const keys = fc.constantFrom(...Object.keys(properties));
  const property = fc.property(keys, fc.jsonValue({ maxDepth: 1 }), (key, value) => {
    const text = collection([{ properties: { ...properties, [key]: value } }]);
    const { edits, refusals } = readEditExport(text, pokhara);
    expect(edits.length + refusals.length).toBe(1);
    for (const phone of edits.flatMap((edit) => edit.newValue)) expect(phone).toBe('+97761555123');
  });
  fc.assert(property, FUZZ);
});
