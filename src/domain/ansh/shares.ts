import Fraction from 'fraction.js';

import { normalizeDigits, normalizeNumberText } from '../numbers';

const SHARE_SUM_TOLERANCE = new Fraction(1, 1000);

function parseExactNumber(text: string): Fraction | null {
  const normalizedText = normalizeNumberText(text);
  return normalizedText === null ? null : new Fraction(normalizedText);
}

function parseRatio(text: string): Fraction | null {
  if (text.endsWith('%')) {
    return parseExactNumber(text.slice(0, -1))?.div(100) ?? null;
  }
  const [numeratorText = '', denominatorText = '1', ...extraSegments] = text.split('/');
  const numerator = parseExactNumber(numeratorText);
  const denominator = parseExactNumber(denominatorText);
  if (!numerator || !denominator?.gt(0) || extraSegments.length > 0) {
    return null;
  }
  return numerator.div(denominator);
}

/** Parses `1/3`, `0.25` or `25%` exactly. Returns null unless the share is in the range (0, 1]. */
export function parseShare(text: string): Fraction | null {
  const share = parseRatio(normalizeDigits(text).trim());
  return share?.gt(0) && share.lte(1) ? share : null;
}

/** In lowest terms: `1/6`, or `1` for the whole. */
export function formatShare(share: Fraction): string {
  return share.toFraction();
}

export function sumShares(shares: readonly Fraction[]): Fraction {
  return shares.reduce((sum, share) => sum.add(share), new Fraction(0));
}

/** 1 minus the sum of `shares`; negative when they exceed the whole. */
export function getRemainingShare(shares: readonly Fraction[]): Fraction {
  return new Fraction(1).sub(sumShares(shares));
}

/** Scales `shares` to sum to exactly 1. Returns null if their sum is outside 1 ± 0.001. */
export function normalizeShares(shares: readonly Fraction[]): Fraction[] | null {
  if (getRemainingShare(shares).abs().gt(SHARE_SUM_TOLERANCE)) {
    return null;
  }
  const sum = sumShares(shares);
  return shares.map(share => share.div(sum));
}
