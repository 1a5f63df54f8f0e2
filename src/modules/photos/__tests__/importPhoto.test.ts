import { consumeImage, decodeImage } from '@/imaging/bitmap';
import {
  createQuadrantPhoto,
  readImageSize,
  readQuadrants,
  UPRIGHT_QUADRANTS,
} from '@test/fixtures/photos';
import { createTestServices } from '@test/harness/createTestServices';

import { importPhoto } from '../importPhoto';

const SIZE = { width: 90, height: 120 };

async function setUpImport(name: string, bytes: Uint8Array) {
  const services = await createTestServices();
  const path = `tmp/${name}`;
  await services.ports.files.write(path, bytes);
  const importFile = () => importPhoto(services, { path, name, sizeBytes: bytes.length }, null);
  return { ports: services.ports, importFile };
}

it('keeps a JPEG byte for byte', async () => {
  const jpeg = createQuadrantPhoto(SIZE, 6);
  const { ports, importFile } = await setUpImport('field.jpg', jpeg);

  const item = await importFile();

  expect(Uint8Array.from(await ports.files.read(item.path!))).toEqual(jpeg);
});

it('makes an upright thumbnail', async () => {
  const { ports, importFile } = await setUpImport('field.jpg', createQuadrantPhoto(SIZE, 8));

  const item = await importFile();

  expect(readQuadrants(await ports.files.read(item.thumbnailPath!))).toEqual(UPRIGHT_QUADRANTS);
});

it('converts a PNG that is named as a JPEG', async () => {
  const png = consumeImage(decodeImage(createQuadrantPhoto(SIZE)), image => image.encodeToBytes());
  const { ports, importFile } = await setUpImport('screenshot.jpg', png);

  const bytes = await ports.files.read((await importFile()).path!);

  expect([...bytes.subarray(0, 2)]).toEqual([0xff, 0xd8]);
  expect(readImageSize(bytes)).toEqual(SIZE);
});

it('subsamples a photo of exactly 110 megapixels natively', async () => {
  const { ports, importFile } = await setUpImport('large.jpg', createQuadrantPhoto(SIZE));
  jest.spyOn(ports.imageResizer, 'getSize').mockResolvedValue({ width: 11_000, height: 10_000 });
  const writeJpeg = jest.spyOn(ports.imageResizer, 'writeJpeg');

  await importFile();

  expect(writeJpeg).toHaveBeenCalledWith('tmp/large.jpg', expect.any(String), 12_600_000);
});

it('refuses a photo just over 110 megapixels and names the limit', async () => {
  const { ports, importFile } = await setUpImport('huge.jpg', createQuadrantPhoto(SIZE));
  jest.spyOn(ports.imageResizer, 'getSize').mockResolvedValue({ width: 11_001, height: 10_000 });

  await expect(importFile()).rejects.toMatchObject({
    kind: 'imageTooLarge',
    details: { maxMegapixels: 110 },
  });
});

it('refuses a file that is not an image', async () => {
  const { importFile } = await setUpImport('letter.jpg', Buffer.from('%PDF-1.7'));

  await expect(importFile()).rejects.toMatchObject({ kind: 'imageUnreadable' });
});
