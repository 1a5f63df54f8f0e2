import { normalizeDigits } from '../numbers';

export function listPageIndices(firstIndex: number, count: number): number[] {
  return Array.from({ length: count }, (_, offset) => firstIndex + offset);
}

/**
 * Reads ranges of page numbers such as "1-3, 5, 8-" as one group of page indices per range.
 * Returns null if a range is malformed, runs backwards or lies outside 1 to `pageCount`.
 */
export function parsePageRanges(text: string, pageCount: number): number[][] | null {
  const ranges = normalizeDigits(text)
    .replace(/\s*[-–—]\s*/g, '-')
    .split(/[\s,;]+/)
    .filter(range => range !== '');
  const groups: number[][] = [];
  for (const range of ranges) {
    const [, firstText, dash, lastText] = /^(\d+)(-)?(\d*)$/.exec(range) ?? [];
    const firstNumber = Number(firstText);
    const lastNumber = dash ? Number(lastText || pageCount) : firstNumber;
    if (!(firstNumber >= 1 && firstNumber <= lastNumber && lastNumber <= pageCount)) return null;
    groups.push(listPageIndices(firstNumber - 1, lastNumber - firstNumber + 1));
  }
  return groups.length > 0 ? groups : null;
}

/** Groups of `groupSize` consecutive page indices; the last may be shorter. */
export function groupPages(pageCount: number, groupSize: number): number[][] {
  return Array.from({ length: Math.ceil(pageCount / groupSize) }, (_, groupIndex) => {
    const firstIndex = groupIndex * groupSize;
    return listPageIndices(firstIndex, Math.min(groupSize, pageCount - firstIndex));
  });
}
