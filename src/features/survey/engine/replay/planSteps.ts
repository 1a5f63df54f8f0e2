import { normalizeValue, parseSwitchValue } from '@/domain/portals/shownValues';
import type { ControlQuery } from '@contracts/portalScripts/survey';
import { COLUMNS, type ColumnValues, isIdentityColumn } from '@contracts/survey/gatas';
import type { Macro, MacroStep, PortalMessage } from '@contracts/survey/macro';

import { type GataValues, getCell, getSharedCell, listColumns } from '../gataValues';
import { getBoundColumn } from '../macro/steps';

/** A step with one gata's values in place of the recorded ones. */
export interface PlannedStep {
  step: MacroStep;
  control: ControlQuery;
  value: string | null;
  confirms: PortalMessage[];
}

/** Fits the recorded steps and messages to one gata. */
export class StepPlanner {
  constructor(
    private readonly macro: Macro,
    private readonly gata: GataValues,
    /** Another gata of the list has the same number. */
    private readonly isCodeRequired: boolean,
  ) {}

  /** `row` is given for a row step. Its `index` counts the rows that the portal has before it. */
  planStep(step: MacroStep, row?: { values: ColumnValues; index: number }): PlannedStep {
    const getText = (column: string): string =>
      row ? getCell(this.gata, row.values, column) : (getSharedCell(this.gata, column) ?? '');
    const column = getBoundColumn(step);
    const value = step.value !== null && column ? getText(column) : step.value;
    const { role, name, index, count, dialog } = step.target;
    const isGataRow = isIdentityColumn(step.row?.column);
    return {
      step,
      value,
      control: {
        role,
        names: role === 'button' && value !== null ? [value] : this.listVariants(name, []),
        index: step.isIndexedByRow ? index + (row?.index ?? 0) : index,
        count: step.isIndexedByRow || step.repeat === 'eachMatch' ? null : count,
        dialogs: dialog === null ? null : this.listVariants(dialog),
        row: step.row && {
          ...step.row,
          text: getText(step.row.column),
          code: isGataRow ? this.gata.code : null,
          isCodeRequired: isGataRow && this.isCodeRequired,
        },
        isOptional: value === '',
      },
      confirms: step.messages
        .filter(({ answer }) => answer !== null)
        .flatMap(({ text, answer }) =>
          this.listVariants(text).map(variant => ({ text: variant, answer })),
        ),
    };
  }

  listKnownMessages(): string[] {
    return this.macro.steps
      .flatMap(({ messages, target }) =>
        [...messages.map(({ text }) => text), target.dialog ?? []].flat(),
      )
      .flatMap(text => this.listVariants(text));
  }

  /** A recorded text as it is, and as it would read with this gata's number and a row's values. */
  listVariants(text: string, columns = listColumns(this.macro.recordedGata)): string[] {
    const { recordedGata } = this.macro;
    const variants = recordedGata.rows.flatMap(recordedRow =>
      this.gata.rows.map(row =>
        [COLUMNS.no, COLUMNS.code, ...columns].reduce(
          (variant, column) =>
            replaceWord(
              variant,
              getCell(recordedGata, recordedRow, column),
              getCell(this.gata, row, column),
            ),
          normalizeValue(text),
        ),
      ),
    );
    return [...new Set([text, ...variants])];
  }
}

/** A yes or a no is never replaced, since that would turn a message into its opposite. */
function replaceWord(text: string, word: string, replacement: string): string {
  const normalizedWord = normalizeValue(word);
  if (!normalizedWord || !text.includes(normalizedWord) || parseSwitchValue(word) !== null)
    return text;
  const pattern = normalizedWord.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const boundedWord = new RegExp(`(^|[\\s(:'"#])${pattern}(?=$|[\\s),:?!।'"]|\\.(?!\\d))`, 'g');
  return text.replace(boundedWord, (_, prefix: string) => prefix + normalizeValue(replacement));
}
