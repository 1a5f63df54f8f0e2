import { z } from 'zod';

import { accountSchema } from './accounts';
import { defineEndpoint } from './endpoint';
import { PASS_KINDS, type PassKind } from './entitlements';

export const TRIAL_DAY_COUNT = 1;
export const MAX_EMPLOYEE_CODE_LENGTH = 40;

/** Keyed by the product id in both stores. A `passKind` of null is Pro. */
export const PRODUCTS = {
  survey_7_days: { passKind: 'survey', dayCount: 7 },
  survey_30_days: { passKind: 'survey', dayCount: 30 },
  reviewer_7_days: { passKind: 'reviewer', dayCount: 7 },
  ansh_1_day: { passKind: 'ansh', dayCount: 1 },
  ansh_3_days: { passKind: 'ansh', dayCount: 3 },
  ansh_7_days: { passKind: 'ansh', dayCount: 7 },
  pro_30_days: { passKind: null, dayCount: 30 },
  pro_365_days: { passKind: null, dayCount: 365 },
} as const satisfies Record<string, { passKind: PassKind | null; dayCount: number }>;

export type ProductId = keyof typeof PRODUCTS;
export const PRODUCT_IDS = Object.keys(PRODUCTS) as ProductId[];
export const productIdSchema = z.enum(PRODUCT_IDS);

/** The products of a pass, or of Pro for null, shortest first. */
export function listProductIds(passKind: PassKind | null): ProductId[] {
  return PRODUCT_IDS.filter(id => PRODUCTS[id].passKind === passKind);
}

/** Free text, because the portals differ. */
export const employeeCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .min(1)
  .max(MAX_EMPLOYEE_CODE_LENGTH);

export function needsEmployeeCode(passKind: PassKind | null): boolean {
  return passKind === 'survey';
}

export const receiptSchema = z.object({
  store: z.enum(['play', 'appStore']),
  productId: productIdSchema,
  /** Play's purchase token, or the App Store's signed transaction. */
  token: z.string().min(1).max(20_000),
});

export type Receipt = z.infer<typeof receiptSchema>;

const trialRequestSchema = z
  .object({ passKind: z.enum(PASS_KINDS), employeeCode: employeeCodeSchema.nullable() })
  .refine(body => needsEmployeeCode(body.passKind) === (body.employeeCode !== null));

export type TrialRequest = z.infer<typeof trialRequestSchema>;

const purchaseRequestSchema = z
  .object({ productId: productIdSchema, employeeCode: employeeCodeSchema.nullable() })
  .refine(
    body => needsEmployeeCode(PRODUCTS[body.productId].passKind) === (body.employeeCode !== null),
  );

export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export const startTrial = defineEndpoint('startTrial', trialRequestSchema, accountSchema);

/** Precedes the payment. The store copies `accountToken` into the receipt. */
export const preparePurchase = defineEndpoint(
  'preparePurchase',
  purchaseRequestSchema,
  z.object({ accountToken: z.uuid() }),
);

/** Idempotent: a replayed receipt returns the same `entitlementId` and grants nothing. */
export const redeemReceipt = defineEndpoint(
  'redeemReceipt',
  receiptSchema,
  z.object({ entitlementId: z.string(), account: accountSchema }),
);
