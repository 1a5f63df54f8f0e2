import { randomBytes } from 'node:crypto';

import { reports, visitAttachments } from '@/database/schema/fieldwork';
import { items } from '@/database/schema/items';
import { photoMeta } from '@/database/schema/photos';
import { profiles } from '@/database/schema/user';
import { workFiles } from '@/database/schema/workFiles';
import { readItem, trashItems } from '@/modules/items/itemService';
import { createRecordFields } from '@/modules/services/services';
import { listShares } from '@contracts/api/shares';
import { getChunkId } from '@contracts/shareAccess';
import {
  addFileItem,
  addNote,
  createPhone,
  createUpload,
  TRANSFER_OPTIONS,
  uploadShare,
} from '@test/backend/shareFixtures';
import { startTestServer } from '@test/backend/startTestServer';
import { createTestServices } from '@test/harness/createTestServices';

import { importShare } from '../services/importShare';
import { openShareReader } from '../services/openShareReader';
import { stagePayload } from '../services/stagePayload';
import { writeShareArchive } from '../services/writeShareArchive';

// The server logs the store failures that these tests inject.
jest.mock('firebase-functions', () => ({ logger: { error: jest.fn() } }));

/** With the index, this makes chunks 0 to 3. */
const PHOTO_BYTES = randomBytes(1_100_000);

async function addWorkFile(phone, title: string) {
  const fields = createRecordFields(phone);
  await phone.database.insert(workFiles).values({ ...fields, title });
  return fields.id;
}

const receive = async (phone, address) =>
  (await openShareReader(phone, address, null)).importContent(TRANSFER_OPTIONS);

describe('through the server', () => {
  let server;
  let sender;
  let recipient;
  let photo;

  beforeEach(async () => {
    server = await startTestServer();
    sender = await createPhone(server);
    recipient = await createPhone(server, { isSignedIn: false });
    photo = await addFileItem(sender, PHOTO_BYTES);
  });

  const sharePhoto = (settings = {}) => uploadShare(sender, { itemIds: [photo.id] }, settings);

  async function expectPhotoReceived(phone) {
    const [item, ...otherItems] = await phone.database.select().from(items);
    expect(otherItems).toEqual([]);
    expect(await phone.ports.files.getSha256(item.path)).toBe(photo.sha256);
  }

  test('a link imports without an account', async () => {
    await receive(recipient, await sharePhoto());
    await expectPhotoReceived(recipient);
  });

  test('a colleague imports with the key that the server holds', async () => {
    const colleague = await createPhone(server);
    await colleague.ports.backend.auth.saveDisplayName('Halka 12');
    const { shareId } = await sharePhoto({ colleagueCode: colleague.account.colleagueCode });
    await receive(colleague, { shareId });
    await expectPhotoReceived(colleague);
  });

  test('the server holds no plaintext, file name or link key', async () => {
    const { shareId, key } = await sharePhoto();
    const record = await server.dependencies.firestore.doc(`shares/${shareId}`).get();
    const { objects } = server.mediaStore;
    const stored = Buffer.concat([
      ...objects.values(),
      Buffer.from(JSON.stringify([record.data(), ...objects.keys()])),
    ]);
    const secrets = [photo.title, photo.path, 'manifest.json', key, PHOTO_BYTES.subarray(0, 32)];
    expect(secrets.filter(secret => stored.includes(secret))).toEqual([]);
  });

  test.each([
    ['changed', 'chunkDamaged', (objects, ids) => (objects.get(ids[0])[100] ^= 1)],
    [
      'reordered',
      'chunkDamaged',
      (objects, [first, second]) => {
        const firstBytes = objects.get(first);
        objects.set(first, objects.get(second)).set(second, firstBytes);
      },
    ],
    ['missing', 'Refused', (objects, ids) => objects.delete(ids[1])],
  ])('a %s chunk imports nothing', async (_name, kind, damage) => {
    const address = await sharePhoto();
    damage(
      server.mediaStore.objects,
      [1, 2].map(index => getChunkId(address.shareId, index)),
    );
    await expect(receive(recipient, address)).rejects.toMatchObject({ kind });
    expect(await recipient.database.select().from(items)).toEqual([]);
  });

  test('a failed upload resumes as the same share', async () => {
    const upload = createUpload(sender, { itemIds: [photo.id] });
    server.mediaStore.getFailure = (_operation, id) => (id.endsWith('/2') ? 'Offline' : null);
    await expect(upload.run(TRANSFER_OPTIONS)).rejects.toThrow();
    server.mediaStore.getFailure = jest.fn(() => null);
    await upload.run(TRANSFER_OPTIONS);
    expect(server.mediaStore.getFailure.mock.calls.map(([, id]) => id.at(-1))).toEqual(['2', '3']);
    expect((await sender.call(listShares)).sent).toMatchObject([{ status: 'active' }]);
  });

  test('a failed download resumes, with a new ticket if the old one expired', async () => {
    const reader = await openShareReader(recipient, await sharePhoto(), null);
    server.mediaStore.getFailure = (_operation, id) => (id.endsWith('/2') ? 'Offline' : null);
    await expect(reader.importContent(TRANSFER_OPTIONS)).rejects.toThrow();
    server.mediaStore.getFailure = () => null;
    server.clock.set(new Date(Date.now() + 3_600_000));
    await reader.importContent(TRANSFER_OPTIONS);
    await expectPhotoReceived(recipient);
  });

  test('a fourth share is refused before any chunk is uploaded', async () => {
    const note = await addNote(sender, 'Text');
    for (let count = 0; count < 3; count++) await uploadShare(sender, { itemIds: [note.id] });
    server.mediaStore.objects.clear();
    await expect(sharePhoto()).rejects.toMatchObject({ kind: 'shareLimitReached' });
    expect(server.mediaStore.objects.size).toBe(0);
  });
});

