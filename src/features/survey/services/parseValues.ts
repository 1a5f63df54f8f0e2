import type { ColumnValues } from '@contracts/survey/gatas';

import { cleanCell } from './gataList/cells';
import { parseCell } from './gataList/readRows';
import type { RowErrorKind } from './gataList/types';

/** Checks typed text by the rules of a pasted cell. */
export function findTypingError(column: string, text: string): RowErrorKind | null {
  const result = parseCell(column, cleanCell(text));
  return 'errorKind' in result ? result.errorKind : null;
}

/** The canonical values without empty cells, or null if a text is invalid. */
export function parseValues(texts: ColumnValues): ColumnValues | null {
  const values: ColumnValues = {};
  for (const [column, text] of Object.entries(texts)) {
    const result = parseCell(column, cleanCell(text));
    if ('errorKind' in result) return null;
    if (result.value !== '') values[column] = result.value;
  }
  return values;
}
