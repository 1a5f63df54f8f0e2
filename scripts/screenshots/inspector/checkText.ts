import { listVisibleElements } from './listVisibleElements';
import type { Finding } from './types';

/** react-native-web gives this attribute to every outermost Text. */
const TEXT_SELECTOR = '[dir=auto]:not(input, textarea)';
/** Labels on a map leave the screen when it is panned. */
const MAP_SELECTOR = '.maplibregl-map';
const TOLERANCE_PX = 2;
/** A longer run, such as a file name or a link, has to break somewhere. */
const WORD_PATTERN = /(?<!\S)[\p{L}\p{M}\p{N},.]{2,16}(?!\S)/gu;

const AXES = [
  { overflow: 'overflowX', start: 'left', end: 'right' },
  { overflow: 'overflowY', start: 'top', end: 'bottom' },
] as const;

/** Text beyond the edge of a scrolling ancestor is reachable, so the search ends there. */
function isClipped(element: HTMLElement, axis: (typeof AXES)[number]): boolean {
  // The element may be wider than its text, and the font's line box taller than the element.
  const range = new Range();
  range.selectNodeContents(element);
  const boxes = [element.getBoundingClientRect(), range.getBoundingClientRect()];
  const start = Math.max(...boxes.map(box => box[axis.start]));
  const end = Math.min(...boxes.map(box => box[axis.end]));
  for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
    const overflow = getComputedStyle(ancestor)[axis.overflow];
    if (overflow === 'auto' || overflow === 'scroll') return false;
    if (overflow === 'visible') continue;
    const bounds = ancestor.getBoundingClientRect();
    const excess = Math.max(bounds[axis.start] - start, end - bounds[axis.end]);
    if (excess > TOLERANCE_PX) return true;
  }
  return false;
}

function isTruncated(element: HTMLElement): boolean {
  const { overflowX, lineHeight } = getComputedStyle(element);
  return (
    overflowX !== 'visible' &&
    (element.scrollWidth > element.clientWidth ||
      element.scrollHeight - element.clientHeight > parseFloat(lineHeight) / 2)
  );
}

function listBrokenWords(element: HTMLElement): string[] {
  const textNodes = [...element.childNodes].filter(node => node instanceof Text);
  return textNodes.flatMap(node =>
    [...node.data.matchAll(WORD_PATTERN)]
      .filter(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = [...range.getClientRects()].map(({ top }) => top);
        return Math.max(...lineTops) - Math.min(...lineTops) > TOLERANCE_PX;
      })
      .map(([word]) => word),
  );
}

function checkTextElement(element: HTMLElement): Finding[] {
  const subject = element.textContent;
  const findings = listBrokenWords(element).map((word): Finding => ({
    kind: 'word broken across lines',
    subject: word,
  }));
  if (isTruncated(element)) findings.push({ kind: 'text truncated', subject });
  if (AXES.some(axis => isClipped(element, axis))) findings.push({ kind: 'text clipped', subject });
  return findings;
}

export function checkText(): Finding[] {
  return listVisibleElements(TEXT_SELECTOR)
    .filter(element => element.textContent !== '' && !element.closest(MAP_SELECTOR))
    .flatMap(checkTextElement);
}
