import { isSerialLabel, parseSwitchValue } from '@/domain/portals/shownValues';
import { isIdentityColumn } from '@contracts/survey/gatas';
import type { Macro, MacroStep, TextLocation } from '@contracts/survey/macro';

import { type Check, listLocations, listTextsAt } from './checks';
import {
  getBoundColumn,
  getLabelSimilarity,
  isInGataRow,
  isPress,
  isRowStep,
  isSameCell,
  listBest,
} from './steps';

/** A value that a step enters, or by which it finds a holder's row. */
export interface EnteredValue {
  step: MacroStep;
  stepIndex: number;
  label: string;
  text: string;
  /** Null for a constant. */
  column: string | null;
  isRowKey: boolean;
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

/** Finds where the recorded pages showed each entered value. */
export class ValueLocator {
  readonly values: EnteredValue[];

  constructor(
    private readonly macro: Macro,
    private readonly lockIndex: number,
  ) {
    this.values = listEnteredValues(macro.steps.slice(0, lockIndex));
  }

  /** The index of the first press after the value was entered. */
  findPressIndex({ stepIndex }: EnteredValue): number {
    return this.macro.steps.findIndex((step, index) => index >= stepIndex && isPress(step));
  }

  /**
   * The steps before which the value may be on display as saved, latest first. If only the lock
   * sends it to the portal, the page before the lock is all that there is to check.
   */
  listLaterSteps(value: EnteredValue): MacroStep[] {
    const pressIndex = this.findPressIndex(value);
    const laterSteps = this.macro.steps.slice(pressIndex, this.lockIndex + 1).filter(isPress);
    const saveIndex = laterSteps.slice(0, -1).findIndex(step => step.hasRequest);
    const firstIndex = saveIndex < 0 ? Math.max(1, laterSteps.length - 1) : saveIndex + 1;
    return laterSteps
      .slice(firstIndex)
      .filter(step => !isRowStep(step))
      .reverse();
  }

  /** `isSaved` excludes locations that showed the text before it was saved, such as a gata's total area. */
  listChecks(value: EnteredValue, step: MacroStep, isSaved: boolean): Check[] {
    const isValue = (text: string): boolean => isSameCell(value.column, text, value.text);
    const isPerRow = value.step.repeat === 'eachRow';
    const earlierTexts = this.macro.steps
      .slice(0, isSaved && !value.isRowKey ? this.findPressIndex(value) + 1 : 0)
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
    // A label cannot tell the saved value from an equal total or echo, so every candidate is checked.
    const getScore = ({ label, table }: TextLocation): number => {
      if (!isSaved) return getLabelSimilarity(value.label, label);
      return isPerRow && table ? this.countValuesIn(step, table) : 0;
    };
    return listBest(locations, getScore).map(location => ({
      kind: isPerRow ? 'rowValue' : 'value',
      stepId: step.id,
      location,
      column: value.column,
      recordedText: value.text,
      recordedCount: listTextsAt(step.shownTexts, location).length,
    }));
  }

  private countValuesIn({ shownTexts }: MacroStep, table: string): number {
    return this.values.filter(({ column, text }) =>
      shownTexts.some(shown => shown.table === table && isSameCell(column, shown.text, text)),
    ).length;
  }

  /** An equal text can belong to another field, and any yes equals any other. */
  private isOwnLocation(value: EnteredValue, { label }: TextLocation, texts: string[]): boolean {
    if (isSerialLabel(label)) return false;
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
