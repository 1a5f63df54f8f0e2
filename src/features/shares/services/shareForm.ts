import { z } from 'zod';

import { normalizeDigits } from '@/domain/numbers';
import { colleagueCodeSchema, expiryDaysSchema, pinSchema } from '@contracts/api/shares';

import type { ShareSettings } from './createShareUpload';

const typedTextSchema = z.string().transform(text => normalizeDigits(text).trim());

export const typedPinSchema = typedTextSchema.pipe(pinSchema);

const commonFields = {
  pin: typedTextSchema.pipe(z.literal('').or(pinSchema)),
  expiryDays: expiryDaysSchema,
};

export const shareFormSchema = z
  .discriminatedUnion('audience', [
    z.object({ ...commonFields, audience: z.literal('link'), colleagueCode: z.string() }),
    z.object({
      ...commonFields,
      audience: z.literal('colleague'),
      colleagueCode: typedTextSchema.pipe(colleagueCodeSchema),
    }),
  ])
  .transform(({ audience, colleagueCode, pin, expiryDays }): ShareSettings => ({
    colleagueCode: audience === 'colleague' ? colleagueCode : null,
    pin: pin || null,
    expiryDays,
  }));

export type ShareFormValues = z.input<typeof shareFormSchema>;
