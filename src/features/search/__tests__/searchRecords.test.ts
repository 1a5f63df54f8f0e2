import { createItem, moveItems, trashItems, updateItem } from '@/modules/items/itemService';
import { createWorkFile } from '@/modules/workFiles/workFileService';
import { createTestServices } from '@test/harness/createTestServices';

import { searchRecords } from '../services/searchRecords';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const createScan = (ocrText: string, fields = {}) =>
  createItem(services, { kind: 'scan', title: 'Scan', workFileId: null, ocrText, ...fields });
const findIds = async (query: string, workFileId?: string | null) =>
  (await searchRecords(services.database, query, workFileId)).map(result => result.id);
const findHighlights = async (query: string) => {
  const [{ snippet }] = await searchRecords(services.database, query);
  return snippet.filter(segment => segment.isMatch).map(segment => segment.text);
};

test.each([
  ['a prefix', 'ग्राम खिरिया की पैमाइश', 'खिरि', ['खिरिया']],
  ['another letter case', 'Order of the Tehsildar', 'TEHSIL', ['Tehsildar']],
  ['a word stored with a nukta', 'फ़सल खराब हुई', 'फसल', ['फ़सल']],
  ['a word typed with a nukta', 'फसल खराब हुई', '\u095Eसल', ['फसल']],
  ['a word stored with a joiner', 'पक्\u200Dका बीघा', 'पक्का', ['पक्\u200Dका']],
  ['either nasal sign', 'मौका जाँच', 'जांच', ['जाँच']],
  ['Devanagari digits', 'गाटा 123', '१२३', ['123']],
  ['ASCII digits', 'गाटा १२३', '123', ['१२३']],
  ['a gata with a slash', 'गाटा 45/2 व 2/45', '45/2', ['45/2']],
  ['a word that a PDF split', 'ग्राम खि रि या', 'खिरिया', ['खि रि या']],
  ['two words in any order', 'खिरिया की पैमाइश', 'पैमाइश खिरिया', ['खिरिया', 'पैमाइश']],
])('finds and highlights %s', async (_case, text, query, expectedHighlights) => {
  await createScan(text);
  expect(await findHighlights(query)).toEqual(expectedHighlights);
});

test('does not confuse words that differ in their vowel signs', async () => {
  await createScan('खाता');
  expect(await findIds('खेत')).toEqual([]);
});

test.each(['"', 'a" OR "b', 'title:', 'NEAR(', '*', '\\', 'scope'])(
  'treats %s as text',
  async query => {
    await createScan('खाता');
    expect(await findIds(query)).toEqual([]);
  },
);

test('cuts a long text to whole words around the match', async () => {
  await createScan(`${'before '.repeat(50)}boundary ${'after '.repeat(50)}`);
  const [{ snippet }] = await searchRecords(services.database, 'boundary');
  expect(snippet.map(({ text }) => text).join('')).toMatch(/^…(before ){5}boundary( after){12}…$/);
});

test('lists work files, then title matches, then content matches', async () => {
  const workFile = await createWorkFile(services, { title: 'File', village: 'Rampur' });
  const titled = await createScan('', { title: 'Rampur order' });
  const mentioned = await createScan('near Rampur');
  expect(await findIds('rampur')).toEqual([workFile.id, titled.id, mentioned.id]);
});

test('finds a work file by its gata', async () => {
  const gatas = [{ gata: '158क', khata: '', holder: '', areaM2: null }];
  const workFile = await createWorkFile(services, { title: 'File', gatas });
  expect(await findIds('१५८क')).toEqual([workFile.id]);
});

test('a search inside a work file follows a moved item', async () => {
  const workFile = await createWorkFile(services, { title: 'Rampur' });
  const [moved] = [await createScan('Rampur'), await createScan('Rampur')];
  await moveItems(services, [moved.id], workFile.id);
  expect(await findIds('rampur', workFile.id)).toEqual([moved.id]);
});

test('replaced text is no longer found', async () => {
  const scan = await createScan('secret');
  await updateItem(services, scan.id, { ocrText: 'public' });
  expect(await findIds('secret')).toEqual([]);
});

test('an item in the trash is not found', async () => {
  await trashItems(services, [(await createScan('Rampur')).id]);
  expect(await findIds('rampur')).toEqual([]);
});
