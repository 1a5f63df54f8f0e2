import { randomUUID } from 'node:crypto';

import { requestSignInCode, signInWithCode } from '@/modules/account/accountService';
import { readSignInCode, seedEntitlement } from '@dev/backend/testLogins';

import { getEmulatorPorts } from './emulatorPorts';

/** Signs the app's services in on the Functions emulator. Call it from `renderApp`'s `prepare`. */
export async function signInToApp(
  { ports },
  { email = `${randomUUID()}@sihadda.test`, isPro = false } = {},
) {
  if (isPro) await seedEntitlement(getEmulatorPorts(), email);
  await requestSignInCode(ports, email, 'en');
  const code = await readSignInCode(getEmulatorPorts(), email);
  return signInWithCode(ports, { email, code, requestId: randomUUID() });
}
