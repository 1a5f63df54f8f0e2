import { createRectangle, mapQuad } from '../../imaging/homography';
import { estimateAspectRatio } from '../pageProportions';

const PHOTO_SIZE = { width: 3000, height: 4000 };
const A4 = { width: 210, height: 297 };
const LEGAL = { width: 216, height: 356 };

/** The corners of a sheet 450 mm from a pinhole camera. */
function projectSheet(sheet: typeof A4, { pitchDegrees = 0, yawDegrees = 0, focalLengthMm = 26 }) {
  const pitch = (pitchDegrees * Math.PI) / 180;
  const yaw = (yawDegrees * Math.PI) / 180;
  const focalLengthPx = (focalLengthMm / 43.27) * 5000;
  const outline = createRectangle(
    -sheet.width / 2,
    -sheet.height / 2,
    sheet.width / 2,
    sheet.height / 2,
  );
  return mapQuad(outline, ({ x, y }) => {
    const pitchedDepth = -y * Math.sin(pitch);
    const depth = 450 + pitchedDepth * Math.cos(yaw) + x * Math.sin(yaw);
    return {
      x: 1500 + (focalLengthPx * (x * Math.cos(yaw) - pitchedDepth * Math.sin(yaw))) / depth,
      y: 2000 + (focalLengthPx * y * Math.cos(pitch)) / depth,
    };
  });
}

test.each([24, 26, 28])('A4 at 40° through a %i mm lens has the ratio 1.414', focalLengthMm => {
  const corners = projectSheet(A4, { pitchDegrees: 40, focalLengthMm });
  expect(estimateAspectRatio(corners, PHOTO_SIZE)).toBeCloseTo(1.414, 3);
});

test('legal paper keeps its own ratio', () => {
  const corners = projectSheet(LEGAL, { pitchDegrees: 30 });
  expect(estimateAspectRatio(corners, PHOTO_SIZE)).toBeCloseTo(356 / 216, 2);
});

test('a tilt about both axes reveals the focal length of a zoomed lens', () => {
  const corners = projectSheet(LEGAL, { pitchDegrees: 30, yawDegrees: 20, focalLengthMm: 45 });
  expect(estimateAspectRatio(corners, PHOTO_SIZE)).toBeCloseTo(356 / 216, 3);
});

test('an upright rectangle is not stretched to A4', () => {
  expect(estimateAspectRatio(createRectangle(0, 0, 1000, 1380), PHOTO_SIZE)).toBeCloseTo(1.38, 6);
});
