import { randomInt, randomUUID } from 'node:crypto';

import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@contracts/api/accounts';

import { ApiError } from '../core/ApiError';
import type { Dependencies, Mail } from '../core/dependencies';
import { consumeRateLimit, DAY_MS, HOUR_MS, MINUTE_MS } from '../core/rateLimit';
import { hashValue } from '../core/secrets';

const MAX_FAILED_ATTEMPT_COUNT = 5;
const MAX_HOURLY_CODES_PER_ADDRESS = 5;
const MAX_DAILY_CODES_PER_ADDRESS = 10;

interface CodeRecord {
  codeHash: string;
  expiresAt: Timestamp;
  failedAttemptCount: number;
  /** Set by the request that used the code. */
  redemption?: { requestId: string; deviceId: string };
}

function getCodeReference(
  { firestore, serverSecret }: Dependencies,
  email: string,
): DocumentReference {
  return firestore.doc(`signInCodes/${hashValue(serverSecret, 'email', email)}`);
}

function hashCode({ serverSecret }: Dependencies, email: string, code: string): string {
  return hashValue(serverSecret, 'sign-in code', `${email} ${code}`);
}

function composeMail(code: string, language: 'hi' | 'en'): Omit<Mail, 'to'> {
  const minutes = SIGN_IN_CODE_LIFETIME_MINUTES;
  return language === 'hi'
    ? {
        subject: 'सिहद्दा में साइन इन का कोड',
        text: `आपका कोड: ${code}\n\nयह ${minutes} मिनट तक मान्य है। इसे किसी को न बताएँ। अगर आपने कोड नहीं माँगा था, तो इस ईमेल को छोड़ दें।`,
      }
    : {
        subject: 'Your Sihadda sign-in code',
        text: `Your code: ${code}\n\nIt is valid for ${minutes} minutes. Do not tell it to anyone. If you did not ask for it, ignore this email.`,
      };
}

/** Mails a new code, which replaces any earlier one. */
export async function sendSignInCode(
  dependencies: Dependencies,
  { email, language }: { email: string; language: 'hi' | 'en' },
  callerAddress: string,
): Promise<void> {
  const rateLimits = [
    {
      key: `code caller ${callerAddress}`,
      maxCount: dependencies.maxHourlyCodesPerCaller,
      windowMs: HOUR_MS,
    },
    { key: `code hourly ${email}`, maxCount: MAX_HOURLY_CODES_PER_ADDRESS, windowMs: HOUR_MS },
    { key: `code daily ${email}`, maxCount: MAX_DAILY_CODES_PER_ADDRESS, windowMs: DAY_MS },
  ];
  for (const rateLimit of rateLimits) await consumeRateLimit(dependencies, rateLimit);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await getCodeReference(dependencies, email).set({
    codeHash: hashCode(dependencies, email, code),
    expiresAt: new Date(dependencies.now().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
    failedAttemptCount: 0,
  });
  await dependencies.sendMail({ to: email, ...composeMail(code, language) });
}

/** Uses up the code, and returns the id that the server issues to the signing-in device. */
export async function redeemSignInCode(
  dependencies: Dependencies,
  { email, code, requestId }: { email: string; code: string; requestId: string },
): Promise<string> {
  const reference = getCodeReference(dependencies, email);
  // A refusal is returned and not thrown, because throwing would roll back the failure count.
  const outcome = await dependencies.firestore.runTransaction(async transaction => {
    const record = (await transaction.get(reference)).data() as CodeRecord | undefined;
    if (
      !record ||
      record.expiresAt.toDate() <= dependencies.now() ||
      record.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT ||
      (record.redemption && record.redemption.requestId !== requestId)
    ) {
      return new ApiError(403, 'codeExpired', 'The address has no usable code.');
    }
    if (record.codeHash !== hashCode(dependencies, email, code)) {
      transaction.update(reference, { failedAttemptCount: record.failedAttemptCount + 1 });
      return new ApiError(403, 'codeIncorrect', 'The code does not match.');
    }
    const redemption = record.redemption ?? { requestId, deviceId: randomUUID() };
    transaction.update(reference, { redemption });
    return redemption.deviceId;
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
