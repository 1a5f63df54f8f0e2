import type { Request } from 'express';
import { type DecodedIdToken, FirebaseAuthError } from 'firebase-admin/auth';

import { hasActivePro } from '@contracts/api/entitlements';

import { readCallerRecords, readEntitlements } from './accountRecords';
import { ApiError } from './ApiError';
import type { Dependencies } from './dependencies';

export interface Caller {
  uid: string;
  deviceId: string;
  /** True when Pro is active and this device holds one of its slots. */
  isPro: boolean;
}

const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/invalid-id-token',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

async function verifyBearerToken(
  { auth }: Dependencies,
  request: Request,
): Promise<DecodedIdToken> {
  const idToken = /^Bearer (.+)$/.exec(request.get('Authorization') ?? '')?.[1];
  if (!idToken)
    throw new ApiError(401, 'signInRequired', 'The Authorization header has no bearer token.');
  try {
    const checkRevoked = true;
    return await auth.verifyIdToken(idToken, checkRevoked);
  } catch (error) {
    if (error instanceof FirebaseAuthError && REJECTED_TOKEN_CODES.includes(error.code)) {
      throw new ApiError(401, 'signInRequired', `The ID token was rejected with ${error.code}.`);
    }
    throw error;
  }
}

/** Verifies the ID token, and that the device named in it is still on the account. */
export async function authenticate(dependencies: Dependencies, request: Request): Promise<Caller> {
  const { firestore, now } = dependencies;
  const { uid, deviceId } = await verifyBearerToken(dependencies, request);
  const [{ device }, entitlements] = await Promise.all([
    readCallerRecords(firestore, { uid, deviceId }),
    readEntitlements(firestore, uid),
  ]);
  return { uid, deviceId, isPro: device.hasProSlot && hasActivePro(entitlements, now()) };
}
