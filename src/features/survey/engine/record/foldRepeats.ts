import { maskNumbers } from '@/domain/portals/shownValues';
import type { MacroStep } from '@contracts/survey/macro';

import {
  findOpeningIndex,
  getBoundColumn,
  isApproval,
  isInGataRow,
  isPress,
  isSameCell,
} from '../macro/steps';
import { mergeMessages } from './appendEvent';

/** Equal for the steps that do the same thing for different rows. */
function getSignature(step: MacroStep): string {
  const isTile = step.action === 'choose' && step.target.role === 'button';
  const name = isTile ? getBoundColumn(step) : maskNumbers(step.target.name);
  return JSON.stringify([step.action, step.target.role, name, step.row?.label]);
}

function findMatchingStep(steps: MacroStep[], step: MacroStep): MacroStep | undefined {
  return steps.find(other => getSignature(other) === getSignature(step));
}

/** Adds to `body` what only another row's steps have: an optional field, a binding, a message. */
function mergeRow(body: MacroStep[], rowSteps: MacroStep[], laterRowIndex: number): MacroStep[] {
  const merged = [...body];
  let position = -1;
  for (const step of rowSteps) {
    const matchIndex = merged.findIndex(
      (other, index) => index > position && getSignature(other) === getSignature(step),
    );
    const match =
      merged[matchIndex] ?? (isPress(step) ? undefined : findMatchingStep(merged, step));
    if (!match) {
      // The body's indexes are those of the first row.
      const index = Math.max(0, step.target.index - laterRowIndex - 1);
      merged.splice(++position, 0, { ...step, target: { ...step.target, index } });
      continue;
    }
    position = Math.max(position, matchIndex);
    merged[merged.indexOf(match)] = {
      ...match,
      binding: match.binding ?? step.binding,
      isIndexedByRow: match.isIndexedByRow || step.target.index > match.target.index,
      messages: mergeMessages([...match.messages, ...step.messages]),
    };
  }
  return merged;
}

/** The length of the last row, which runs on into the rest of the macro. */
function measureLastRow(firstRow: MacroStep[], remainder: MacroStep[]): number {
  const presses = firstRow.filter(isPress);
  let length = 0;
  for (const [index, step] of remainder.entries()) {
    if (isPress(step) && !findMatchingStep(presses.splice(0, 1), step)) break;
    if (findMatchingStep(firstRow, step)) length = index + 1;
  }
  return length;
}

/** Turns the steps that were repeated for several rows into one block. */
function foldRows(steps: MacroStep[], rowCount: number): MacroStep[] {
  const openingIndex = findOpeningIndex(steps);
  const listStarts = (step: MacroStep): number[] =>
    steps.flatMap((other, index) =>
      index > openingIndex && getSignature(other) === getSignature(step) ? index : [],
    );
  const starts = steps
    .filter(step => step.value !== null || (step.row && !isInGataRow(step)))
    .map(listStarts)
    .find(indexes => indexes.length === rowCount);
  if (!starts) return steps;

  const [firstRow = [], ...laterRows] = starts.map((start, index) =>
    steps.slice(start, starts[index + 1]),
  );
  const remainder = laterRows.pop() ?? [];
  const lastRow = remainder.slice(0, measureLastRow(firstRow, remainder));
  const merged = [...laterRows, lastRow].reduce(mergeRow, firstRow);
  const bodyLength =
    merged
      .map(step => !isPress(step) || findMatchingStep(lastRow, step) !== undefined)
      .lastIndexOf(true) + 1;
  const prefix = steps.slice(0, starts[0]);
  const body = merged.slice(0, bodyLength);
  const between = merged.slice(bodyLength);

  // A field that only one recorded row needed is repeated like the others.
  const hasFieldsPerRow = body.some(step => step.isIndexedByRow);

  // An "Add crop" that also preceded the first row begins every row.
  while (
    prefix.length > openingIndex + 1 &&
    between.slice(-1).some(step => findMatchingStep(prefix.slice(-1), step))
  ) {
    between.pop();
    body.unshift(...prefix.splice(-1));
  }
  return [
    ...prefix,
    ...body.map((step): MacroStep => ({
      ...step,
      repeat: 'eachRow',
      isIndexedByRow: step.isIndexedByRow || (hasFieldsPerRow && !isPress(step)),
    })),
    ...between.map((step): MacroStep => ({ ...step, repeat: 'betweenRows' })),
    ...remainder.slice(lastRow.length),
  ];
}

/** With one row recorded, the row's steps are those whose values the portal then lists in a table. */
function markSingleRow(steps: MacroStep[]): MacroStep[] {
  const openingIndex = findOpeningIndex(steps);
  const isListed = steps.map(
    (step, index) =>
      index > openingIndex &&
      step.value !== null &&
      steps
        .slice(index + 1)
        .flatMap(laterStep => laterStep.shownTexts)
        .some(
          ({ table, text }) =>
            table !== '' && isSameCell(getBoundColumn(step), text, step.value ?? ''),
        ),
  );
  const firstIndex = isListed.indexOf(true);
  const lastIndex = isListed.lastIndexOf(true);
  if (firstIndex < 0) return steps;
  // Rows that the portal already lists share one Save; a new row has its own Add.
  const nextStep = steps[lastIndex + 1];
  const hasOwnPress =
    nextStep && isPress(nextStep) && Boolean(nextStep.row) === Boolean(steps[lastIndex]?.row);
  const endIndex = hasOwnPress ? lastIndex + 1 : lastIndex;
  return steps.map((step, index) =>
    index >= firstIndex && index <= endIndex ? { ...step, repeat: 'eachRow' } : step,
  );
}

export function foldRowSteps(steps: MacroStep[], rowCount: number): MacroStep[] {
  return rowCount > 1 ? foldRows(steps, rowCount) : markSingleRow(steps);
}

/** Review mode: what was done to each photo becomes one step for however many a record has. */
export function foldPhotoSteps(steps: MacroStep[], lockStepId: number | null): MacroStep[] {
  const openingIndex = findOpeningIndex(steps);
  const lockIndex = steps.findIndex(step => step.id === lockStepId);
  return steps.flatMap((step, index) => {
    if (index <= openingIndex || index >= lockIndex) return step;
    if (findMatchingStep(steps.slice(index - 1, index), step)) return [];
    const isRepeated = findMatchingStep(steps.slice(index + 1, index + 2), step) !== undefined;
    return isRepeated || isApproval(step) ? { ...step, repeat: 'eachMatch' } : step;
  });
}
