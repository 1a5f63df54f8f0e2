import { z } from 'zod';

import { MAX_SHARE_BYTES } from '../limits';
import { SHARE_PIN_PATTERN } from '../shareAccess';
import { defineEndpoint, emptyBodySchema } from './endpoint';

export const MAX_FREE_SHARE_COUNT = 3;
export const MIN_EXPIRY_DAYS = 1;
export const MAX_EXPIRY_DAYS = 30;
export const DEFAULT_EXPIRY_DAYS = 7;

export const pinSchema = z.string().regex(SHARE_PIN_PATTERN);
export const expiryDaysSchema = z.int().min(MIN_EXPIRY_DAYS).max(MAX_EXPIRY_DAYS);
export const colleagueCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[0-9A-Z]{8}$/);

const keySchema = z.base64url().length(43);
const shareIdBodySchema = z.object({ shareId: z.uuid() });

const shareSummarySchema = z.object({
  id: z.uuid(),
  /** `disabled` follows too many wrong PINs, and only the owner can undo it. */
  status: z.enum(['uploading', 'active', 'locked', 'disabled', 'expired', 'revoked']),
  senderName: z.string(),
  /** Null for a link. */
  recipientName: z.string().nullable(),
  hasPin: z.boolean(),
  sizeBytes: z.number(),
  createdAt: z.iso.datetime(),
  endsAt: z.iso.datetime(),
});

export type ShareSummary = z.infer<typeof shareSummarySchema>;
export type ShareStatus = ShareSummary['status'];

export function hasShareEnded(status: ShareStatus): boolean {
  return status === 'expired' || status === 'revoked';
}

export const findColleague = defineEndpoint(
  'findColleague',
  z.object({ code: colleagueCodeSchema }),
  z.object({ name: z.string() }),
);

const newShareSchema = shareIdBodySchema.extend({
  sizeBytes: z.int().positive().max(MAX_SHARE_BYTES),
  expiryDays: expiryDaysSchema,
  pin: pinSchema.nullable(),
  /** Null for a link, whose key the server never receives. */
  colleague: z.object({ code: colleagueCodeSchema, key: keySchema }).nullable(),
});

export type NewShare = z.infer<typeof newShareSchema>;

/** Reserves a share for upload. The phone chooses `shareId`, so that a retry reserves no second one. */
export const createShare = defineEndpoint('createShare', newShareSchema, emptyBodySchema);

/** Makes an uploaded share available, and starts its expiry period. */
export const finishShare = defineEndpoint('finishShare', shareIdBodySchema, shareSummarySchema);

export const revokeShare = defineEndpoint('revokeShare', shareIdBodySchema, emptyBodySchema);

/** Clears the count of wrong PINs, and with it any lock. */
export const enableShare = defineEndpoint('enableShare', shareIdBodySchema, emptyBodySchema);

export const listShares = defineEndpoint(
  'listShares',
  emptyBodySchema,
  z.object({ sent: z.array(shareSummarySchema), received: z.array(shareSummarySchema) }),
);

const openedShareSchema = z.object({
  share: shareSummarySchema,
  /** Must accompany every chunk request. */
  ticket: z.string(),
  /** Null for a link. */
  key: keySchema.nullable(),
});

export type OpenedShare = z.infer<typeof openedShareSchema>;

/** A link needs no account. A share to a colleague needs that colleague's token. */
export const openShare = defineEndpoint(
  'openShare',
  shareIdBodySchema.extend({ pin: pinSchema.nullable() }),
  openedShareSchema,
);
