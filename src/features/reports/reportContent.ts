import { z } from 'zod';

import { parsePositiveNumber } from '@/domain/numbers';
import { signatureSchema } from '@/domain/signature';
import { LANGUAGES } from '@/i18n/languages';
import { formValuesSchema } from '@/modules/forms/types';
import { BYTES_PER_KB } from '@contracts/limits';

import { TEMPLATE_IDS } from './templates';

/** Everything that the user chooses or types for one report. */
export const reportContentSchema = z.object({
  templateId: z.enum(TEMPLATE_IDS),
  language: z.enum(LANGUAGES),
  values: formValuesSchema,
  photoItemIds: z.array(z.string()),
  /** Measurements or family trees, as the template's `drawing` says. */
  drawingItemIds: z.array(z.string()),
  enclosureItemIds: z.array(z.string()),
  signature: signatureSchema.nullable(),
  /** As typed. Empty for no limit. */
  maxSizeKb: z.string(),
});

export type ReportContent = z.infer<typeof reportContentSchema>;

export interface Report {
  id: string;
  workFileId: string | null;
  visitId: string | null;
  content: ReportContent;
}

/** What a new report is prefilled from. */
export interface ReportSource {
  workFileId?: string;
  visitId?: string;
}

/** Null when there is no limit, or `maxSizeKb` is not a positive number. */
export function getMaxSizeBytes({ maxSizeKb }: ReportContent): number | null {
  const sizeKb = parsePositiveNumber(maxSizeKb);
  return sizeKb === null ? null : Math.ceil(sizeKb * BYTES_PER_KB);
}

export function isMaxSizeInvalid(content: ReportContent): boolean {
  return content.maxSizeKb.trim() !== '' && getMaxSizeBytes(content) === null;
}
