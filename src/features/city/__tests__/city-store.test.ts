import { createDatabases, temporaryFolder } from '../../../../test/app/databases';
import { contentsOf, launch, relaunch, shipping, TOWN } from '../../../../test/app/launch';
import { reviseDataset } from '../../../../test/revise-dataset';
import { MAIN_HOSPITAL, SPARE_PHONE } from '../../../../dev/practice-town/landmarks';
import { DATABASE_FILE } from '../storage/transaction';
import { readEdits } from '../storage/edit-table';
import { migrate, MIGRATIONS } from '../storage/migrations';

const { id } = MAIN_HOSPITAL;

async function editedPhone() {
  const phone = await launch();
  await phone.save(id, { phones: [SPARE_PHONE] });
  const { databases } = phone.services;
  const database = await databases.open(DATABASE_FILE);
  const migrateBy = (...steps: string[]) => migrate(databases, database, [...MIGRATIONS, ...steps]);
  return { phone, database, migrateBy };
}

describe('opening', () => {
  it('gives every bundled place with no request, and imports them only once', async () => {
    const readAsset = jest.fn(async () => TOWN.bytes);
    const phone = await relaunch(await launch({ readAsset }));
    expect(phone.shown().city.places).toHaveLength(TOWN.manifest.placeCount);
    expect(readAsset).toHaveBeenCalledTimes(1);
    expect(phone.services.fetch).not.toHaveBeenCalled();
  });

  it("installs the bundled city over another city's newer dataset", async () => {
    const other = reviseDataset(
      TOWN,
      `UPDATE dataset_meta SET profile = json_set(profile, '$.id', 'other')`
    );
    const phone = await relaunch(await launch(shipping(other, 'other')), shipping(TOWN));
    expect(phone.shown().city.meta.version).toBe(TOWN.manifest.version);
  });

  it('ignores a packed city that another release made', async () => {
    const { phone, database } = await editedPhone();
    await database.exec(
      `UPDATE installed_dataset SET citySql = 'another'; UPDATE packed_city SET places = '[]'`
    );
    expect(await contentsOf(await relaunch(phone))).toEqual(await contentsOf(phone));
  });

  it('replaces a dataset in another format, and keeps the edits', async () => {
    const { phone, database } = await editedPhone();
    const before = await contentsOf(phone);
    await database.exec(
      'UPDATE installed_dataset SET formatVersion = 0; ALTER TABLE places DROP COLUMN beds'
    );
    expect(await contentsOf(await relaunch(phone))).toEqual(before);
  });
});

describe('migrations', () => {
  const NEXT_STEP = 'ALTER TABLE local_edits ADD COLUMN extra TEXT';

  it('runs each step once, and keeps the edits', async () => {
    const { phone, database, migrateBy } = await editedPhone();
    await migrateBy(NEXT_STEP);
    await migrateBy(NEXT_STEP);
    expect(await database.query('SELECT extra FROM local_edits')).toEqual([{ extra: null }]);
    expect(await readEdits(database)).toEqual(phone.shown().edits);
  });

  it('undoes every step when one fails', async () => {
    const { phone, migrateBy } = await editedPhone();
    await expect(migrateBy('DELETE FROM local_edits', 'NOT SQL')).rejects.toThrow('syntax error');
    expect((await relaunch(phone)).shown().edits).toHaveLength(1);
  });

  it("refuses a newer app's database, and leaves it be", async () => {
    const { phone, database, migrateBy } = await editedPhone();
    await migrateBy(NEXT_STEP);
    expect((await relaunch(phone)).store.getState().state.status).toBe('failed');
    expect(await readEdits(database)).toHaveLength(1);
  });
});

describe('edits', () => {
  it('stores text as it was typed', async () => {
    const note = `'); DROP TABLE places; -- <b>"सर्यो"</b> \u0000 =1+1`;
    const phone = await launch();
    await phone.save(id, { note });
    expect((await relaunch(phone)).shown().city.placeById.get(id)?.note).toBe(note);
  });

  it('stores no field of a save that fails, and takes the next save', async () => {
    let inserts = 0;
    const databases = createDatabases(temporaryFolder(), (sql) => {
      if (sql.startsWith('INSERT INTO local_edits') && ++inserts === 2) throw new Error('Full');
    });
    const phone = await launch({ databases });
    await expect(phone.save(id, { phones: [SPARE_PHONE], note: 'Moved' })).rejects.toThrow('Full');
    expect(phone.shown().edits).toEqual([]);
    await phone.save(id, { note: 'Moved' });
    expect((await relaunch(phone)).shown().edits).toMatchObject([{ field: 'note' }]);
  });

  it('keeps saves made just before and during an install', async () => {
    const phone = await launch();
    await Promise.all([
      phone.save(id, { note: 'Moved' }),
      phone.store.getState().install(reviseDataset(TOWN)),
      phone.save(id, { phones: [SPARE_PHONE] }),
    ]);
    expect((await relaunch(phone)).shown().edits).toHaveLength(2);
  });

  it('takes services in another order as unchanged, but not phones', async () => {
    const phone = await launch();
    const place = phone.shown().city.places.find((p) => p.services[1] && p.phones[1])!;
    await phone.save(place.id, {
      services: [...place.services].reverse(),
      phones: [...place.phones].reverse(),
    });
    expect(phone.shown().edits).toMatchObject([{ field: 'phones' }]);
  });

  it('drops the unreadable text of phones that were corrected', async () => {
    const phone = await launch(
      shipping(reviseDataset(TOWN, `UPDATE places SET unreadablePhones = '["12ab"]'`))
    );
    await phone.save(id, { phones: [SPARE_PHONE] });
    expect(phone.shown().city.placeById.get(id)?.unreadablePhones).toEqual([]);
  });
});
