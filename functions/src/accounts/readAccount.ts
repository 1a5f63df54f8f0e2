import { type Account, MAX_PRO_DEVICE_COUNT } from '@contracts/api/accounts';
import { hasActivePro } from '@contracts/api/entitlements';

import {
  getAccountReference,
  getTrialsReference,
  readCallerRecords,
  readDisplayName,
  readEntitlements,
} from '../core/accountRecords';
import type { Caller } from '../core/authenticate';
import type { Dependencies } from '../core/dependencies';

/** Also marks the caller's device as seen, and gives it a Pro slot if one is free. */
export async function readAccount(dependencies: Dependencies, caller: Caller): Promise<Account> {
  const { firestore, now } = dependencies;
  const { uid, deviceId } = caller;
  // Taken before any read, so that the app can order two responses by it.
  const lastSeen = now().toISOString();
  const [name, entitlements] = await Promise.all([
    readDisplayName(firestore, uid),
    readEntitlements(firestore, uid),
  ]);

  const { email, colleagueCode, devices } = await firestore.runTransaction(async transaction => {
    const { account, device } = await readCallerRecords(firestore, caller, transaction);
    const usedSlotCount = Object.values(account.devices).filter(
      ({ hasProSlot }) => hasProSlot,
    ).length;
    device.hasProSlot ||= hasActivePro(entitlements, now()) && usedSlotCount < MAX_PRO_DEVICE_COUNT;
    device.lastSeen = lastSeen;
    transaction.set(getAccountReference(firestore, uid), account);
    return account;
  });
  const trials = await getTrialsReference(dependencies, email).get();

  return {
    uid,
    email,
    name,
    colleagueCode,
    entitlements,
    usedTrials: trials.data()?.usedTrials ?? [],
    devices: Object.entries(devices).map(([id, record]) => ({
      ...record,
      id,
      isCurrent: id === deviceId,
    })),
  };
}
