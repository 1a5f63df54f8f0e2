import type { SurveyJob } from '@/database/schema/survey';
import { normalizeShares, parseShare } from '@/domain/ansh/shares';
import { isSameValue, parseSwitchValue } from '@/domain/portals/shownValues';
import { COLUMNS, type GataFailure, isIdentityColumn } from '@contracts/survey/gatas';
import type { Macro, MacroStep } from '@contracts/survey/macro';

import { type GataValues, getCell, getSharedCell, listColumns } from '../gataValues';
import { findLockIndex, getBoundColumn, isPress, listUnboundColumns } from '../macro/steps';

function hasValidShares({ rows }: GataValues): boolean {
  const shares = rows.flatMap(row => parseShare(row[COLUMNS.share] ?? '') ?? []);
  return shares.length === rows.length && normalizeShares(shares) !== null;
}

/** The column, if any, from which the step cannot get what it needs. */
function findInvalidColumn(step: MacroStep, job: SurveyJob, gata: GataValues): string | undefined {
  const listCells = (column: string): (string | null)[] =>
    step.repeat === 'eachRow'
      ? gata.rows.map(row => getCell(gata, row, column))
      : [getSharedCell(gata, column)];
  if (step.row && !listCells(step.row.column).every(Boolean)) return step.row.column;

  const column = getBoundColumn(step);
  if (!column || (job.passKind === 'reviewer' && column === COLUMNS.decision)) return undefined;
  // An empty cell leaves a field empty, but a list without the column was made for other steps.
  const mayBeEmpty = !isPress(step) && !isIdentityColumn(column) && job.columns.includes(column);
  const isUsable = (text: string | null): boolean =>
    step.action === 'toggle'
      ? parseSwitchValue(text ?? '') !== null
      : Boolean(text) || (text === '' && mayBeEmpty);
  return listCells(column).every(isUsable) ? undefined : column;
}

/** A column that no step enters passes only with its recorded value, which the portal must then show. */
function findUnrecordedColumn(
  macro: Macro,
  job: SurveyJob,
  gata: GataValues,
  defaultColumns: string[],
): string | undefined {
  return listUnboundColumns(macro, listColumns(gata))
    .filter(column => column !== job.landKindColumn && column !== COLUMNS.decision)
    .find(column => {
      if (!job.isFillOnly && !defaultColumns.includes(column)) return true;
      const recordedText = getSharedCell(macro.recordedGata, column);
      const text = getSharedCell(gata, column);
      return recordedText === null || text === null || !isSameValue(text, recordedText);
    });
}

/** Why the macro cannot enter this gata's values faithfully. The portal is not needed to tell. */
export function findListFailure(
  macro: Macro,
  job: SurveyJob,
  gata: GataValues,
  defaultColumns: string[],
): GataFailure | undefined {
  const steps = macro.steps.slice(0, findLockIndex(macro) + 1);
  if (job.passKind === 'ansh' && !hasValidShares(gata)) return { kind: 'shareSumInvalid' };
  if (gata.rows.length > 1 && !steps.some(step => step.repeat === 'eachRow')) {
    return { kind: 'rowsUnrecorded' };
  }
  if (getSharedCell(gata, job.landKindColumn) === null) {
    return { kind: 'valueInvalid', column: job.landKindColumn };
  }
  const invalidColumn = steps.map(step => findInvalidColumn(step, job, gata)).find(Boolean);
  if (invalidColumn) return { kind: 'valueInvalid', column: invalidColumn };
  // A review enters nothing from the list but the decision.
  const unrecordedColumn =
    job.passKind !== 'reviewer' && findUnrecordedColumn(macro, job, gata, defaultColumns);
  return unrecordedColumn ? { kind: 'columnUnrecorded', column: unrecordedColumn } : undefined;
}
