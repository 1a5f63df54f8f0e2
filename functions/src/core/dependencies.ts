import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { MediaStore } from '@contracts/mediaStore';

import type { Stores } from './stores';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Everything outside the functions' code. Each entry point and test supplies its own. */
export interface Dependencies {
  auth: Auth;
  firestore: Firestore;
  mediaStore: MediaStore;
  stores: Stores;
  sendMail(mail: Mail): Promise<unknown>;
  /** Keys the hashes of sign-in codes, and wraps the stored encryption keys. */
  serverSecret: string;
  maxHourlyCodesPerCaller: number;
  /** Holds the built share viewer page. */
  viewerDirectory: string;
  now(): Date;
}
