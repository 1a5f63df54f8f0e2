import {
  type Entitlement,
  type EntitlementScope,
  hasSameScope,
  listActivePeriods,
} from '@contracts/api/entitlements';

import { DAY_MS } from '../core/rateLimit';

interface Grant extends EntitlementScope {
  id: string;
  dayCount: number;
  isTrial: boolean;
}

function addMilliseconds(time: string, durationMs: number): string {
  return new Date(Date.parse(time) + durationMs).toISOString();
}

/** The new period starts at `now`, or where the active periods of the same scope end. */
export function appendPeriod(
  entitlements: Entitlement[],
  { dayCount, ...grant }: Grant,
  now: Date,
): Entitlement[] {
  const active = listActivePeriods(entitlements, now).find(period => hasSameScope(period, grant));
  const startsAt = active?.endsAt ?? now.toISOString();
  const endsAt = addMilliseconds(startsAt, dayCount * DAY_MS);
  const tier = grant.passKind === null ? 'pro' : 'free';
  return [...entitlements, { ...grant, tier, startsAt, endsAt }];
}

/** Later periods of the same scope keep their length and move earlier, so that no gap opens. */
export function removePeriod(entitlements: Entitlement[], id: string, now: Date): Entitlement[] {
  const removed = entitlements.find(period => period.id === id);
  if (!removed) return entitlements;
  const endMs = Date.parse(removed.endsAt);
  const unusedMs = Math.max(0, endMs - Math.max(Date.parse(removed.startsAt), now.getTime()));
  return entitlements
    .filter(period => period !== removed)
    .map(period =>
      hasSameScope(period, removed) && Date.parse(period.startsAt) >= endMs
        ? {
            ...period,
            startsAt: addMilliseconds(period.startsAt, -unusedMs),
            endsAt: addMilliseconds(period.endsAt, -unusedMs),
          }
        : period,
    );
}
