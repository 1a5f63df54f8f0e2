import { formatShare, normalizeShares, parseShare, sumShares } from '@/domain/ansh';
import { COLUMNS, type ColumnValues } from '@contracts/survey/gatas';

/** The sum of a gata's shares, if it is not 1. A missing share counts as 0. */
export function findWrongShareSum(rows: ColumnValues[]): string | null {
  const shares = rows.flatMap(row => parseShare(row[COLUMNS.share] ?? '') ?? []);
  return normalizeShares(shares) ? null : formatShare(sumShares(shares));
}
