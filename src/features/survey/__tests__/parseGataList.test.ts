import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { parseGataList } from '../services/parseGataList';
import { decodeGataFile } from '../services/readGataFile';

const listNumbers = (text, options?) => parseGataList(text, options).rows.map(row => row.no);
const listErrors = text =>
  parseGataList(text).errors.map(({ kind, rowNumber, value }) => [kind, rowNumber, value]);
const listValues = text => parseGataList(text).rows.map(({ no, values }) => ({ no, ...values }));
const createNumbers = count => Array.from({ length: count }, (_, index) => `${index + 1}`);

const CODE_A = '1202410315000012';
const CODE_B = '1202410315000112';

describe('a bare list', () => {
  test.each([
    ['commas', '12, 13, 14/2'],
    ['semicolons', '12;13;14/2'],
    ['tabs', '12\t13\t14/2'],
    ['spaces', '12 13 14/2'],
    ['new lines', '12\n13\n14/2\n'],
    ['mixed line endings', '12\r\n13\r14/2'],
    ['mixed separators', '12, 13;\n14/2'],
    ['a BOM and blank rows', '\uFEFF12\n\n ,\n13\n14/2'],
    ['Devanagari digits', '१२, १३, १४/२'],
    ['a Hindi header', 'गाटा संख्या\n12\n13\n14/2'],
    ['a header over one line', 'Gata No.\n12, 13, 14/2'],
    ['a title', '1434 फसली, ग्राम रामपुर\n12\n13\n14/2'],
    ['a sentence', 'गाटा संख्या 12, 13 और 14/2।'],
    ['numbered lines', '1. 12\n2. 13\n3. 14/2'],
    ['spreadsheet text markers', `="12"\n'13\n"=""14/2"""`],
    ['a serial column', '1,12\n2,13\n3,14/2'],
  ])('is read with %s', (_name, text) => {
    expect(parseGataList(text).errors).toEqual([]);
    expect(listNumbers(text)).toEqual(['12', '13', '14/2']);
  });

  test('wrapped in ascending order keeps every number', () => {
    expect(listNumbers('12,13\n14,15')).toEqual(['12', '13', '14', '15']);
  });

  test('names an entry that is not a gata, and keeps the others', () => {
    expect(listNumbers('12, abc, 14')).toEqual(['12', '14']);
    expect(listErrors('12, abc, 14')).toEqual([['invalidGata', 1, 'abc']]);
  });

  test('that could also be a table is not guessed', () => {
    expect(parseGataList('12,1\n13,2').rows).toEqual([]);
    expect(listErrors('12,1\n13,2')).toEqual([['ambiguousLayout', null, '']]);
  });

  test.each([
    ['everyCell', ['12', '1', '13', '2']],
    [0, ['12', '13']],
  ])('follows the chosen gata source %s', (gataSource, expected) => {
    expect(listNumbers('12,1\n13,2', { gataSource })).toEqual(expected);
  });
});

describe('a gata number', () => {
  test.each([
    ['12/3', '12/3'],
    ['108/2/1', '108/2/1'],
    ['245/1021', '245/1021'],
    ['45 क', '45क'],
    ['176अ/2', '176अ/2'],
    ['7मि', '7मि'],
    ['९२ मि०', '92मि'],
    ['407गमि', '407गमि'],
    ['16 / 1', '16/1'],
  ])('%s is read as %s', (text, expected) => {
    expect(listNumbers(text)).toEqual([expected]);
  });

  test.each(['12 धान', '12-15', '0.4120', '12x3', '00128', '-4', '12/'])('%s is refused', text => {
    expect(listErrors(`5\n${text}\n6`)).toEqual([['invalidGata', 2, text]]);
  });

  test.each([
    '12-Mar',
    'Mar-12',
    '03-Dec-26',
    '12-मार्च',
    '12/03',
    '12/03/2026',
    '3/12/26',
    '12.03.2026',
    '2026-03-12 00:00:00',
    '46093',
  ])('that became the date %s is flagged', date => {
    expect(listErrors(`${date}\n13`)).toEqual([['spreadsheetDate', 1, date]]);
  });
});

