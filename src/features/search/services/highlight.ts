import type { SearchTerm } from './searchTerms';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const DEVANAGARI_DIGITS = '०१२३४५६७८९';
const WORD_CHARACTER = '\\p{L}\\p{N}\\p{M}';
/** What folding removes, and the space that PDF text can have inside a word. */
const IGNORED_CHARACTERS = '(?:\\u093C|\\u200B|\\u200C|\\u200D|\\u00AD)* ?';
const LEADING_CONTEXT_LENGTH = 30;
const SNIPPET_LENGTH = 110;

/** The inverse of folding: a pattern for every character that folds to this one. */
function createCharacterPattern(character: string): string {
  if (/\d/.test(character)) return `[${character}${DEVANAGARI_DIGITS[Number(character)]}]`;
  return character === '\u0902' ? '[\\u0901\\u0902]' : character;
}

/** Matches from the start of a term to the end of its word, so that no syllable is cut. */
export function createHighlightPattern(terms: SearchTerm[]): RegExp {
  const termPatterns = terms.map(tokens =>
    tokens
      .map(token => Array.from(token, createCharacterPattern).join(IGNORED_CHARACTERS))
      .join(`${IGNORED_CHARACTERS}[^${WORD_CHARACTER}]+`),
  );
  const pattern = `(?<![${WORD_CHARACTER}])((?:${termPatterns.join('|')})[${WORD_CHARACTER}]*)`;
  return new RegExp(pattern, 'iu');
}

export function highlightText(text: string, pattern: RegExp): TextSegment[] {
  // Splitting on a pattern with one group puts the matches at the odd indexes.
  return text
    .normalize('NFD')
    .split(pattern)
    .map((part, partIndex) => ({ text: part.normalize('NFC'), isMatch: partIndex % 2 === 1 }))
    .filter(segment => segment.text !== '');
}

/** The whole words around the first match, or the start of the text if nothing matches. */
export function createSnippet(content: string, pattern: RegExp): TextSegment[] {
  const text = content.normalize('NFD').replace(/\s+/g, ' ');
  const contextIndex = text.search(pattern) - LEADING_CONTEXT_LENGTH;
  const startIndex = contextIndex > 0 ? text.lastIndexOf(' ', contextIndex) + 1 : 0;
  const spaceIndex = text.indexOf(' ', startIndex + SNIPPET_LENGTH);
  const endIndex = spaceIndex === -1 ? text.length : spaceIndex;
  const prefix = startIndex > 0 ? '…' : '';
  const suffix = endIndex < text.length ? '…' : '';
  return highlightText(prefix + text.slice(startIndex, endIndex) + suffix, pattern);
}
