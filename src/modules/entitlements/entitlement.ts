import { readCachedAccount, useAccount } from '@/modules/account';
import { usePorts } from '@/ports/PortsContext';
import type { Ports } from '@/ports/types';
import { type Account, getCurrentDevice } from '@contracts/api/accounts';
import { hasActivePro } from '@contracts/api/entitlements';

import { getAccountTime } from './accountTime';

/** Pro works offline until it ends, on the devices that hold one of its slots. */
function isProOnThisDevice(account: Account | null | undefined, phoneTime: Date): boolean {
  if (!account || !getCurrentDevice(account)?.hasProSlot) return false;
  return hasActivePro(account.entitlements, getAccountTime(account, phoneTime));
}

export async function readIsPro(ports: Pick<Ports, 'keyValueStore' | 'clock'>): Promise<boolean> {
  return isProOnThisDevice(await readCachedAccount(ports), ports.clock.now());
}

/** Reports the free tier until a server record is cached, and while that is being read. */
export function useEntitlement(): { isPro: boolean; isLoaded: boolean } {
  const { clock } = usePorts();
  const { data: account, isPending } = useAccount();
  return { isPro: isProOnThisDevice(account, clock.now()), isLoaded: !isPending };
}
