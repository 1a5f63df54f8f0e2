import { randomBytes } from 'node:crypto';

import { strToU8 } from 'fflate';

import { createItem, trashItems, updateItem } from '@/modules/items/itemService';
import { openServices } from '@/modules/services/services';
import { listSnapshots } from '@contracts/api/backup';
import { getMediaUsage } from '@contracts/api/media';
import { MAX_CHUNK_BYTES, MAX_STORED_CHUNK_BYTES } from '@contracts/mediaStore';
import { startTestServer } from '@test/backend/startTestServer';
import { addPdf, listTitles, readState } from '@test/harness/archivePhones';
import { createTestPlatform } from '@test/harness/createTestServices';

import { restoreSnapshot } from '../services/restoreSnapshot';
import { runBackup } from '../services/runBackup';

const { signal } = new AbortController();

async function createPhone(server, signInOptions) {
  const platform = createTestPlatform();
  const client = await server.signIn({ ...signInOptions, platform });
  const ports = { ...platform, ...client.ports };
  return { ...client, ...(await openServices(ports)), ports };
}

async function createFixture() {
  const server = await startTestServer();
  const phone = await createPhone(server, { isPro: true });
  return { server, phone, createNewPhone: () => createPhone(server, { email: phone.email }) };
}

const backUpPhone = (phone, options = {}) => runBackup(phone, { signal, ...options });
const listNewestSnapshot = async phone => (await phone.call(listSnapshots)).snapshots[0];

async function restorePhone(phone, snapshot?) {
  const options = { signal, formatCopyTitle: title => `${title} (restored)` };
  return restoreSnapshot(phone, snapshot ?? (await listNewestSnapshot(phone)), options);
}

/** Makes the request with this index fail, before or after the server has handled it. */
function failRequest({ ports }, failingIndex: number, isResponseLost = false) {
  const { sendHttpRequest } = ports;
  let requestIndex = 0;
  ports.sendHttpRequest = async request => {
    if (requestIndex++ !== failingIndex) return sendHttpRequest(request);
    ports.sendHttpRequest = sendHttpRequest;
    if (isResponseLost) await sendHttpRequest(request);
    throw new Error('The connection was reset.');
  };
}

function countChunkRequests({ ports }) {
  return ports.requestedUrls.splice(0).filter(url => url.includes('/media/')).length;
}

test('a restore under a different root directory gives identical rows and hashes', async () => {
  const { phone, createNewPhone } = await createFixture();
  await addPdf(phone, 'Three chunks', randomBytes(2 * MAX_CHUNK_BYTES + 1));
  await addPdf(phone, 'Empty', '');
  await addPdf(phone, 'Original', 'same content');
  await addPdf(phone, 'Duplicate', 'same content');
  await backUpPhone(phone);
  const newPhone = await createNewPhone();
  await restorePhone(newPhone);
  expect(await readState(newPhone)).toEqual(await readState(phone));
});

test('a phone with no data can be backed up and restored', async () => {
  const { phone } = await createFixture();
  await backUpPhone(phone);
  expect(await restorePhone(phone)).toEqual({
    insert: 0,
    keep: 0,
    replace: 0,
    conflict: 0,
    trash: 0,
  });
});

test('the store holds no plaintext, title, path or hash', async () => {
  const { server, phone } = await createFixture();
  const item = await addPdf(phone, 'Khatauni 214', 'confidential order');
  await backUpPhone(phone);
  const stored = [...server.mediaStore.objects]
    .flat()
    .map(value => Buffer.from(value).toString('latin1'));
  expect(stored).toHaveLength(6);
  expect(stored.join()).not.toMatch(
    new RegExp(`confidential|Khatauni|items/|${item.id}|${item.sha256}`),
  );
});

describe('an incremental backup', () => {
  test('uploads nothing when nothing has changed', async () => {
    const { phone } = await createFixture();
    await addPdf(phone, 'Order');
    await backUpPhone(phone);
    countChunkRequests(phone);
    await backUpPhone(phone);
    expect(countChunkRequests(phone)).toBe(0);
  });

  test('uploads one new file, its batch of rows and the file list', async () => {
    const { phone } = await createFixture();
    await addPdf(phone, 'Order');
    await backUpPhone(phone);
    countChunkRequests(phone);
    await addPdf(phone, 'Notice');
    await backUpPhone(phone);
    expect(countChunkRequests(phone)).toBe(3);
  });
});

