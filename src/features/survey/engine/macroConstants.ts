import type { SurveyJob, SurveyMacro } from '@/database/schema/survey';
import type { Services } from '@/modules/services/services';
import type { MacroStep } from '@contracts/survey/macro';

import { readJob, updateJob } from './jobRepository';
import { findLockIndex, findSelectionIndex } from './macro/steps';

/** Changes whenever the macro is recorded or edited. Each `scope` is confirmed separately. */
export function getMacroVersion(
  { id, updatedAt }: SurveyMacro,
  scope: 'constants' | 'fill' | 'lock',
): string {
  return [id, updatedAt.getTime(), scope].join(':');
}

/**
 * The steps by which a macro from another job would apply that job's village, season or values.
 * They include the presses before the gata is selected, since a village can be a link.
 */
export function listUnconfirmedSteps(job: SurveyJob, stored: SurveyMacro): MacroStep[] {
  const { macro } = stored;
  const isConfirmed =
    macro.recordedJobId === job.id ||
    job.confirmedMacroVersions.includes(getMacroVersion(stored, 'constants'));
  if (isConfirmed) return [];
  const selectionIndex = findSelectionIndex(macro.steps);
  return macro.steps
    .slice(0, findLockIndex(macro))
    .filter(({ binding }, index) =>
      binding ? binding.kind === 'constant' : index < selectionIndex,
    );
}

export async function confirmConstants(
  services: Services,
  jobId: string,
  stored: SurveyMacro,
): Promise<void> {
  const { confirmedMacroVersions } = await readJob(services.database, jobId);
  await updateJob(services, jobId, {
    confirmedMacroVersions: [...confirmedMacroVersions, getMacroVersion(stored, 'constants')],
  });
}
