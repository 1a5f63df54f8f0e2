// The production entry. docs/backend.md describes each parameter.
import path from 'node:path';

import { auth as googleAuth } from '@googleapis/androidpublisher';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';

import { createFunctions } from './createFunctions';
import { createS3MediaStore } from './media/createS3MediaStore';
import { createAppStore } from './purchases/createAppStore';
import { createPlayStore } from './purchases/createPlayStore';

const APPLICATION_ID = 'app.sihadda';
const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const serverSecret = defineSecret('SERVER_SECRET');
const smtpUrl = defineSecret('SMTP_URL');
const s3SecretAccessKey = defineSecret('S3_SECRET_ACCESS_KEY');
const mailFrom = defineString('MAIL_FROM');
const s3BucketUrl = defineString('S3_BUCKET_URL');
const s3Region = defineString('S3_REGION');
const s3AccessKeyId = defineString('S3_ACCESS_KEY_ID');
const appStoreAppId = defineInt('APP_STORE_APP_ID', { default: 0 });
const appStoreEnvironments = defineString('APP_STORE_ENVIRONMENTS', { default: 'Production' });
const appStoreRootCertificates = defineString('APP_STORE_ROOT_CERTIFICATES', { default: '' });

function splitList(text: string): string[] {
  return text.match(/[^,\s]+/g) ?? [];
}

initializeApp();

export const { api, maintenance } = createFunctions(
  () => ({
    auth: getAuth(),
    firestore: getFirestore(),
    mediaStore: createS3MediaStore({
      bucketUrl: s3BucketUrl.value(),
      region: s3Region.value(),
      accessKeyId: s3AccessKeyId.value(),
      secretAccessKey: s3SecretAccessKey.value(),
    }),
    stores: {
      play: createPlayStore({
        packageName: APPLICATION_ID,
        auth: new googleAuth.GoogleAuth({ scopes: PLAY_SCOPE }),
      }),
      appStore: createAppStore({
        bundleId: APPLICATION_ID,
        appAppleId: appStoreAppId.value(),
        environments: splitList(appStoreEnvironments.value()),
        rootCertificates: splitList(appStoreRootCertificates.value()).map(text =>
          Buffer.from(text, 'base64'),
        ),
        isRevocationChecked: true,
      }),
    },
    sendMail: mail =>
      createTransport(smtpUrl.value()).sendMail({ ...mail, from: mailFrom.value() }),
    serverSecret: serverSecret.value(),
    // Mobile carriers put many users behind one address.
    maxHourlyCodesPerCaller: 60,
    viewerDirectory: path.join(__dirname, 'viewer'),
    now: () => new Date(),
  }),
  [serverSecret, smtpUrl, s3SecretAccessKey],
);
