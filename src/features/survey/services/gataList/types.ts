import type { GataRow } from '@contracts/survey/gatas';

import type { HeaderRole } from './headers';

/** `other` keeps the column under its own name. */
export type ColumnRole = HeaderRole | 'other';

/** A column of the text, and how it was read. */
export interface SourceColumn {
  /** Empty when the list has no header. */
  name: string;
  role: ColumnRole;
  /** Its first filled cells. */
  samples: string[];
}

export interface ParsedRow extends GataRow {
  rowNumber: number;
}

/** With one of these, nothing is read. */
export type ListErrorKind =
  'tooLarge' | 'tooManyRows' | 'notUtf8' | 'unclosedQuote' | 'ambiguousLayout' | 'noGatas';

export type GroupErrorKind =
  'duplicateRow' | 'needsUniqueCode' | 'codeConflict' | 'landKindConflict';

export type RowErrorKind =
  | GroupErrorKind
  | 'missingGata'
  | 'invalidGata'
  | 'spreadsheetDate'
  | 'scientificNumber'
  | 'formulaError'
  | 'lostHindi'
  | 'invalidCode'
  | 'invalidArea'
  | 'invalidShare'
  | 'extraCells'
  | 'incompleteGata';

export interface GataListError {
  kind: ListErrorKind | RowErrorKind;
  /** The line of the text or the row of the spreadsheet, from 1. Null for the whole list. */
  rowNumber: number | null;
  value: string;
}

/** Which cells hold gata numbers: those of one column, by index, or all of them. */
export type GataSource = number | 'everyCell';

/** One line that is not blank, without its trailing empty cells. */
export interface SourceRecord {
  rowNumber: number;
  cells: string[];
}

/** The user's corrections to what was detected. */
export interface ReadingOptions {
  gataSource?: GataSource;
  rolesByIndex?: Record<number, ColumnRole>;
}

export interface GataList {
  /** The keys of each row's `values`, in order. */
  columns: string[];
  /** The rows that can be used. A gata with a bad row is left out whole. */
  rows: ParsedRow[];
  errors: GataListError[];
  /** Titles, totals and repeated headers, so that the user sees everything that was not read. */
  skippedRecords: SourceRecord[];
  /** Null when it could not be told. */
  gataSource: GataSource | null;
  sourceColumns: SourceColumn[];
}
