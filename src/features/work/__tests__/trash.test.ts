import { listItems } from '@/modules/items/itemQueries';
import { createItem, restoreItems, trashItems } from '@/modules/items/itemService';
import { createWorkFile } from '@/modules/workFiles/workFileService';
import { createTestServices } from '@test/harness/createTestServices';

import { listTrash, purgeExpiredTrash, restoreWorkFile, trashWorkFile } from '../services/trash';

const DAY_MS = 86_400_000;

let services;
let workFile;
beforeEach(async () => {
  services = await createTestServices();
  workFile = await createWorkFile(services, { title: 'File' });
});

async function createPdf(title: string) {
  await services.ports.files.write('tmp/a.pdf', new Uint8Array(3));
  return createItem(services, {
    kind: 'pdf',
    title,
    workFileId: workFile.id,
    sourcePath: 'tmp/a.pdf',
  });
}
const listTitles = async (records: Promise<{ title: string }[]>) =>
  (await records).map(({ title }) => title);

test('a deleted work file stands for its items in the trash', async () => {
  await createPdf('Order');
  await trashWorkFile(services, workFile.id);
  expect(await listTitles(listTrash(services.database))).toEqual(['File']);
});

test('restoring a work file leaves an earlier deleted item in the trash', async () => {
  await createPdf('Kept');
  await trashItems(services, [(await createPdf('Deleted earlier')).id]);
  services.ports.clock.advance(1000);
  await trashWorkFile(services, workFile.id);
  await restoreWorkFile(services, workFile.id);
  expect(await listTitles(listItems(services.database, { workFileId: workFile.id }))).toEqual([
    'Kept',
  ]);
});

test('an item restored without its work file goes to Unfiled', async () => {
  const item = await createPdf('Order');
  await trashWorkFile(services, workFile.id);
  await restoreItems(services, [item.id]);
  expect(await listTitles(listItems(services.database, { workFileId: null }))).toEqual(['Order']);
});

test.each([
  [29, 1],
  [30, 0],
])('after %i days in the trash, %i file remains', async (dayCount, expectedFileCount) => {
  await createPdf('Order');
  await trashWorkFile(services, workFile.id);
  services.ports.clock.advance(dayCount * DAY_MS + 1000);
  await purgeExpiredTrash(services);
  expect(await services.ports.files.list('items')).toHaveLength(expectedFileCount);
});
