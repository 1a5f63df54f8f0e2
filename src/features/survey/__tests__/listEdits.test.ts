import Papa from 'papaparse';

import { createI18n } from '@/i18n/createI18n';
import { createTestServices } from '@test/harness/createTestServices';

import {
  createJob,
  failGata,
  listGatas,
  readJob,
  resolveGata,
  setGatasDeleted,
  updateGata,
} from '../engine';
import { findGatas } from '../services/gataQueries';
import { addGatas, addPortalGatas, saveGataRows, setColumnValue } from '../services/listEdits';
import { readNextTask } from '../services/nextTask';
import { parseGataList } from '../services/parseGataList';
import { createSummaryCsv } from '../services/runSummary';
import { findWrongShareSum } from '../services/shareSums';

const CODE = '1202410012000012';

async function createList(text, fields = {}) {
  const services = await createTestServices();
  const { id } = await createJob(services, { passKind: 'survey', title: 'रामपुर', ...fields });
  await addGatas(services, id, parseGataList(text));
  const readGatas = () => listGatas(services.database, id);
  const readRows = async () => (await readGatas()).map(({ no, rows }) => [no, ...rows]);
  const job = await readJob(services.database, id);
  return { services, job, gatas: await readGatas(), readGatas, readRows };
}

describe('adding gatas', () => {
  test('appends new ones and keeps the values of listed ones', async () => {
    const { services, job, readRows } = await createList('gata,crop\n12,गेहूँ');
    const counts = await addGatas(services, job.id, parseGataList('gata,crop\n5,चना\n12,धान'));
    expect(counts).toEqual({ changedCount: 1, unchangedCount: 1 });
    expect(await readRows()).toEqual([
      ['12', { crop: 'गेहूँ' }],
      ['5', { crop: 'चना' }],
    ]);
  });

  test('does not list a gata a second time under its unique code', async () => {
    const { services, job, readGatas } = await createList('12');
    await addPortalGatas(services, job.id, [{ no: '12', code: CODE, area: '0.5' }]);
    expect(await readGatas()).toHaveLength(1);
  });

  test('from the portal leaves out a number that is repeated without a code', async () => {
    const { services, job, readRows } = await createList('5');
    const { unusableCount } = await addPortalGatas(services, job.id, [
      { no: '315मि', code: null, area: '0.1' },
      { no: '315मि0', code: null, area: '0.2' },
      { no: '१६/२', code: null, area: '0.4120 हे.' },
    ]);
    expect(unusableCount).toBe(2);
    expect((await readRows())[1]).toEqual(['16/2', { area: '0.4120' }]);
  });
});

describe('editing', () => {
  test('sets a crop, except on a locked gata and on one with two crops', async () => {
    const { services, job, gatas, readRows } = await createList(
      'gata,crop\n1,धान\n2,धान\n3,धान\n3,चना',
    );
    await resolveGata(services, gatas[1].id, true);
    const ids = gatas.map(gata => gata.id);
    await setColumnValue(services, job, ids, { column: 'crop', value: 'गेहूँ' });
    expect(await readRows()).toEqual([
      ['1', { crop: 'गेहूँ' }],
      ['2', { crop: 'धान' }],
      ['3', { crop: 'धान' }, { crop: 'चना' }],
    ]);
  });

  test('a failed gata queues it again', async () => {
    const { services, gatas, readGatas } = await createList('gata,area\n1,0.9');
    await failGata(services, gatas[0].id, { kind: 'gataMissing' });
    await saveGataRows(services, { ...gatas[0], rows: [{ area: '0.5' }] });
    expect(await readGatas()).toMatchObject([{ state: 'queued', failure: null }]);
  });

  test('cannot remove a gata whose lock may have been sent', async () => {
    const { services, gatas, readGatas } = await createList('1, 2');
    await updateGata(services, gatas[0].id, { isLockPending: true });
    await setGatasDeleted(services, [gatas[0].id, gatas[1].id], true);
    expect((await readGatas()).map(gata => gata.no)).toEqual(['1']);
  });
});

test.each([
  [{ searchText: '१२' }, ['12', '12/2']],
  [{ emptyColumn: 'crop' }, ['12/2', '112']],
])('the filter %j finds its gatas', async (filter, expected) => {
  const { services, job } = await createList('gata,crop\n12,धान\n12/2,\n112,');
  const gatas = await findGatas(services.database, { jobId: job.id, ...filter }, 10);
  expect(gatas.map(gata => gata.no)).toEqual(expected);
});

test('a gata whose lock may have been sent comes before any other task', async () => {
  const { services, job, gatas } = await createList('1, 2');
  await updateGata(services, gatas[1].id, { isLockPending: true });
  expect(await readNextTask(services.database, job)).toMatchObject({
    kind: 'resolve',
    gata: { no: '2' },
  });
});

test.each([
  [['1/3', '1/3', '1/3'], null],
  [['0.333', '0.333', '0.333'], null],
  [['1/2', '1/3'], '5/6'],
  [['1/2', ''], '1/2'],
])('the shares %j have the wrong sum %s', (shares, expected) => {
  expect(findWrongShareSum(shares.map(share => ({ share })))).toBe(expected);
});

describe('the CSV summary', () => {
  const t = createI18n('en').getFixedT('en', 'survey');

  test('keeps numbers and codes from becoming dates, and fills in common values', async () => {
    const { job, gatas } = await createList(`gata,code,crop,area\n12/3,${CODE},,0.4120`, {
      commonValues: { crop: 'गेहूँ' },
    });
    expect(createSummaryCsv(t, job, gatas)).toBe(
      '\uFEFFGata number,Unique code,Crop,Area,State,Reason\r\n' +
        `"=""12/3""","=""${CODE}""",गेहूँ,0.4120,Queued,`,
    );
  });

  test('writes a formula in a header or a value as text', async () => {
    const { job, gatas } = await createList('gata,@remark\n12,=1+1');
    const { data } = Papa.parse(createSummaryCsv(t, job, gatas));
    expect(data.map(record => record[2])).toEqual(["'@remark", "'=1+1"]);
  });
});
