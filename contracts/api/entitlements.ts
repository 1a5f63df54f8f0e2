import { z } from 'zod';

export const PASS_KINDS = ['survey', 'reviewer', 'ansh'] as const;
export type PassKind = (typeof PASS_KINDS)[number];

/** One period of Pro (`tier: 'pro'`) or of a pass (`passKind`). Only the server writes these. */
export const entitlementSchema = z.object({
  id: z.string(),
  tier: z.enum(['free', 'pro']),
  passKind: z.enum(PASS_KINDS).nullable(),
  employeeCode: z.string().nullable(),
  startsAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
  isTrial: z.boolean(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** What a period covers: Pro when `passKind` is null. Only a survey pass has an `employeeCode`. */
export type EntitlementScope = Pick<Entitlement, 'passKind' | 'employeeCode'>;

export function isActive({ startsAt, endsAt }: Entitlement, now: Date): boolean {
  return new Date(startsAt) <= now && now < new Date(endsAt);
}

export function hasActivePro(entitlements: Entitlement[], now: Date): boolean {
  return entitlements.some(entitlement => entitlement.tier === 'pro' && isActive(entitlement, now));
}

/** True if both periods cover the same thing, so that one extends the other. */
export function hasSameScope(first: EntitlementScope, second: EntitlementScope): boolean {
  return first.passKind === second.passKind && first.employeeCode === second.employeeCode;
}

function joinPeriods(period: Entitlement, next: Entitlement): Entitlement {
  const isConsecutive = hasSameScope(period, next) && isActive(next, new Date(period.endsAt));
  return isConsecutive ? { ...period, endsAt: next.endsAt, isTrial: next.isTrial } : period;
}

/**
 * The periods that contain `now`, most recently granted first. Each has the `endsAt` of the last
 * period that follows it without a gap, and is a trial only if no paid period follows.
 */
export function listActivePeriods(entitlements: Entitlement[], now: Date): Entitlement[] {
  // The periods of one scope are stored in chronological order.
  return entitlements
    .filter(entitlement => isActive(entitlement, now))
    .map(period => entitlements.reduce(joinPeriods, period))
    .reverse();
}
