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

export function isActive({ startsAt, endsAt }: Entitlement, now: Date): boolean {
  return new Date(startsAt) <= now && now < new Date(endsAt);
}

export function hasActivePro(entitlements: Entitlement[], now: Date): boolean {
  return entitlements.some(entitlement => entitlement.tier === 'pro' && isActive(entitlement, now));
}
