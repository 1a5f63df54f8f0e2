import { normalizeGataNumber } from '@/domain/gata';
import { normalizeDigits } from '@/domain/numbers';
import type { SEARCH_FIELDS } from '@contracts/portalScripts/lookups';

export const LAND_RECORD_KINDS = ['khatauni', 'dispute', 'r6', 'khasra', 'certified'] as const;

export type LandRecordKind = (typeof LAND_RECORD_KINDS)[number];
export type SearchField = (typeof SEARCH_FIELDS)[number];

const KHATA_DIGIT_COUNT = 5;

/** Returns the form that the portal uses, or null if `text` cannot be searched for. */
export function parseSearchText(field: SearchField, text: string): string | null {
  if (field === 'holder') return text.trim().replace(/\s+/g, ' ') || null;
  if (field === 'gata') {
    const gataNumber = normalizeGataNumber(text);
    return /^\d/.test(gataNumber) ? gataNumber : null;
  }
  const digits = normalizeDigits(text).trim();
  return /^\d{1,5}$/.test(digits) ? digits.padStart(KHATA_DIGIT_COUNT, '0') : null;
}
