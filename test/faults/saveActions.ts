import { strToU8 } from 'fflate';

import { EMPTY_PLOT } from '@/domain/measurement/plot';
import { storeCapture } from '@/features/camera/services/pendingCaptures';
import { keepMarkPicture } from '@/features/pdfTools/services/markPictures';
import { createNewReport } from '@/features/reports/services/createNewReport';
import { generateReport } from '@/features/reports/services/generateReport';
import { saveReport } from '@/features/reports/services/reportRepository';
import { commitScan } from '@/features/scanner/services/saveScan';
import { addDraftPhoto, SCAN_DRAFT_ID } from '@/features/scanner/services/scanDraft';
import { saveVisit } from '@/features/visits/services/visitService';
import { saveRecording, saveRecordingDraft } from '@/features/voiceNotes/services/recordingDrafts';
import { importPdf } from '@/modules/documents/importPdf';
import { saveDraft } from '@/modules/drafts';
import { createFamilyTree } from '@/modules/familyTrees/familyTreeService';
import { createItem } from '@/modules/items/itemService';
import { saveMeasurement } from '@/modules/measurements/measurementService';
import { savePortalPdf } from '@/modules/portals/saving/portalPdfService';
import { createTemporaryPath, type Services } from '@/modules/services/services';
import { createWorkFile } from '@/modules/workFiles/workFileService';

import { createTexturedPhoto } from '../fixtures/photos';
import { SQUARE } from '../fixtures/plots';
import type { Action, ActionContext, ActionFactory } from './actions';
import { expectChange } from './expectations';
import { computeSha256, type Entry } from './readPhoneState';

const BIGHA_M2 = 2_529.3;
const FORM_DRAFT_ID = 'form';

export async function writeSource(services: Services, content: string, extension = 'pdf') {
  const path = createTemporaryPath(services, extension);
  await services.ports.files.write(path, strToU8(content));
  return path;
}

export function createMeasurementInput(word: string, workFileId: string | null) {
  const points = SQUARE.map(corner => ({ ...corner, acc: null }));
  const plot = { ...EMPTY_PLOT, points, gataNumber: word };
  return { title: word, workFileId, plot, bighaM2: BIGHA_M2 };
}

/** An action that adds one item. Its title is a new word, which is also its file's content or its detail. */
function createSaveAction(
  getEntry: (word: string) => Partial<Entry> & Pick<Entry, 'kind'>,
  save: (services: Services, title: string, workFileId: string | null) => Promise<unknown>,
  options: Partial<Action> = {},
) {
  return ({ createWord, pickWorkFileId }: ActionContext): Action => {
    const [title, workFileId] = [createWord(), pickWorkFileId()];
    const entry = { title, workFileId, ...getEntry(title) };
    return {
      run: services => save(services, title, workFileId),
      expectResult: expectChange({ added: [entry] }),
      savesFile: 'sha256' in entry,
      ...options,
    };
  };
}

function createDraftAction({ state }: ActionContext, id: string, title: string, run): Action {
  const change = state[id]
    ? { changed: { [id]: { title } } }
    : { added: [{ kind: 'draft', title }] };
  return { run, expectResult: expectChange(change) };
}

