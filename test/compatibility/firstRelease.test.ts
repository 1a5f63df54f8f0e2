import { createHash } from 'node:crypto';

import { getTableColumns, getTableName } from 'drizzle-orm';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { migrate } from '@/database/migrate';
import migrations from '@/database/migrations/statements.json';
import { draftSchema, getDraftId } from '@/features/measure/services/measureDraft';
import { readReport } from '@/features/reports/services/reportRepository';
import { readScanDraft } from '@/features/scanner/services/scanDraft';
import { searchRecords } from '@/features/search/services/searchRecords';
import { SHARED_TABLES } from '@/features/shares/services/sharedRows';
import { SHARE_SCHEMA_VERSION } from '@/features/shares/services/writeShareArchive';
import { listFilePaths } from '@/modules/archive/filePaths';
import { listDiaryEntries } from '@/modules/diary/diaryService';
import { readDraft } from '@/modules/drafts';
import { getFamilyTree } from '@/modules/familyTrees/familyTreeService';
import { getMeasurement } from '@/modules/measurements/measurementService';
import { openServices } from '@/modules/services/services';
import { listKeptSignatures } from '@/modules/signatures/signatureService';
import { readVisit } from '@/modules/visits/visitQueries';
import { openSqliteConnection } from '@dev/node/openSqliteConnection';
import { createPhone, exportFrom, importInto, readState } from '@test/harness/archivePhones';

import { createTestPlatform } from '../harness/createTestServices';
import * as release from './firstReleaseData';

const ALL_ROWS = { ...release.ARCHIVED_ROWS, ...release.LOCAL_ROWS };
const FILE_PATHS = listFilePaths(release.ARCHIVED_ROWS);

const computeSha256 = (content: Uint8Array | string) =>
  createHash('sha256').update(content).digest('hex');
const toColumnName = (key: string) =>
  key.replace(/[A-Z]|(?<=M)2/g, letter => `_${letter.toLowerCase()}`);
const listColumnNames = (row: object) =>
  Object.keys(row)
    .map(key => `"${toColumnName(key)}"`)
    .join();

function toSqlValue(value: unknown) {
  if (value === release.TIME) return Date.parse(release.TIME);
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** Fills a database as the first release did, then opens it as this version does. */
async function openReleasedDatabase() {
  const ports = createTestPlatform();
  const connection = await ports.openDatabase();
  await migrate(connection, migrations.slice(0, release.MIGRATION_COUNT));
  for (const [tableName, rows] of Object.entries(ALL_ROWS)) {
    for (const row of rows) {
      const values = Object.values(row).map(toSqlValue);
      const placeholders = values.map(() => '?').join();
      await connection.execute(
        `INSERT INTO ${tableName} (${listColumnNames(row)}) VALUES (${placeholders})`,
        values,
      );
    }
  }
  await connection.execute("INSERT INTO search_records VALUES (1, 'note')");
  await connection.execute(
    "INSERT INTO search_index (rowid, body, scope) VALUES (1, 'गाटा note पैमाइश', 'scopefile')",
  );
  ports.disk.closeConnections();
  return openServices(ports);
}

function createReleasedZip() {
  const entries = Object.fromEntries(FILE_PATHS.map(path => [path, strToU8(release.FILE_CONTENT)]));
  for (const [index, [table, rows]] of Object.entries(release.ARCHIVED_ROWS).entries()) {
    const records = rows.map(row => ({ row, versions: [Date.parse(release.TIME)] }));
    entries[`records/${String(index + 1).padStart(6, '0')}.json`] = strToU8(
      JSON.stringify({ table, records }),
    );
  }
  const manifest = {
    ...{ format: 'sihadda-archive', formatVersion: 1, schemaVersion: release.MIGRATION_COUNT },
    ...{ archiveId: 'archive', createdAt: release.TIME, partNumber: 1, partCount: 1 },
    files: Object.entries(entries).map(([path, bytes]) => ({
      path,
      sizeBytes: bytes.length,
      sha256: computeSha256(bytes),
    })),
  };
  return {
    name: 'Sihadda.zip',
    bytes: zipSync({ ...entries, 'manifest.json': strToU8(JSON.stringify(manifest)) }),
  };
}

async function importReleasedZip() {
  const phone = await createPhone();
  await importInto(phone, [createReleasedZip()]);
  return phone;
}

async function openSchema(migrationCount: number) {
  const connection = openSqliteConnection(':memory:');
  await migrate(connection, migrations.slice(0, migrationCount));
  return connection;
}

test('the first release’s migrations are unchanged', () => {
  const json = JSON.stringify(migrations.slice(0, release.MIGRATION_COUNT));
  expect(computeSha256(json)).toBe(release.MIGRATIONS_SHA256);
});

test('the sample rows cover every table of the first release', async () => {
  const connection = await openSchema(release.MIGRATION_COUNT);
  const rows = await connection.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'search%'",
  );
  expect(Object.keys(ALL_ROWS).sort()).toEqual(rows.flat().sort());
});

