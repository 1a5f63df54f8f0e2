import { type FirebaseApp, FirebaseError, initializeApp } from 'firebase/app';
import {
  type Auth,
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
  signInWithCustomToken,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  type Firestore,
  getFirestore,
  setDoc,
} from 'firebase/firestore/lite';

import { AppError } from '@/domain/AppError';
import type { AuthSession, BackendConfig } from '@/ports/backend';

const NETWORK_ERROR_CODES = [
  'auth/network-request-failed',
  'auth/timeout',
  'unavailable',
  'unknown',
];
const SESSION_ERROR_CODES = [
  'auth/user-token-expired',
  'auth/user-disabled',
  'auth/invalid-refresh-token',
];

function throwAppError(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  if (NETWORK_ERROR_CODES.includes(error.code)) throw new AppError('offline', error.message);
  if (SESSION_ERROR_CODES.includes(error.code)) throw new AppError('signInRequired', error.message);
  throw new AppError('serverUnavailable', error.message);
}

/** Firebase is initialised on first use, so that a user with no account never loads it. */
export function createFirebaseSession(
  { apiKey, projectId, emulators }: BackendConfig,
  getPersistence: () => Persistence,
  appName?: string,
): AuthSession {
  let firebase: { auth: Auth; firestore: Firestore } | undefined;

  function connectServices(app: FirebaseApp): { auth: Auth; firestore: Firestore } {
    const auth = initializeAuth(app, { persistence: getPersistence() });
    const firestore = getFirestore(app);
    if (emulators) {
      connectAuthEmulator(auth, `http://${emulators.host}:${emulators.authPort}`, {
        disableWarnings: true,
      });
      connectFirestoreEmulator(firestore, emulators.host, emulators.firestorePort);
    }
    return { auth, firestore };
  }

  async function getFirebase(): Promise<{ auth: Auth; firestore: Firestore }> {
    firebase ??= connectServices(initializeApp({ apiKey, projectId }, appName));
    await firebase.auth.authStateReady();
    return firebase;
  }

  return {
    async signIn(customToken) {
      await signInWithCustomToken((await getFirebase()).auth, customToken).catch(throwAppError);
    },
    signOut: async () => (await getFirebase()).auth.signOut(),
    async getIdToken() {
      const { currentUser } = (await getFirebase()).auth;
      return currentUser && currentUser.getIdToken().catch(throwAppError);
    },
    async saveDisplayName(name) {
      const { auth, firestore } = await getFirebase();
      if (!auth.currentUser) throw new AppError('signInRequired', 'No user is signed in.');
      await setDoc(doc(firestore, 'users', auth.currentUser.uid), { name }).catch(throwAppError);
    },
  };
}
