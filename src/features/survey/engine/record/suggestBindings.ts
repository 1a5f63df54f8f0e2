import { maskNumbers, parseSwitchValue } from '@/domain/portals/shownValues';
import { COLUMNS, isIdentityColumn } from '@contracts/survey/gatas';
import type { MacroStep } from '@contracts/survey/macro';

import { type GataValues, getCell, listColumns } from '../gataValues';
import {
  findSelectionIndex,
  getBoundColumn,
  isColumnLabel,
  isSameCell,
  listBest,
} from '../macro/steps';

/** Returns null unless one column fits best, since a wrong suggestion is worse than none. */
function findColumn(
  text: string,
  label: string,
  gata: GataValues,
  earlierSteps: MacroStep[],
): string | null {
  const isGataSelected = findSelectionIndex(earlierSteps) >= 0;
  // Any ticked box equals any yes, so a column of them goes to one field only.
  const takenColumns = earlierSteps
    .filter(
      step => step.action === 'toggle' && maskNumbers(step.target.name) !== maskNumbers(label),
    )
    .map(getBoundColumn);
  const columns = [COLUMNS.no, COLUMNS.code, ...listColumns(gata)].filter(
    column =>
      !takenColumns.includes(column) &&
      gata.rows.some(row => text !== '' && isSameCell(column, text, getCell(gata, row, column))),
  );
  const [column = null, otherColumn] = listBest(
    columns,
    candidate =>
      Number(isColumnLabel(label, candidate)) +
      Number(isIdentityColumn(candidate) !== isGataSelected) / 2,
  );
  return otherColumn ? null : column;
}

/** A tile or link whose text is one of the gata's values is a choice of that value. */
function convertToChoice(
  step: MacroStep,
  column: string | null,
  landKindColumn: string,
): MacroStep {
  const { name, dialog } = step.target;
  const isAnswer = dialog !== null && parseSwitchValue(name) !== null;
  // Each kind of land has its own macro, and a row is already found by its key.
  if (!column || column === landKindColumn || isAnswer || step.row?.column === column) return step;
  return { ...step, action: 'choose', value: name, binding: { kind: 'column', column } };
}

/** Binds each value that equals one of the gata's. The others are left for the user to settle. */
export function suggestBindings(
  steps: MacroStep[],
  gata: GataValues,
  landKindColumn: string,
): MacroStep[] {
  const boundSteps: MacroStep[] = [];
  for (const step of steps) {
    const { name } = step.target;

    if (step.action === 'click') {
      boundSteps.push(
        convertToChoice(step, findColumn(name, '', gata, boundSteps), landKindColumn),
      );
    } else {
      const column = step.value === null ? null : findColumn(step.value, name, gata, boundSteps);
      boundSteps.push({ ...step, binding: column ? { kind: 'column', column } : null });
    }
  }
  return boundSteps;
}
