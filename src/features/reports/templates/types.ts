import type { FieldSection, LocalizedText, Section } from '@/modules/forms/types';

export const TEMPLATE_IDS = [
  'inspection',
  'spotMemo',
  'demarcation',
  'succession',
  'mutation',
  'encroachment',
  'partition',
  'cropDamage',
  'complaint',
  'income',
  'caste',
  'residence',
] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];

export interface ReportTemplate {
  /** Shown in the list of templates and used in the file name. */
  name: LocalizedText;
  description: LocalizedText;
  /** The printed heading. */
  title: LocalizedText;
  /** The section of the Revenue Code, printed under the heading. */
  provision?: LocalizedText;
  /** Addressee, subject, reference and opening sentence, which are laid out as a letter. */
  letter: FieldSection;
  /** Printed in order after the letter. */
  sections: Section[];
  closing: LocalizedText;
  /** The saved drawing that the report can carry. */
  drawing?: 'measurement' | 'familyTree';
  isLandscape?: boolean;
}
