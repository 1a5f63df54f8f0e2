import type { Database } from '@/database/createDatabase';
import type { SurveyGata, SurveyJob, SurveyMacro } from '@/database/schema/survey';
import type { Macro, MacroStep } from '@contracts/survey/macro';

import {
  canRunMacro,
  findMacro,
  getLandKind,
  listGatas,
  listMacroProblems,
  listMacros,
  listUnconfirmedSteps,
  pickGataToRecord,
} from '../engine';
import { findGatas } from './gataQueries';

const MAX_CANDIDATE_COUNT = 200;

/** What the user must do for the job to move on. */
export type NextTask =
  | { kind: 'none' }
  /** The gata's lock may have been sent. */
  | { kind: 'resolve'; gata: SurveyGata }
  | { kind: 'record'; landKind: string; gata: SurveyGata; candidates: SurveyGata[] }
  | { kind: 'review'; landKind: string; isFillOnlyPossible: boolean }
  /** The macro was recorded for another job, whose village or season `steps` may choose. */
  | { kind: 'confirmConstants'; gata: SurveyGata; macro: SurveyMacro; steps: MacroStep[] }
  | { kind: 'run'; gata: SurveyGata; constants: string[] };

function listConstants({ steps }: Macro): string[] {
  const values = steps.flatMap(({ action, binding, value }) =>
    binding?.kind === 'constant' && action !== 'toggle' && value ? value : [],
  );
  return [...new Set(values)];
}

export async function readNextTask(database: Database, job: SurveyJob): Promise<NextTask> {
  const [uncertainGata] = await findGatas(database, { jobId: job.id, isLockPending: true }, 1);
  if (uncertainGata) return { kind: 'resolve', gata: uncertainGata };

  const states = job.isFillOnly ? (['queued'] as const) : (['queued', 'filled'] as const);
  const [gata] = await listGatas(database, job.id, { states: [...states], limit: 1 });
  if (!gata) return { kind: 'none' };

  const { passKind } = job;
  const landKind = getLandKind(job, gata);
  const stored = findMacro(await listMacros(database, passKind), { passKind, landKind });
  if (!stored) {
    const gatas = await listGatas(database, job.id, {
      states: [...states],
      limit: MAX_CANDIDATE_COUNT,
    });
    const candidates = gatas.filter(candidate => getLandKind(job, candidate) === landKind);
    return {
      kind: 'record',
      landKind,
      candidates,
      gata: pickGataToRecord(job, candidates) ?? gata,
    };
  }
  const { macro } = stored;
  const isRunnable =
    macro.isReviewed && canRunMacro(listMacroProblems(macro, passKind), job.isFillOnly);
  if (!isRunnable) return { kind: 'review', landKind, isFillOnlyPossible: macro.isReviewed };
  const steps = listUnconfirmedSteps(job, stored);
  if (steps.length > 0) return { kind: 'confirmConstants', gata, macro: stored, steps };
  return { kind: 'run', gata, constants: listConstants(macro) };
}