export const SAVE_ACTIONS: Record<string, ActionFactory> = {
  createWorkFile: createSaveAction(
    () => ({ kind: 'workFile', workFileId: null }),
    (services, title) => createWorkFile(services, { title }),
  ),
  saveNote: createSaveAction(
    () => ({ kind: 'note' }),
    (services, title, workFileId) =>
      createItem(services, { kind: 'note', title, workFileId, body: 'मेड़ टूटी है' }),
  ),
  importPdf: createSaveAction(
    word => ({ kind: 'pdf', sha256: computeSha256(word) }),
    async (services, word, workFileId) => {
      const path = await writeSource(services, word);
      await importPdf(services, { path, name: `${word}.pdf`, sizeBytes: word.length }, workFileId);
    },
  ),
  savePortalPdf: createSaveAction(
    word => ({ kind: 'portalPdf', sha256: computeSha256(word), detail: 'खाता 128' }),
    async (services, title, workFileId) => {
      const source = {
        ...{ sourcePortal: 'bhulekh', sourceUrl: '', lookupKind: null, villageCode: null },
        ...{ query: 'खाता 128', fetchedAt: new Date(0), isOriginal: true },
      } as const;
      const path = await writeSource(services, title);
      await savePortalPdf(services, { path, title, workFileId, source });
    },
  ),
  saveMeasurement: createSaveAction(
    word => ({ kind: 'measurement', detail: word }),
    (services, word, workFileId) =>
      saveMeasurement(services, createMeasurementInput(word, workFileId)),
  ),
  saveFamilyTree: createSaveAction(
    () => ({ kind: 'familyTree' }),
    (services, title, workFileId) => {
      const tree = { areaText: '1', areaUnit: 'hectare', members: [], bighaM2: BIGHA_M2 } as const;
      return createFamilyTree(services, tree, { title, workFileId });
    },
  ),
  saveVisit: createSaveAction(
    () => ({ kind: 'visit', title: expect.any(String), detail: 'खिरिया' }),
    (services, word, workFileId) => {
      const values = { fields: { village: 'खिरिया' }, tables: {} };
      return saveVisit(services, { id: services.ports.createUuid(), workFileId, values }, word);
    },
  ),
  generateReport: createSaveAction(
    () => ({
      kind: 'report',
      title: expect.any(String),
      sha256: expect.any(String),
      workFileId: null,
    }),
    async services => {
      const options = { templateId: 'inspection', language: 'hi', districtCode: null } as const;
      const report = await createNewReport(services, options);
      await saveReport(services, report);
      await generateReport(services, report.id, {});
    },
  ),
  takePhoto: createSaveAction(
    word => ({ kind: 'photo', sha256: expect.any(String), detail: `26.85 ${word.slice(1)}` }),
    (services, title, workFileId) => {
      const stampLines = [{ role: 'detail', text: `26.85 ${title.slice(1)}` } as const];
      const takenAt = services.ports.clock.now();
      const record = { title, workFileId, visitId: null, takenAt, position: null, stampLines };
      const jpeg = createTexturedPhoto({ width: 64, height: 48 });
      return storeCapture(services, record, path => services.ports.files.write(path, jpeg));
    },
    { isFinishedAtLaunch: true },
  ),
  recordVoiceNote: createSaveAction(
    word => ({ kind: 'voice', sha256: computeSha256(word) }),
    async (services, title, workFileId) => {
      const path = `drafts/${title}.m4a`;
      const draft = {
        path,
        title,
        workFileId,
        visitId: null,
        startedAtMs: 0,
        durationMs: 1,
        levels: [1],
      };
      await services.ports.files.write(path, strToU8(title));
      await saveRecordingDraft(services, draft);
      await saveRecording(services, draft);
    },
    { isFinishedAtLaunch: true },
  ),
  keepSeal: createSaveAction(
    word => ({ kind: 'seal', title: '', workFileId: null, sha256: computeSha256(word) }),
    async (services, word) =>
      keepMarkPicture(services, 'seal', await writeSource(services, word, 'png')),
    { savesFile: false },
  ),

  saveFormDraft(context) {
    const value = { text: context.createWord() };
    return createDraftAction(context, FORM_DRAFT_ID, JSON.stringify(value), services =>
      saveDraft(services, FORM_DRAFT_ID, value),
    );
  },
  addScanPage(context) {
    const word = context.createWord();
    const pageHashes = [context.state[SCAN_DRAFT_ID]?.title, computeSha256(word)].filter(Boolean);
    return createDraftAction(context, SCAN_DRAFT_ID, pageHashes.join(' '), services =>
      addDraftPhoto(services, {}, path => services.ports.files.write(path, strToU8(word))),
    );
  },
  saveScan({ state, createWord, pickWorkFileId }) {
    if (!state[SCAN_DRAFT_ID]) return undefined;
    const target = { title: createWord(), workFileId: pickWorkFileId() };
    const added = [{ kind: 'scan', ...target, sha256: computeSha256(target.title) }];
    return {
      savesFile: true,
      expectResult: expectChange({ added, removedIds: [SCAN_DRAFT_ID] }),
      async run(services) {
        const path = await writeSource(services, target.title);
        const pageImagePaths = [await writeSource(services, 'page', 'jpg')];
        await commitScan(
          services,
          { path, pageImagePaths, pageCount: 1, sizeBytes: 6 },
          target,
          null,
        );
      },
    };
  },
};
