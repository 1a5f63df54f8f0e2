import type { Request } from 'express';
import type { Timestamp } from 'firebase-admin/firestore';

import { ApiError } from './ApiError';
import type { Dependencies } from './dependencies';
import { hashValue } from './secrets';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

interface RateLimit {
  /** Names the action and whom it limits. It is stored only as a hash. */
  key: string;
  maxCount: number;
  windowMs: number;
}

/** Google's front end appends the true address, so earlier entries may be the caller's own. */
export function getCallerAddress(request: Request): string {
  return request.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? 'unknown';
}

/** Counts one use in a fixed window, or throws `tooManyRequests`. */
export async function consumeRateLimit(
  { firestore, serverSecret, now }: Dependencies,
  { key, maxCount, windowMs }: RateLimit,
): Promise<void> {
  const reference = firestore.doc(`rateLimits/${hashValue(serverSecret, 'rate limit', key)}`);
  await firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data() as
      { count: number; expiresAt: Timestamp } | undefined;
    const remainingMs = (stored?.expiresAt.toMillis() ?? 0) - now().getTime();
    if (!stored || remainingMs <= 0) {
      transaction.set(reference, { count: 1, expiresAt: new Date(now().getTime() + windowMs) });
    } else if (stored.count < maxCount) {
      transaction.update(reference, { count: stored.count + 1 });
    } else {
      throw new ApiError(429, 'tooManyRequests', `The limit of ${maxCount} requests is reached.`, {
        minutes: Math.ceil(remainingMs / MINUTE_MS),
      });
    }
  });
}
