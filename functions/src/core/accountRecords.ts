import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { Entitlement } from '@contracts/api/entitlements';

export interface DeviceRecord {
  name: string;
  lastSeen: string;
  hasProSlot: boolean;
}

export interface AccountRecord {
  email: string;
  colleagueCode: string;
  devices: Record<string, DeviceRecord>;
}

export function getAccountReference(
  firestore: Firestore,
  uid: string,
): DocumentReference<AccountRecord> {
  return firestore.doc(`accounts/${uid}`) as DocumentReference<AccountRecord>;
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
