import { readFontFile } from '@dev/node/readFontFile';
import {
  createQuadrantPhoto,
  EXIF_ORIENTATIONS,
  readColorName,
  readImageSize,
  readQuadrants,
  UPRIGHT_QUADRANTS,
} from '@test/fixtures/photos';

import { consumeImage, decodeImage, encodeJpeg } from '../bitmap';
import { renderStampedImage, type StampLine } from '../stamp';
import { type ImageFonts, layOutText, loadImageFonts } from '../text';
import { renderThumbnail } from '../thumbnail';

const SIZE = { width: 360, height: 480 };
const LINES: StampLine[] = [
  { role: 'title', text: 'ग्राम खिरिया · गाटा 214' },
  { role: 'detail', text: '26.850214° N, 80.949871° E · ±4 मी' },
];

let fonts: ImageFonts;
beforeAll(async () => {
  fonts = await loadImageFonts(readFontFile);
});

function stampPhoto(jpeg: Uint8Array, lines = LINES): Uint8Array {
  const stamped = consumeImage(decodeImage(jpeg), photo => renderStampedImage(photo, lines, fonts));
  return consumeImage(stamped, encodeJpeg);
}

describe.each(EXIF_ORIENTATIONS)('a stamped photo of EXIF orientation %i', orientation => {
  it('is upright and unstretched', () => {
    const stamped = stampPhoto(createQuadrantPhoto(SIZE, orientation));

    expect(readImageSize(stamped)).toEqual(SIZE);
    expect(readQuadrants(stamped)).toEqual(UPRIGHT_QUADRANTS);
  });

  it('has the stamp on its bottom edge', () => {
    const stamped = stampPhoto(createQuadrantPhoto(SIZE, orientation));

    expect(readColorName(stamped, { x: 0.9, y: 0.965 })).toBe('black');
    expect(readColorName(stamped, { x: 0.9, y: 0.035 })).toBe('green');
  });
});

it('draws no panel when the stamp has no lines', () => {
  const copy = stampPhoto(createQuadrantPhoto(SIZE), []);

  expect(readColorName(copy, { x: 0.9, y: 0.965 })).toBe('yellow');
});

it('shapes a conjunct into a glyph narrower than its separate letters', () => {
  const getWidth = (text: string) =>
    layOutText(text, { color: 'black', fontSize: 100 }, 1000, fonts).getLongestLine();

  expect(getWidth('क्ष')).toBeLessThan(0.7 * getWidth('कष'));
});

it('makes an upright thumbnail whose long edge is 400 pixels', () => {
  const thumbnail = renderThumbnail(
    decodeImage(createQuadrantPhoto({ width: 600, height: 800 }, 6)),
  );

  expect(readImageSize(thumbnail)).toEqual({ width: 300, height: 400 });
  expect(readQuadrants(thumbnail)).toEqual(UPRIGHT_QUADRANTS);
});

it('refuses bytes that are not an image', () => {
  expect(() => decodeImage(Uint8Array.from([1, 2, 3]))).toThrow(
    expect.objectContaining({ kind: 'imageUnreadable' }),
  );
});
