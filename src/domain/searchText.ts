const DEVANAGARI_ZERO = 0x0966;
const DEVANAGARI_DIGIT = /[०-९]/g;
const NUKTA_AND_JOINERS = /\u093C|\u200B|\u200C|\u200D|\u00AD/g;
const CHANDRABINDU = /\u0901/g;
const ANUSVARA = '\u0902';

/** Removes the differences that typists and OCR introduce between spellings of one word. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(NUKTA_AND_JOINERS, '')
    .replace(CHANDRABINDU, ANUSVARA)
    .replace(DEVANAGARI_DIGIT, digit => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}
