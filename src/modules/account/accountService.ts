import { type ApiPorts, callApi, requireBackend, runWithTimeout } from '@/api';
import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import { hasErrorKind } from '@/domain/AppError';
import type { Language } from '@/i18n/languages';
import type { Ports } from '@/ports/types';
import * as endpoints from '@contracts/api/accounts';
import {
  type Account,
  accountSchema,
  getCurrentDevice,
  MAX_NAME_LENGTH,
} from '@contracts/api/accounts';
import type { Endpoint } from '@contracts/api/endpoint';

/** The cached copy of the server's record. Nothing in the app grants an entitlement by itself. */
export const ACCOUNT_KEY = 'account';

export type AccountPorts = ApiPorts & Pick<Ports, 'keyValueStore' | 'getDeviceName'>;

/** Null when nobody is signed in. */
export async function readCachedAccount({
  keyValueStore,
}: Pick<Ports, 'keyValueStore'>): Promise<Account | null> {
  return (await readStoredValue(keyValueStore, ACCOUNT_KEY, accountSchema)) ?? null;
}

export function isSessionEnded(error: unknown): boolean {
  return hasErrorKind(error, 'signInRequired') || hasErrorKind(error, 'deviceRemoved');
}

async function clearSession(ports: AccountPorts): Promise<void> {
  await ports.keyValueStore.removeItem(ACCOUNT_KEY);
  await ports.backend?.auth.signOut();
}

/** Ignores a response that the server composed before the cached one, which may hold a new grant. */
export async function cacheAccount(ports: AccountPorts, account: Account): Promise<void> {
  const cachedDevice = getCurrentDevice(await readCachedAccount(ports));
  const isOutdated = account.devices.some(
    ({ id, isCurrent, lastSeen }) =>
      isCurrent && id === cachedDevice?.id && lastSeen < cachedDevice.lastSeen,
  );
  if (!isOutdated) await writeStoredValue(ports.keyValueStore, ACCOUNT_KEY, account);
}

/** As `callApi`, but if the server has ended the session, signs out before it throws. */
export async function callAccountApi<Request, Response>(
  ports: AccountPorts,
  endpoint: Endpoint<Request, Response>,
  body: NoInfer<Request>,
): Promise<Response> {
  try {
    return await callApi(ports, endpoint, body);
  } catch (error) {
    if (isSessionEnded(error)) await clearSession(ports);
    throw error;
  }
}

export async function refreshAccount(ports: AccountPorts): Promise<Account> {
  const account = await callAccountApi(ports, endpoints.getAccount, {});
  await cacheAccount(ports, account);
  return account;
}

export async function requestSignInCode(
  ports: AccountPorts,
  email: string,
  language: Language,
): Promise<void> {
  await callApi(ports, endpoints.requestCode, { email, language }, { isPublic: true });
}

export async function signInWithCode(
  ports: AccountPorts,
  attempt: { email: string; code: string; requestId: string },
): Promise<Account> {
  const deviceName = (await ports.getDeviceName()).slice(0, MAX_NAME_LENGTH);
  const { customToken } = await callApi(
    ports,
    endpoints.verifyCode,
    { ...attempt, deviceName },
    { isPublic: true },
  );
  await runWithTimeout(() => requireBackend(ports).auth.signIn(customToken));
  return refreshAccount(ports);
}

export async function saveDisplayName(ports: AccountPorts, name: string): Promise<void> {
  await runWithTimeout(() => requireBackend(ports).auth.saveDisplayName(name));
  await refreshAccount(ports);
}

export async function removeDevice(ports: AccountPorts, deviceId: string): Promise<void> {
  await callAccountApi(ports, endpoints.removeDevice, { deviceId });
  await refreshAccount(ports);
}

/** Works offline too. The device then stays on the account's list until another one removes it. */
export async function signOut(ports: AccountPorts, account: Account): Promise<void> {
  const deviceId = getCurrentDevice(account)?.id;
  if (deviceId) await callApi(ports, endpoints.removeDevice, { deviceId }).catch(() => undefined);
  await clearSession(ports);
}

export async function deleteAccount(ports: AccountPorts): Promise<void> {
  await callAccountApi(ports, endpoints.deleteAccount, {});
  await clearSession(ports);
}
