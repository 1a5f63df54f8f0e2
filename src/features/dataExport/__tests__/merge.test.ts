import { eq } from 'drizzle-orm';
import { strFromU8 } from 'fflate';

import { bighaValues } from '@/database/schema/calculators';
import { diaryEntries, visits } from '@/database/schema/fieldwork';
import { items } from '@/database/schema/items';
import { workFiles } from '@/database/schema/workFiles';
import {
  createFamilyTree,
  getFamilyTree,
  updateFamilyTree,
} from '@/modules/familyTrees/familyTreeService';
import {
  createItem,
  purgeTrash,
  readItem,
  restoreItems,
  trashItems,
  updateItem,
} from '@/modules/items/itemService';
import { recoverOrphanFiles } from '@/modules/items/recoverOrphanFiles';
import { createRecordFields, openServices } from '@/modules/services';
import { createWorkFile } from '@/modules/workFiles/workFileService';
import {
  addPdf,
  createPhone,
  exportFrom,
  importInto,
  listTitles,
  type Phone,
  readState,
  transfer,
  writeSource,
} from '@test/harness/archivePhones';

/** Two phones that hold the same PDF. The second one's clock is a year behind. */
async function createSyncedPhones() {
  const [first, second] = [await createPhone(), await createPhone(new Date(2026, 0, 14))];
  const item = await addPdf(first, 'Original');
  await transfer(first, second);
  return { first, second, itemId: item.id };
}

async function createConflict() {
  const phones = await createSyncedPhones();
  await updateItem(phones.first, phones.itemId, { title: 'First' });
  await updateItem(phones.second, phones.itemId, { title: 'Second' });
  return phones;
}

async function readItemFiles({ database, ports }: Phone) {
  const rows = await database.select().from(items).orderBy(items.title);
  return Promise.all(rows.map(async ({ path }) => strFromU8(await ports.files.read(path!))));
}

describe('without a conflict', () => {
  it('keeps local rows that the archive lacks', async () => {
    const { first, second } = await createSyncedPhones();
    await addPdf(second, 'Local');

    await transfer(first, second);

    expect(await listTitles(second)).toEqual(['Local', 'Original']);
  });

  it('does not let an old archive undo later work', async () => {
    const { first, itemId } = await createSyncedPhones();
    const oldArchive = await exportFrom(first);
    await updateItem(first, itemId, {
      title: 'Later',
      sourcePath: await writeSource(first, 'later'),
    });
    const expectedState = await readState(first);

    await importInto(first, oldArchive);

    expect(await readState(first)).toEqual(expectedState);
  });

  it('takes a later edit even from a phone whose clock is behind', async () => {
    const { first, second, itemId } = await createSyncedPhones();
    await updateItem(second, itemId, { title: 'Edited' });

    expect(await transfer(second, first)).toEqual({
      insert: 0,
      keep: 0,
      replace: 1,
      conflict: 0,
      trash: 0,
    });
    expect(await listTitles(first)).toEqual(['Edited']);
  });

  it('removes the file that a later edit replaced', async () => {
    const { first, second, itemId } = await createSyncedPhones();
    await updateItem(second, itemId, { sourcePath: await writeSource(second, 'new') });

    await transfer(second, first);

    expect(await readState(first)).toEqual(await readState(second));
  });

  it('restores a file that the phone has lost', async () => {
    const { first, second, itemId } = await createSyncedPhones();
    await first.ports.files.remove((await readItem(first.database, itemId)).path!);

    await transfer(second, first);

    expect(await readItemFiles(first)).toEqual(['Original']);
  });
});

describe('tombstones', () => {
  it('carry a deletion to the other phone', async () => {
    const { first, second, itemId } = await createSyncedPhones();
    await trashItems(second, [itemId]);

    await transfer(second, first);

    expect(await listTitles(first)).toEqual([]);
  });

  it('stop an older archive from reviving the row', async () => {
    const { first, second, itemId } = await createSyncedPhones();
    await trashItems(first, [itemId]);

    await transfer(second, first);

    expect(await listTitles(first)).toEqual([]);
  });

  it.each(['first', 'second'])('lose to a concurrent edit on the %s phone', async editor => {
    const { first, second, itemId } = await createSyncedPhones();
    const [editingPhone, deletingPhone] = editor === 'first' ? [first, second] : [second, first];
    await updateItem(editingPhone, itemId, { title: 'Edited' });
    await trashItems(deletingPhone, [itemId]);

    await transfer(second, first);

    expect(await listTitles(first)).toEqual(['Edited']);
  });

  it.each(['first', 'second'])('leave the details as the %s phone edited them', async editor => {
    const { first, second } = await createSyncedPhones();
    const [editingPhone, deletingPhone] = editor === 'first' ? [first, second] : [second, first];
    const tree = { areaText: '1', areaUnit: 'hectare', members: [], bighaM2: 2_529.3 } as const;
    const { id } = await createFamilyTree(first, tree, { title: 'Heirs', workFileId: null });
    await transfer(first, second);
    await updateFamilyTree(editingPhone, id, { ...tree, areaText: '2' });
    await updateFamilyTree(deletingPhone, id, { ...tree, areaText: '3' });
    await trashItems(deletingPhone, [id]);

    await transfer(deletingPhone, editingPhone);

    expect((await getFamilyTree(editingPhone.database, id)).areaText).toBe('2');
  });

  it('send an item that was added to a deleted work file to Unfiled', async () => {
    const { first, second } = await createSyncedPhones();
    const workFile = await createWorkFile(first, { title: 'File' });
    await transfer(first, second);
    const now = first.ports.clock.now();
    await first.database.update(workFiles).set({ deletedAt: now, updatedAt: now });
    const item = await addPdf(second, 'Added', 'added', workFile.id);

    await transfer(second, first);

    expect((await readItem(first.database, item.id)).workFileId).toBeNull();
  });
});

