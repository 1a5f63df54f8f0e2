import type { Section } from '@/modules/forms/types';

import { LOCATION_SECTION } from './commonSections';
import { complaint } from './complaint';
import { cropDamage } from './cropDamage';
import { demarcation } from './demarcation';
import { encroachment } from './encroachment';
import { inspection } from './inspection';
import { mutation } from './mutation';
import { partition } from './partition';
import { spotMemo } from './spotMemo';
import { succession } from './succession';
import type { ReportTemplate, TemplateId } from './types';
import { caste, income, residence } from './verification';

export { type ReportTemplate, TEMPLATE_IDS, type TemplateId } from './types';

export const TEMPLATES: Record<TemplateId, ReportTemplate> = {
  inspection,
  spotMemo,
  demarcation,
  succession,
  mutation,
  encroachment,
  partition,
  cropDamage,
  complaint,
  income,
  caste,
  residence,
};

/** Every section that the user fills, in the order of the form. */
export function getFormSections(template: ReportTemplate): Section[] {
  return [LOCATION_SECTION, template.letter, ...template.sections];
}
