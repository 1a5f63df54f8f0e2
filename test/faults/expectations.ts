import { readReport } from '@/features/reports/services/reportRepository';
import { searchRecords } from '@/features/search/services/searchRecords';
import { readWaveform } from '@/features/voiceNotes/services/waveform';
import { getFamilyTree } from '@/modules/familyTrees/familyTreeService';
import { readItem } from '@/modules/items/itemService';
import { getMeasurement } from '@/modules/measurements/measurementService';
import { readVisit } from '@/modules/visits/visitQueries';

import { RECOVERED_TITLE, type TestPhone } from './createTestPhone';
import { createEntry, type Entry, getContentKey, isItem, type PhoneState } from './readPhoneState';

/** The words that `createWord` makes. No word is a prefix of another. */
const WORD_PATTERN = /w\d{5}/g;

const ITEM_READERS = {
  measurement: getMeasurement,
  familyTree: getFamilyTree,
  visit: readVisit,
  voice: readWaveform,
  report: (database, itemId) => readReport(database, { itemId }),
};

export interface Change {
  added?: (Partial<Entry> & Pick<Entry, 'kind'>)[];
  changed?: Record<string, Partial<Entry>>;
  removedIds?: string[];
}

/** The state that an archive was made from, and the content that its phone had known until then. */
export interface ArchiveModel {
  state: PhoneState;
  knownContentKeys: Set<string>;
}

/** Returns a check that `after` differs from `before` by `change` and by nothing else. */
export function expectChange({ added = [], changed = {}, removedIds = [] }: Change) {
  return (before: PhoneState, after: PhoneState) => {
    const expectedEntries = Object.entries(before)
      .filter(([id]) => !removedIds.includes(id))
      .map(([id, entry]) => [id, { ...entry, ...changed[id] }]);
    const keptEntries = Object.entries(after).filter(([id]) => id in before);
    const newEntries = Object.entries(after).flatMap(([id, entry]) => (id in before ? [] : entry));
    expect(Object.fromEntries(keptEntries)).toEqual(Object.fromEntries(expectedEntries));
    expect(newEntries).toEqual(expect.arrayContaining(added.map(createEntry)));
    expect(newEntries).toHaveLength(added.length);
  };
}

function hasContent(state: PhoneState, { kind, title, sha256, detail }: Entry) {
  return Object.values(state).some(
    entry =>
      !entry.isDeleted &&
      entry.title.startsWith(title) &&
      [entry.kind, entry.sha256, entry.detail].join() === [kind, sha256, detail].join(),
  );
}

/** Lists the live entries of `side` that `merged` lacks, although the other side never knew them. */
function listLostEntries(side: PhoneState, merged: PhoneState, otherContentKeys: Set<string>) {
  return Object.entries(side).filter(
    ([id, entry]) =>
      !entry.isDeleted &&
      !['draft', 'attachment'].includes(entry.kind) &&
      !otherContentKeys.has(getContentKey(id, entry)) &&
      !hasContent(merged, entry),
  );
}

/** Returns a check that a merge removed no row, and lost neither side's own work. */
export function expectMerge(phone: TestPhone, archive: ArchiveModel) {
  return (before: PhoneState, after: PhoneState) => {
    const archivedIds = Object.keys(archive.state).filter(id => isItem(archive.state[id]));
    expect([...Object.keys(before), ...archivedIds].filter(id => !(id in after))).toEqual([]);
    expect(listLostEntries(before, after, archive.knownContentKeys)).toEqual([]);
    expect(listLostEntries(archive.state, after, phone.knownContentKeys)).toEqual([]);
    archive.knownContentKeys.forEach(key => phone.knownContentKeys.add(key));
  };
}

/** No live item hides in a deleted work file, and every file under items/ has a row. */
export async function expectNothingHidden({ platform }: TestPhone, state: PhoneState) {
  const entries = Object.values(state);
  expect(
    entries.filter(entry => !entry.isDeleted && state[entry.workFileId ?? '']?.isDeleted),
  ).toEqual([]);
  expect(await platform.files.list('items')).toHaveLength(
    entries.filter(entry => isItem(entry) && entry.sha256).length,
  );
}

/** Opens the live items among `entries` as their screens do, and searches for their titles. */
export async function expectOpenAndSearchable(
  { services: { database } }: TestPhone,
  state: PhoneState,
  entries: [string, Entry][],
) {
  for (const [id, { kind, title }] of entries) {
    const entry = state[id];
    if (entry && isItem(entry) && !entry.isDeleted && title !== RECOVERED_TITLE)
      await (ITEM_READERS[kind] ?? readItem)(database, id);
    if (kind === 'draft') continue;

    for (const word of title.match(WORD_PATTERN) ?? []) {
      const expectedIds = Object.keys(state).filter(
        key =>
          !state[key].isDeleted && state[key].kind !== 'draft' && state[key].title.includes(word),
      );
      const foundIds = (await searchRecords(database, word)).map(result => result.id);
      expect([word, foundIds.sort()]).toEqual([word, expectedIds.sort()]);
      if (!entry || !isItem(entry) || !expectedIds.includes(id)) continue;
      const scopedResults = await searchRecords(database, word, entry.workFileId);
      expect(scopedResults.map(result => result.id)).toContain(id);
    }
  }
}
