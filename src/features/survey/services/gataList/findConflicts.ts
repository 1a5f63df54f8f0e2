import { foldSearchText } from '@/domain/searchText';
import { COLUMNS, type GataRow } from '@contracts/survey/gatas';

import { KHATA_COLUMN } from '../columns';
import type { GroupErrorKind } from './types';

export function groupRows<Row>(rows: Row[], getKey: (row: Row) => string | null): Row[][] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const key = getKey(row);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return [...groups.values()];
}

function serializeValues({ values }: GataRow, omittedColumn?: string): string {
  const cells = Object.entries(values).filter(([column]) => column !== omittedColumn);
  return foldSearchText(JSON.stringify(cells.sort()));
}

function hasDifferentCells(rows: GataRow[], column: string): boolean {
  const cells = rows.map(row => foldSearchText(row.values[column] ?? '').replace(/^0+/, ''));
  return new Set(cells.filter(Boolean)).size > 1;
}

/** Rows with one number and no code are one gata's crops, unless they look like several gatas. */
function needsUniqueCode(rows: GataRow[]): boolean {
  if (rows.every(row => row.code)) return false;
  if (rows.some(row => row.code) || hasDifferentCells(rows, KHATA_COLUMN)) return true;
  return new Set(rows.map(row => serializeValues(row, COLUMNS.area))).size < rows.length;
}

/** The rows that contradict other rows. Of identical rows, the first is not a conflict. */
export function findConflicts<Row extends GataRow>(rows: Row[]): Map<Row, GroupErrorKind> {
  const conflicts = new Map<Row, GroupErrorKind>();
  const markRows = (group: Row[], kind: GroupErrorKind): void =>
    group.filter(row => !conflicts.has(row)).forEach(row => conflicts.set(row, kind));

  for (const sameNumberRows of groupRows(rows, row => row.no)) {
    if (sameNumberRows.length === 1) continue;
    const copies = groupRows(sameNumberRows, row => `${row.code}${serializeValues(row)}`);
    copies.forEach(group => markRows(group.slice(1), 'duplicateRow'));
    const distinctRows = copies.flatMap(group => group.slice(0, 1));
    if (needsUniqueCode(distinctRows)) markRows(distinctRows, 'needsUniqueCode');
    for (const gataRows of groupRows(distinctRows, row => row.code ?? '')) {
      if (hasDifferentCells(gataRows, COLUMNS.landKind)) markRows(gataRows, 'landKindConflict');
    }
  }
  for (const group of groupRows(rows, row => row.code)) {
    if (group.some(row => row.no !== group[0]?.no)) markRows(group, 'codeConflict');
  }
  return conflicts;
}