describe('a retry', () => {
  // Create, declare, three chunks (rows, file, file list), confirm, complete.
  const BACKUP_STEPS = [0, 1, 2, 3, 4, 5, 6];
  // Open, then three chunks.
  const RESTORE_STEPS = [0, 1, 2, 3];

  test.each(BACKUP_STEPS)(
    'after losing response %i of a backup gives identical rows and hashes',
    async step => {
      const { phone, createNewPhone } = await createFixture();
      await addPdf(phone, 'Order');
      failRequest(phone, step, true);
      await expect(backUpPhone(phone)).rejects.toThrow('reset');
      await backUpPhone(phone);
      const newPhone = await createNewPhone();
      await restorePhone(newPhone);
      expect(await readState(newPhone)).toEqual(await readState(phone));
    },
  );

  test.each(RESTORE_STEPS)(
    'after request %i of a restore fails gives identical rows and hashes',
    async step => {
      const { phone, createNewPhone } = await createFixture();
      await addPdf(phone, 'Order');
      await backUpPhone(phone);
      const newPhone = await createNewPhone();
      const snapshot = await listNewestSnapshot(newPhone);
      failRequest(newPhone, step);
      await expect(restorePhone(newPhone, snapshot)).rejects.toThrow('reset');
      await restorePhone(newPhone);
      expect(await readState(newPhone)).toEqual(await readState(phone));
    },
  );

  test.each(['write', 'append', 'flush', 'move'])(
    'after files.%s fails in a restore gives identical rows and hashes',
    async operation => {
      const { phone, createNewPhone } = await createFixture();
      await addPdf(phone, 'Order');
      await backUpPhone(phone);
      const newPhone = await createNewPhone();
      jest.spyOn(newPhone.ports.files, operation).mockRejectedValueOnce(new Error('I/O error'));
      await expect(restorePhone(newPhone)).rejects.toThrow('I/O error');
      await restorePhone(newPhone);
      expect(await readState(newPhone)).toEqual(await readState(phone));
    },
  );

  test('after the second of three files fails restores all three, and counts each once', async () => {
    const { server, phone, createNewPhone } = await createFixture();
    for (const title of ['A', 'B', 'C']) await addPdf(phone, title);
    // The batch of rows and the first file are stored.
    server.mediaStore.getFailure = () => (server.mediaStore.objects.size === 2 ? 'Offline' : null);
    await expect(backUpPhone(phone)).rejects.toMatchObject({ kind: 'Refused' });
    server.mediaStore.getFailure = () => null;
    await backUpPhone(phone);
    const newPhone = await createNewPhone();
    await restorePhone(newPhone);
    expect(await listTitles(newPhone)).toEqual(['A', 'B', 'C']);
    expect(server.mediaStore.objects.size).toBe(5);
    expect(await phone.call(getMediaUsage)).toEqual(await server.mediaStore.usage());
  });
});

test.each([
  ['changed', (objects, [id]) => (objects.get(id)[100] ^= 1)],
  [
    'reordered',
    (objects, [firstId, secondId]) => {
      const firstBytes = objects.get(firstId);
      objects.set(firstId, objects.get(secondId)).set(secondId, firstBytes);
    },
  ],
  ['missing', (objects, [id]) => objects.delete(id)],
])('a %s chunk is detected, and nothing is restored', async (_name, corruptObjects) => {
  const { server, phone, createNewPhone } = await createFixture();
  await addPdf(phone, 'Two chunks', randomBytes(2 * MAX_CHUNK_BYTES));
  await backUpPhone(phone);
  const { objects } = server.mediaStore;
  corruptObjects(
    objects,
    [...objects.keys()].filter(id => objects.get(id).length === MAX_STORED_CHUNK_BYTES),
  );
  const newPhone = await createNewPhone();
  const error = await restorePhone(newPhone).catch(thrown => thrown);
  expect((error.cause ?? error).kind).toBe('backupDamaged');
  expect(await listTitles(newPhone)).toEqual([]);
});

test('a file that changes after it was hashed is not uploaded', async () => {
  const { server, phone } = await createFixture();
  const item = await addPdf(phone, 'Order');
  const { files } = phone.ports;
  const { copy } = files;
  files.copy = async (sourcePath, targetPath) => {
    await files.write(item.path, strToU8('Other'));
    await copy(sourcePath, targetPath);
  };
  await expect(backUpPhone(phone)).rejects.toMatchObject({ kind: 'backupDataChanged' });
  // Only the batch of rows.
  expect(server.mediaStore.objects.size).toBe(1);
});

test('a Wi-Fi-only backup uploads nothing on mobile data', async () => {
  const { phone } = await createFixture();
  phone.ports.device.isOnWifi = false;
  await expect(backUpPhone(phone, { isWifiOnly: true })).rejects.toMatchObject({
    kind: 'backupNeedsWifi',
  });
  expect(countChunkRequests(phone)).toBe(0);
});

test('a restore works after Pro has ended', async () => {
  const { server, phone, createNewPhone } = await createFixture();
  await addPdf(phone, 'Order');
  await backUpPhone(phone);
  server.clock.advance(400 * 86_400_000);
  const newPhone = await createNewPhone();
  await restorePhone(newPhone);
  expect(await listTitles(newPhone)).toEqual(['Order']);
});

describe('a restore merges', () => {
  test('without undoing a newer edit or deletion', async () => {
    const { phone } = await createFixture();
    const editedItem = await addPdf(phone, 'Order');
    const deletedItem = await addPdf(phone, 'Notice');
    await backUpPhone(phone);
    await updateItem(phone, editedItem.id, { title: 'Final order' });
    await trashItems(phone, [deletedItem.id]);
    await restorePhone(phone);
    expect(await listTitles(phone)).toEqual(['Final order']);
  });

  test('by keeping both sides of a conflict', async () => {
    const { phone, createNewPhone } = await createFixture();
    const { id } = await createItem(phone, { kind: 'note', title: 'Note', workFileId: null });
    await backUpPhone(phone);
    const secondPhone = await createNewPhone();
    await restorePhone(secondPhone);
    await updateItem(phone, id, { title: 'First' });
    await backUpPhone(phone);
    await updateItem(secondPhone, id, { title: 'Second' });
    await restorePhone(secondPhone);
    expect(await listTitles(secondPhone)).toEqual(['First (restored)', 'Second']);
  });
});
