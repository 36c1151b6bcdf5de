import type { LocalEdit } from '@modules/city/model';

export function sampleEdit(changes: Partial<LocalEdit> = {}): LocalEdit {
  return {
    id: 'a',
    placeId: 'node/1',
    field: 'phones',
    oldValue: ['+97761520066'],
    newValue: ['+97761555123'],
    createdAt: '2027-01-07T06:00:00.000Z',
    status: 'pending',
    datasetVersion: '1',
    place: { name: 'Lake Hospital', localName: null, subtype: 'hospital', lon: 83.98, lat: 28.21 },
    ...changes,
  };
}
