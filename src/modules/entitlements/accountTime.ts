import { max } from 'date-fns/max';

import { type Account, getCurrentDevice } from '@contracts/api/accounts';

/**
 * The phone's time, but never earlier than the server's time at the last refresh. A slow clock
 * therefore neither delays a period that has just started nor revives one that has ended.
 */
export function getAccountTime(account: Account | null | undefined, phoneTime: Date): Date {
  const serverTime = getCurrentDevice(account)?.lastSeen;
  return max([phoneTime, serverTime ?? phoneTime]);
}
