import { trashWorkFile } from '@/features/work/services/trash';
import { createWorkFile } from '@/modules/workFiles';
import { createTestServices } from '@test/harness/createTestServices';

import { listItems } from '../itemQueries';
import {
  createItem,
  moveItems,
  purgeTrash,
  readItem,
  trashItems,
  updateItem,
} from '../itemService';
import { recoverOrphanFiles } from '../recoverOrphanFiles';

const ABC_BYTES = new TextEncoder().encode('abc');
/** The test vector of FIPS 180. */
const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const NEW_PDF = { kind: 'pdf', title: 'Order', workFileId: null, sourcePath: 'tmp/a.pdf' } as const;

let services;
let files;
beforeEach(async () => {
  services = await createTestServices();
  files = services.ports.files;
  await files.write('tmp/a.pdf', ABC_BYTES);
});

test('an item records the size and hash of its file', async () => {
  expect(await createItem(services, NEW_PDF)).toMatchObject({ sizeBytes: 3, sha256: ABC_SHA256 });
});

test('a file is flushed before it gets its final name', async () => {
  const flush = jest.spyOn(files, 'flush');
  const move = jest.spyOn(files, 'move');
  await createItem(services, NEW_PDF);
  expect(flush.mock.invocationCallOrder[0]).toBeLessThan(move.mock.invocationCallOrder[0]);
});

test('a save that fails on a full disk can be retried', async () => {
  services.ports.disk.isFull = true;
  await createItem(services, NEW_PDF).catch(() => {});
  services.ports.disk.isFull = false;
  const item = await createItem(services, NEW_PDF);
  expect(await files.list('items')).toEqual([{ path: item.path, sizeBytes: 3 }]);
});

test('a failure in the details leaves no item', async () => {
  await createItem(services, NEW_PDF, () => Promise.reject(new Error('failure'))).catch(() => {});
  expect(await listItems(services.database, {})).toEqual([]);
});

test('replacing a file removes the previous one', async () => {
  const { id } = await createItem(services, NEW_PDF);
  await files.write('tmp/b.pdf', new Uint8Array(5));
  const item = await updateItem(services, id, { sourcePath: 'tmp/b.pdf' });
  expect(await files.list('items')).toEqual([{ path: item.path, sizeBytes: 5 }]);
});

test('an update that names no work file keeps the item where it is', async () => {
  const workFile = await createWorkFile(services, { title: 'File' });
  const { id } = await createItem(services, { ...NEW_PDF, workFileId: workFile.id });
  expect((await updateItem(services, id, { title: 'Renamed' })).workFileId).toBe(workFile.id);
});

test('an item saved into a deleted work file goes to Unfiled', async () => {
  const workFile = await createWorkFile(services, { title: 'File' });
  await trashWorkFile(services, workFile.id);
  expect(
    (await createItem(services, { ...NEW_PDF, workFileId: workFile.id })).workFileId,
  ).toBeNull();
});

test('a finished file with no row is recovered into Unfiled once', async () => {
  await files.write('items/orphan.jpg', ABC_BYTES);
  await recoverOrphanFiles(services, 'Recovered');
  await recoverOrphanFiles(services, 'Recovered');
  expect(await listItems(services.database, { workFileId: null })).toMatchObject([
    { kind: 'photo', path: 'items/orphan.jpg', sha256: ABC_SHA256 },
  ]);
});

test('an item moved into a deleted work file goes to Unfiled', async () => {
  const workFile = await createWorkFile(services, { title: 'File' });
  const { id } = await createItem(services, NEW_PDF);
  await trashWorkFile(services, workFile.id);
  await moveItems(services, [id], workFile.id);
  expect((await readItem(services.database, id)).workFileId).toBeNull();
});

describe('a file whose removal was interrupted is not recovered', () => {
  async function listRecoveredItems() {
    await recoverOrphanFiles(services, 'Recovered');
    return (await listItems(services.database, {})).filter(item => item.title === 'Recovered');
  }

  it('after the trash was emptied', async () => {
    await trashItems(services, [(await createItem(services, NEW_PDF)).id]);
    jest.spyOn(files, 'remove').mockRejectedValueOnce(new Error('interrupted'));
    await purgeTrash(services);
    expect(await listRecoveredItems()).toEqual([]);
  });

  it('after it was replaced', async () => {
    const { id } = await createItem(services, NEW_PDF);
    await files.write('tmp/b.pdf', new Uint8Array(5));
    jest.spyOn(files, 'remove').mockRejectedValueOnce(new Error('interrupted'));
    await updateItem(services, id, { sourcePath: 'tmp/b.pdf' });
    expect(await listRecoveredItems()).toEqual([]);
  });
});
