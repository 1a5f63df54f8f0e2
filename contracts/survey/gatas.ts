/** Column names that the engine gives a meaning to. Any other column is named by its header. */
export const COLUMNS = {
  no: 'no',
  code: 'code',
  landKind: 'landKind',
  crop: 'crop',
  area: 'area',
  holder: 'holder',
  share: 'share',
  decision: 'decision',
} as const;

export function isIdentityColumn(column: string | null | undefined): boolean {
  return column === COLUMNS.no || column === COLUMNS.code;
}

/** Cell texts by column name. An absent column equals an empty cell. */
export type ColumnValues = Record<string, string>;

/** One line of a list. Lines with the same `no` and `code` are the rows of one gata. */
export interface GataRow {
  no: string;
  /** The 16-digit unique code. */
  code: string | null;
  /** Every column except `no` and `code`. */
  values: ColumnValues;
}

export const GATA_STATES = ['queued', 'filled', 'locked', 'failed'] as const;
export type GataState = (typeof GATA_STATES)[number];

export type GataFailure =
  /** The portal refused, in the words of `message`. */
  | { kind: 'rejected'; message: string }
  /** The portal's table has no row, or several rows, for the gata. */
  | { kind: 'gataMissing' | 'gataAmbiguous' }
  /** The gata's row lacks the recorded control, as when it is locked. `message` is the row's text. */
  | { kind: 'gataUnavailable'; message: string }
  /** The page belongs to another gata. */
  | { kind: 'wrongGata'; shown: string }
  /** The portal has no such option or row under `label`. */
  | { kind: 'optionMissing'; label: string; expected: string }
  | { kind: 'valueMismatch'; label: string; expected: string; shown: string }
  | { kind: 'rowCountMismatch'; expectedCount: number; shownCount: number }
  /** The macro needs `column`, and the gata has no usable value, or differing values, in it. */
  | { kind: 'valueInvalid'; column: string }
  /** The gata has a value in `column` that no step enters. */
  | { kind: 'columnUnrecorded'; column: string }
  /** The gata has several rows, and no step repeats for each row. */
  | { kind: 'rowsUnrecorded' }
  | { kind: 'shareSumInvalid' }
  | { kind: 'skipped' };

/** A row of the table that a portal displays. */
export interface PortalTableRow {
  no: string;
  code: string | null;
  area: string | null;
}
