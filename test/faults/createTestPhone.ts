import { randomUUID } from 'node:crypto';

import { strToU8 } from 'fflate';

import { createServiceLoader } from '@/app/createServiceLoader';
import { hasErrorKind } from '@/domain/AppError';
import { finishCapture, listPendingCaptureIds } from '@/features/camera/services/pendingCaptures';
import { sweepPageImages } from '@/features/scanner/services/recognitionQueue';
import { saveInterruptedRecordings } from '@/features/voiceNotes/services/recordingDrafts';
import { createI18n } from '@/i18n/createI18n';
import { createTemporaryPath, type Services } from '@/modules/services/services';
import { createStandInArchivePorts } from '@dev/standIns/createStandInArchivePorts';

import { createTestPlatform } from '../harness/createTestServices';
import { createFaultyDevice } from './createFaultyDevice';

export const RECOVERED_TITLE = createI18n('hi').t('recoveredFile');

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

/** Writes a file of distinct content for every job. What a PDF holds is of no interest here. */
function createPlaceholderWorker(ports) {
  return {
    async run() {
      const path = createTemporaryPath({ ports }, 'pdf');
      await ports.files.write(path, strToU8(path));
      return { path, sizeBytes: path.length, pageTexts: [''] };
    },
  };
}

/** Ids sort in the order of their creation, which fixes the order of files in an archive. */
function createUuidGenerator() {
  let uuidCount = 0;
  return () => (uuidCount++).toString(16).padStart(8, '0') + randomUUID().slice(8);
}

/** An install that is signed in to `email`. Its clock advances a second on every reading. */
export async function createTestPhone(server, { name, email, startTime, fonts }) {
  const platform = createTestPlatform();
  const client = await server.signIn({ email, platform, deviceName: name });
  let tickCount = 0;
  const device = createFaultyDevice({
    ...platform,
    ...client.ports,
    clock: { now: () => new Date(startTime.getTime() + 1000 * tickCount++) },
    createUuid: createUuidGenerator(),
  });

  async function finishCaptures(services: Services) {
    for (const captureId of await listPendingCaptureIds(services)) {
      const options = { fonts, recoveredTitle: RECOVERED_TITLE };
      await finishCapture(services, captureId, options).catch(error => {
        if (!hasErrorKind(error, 'captureFailed')) throw error;
      });
    }
  }

  const phone = {
    name,
    device,
    /** These reach storage and the server without faults. */
    platform,
    client,
    services: undefined as unknown as Services,
    /** Every content that this phone has held or imported, as `getContentKey` names it. */
    knownContentKeys: new Set<string>(),

    /** The app's start-up, then the background tasks that repair interrupted work. */
    async launch() {
      const ports = device.startProcess();
      Object.assign(ports, createStandInArchivePorts(ports), {
        documentWorker: createPlaceholderWorker(ports),
      });
      phone.services = await createServiceLoader(ports)();
      await saveInterruptedRecordings(phone.services);
      await finishCaptures(phone.services);
      await sweepPageImages(phone.services);
    },
  };
  await phone.launch();
  return phone;
}
