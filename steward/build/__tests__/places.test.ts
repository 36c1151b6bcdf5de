import { expect, test } from 'vitest';

import { KINDS } from '@modules/city/kinds';

import { readProfile } from '../../read-profile';
import { matchKind } from '../match-kind';
import { readPlace } from '../read-place';
import { at, box, buildWith, point, polygon } from './hamlet';

const profile = await readProfile('cities/pokhara');
const shapes = [{ type: 'Point', coordinates: at(1, 1) }];
const read = (tags) =>
  readPlace({ id: 'node/1', tags: { amenity: 'hospital', ...tags }, shapes }, profile, '1');

test('every rule of the kinds table leads to its own kind, and every kind has its own icon', () => {
  for (const kind of KINDS) for (const tags of kind.tags) expect(matchKind(tags).id).toBe(kind.id);
  expect(new Set(KINDS.map((kind) => kind.icon.body)).size).toBe(KINDS.length);
});

test.each([
  [{ amenity: 'Drinking Water' }, 'water_point'],
  [{ amenity: 'restaurant; pharmacy' }, 'pharmacy'],
  [{ amenity: 'police', office: 'government' }, 'police'],
  [{ amenity: 'pharmacy', healthcare: 'clinic' }, 'pharmacy'],
  [{ office: 'government', name: 'Ward Office - Ward No. 8' }, 'ward_office'],
  [{ office: 'government', name: 'Woman Empowerment Ward No. 22' }, 'government_office'],
  [{ amenity: 'police', name: 'Ward Police Office' }, 'police'],
  [{ building: 'yes', religion: 'hindu' }, 'temple'],
  [{ amenity: 'place_of_worship christian', religion: 'christian' }, 'church'],
  [{ amenity: 'school', religion: 'christian' }, 'school'],
  [{ landuse: 'cemetery', religion: 'christian' }, undefined],
  [{ amenity: 'bench' }, undefined],
])('%j is %s', (tags, kind) => {
  expect(matchKind(tags)?.id).toBe(kind);
});

test.each([
  [
    { name: 'गण्डकी', 'name:en': 'Gandaki' },
    { name: 'Gandaki', localName: 'गण्डकी', otherNames: [] },
  ],
  [{ 'name:ne': 'गण्डकी' }, { name: 'गण्डकी', localName: null }],
  [{ name: ' Ho\u0302pital\n Grace,' }, { name: 'Hôpital Grace', localName: null }],
  [{ name: 'A', alt_name: 'B; C', alt_name_1: 'A', 'name:ko': '병원' }, { otherNames: ['B', 'C'] }],
  [
    { 'facility:icu': 'no', 'facility:operation_theatre': 'Yes' },
    { services: ['operating_theatre'] },
  ],
  [{ emergency_service: 'ambulance' }, { services: ['ambulance'] }],
  [{ emergency_service: 'ambulance', 'facility:ambulance': 'no' }, { services: [] }],
  [
    { phone: '061 538595, 538598', 'contact:phone': '538595;12ab' },
    { phones: ['+97761538595', '+97761538598'], unreadablePhones: ['12ab'] },
  ],
  [{ website: 'javascript:alert(1)' }, { website: null }],
  [{ 'contact:website': 'example.org' }, { website: 'http://example.org' }],
  [{ 'operator:type': 'governmnet' }, { operatorType: 'government' }],
  [{ 'operator:type': 'private_non_profit' }, { operatorType: 'community' }],
  [{ 'operator:type': 'Citizens Bank Limited' }, { operatorType: null }],
  [
    { 'capacity:beds': '५०', emergency: 'yes' },
    { beds: 50, emergency: true },
  ],
  [
    { beds: 'many', emergency: 'no' },
    { beds: null, emergency: false },
  ],
  [
    { 'addr:housenumber': '4', 'addr:street': 'New Road', 'addr:place': 'Bagar' },
    { address: '4 New Road, Bagar' },
  ],
])('%j reads as %j', (tags, fields) => {
  expect(read(tags)).toMatchObject(fields);
});

test('tags outside the allow-list stay out', () => {
  expect(JSON.stringify(read({ owner: 'Secret', 'contact:person': 'Secret' }))).not.toContain(
    'Secret'
  );
});

test('an area stands at its centre of mass, holes left out', async () => {
  const campus = polygon('relation/50', [box(0, 0, 6, 4), box(3, 1, 5, 3)], { amenity: 'college' });
  const { place } = await buildWith(campus);
  expect(place('relation/50')).toMatchObject({ lon: 84.0028, lat: 28.002, wardId: 'relation/2' });
});

test("a place outside the city's box is dropped", async () => {
  const { place } = await buildWith(point('node/50', at(21, 5), { amenity: 'police' }));
  expect(place('node/50')).toBeUndefined();
});
