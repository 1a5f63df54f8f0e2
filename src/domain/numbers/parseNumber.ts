import { removeInvisibleMarks } from '../removeInvisibleMarks';

const DEVANAGARI_ZERO_CODE = 0x0966;
const UNGROUPED_INTEGER = /^\d*$/;
const INDIAN_GROUPED_INTEGER = /^[1-9]\d?(,\d{2})*,\d{3}$/;
const WESTERN_GROUPED_INTEGER = /^[1-9]\d{0,2}(,\d{3})+$/;
const NUMBER_PARTS = /^(-?)([\d,]*)(?:\.(\d*))?$/;

/** Replaces Devanagari digits with ASCII digits, and drops the invisible marks of pasted text. */
export function normalizeDigits(text: string): string {
  return removeInvisibleMarks(text).replace(/[०-९]/g, digit =>
    String(digit.charCodeAt(0) - DEVANAGARI_ZERO_CODE),
  );
}

/**
 * Returns `text` as a plain decimal such as `-1234.5`, or null if it is not a number. Group
 * separators must be in valid positions, so that a mistyped `1,5` is never read as 15.
 */
export function normalizeNumberText(text: string): string | null {
  const match = NUMBER_PARTS.exec(normalizeDigits(text).trim().replace(/,?\s+/g, ','));
  if (!match) {
    return null;
  }
  const [, sign, integerPart = '', fractionPart = ''] = match;
  const hasValidGrouping = [
    UNGROUPED_INTEGER,
    INDIAN_GROUPED_INTEGER,
    WESTERN_GROUPED_INTEGER,
  ].some(pattern => pattern.test(integerPart));
  if (!hasValidGrouping || integerPart + fractionPart === '') {
    return null;
  }
  const integerDigits = integerPart.replace(/,/g, '') || '0';
  return fractionPart ? `${sign}${integerDigits}.${fractionPart}` : `${sign}${integerDigits}`;
}

/** Accepts Devanagari digits, Indian or Western digit grouping and surrounding whitespace. */
export function parseNumber(text: string): number | null {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === null) {
    return null;
  }
  // Adding 0 turns a typed `-0` into 0.
  const value = Number(normalizedText) + 0;
  return Math.abs(value) <= Number.MAX_SAFE_INTEGER ? value : null;
}

export function parsePositiveNumber(text: string): number | null {
  const value = parseNumber(text);
  return value !== null && value > 0 ? value : null;
}

/** Parses a non-negative integer. */
export function parseCount(text: string): number | null {
  const value = parseNumber(text);
  return value !== null && Number.isInteger(value) && value >= 0 ? value : null;
}
