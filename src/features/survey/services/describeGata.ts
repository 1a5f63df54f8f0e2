import type { TFunction } from 'i18next';

import type { SurveyGata } from '@/database/schema/survey';
import { formatNumber } from '@/domain/numbers';
import type { PassKind } from '@contracts/api/entitlements';
import {
  COLUMNS,
  type ColumnValues,
  type GataFailure,
  type GataState,
} from '@contracts/survey/gatas';

import { formatColumn, isNamedColumn, KHATA_COLUMN } from './columns';
import type { EditCounts } from './listEdits';

type Translate = TFunction<'survey'>;

/** The count that selects a plural, and its text with Indian grouping. */
export function createCountOptions(count: number): { count: number; number: string } {
  return { count, number: formatNumber(count, 0) };
}

function formatCell(t: Translate, column: string, value: string): string {
  if (column === COLUMNS.area) return t('gata.hectares', { value });
  const isSelfExplanatory =
    column.startsWith('#') || (isNamedColumn(column) && column !== KHATA_COLUMN);
  return isSelfExplanatory ? value : `${formatColumn(t, column)}: ${value}`;
}

/** "गेहूँ · 0.4120 हे.", in the order of `columns`. */
export function formatValues(t: Translate, columns: string[], values: ColumnValues): string {
  return columns
    .flatMap(column => (values[column] ? formatCell(t, column, values[column]) : []))
    .join(' · ');
}

/** One line for each crop or holder. */
export function formatRows(t: Translate, columns: string[], rows: ColumnValues[]): string {
  return rows
    .map(row => formatValues(t, columns, row))
    .filter(Boolean)
    .join('\n');
}

export function formatStateName(t: Translate, state: GataState, passKind: PassKind): string {
  return t(state === 'locked' && passKind === 'reviewer' ? 'states.reviewed' : `states.${state}`);
}

/** "86 locked". */
export function formatStateCount(
  t: Translate,
  state: GataState,
  count: number,
  passKind: PassKind,
): string {
  return `${formatNumber(count, 0)} ${formatStateName(t, state, passKind).toLowerCase()}`;
}

export function formatState(t: Translate, gata: SurveyGata, passKind: PassKind): string {
  return gata.isLockPending ? t('states.uncertain') : formatStateName(t, gata.state, passKind);
}

export function formatFailure(t: Translate, failure: GataFailure): string {
  const column = 'column' in failure ? formatColumn(t, failure.column) : '';
  // Each text uses only the fields of its own kind of failure.
  const placeholders: Record<string, string | number> = { ...failure, column };
  return t(`failures.${failure.kind}` as 'failures.skipped', { replace: placeholders });
}

export function formatAddition(t: Translate, { changedCount, unchangedCount }: EditCounts): string {
  const addition = t('import.added', createCountOptions(changedCount));
  return unchangedCount > 0
    ? `${addition} ${t('import.alreadyListed', createCountOptions(unchangedCount))}`
    : addition;
}