describe('the payload', () => {
  const DIRECTORY = 'tmp/share';
  let phone;

  beforeEach(async () => {
    phone = await createTestServices();
  });

  const stage = selection => stagePayload(phone, selection, DIRECTORY, TRANSFER_OPTIONS);
  const importStaged = () => importShare(phone, DIRECTORY, TRANSFER_OPTIONS.signal);

  async function readPayloadText(selection) {
    const { files } = await stage(selection);
    const contents = await Promise.all(
      files.map(({ path }) => phone.ports.files.read(`${DIRECTORY}/${path}`)),
    );
    return Buffer.concat(contents).toString();
  }

  test('of a work file leaves out the trash, other items and the links to them', async () => {
    const workFileId = await addWorkFile(phone, 'Demarcation');
    const visit = await addNote(phone, 'Included', { workFileId, kind: 'visit' });
    const trashedNote = await addNote(phone, 'Private', { workFileId });
    await trashItems(phone, [trashedNote.id]);
    const otherPhoto = await addFileItem(phone, Buffer.from('Private'));
    await phone.database
      .insert(visitAttachments)
      .values({ ...createRecordFields(phone), visitId: visit.id, itemId: otherPhoto.id });
    const text = await readPayloadText({ workFileId });
    expect(text).toContain('Included');
    expect(text).not.toMatch(new RegExp(`Private|${otherPhoto.id}`));
  });

  test('of an item leaves out its work file', async () => {
    const workFileId = await addWorkFile(phone, 'Private');
    const note = await addNote(phone, 'Included', { workFileId });
    expect(await readPayloadText({ itemIds: [note.id] })).not.toMatch(
      new RegExp(`Private|${workFileId}`),
    );
  });

  test('is refused above 200 MB', async () => {
    const { id } = await addFileItem(phone, new Uint8Array(1));
    phone.ports.files.getSize = async () => 200_000_001;
    await expect(stage({ itemIds: [id] })).rejects.toMatchObject({
      kind: 'shareTooLarge',
      details: { limitMb: 200 },
    });
  });

  test('imports a work file with its items and their details linked', async () => {
    const workFileId = await addWorkFile(phone, 'Demarcation');
    const { id: itemId } = await addFileItem(phone, new Uint8Array(1), { workFileId });
    await phone.database
      .insert(photoMeta)
      .values({ ...createRecordFields(phone), itemId, origin: 'camera', lat: 26.85 });
    await stage({ workFileId });
    const imported = await importStaged();
    expect(imported.workFileId).not.toBe(workFileId);
    expect((await readItem(phone.database, imported.items[0].id)).workFileId).toBe(
      imported.workFileId,
    );
    expect(await phone.database.select().from(photoMeta)).toMatchObject([
      { itemId },
      { itemId: imported.items[0].id, lat: 26.85 },
    ]);
  });

  test('that reuses the recipient’s ids and paths neither changes nor aliases them', async () => {
    const workFileId = await addWorkFile(phone, 'Mine');
    const item = await addFileItem(phone, new Uint8Array(1), { workFileId });
    const row = {
      ...item,
      title: 'Replaced',
      updatedAt: new Date('2099-01-01'),
      deletedAt: new Date(),
    };
    await writeShareArchive(phone, DIRECTORY, [{ table: items, rows: [row] }]);
    const copy = await readItem(phone.database, (await importStaged()).items[0].id);
    expect(await readItem(phone.database, item.id)).toEqual(item);
    expect(copy).toMatchObject({ workFileId: null, path: expect.not.stringContaining(item.path) });
  });

  test('of a report leaves out the signature that could be put on another', async () => {
    const { id: itemId } = await addFileItem(phone, new Uint8Array(1), { kind: 'report' });
    const content = { templateId: 'inspection', signature: { pathData: 'M1 2 L3 4' } };
    await phone.database
      .insert(reports)
      .values({ ...createRecordFields(phone), title: 'Report', itemId, content });
    expect(await readPayloadText({ itemIds: [itemId] })).toContain(
      '"content":{"templateId":"inspection","signature":null}',
    );
  });

  test('with a profile row is refused', async () => {
    const row = { ...createRecordFields(phone), name: 'Other', post: '', halka: '', tehsil: '' };
    await writeShareArchive(phone, DIRECTORY, [{ table: profiles, rows: [row] }]);
    await expect(importStaged()).rejects.toMatchObject({ kind: 'shareInvalid' });
  });

  test('with an item path outside the item directories is refused', async () => {
    const row = { ...(await addNote(phone, 'Text')), path: 'tiles/pack.mbtiles' };
    await writeShareArchive(phone, DIRECTORY, [{ table: items, rows: [row] }]);
    await expect(importStaged()).rejects.toMatchObject({ kind: 'shareInvalid' });
  });
});