describe('a table', () => {
  const expectedRows = [
    { no: '12/3', crop: 'गेहूँ', area: '0.4120' },
    { no: '45क', crop: 'सरसों', area: '0.1260' },
  ];

  test.each([
    ['English headers', 'Gata No,Crop,Area (ha)\n12/3,गेहूँ,0.4120\n45क,सरसों,0.1260'],
    ['Hindi headers', 'गाटा सं०;फ़सल;रकबा (हे.)\n१२/३;गेहूँ;०.४१२०\n४५क;सरसों;०.१२६० हे०'],
    ['the gata last', 'crop\tarea\tgata\nगेहूँ\t0.4120\t12/3\nसरसों\t0.1260\t45क'],
    ['a year as its title', '1434\ngata,crop,area\n12/3,गेहूँ,0.4120\n45क,सरसों,0.1260'],
    ['an empty first column', ',gata,crop,area,\n,12/3,गेहूँ,0.4120,\n,45क,सरसों,0.1260,'],
    [
      'a title, numbered columns, serial numbers, a repeated header and a total',
      'ग्राम रामपुर,,वर्ष,2026\n\nक्र.सं.,खसरा संख्या,फसल,क्षेत्रफल\n1,2,3,4\n1,12/3,गेहूँ,0.4120\n' +
        'क्र.सं.,खसरा संख्या,फसल,क्षेत्रफल\n2,45क,सरसों,0.1260\n,योग,,0.5380',
    ],
  ])('is read with %s', (_name, text) => {
    expect(parseGataList(text).errors).toEqual([]);
    expect(listValues(text)).toEqual(expectedRows);
  });

  test('without a header finds the serial, gata, code and area columns', () => {
    const { rows } = parseGataList(`1,12/3,${CODE_A},गेहूँ,0.4120\n2,45क,${CODE_B},सरसों,0.1260`);
    expect(rows[1]).toEqual({
      no: '45क',
      code: CODE_B,
      values: { '#4': 'सरसों', area: '0.1260' },
      rowNumber: 2,
    });
  });

  test('of gatas 1, 2, 3 does not take them for serial numbers', () => {
    expect(listNumbers('1,गेहूँ\n2,धान\n3,चना')).toEqual(['1', '2', '3']);
  });

  test('without a header does not take shares for gata numbers', () => {
    expect(listValues('12,रमेश,1/3\n12,सुरेश,2/3')[1]).toEqual({
      no: '12',
      '#2': 'सुरेश',
      share: '2/3',
    });
  });

  test('without a header does not choose between a khata and a gata column', () => {
    expect(listErrors('128,12,गेहूँ\n45,13,धान')).toEqual([['ambiguousLayout', null, '']]);
  });

  test('of one row is not taken for a list', () => {
    expect(listValues('12,गेहूँ,0.41')).toEqual([{ no: '12', '#2': 'गेहूँ', area: '0.41' }]);
  });

  test('takes the role that the user gives a column', () => {
    const { rows } = parseGataList('12,गेहूँ\n13,धान', { rolesByIndex: { 1: 'crop' } });
    expect(rows[0].values).toEqual({ crop: 'गेहूँ' });
  });

  test('keeps an unknown column under its name', () => {
    expect(listValues('गाटा,सिंचाई साधन\n12,"नहर, नलकूप"')).toEqual([
      { no: '12', 'सिंचाई साधन': 'नहर, नलकूप' },
    ]);
  });

  test.each(['रकबा (बीघा)', 'Area (acre)'])('does not take %s for hectares', name => {
    expect(parseGataList(`gata,${name}\n12,2.5`).columns).toEqual([name]);
  });

  test('keeps the abbreviation mark in a name', () => {
    expect(listValues('गाटा,खातेदार\n१०,मो० रफी')).toEqual([{ no: '10', holder: 'मो० रफी' }]);
  });

  test('reports the lines that it skipped', () => {
    const { skippedRecords } = parseGataList('रबी पड़ताल\ngata,area\n12,0.5\nTotal,0.5');
    expect(skippedRecords.map(record => record.rowNumber)).toEqual([1, 4]);
  });

  test.each([
    ['12,1.2E+15,,,', 'scientificNumber', '1.2E+15'],
    ['12,120241031500,,,', 'invalidCode', '120241031500'],
    ['12,,?????,,', 'lostHindi', '?????'],
    ['12,,#N/A,,', 'formulaError', '#N/A'],
    ['12,,,"1,250",', 'invalidArea', '1,250'],
    ['12,,,,01-Mar', 'spreadsheetDate', '01-Mar'],
    ['12,,,,3/2', 'invalidShare', '3/2'],
    ['12,,,,,नहर', 'extraCells', 'नहर'],
    [',,गेहूँ,,', 'missingGata', ''],
  ])('names the bad row %s', (line, kind, value) => {
    expect(listErrors(`gata,unique code,crop,area,share\n\n${line}`)).toEqual([[kind, 3, value]]);
  });

  test('with an unclosed quote is refused at that row', () => {
    expect(listErrors('gata,crop\n12,"गेहूँ\n13,धान')).toEqual([['unclosedQuote', 2, '']]);
  });
});

