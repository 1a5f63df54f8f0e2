import type { SkImage } from '@shopify/react-native-skia';

import { readFontFile } from '@dev/node/readFontFile';
import {
  createQuadrantPhoto,
  createTexturedPhoto,
  EXIF_ORIENTATIONS,
  readColorName,
  readImageSize,
  readPixel,
  readQuadrants,
} from '@test/fixtures/photos';

import {
  type Adjustments,
  NO_ADJUSTMENTS,
  renderAdjustedImage,
  rotateAdjustments,
} from '../adjustments';
import { type Annotation, renderAnnotatedImage } from '../annotations';
import { consumeImage, decodeImage, encodeJpeg, renderJpeg } from '../bitmap';
import { drawComparison, getComparisonSize } from '../comparison';
import { fitImageToBytes } from '../resize';
import { type ImageFonts, loadImageFonts } from '../text';

const SIZE = { width: 600, height: 800 };

let fonts: ImageFonts;
beforeAll(async () => {
  fonts = await loadImageFonts(readFontFile);
});

function editPhoto(jpeg: Uint8Array, edit: (image: SkImage) => SkImage): Uint8Array {
  return consumeImage(consumeImage(decodeImage(jpeg), edit), encodeJpeg);
}

describe('adjustments', () => {
  const adjustPhoto = (changes: Partial<Adjustments>) =>
    editPhoto(createQuadrantPhoto(SIZE), image =>
      renderAdjustedImage(image, { ...NO_ADJUSTMENTS, ...changes }),
    );
  const topRightCrop = { x: 0.5, y: 0, width: 0.5, height: 0.25 };
  const readRedChannel = (jpeg: Uint8Array) => readPixel(jpeg, { x: 0.75, y: 0.25 })[0]!;

  it('rotate clockwise', () => {
    const rotated = adjustPhoto({ quarterTurnCount: 1 });

    expect(readImageSize(rotated)).toEqual({ width: 800, height: 600 });
    expect(readQuadrants(rotated)).toEqual(['blue', 'red', 'yellow', 'green']);
  });

  it('crop to the chosen area', () => {
    const cropped = adjustPhoto({ crop: topRightCrop });

    expect(readImageSize(cropped)).toEqual({ width: 300, height: 200 });
    expect(readQuadrants(cropped)).toEqual(['green', 'green', 'green', 'green']);
  });

  it('keep the cropped content through a rotation', () => {
    const rotated = adjustPhoto(rotateAdjustments({ ...NO_ADJUSTMENTS, crop: topRightCrop }));

    expect(readImageSize(rotated)).toEqual({ width: 200, height: 300 });
    expect(readQuadrants(rotated)).toEqual(['green', 'green', 'green', 'green']);
  });

  it('raise a channel of 40 to 91 at half brightness', () => {
    expect(readRedChannel(adjustPhoto({ brightness: 0.5 }))).toBeCloseTo(91, -1);
  });

  it('move a channel of 40 halfway to grey at the lowest contrast', () => {
    expect(readRedChannel(adjustPhoto({ contrast: -1 }))).toBeCloseTo(84, -1);
  });
});

describe('annotations', () => {
  const annotatePhoto = (jpeg: Uint8Array, annotation: Annotation) =>
    editPhoto(jpeg, image => renderAnnotatedImage(image, [annotation], fonts));
  const start = { x: 0.1, y: 0.1 };
  const end = { x: 0.3, y: 0.3 };

  it.each(EXIF_ORIENTATIONS)('land where drawn on a photo of EXIF orientation %i', orientation => {
    const marked = annotatePhoto(createQuadrantPhoto(SIZE, orientation), {
      kind: 'box',
      color: 'white',
      start,
      end,
    });

    expect(readColorName(marked, { x: 0.2, y: 0.1 })).toBe('white');
    expect(readColorName(marked, { x: 0.2, y: 0.2 })).toBe('red');
  });

  it.each<[Annotation, { x: number; y: number }]>([
    [
      { kind: 'pen', color: 'white', points: [start, end] },
      { x: 0.2, y: 0.2 },
    ],
    [
      { kind: 'arrow', color: 'white', start, end },
      { x: 0.2, y: 0.2 },
    ],
    [
      { kind: 'circle', color: 'white', start, end },
      { x: 0.1, y: 0.2 },
    ],
    [
      { kind: 'text', color: 'white', center: start, text: 'मेड़' },
      { x: 0.1, y: 0.073 },
    ],
  ])('draw %j', (annotation, pointOnMark) => {
    const marked = annotatePhoto(createQuadrantPhoto(SIZE), annotation);

    expect(readColorName(marked, pointOnMark)).toBe('white');
  });

  it('leave no trace of what a redaction covers', () => {
    const redaction: Annotation = {
      kind: 'redaction',
      color: 'black',
      start: { x: 0, y: 0 },
      end: { x: 1, y: 1 },
    };

    expect(annotatePhoto(createTexturedPhoto(SIZE), redaction)).toEqual(
      annotatePhoto(createQuadrantPhoto(SIZE), redaction),
    );
  });
});

describe('fitting to a size', () => {
  const fitPhoto = (maxBytes: number) =>
    fitImageToBytes(decodeImage(createTexturedPhoto(SIZE)), maxBytes, async () => undefined);

  it.each([20_000, 50_000])('uses at least 90%% of %i bytes and no more', async maxBytes => {
    const { length } = await fitPhoto(maxBytes);

    expect(length).toBeLessThanOrEqual(maxBytes);
    expect(length).toBeGreaterThanOrEqual(0.9 * maxBytes);
  });

  it('keeps every pixel when the size allows', async () => {
    expect(readImageSize(await fitPhoto(1_000_000))).toEqual(SIZE);
  });

  it('reports the smallest size reached when the target is too small', async () => {
    await expect(fitPhoto(500)).rejects.toMatchObject({
      kind: 'imageTargetTooSmall',
      details: { smallestKb: 2 },
    });
  });
});

describe('before and after', () => {
  it.each([
    ['sideBySide', { width: 4496, height: 1762 }],
    ['stacked', { width: 1664, height: 3225 }],
  ] as const)('keeps the proportions of both photos when %s', (layout, expectedSize) => {
    const panels = [SIZE, { width: 800, height: 400 }].map(size => ({
      image: decodeImage(createQuadrantPhoto(size)),
      label: 'पहले',
    }));

    const jpeg = renderJpeg(getComparisonSize(panels, layout), canvas =>
      drawComparison(canvas, panels, layout, fonts),
    );

    expect(readImageSize(jpeg)).toEqual(expectedSize);
  });
});
