import { randomUUID } from 'node:crypto';

import type { Entitlement } from '@contracts/api/entitlements';

import { DEMO_PROJECT_ID, type EmulatorPorts } from './addresses';

export const TEST_LOGINS = { free: 'free@sihadda.test', pro: 'pro@sihadda.test' };

const YEAR_MS = 365 * 86_400_000;

/** The 6-digit code in the newest mail to this address in the local inbox. */
export async function readSignInCode(ports: EmulatorPorts, email: string): Promise<string> {
  const response = await fetch(`http://127.0.0.1:${ports.inbox}/api/email`);
  const mails = (await response.json()) as {
    to: { address: string }[];
    text: string;
    time: string;
  }[];
  const [newestMail] = mails
    .filter(mail => mail.to[0]?.address === email)
    .sort((first, second) => second.time.localeCompare(first.time));
  const code = /\d{6}/.exec(newestMail?.text ?? '')?.[0];
  if (!code) throw new Error(`The inbox has no code for ${email}.`);
  return code;
}

/** Creates the user if needed, and adds an entitlement: by default, a year of Pro from now. */
export async function seedEntitlement(
  ports: EmulatorPorts,
  email: string,
  fields: Partial<Entitlement> = { tier: 'pro' },
): Promise<void> {
  const entitlement: Entitlement = {
    id: randomUUID(),
    tier: 'free',
    passKind: null,
    employeeCode: null,
    startsAt: new Date(Date.now() - 60_000).toISOString(),
    endsAt: new Date(Date.now() + YEAR_MS).toISOString(),
    isTrial: false,
    ...fields,
  };
  const response = await fetch(
    `http://127.0.0.1:${ports.functions}/${DEMO_PROJECT_ID}/us-central1/seedEntitlement`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, entitlement }),
    },
  );
  if (!response.ok) throw new Error(`seedEntitlement answered with status ${response.status}.`);
}
