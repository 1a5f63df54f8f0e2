import { normalizeGataNumber } from '../gata';
import { normalizeDigits, normalizeNumberText } from '../numbers/parseNumber';

const YES_WORDS = ['yes', 'y', 'true', 'हां', 'हा', 'सिंचित', 'irrigated', '✓', '✔'];
const NO_WORDS = ['no', 'n', 'false', 'नहीं', 'नही', 'असिंचित', 'unirrigated', '✗', '✘'];
const BLANK_TEXT = /^([-–—]*|n\/?a|nil|null)$/;
const HECTARE_SUFFIX = /\s*\(?(हे(0|\.|॰)?|हेक्टेयर|हेक्टर|ha\.?|hectares?)\)?$/;
const NAME_PARTS_SEPARATOR = /\s*[()]\s*-?|\s+[-/]\s+|-(?=\d{3,}$)/;

/** Folds the differences that do not change a value: case, digits, spacing, nukta and nasal marks. */
export function normalizeValue(text: string): string {
  return normalizeDigits(text)
    .normalize('NFD')
    .replace(/[\uE000-\uF8FF]|\u200C|\u200D|\u093C/g, '')
    .replace(/\u0901/g, '\u0902')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

export function isBlankValue(text: string): boolean {
  return BLANK_TEXT.test(normalizeValue(text));
}

/** Returns null unless `text` is a word for a switch's state. */
export function parseSwitchValue(text: string): boolean | null {
  const word = normalizeValue(text);
  if (YES_WORDS.includes(word)) return true;
  return NO_WORDS.includes(word) ? false : null;
}

/** Digits are compared as text, since a double would merge two 16-digit codes. */
function toCanonicalNumber(text: string): string | null {
  const decimal = normalizeNumberText(text.replace(HECTARE_SUFFIX, ''));
  return (
    decimal &&
    decimal
      .replace(/^(-?)0+(?=\d)/, '$1')
      .replace(/(\.\d*?)0+$/, '$1')
      .replace(/\.$/, '')
  );
}

function getScript(text: string): string {
  if (/[\u0900-\u097F]/.test(text)) return 'devanagari';
  return /[a-z]/.test(text) ? 'latin' : 'digits';
}

/**
 * The names in `Wheat (गेहूँ)` or `रामपुर-120241`. Parts in one script are not split, because
 * `धान (बासमती)` is not `धान`.
 */
function listAlternativeNames(text: string): string[] {
  const parts = text.split(NAME_PARTS_SEPARATOR).filter(Boolean);
  const scripts = parts.map(getScript);
  if (new Set(scripts).size !== parts.length) return [];
  return parts.filter((part, index) => scripts[index] !== 'digits' || /^\d{6,}$/.test(part));
}

/** True if a portal's `shown` text is the value `expected`, as `0.5000 हे.` is `0.5`. */
export function isSameValue(shown: string, expected: string): boolean {
  const shownText = normalizeValue(shown);
  const expectedText = normalizeValue(expected);
  if (shownText === expectedText) return true;
  if (expectedText === '') return isBlankValue(shownText);
  const expectedNumber = toCanonicalNumber(expectedText);
  if (expectedNumber !== null && expectedNumber === toCanonicalNumber(shownText)) return true;
  const expectedSwitch = parseSwitchValue(expectedText);
  if (expectedSwitch !== null) return expectedSwitch === parseSwitchValue(shownText);
  return listAlternativeNames(shownText).includes(expectedText);
}

/** Gata numbers and unique codes match only exactly: `12` is neither `12/1` nor `12.0`. */
export function isSameIdentifier(shown: string, expected: string): boolean {
  return (
    normalizeGataNumber(normalizeValue(shown)) === normalizeGataNumber(normalizeValue(expected))
  );
}

export function isUniqueCode(text: string): boolean {
  return /^\d{16}$/.test(normalizeValue(text));
}

/** Replaces every number but zero, so that `3 saved` equals `5 saved` and not `0 saved`. */
export function maskNumbers(text: string): string {
  return normalizeValue(text).replace(/\d+([.,:/-]\d+)*/g, digits => (digits === '0' ? '0' : '#'));
}

/** True for a label such as `गाटा संख्या` or `Khasra No.`. */
export function isGataLabel(label: string): boolean {
  return /गाटा|गाटे|खसरा|भूखण्ड|भूखंड|gata|khasra|plot|survey n/i.test(label);
}

export function isSerialLabel(label: string): boolean {
  return /^(क्रम|क्रमांक|क्र|#|s\.?\s?no|sr|sl|serial)($|[\s.0०॰])/i.test(label);
}
