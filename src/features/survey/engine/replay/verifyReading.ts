import { isBlankValue, isSameIdentifier } from '@/domain/portals/shownValues';
import type { PageReading } from '@contracts/portalScripts/survey';
import type { ColumnValues } from '@contracts/survey/gatas';
import type { CheckedValue } from '@contracts/survey/run';

import { type GataValues, getCell, getSharedCell } from '../gataValues';
import { type Check, listTextsAt } from '../macro/checks';
import { hasEmployeeCode, isSameCell, listBest } from '../macro/steps';
import { GataFailedError, RunPausedError } from './stops';

type ValueCheck = Extract<Check, { recordedText: string }>;
type Comparison = CheckedValue & { isEqual: boolean };

export interface Expectations {
  gata: GataValues;
  employeeCodes: string[];
  /** The page itself must show the gata's code, because its number is not unique. */
  isCodeRequired: boolean;
  hasRowSteps: boolean;
}

function compare(check: ValueCheck, shown: string, expected: string): Comparison {
  return {
    label: check.location.label,
    expected,
    shown,
    isEqual: isSameCell(check.column, shown, expected),
  };
}

function requireEqual(comparisons: Comparison[]): CheckedValue[] {
  return comparisons.map(({ isEqual, ...value }) => {
    if (!isEqual) throw new GataFailedError({ kind: 'valueMismatch', ...value });
    return value;
  });
}

function requireRowCount(shownCount: number, expectedCount: number): void {
  if (shownCount !== expectedCount) {
    throw new GataFailedError({ kind: 'rowCountMismatch', expectedCount, shownCount });
  }
}

function verifyIdentity(
  check: Extract<Check, { kind: 'identity' }>,
  { shownTexts, codes }: PageReading,
  { gata, isCodeRequired }: Expectations,
): CheckedValue {
  const expected = getSharedCell(gata, check.column) ?? '';
  const texts = listTextsAt(shownTexts, check.location);
  const shown = texts.find(text => !isSameIdentifier(text, expected)) ?? texts[0] ?? '';
  if (!expected || !isSameIdentifier(shown, expected))
    throw new GataFailedError({ kind: 'wrongGata', shown });
  const { code } = gata;
  if (code && codes[0] && !codes.some(shownCode => isSameIdentifier(shownCode, code))) {
    throw new GataFailedError({ kind: 'wrongGata', shown: codes[0] });
  }
  if (isCodeRequired && codes.length === 0) throw new GataFailedError({ kind: 'gataAmbiguous' });
  return { label: check.location.label, expected, shown };
}

function verifyValue(
  check: ValueCheck,
  reading: PageReading,
  { gata, hasRowSteps }: Expectations,
): CheckedValue[] {
  const expected = check.column ? (getSharedCell(gata, check.column) ?? '') : check.recordedText;
  const texts = listTextsAt(reading.shownTexts, check.location);
  const isCounted = check.location.table !== '' || texts.length > check.recordedCount;
  if (isCounted && !hasRowSteps) requireRowCount(texts.length, check.recordedCount);
  // A portal may leave out the label of an empty value.
  const comparisons = (texts.length > 0 ? texts : ['']).map(text => compare(check, text, expected));
  return requireEqual(comparisons).slice(0, 1);
}

/** Pairs each shown row with a row of the list, in any order. Returns the list's unpaired rows. */
function pairRows(
  checks: ValueCheck[],
  shownRows: string[][],
  gata: GataValues,
): { values: CheckedValue[]; remainingRows: ColumnValues[] } {
  const remainingRows = [...gata.rows];
  const values = shownRows.flatMap(cells => {
    const candidates = remainingRows.map(row =>
      checks.map((check, index) =>
        compare(
          check,
          cells[index] ?? '',
          check.column ? getCell(gata, row, check.column) : check.recordedText,
        ),
      ),
    );
    const [closest = []] = listBest(candidates, row => row.filter(({ isEqual }) => isEqual).length);
    remainingRows.splice(candidates.indexOf(closest), 1);
    return requireEqual(closest);
  });
  return { values, remainingRows };
}

function listShownRows(checks: ValueCheck[], { shownTexts }: PageReading): string[][] {
  const columns = checks.map(check => listTextsAt(shownTexts, check.location));
  const rowCount = Math.max(0, ...columns.map(texts => texts.length));
  return Array.from({ length: rowCount }, (_, index) =>
    columns.map(texts => texts[index] ?? ''),
  ).filter(cells => !cells.every(isBlankValue));
}

export function listRowChecks(checks: Check[]): ValueCheck[] {
  return checks.filter((check): check is ValueCheck => check.kind === 'rowValue');
}

/**
 * The rows that are still to be entered, after an earlier attempt saved some. Throws if the portal
 * has a row that the list does not, since adding to it could never give the right result.
 */
export function listUnsavedRows(
  checks: ValueCheck[],
  reading: PageReading,
  gata: GataValues,
): ColumnValues[] {
  const shownRows = listShownRows(checks, reading);
  if (shownRows.length > gata.rows.length) requireRowCount(shownRows.length, gata.rows.length);
  return pairRows(checks, shownRows, gata).remainingRows;
}

/** Throws unless the page passes every check. Returns what it showed for each. */
export function verifyReading(
  checks: Check[],
  reading: PageReading,
  expectations: Expectations,
): CheckedValue[] {
  for (const check of checks.filter(({ kind }) => kind === 'employeeCode')) {
    const shown = listTextsAt(reading.shownTexts, check.location);
    if (!shown.some(text => hasEmployeeCode(text, expectations.employeeCodes))) {
      throw new RunPausedError('wrongEmployee', shown[0]);
    }
  }
  const identities = checks.flatMap(check =>
    check.kind === 'identity' ? verifyIdentity(check, reading, expectations) : [],
  );
  const rowChecks = listRowChecks(checks);
  const shownRows = listShownRows(rowChecks, reading);
  if (rowChecks.length > 0) requireRowCount(shownRows.length, expectations.gata.rows.length);
  return [
    ...identities,
    ...pairRows(rowChecks, shownRows, expectations.gata).values,
    ...checks.flatMap(check =>
      check.kind === 'value' ? verifyValue(check, reading, expectations) : [],
    ),
  ];
}
