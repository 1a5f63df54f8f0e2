import { readImageSize } from '@test/fixtures/photos';
import { readExif } from '@test/fixtures/readExif';

import { renderJpeg } from '../bitmap';
import { addCaptureExif, type CaptureDetails } from '../exif';

const SIZE = { width: 30, height: 40 };

function createTaggedJpeg(position: CaptureDetails['position']): Uint8Array {
  const jpeg = renderJpeg(SIZE, () => undefined);
  return addCaptureExif(jpeg, { takenAt: new Date(2027, 0, 14, 10, 42, 5), position });
}

it.each([
  [26.850214, 80.949871],
  [-33.5, -70.25],
  [26.99999999, 80],
])('writes the position %f, %f', async (lat, lng) => {
  const exif = await readExif(createTaggedJpeg({ lat, lng, accuracyM: 4.2 }));

  expect(exif).toMatchObject({
    latitude: expect.closeTo(lat, 7),
    longitude: expect.closeTo(lng, 7),
    GPSHPositioningError: 4.2,
  });
});

it('writes the local time of capture', async () => {
  const exif = await readExif(createTaggedJpeg(null));

  expect(exif?.DateTimeOriginal).toEqual(new Date(2027, 0, 14, 10, 42, 5));
});

it('writes no GPS tags without a position', async () => {
  expect(await readExif(createTaggedJpeg(null))).not.toHaveProperty('latitude');
});

it('leaves the image decodable', () => {
  expect(readImageSize(createTaggedJpeg(null))).toEqual(SIZE);
});
