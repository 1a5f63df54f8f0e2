import { isGataLabel, isSameIdentifier, parseSwitchValue } from '@/domain/portals/shownValues';
import type { PassKind } from '@contracts/api/entitlements';
import { COLUMNS, isIdentityColumn } from '@contracts/survey/gatas';
import { isSameLocation } from '@contracts/survey/locations';
import type { Macro, MacroStep, ShownText, TextLocation } from '@contracts/survey/macro';

import {
  findLockIndex,
  findOpeningIndex,
  getBoundColumn,
  getLabelSimilarity,
  isInGataRow,
  isPress,
  isRowStep,
  isSameCell,
  listBest,
} from './steps';

/** A value that a step enters, or by which it finds a holder's row. */
interface EnteredValue {
  step: MacroStep;
  stepIndex: number;
  label: string;
  text: string;
  /** Null for a constant. */
  column: string | null;
  isRowKey: boolean;
}

/** What the page must show at `location` before step `stepId` is taken. */
export type Check = { stepId: number; location: TextLocation } & (
  { kind: 'identity'; column: string } | { kind: 'employeeCode' } | ValueExpectation
);

interface ValueExpectation {
  /** A `rowValue` is shown once for each of the gata's rows. */
  kind: 'value' | 'rowValue';
  column: string | null;
  recordedText: string;
  recordedCount: number;
}

export interface CheckPlan {
  checks: Check[];
  /** The steps whose value the portal never showed after saving it. */
  unverifiedStepIds: number[];
}

export function listTextsAt(shownTexts: ShownText[], location: TextLocation): string[] {
  return shownTexts.filter(shown => isSameLocation(shown, location)).map(({ text }) => text);
}

function listLocations(shownTexts: ShownText[]): TextLocation[] {
  return shownTexts
    .filter((shown, index) => shownTexts.findIndex(other => isSameLocation(other, shown)) === index)
    .map(({ label, table }) => ({ label, table }));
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
          listTextsAt(step.shownTexts, location).every(text =>
            isSameIdentifier(text, recordedGata[column] ?? '\0'),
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
      .filter(step => listIdentityChecks(macro, step).length > 0),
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
    .filter(step => listTextsAt(step.shownTexts, location).includes(mark.text))
    .filter((step, index) => index === 0 || step === steps[lockIndex])
    .map(step => ({ kind: 'employeeCode', stepId: step.id, location }));
}

function listEnteredValues(steps: MacroStep[]): EnteredValue[] {
  return steps.flatMap((step, stepIndex) => {
    const values: EnteredValue[] = [];
    const column = getBoundColumn(step);
    if (step.value !== null && !isIdentityColumn(column)) {
      const label = step.target.role === 'button' ? '' : step.target.name;
      values.push({ step, stepIndex, label, text: step.value, column, isRowKey: false });
    }
    if (step.row && step.repeat === 'eachRow' && !isInGataRow(step)) {
      values.push({ step, stepIndex, ...step.row, isRowKey: true });
    }
    return values;
  });
}

class ValueLocator {
  private readonly values: EnteredValue[];

  constructor(
    private readonly macro: Macro,
    private readonly lockIndex: number,
  ) {
    this.values = listEnteredValues(macro.steps.slice(0, lockIndex));
  }

  listValues(): EnteredValue[] {
    return this.values;
  }

  /** The index of the press that sends the value to the portal. */
  findSaveIndex({ stepIndex }: EnteredValue): number {
    return this.macro.steps.findIndex((step, index) => index >= stepIndex && isPress(step));
  }

  /** The steps before which the value may be on display as saved, latest first. */
  listLaterSteps(value: EnteredValue): MacroStep[] {
    return this.macro.steps
      .slice(this.findSaveIndex(value) + 1, this.lockIndex + 1)
      .filter(step => isPress(step) && !isRowStep(step))
      .reverse();
  }

  /** `isSaved` excludes places that showed the text before it was saved, such as a gata's total area. */
  listChecks(value: EnteredValue, step: MacroStep, isSaved: boolean): Check[] {
    const isValue = (text: string): boolean => isSameCell(value.column, text, value.text);
    const isPerRow = value.step.repeat === 'eachRow';
    const earlierTexts = this.macro.steps
      .slice(0, isSaved && !value.isRowKey ? this.findSaveIndex(value) + 1 : 0)
      .flatMap(earlierStep => earlierStep.shownTexts);
    const locations = listLocations(step.shownTexts).filter(location => {
      const texts = listTextsAt(step.shownTexts, location);
      const isShown = isPerRow
        ? texts.length === this.macro.recordedGata.rows.length && texts.some(isValue)
        : texts.every(isValue);
      return (
        isShown &&
        !listTextsAt(earlierTexts, location).some(isValue) &&
        this.isOwnLocation(value, location, texts)
      );
    });
    return listBest(locations, ({ label }) => getLabelSimilarity(value.label, label)).map(
      location => ({
        kind: isPerRow ? 'rowValue' : 'value',
        stepId: step.id,
        location,
        column: value.column,
        recordedText: value.text,
        recordedCount: listTextsAt(step.shownTexts, location).length,
      }),
    );
  }

  /** An equal text can belong to another field, and any yes equals any other. */
  private isOwnLocation(value: EnteredValue, { label }: TextLocation, texts: string[]): boolean {
    const isCommonText = parseSwitchValue(value.text) !== null || value.text === '';
    if (isCommonText && getLabelSimilarity(value.label, [label, ...texts].join(' ')) === 0)
      return false;
    return !this.values.some(
      other =>
        isSameCell(other.column, value.text, other.text) &&
        getLabelSimilarity(other.label, label) > getLabelSimilarity(value.label, label),
    );
  }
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
  if (!lockStep) return { checks: [], unverifiedStepIds: [] };
  const locator = new ValueLocator(macro, lockIndex);
  const values = locator.listValues();
  const firstSavedIndex = findFirstSavedIndex(macro.steps, values);

  // One page must show all of a row's values, or a crop could be paired with another's area.
  const rowValues = values.filter(({ step }) => step.repeat === 'eachRow');
  const lastRowValue = rowValues[rowValues.length - 1];
  const rowSteps = listBest(
    lastRowValue ? locator.listLaterSteps(lastRowValue) : [],
    step => rowValues.filter(value => locator.listChecks(value, step, true).length > 0).length,
  ).slice(0, 1);

  const checks = [...planIdentityChecks(macro, lockStep), ...planEmployeeChecks(macro, lockIndex)];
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
      locator.findSaveIndex(value) === lockIndex;
    if (valueChecks) checks.push(...valueChecks);
    else if (!isDeclaration) unverifiedStepIds.add(value.step.id);
  }
  return { checks, unverifiedStepIds: [...unverifiedStepIds] };
}
