import { normalizeDigits } from './numbers';

const ABBREVIATION_MARK = /([\u0900-\u0963a-z])(?:0(?!\d)|[.॰])+/gi;
const DIGIT_OR_LETTER_RUN = /\d+|[^\d/]+/g;

/**
 * The canonical form of a gata number, for matching: ASCII digits, no whitespace, and no
 * abbreviation mark (`0`, `०` or a full stop straight after a letter). `९२ मि०` becomes `92मि`.
 */
export function normalizeGataNumber(text: string): string {
  return normalizeDigits(text).replace(/\s+/g, '').replace(ABBREVIATION_MARK, '$1');
}

function compareSegments(first: string, second: string): number {
  const isNumericPair = /^\d/.test(first) && /^\d/.test(second);
  if (isNumericPair) {
    return Number(first) - Number(second);
  }
  // Code point order puts digits first, then the Devanagari letters in alphabetical order.
  return Number(first > second) - Number(first < second);
}

/** Orders by base number, then by suffix: `16`, `16/2`, `16/10`, `16क`, `108`. */
export function compareGataNumbers(first: string, second: string): number {
  const firstSegments = normalizeGataNumber(first).match(DIGIT_OR_LETTER_RUN) ?? [];
  const secondSegments = normalizeGataNumber(second).match(DIGIT_OR_LETTER_RUN) ?? [];
  for (const [index, firstSegment] of firstSegments.entries()) {
    const order = compareSegments(firstSegment, secondSegments[index] ?? '');
    if (order !== 0) {
      return order;
    }
  }
  return firstSegments.length - secondSegments.length;
}
