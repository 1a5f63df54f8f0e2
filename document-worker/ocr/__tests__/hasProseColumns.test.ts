import { createGreyImage } from '../../imaging/raster';
import { hasProseColumns } from '../hasProseColumns';

const SIZE = { width: 300, height: 240 };
const WORD_HEIGHT_PX = 6;

/** Sixteen lines, each with ink from the start to the end of every span. */
function createPage(spans: [start: number, end: number][], { hasRules = false } = {}) {
  const page = createGreyImage(SIZE);
  page.luminance.fill(255);
  const drawRow = (y: number, start: number, end: number) =>
    page.luminance.fill(0, y * SIZE.width + start, y * SIZE.width + end);
  for (let top = 24; top < 216; top += 12) {
    for (let y = top; y < top + WORD_HEIGHT_PX; y++) spans.forEach(span => drawRow(y, ...span));
    if (hasRules) drawRow(top + 8, 20, 280);
  }
  return page;
}

const TWO_COLUMNS: [number, number][] = [
  [20, 140],
  [160, 280],
];

test('two columns of running text are columns', () => {
  expect(hasProseColumns(createPage(TWO_COLUMNS), WORD_HEIGHT_PX)).toBe(true);
});

test.each([
  ['a letter', createPage([[20, 280]])],
  ['a ruled table with long cells', createPage(TWO_COLUMNS, { hasRules: true })],
  [
    'a form with labels and long values',
    createPage([
      [20, 70],
      [160, 280],
    ]),
  ],
])('%s has no columns', (_name, page) => {
  expect(hasProseColumns(page, WORD_HEIGHT_PX)).toBe(false);
});
