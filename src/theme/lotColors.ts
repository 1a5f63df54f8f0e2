/** Fills for the lots of a partition. Dark text is legible on each, and neighbours differ in hue. */
const LOT_COLORS = [
  '#8FD3B0',
  '#F7CF78',
  '#9CC9F0',
  '#F4A9A0',
  '#C9B3EE',
  '#CFE08A',
  '#F5B5D6',
  '#8EDCDC',
] as const;

export const LOT_TEXT_COLOR = '#1C211F';

export function getLotColor(lotIndex: number): string {
  return LOT_COLORS[lotIndex % LOT_COLORS.length] ?? LOT_COLORS[0];
}