describe('rows with one number', () => {
  const listKinds = text => listErrors(text).map(([kind]) => kind);

  test('are the crops of one gata', () => {
    expect(listNumbers('gata,crop\n12,गेहूँ\n12,सरसों')).toEqual(['12', '12']);
  });

  test('are different gatas when their unique codes differ', () => {
    const { rows } = parseGataList(`गाटा,यूनिक कोड\n315मि,${CODE_A}\n315मि,${CODE_B}`);
    expect(rows.map(row => row.code)).toEqual([CODE_A, CODE_B]);
  });

  test.each([
    ['only one has a code', `gata,code\n315मि,${CODE_A}\n315मि,`],
    ['only their areas differ', 'gata,crop,area\n315मि,गेहूँ,0.2\n315मि,गेहूँ,0.3'],
    ['their khatas differ', 'gata,khata,crop\n315मि,7,गेहूँ\n315मि,9,धान'],
  ])('need unique codes when %s', (_name, text) => {
    expect(listKinds(text)).toEqual(['needsUniqueCode', 'needsUniqueCode']);
  });

  test('are read once when they are identical', () => {
    expect(listNumbers('12\n13\n१२')).toEqual(['12', '13']);
    expect(listErrors('12\n13\n१२')).toEqual([['duplicateRow', 3, '12']]);
  });

  test('must agree on the kind of land', () => {
    const text = 'gata,भूमि का प्रकार\n12,कृषित\n12,परती';
    expect(listKinds(text)).toEqual(['landKindConflict', 'landKindConflict']);
  });

  test.each([
    ['a bad row', '12,सरसों,x'],
    ['a row without a number below it', ',सरसों,0.1'],
  ])('are all left out when the gata has %s', (_name, line) => {
    expect(listNumbers(`gata,crop,area\n12,गेहूँ,0.2\n${line}\n13,धान,0.1`)).toEqual(['13']);
  });
});

test('one unique code cannot belong to two numbers', () => {
  expect(listErrors(`gata,code\n12,${CODE_A}\n13,${CODE_A}`)).toEqual([
    ['codeConflict', 2, '12'],
    ['codeConflict', 3, '13'],
  ]);
});

describe('limits', () => {
  const createTextOfSize = byteCount =>
    `gata,remark\n12,${'क'.repeat(1_000_000)}`.padEnd(byteCount - 2_000_000, 'x');

  test('20,000 rows are read', () => {
    expect(listNumbers(['गाटा', ...createNumbers(20_000)].join('\n'))).toHaveLength(20_000);
  });

  test.each(['\n', ','])('20,001 rows separated by %j are refused', separator => {
    expect(listErrors(createNumbers(20_001).join(separator))).toEqual([['tooManyRows', null, '']]);
  });

  test('5,000,000 bytes are read', () => {
    expect(listNumbers(createTextOfSize(5_000_000))).toEqual(['12']);
  });

  test('5,000,001 bytes are refused', () => {
    expect(listErrors(createTextOfSize(5_000_001))).toEqual([['tooLarge', null, '']]);
  });
});

describe('a picked file', () => {
  test('in UTF-8 is decoded without its BOM', () => {
    expect(decodeGataFile(strToU8('\uFEFF45क'))).toBe('45क');
  });

  test.each([
    ['an xlsx workbook', zipSync({ 'xl/workbook.xml': strToU8('<w/>') }), 'gataFileIsWorkbook'],
    ['UTF-16', Buffer.from('\uFEFFगाटा\n45क', 'utf16le'), 'gataFileNotUtf8'],
    ['Windows-1252', Buffer.from('gata,crop\n12,blé dur', 'latin1'), 'gataFileNotUtf8'],
  ])('that is %s is refused with its cause', (_name, bytes, kind) => {
    expect(() => decodeGataFile(bytes)).toThrow(expect.objectContaining({ kind }));
  });
});

describe('for generated input', () => {
  const settings = { seed: 1434, numRuns: 150 };
  const gataNumber = fc
    .tuple(fc.integer({ min: 1, max: 9999 }), fc.constantFrom('', '/2', '/1/3', 'क', 'मि', 'अ/2'))
    .map(parts => parts.join(''));
  const numbers = fc.uniqueArray(gataNumber, { minLength: 1, maxLength: 30 });
  const toDevanagari = text => text.replace(/\d/g, digit => '०१२३४५६७८९'[digit]);

  test('a bare list gives its numbers, whatever the separator and the digits', () => {
    const separator = fc.constantFrom(',', ', ', ';', '\t', '\n', '\r\n', '\n\n');
    fc.assert(
      fc.property(numbers, separator, fc.boolean(), (expected, joiner, isDevanagari) => {
        const text = expected.join(joiner);
        expect(listNumbers(isDevanagari ? toDevanagari(text) : text)).toEqual(expected);
      }),
      settings,
    );
  });

  test('a table gives its numbers, with or without a title and a header', () => {
    const delimiter = fc.constantFrom(',', ';', '\t');
    const heading = fc.subarray([['रबी पड़ताल 1434'], ['गाटा', 'फसल', 'रकबा']]);
    fc.assert(
      fc.property(numbers, delimiter, heading, (expected, joiner, headingRecords) => {
        const records = [...headingRecords, ...expected.map(no => [no, 'गेहूँ', '0.4120'])];
        expect(listNumbers(records.map(cells => cells.join(joiner)).join('\n'))).toEqual(expected);
      }),
      settings,
    );
  });

  test('any text gives rows or an error', () => {
    const unit = fc.constantFrom(...'12/0क ,;\t\n"=-.e+?', 'gata', '__proto__', 'योग');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 60 }), text => {
        const { rows, errors } = parseGataList(text);
        expect(rows.length + errors.length).toBeGreaterThan(0);
      }),
      { ...settings, numRuns: 1000 },
    );
  });
});
