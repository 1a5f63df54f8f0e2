import { isGataLabel, isSameIdentifier, isSameValue } from '@/domain/portals/shownValues';
import type { PassKind } from '@contracts/api/entitlements';
import { COLUMNS } from '@contracts/survey/gatas';
import type { Macro, MacroStep, TextLocation } from '@contracts/survey/macro';

import { getSharedCell, listColumns } from '../gataValues';
import { type Check, listLocations, listTextsAt } from './checks';
import {
  findLockIndex,
  findOpeningIndex,
  isColumnLabel,
  isInGataRow,
  isPress,
  isRowStep,
  listBest,
  listUnboundColumns,
} from './steps';
import { type EnteredValue, ValueLocator } from './ValueLocator';

export interface CheckPlan {
  checks: Check[];
  /** The steps whose value the portal never showed after saving it. */
  unverifiedStepIds: number[];
  /** The columns that no step enters, and whose recorded value is checked all the same. */
  defaultColumns: string[];
}

function listIdentityChecks({ steps, recordedGata }: Macro, step: MacroStep): Check[] {
  const listTexts = steps[findOpeningIndex(steps)]?.shownTexts ?? [];
  // The list behind a dialog shows the gata too, and says nothing about the dialog.
  const isInList = (location: TextLocation): boolean =>
    location.table !== '' && !isInGataRow(step) && listTextsAt(listTexts, location).length > 0;
  const [checks = []] = [COLUMNS.no, COLUMNS.code]
    .map(column => {
      const locations = listLocations(step.shownTexts).filter(
        location =>
          !isInList(location) &&
          listTextsAt(step.shownTexts, location).every(
            text => text !== '' && isSameIdentifier(text, recordedGata[column] ?? ''),
          ),
      );
      return listBest(locations, ({ label }) => Number(isGataLabel(label))).map(
        (location): Check => ({ kind: 'identity', stepId: step.id, location, column }),
      );
    })
    .filter(columnChecks => columnChecks.length > 0);
  return checks;
}

/** The gata is identified before anything is saved on its pages, and again before the lock. */
function planIdentityChecks(macro: Macro, lockStep: MacroStep): Check[] {
  const { steps } = macro;
  const [firstStep] = listBest(
    steps
      .slice(findOpeningIndex(steps) + 1, steps.indexOf(lockStep))
      .filter(step => step.repeat !== 'betweenRows' && listIdentityChecks(macro, step).length > 0),
    // A question such as "Open gata 12?" comes before the gata's own page.
    step => Number(step.target.dialog === null),
  );
  return [firstStep ?? [], lockStep].flat().flatMap(step => listIdentityChecks(macro, step));
}

function planEmployeeChecks({ steps, employeeCodeMark: mark }: Macro, lockIndex: number): Check[] {
  if (!mark) return [];
  const location = { label: mark.label, table: mark.table };
  return steps
    .slice(0, lockIndex + 1)
    .filter(step => !isRowStep(step) && listTextsAt(step.shownTexts, location).includes(mark.text))
    .filter((step, index) => index === 0 || step === steps[lockIndex])
    .map(step => ({ kind: 'employeeCode', stepId: step.id, location }));
}

/** A list value that no step enters, because it is the portal's default, is checked where it is shown. */
function planDefaultChecks(macro: Macro, { id, shownTexts }: MacroStep, column: string): Check[] {
  const recordedText = getSharedCell(macro.recordedGata, column) ?? '';
  return listLocations(shownTexts).flatMap((location): Check[] => {
    const texts = listTextsAt(shownTexts, location);
    const isShown =
      isColumnLabel(location.label, column) && texts.every(text => isSameValue(text, recordedText));
    return isShown
      ? [
          {
            kind: 'value',
            stepId: id,
            location,
            column: null,
            recordedText,
            recordedCount: texts.length,
          },
        ]
      : [];
  });
}

/**
 * The first step whose value is stored with the gata. Earlier values only lead to it, unless the
 * form that names the gata is the only one.
 */
function findFirstSavedIndex(steps: MacroStep[], values: EnteredValue[]): number {
  const openingIndex = findOpeningIndex(steps);
  if (values.some(({ stepIndex }) => stepIndex >= openingIndex)) return openingIndex;
  return steps.slice(0, openingIndex).map(isPress).lastIndexOf(true) + 1;
}

/** Derives, from what the recorded pages showed, where a replay reads each value back. */
export function planChecks(macro: Macro, passKind: PassKind): CheckPlan {
  const lockIndex = findLockIndex(macro);
  const lockStep = macro.steps[lockIndex];
  if (!lockStep) return { checks: [], unverifiedStepIds: [], defaultColumns: [] };
  const locator = new ValueLocator(macro, lockIndex);
  const values = locator.values;
  const firstSavedIndex = findFirstSavedIndex(macro.steps, values);

  // One page must show all of a row's values, or a crop could be paired with another's area.
  const rowValues = values.filter(({ step }) => step.repeat === 'eachRow');
  const lastRowValue = rowValues[rowValues.length - 1];
  const rowSteps = listBest(
    lastRowValue ? locator.listLaterSteps(lastRowValue) : [],
    step => rowValues.filter(value => locator.listChecks(value, step, true).length > 0).length,
  ).slice(0, 1);

  const defaultColumns = listUnboundColumns(macro, listColumns(macro.recordedGata)).filter(
    column => planDefaultChecks(macro, lockStep, column).length > 0,
  );
  const checks = [
    ...planIdentityChecks(macro, lockStep),
    ...planEmployeeChecks(macro, lockIndex),
    ...defaultColumns.flatMap(column => planDefaultChecks(macro, lockStep, column)),
  ];
  const unverifiedStepIds = new Set<number>();
  for (const value of values) {
    if (value.stepIndex < firstSavedIndex) {
      checks.push(...locator.listChecks(value, lockStep, false));
      continue;
    }
    // A reviewer's choices are sent by the lock itself, so they are checked in their controls.
    if (passKind === 'reviewer') continue;
    const steps = rowValues.includes(value) ? rowSteps : locator.listLaterSteps(value);
    const valueChecks = steps
      .map(step => locator.listChecks(value, step, true))
      .find(found => found.length > 0);
    const isDeclaration =
      value.step.action === 'toggle' &&
      value.column === null &&
      locator.findPressIndex(value) === lockIndex;
    if (valueChecks) checks.push(...valueChecks);
    else if (!isDeclaration) unverifiedStepIds.add(value.step.id);
  }
  return { checks, unverifiedStepIds: [...unverifiedStepIds], defaultColumns };
}
