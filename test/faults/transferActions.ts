import { restoreSnapshot } from '@/features/backup/services/restoreSnapshot';
import { runBackup } from '@/features/backup/services/runBackup';
import { exportZipFiles } from '@/features/dataExport/services/exportZipFiles';
import { importZipFiles } from '@/features/dataExport/services/importZipFiles';
import { openShareReader } from '@/features/shares/services/openShareReader';
import { listSnapshots } from '@contracts/api/backup';

import { uploadShare } from '../backend/shareFixtures';
import type { ActionContext, ActionFactory } from './actions';
import { type ArchiveModel, expectChange, expectMerge } from './expectations';
import { isItem } from './readPhoneState';

/** Small enough that most exports have several parts. */
const MAX_PART_BYTES = 10_000;
const { signal } = new AbortController();
const IMPORT_OPTIONS = { signal, formatCopyTitle: (title: string) => `${title} (copy)` };

function createArchiveModel({ phone, state }: ActionContext): ArchiveModel {
  return { state, knownContentKeys: new Set(phone.knownContentKeys) };
}

export const TRANSFER_ACTIONS: Record<string, ActionFactory> = {
  exportZip(context) {
    const { savedFiles } = context.phone.platform.pickers;
    return {
      expectResult: expectChange({}),
      async run(services) {
        savedFiles.length = 0;
        await exportZipFiles(services, { signal, maxPartBytes: MAX_PART_BYTES });
        context.transfers.zipExports.push({
          ...createArchiveModel(context),
          zipFiles: [...savedFiles],
        });
      },
    };
  },
  importZip({ phone, transfers, random }) {
    if (transfers.zipExports.length === 0) return undefined;
    const archive = random.pick(transfers.zipExports.slice(-3));
    return {
      expectResult: expectMerge(phone, archive),
      async run(services) {
        phone.platform.pickers.nextFiles = [...archive.zipFiles];
        await importZipFiles(services, await phone.platform.pickers.pickFiles(), IMPORT_OPTIONS);
      },
    };
  },

  backUp: context => ({
    usesNetwork: true,
    run: services => runBackup(services, { signal }),
    expectResult: expectChange({}),
    // A backup that failed on the phone may be complete on the server, and must then restore.
    async recordTransfer() {
      const { snapshots } = context.transfers;
      for (const { id } of (await context.phone.client.call(listSnapshots)).snapshots) {
        if (!snapshots.has(id)) snapshots.set(id, createArchiveModel(context));
      }
    },
  }),
  async restoreBackup({ phone, transfers, random }) {
    if (transfers.snapshots.size === 0) return undefined;
    const snapshot = random.pick((await phone.client.call(listSnapshots)).snapshots);
    return {
      usesNetwork: true,
      run: services => restoreSnapshot(services, snapshot, IMPORT_OPTIONS),
      expectResult: expectMerge(phone, transfers.snapshots.get(snapshot.id)!),
    };
  },

  sendShare({ state, transfers, pickId }) {
    const itemId = pickId(entry => isItem(entry) && !entry.isDeleted);
    if (!itemId) return undefined;
    return {
      usesNetwork: true,
      expectResult: expectChange({}),
      async run(services) {
        const address = await uploadShare(services, { itemIds: [itemId] });
        transfers.shares.push({ address, entries: [{ ...state[itemId], workFileId: null }] });
      },
    };
  },
  receiveShare({ transfers, random }) {
    if (transfers.shares.length === 0) return undefined;
    const { address, entries } = random.pick(transfers.shares);
    return {
      usesNetwork: true,
      expectResult: expectChange({ added: entries }),
      run: async services =>
        (await openShareReader(services, address, null)).importContent({ signal }),
    };
  },
};