describe('an item that was emptied from the trash', () => {
  async function createPurgedItem() {
    const phones = await createSyncedPhones();
    await trashItems(phones.first, [phones.itemId]);
    await purgeTrash(phones.first);
    return phones;
  }

  it('is not revived by an older archive', async () => {
    const { first, second } = await createPurgedItem();

    await transfer(second, first);

    expect(await listTitles(first)).toEqual([]);
  });

  it('is reported as being in the trash', async () => {
    const { first, second } = await createPurgedItem();

    expect(await transfer(second, first)).toMatchObject({ insert: 0, trash: 1 });
  });

  it('can be restored from the trash with its file', async () => {
    const { first, second, itemId } = await createPurgedItem();
    await transfer(second, first);

    await restoreItems(first, [itemId]);

    expect(await readItemFiles(first)).toEqual(['Original']);
  });

  it('returns if the other phone has edited it since', async () => {
    const { first, second, itemId } = await createPurgedItem();
    await updateItem(second, itemId, { title: 'Edited' });

    await transfer(second, first);

    expect(await listTitles(first)).toEqual(['Edited']);
  });
});

describe('a conflict', () => {
  it('keeps both versions', async () => {
    const { first, second } = await createConflict();

    await transfer(second, first);

    expect(await listTitles(first)).toEqual(['First', 'Second (imported)']);
  });

  it('gives the copy a file of its own', async () => {
    const { first, second } = await createConflict();

    await transfer(second, first);

    expect(await first.ports.files.list('items')).toHaveLength(2);
    expect(await readItemFiles(first)).toEqual(['Original', 'Original']);
  });

  it('leaves no copy to be recovered when the import is killed', async () => {
    const { first, second } = await createConflict();
    const zipFiles = await exportFrom(second);
    await new Promise(resolve => {
      const onProgress = fraction => fraction === 1 && resolve(first.ports.disk.closeConnections());
      void importInto(first, zipFiles, { onProgress });
    });

    const relaunched = await openServices(first.ports);
    await recoverOrphanFiles(relaunched, 'Recovered');

    expect(await listTitles(relaunched)).toEqual(['First']);
  });

  it('makes no second copy when the archive is imported again', async () => {
    const { first, second } = await createConflict();
    const archive = await exportFrom(second);

    await importInto(first, archive);
    await importInto(first, archive);

    expect(await listTitles(first)).toHaveLength(2);
  });

  it('leaves both phones alike after a transfer back', async () => {
    const { first, second } = await createConflict();

    await transfer(second, first);
    await transfer(first, second);

    expect(await readState(second)).toEqual(await readState(first));
  });

  it('copies the rows that the item owns', async () => {
    const { first, second } = await createSyncedPhones();
    const { id } = await createItem(
      first,
      { kind: 'visit', title: 'Visit', workFileId: null },
      (transaction, item) =>
        transaction
          .insert(visits)
          .values({ ...createRecordFields(first), id: item.id, day: '2027-01-01', formValues: {} }),
    );
    await transfer(first, second);
    const setDay = (phone: Phone, day: string) =>
      updateItem(phone, id, {}, (transaction, { updatedAt }) =>
        transaction.update(visits).set({ day, updatedAt }),
      );
    await setDay(first, '2027-01-02');
    await setDay(second, '2027-01-03');

    await transfer(second, first);

    const rows = await first.database
      .select({ title: items.title, day: visits.day })
      .from(visits)
      .innerJoin(items, eq(items.id, visits.id))
      .orderBy(visits.day);
    expect(rows).toEqual([
      { title: 'Visit', day: '2027-01-02' },
      { title: 'Visit (imported)', day: '2027-01-03' },
    ]);
  });

  it('keeps the other phone’s diary entry for the same day as a note', async () => {
    const { first, second } = await createSyncedPhones();
    const writeDiary = (phone: Phone, workDone: string) =>
      phone.database.insert(diaryEntries).values({
        ...createRecordFields(phone),
        id: '2027-01-14',
        content: { values: { fields: { workDone } } },
      });
    await writeDiary(first, 'पड़ताल');
    await writeDiary(second, 'पैमाइश');

    await transfer(second, first);

    expect(await first.database.select().from(items).where(eq(items.kind, 'note'))).toMatchObject([
      { title: '2027-01-14 (imported)', body: 'पैमाइश' },
    ]);
  });

  it('takes the later value of a setting', async () => {
    const { first, second } = await createSyncedPhones();
    await first.database
      .insert(bighaValues)
      .values({ ...createRecordFields(first), id: '157', areaM2: 843.1 });
    await second.database
      .insert(bighaValues)
      .values({ ...createRecordFields(second), id: '157', areaM2: 2000 });

    await transfer(first, second);

    expect(await second.database.select().from(bighaValues)).toMatchObject([{ areaM2: 843.1 }]);
  });
});
