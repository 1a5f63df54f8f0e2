import { randomBytes } from 'node:crypto';

import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { strFromU8, strToU8, unzipSync } from 'fflate';

import { completedExports } from '@/database/schema/archive';
import { ARCHIVE_TABLES } from '@/modules/archive/archiveTables';
import { createItem } from '@/modules/items/itemService';
import {
  addPdf,
  createPhone,
  editZip,
  exportFrom,
  importInto,
  listTitles,
  type Phone,
  readState,
  transfer,
} from '@test/harness/archivePhones';

import { exportZipFiles } from '../services/exportZipFiles';

const ROW_ID = 'row';
const ATTACHMENT_PATH = 'attachments/overlays/row/0.png';

function createSampleValue(key: string, column) {
  if (/path$/i.test(key)) return ATTACHMENT_PATH;
  if (column.hasDefault && column.dataType === 'json') return undefined;
  const valuesByType = {
    date: new Date(1_800_000_000_123),
    boolean: true,
    number: column.columnType === 'SQLiteReal' ? 26.8509025 : 7,
    json: { images: [{ path: ATTACHMENT_PATH }], text: 'खेत "१२"' },
    // As text, this also satisfies every foreign key.
    string: column.enumValues?.[0] ?? ROW_ID,
  };
  return valuesByType[column.dataType];
}

/** One row in each archived table, with every column set. */
async function fillEveryTable({ database, ports }: Phone) {
  await ports.files.write(ATTACHMENT_PATH, randomBytes(300));
  for (const { table } of ARCHIVE_TABLES) {
    const entries = Object.entries(getTableColumns(table)).map(([key, column]) => [
      key,
      createSampleValue(key, column),
    ]);
    await database.insert(table).values(Object.fromEntries(entries));
  }
}

describe('the list of archived tables', () => {
  const tableNames = ARCHIVE_TABLES.map(({ table }) => getTableName(table));

  it('has every table with record columns, except drafts', async () => {
    const { database } = await createPhone();

    const rows = await database.values(
      sql`select tables.name from sqlite_master as tables, pragma_table_info(tables.name) as columns
          where tables.type = 'table' and columns.name = 'deleted_at'`,
    );

    expect([...tableNames, 'drafts'].sort()).toEqual(rows.flat().sort());
  });

  it('puts a table after the tables that it references', () => {
    const misplacedTables = ARCHIVE_TABLES.filter(({ table }, index) =>
      getTableConfig(table).foreignKeys.some(
        key => tableNames.indexOf(getTableName(key.reference().foreignTable)) >= index,
      ),
    );

    expect(misplacedTables).toEqual([]);
  });
});

describe('export, then import on an empty install', () => {
  it('gives identical rows and file hashes', async () => {
    const [source, target] = [await createPhone(), await createPhone()];
    await fillEveryTable(source);
    await addPdf(source, 'खतौनी', randomBytes(600_000));
    await addPdf(source, 'Empty file', '');

    await transfer(source, target);

    expect(await readState(target)).toEqual(await readState(source));
  });

  it('carries more rows than one record file holds', async () => {
    const [source, target] = [await createPhone(), await createPhone()];
    for (let index = 0; index < 205; index++) {
      await createItem(source, { kind: 'note', title: `Note ${index}`, workFileId: null });
    }

    await transfer(source, target);

    expect(await listTitles(target)).toHaveLength(205);
  });

  it('makes the items searchable at once', async () => {
    const [source, target] = [await createPhone(), await createPhone()];
    await addPdf(source, 'खिरिया');

    await transfer(source, target);

    expect(
      await target.database.values(
        sql`select count(*) from search_index where search_index match 'खिरिया'`,
      ),
    ).toEqual([[1]]);
  });

  it('joins parts that are picked in any order', async () => {
    const [source, target] = [await createPhone(), await createPhone()];
    for (const title of ['A', 'B', 'C']) await addPdf(source, title, randomBytes(40_000));

    await importInto(target, (await exportFrom(source, 50_000)).reverse());

    expect(await readState(target)).toEqual(await readState(source));
  });

  it('accepts a part that was unpacked and zipped again inside a directory', async () => {
    const [source, target] = [await createPhone(), await createPhone()];
    await addPdf(source, 'A');
    const [zipFile] = await exportFrom(source);
    const nestedZip = editZip(zipFile, entries => {
      for (const name of Object.keys(entries)) {
        entries[`Sihadda/${name}`] = entries[name];
        Reflect.deleteProperty(entries, name);
      }
    });

    await importInto(target, [nestedZip]);

    expect(await listTitles(target)).toEqual(['A']);
  });
});

describe('export', () => {
  const { signal } = new AbortController();

  it('splits the files into numbered parts within the size limit', async () => {
    const phone = await createPhone(new Date(2027, 0, 14, 10, 42));
    for (const title of ['A', 'B', 'C']) await addPdf(phone, title, randomBytes(40_000));

    const zipFiles = await exportFrom(phone, 90_000);

    expect(zipFiles.map(({ name, bytes }) => [name, bytes.length < 90_000])).toEqual([
      ['Sihadda-2027-01-14-1042-part-1-of-2.zip', true],
      ['Sihadda-2027-01-14-1042-part-2-of-2.zip', true],
    ]);
  });

  it('holds nothing from the key-value store, and no file that no row names', async () => {
    const phone = await createPhone();
    const item = await addPdf(phone, 'A');
    await phone.ports.keyValueStore.setItem('entitlement', 'secret');
    await phone.ports.files.write('drafts/page.jpg', strToU8('secret'));

    const entries = unzipSync((await exportFrom(phone))[0].bytes);

    expect(Object.keys(entries).sort()).toEqual([
      item.path,
      'manifest.json',
      'records/000001.json',
    ]);
    expect(
      Object.values(entries)
        .map(bytes => strFromU8(bytes))
        .join(),
    ).not.toContain('secret');
  });

  it('counts a file that the phone has lost, and exports the rest', async () => {
    const phone = await createPhone();
    await phone.ports.files.remove((await addPdf(phone, 'A')).path!);

    expect(await exportZipFiles(phone, { signal })).toMatchObject({ omittedFileCount: 1 });
  });

  it('is not recorded as a copy when the user does not save it', async () => {
    const phone = await createPhone();
    phone.ports.pickers.saveFile = async () => false;

    await expect(exportZipFiles(phone, { signal })).rejects.toMatchObject({
      kind: 'exportNotSaved',
    });
    expect(await phone.database.select().from(completedExports)).toEqual([]);
  });

  it('says how much more space it needs', async () => {
    const phone = await createPhone();
    await addPdf(phone, 'A', randomBytes(1_000_000));
    phone.ports.files.getFreeBytes = async () => 500_000;

    await expect(exportZipFiles(phone, { signal })).rejects.toMatchObject({
      kind: 'archiveNeedsSpace',
      details: { size: '1.5 MB' },
    });
  });

  it('leaves no temporary file when cancelled', async () => {
    const phone = await createPhone();
    await addPdf(phone, 'A');
    const controller = new AbortController();

    const result = exportZipFiles(phone, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
    expect(await phone.ports.files.list('tmp')).toEqual([]);
  });
});
