import { randomUUID } from 'node:crypto';

import { getExtension } from '@/domain/fileNames';
import { createSignal } from '@dev/standIns/createSignal';

export interface ExternalFile {
  name: string;
  bytes: Uint8Array;
}

/** Pickers, the share sheet, files from other apps and the clipboard. */
export function createFakeExchange(files) {
  const receivedFiles = createSignal();
  const copyIn = (externalFiles: ExternalFile[]) =>
    Promise.all(
      externalFiles.map(async ({ name, bytes }) => {
        const path = `tmp/${randomUUID()}.${getExtension(name) || 'bin'}`;
        await files.write(path, bytes);
        return { path, name, sizeBytes: bytes.length };
      }),
    );
  const copyOut = async file => ({ ...file, bytes: await files.read(file.path) });

  const pickers = {
    /** What the user picks next; an empty list is a cancellation. */
    nextFiles: [] as ExternalFile[],
    savedFiles: [] as ExternalFile[],
    pickFiles: () => copyIn(pickers.nextFiles.splice(0)),
    pickImages: () => copyIn(pickers.nextFiles.splice(0)),
    saveFile: async file => {
      pickers.savedFiles.push(await copyOut(file));
      return true;
    },
  };
  const shareSheet = {
    sentFiles: [] as (ExternalFile & { mimeType: string })[],
    sentTexts: [] as string[],
    sendFiles: async outgoingFiles =>
      void shareSheet.sentFiles.push(...(await Promise.all(outgoingFiles.map(copyOut)))),
    sendText: async text => void shareSheet.sentTexts.push(text),
  };
  const shareReceiver = {
    subscribe: receivedFiles.subscribe,
    receive: async (externalFiles: ExternalFile[]) =>
      receivedFiles.emit(await copyIn(externalFiles)),
  };
  const clipboard = {
    text: '',
    getText: async () => clipboard.text,
    setText: text => void (clipboard.text = text),
  };
  return { pickers, shareSheet, shareReceiver, clipboard };
}
