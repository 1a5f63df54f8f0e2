import { flattenColourLighting } from '../lighting';
import { createRgbaImage } from '../raster';

const SIZE = { width: 400, height: 40 };

/** Yellowish paper with its left third in shadow, black strokes and a blue one. */
function createFlattenedPage() {
  const page = createRgbaImage(SIZE);
  for (let index = 0; index < SIZE.width * SIZE.height; index++) {
    const x = index % SIZE.width;
    let colour = [230, 220, 200];
    if (x === 50 || x === 250) colour = [30, 30, 30];
    if (x === 300) colour = [40, 50, 170];
    page.data.set([...colour.map(value => (x < 130 ? value / 2 : value)), 255], index * 4);
  }
  flattenColourLighting(page);
  return (x: number) => [...page.data.subarray(x * 4, x * 4 + 3)];
}

test('paper becomes white in the light and in the shadow', () => {
  const readPixel = createFlattenedPage();
  expect([...readPixel(20), ...readPixel(200)]).toEqual([255, 255, 255, 255, 255, 255]);
});

test('ink in the shadow stays black', () => {
  expect(Math.max(...createFlattenedPage()(50))).toBeLessThan(10);
});

test('blue ink stays blue', () => {
  const [red, , blue] = createFlattenedPage()(300);
  expect(blue! - red!).toBeGreaterThan(150);
});
