import { randomUUID } from 'node:crypto';

import { TRIAL_DAY_COUNT, type TrialRequest } from '@contracts/api/purchases';

import {
  getEntitlementsReference,
  getTrialsReference,
  readCallerRecords,
  readEntitlements,
} from '../core/accountRecords';
import { ApiError } from '../core/ApiError';
import type { Caller } from '../core/authenticate';
import type { Dependencies } from '../core/dependencies';
import { appendPeriod } from './periods';

export async function grantTrial(
  dependencies: Dependencies,
  caller: Caller,
  { passKind, employeeCode }: TrialRequest,
): Promise<void> {
  const { firestore, now } = dependencies;
  const { account } = await readCallerRecords(firestore, caller);
  const reference = getTrialsReference(dependencies, account.email);
  await firestore.runTransaction(async transaction => {
    const usedTrials = (await transaction.get(reference)).data()?.usedTrials ?? [];
    if (usedTrials.includes(passKind))
      throw new ApiError(409, 'trialUsed', `The trial of "${passKind}" has been used.`);
    const entitlements = await readEntitlements(firestore, caller.uid, transaction);
    const grant = {
      id: randomUUID(),
      passKind,
      employeeCode,
      dayCount: TRIAL_DAY_COUNT,
      isTrial: true,
    };
    transaction.set(reference, { usedTrials: [...usedTrials, passKind] });
    transaction.set(getEntitlementsReference(firestore, caller.uid), {
      entitlements: appendPeriod(entitlements, grant, now()),
    });
  });
}
