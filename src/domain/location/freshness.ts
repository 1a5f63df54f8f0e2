/** A fix older than this no longer says where the phone is. */
export const MAX_FIX_AGE_MS = 5_000;

/** A corner or photo whose accuracy radius exceeds this carries a warning. */
export const MAX_GOOD_ACCURACY_M = 10;

export interface FixArrival {
  /** From the receiver. */
  timestampMs: number;
  /** From the phone's clock, which may be wrong by any amount. */
  receivedAtMs: number;
}

function getLagMs({ timestampMs, receivedAtMs }: FixArrival): number {
  return receivedAtMs - timestampMs;
}

/**
 * Tells a live fix from a cached one. A live fix is newer than the one before it, and either agrees
 * with the phone's clock or, where that clock is wrong, lags it by as much as the one before did.
 */
export function isLiveFix(arrival: FixArrival, previous: FixArrival | null): boolean {
  if (previous && arrival.timestampMs <= previous.timestampMs) return false;
  if (Math.abs(getLagMs(arrival)) <= MAX_FIX_AGE_MS) return true;
  return previous !== null && Math.abs(getLagMs(arrival) - getLagMs(previous)) <= MAX_FIX_AGE_MS;
}

export function hasFixExpired(receivedAtMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - receivedAtMs) > MAX_FIX_AGE_MS;
}
