import { randomInt } from 'node:crypto';

import type { Auth } from 'firebase-admin/auth';

import { type AccountRecord, getAccountReference } from '../core/accountRecords';
import type { Dependencies } from '../core/dependencies';

/** Without 0, 1, I, L and O, which are confused when read aloud or copied by hand. */
const COLLEAGUE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const COLLEAGUE_CODE_LENGTH = 8;
/** Every reinstall adds a device, so the least recently seen ones are dropped. */
const MAX_DEVICE_COUNT = 10;

function createColleagueCode(): string {
  const pickCharacter = (): string =>
    COLLEAGUE_CODE_ALPHABET.charAt(randomInt(COLLEAGUE_CODE_ALPHABET.length));
  return Array.from({ length: COLLEAGUE_CODE_LENGTH }, pickCharacter).join('');
}

export async function findOrCreateUid(auth: Auth, email: string): Promise<string> {
  const [existingUser] = (await auth.getUsers([{ email }])).users;
  if (existingUser?.emailVerified) return existingUser.uid;
  // An unverified user was not made here, and whoever made it must not inherit the account.
  if (existingUser) await auth.deleteUser(existingUser.uid);
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

/** Adds the device to the account, creating the account at its first sign-in. */
export async function registerDevice(
  { firestore, now }: Dependencies,
  { uid, email }: { uid: string; email: string },
  device: { id: string; name: string },
): Promise<void> {
  const reference = getAccountReference(firestore, uid);
  await firestore.runTransaction(async transaction => {
    const existingAccount = (await transaction.get(reference)).data();
    const account: AccountRecord = existingAccount ?? {
      email,
      colleagueCode: createColleagueCode(),
      devices: {},
    };
    if (!existingAccount)
      transaction.create(firestore.doc(`colleagueCodes/${account.colleagueCode}`), { uid });

    const recentDevices = Object.entries(account.devices)
      .sort(([, first], [, second]) => second.lastSeen.localeCompare(first.lastSeen))
      .slice(0, MAX_DEVICE_COUNT - 1);
    const newDevice = { name: device.name, lastSeen: now().toISOString(), hasProSlot: false };
    transaction.set(reference, {
      ...account,
      devices: { [device.id]: newDevice, ...Object.fromEntries(recentDevices) },
    });
  });
}
