import type { TFunction } from 'i18next';

import type { SurveyJob } from '@/database/schema/survey';
import type { PassKind } from '@contracts/api/entitlements';
import { COLUMNS } from '@contracts/survey/gatas';

export const KHATA_COLUMN = 'khata';

const NAMED_COLUMNS = [...Object.values(COLUMNS), KHATA_COLUMN] as const;
type NamedColumn = (typeof NAMED_COLUMNS)[number];

/** The columns of a list that was given as bare numbers. */
export const DEFAULT_COLUMNS: Record<PassKind, [NamedColumn, ...NamedColumn[]]> = {
  survey: [COLUMNS.crop, COLUMNS.area],
  reviewer: [COLUMNS.decision],
  ansh: [COLUMNS.holder, COLUMNS.share],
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

/** The columns that a job can set: its own, and the usual ones that it does not have yet. */
export function listEditableColumns({ passKind, columns }: SurveyJob): string[] {
  const landKindColumns = passKind === 'survey' ? [COLUMNS.landKind] : [];
  return [...new Set([...columns, ...DEFAULT_COLUMNS[passKind], ...landKindColumns])];
}

/** The column that is filled in on the phone for many gatas at once. */
export function getMainColumn({ passKind }: SurveyJob): string {
  return DEFAULT_COLUMNS[passKind][0];
}
