import { createHash } from 'node:crypto';

import fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { readStoredValue } from '@/database/storedValues';
import { savePin, verifyPin } from '@/features/lock/services/pinService';
import { searchRecords } from '@/features/search/services/searchRecords';
import { createItem, purgeTrash, trashItems, updateItem } from '@/modules/items/itemService';
import { createWorkFile } from '@/modules/workFiles/workFileService';
import { MAX_CHUNK_BYTES } from '@contracts/mediaStore';
import { countChunks, listFileSpans, sumFileBytes } from '@contracts/sharePayload';
import {
  addPdf,
  createPhone,
  editZip,
  exportFrom,
  importInto,
  readState,
} from '@test/harness/archivePhones';

import { createFakeSecurityPorts } from '../fakes/security';
import { createTestPlatform, createTestServices } from '../harness/createTestServices';
import { FEWER_RUNS, hostileText, toDevanagariDigits } from './arbitraries';

describe('search', () => {
  it('accepts any query', async () => {
    const services = await createTestServices();
    await createItem(services, { kind: 'note', title: 'गाटा 12/2 कमि', workFileId: null });
    await fc.assert(
      fc.asyncProperty(hostileText, fc.constantFrom(1, 1, 1, 2_000), async (text, repeatCount) => {
        const results = await searchRecords(services.database, text.repeat(repeatCount));
        expect(results.length).toBeLessThan(2);
      }),
    );
  });

  it('finds an item by any word of its text, in either script’s digits', async () => {
    const services = await createTestServices();
    const { id } = await createItem(services, { kind: 'note', title: '', workFileId: null });
    const word = fc.stringMatching(/^([क-ह]़?[ािेँ्]?|[a-zA-Z0-9é]){1,6}(\/\d)?$/);
    await fc.assert(
      fc.asyncProperty(hostileText, word, async (otherText, query) => {
        await updateItem(services, id, { body: `${otherText} ${query}, शेष` });
        const results = await searchRecords(services.database, toDevanagariDigits(query));
        expect(results.map(result => result.id)).toEqual([id]);
      }),
      FEWER_RUNS,
    );
  });
});

test('a stored value that is damaged reads as absent', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(hostileText, fc.json()), async json => {
      const store = { getItem: async () => json };
      expect(await readStoredValue(store, 'key', z.literal('valid'))).toBeUndefined();
    }),
  );
});

test('the lock opens only for its exact PIN', async () => {
  const platform = createTestPlatform();
  const ports = { ...platform, ...createFakeSecurityPorts(platform) };
  const pin = fc.stringMatching(/^[01]{4,6}$/);
  await fc.assert(
    fc.asyncProperty(pin, pin, fc.boolean(), async (savedPin, otherPin, isRepeated) => {
      const typedPin = isRepeated ? savedPin : otherPin;
      await savePin(ports, savedPin);
      expect((await verifyPin(ports, typedPin)).status).toBe(
        typedPin === savedPin ? 'correct' : 'wrong',
      );
    }),
    FEWER_RUNS,
  );
});

test('the chunks of a share hold every byte of every file once, in order', () => {
  const sizeBytes = fc.oneof(fc.nat(3 * MAX_CHUNK_BYTES), fc.constantFrom(0, 1, MAX_CHUNK_BYTES));
  fc.assert(
    fc.property(fc.array(sizeBytes), sizes => {
      const files = sizes.map((size, index) => ({ path: String(index), sizeBytes: size }));
      const receivedSizes = sizes.map(() => 0);
      for (let chunkIndex = 1; chunkIndex < countChunks(sumFileBytes(files)); chunkIndex++) {
        for (const { path, fileOffset, byteCount } of listFileSpans(files, chunkIndex)) {
          if (fileOffset === receivedSizes[path]) receivedSizes[path] += byteCount;
        }
      }
      expect(receivedSizes).toEqual(sizes);
    }),
  );
});

describe('an archive with one field changed', () => {
  const value = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, 'items', '.', '../sihadda.db', 'items/../tiles', 2 ** 40, [null]),
  );

  function changeField(entries, name: string, getTarget, fieldIndex: number, newValue: unknown) {
    const content = JSON.parse(strFromU8(entries[name]));
    const keys = Object.keys(getTarget(content));
    getTarget(content)[keys[fieldIndex % keys.length]] = newValue;
    entries[name] = strToU8(JSON.stringify(content));
  }

  function updateHashes(entries) {
    const manifest = JSON.parse(strFromU8(entries['manifest.json']));
    for (const file of manifest.files)
      file.sha256 = createHash('sha256').update(entries[file.path]).digest('hex');
    entries['manifest.json'] = strToU8(JSON.stringify(manifest));
  }

  async function createFixture() {
    const [source, target] = [await createPhone(), await createPhone()];
    await addPdf(source, 'Order', 'order', (await createWorkFile(source, { title: 'File' })).id);
    await addPdf(target, 'Local');
    return { target, zipFile: (await exportFrom(source))[0] };
  }

  it('in its manifest is imported, or refused with a reason', async () => {
    const { target, zipFile } = await createFixture();
    const getTarget = fc.constantFrom(
      manifest => manifest,
      manifest => manifest.files[2],
    );
    await fc.assert(
      fc.asyncProperty(getTarget, fc.nat(20), value, async (...change) => {
        const changedZip = editZip(zipFile, entries =>
          changeField(entries, 'manifest.json', ...change),
        );
        const kind = await importInto(target, [changedZip]).then(
          () => 'imported',
          error => error.kind,
        );
        expect(kind).toMatch(/^(imported|archive)/);
      }),
      FEWER_RUNS,
    );
  });

  it('in a row cannot make its deletion remove the phone’s own files', async () => {
    const recordPath = fc.constantFrom('records/000001.json', 'records/000002.json');
    // Field 7 of an item is its path.
    const examples = [['records/000002.json', 7, 'items']];
    await fc.assert(
      fc.asyncProperty(recordPath, fc.nat(20), value, async (path, fieldIndex, newValue) => {
        const { target, zipFile } = await createFixture();
        const before = await readState(target);
        const changedZip = editZip(zipFile, entries => {
          changeField(entries, path, file => file.records[0].row, fieldIndex, newValue);
          updateHashes(entries);
        });
        await importInto(target, [changedZip]).catch(() => undefined);
        const importedRows = (await readState(target)).rows.items.slice(1);
        await trashItems(
          target,
          importedRows.map(row => row.id),
        );
        await purgeTrash(target);
        expect((await readState(target)).hashes).toEqual(before.hashes);
      }),
      { numRuns: FEWER_RUNS.numRuns / 3, examples },
    );
  });
});
