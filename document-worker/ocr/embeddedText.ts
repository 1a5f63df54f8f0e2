/** Less than this is a stamp or a footer on a scanned page, not the page's text. */
const MIN_CHARACTER_COUNT = 120;
const MAX_BROKEN_WORD_FRACTION = 0.03;
/** Kruti Dev and similar fonts type the commonest vowel sign as "k". English has under 1%. */
const MAX_LETTER_K_FRACTION = 0.1;

/** Unmapped glyphs, or a vowel sign that starts a word because text is stored in visual order. */
const BROKEN_WORD = /^\p{M}|[\p{Co}\p{Cc}\uFFFD]/u;

/** Whether a PDF page's own text can stand in for recognition. */
export function isEmbeddedTextUsable(text: string): boolean {
  const words = text.split(/\s+/).filter(Boolean);
  const characters = words.join('');
  if (characters.length < MIN_CHARACTER_COUNT) return false;
  const brokenWordCount = words.filter(word => BROKEN_WORD.test(word)).length;
  const letterKCount = characters.split('k').length - 1;
  return (
    brokenWordCount <= words.length * MAX_BROKEN_WORD_FRACTION &&
    letterKCount <= characters.length * MAX_LETTER_K_FRACTION
  );
}
