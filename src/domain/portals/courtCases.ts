import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { normalizeDigits } from '@/domain/numbers';
import type { FormPlan } from '@contracts/portalScripts/lookups';

import { PORTAL_GROUPS } from './portalList';

export const COURTS = PORTAL_GROUPS.courts;
export type Court = (typeof COURTS)[number];

const REVENUE_CASE_PATTERN = /^[A-Z]\d{13,17}$/;
const CNR_PATTERN = /^[A-Z]{4}\d{12}$/;
/** Type, number and year, as in `WRIC/1234/2026`. */
const HIGH_COURT_CASE_PATTERN = /^([A-Z][A-Z0-9]*)[/-](\d+)[/-](\d{4})$/;

export const NEXT_HEARING_LABELS = ['Next Hearing Date', 'अगली सुनवाई', 'अगली तिथि', 'नियत तिथि'];
const DATE_PATTERN = /(?<!\d)\d{1,2}(?:st|nd|rd|th)?[ /.-](?:\d{1,2}|[a-z]+)[ /.-]\d{4}(?!\d)/i;
const DATE_FORMATS = ['d M yyyy', 'd MMMM yyyy', 'do MMMM yyyy'];

function isHighCourt(court: Court): boolean {
  return court === 'highCourtAllahabad' || court === 'highCourtLucknow';
}

export function normalizeCaseNumber(court: Court, text: string): string {
  const separator = isHighCourt(court) ? '/' : '';
  return normalizeDigits(text)
    .trim()
    .toUpperCase()
    .replace(isHighCourt(court) ? /[\s/-]+/g : /[\s-]+/g, separator);
}

/** Another shape earns a warning, never a refusal. */
export function hasUsualShape(court: Court, text: string): boolean {
  const otherPattern = court === 'districtCourts' ? CNR_PATTERN : REVENUE_CASE_PATTERN;
  const pattern = isHighCourt(court) ? HIGH_COURT_CASE_PATTERN : otherPattern;
  return pattern.test(normalizeCaseNumber(court, text));
}

/** A hearing stores its court as free text, so the number's shape decides. */
export function inferCourt(caseNumber: string, courtName: string): Court {
  if (hasUsualShape('districtCourts', caseNumber)) return 'districtCourts';
  if (!hasUsualShape('highCourtAllahabad', caseNumber)) return 'revenueCourts';
  return /lucknow|लखनऊ/i.test(courtName) ? 'highCourtLucknow' : 'highCourtAllahabad';
}

/** The court page's fields for a normalised number, or null if it cannot be split into them. */
export function createCaseFormPlan(court: Court, caseNumber: string): FormPlan | null {
  if (court === 'revenueCourts') {
    const selector = '[name="ctl00$ContentPlaceHolder_revcourt$txt_autono"]';
    return { fields: [{ selector, value: caseNumber }], submitLabel: 'प्रदर्शित करें' };
  }
  if (court === 'districtCourts') return { fields: [{ selector: '#cino', value: caseNumber }] };
  const [, type, number, year] = HIGH_COURT_CASE_PATTERN.exec(caseNumber) ?? [];
  if (!type || !number || !year) return null;
  return {
    fields: [
      { selector: '[name="case_no"]', value: number },
      { selector: '[name="case_year"]', value: year },
      { selector: '[name="case_type"]', value: type },
    ],
  };
}

/** Reads the first day-month-year date in `text`, as the start of that local day. */
export function parseHearingDate(text: string): Date | undefined {
  const dateText = DATE_PATTERN.exec(normalizeDigits(text))?.[0].replace(/[/.-]/g, ' ') ?? '';
  return DATE_FORMATS.map(format => parse(dateText, format, new Date(0))).find(isValid);
}
