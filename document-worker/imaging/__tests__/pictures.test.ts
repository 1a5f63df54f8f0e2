import { findPictures } from '../pictures';
import { createGreyImage } from '../raster';

const SIZE = { width: 100, height: 100 };

/** White paper with a 40 × 40 square whose upper and lower halves have `levels`. */
function createPage(left: number, levels: [number, number]) {
  const page = createGreyImage(SIZE);
  page.luminance.fill(255);
  for (let y = 20; y < 60; y++) {
    page.luminance.fill(levels[y < 40 ? 0 : 1], y * SIZE.width + left, y * SIZE.width + left + 40);
  }
  return page;
}

test('an area with darks and lights is a picture', () => {
  expect(findPictures(createPage(50, [40, 160]))).toEqual([
    { left: 0.5, top: 0.2, right: 0.9, bottom: 0.6 },
  ]);
});

test('a shaded cell of one tone is not', () => {
  expect(findPictures(createPage(50, [160, 160]))).toEqual([]);
});

test('a shadow from the edge of the page is not', () => {
  expect(findPictures(createPage(0, [40, 160]))).toEqual([]);
});
