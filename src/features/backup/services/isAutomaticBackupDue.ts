import { isSameDay } from 'date-fns/isSameDay';

import { readCachedAccount } from '@/modules/account';
import { readIsPro } from '@/modules/entitlements';
import type { Ports } from '@/ports/types';

import { readBackupState } from './backupState';

/** Once a calendar day, on a permitted network, and only to the account that owns the phone's data. */
export async function isAutomaticBackupDue(ports: Ports): Promise<boolean> {
  const { automaticMode, owner, lastBackupAt } = await readBackupState(ports.keyValueStore);
  if (automaticMode === 'off' || !(await readIsPro(ports))) return false;
  if (owner?.uid !== (await readCachedAccount(ports))?.uid) return false;
  if (lastBackupAt && isSameDay(lastBackupAt, ports.clock.now())) return false;
  return automaticMode === 'anyNetwork' || ports.isOnWifi();
}
