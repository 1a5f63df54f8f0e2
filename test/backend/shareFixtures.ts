import { createShareUpload } from '@/features/shares/services/createShareUpload';
import { createItem } from '@/modules/items/itemService';
import { createTemporaryPath } from '@/modules/services/services';

import { createTestServices } from '../harness/createTestServices';

export const TRANSFER_OPTIONS = {
  signal: new AbortController().signal,
  composePdf: async () => null,
};

/** An empty install that talks to the test server, signed in unless `isSignedIn` is false. */
export async function createPhone(server, { isSignedIn = true } = {}) {
  const services = await createTestServices();
  const platform = services.ports;
  const client = isSignedIn ? await server.signIn({ platform }) : server.createClient(platform);
  Object.assign(services.ports, client.ports);
  return { ...client, ...services };
}

export async function addFileItem(phone, bytes: Uint8Array, { extension = 'jpg', ...fields } = {}) {
  const sourcePath = createTemporaryPath(phone, extension);
  await phone.ports.files.write(sourcePath, bytes);
  return createItem(phone, {
    kind: 'photo',
    title: 'Boundary stone',
    workFileId: null,
    sourcePath,
    ...fields,
  });
}

export function addNote(phone, body: string, fields = {}) {
  return createItem(phone, { kind: 'note', title: 'Note', body, workFileId: null, ...fields });
}

export function createUpload(phone, selection, settings = {}) {
  return createShareUpload(phone, selection, {
    colleagueCode: null,
    pin: null,
    expiryDays: 7,
    ...settings,
  });
}

/** Resolves to the address that the recipient opens. */
export async function uploadShare(phone, selection, settings = {}) {
  const { shareId, linkKey } = await createUpload(phone, selection, settings).run(TRANSFER_OPTIONS);
  return { shareId, key: linkKey ?? undefined };
}
