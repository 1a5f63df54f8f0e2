import { parseShare } from '@/domain/ansh';
import { compareGataNumbers } from '@/domain/gata';

import { findDamage, isGataLike, parseUniqueCode } from './cells';
import { findHeaderRole } from './headers';
import { splitEntries } from './splitEntries';
import type { ColumnRole, GataSource, SourceColumn, SourceRecord } from './types';

const SAMPLE_RECORD_COUNT = 200;
const MAX_COLUMN_COUNT = 40;
const SHOWN_SAMPLE_COUNT = 3;
const MAX_SINGLE_ROW_WIDTH = 4;
const MIN_SERIAL_COUNT = 2;
const DECIMAL_NUMBER = /^\d*\.\d+$/;

/** The cells of the first records, by column. Cells beyond `MAX_COLUMN_COUNT` are left out. */
function sampleColumns(records: SourceRecord[]): string[][] {
  const sample = records.slice(0, SAMPLE_RECORD_COUNT);
  const width = Math.max(0, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length: Math.min(width, MAX_COLUMN_COUNT) }, (_, index) =>
    sample.map(({ cells }) => cells[index] ?? ''),
  );
}

function hasMajority(cells: string[], predicate: (cell: string) => boolean): boolean {
  return cells.filter(predicate).length > cells.length / 2;
}

function isValueCell(cell: string): boolean {
  return cell !== '' && !splitEntries(cell).some(isGataLike);
}

function isSerialColumn(column: string[]): boolean {
  return (
    column.length >= MIN_SERIAL_COUNT &&
    column.every((cell, index) => cell.replace(/[.)]$/, '') === String(index + 1))
  );
}

/** Shares such as `1/3` and whole areas such as `2` are valid gata numbers too. */
function isQuantityColumn(column: string[]): boolean {
  return column.every(cell => /^\d?$/.test(cell) || parseShare(cell) !== null);
}

function isAscending(cells: string[]): boolean {
  return cells.slice(1).every((cell, index) => compareGataNumbers(cells[index] ?? '', cell) < 0);
}

/** Tells a bare list from a table when no header names the gata column. Null if it cannot. */
export function detectGataSource(records: SourceRecord[], hasHeader: boolean): GataSource | null {
  const columns = sampleColumns(records);
  const filledColumns = columns.filter(column => column.some(Boolean));
  const [firstRecord] = records;
  if (filledColumns.length <= 1 || !firstRecord) return 'everyCell';
  if (records.length === 1 && !hasHeader) {
    const entries = firstRecord.cells.filter(Boolean);
    const hasArea = entries.some(cell => DECIMAL_NUMBER.test(cell));
    const isMostlyGatas = hasMajority(entries, cell => !isValueCell(cell));
    if (isMostlyGatas && (!hasArea || entries.length > MAX_SINGLE_ROW_WIDTH)) return 'everyCell';
  }

  const gataColumns = columns.filter(column => hasMajority(column, isGataLike));
  const isTable = hasHeader || columns.some(column => hasMajority(column, isValueCell));
  const hasSerialColumn = gataColumns.length > 1 && isSerialColumn(filledColumns[0] ?? []);
  const candidates = gataColumns.filter(column => !hasSerialColumn || column !== filledColumns[0]);
  if (isTable || hasSerialColumn) {
    const [gataColumn = filledColumns[0], ...otherCandidates] = candidates;
    const isOnlyCandidate = otherCandidates.every(isQuantityColumn);
    return gataColumn && isOnlyCandidate ? columns.indexOf(gataColumn) : null;
  }

  // Only numbers, several to a line: a wrapped list, unless they line up as a table would.
  const sample = records.slice(0, SAMPLE_RECORD_COUNT);
  const isRectangular = sample.every(({ cells }) => cells.length === firstRecord.cells.length);
  const entries = sample.flatMap(({ cells }) => cells.filter(Boolean));
  return !isRectangular || isAscending(entries) ? 'everyCell' : null;
}

function detectRole(name: string, column: string[], precedesGata: boolean): ColumnRole {
  const cells = column.filter(Boolean);
  const isCodeLike = (cell: string): boolean =>
    parseUniqueCode(cell) !== null || findDamage(cell) === 'scientificNumber';
  const namedRole = findHeaderRole(name);
  if (namedRole && namedRole !== 'no') return namedRole;
  if (hasMajority(cells, isCodeLike)) return 'code';
  if (precedesGata && isSerialColumn(column)) return 'ignored';
  if (name) return 'other';
  if (hasMajority(cells, cell => cell.includes('/') && parseShare(cell) !== null)) return 'share';
  return hasMajority(cells, cell => DECIMAL_NUMBER.test(cell)) ? 'area' : 'other';
}

/** Gives each column a role: the user's choice, or by its name, or else by its cells. */
export function describeColumns(
  header: string[],
  records: SourceRecord[],
  gataIndex: number,
  rolesByIndex: Record<number, ColumnRole>,
): SourceColumn[] {
  const columns = sampleColumns(records);
  const width = Math.min(header.length, MAX_COLUMN_COUNT) || columns.length;
  const usedRoles = new Set<ColumnRole>(Object.values(rolesByIndex));
  return Array.from({ length: width }, (_, index) => {
    const name = header[index] ?? '';
    const column = columns[index] ?? [];
    const detectedRole = detectRole(name, column, index < gataIndex);
    const isTaken = detectedRole !== 'ignored' && usedRoles.has(detectedRole);
    const role =
      index === gataIndex ? 'no' : (rolesByIndex[index] ?? (isTaken ? 'other' : detectedRole));
    usedRoles.add(role);
    return { name, role, samples: column.filter(Boolean).slice(0, SHOWN_SAMPLE_COUNT) };
  });
}
