import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import express from 'express';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { callApi } from '@/api';
import { getAccount, requestCode, verifyCode } from '@contracts/api/accounts';
import { DEMO_PROJECT_ID } from '@dev/backend/addresses';
import { cannedStores } from '@dev/functions/cannedStores';
import { createStandInBackendPorts } from '@dev/standIns/createStandInBackendPorts';
import { createAdjustableClock, createAdjustableNetwork } from '@dev/standIns/deviceState';
import { findOrCreateUid } from '@functions/accounts/registration';
import { getEntitlementsReference } from '@functions/core/accountRecords';
import { createApi } from '@functions/createApi';

import { createEmulatorBackend } from '../fakes/backend';
import { createMemoryMediaStore } from '../fakes/createMemoryMediaStore';
import { addCleanup } from '../harness/createTestServices';
import { getEmulatorPorts } from './emulatorPorts';

const YEAR_MS = 365 * 86_400_000;
const MAX_BODY_SIZE = '32mb';

export const createEmail = () => `${randomUUID()}@sihadda.test`;

function connectAdminSdk() {
  const ports = getEmulatorPorts();
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = getApps()[0] ?? initializeApp({ projectId: DEMO_PROJECT_ID });
  return { auth: getAuth(app), firestore: getFirestore(app) };
}

afterAll(() => getApps()[0] && getFirestore().terminate());

/**
 * Runs the functions in this process against the Auth and Firestore emulators, with a clock, a
 * mailbox and a media store that the test controls. Tests share the emulators' data, so each one
 * uses addresses of its own.
 */
export async function startTestServer(overrides = {}) {
  const clock = createAdjustableClock();
  const mediaStore = createMemoryMediaStore();
  const sentMails = [];
  const dependencies = {
    ...connectAdminSdk(),
    mediaStore,
    stores: cannedStores,
    sendMail: async mail => sentMails.push(mail),
    serverSecret: randomUUID(),
    maxHourlyCodesPerCaller: 1000,
    viewerDirectory: 'build/functions/viewer',
    now: clock.now,
    ...overrides,
  };
  // The first call loads gRPC, which on a busy machine can outlast a client's timeout.
  await dependencies.firestore.doc('users/none').get();
  // Bodies are parsed as the Functions runtime parses them.
  const server = express()
    .use(
      express.json({ limit: MAX_BODY_SIZE }),
      express.raw({ limit: MAX_BODY_SIZE }),
      createApi(dependencies),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  addCleanup(() => server.close().closeAllConnections());
  const apiUrl = `http://127.0.0.1:${server.address().port}`;

  const readCode = (email: string) =>
    /\d{6}/.exec(sentMails.findLast(mail => mail.to === email).text)![0];

  /** A phone with no session. Pass `platform` to give the ports to `createTestServices`. */
  function createClient(platform = { network: createAdjustableNetwork() }) {
    const ports = createStandInBackendPorts(platform, createEmulatorBackend(apiUrl));
    return {
      ports,
      call: (endpoint, body = {}, options = {}) => callApi(ports, endpoint, body, options),
      callPublic: (endpoint, body = {}, options = {}) =>
        callApi(ports, endpoint, body, { ...options, isPublic: true }),
    };
  }

  /** Adds an entitlement: by default, a year of Pro. */
  async function grantEntitlement(email: string, fields = { tier: 'pro' }) {
    const entitlement = {
      ...{ id: randomUUID(), tier: 'free', passKind: null, employeeCode: null, isTrial: false },
      startsAt: clock.now().toISOString(),
      endsAt: new Date(clock.now().getTime() + YEAR_MS).toISOString(),
      ...fields,
    };
    const uid = await findOrCreateUid(dependencies.auth, email);
    await getEntitlementsReference(dependencies.firestore, uid).set(
      { entitlements: FieldValue.arrayUnion(entitlement) },
      { merge: true },
    );
  }

  /** Signs a new phone in through the real endpoints. */
  async function signIn({
    email = createEmail(),
    isPro = false,
    deviceName = 'Phone',
    platform,
  } = {}) {
    if (isPro) await grantEntitlement(email);
    const client = createClient(platform);
    await client.callPublic(requestCode, { email, language: 'en' });
    const body = { email, code: readCode(email), deviceName, requestId: randomUUID() };
    await client.ports.backend.auth.signIn((await client.callPublic(verifyCode, body)).customToken);
    const account = await client.call(getAccount);
    const deviceId = account.devices.find(device => device.isCurrent).id;
    return { ...client, account, email, uid: account.uid, deviceId };
  }

  return {
    apiUrl,
    dependencies,
    clock,
    mediaStore,
    sentMails,
    readCode,
    createClient,
    grantEntitlement,
    signIn,
  };
}
