import { z } from 'zod';

import { signatureSchema } from '@/domain/signature';
import { formValuesSchema } from '@/modules/forms/types';

import { TEMPLATE_IDS } from './templates';

/** Everything that the user chooses or types for one report. */
export const reportContentSchema = z.object({
  templateId: z.enum(TEMPLATE_IDS),
  language: z.enum(['hi', 'en']),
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
