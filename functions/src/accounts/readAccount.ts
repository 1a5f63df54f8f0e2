import { type Account, MAX_PRO_DEVICE_COUNT } from '@contracts/api/accounts';
import { hasActivePro } from '@contracts/api/entitlements';

import { getAccountReference, readDisplayName, readEntitlements } from '../core/accountRecords';
import { ApiError } from '../core/ApiError';
import type { Caller } from '../core/authenticate';
import type { Dependencies } from '../core/dependencies';

/** Also marks the caller's device as seen, and gives it a Pro slot if one is free. */
export async function readAccount(
  { firestore, now }: Dependencies,
  { uid, deviceId }: Caller,
): Promise<Account> {
  const reference = getAccountReference(firestore, uid);
  const [name, entitlements] = await Promise.all([
    readDisplayName(firestore, uid),
    readEntitlements(firestore, uid),
  ]);

  return firestore.runTransaction(async transaction => {
    const account = (await transaction.get(reference)).data();
    const device = account?.devices[deviceId];
    if (!account || !device)
      throw new ApiError(403, 'deviceRemoved', `Device "${deviceId}" is not on the account.`);

    const usedSlotCount = Object.values(account.devices).filter(
      ({ hasProSlot }) => hasProSlot,
    ).length;
    device.hasProSlot ||= hasActivePro(entitlements, now()) && usedSlotCount < MAX_PRO_DEVICE_COUNT;
    device.lastSeen = now().toISOString();
    transaction.set(reference, account);

    const devices = Object.entries(account.devices).map(([id, record]) => ({
      ...record,
      id,
      isCurrent: id === deviceId,
    }));
    const { email, colleagueCode } = account;
    return { uid, email, name, colleagueCode, entitlements, devices };
  });
}
