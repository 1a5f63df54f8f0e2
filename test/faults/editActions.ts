import { restoreWorkFile, trashWorkFile } from '@/features/work/services/trash';
import {
  moveItems,
  purgeTrash,
  restoreItems,
  trashItems,
  updateItem,
} from '@/modules/items/itemService';
import { saveMeasurement } from '@/modules/measurements/measurementService';
import { attachItemsToVisit } from '@/modules/visits/visitAttachments';

import type { Action, ActionContext, ActionFactory } from './actions';
import { expectChange } from './expectations';
import { computeSha256, type Entry, isItem, type PhoneState } from './readPhoneState';
import { createMeasurementInput, writeSource } from './saveActions';

const isLiveItem = (entry: Entry) => isItem(entry) && !entry.isDeleted;
const isLiveOfKind = (kind: string) => (entry: Entry) => entry.kind === kind && !entry.isDeleted;

function listIds(state: PhoneState, predicate: (entry: Entry) => boolean) {
  return Object.keys(state).filter(id => predicate(state[id]));
}

/** An action on one random entry that matches `predicate`. */
function createEditAction(
  predicate: (entry: Entry) => boolean,
  createAction: (id: string, context: ActionContext) => Action | undefined,
): ActionFactory {
  return context => {
    const id = context.pickId(predicate);
    return id === undefined ? undefined : createAction(id, context);
  };
}

const expectFields = (ids: string[], fields: Partial<Entry>) =>
  expectChange({ changed: Object.fromEntries(ids.map(id => [id, fields])) });

export const EDIT_ACTIONS: Record<string, ActionFactory> = {
  renameItem: createEditAction(
    entry => isLiveItem(entry) && entry.kind !== 'measurement',
    (id, { createWord }) => {
      const changes = { title: createWord() };
      return {
        run: services => updateItem(services, id, changes),
        expectResult: expectFields([id], changes),
      };
    },
  ),
  replaceFile: createEditAction(
    entry => isLiveItem(entry) && entry.sha256 !== null,
    (id, { createWord }) => {
      const word = createWord();
      return {
        savesFile: true,
        run: async services =>
          updateItem(services, id, { sourcePath: await writeSource(services, word) }),
        expectResult: expectFields([id], { sha256: computeSha256(word) }),
      };
    },
  ),
  editMeasurement: createEditAction(
    isLiveOfKind('measurement'),
    (itemId, { state, createWord }) => {
      const input = createMeasurementInput(createWord(), state[itemId].workFileId);
      return {
        run: services => saveMeasurement(services, { ...input, itemId }),
        expectResult: expectFields([itemId], { title: input.title, detail: input.title }),
      };
    },
  ),
  moveItems: createEditAction(isLiveItem, (id, { pickId, pickWorkFileId }) => {
    const [ids, workFileId] = [[id, pickId(isLiveItem)!], pickWorkFileId()];
    return {
      run: services => moveItems(services, ids, workFileId),
      expectResult: expectFields(ids, { workFileId }),
    };
  }),
  attachToVisit: createEditAction(isLiveOfKind('visit'), (visitId, { state, pickId }) => {
    const itemId = pickId(entry => isLiveItem(entry) && entry.kind !== 'visit');
    const title = `${visitId} ${itemId}`;
    if (!itemId || listIds(state, entry => entry.title === title).length > 0) return undefined;
    return {
      run: services => attachItemsToVisit(services, visitId, [itemId]),
      expectResult: expectChange({ added: [{ kind: 'attachment', title }] }),
    };
  }),
  trashItem: createEditAction(isLiveItem, id => ({
    run: services => trashItems(services, [id]),
    expectResult: expectFields([id], { isDeleted: true }),
  })),
  restoreItem: createEditAction(
    entry => isItem(entry) && entry.isDeleted,
    (id, { state }) => {
      const { workFileId } = state[id];
      const isWorkFileLive = workFileId !== null && !state[workFileId].isDeleted;
      return {
        run: services => restoreItems(services, [id]),
        expectResult: expectFields([id], {
          isDeleted: false,
          workFileId: isWorkFileLive ? workFileId : null,
        }),
      };
    },
  ),
  trashWorkFile: createEditAction(isLiveOfKind('workFile'), (id, { state }) => ({
    run: services => trashWorkFile(services, id),
    expectResult: expectFields([id, ...listIds(state, entry => entry.workFileId === id)], {
      isDeleted: true,
    }),
  })),
  restoreWorkFile: createEditAction(
    entry => entry.kind === 'workFile' && entry.isDeleted,
    (id, { state }) => {
      // Items that were deleted before their work file stay in the trash.
      const itemChanges = listIds(state, entry => entry.workFileId === id).map(itemId => [
        itemId,
        { isDeleted: expect.any(Boolean) },
      ]);
      return {
        run: services => restoreWorkFile(services, id),
        expectResult: expectChange({
          changed: { ...Object.fromEntries(itemChanges), [id]: { isDeleted: false } },
        }),
      };
    },
  ),
  emptyTrash({ state }) {
    const deletedIds = listIds(state, entry => entry.isDeleted);
    const attachmentIds = listIds(
      state,
      ({ kind, title }) => kind === 'attachment' && deletedIds.some(id => title.includes(id)),
    );
    if (deletedIds.length === 0) return undefined;
    return {
      run: services => purgeTrash(services),
      expectResult: expectChange({ removedIds: [...deletedIds, ...attachmentIds] }),
    };
  },
};
