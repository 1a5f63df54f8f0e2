import { foldSearchText } from '@/domain/searchText';

/** The characters that the index's tokenizer keeps inside a token. */
const TOKEN = /[\p{L}\p{N}\p{M}]+/gu;
/** A consonant cluster with its vowel signs. */
const SYLLABLE = /(?:[क-ह]्)*[ऄ-ह]\p{M}*/gu;
const MAX_TERM_COUNT = 8;
/** A pasted page with no spaces would be one phrase of thousands of tokens. */
const MAX_QUERY_LENGTH = 200;
const MAX_SPLIT_SYLLABLE_COUNT = 6;

/** One typed word as index tokens: `45/2` is the two tokens 45 and 2. */
export type SearchTerm = string[];

export function parseSearchTerms(query: string): SearchTerm[] {
  return foldSearchText(query.slice(0, MAX_QUERY_LENGTH))
    .split(/\s+/)
    .map(word => Array.from(word.match(TOKEN) ?? []))
    .filter(tokens => tokens.length > 0)
    .slice(0, MAX_TERM_COUNT);
}

function toPrefixPhrase(tokens: string[]): string {
  return `"${tokens.join(' ')}"*`;
}

/** An FTS5 expression that needs every term, each as a prefix. */
export function createMatchExpression(terms: SearchTerm[]): string {
  return terms.map(toPrefixPhrase).join(' AND ');
}

/** Every way of cutting `syllables` into consecutive tokens. */
function listSplits([first = '', ...rest]: string[]): string[][] {
  if (rest.length === 0) return [[first]];
  return listSplits(rest).flatMap(([head, ...tail]) => [
    [first + head, ...tail],
    [first, head ?? '', ...tail],
  ]);
}

/** Also matches a Hindi word with spaces between its syllables, as text from a PDF can have. */
export function createSplitWordExpression(terms: SearchTerm[]): string {
  const expressions = terms.map(tokens => {
    const word = tokens.join(' ');
    const syllables = Array.from(word.match(SYLLABLE) ?? []);
    const canSplit = syllables.join('') === word && syllables.length <= MAX_SPLIT_SYLLABLE_COUNT;
    return `(${(canSplit ? listSplits(syllables) : [tokens]).map(toPrefixPhrase).join(' OR ')})`;
  });
  return expressions.join(' AND ');
}
