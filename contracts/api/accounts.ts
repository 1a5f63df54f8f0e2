import { z } from 'zod';

import { defineEndpoint, emptyBodySchema } from './endpoint';
import { entitlementSchema, PASS_KINDS } from './entitlements';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_PRO_DEVICE_COUNT = 2;
export const MAX_NAME_LENGTH = 60;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const accountSchema = z.object({
  uid: z.string(),
  email: z.string(),
  /** The name that colleagues see; empty until the user sets it. */
  name: z.string(),
  colleagueCode: z.string(),
  entitlements: z.array(entitlementSchema),
  /** The default reads an account that was cached without this field. */
  usedTrials: z.array(z.enum(PASS_KINDS)).default([]),
  devices: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      /** For the current device, the server's time of this response. */
      lastSeen: z.iso.datetime(),
      isCurrent: z.boolean(),
      /** True for the at most two devices on which Pro works. */
      hasProSlot: z.boolean(),
    }),
  ),
});

export type Account = z.infer<typeof accountSchema>;
export type Device = Account['devices'][number];

export function getCurrentDevice(account: Account | null | undefined): Device | undefined {
  return account?.devices.find(device => device.isCurrent);
}

export const requestCode = defineEndpoint(
  'requestCode',
  z.object({ email: emailSchema, language: z.enum(['hi', 'en']) }),
  emptyBodySchema,
);

export const verifyCode = defineEndpoint(
  'verifyCode',
  z.object({
    email: emailSchema,
    code: z.string().length(SIGN_IN_CODE_LENGTH),
    deviceName: z.string().min(1).max(MAX_NAME_LENGTH),
    /** A retry with the same id succeeds again, although the code is single-use. */
    requestId: z.uuid(),
  }),
  z.object({ customToken: z.string() }),
);

export const getAccount = defineEndpoint('getAccount', emptyBodySchema, accountSchema);

export const removeDevice = defineEndpoint(
  'removeDevice',
  z.object({ deviceId: z.uuid() }),
  emptyBodySchema,
);

export const deleteAccount = defineEndpoint('deleteAccount', emptyBodySchema, emptyBodySchema);
