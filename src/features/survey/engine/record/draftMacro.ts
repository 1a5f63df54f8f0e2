import type { SurveyJob } from '@/database/schema/survey';
import { isSameIdentifier, isSameValue } from '@/domain/portals/shownValues';
import type { PassKind } from '@contracts/api/entitlements';
import { COLUMNS } from '@contracts/survey/gatas';
import { isSameLocation } from '@contracts/survey/locations';
import type { Macro, MacroStep, ShownText } from '@contracts/survey/macro';

import type { GataValues } from '../gataValues';
import {
  findOpeningIndex,
  getBoundColumn,
  hasEmployeeCode,
  hasLockWords,
  isStaleMessage,
  isPress,
  isSameCell,
  listBest,
} from '../macro/steps';
import { foldPhotoSteps, foldRowSteps } from './foldRepeats';
import { suggestBindings } from './suggestBindings';

const SUCCESS_WORDS = /सफल|हो (गया|गई|गए)|(किया|दिया) गया|success|\b(locked|approved|submitted)\b/i;
const FAILURE_WORDS =
  /असफल|विफल|unsuccess|fail|नहीं (किया|हुआ|हुई|हो (सका|पाया))|\bnot (be(en)? )?\w+ed\b|\?/i;
/** A location with more texts is a list of gatas, which proves nothing about one of them. */
const MAX_TEXTS_PER_LOCATION = 100;

export interface Recording {
  job: SurveyJob;
  gata: GataValues;
  startPath: string;
  steps: MacroStep[];
  employeeCodes: string[];
}

/** Keeps the locations that show a value of the recording. The rest of each page is not stored. */
function filterShownTexts({ steps, gata, employeeCodes }: Recording): MacroStep[] {
  const isRecordedValue = ({ text }: ShownText): boolean =>
    [gata.no, gata.code].some(identifier => identifier && isSameIdentifier(text, identifier)) ||
    hasEmployeeCode(text, employeeCodes) ||
    gata.rows.some(row => Object.values(row).some(cell => isSameValue(text, cell))) ||
    steps.some(
      step =>
        (step.value !== null && isSameCell(getBoundColumn(step), text, step.value)) ||
        (step.row !== null && isSameCell(step.row.column, text, step.row.text)),
    );
  return steps.map(step => {
    const textsByLocation = new Map<string, ShownText[]>();
    for (const shown of step.shownTexts) {
      const key = JSON.stringify([shown.table, shown.label]);
      textsByLocation.set(
        key,
        [...(textsByLocation.get(key) ?? []), shown].slice(0, MAX_TEXTS_PER_LOCATION + 1),
      );
    }
    const shownTexts = [...textsByLocation.values()]
      .filter(texts => texts.length <= MAX_TEXTS_PER_LOCATION && texts.some(isRecordedValue))
      .flat();
    return { ...step, shownTexts };
  });
}

function suggestSuccess(steps: MacroStep[]): Macro['success'] {
  const candidates = steps.flatMap((step, index) =>
    step.messages
      .filter(
        ({ text, answer }) =>
          answer === null && SUCCESS_WORDS.test(text) && !FAILURE_WORDS.test(text),
      )
      .filter(({ text }) => !isStaleMessage(text, steps, index))
      .map(({ text }) => ({ stepId: step.id, text })),
  );
  const bestCandidates = listBest(candidates, ({ text }) => Number(hasLockWords(text)));
  const lastStepId = bestCandidates[bestCandidates.length - 1]?.stepId;
  return bestCandidates.find(({ stepId }) => stepId === lastStepId) ?? null;
}

/** The press that led to the success message, or the one before it if that only confirmed. */
function suggestLockStepId(steps: MacroStep[], success: Macro['success']): number | null {
  const index = steps.findIndex(step => step.id === success?.stepId);
  const [step, previousStep] = [steps[index], steps[index - 1]];
  if (!step)
    return steps.find(other => isPress(other) && hasLockWords(other.target.name))?.id ?? null;
  const isConfirmation =
    previousStep &&
    isPress(previousStep) &&
    step.target.dialog !== null &&
    step.target.dialog !== previousStep.target.dialog &&
    (hasLockWords(previousStep.target.name) || !hasLockWords(step.target.name));
  return isConfirmation ? previousStep.id : step.id;
}

function listEmployeeCodeCandidates(
  steps: MacroStep[],
  employeeCodes: string[],
): Macro['employeeCodeCandidates'] {
  // A code that the user typed would be shown back by the portal, whoever is logged in.
  if (steps.some(({ value }) => value !== null && hasEmployeeCode(value, employeeCodes))) return [];
  const candidates = steps.flatMap(({ id, shownTexts }) =>
    shownTexts
      .filter(({ text }) => hasEmployeeCode(text, employeeCodes))
      .map(shown => ({ ...shown, stepId: id })),
  );
  return candidates.filter(
    (candidate, index) => candidates.findIndex(other => isSameLocation(other, candidate)) === index,
  );
}

/** The last single choice on the record's page is taken to be the reviewer's decision. */
function bindDecision(steps: MacroStep[], lockStepId: number | null): MacroStep[] {
  const decisionStep = steps
    .slice(
      findOpeningIndex(steps) + 1,
      steps.findIndex(step => step.id === lockStepId),
    )
    .filter(step => step.action === 'choose' && step.repeat === 'once')
    .pop();
  return steps.map(step =>
    step === decisionStep
      ? { ...step, binding: { kind: 'column', column: COLUMNS.decision } }
      : step,
  );
}

/** A macro with suggested bindings, repeats and marks, for the user to review. */
export function draftMacro(recording: Recording): Macro {
  const { job, gata, startPath, employeeCodes } = recording;
  const boundSteps = suggestBindings(recording.steps, gata, job.landKindColumn);
  const allSteps = filterShownTexts({ ...recording, steps: boundSteps });
  const success = suggestSuccess(allSteps);
  const lockStepId = suggestLockStepId(allSteps, success);
  const steps =
    job.passKind === 'reviewer'
      ? bindDecision(foldPhotoSteps(allSteps, lockStepId), lockStepId)
      : foldRowSteps(allSteps, gata.rows.length);
  const employeeCodeCandidates = listEmployeeCodeCandidates(steps, employeeCodes);
  return {
    startPath,
    steps,
    recordedJobId: job.id,
    recordedGata: gata,
    lockStepId,
    success,
    employeeCodeMark: listBest(employeeCodeCandidates, ({ text }) => -text.length)[0] ?? null,
    employeeCodeCandidates,
    ignoredColumns: [],
    isReviewed: false,
  };
}

/** False for a recording that ended after a refusal, or after a save that may not have been a lock. */
export function hasSeenLock({ steps, lockStepId, success }: Macro, passKind: PassKind): boolean {
  const lockName = steps.find(step => step.id === lockStepId)?.target.name ?? '';
  return (
    success !== null && (passKind === 'reviewer' || hasLockWords(`${lockName} ${success.text}`))
  );
}
