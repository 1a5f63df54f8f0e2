import { z } from 'zod';

import { signatureSchema } from '@/domain/signature';
import type { Language } from '@/i18n/languages';

/** A form holds both wordings, because a document's language is independent of the interface's. */
export type LocalizedText = Record<Language, string>;

/**
 * `identifier`: a khata, gata, share or reference number, which is text although it looks numeric.
 * Every value is stored as text: `date` as dd/MM/yyyy, `time` as HH:mm and the rest as typed.
 */
export type FieldType =
  | 'text'
  | 'paragraph'
  | 'identifier'
  | 'date'
  | 'time'
  | 'hectares'
  | 'rupees'
  | 'metres'
  | 'percent'
  | 'integer';

export interface Field {
  id: string;
  type: FieldType;
  label: LocalizedText;
  /** Offered as one-tap answers. A value equal to one of them is printed in the document's language. */
  options?: LocalizedText[];
  /** Used until the user edits the field. `{{fieldId}}` inserts another field's value. */
  defaultText?: LocalizedText;
  /** The ID of the known value that prefills this field, when it is not `id`. */
  sourceId?: string;
  /** The ID of a sibling numeric field that this one may not exceed. */
  maximumFieldId?: string;
  /** For a date: it can be changed but not cleared. */
  isRequired?: boolean;
  /** For a column: whether the table's totals row sums it. */
  hasTotal?: boolean;
}

export interface FieldSection {
  kind: 'fields';
  id: string;
  title: LocalizedText;
  fields: Field[];
  /** Shown as a summary until tapped, because its fields are normally prefilled. */
  startsCollapsed?: boolean;
}

export interface TableSection {
  kind: 'table';
  id: string;
  title: LocalizedText;
  addRowLabel: LocalizedText;
  columns: Field[];
  /** The columns that describe a row in the form, its title first. Defaults to all. */
  summaryColumnIds?: string[];
  /** Offers Paste beside the title as well as in the menu. */
  isLongList?: boolean;
  /** The ID of the known table that prefills this one, when it is not `id`. */
  sourceId?: string;
  rowAttachment?: 'photo' | 'signature';
  /** The printed table is padded to this many rows, to be completed by hand. */
  minimumRowCount?: number;
}

export type Section = FieldSection | TableSection;

const fieldValuesSchema = z.record(z.string(), z.string());

const tableRowSchema = z.object({
  cells: fieldValuesSchema,
  photoItemId: z.string().optional(),
  signature: signatureSchema.optional(),
});

export const formValuesSchema = z.object({
  fields: fieldValuesSchema,
  tables: z.record(z.string(), z.array(tableRowSchema)),
});

export type FieldValues = z.infer<typeof fieldValuesSchema>;
export type TableRow = z.infer<typeof tableRowSchema>;
export type FormValues = z.infer<typeof formValuesSchema>;
