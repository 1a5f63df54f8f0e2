import { readCachedAccount } from '@/modules/account/accountService';
import type { Ports } from '@/ports/types';
import type { Account } from '@contracts/api/accounts';
import { type Entitlement, listActivePeriods, type PassKind } from '@contracts/api/entitlements';

import { getAccountTime } from './accountTime';

export function listPasses(
  account: Account | null | undefined,
  passKind: PassKind,
  now: Date,
): Entitlement[] {
  return listActivePeriods(account?.entitlements ?? [], now).filter(
    period => period.passKind === passKind,
  );
}

/** Newest first. There are several only for survey passes with different employee codes. */
export async function readActivePasses(
  ports: Pick<Ports, 'keyValueStore' | 'clock'>,
  passKind: PassKind,
): Promise<Entitlement[]> {
  const account = await readCachedAccount(ports);
  return listPasses(account, passKind, getAccountTime(account, ports.clock.now()));
}

/** Consecutive periods count as one, so `endsAt` is that of the last. It needs no network. */
export async function readActivePass(
  ports: Pick<Ports, 'keyValueStore' | 'clock'>,
  passKind: PassKind,
): Promise<Entitlement | null> {
  return (await readActivePasses(ports, passKind))[0] ?? null;
}
