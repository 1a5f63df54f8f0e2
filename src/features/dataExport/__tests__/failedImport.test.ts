import { createHash, randomBytes } from 'node:crypto';

import { strFromU8, strToU8, zipSync } from 'fflate';

import { finishFileRemovals } from '@/modules/items/fileRemovals';
import { openServices } from '@/modules/services';
import {
  addPdf,
  createPhone,
  editZip,
  exportFrom,
  importInto,
  readState,
} from '@test/harness/archivePhones';

const RECORD_PATH = 'records/000001.json';

function editJson(entries, name, edit) {
  const value = JSON.parse(strFromU8(entries[name]));
  edit(value);
  entries[name] = strToU8(JSON.stringify(value));
}

const editManifest = edit => zipFile =>
  editZip(zipFile, entries => editJson(entries, 'manifest.json', edit));

/** Edits the records and updates their hash, so that only the rows are at fault. */
const editRecords = edit => zipFile =>
  editZip(zipFile, entries => {
    editJson(entries, RECORD_PATH, edit);
    editJson(entries, 'manifest.json', manifest => {
      manifest.files[0].sha256 = createHash('sha256').update(entries[RECORD_PATH]).digest('hex');
    });
  });

const findItemPath = entries => Object.keys(entries).find(name => name.startsWith('items/'))!;

async function preparePhones(maxPartBytes?: number) {
  const [source, target] = [await createPhone(), await createPhone()];
  for (const title of ['A', 'B', 'C']) await addPdf(source, title, randomBytes(20_000));
  await addPdf(target, 'Local');
  return {
    source,
    target,
    zipFiles: await exportFrom(source, maxPartBytes),
    expectedState: await readState(target),
  };
}

describe('an import that fails changes nothing', () => {
  it.each([
    [
      'a truncated file',
      ({ name, bytes }) => ({ name, bytes: bytes.slice(0, 30_000) }),
      'archiveDamaged',
    ],
    [
      'a file that is not a ZIP',
      ({ name }) => ({ name, bytes: strToU8('%PDF-1.7') }),
      'archiveDamaged',
    ],
    [
      'another app’s ZIP',
      ({ name }) => ({ name, bytes: zipSync({ 'a.txt': strToU8('a') }) }),
      'archiveUnrecognized',
    ],
    [
      'one flipped bit',
      zipFile => editZip(zipFile, entries => (entries[findItemPath(entries)][9] ^= 1)),
      'archiveDamaged',
    ],
    [
      'a missing entry',
      zipFile =>
        editZip(zipFile, entries => Reflect.deleteProperty(entries, findItemPath(entries))),
      'archiveDamaged',
    ],
    ['a newer format', editManifest(manifest => manifest.formatVersion++), 'archiveTooNew'],
    ['a newer schema', editManifest(manifest => manifest.schemaVersion++), 'archiveTooNew'],
    [
      'a path outside the user’s files',
      editManifest(manifest => (manifest.files[1].path = 'items/../tiles/a')),
      'archiveDamaged',
    ],
    [
      'a table that is not archived',
      editRecords(file => (file.table = 'drafts')),
      'archiveDamaged',
    ],
    [
      'an unknown item kind',
      editRecords(file => (file.records[2].row.kind = 'video')),
      'archiveDamaged',
    ],
  ])('with %s', async (_description, damage, kind) => {
    const { target, zipFiles, expectedState } = await preparePhones();

    await expect(importInto(target, zipFiles.map(damage))).rejects.toMatchObject({ kind });

    expect(await readState(target)).toEqual(expectedState);
  });

  it('with a row that the database refuses after files were moved', async () => {
    const { target, zipFiles, expectedState } = await preparePhones();
    const damage = editRecords(file => (file.records[2].row.workFileId = 'absent'));

    await expect(importInto(target, zipFiles.map(damage))).rejects.toThrow();

    expect(await readState(target)).toEqual(expectedState);
  });

  it('when it is cancelled during the merge', async () => {
    const { target, zipFiles, expectedState } = await preparePhones();
    const controller = new AbortController();
    const onProgress = fraction => fraction === 1 && controller.abort();

    await expect(
      importInto(target, zipFiles, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ kind: 'cancelled' });

    expect(await readState(target)).toEqual(expectedState);
  });

  it('when the process is killed during the merge', async () => {
    const { target, zipFiles, expectedState } = await preparePhones();
    await new Promise(resolve => {
      const onProgress = fraction =>
        fraction === 1 && resolve(target.ports.disk.closeConnections());
      void importInto(target, zipFiles, { onProgress });
    });

    const relaunched = await openServices(target.ports);
    await relaunched.ports.files.remove('tmp');
    await finishFileRemovals(relaunched);

    expect(await readState(relaunched)).toEqual(expectedState);
  });
});

describe('parts', () => {
  it('names the missing part', async () => {
    const { target, zipFiles } = await preparePhones(30_000);

    await expect(importInto(target, [zipFiles[0], zipFiles[2]])).rejects.toMatchObject({
      kind: 'archivePartsMissing',
      details: { missingNumbers: '2', partCount: 3 },
    });
  });

  it('refuses parts of different exports', async () => {
    const { source, target, zipFiles } = await preparePhones(50_000);
    const laterZipFiles = await exportFrom(source, 50_000);

    await expect(importInto(target, [zipFiles[0], laterZipFiles[1]])).rejects.toMatchObject({
      kind: 'archivePartsMixed',
    });
  });
});
