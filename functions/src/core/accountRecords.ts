import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { Entitlement, PassKind } from '@contracts/api/entitlements';
import type { ProductId } from '@contracts/api/purchases';

import { ApiError } from './ApiError';
import type { Dependencies } from './dependencies';
import { hashValue } from './secrets';

export interface DeviceRecord {
  name: string;
  lastSeen: string;
  hasProSlot: boolean;
}

export interface AccountRecord {
  email: string;
  colleagueCode: string;
  devices: Record<string, DeviceRecord>;
  /** Ties store receipts to the account. Absent until its first checkout. */
  accountToken?: string;
  /** The codes chosen at checkouts of survey passes, oldest first. */
  employeeCodeChoices?: { productId: ProductId; employeeCode: string; chosenAtMs: number }[];
}

export function getAccountReference(
  firestore: Firestore,
  uid: string,
): DocumentReference<AccountRecord> {
  return firestore.doc(`accounts/${uid}`) as DocumentReference<AccountRecord>;
}

/** Throws `deviceRemoved` unless the device is on the account. */
export async function readCallerRecords(
  firestore: Firestore,
  { uid, deviceId }: { uid: string; deviceId: string },
  transaction?: Transaction,
): Promise<{ account: AccountRecord; device: DeviceRecord }> {
  const reference = getAccountReference(firestore, uid);
  const account = (await (transaction ? transaction.get(reference) : reference.get())).data();
  const device = account?.devices[deviceId];
  if (!account || !device)
    throw new ApiError(403, 'deviceRemoved', `Device "${deviceId}" is not on the account.`);
  return { account, device };
}

/** Named by a keyed hash of the address and never deleted, so a new account gets no second trial. */
export function getTrialsReference(
  { firestore, serverSecret }: Dependencies,
  email: string,
): DocumentReference<{ usedTrials: PassKind[] }> {
  const path = `trials/${hashValue(serverSecret, 'trials', email)}`;
  return firestore.doc(path) as DocumentReference<{ usedTrials: PassKind[] }>;
}

/** Holds every period that the account has had, ended ones included. */
export function getEntitlementsReference(
  firestore: Firestore,
  uid: string,
): DocumentReference<{ entitlements: Entitlement[] }> {
  return firestore.doc(`entitlements/${uid}`) as DocumentReference<{ entitlements: Entitlement[] }>;
}

export async function readEntitlements(
  firestore: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<Entitlement[]> {
  const reference = getEntitlementsReference(firestore, uid);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data()?.entitlements ?? [];
}

/** The name from the profile, which is the only document that the user writes directly. */
export async function readDisplayName(firestore: Firestore, uid: string): Promise<string> {
  return (await firestore.doc(`users/${uid}`).get()).get('name') ?? '';
}

export async function findUidByColleagueCode(
  firestore: Firestore,
  code: string,
): Promise<string | null> {
  return (await firestore.collection('colleagueCodes').doc(code).get()).get('uid') ?? null;
}
