import { parseShare } from '@/domain/ansh';
import type { ColumnValues } from '@contracts/survey/gatas';

import { createNumberedColumn, isNamedColumn } from '../columns';
import {
  findDamage,
  isSpreadsheetDate,
  parseArea,
  parseGataNumber,
  parseUniqueCode,
} from './cells';
import { splitEntries } from './splitEntries';
import type { GataListError, ParsedRow, RowErrorKind, SourceColumn, SourceRecord } from './types';

type CellResult = { value: string } | { errorKind: RowErrorKind };

export interface RowReading {
  rows: ParsedRow[];
  errors: GataListError[];
  /** The gatas that have, or may have, a bad row. A null code stands for any code. */
  incompleteGatas: Pick<ParsedRow, 'no' | 'code'>[];
}

const CELL_PARSERS = new Map<string, [(cell: string) => string | null, RowErrorKind]>([
  ['no', [parseGataNumber, 'invalidGata']],
  ['code', [parseUniqueCode, 'invalidCode']],
  ['area', [parseArea, 'invalidArea']],
  ['share', [cell => parseShare(cell) && cell.replace(/ /g, ''), 'invalidShare']],
]);

/** Validates one cleaned cell of `column`, and returns its canonical text. */
export function parseCell(column: string, cell: string): CellResult {
  if (cell === '') return column === 'no' ? { errorKind: 'missingGata' } : { value: '' };
  const damage = findDamage(cell);
  if (damage) return { errorKind: damage };
  const parser = CELL_PARSERS.get(column);
  if (!parser) return { value: cell };
  const [parse, errorKind] = parser;
  const value = parse(cell);
  if (value !== null) return { value };
  const canBecomeDate = column === 'no' || column === 'share';
  return { errorKind: canBecomeDate && isSpreadsheetDate(cell) ? 'spreadsheetDate' : errorKind };
}

/** The key of each column in a row's values; null for one that is left out. */
export function listColumnKeys(columns: SourceColumn[]): (string | null)[] {
  return columns.map(({ name, role, samples }, index) => {
    if (role === 'ignored' || (name === '' && samples.length === 0)) return null;
    if (role !== 'other') return role;
    const isUnique = columns.findIndex(column => column.name === name) === index;
    const isUsable = name !== '' && isUnique && !isNamedColumn(name) && !(name in Object.prototype);
    return isUsable ? name : createNumberedColumn(index + 1);
  });
}

/** Reads a bare list. Stops once it has more than `maxEntryCount` entries. */
export function readEntries(records: SourceRecord[], maxEntryCount: number): RowReading {
  const reading: RowReading = { rows: [], errors: [], incompleteGatas: [] };
  for (const { rowNumber, cells } of records) {
    for (const cell of cells) {
      for (const entry of splitEntries(cell)) {
        const result = parseCell('no', entry);
        if ('value' in result)
          reading.rows.push({ no: result.value, code: null, values: {}, rowNumber });
        else reading.errors.push({ kind: result.errorKind, rowNumber, value: entry });
        if (reading.rows.length + reading.errors.length > maxEntryCount) return reading;
      }
    }
  }
  return reading;
}

/** Reads a table. Each bad row gets one error, for its first bad cell. */
export function readTable(records: SourceRecord[], columns: SourceColumn[]): RowReading {
  const keys = listColumnKeys(columns);
  const reading: RowReading = { rows: [], errors: [], incompleteGatas: [] };
  let lastGata: Pick<ParsedRow, 'no' | 'code'> | undefined;

  for (const { rowNumber, cells } of records) {
    const parsedCells: ColumnValues = {};
    let error: GataListError | undefined;
    for (const [index, key] of keys.entries()) {
      if (key === null) continue;
      const cell = cells[index] ?? '';
      const result = parseCell(key, cell);
      if ('errorKind' in result) error ??= { kind: result.errorKind, rowNumber, value: cell };
      else if (result.value !== '') parsedCells[key] = result.value;
    }
    const extraCell = cells.find(
      (cell, index) => cell !== '' && !keys[index] && columns[index]?.role !== 'ignored',
    );
    if (extraCell) error ??= { kind: 'extraCells', rowNumber, value: extraCell };

    const { no, code = null, ...values } = parsedCells;
    // An empty gata cell may be a merged one, which continues the gata above.
    if (error?.kind !== 'missingGata') lastGata = no ? { no, code } : undefined;
    if (error) reading.errors.push(error);
    if (error && lastGata) reading.incompleteGatas.push(lastGata);
    if (!error && no) reading.rows.push({ no, code, values, rowNumber });
  }
  return reading;
}