describe.each([
  ['database', openReleasedDatabase],
  ['ZIP file', importReleasedZip],
])('the first release’s %s', (_name, openRelease) => {
  it('keeps every row', async () => {
    const { rows } = await readState(await openRelease());
    expect(JSON.parse(JSON.stringify(rows))).toMatchObject(release.ARCHIVED_ROWS);
  });

  it('opens every form and drawing', async () => {
    const services = await openRelease();
    const { database } = services;
    expect([
      await getMeasurement(database, 'measurement'),
      await getFamilyTree(database, 'familyTree'),
      await readVisit(database, 'visit'),
      await readReport(database, { itemId: 'report' }),
      ...(await listDiaryEntries(database, '2027-01-01', '2027-01-31')),
      ...(await listKeptSignatures(services)),
    ]).toMatchObject([
      { plot: release.PLOT },
      { members: release.FAMILY_MEMBERS },
      { values: release.VISIT_VALUES },
      { content: release.REPORT_CONTENT },
      release.DIARY_CONTENT,
      { signature: release.SIGNATURE },
    ]);
  });

  it('is searchable', async () => {
    const { database } = await openRelease();
    expect(await searchRecords(database, 'note पैमा', 'file')).toMatchObject([{ id: 'note' }]);
  });
});

test('the first release’s database keeps the rows that no archive holds', async () => {
  const connection = await (await openReleasedDatabase()).ports.openDatabase();
  for (const [tableName, rows] of Object.entries(release.LOCAL_ROWS)) {
    expect(
      await connection.execute(`SELECT ${listColumnNames(rows[0])} FROM ${tableName}`),
    ).toEqual(rows.map(row => Object.values(row).map(toSqlValue)));
  }
});

test('the first release’s drafts reopen', async () => {
  const services = await openReleasedDatabase();
  expect([
    await readScanDraft(services),
    await readDraft(services, getDraftId(), draftSchema),
  ]).toMatchObject([release.SCAN_DRAFT, release.MEASUREMENT_DRAFT]);
});

test('the first release’s ZIP file brings every file', async () => {
  const { hashes } = await readState(await importReleasedZip());
  expect(hashes).toEqual(Object.fromEntries(FILE_PATHS.map(path => [path, release.FILE_SHA256])));
});

test('an export has the header by which the first release asks for an update', async () => {
  const [zipFile] = await exportFrom(await createPhone());
  const manifest = JSON.parse(strFromU8(unzipSync(zipFile.bytes)['manifest.json']));
  expect(manifest).toMatchObject({
    format: 'sihadda-archive',
    formatVersion: 1,
    schemaVersion: migrations.length,
  });
});

describe('a share', () => {
  it('has only the columns of the schema version that it declares', async () => {
    const connection = await openSchema(SHARE_SCHEMA_VERSION);
    for (const table of SHARED_TABLES) {
      const rows = await connection.execute('SELECT name FROM pragma_table_info(?)', [
        getTableName(table),
      ]);
      expect(Object.keys(getTableColumns(table)).map(toColumnName).sort()).toEqual(
        rows.flat().sort(),
      );
    }
  });

  it('holds no survey table', () => {
    expect(SHARED_TABLES.map(getTableName).filter(name => name.startsWith('survey'))).toEqual([]);
  });
});
