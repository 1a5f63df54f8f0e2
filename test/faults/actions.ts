import type { Services } from '@/modules/services/services';

import type { Random } from '../fixtures/scan/random';
import type { TestPhone } from './createTestPhone';
import type { ArchiveModel } from './expectations';
import type { Entry, PhoneState } from './readPhoneState';

/** What the phones of one scenario have handed to each other. */
export interface Transfers {
  zipExports: (ArchiveModel & { zipFiles: unknown[] })[];
  snapshots: Map<string, ArchiveModel>;
  shares: { address: { shareId: string; key?: string }; entries: Entry[] }[];
}

export interface ActionContext {
  phone: TestPhone;
  state: PhoneState;
  transfers: Transfers;
  random: Random;
  /** A search word that no other action has used. */
  createWord(): string;
  /** A random id among the entries that match, if there is one. */
  pickId(predicate: (entry: Entry) => boolean): string | undefined;
  /** A live work file, or Unfiled. */
  pickWorkFileId(): string | null;
}

export interface Action {
  run(services: Services): Promise<unknown>;
  /** Throws unless `after` is what the whole action makes of `before`. */
  expectResult(before: PhoneState, after: PhoneState): void;
  /** The action moves a new file into items/, so a kill may leave that file to be recovered. */
  savesFile?: boolean;
  /** The action keeps its input in drafts/, from where the next launch saves it. */
  isFinishedAtLaunch?: boolean;
  usesNetwork?: boolean;
  /** Runs afterwards without faults, whatever the outcome. */
  recordTransfer?(): Promise<void>;
}

/** Returns undefined if the phone's state does not allow the action. */
export type ActionFactory = (
  context: ActionContext,
) => Action | undefined | Promise<Action | undefined>;
