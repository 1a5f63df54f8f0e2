import { getExtension } from '@/domain/fileNames';
import type { IncomingFile, OutgoingFile } from '@/ports/exchange';
import type { FileSystem } from '@/ports/files';
import type { PlatformPorts } from '@/ports/platform';
import { createSignal } from '@dev/standIns/createSignal';

type ExchangePorts = Pick<PlatformPorts, 'pickers' | 'shareSheet' | 'shareReceiver' | 'clipboard'>;

export interface BrowserExchange extends ExchangePorts {
  /** Acts as another app that shares files, which the user picks from this computer. */
  receiveFiles(): Promise<void>;
}

/** Picking opens the browser's file chooser; sending and saving download the file. */
export function createBrowserExchange(files: FileSystem): BrowserExchange {
  const receivedFiles = createSignal<IncomingFile[]>();
  let clipboardText = '';

  async function copyIn(file: File): Promise<IncomingFile> {
    const path = `tmp/${crypto.randomUUID()}.${getExtension(file.name) || 'bin'}`;
    await files.write(path, new Uint8Array(await file.arrayBuffer()));
    return { path, name: file.name, sizeBytes: file.size };
  }

  function chooseFiles(accept: string, multiple: boolean): Promise<IncomingFile[]> {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    return new Promise(resolve => {
      input.onchange = () => resolve(Promise.all(Array.from(input.files ?? [], copyIn)));
      input.oncancel = () => resolve([]);
      input.click();
    });
  }

  function downloadUrl(href: string, name: string): void {
    Object.assign(document.createElement('a'), { href, download: name }).click();
  }
  const downloadFile = (file: OutgoingFile): void =>
    downloadUrl(files.getUri(file.path), file.name);

  return {
    pickers: {
      pickFiles: ({ mimeTypes = [], isMultiple }) => chooseFiles(mimeTypes.join(), isMultiple),
      pickImages: ({ isMultiple }) => chooseFiles('image/*', isMultiple),
      saveFile: async file => {
        downloadFile(file);
        return true;
      },
    },
    shareSheet: {
      sendFiles: async outgoingFiles => outgoingFiles.forEach(downloadFile),
      sendText: async text => downloadUrl(URL.createObjectURL(new Blob([text])), 'message.txt'),
    },
    shareReceiver: { subscribe: receivedFiles.subscribe },
    clipboard: { getText: async () => clipboardText, setText: text => void (clipboardText = text) },
    receiveFiles: async () => receivedFiles.emit(await chooseFiles('', true)),
  };
}
