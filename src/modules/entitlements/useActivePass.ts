import { useAccount } from '@/modules/account';
import type { Entitlement, PassKind } from '@contracts/api/entitlements';

import { listPasses } from './activePass';
import { useAccountTime } from './useAccountTime';

/** As `readActivePass`; null also while the cached account is being read. */
export function useActivePass(passKind: PassKind): Entitlement | null {
  const { data: account } = useAccount();
  return listPasses(account, passKind, useAccountTime(account))[0] ?? null;
}
