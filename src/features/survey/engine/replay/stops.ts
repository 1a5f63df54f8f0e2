import type { Obstacle } from '@contracts/portalScripts/survey';
import { type GataFailure, isIdentityColumn } from '@contracts/survey/gatas';
import type { PauseReason } from '@contracts/survey/run';

import type { PlannedStep } from './planSteps';

/** Ends the gata as failed. The run goes on. */
export class GataFailedError extends Error {
  constructor(readonly failure: GataFailure) {
    super(`The gata failed with kind ${failure.kind}.`);
  }
}

/** Ends the run. The gata keeps its state. */
export class RunPausedError extends Error {
  constructor(
    readonly reason: PauseReason,
    readonly portalMessage: string | null = null,
  ) {
    super(`The run paused with reason ${reason}.`);
  }
}

const PAUSE_REASON_BY_OBSTACLE: Partial<Record<Obstacle['kind'], PauseReason>> = {
  login: 'sessionExpired',
  captcha: 'captcha',
  unreachable: 'portalUnavailable',
  dialog: 'unexpectedDialog',
};

/** For an obstacle that concerns the page as a whole. */
export function createPauseError({ kind, text }: Obstacle, controlName = ''): RunPausedError {
  const reason = PAUSE_REASON_BY_OBSTACLE[kind];
  return reason
    ? new RunPausedError(reason, text || null)
    : new RunPausedError('unknownPage', controlName || null);
}

function toFailure(
  { kind, text }: Obstacle,
  { step, control, value }: PlannedStep,
): GataFailure | null {
  const { row } = control;
  const label = step.target.name;
  const isGata = isIdentityColumn(row?.column);
  switch (kind) {
    case 'rejected':
    case 'serverError':
      return { kind: 'rejected', message: text };
    case 'rowMissing':
      return isGata || !row
        ? { kind: 'gataMissing' }
        : { kind: 'optionMissing', label: row.label, expected: row.text };
    case 'rowAmbiguous':
      return { kind: 'gataAmbiguous' };
    case 'rowUnavailable':
      return { kind: 'gataUnavailable', message: text };
    case 'countMismatch':
      return {
        kind: 'rowCountMismatch',
        expectedCount: step.target.count,
        shownCount: Number(text),
      };
    case 'optionMissing':
      return { kind: 'optionMissing', label, expected: value ?? '' };
    case 'valueRefused':
      return { kind: 'valueMismatch', label, expected: value ?? '', shown: text };
    default:
      return null;
  }
}

export function createStepError(obstacle: Obstacle, planned: PlannedStep): Error {
  const failure = toFailure(obstacle, planned);
  return failure
    ? new GataFailedError(failure)
    : createPauseError(obstacle, planned.step.target.name);
}
