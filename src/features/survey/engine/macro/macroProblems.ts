import type { PassKind } from '@contracts/api/entitlements';
import { COLUMNS } from '@contracts/survey/gatas';
import type { Macro, MacroProblem, MacroStep } from '@contracts/survey/macro';

import { listLocations } from './checks';
import { planChecks } from './planChecks';
import {
  findLockIndex,
  findOpeningIndex,
  findSuccessIndex,
  getBoundColumn,
  isStaleMessage,
  isPress,
  isRowStep,
} from './steps';

const UNAMBIGUOUS_LOCK_WORDS = /लॉक|लाक|lock|freeze/i;

/** The portal's messages from the lock step on, or all of them while no lock is marked. */
export function listSuccessCandidates(macro: Macro): NonNullable<Macro['success']>[] {
  return macro.steps
    .slice(Math.max(0, findLockIndex(macro)))
    .flatMap(({ id, messages }) =>
      messages
        .filter(({ text, answer }) => text && answer === null)
        .map(({ text }) => ({ stepId: id, text })),
    );
}

function listMarkProblems(macro: Macro): MacroProblem[] {
  const lockIndex = findLockIndex(macro);
  const successIndex = findSuccessIndex(macro);
  const problems: MacroProblem[] = [];
  if (lockIndex < 0) problems.push({ kind: 'lockUnmarked' });
  if (successIndex < 0) problems.push({ kind: 'successUnmarked' });
  if (problems.length > 0) return problems;

  if (
    successIndex < lockIndex ||
    isStaleMessage(macro.success?.text ?? '', macro.steps, lockIndex)
  ) {
    return [{ kind: 'successBeforeLock' }];
  }
  return macro.steps
    .slice(lockIndex + 1, successIndex + 1)
    .filter(step => step.value !== null)
    .map(step => ({ kind: 'valueAfterLock', stepId: step.id }));
}

function describePage({ target, shownTexts }: MacroStep): string {
  return JSON.stringify([target.dialog, listLocations(shownTexts)]);
}

/** A replay would make an earlier attempt at the lock with no check. Next or Save may recur on other pages. */
function listEarlyLockProblems(macro: Macro): MacroProblem[] {
  const lockIndex = findLockIndex(macro);
  const lockStep = macro.steps[lockIndex];
  if (!lockStep) return [];
  const { name } = lockStep.target;
  return macro.steps
    .slice(findOpeningIndex(macro.steps) + 1, lockIndex)
    .filter(step => isPress(step) && step.target.name === name && step.repeat === 'once')
    .filter(
      step => UNAMBIGUOUS_LOCK_WORDS.test(name) || describePage(step) === describePage(lockStep),
    )
    .map(step => ({ kind: 'lockRepeated', stepId: step.id }));
}

function listRepeatProblems(macro: Macro): MacroProblem[] {
  const { steps } = macro;
  const lockIndex = findLockIndex(macro);
  const openingIndex = findOpeningIndex(steps);
  const firstRowIndex = steps.findIndex(isRowStep);
  return steps
    .filter((step, index) => {
      if (step.repeat === 'once') return false;
      if (index <= openingIndex || (lockIndex >= 0 && index >= lockIndex)) return true;
      if (!isRowStep(step)) return false;
      return (
        !steps.slice(firstRowIndex, index).every(isRowStep) ||
        !steps.some(other => other.repeat === 'eachRow')
      );
    })
    .map(step => ({ kind: 'repeatInvalid', stepId: step.id }));
}

function listVerificationProblems(macro: Macro, passKind: PassKind): MacroProblem[] {
  if (findLockIndex(macro) < 0) return [];
  const { checks, unverifiedStepIds } = planChecks(macro, passKind);
  const problems = unverifiedStepIds.map((stepId): MacroProblem => ({
    kind: 'valueUnverified',
    stepId,
  }));
  if (!checks.some(({ kind, stepId }) => kind === 'identity' && stepId === macro.lockStepId)) {
    problems.push({ kind: 'identityUnverified' });
  }
  if (passKind === 'survey' && !checks.some(({ kind }) => kind === 'employeeCode')) {
    problems.push({ kind: 'employeeCodeUnmarked' });
  }
  return problems;
}

export function listMacroProblems(macro: Macro, passKind: PassKind): MacroProblem[] {
  const { steps } = macro;
  const openingIndex = findOpeningIndex(steps);
  const lockIndex = findLockIndex(macro);
  const stepsBeforeLock = lockIndex < 0 ? steps : steps.slice(0, lockIndex + 1);
  const problems = stepsBeforeLock
    .filter(step => step.value !== null && step.binding === null)
    .map((step): MacroProblem => ({ kind: 'valueUnbound', stepId: step.id }));
  if (openingIndex < 0 || openingIndex >= stepsBeforeLock.length)
    problems.push({ kind: 'gataUnselected' });

  const choices = stepsBeforeLock.slice(openingIndex + 1).filter(step => step.action === 'choose');
  const hasDecision = choices.some(step => getBoundColumn(step) === COLUMNS.decision);
  if (passKind === 'reviewer' && choices.length > 0 && !hasDecision) {
    problems.push({ kind: 'decisionUnbound' });
  }
  return [
    ...problems,
    ...listMarkProblems(macro),
    ...listEarlyLockProblems(macro),
    ...listRepeatProblems(macro),
    ...listVerificationProblems(macro, passKind),
  ];
}

/** What cannot be read back may still be filled, for the user to check and lock by hand. */
export function canRunMacro(problems: MacroProblem[], isFillOnly: boolean): boolean {
  return problems.every(
    ({ kind }) => isFillOnly && (kind === 'valueUnverified' || kind === 'identityUnverified'),
  );
}
