import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Place } from '@modules/city/model';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import pokhara from '../../../cities/pokhara/profile.json';
import { FUZZ, jumbleOf } from '../../../test/field-values';
import { applyCorrections } from '../apply-corrections';
import { readCorrectionsFile, toCorrections } from '../corrections-file';
import { MAX_SHEET_BYTES, parseSheet, readSheet, writeSheet } from '../sheet';

const HEADER = 'placeId,field,oldValue,newValue,status';
const clinic = {
  id: 'node/1',
  subtype: 'clinic',
  lat: 28.2,
  lon: 83.9,
  phones: ['+97761520066'],
  unreadablePhones: [],
} as unknown as Place;

const scratch = mkdtempSync(join(tmpdir(), 'najik-'));
afterAll(() => rmSync(scratch, { recursive: true }));

function correctWith(file: string | Buffer) {
  const corrections = toCorrections(parseSheet(Buffer.from(file), 'c.csv').rows, pokhara, 'c.csv');
  return applyCorrections([clinic], corrections, { bbox: [83, 28, 84, 29], datasetVersion: '2' });
}
const correct = (...rows: string[]) => correctWith([HEADER, ...rows].join('\n'));

describe('applying', () => {
  it('moves, hides and adds places', () => {
    expect(correct('node/1,position,,"28,3; 83,5",accepted').places).toMatchObject([
      { lat: 28.3, lon: 83.5 },
    ]);
    const { places } = correct(
      'node/1,hidden,,TRUE,accepted',
      'added/van,kind,,Ambulance,accepted',
      'added/van,position,,28.21 83.96,accepted',
      'added/van,phones,,102,accepted'
    );
    expect(places).toMatchObject([
      { id: 'added/van', category: 'emergency', phones: ['102'], datasetVersion: '2' },
    ]);
  });

  it.each([
    ['node/1,phones,,555123,pending', 'unreviewed'],
    ['node/1,phones,,555123,', 'unreviewed'],
    ['node/1,phones,555123,520066,accepted', 'caught-up'],
    ['node/2,hidden,,yes,accepted', 'caught-up'],
    ['node/2,phones,,555123,accepted', 'place-gone'],
    ['node/1,position,,83.9 28.2,accepted', 'not-applied'],
    ['added/van,kind,,ambulance,accepted', 'not-applied'],
  ])('changes nothing for %s, and reports it as %s', (row, type) => {
    expect(correct(row)).toMatchObject({ places: [clinic], findings: [{ type }] });
  });

  it('outlasts a third value in a fresh extract, and says so', () => {
    expect(correct('node/1,phones,520461,(none),accepted')).toMatchObject({
      places: [{ phones: [] }],
      findings: [{ type: 'source-changed' }],
    });
  });

  it('follows a correction of a correction, however the rows are sorted', () => {
    const rows = ['node/1,phones,520066,555123,accepted', 'node/1,phones,061-555123,102,accepted'];
    for (const order of [rows, [...rows].reverse()]) {
      expect(correct(...order)).toMatchObject({ places: [{ phones: ['102'] }], findings: [] });
    }
  });
});

describe('the file', () => {
  const clean = `${HEADER}\nnode/1,name,,Hôpital,accepted\n`;
  it.each([
    ['semicolons', `\uFEFFsep=;\n${clean}`.replaceAll(',', ';').replaceAll('\n', '\r\n')],
    ['a title and empty rows', `Corrections,,,,\n\n${clean},,,,\n`],
    ['other spellings', 'Status,Place ID,FIELD,new_value\nAccepted,Node/1,Name, Hôpital '],
  ])('reads with %s', (_, file) => expect(correctWith(file).places[0].name).toBe('Hôpital'));

  it.each([
    ['UTF-16', Buffer.from(`\uFEFF${clean}`, 'utf16le')],
    ['Windows-1252', Buffer.from(clean, 'latin1')],
  ])('rejects %s, and names the encoding to use', (_, file) => {
    expect(() => correctWith(file)).toThrow('is not UTF-8 text. Save it as "CSV UTF-8".');
  });

  it.each([
    ['node/1,phones,,9.77615E+10,accepted', /row 2.*rounded/],
    ['node/1,openingHours,,24-Jul,accepted', /row 2.*into a date/],
    ['node/1,localName,,???? ???????,accepted', /row 2.*CSV UTF-8/],
    ['node/1,note,,#NAME?,accepted', /row 2.*formula/],
    ['node/1,phones,,,accepted', /row 2.*\(none\)/],
    ['node/1,colour,,red,accepted', /row 2: field "colour"/],
    ['node/1,note,,a,ok', /row 2: status "ok"/],
    ['node/1,note,,"a,accepted', /row 2.*quotation/],
    ['node/1,note,,a,accepted\nnode/1,note,,b,accepted', /rows 2 and 3/],
  ])('refuses %s', (row, cause) => expect(() => correct(row)).toThrow(cause));

  it('rejects an empty file instead of dropping every correction', () => {
    expect(() => correctWith('')).toThrow('is empty');
  });

  it('rejects a file over the row limit', () => {
    expect(() => correct('a\n'.repeat(100_001))).toThrow('over the limit of 100000 rows');
  });

  it('rejects a line over the length limit', () => {
    expect(() => correct(','.repeat(1_000_001))).toThrow('line over the limit');
  });

  it('may be missing, but not too large', async () => {
    expect(await readCorrectionsFile(scratch, pokhara)).toEqual([]);
    const path = join(scratch, 'large.csv');
    writeFileSync(path, '');
    truncateSync(path, MAX_SHEET_BYTES + 1);
    await expect(readSheet(path)).rejects.toThrow('over the limit of 20 MB');
  });

  it.each(['=1+1', '+1', '-1', '@A1', "'tis", '24/7'])('keeps %s as text', async (text) => {
    const path = join(scratch, 'text.csv');
    const file = `Title\n${HEADER},by\nnode/1,note,,'${text},pending,me`;
    await writeSheet(path, parseSheet(Buffer.from(file), path));
    expect(readFileSync(path, 'utf8')).toContain(`"'${text}"`);
    expect(await readSheet(path)).toMatchObject({
      titleRows: [['Title']],
      ownColumns: ['by'],
      rows: [{ newValue: text, ownCells: ['me'] }],
    });
  });

  it('is read or refused by name, whatever a row holds', () => {
    const fields = fc.constantFrom('phones', 'position', 'kind', 'website', 'hidden', '__proto__');
    const cells = jumbleOf('"', ',', '\n', '\0', '(none)', '28.2', ' ', 'yes', "'", 'a.org');
    const property = fc.property(fields, cells, (field, cell) => {
      let phones: readonly string[] = [];
      try {
        phones = correct(`node/1,${field},,${cell},accepted`).places.flatMap((one) => one.phones);
      } catch (error) {
        expect((error as Error).message).toMatch(/^c\.csv/);
      }
      expect(clinic.phones).toEqual(expect.arrayContaining([...phones]));
    });
    fc.assert(property, FUZZ);
  });
});
