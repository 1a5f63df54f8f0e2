// The emulator's entry. startBackend sets its environment variables.
import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { createTransport } from 'nodemailer';

import { findOrCreateUid } from '@functions/accounts/registration';
import { getEntitlementsReference } from '@functions/core/accountRecords';
import { createFunctions } from '@functions/createFunctions';

import { cannedStores } from './cannedStores';
import { createDirectoryMediaStore } from './createDirectoryMediaStore';

initializeApp();

export const { api } = createFunctions(() => {
  const transport = createTransport({
    host: '127.0.0.1',
    port: Number(process.env.SIHADDA_SMTP_PORT),
    ignoreTLS: true,
  });
  return {
    auth: getAuth(),
    firestore: getFirestore(),
    mediaStore: createDirectoryMediaStore(String(process.env.SIHADDA_MEDIA_DIRECTORY)),
    stores: cannedStores,
    sendMail: mail => transport.sendMail({ ...mail, from: 'Sihadda <codes@sihadda.test>' }),
    serverSecret: 'emulator-only-secret',
    // Every caller of the emulator has the same address.
    maxHourlyCodesPerCaller: 10_000,
    viewerDirectory: path.join(__dirname, 'viewer'),
    now: () => new Date(),
  };
});

export const seedEntitlement = onRequest(async ({ body }, response) => {
  const uid = await findOrCreateUid(getAuth(), body.email);
  const entitlements = FieldValue.arrayUnion(body.entitlement);
  await getEntitlementsReference(getFirestore(), uid).set({ entitlements }, { merge: true });
  response.json({});
});
