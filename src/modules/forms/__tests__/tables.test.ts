import { AREA, LAND_SECTION } from '../commonFields';
import { createTableCsv, parsePastedRows } from '../tableCsv';
import { duplicateRow, formatColumnTotal } from '../tableRows';

const cells = { khata: '00128', gata: '16/1', area: '0.4120', holder: 'राम, श्याम' };

function parseCells(text: string) {
  return parsePastedRows(text, LAND_SECTION).map(row => row.cells);
}

describe('parsePastedRows', () => {
  it.each([
    ['a spreadsheet range', '00128\t16/1\t0.4120\tराम, श्याम\r\n'],
    ['CSV with blank lines', '\n00128, 16/1, 0.4120,"राम, श्याम"\n\n'],
    ['a leading serial number', '१.\t00128\t16/1\t0.4120\tराम, श्याम'],
    ['a header in another order', 'खातेदार\tगाटा संख्या\tरकबा\tKhata\nराम, श्याम\t16/1\t0.4120\t00128'],
  ])('reads %s', (_name, text) => {
    expect(parseCells(text)).toEqual([cells]);
  });

  it('leaves the missing cells of a short record empty', () => {
    expect(parseCells('7\t92मि0')).toEqual([{ khata: '7', gata: '92मि0', area: '', holder: '' }]);
  });

  it.each([
    ['pasteEmpty', ' \n'],
    ['pasteTooManyColumns', '7\t16\t0.4\tराम\tगेहूँ'],
    ['pasteUnknownColumn', 'खाता\tगाटा\tमोबाइल\n7\t16\t98'],
    ['pasteUnreadable', '7,"16'],
  ])('fails with %s', (kind, text) => {
    expect(() => parseCells(text)).toThrow(expect.objectContaining({ kind }));
  });

  it('reads back its own CSV without the totals row', () => {
    const rows = [{ cells }, { cells: { ...cells, gata: '158क' } }];

    expect(parsePastedRows(createTableCsv(LAND_SECTION, rows, 'hi'), LAND_SECTION)).toEqual(rows);
  });
});

describe('createTableCsv', () => {
  it('writes a byte order mark, and identifiers as text constants', () => {
    expect(createTableCsv(LAND_SECTION, [{ cells }], 'hi')).toBe(
      '\uFEFFक्र.,खाता सं.,गाटा सं.,रकबा (हे.),खातेदार\r\n1,"=""00128""","=""16/1""",0.4120,"राम, श्याम"',
    );
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps %s from running as a formula', holder => {
    const csv = createTableCsv(LAND_SECTION, [{ cells: { holder } }], 'en');

    expect(csv.split('\r\n')[1]).toBe(`1,,,,'${holder}`);
  });
});

describe('formatColumnTotal', () => {
  it('sums sixty areas without floating-point drift', () => {
    const rows = Array.from({ length: 60 }, () => ({ cells: { area: '0.1001' } }));

    expect(formatColumnTotal(AREA, rows)).toBe('6.0060');
  });

  it('equals the sum of the printed values', () => {
    const rows = [{ cells: { area: '0.00006' } }, { cells: { area: '0.00006' } }];

    expect(formatColumnTotal(AREA, rows)).toBe('0.0002');
  });
});

it('duplicates a row without its photo', () => {
  const rows = [{ cells, photoItemId: 'photo' }, { cells: {} }];

  expect(duplicateRow(rows, 0)).toEqual([rows[0], { cells }, rows[1]]);
});

it('refuses a paste that takes a table past 1,000 rows', () => {
  expect(() => parsePastedRows('7,16', LAND_SECTION, 1000)).toThrow(
    expect.objectContaining({ kind: 'tooManyRows' }),
  );
});
