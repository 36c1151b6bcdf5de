import type { LocalEdit } from '@modules/city/model';
import fc from 'fast-check';

import { SPARE_PHONE } from '../../../../dev/practice-town/landmarks';
import { launch, relaunch, shipping, TOWN } from '../../../../test/app/launch';
import { reviseDataset } from '../../../../test/revise-dataset';

const PLACES = ['a', 'b'];
const VALUES = {
  phones: [[], [SPARE_PHONE], ['102']],
  note: [null, 'Has moved', 'Closed for good'],
};
type Field = keyof typeof VALUES;
/** For each place that exists, the index in `VALUES` of each field. */
type Published = Partial<Record<string, Record<Field, number>>>;
type Remembered = Pick<LocalEdit, 'placeId' | 'field' | 'oldValue' | 'newValue' | 'status'>;

const TEMPLATE = reviseDataset(
  TOWN,
  `CREATE TABLE template AS SELECT * FROM places LIMIT 1;
   DELETE FROM places; DELETE FROM wards; UPDATE street_graph SET bytes = x'00'; VACUUM`
);

function publishingSql(published: Published) {
  const rows = Object.entries(published).map(
    ([id, at]) => `UPDATE template SET id = '${id}',
        phones = '${JSON.stringify(VALUES.phones[at!.phones])}',
        note = '${JSON.stringify(VALUES.note[at!.note])}' ->> '$';
      INSERT INTO places SELECT * FROM template;`
  );
  return `DELETE FROM places; ${rows.join('')}`;
}

const index = fc.nat(2);
const target = { placeId: fc.constantFrom(...PLACES), field: fc.constantFrom('phones', 'note') };
const indexes = fc.record({ phones: index, note: index });
const edit = fc.record({ type: fc.constant('edit'), ...target, index });
const step = fc.oneof(
  { arbitrary: edit, weight: 4 },
  fc.record({ type: fc.constant('revert'), ...target }),
  fc.record({ type: fc.constantFrom('export', 'restart') }),
  fc.record({
    type: fc.constant('update'),
    published: fc.record({ a: indexes, b: indexes }, { requiredKeys: ['a'] }),
  })
);

it('loses nothing over any run of edits, reverts, exports, updates and restarts', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 25 }), async (steps) => {
    let published: Published = { a: { phones: 0, note: 0 }, b: { phones: 1, note: 1 } };
    let dataset = reviseDataset(TEMPLATE, publishingSql(published));
    let phone = await launch(shipping(dataset));
    let edits: Remembered[] = [];

    const base = (id: string, field: Field) => published[id] && VALUES[field][published[id][field]];
    const chain = (id: string, field: Field) =>
      edits.filter((each) => each.placeId === id && each.field === field);
    const expected = (id: string, field: Field) => {
      const live = chain(id, field).find(({ status }) => status !== 'superseded');
      return live && published[id] ? live.newValue : base(id, field);
    };
    const clear = (id: string, field: Field) => {
      edits = edits.filter((each) => !chain(id, field).includes(each));
    };

    for (const next of steps) {
      if (next.type === 'edit' && published[next.placeId]) {
        const { placeId, field } = next;
        const [oldValue, newValue] = [base(placeId, field)!, VALUES[field][next.index]];
        await phone.save(placeId, { [field]: newValue });
        if (newValue !== expected(placeId, field)) {
          for (const older of chain(placeId, field)) older.status = 'superseded';
          edits.push({ placeId, field, oldValue, newValue, status: 'pending' });
          if (newValue === oldValue) clear(placeId, field);
        }
      } else if (next.type === 'revert') {
        await phone.revert(next.placeId, next.field);
        clear(next.placeId, next.field);
      } else if (next.type === 'export') {
        await phone.markExported(phone.shown().edits.map(({ id }) => id));
        for (const each of edits) if (each.status === 'pending') each.status = 'exported';
      } else if (next.type === 'update') {
        published = next.published;
        dataset = reviseDataset(dataset, publishingSql(published));
        await phone.store.getState().install(dataset);
        for (const each of edits) {
          if (each.newValue === base(each.placeId, each.field as Field)) each.status = 'superseded';
        }
      } else if (next.type === 'restart') {
        phone = await relaunch(phone);
      }

      expect(phone.shown().edits).toMatchObject(edits);
      for (const id of PLACES) {
        const place = phone.shown().city.placeById.get(id);
        expect([place?.phones, place?.note]).toEqual([
          expected(id, 'phones'),
          expected(id, 'note'),
        ]);
      }
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 15 });
});
