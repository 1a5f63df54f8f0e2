import { loadImageFonts } from '@/imaging/text';
import { listItems } from '@/modules/items/itemQueries';
import { readFontFile } from '@dev/node/readFontFile';
import { createQuadrantPhoto } from '@test/fixtures/photos';
import { createTestServices } from '@test/harness/createTestServices';

import {
  type CaptureRecord,
  finishCapture,
  listPendingCaptureIds,
  storeCapture,
} from '../services/pendingCaptures';

const RECORD: CaptureRecord = {
  title: 'Photo',
  workFileId: null,
  visitId: null,
  takenAt: new Date(2027, 0, 14, 10, 42),
  position: null,
  stampLines: [{ role: 'detail', text: '14/01/2027 10:42' }],
};

async function setUpCapture(record = RECORD) {
  const services = await createTestServices();
  const { files } = services.ports;
  const options = { fonts: await loadImageFonts(readFontFile), recoveredTitle: 'Recovered' };
  const store = () =>
    storeCapture(services, record, path =>
      files.write(path, createQuadrantPhoto({ width: 90, height: 120 })),
    );
  const captureId = await store();
  return {
    services,
    files,
    photoPath: `drafts/captures/${captureId}.jpg`,
    recordPath: `drafts/captures/${captureId}.json`,
    finish: () => finishCapture(services, captureId, options),
    listTitles: async () => (await listItems(services.database, {})).map(item => item.title),
  };
}

it('leaves nothing pending once the photo is saved', async () => {
  const { services, finish } = await setUpCapture();

  await finish();

  expect(await listPendingCaptureIds(services)).toEqual([]);
});

it('saves one item when a kill came between the commit and the clean-up', async () => {
  const { files, photoPath, finish, listTitles } = await setUpCapture();
  const cameraJpeg = await files.read(photoPath);
  await finish();
  await files.write(photoPath, cameraJpeg);

  await finish();

  expect(await listTitles()).toEqual(['Photo']);
});

it('saves the photo when its record was cut short', async () => {
  const { files, recordPath, finish, listTitles } = await setUpCapture();
  await files.write(recordPath, await files.readRange(recordPath, 0, 20));

  await finish();

  expect(await listTitles()).toEqual(['Recovered']);
});

it('drops a record whose photo was never taken', async () => {
  const { services, files, photoPath, finish } = await setUpCapture();
  await files.remove(photoPath);

  await finish();

  expect(await listPendingCaptureIds(services)).toEqual([]);
});

it('saves the photo when its work file and visit no longer exist', async () => {
  const { finish, listTitles } = await setUpCapture({ ...RECORD, workFileId: 'a', visitId: 'b' });

  await finish();

  expect(await listTitles()).toEqual(['Photo']);
});

it('reports an undecodable photo and does not retry it', async () => {
  const { services, files, photoPath, finish } = await setUpCapture();
  await files.write(photoPath, new Uint8Array(0));

  await expect(finish()).rejects.toMatchObject({ kind: 'captureFailed' });
  expect(await listPendingCaptureIds(services)).toEqual([]);
});
