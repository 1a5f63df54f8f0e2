import { isSameValue } from '@/domain/portals/shownValues';
import { COLUMNS } from '@contracts/survey/gatas';
import type { MacroStep } from '@contracts/survey/macro';

import { findOpeningIndex, getBoundColumn, isApproval, isPress } from '../macro/steps';
import type { PlannedStep } from './planSteps';
import type { ReplayContext } from './replayContext';

function isDecisionStep(step: MacroStep): boolean {
  return getBoundColumn(step) === COLUMNS.decision;
}

/** A record's own cell in the list counts as the reviewer's decision. A common value never does. */
async function getDecision(
  { job, gata, askForDecision }: ReplayContext,
  decisionStep: MacroStep | undefined,
  recordedDecision: string,
): Promise<string> {
  const listedDecision = gata.rows[0]?.[COLUMNS.decision]?.trim();
  if (decisionStep && listedDecision && !job.stopsOnPhotos) return listedDecision;
  return askForDecision(decisionStep?.options.length ? decisionStep.options : [recordedDecision]);
}

/** Takes `steps`, which end before the lock, and gets the reviewer's decision once the record is open. */
export async function reviewRecord(
  context: ReplayContext,
  steps: MacroStep[],
  lock: PlannedStep,
): Promise<void> {
  const { macro, planner, page } = context;
  const stopStep = macro.steps
    .slice(findOpeningIndex(macro.steps) + 1)
    .find(
      step =>
        steps.includes(step) &&
        (isDecisionStep(step) || step.repeat === 'eachMatch' || isApproval(step)),
    );
  const stopIndex = stopStep ? steps.indexOf(stopStep) : steps.length;
  for (const step of steps.slice(0, stopIndex)) await page.take(planner.planStep(step));

  const stop = stopStep ? planner.planStep({ ...stopStep, binding: null }) : lock;
  if (!(await page.verify(stop))) await page.read(stop, []);
  const decisionStep = steps.find(isDecisionStep);
  const recordedDecision = decisionStep?.value ?? stop.step.target.name;
  const decision = await getDecision(context, decisionStep, recordedDecision);

  for (const step of steps.slice(stopIndex)) {
    const isPhotoStep = step.repeat === 'eachMatch';
    // The photos' approvals and a constant remark belong to the recorded decision only.
    const belongsToRecordedDecision = isPhotoStep || step.binding?.kind === 'constant';
    if (belongsToRecordedDecision && !isSameValue(recordedDecision, decision)) continue;
    const planned = planner.planStep(
      step === decisionStep ? { ...step, value: decision, binding: null } : step,
    );
    // The reviewer may have approved the photos by hand meanwhile.
    const control = { ...planned.control, isOptional: isPhotoStep || planned.control.isOptional };
    await page.take({ ...planned, control }, true);
  }
  if (decisionStep && !isPress(decisionStep)) {
    page.checkedValues.push({
      label: decisionStep.target.name,
      expected: decision,
      shown: decision,
    });
  }
}
