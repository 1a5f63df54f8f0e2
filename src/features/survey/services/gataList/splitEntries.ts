import { MAX_GATA_LIST_ROW_COUNT } from '@contracts/limits';

import { isGataLike } from './cells';

const LIST_MARKER = /^(?:\d+[.)] |[•*–-] )/;
const GATA_LABEL = /^(?:गाटा|गाटे|खसरा|gatas?) ?(?:संख्या|नंबर|सं[0०.]?|no\.?)? ?[:-]? ?(?=\d)/i;
const SEPARATOR = /[,;|।]| (?:और|व|and|&) /i;
const SPACE_BEFORE_NUMBER = /([^/ ]) (?=\d)/g;

function splitAtSpaces(entry: string): string[] {
  if (isGataLike(entry)) return [entry];
  // One word over the limit is enough to have the list refused.
  const words = entry.replace(SPACE_BEFORE_NUMBER, '$1\n').split('\n', MAX_GATA_LIST_ROW_COUNT + 1);
  return words.every(isGataLike) ? words : [entry];
}

/** The entries of one cell of a bare list, as people type them: `गाटा 12, 13 और 14/2.` */
export function splitEntries(cell: string): string[] {
  return cell
    .replace(LIST_MARKER, '')
    .replace(GATA_LABEL, '')
    .split(SEPARATOR)
    .map(entry => entry.trim().replace(/(\d)\.$/, '$1'))
    .filter(Boolean)
    .flatMap(splitAtSpaces);
}
