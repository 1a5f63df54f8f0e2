import type { TFunction } from 'i18next';

import type { PassKind } from '@contracts/api/entitlements';
import { COLUMNS } from '@contracts/survey/gatas';

export const KHATA_COLUMN = 'khata';

const NAMED_COLUMNS = [...Object.values(COLUMNS), KHATA_COLUMN] as const;
export type NamedColumn = (typeof NAMED_COLUMNS)[number];

/** The columns that a list of each kind usually has. */
export const USUAL_COLUMNS: Record<PassKind, NamedColumn[]> = {
  survey: [COLUMNS.crop, COLUMNS.area, COLUMNS.landKind],
  reviewer: [COLUMNS.decision],
  ansh: [COLUMNS.holder, COLUMNS.share, KHATA_COLUMN],
};

/** True for a column that has a label in each language. */
export function isNamedColumn(column: string): column is NamedColumn {
  return NAMED_COLUMNS.some(name => name === column);
}

/** The key of a column that has no name. */
export function createNumberedColumn(columnNumber: number): string {
  return `#${columnNumber}`;
}

export function formatColumn(t: TFunction<'survey'>, column: string): string {
  if (isNamedColumn(column)) return t(`columns.${column}`);
  const number = /^#(\d+)$/.exec(column)?.[1];
  return number ? t('columns.numbered', { number }) : column;
}
