import { normalizeGataNumber } from '@/domain/gata';
import { normalizeDigits, normalizeNumberText } from '@/domain/numbers';

const MAX_GATA_LENGTH = 30;
const LETTER = '[अ-ह]\\u093C?(?:्[क-ह])?|[kg]h?a|[a-z]';
const MINJUMLA = 'मि(?:न(?:जुमला)?)?|min?';
const MARK = '[0०.॰]?';
// After a space only a letter or "मि" is a suffix, so that "12 धान" is never taken for a gata.
const SUFFIX = `(?:[\\u0900-\\u0963]{1,8}|[ -]?(?:${MINJUMLA}|${LETTER}))${MARK}`;
const PART = `[1-9]\\d{0,4}(?:${SUFFIX}(?: ?(?:${MINJUMLA})${MARK})?)?`;
const GATA_NUMBER = new RegExp(`^${PART}(?: ?/ ?(?:${PART}|${SUFFIX}))*$`, 'i');

const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?|' +
  '(?:जन|फ\\u093C?र|मार्च|अप्रै|मई|जून|जुल|अग|सित|अक्[टत]|नव|दिस)[\\u0900-\\u0963॰.]*';
const DATE_PATTERNS = [
  `\\d{1,2}[-/ ](?:${MONTH})(?:[-/ ,]+\\d{2,4})?`,
  `(?:${MONTH})[-/ ]\\d{1,4}(?:[-/ ,]+\\d{2,4})?`,
  '[0-3]?\\d[-/.][0-3]?\\d[-/.](?:(?:19|20)\\d\\d|[02-9]\\d)',
  '(?:19|20)\\d\\d[-/.][01]\\d[-/.][0-3]\\d',
  // A subdivision is never written with a leading zero.
  '(?:0\\d[-/][0-3]?\\d|[0-3]?\\d[-/]0\\d)(?:[-/]\\d\\d)?',
];
const DATE = new RegExp(`^(?:${DATE_PATTERNS.join('|')})(?:[ T]\\d{1,2}:\\d\\d.*)?$`, 'i');
/** A date in a cell formatted as a number is its day count since 1900: these are 2000 to 2049. */
const DATE_SERIAL_RANGE = { min: 36_526, max: 54_788 };

const SCIENTIFIC_NUMBER = /^\d(?:[.,]\d+)?e\+\d+$|^\d[.,]\d+e\d+$/i;
const FORMULA_ERROR = /^#(?:#+|N\/A|NAME\?|REF!|VALUE!|DIV\/0!|NUM!)$/;
/** Saving in a Western code page leaves question marks; reading UTF-8 as one leaves `à¤`. */
const LOST_HINDI = /\?\?|^[\d/]+\?|à[¤¥]|\uFFFD/;
const PLAIN_DECIMAL = /^\d+\.\d+$/;
const HECTARE_UNIT = / ?(?:हेक्टेयर|हे[0०.॰]?|hectares?|ha\.?)$/i;

const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const TEXT_MARKER = /^="(.*)"$|^'(.*)$/;
/** A lone `०` after a letter is the abbreviation mark of a name such as `मो० रफी`. */
const DEVANAGARI_NUMBER = /(^|[^\u0900-\u0963])[०-९]+|[१-९][०-९]*/g;
const UNCLEAN_CHARACTER = /[^\u0900-\u0963\w./]/;

/** Removes padding and a spreadsheet's text markers (`="12/3"`, `'12/3`); digits become ASCII. */
export function cleanCell(cell: string): string {
  if (!UNCLEAN_CHARACTER.test(cell)) return cell;
  const text = cell.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
  return text.replace(TEXT_MARKER, '$1$2').replace(DEVANAGARI_NUMBER, normalizeDigits);
}

export function isSpreadsheetDate(cell: string): boolean {
  const serial = /^\d{5}$/.test(cell) ? Number(cell) : 0;
  return DATE.test(cell) || (serial >= DATE_SERIAL_RANGE.min && serial <= DATE_SERIAL_RANGE.max);
}

/** Damage that is recognisable in any column. */
export function findDamage(cell: string): 'scientificNumber' | 'formulaError' | 'lostHindi' | null {
  if (SCIENTIFIC_NUMBER.test(cell)) return 'scientificNumber';
  if (FORMULA_ERROR.test(cell)) return 'formulaError';
  return LOST_HINDI.test(cell) ? 'lostHindi' : null;
}

/** Returns the canonical number, or null if `cell` is not a gata number. */
export function parseGataNumber(cell: string): string | null {
  const isValid =
    cell.length <= MAX_GATA_LENGTH && GATA_NUMBER.test(cell) && !isSpreadsheetDate(cell);
  return isValid ? normalizeGataNumber(cell) : null;
}

/** True for a gata number, and for what a spreadsheet makes of one. */
export function isGataLike(cell: string): boolean {
  return parseGataNumber(cell) !== null || isSpreadsheetDate(cell);
}

export function parseUniqueCode(cell: string): string | null {
  const digits = cell.replace(/[ -]/g, '');
  return /^\d{16}$/.test(digits) ? digits : null;
}

/** Keeps the decimals as written. A comma is refused: `1,250` could be 1.25 or 1250. */
export function parseArea(cell: string): string | null {
  if (PLAIN_DECIMAL.test(cell)) return cell;
  return /[,-]|\d \d/.test(cell) ? null : normalizeNumberText(cell.replace(HECTARE_UNIT, ''));
}
